import { mayGetRoute, recheckRoute, recheckWorkout } from '../healthSync/recheckWorkouts';
import { useServices } from '../slice';
import { getDetailStore } from './detailStore';
import { useLoader } from './useLoader';

/**
 * A workout's detail, for a component that shows one workout all its life. While a changed workout's detail is
 * built, the one before it stays on screen.
 * @param {import('../workouts/entries').Entry} entry
 * @returns {{status: 'loading' | 'ready' | 'failed', detail: import('@/domain/workout/shapes').WorkoutDetail | null,
 *   routeNeedsConsent: boolean, retry: () => void}}
 */
export function useWorkoutDetail(entry, isViewed = true) {
  const services = useServices();
  const details = getDetailStore(services).getState();
  const { id, stamp } = entry;
  const when = { isViewed, preload: true };

  const loader = useLoader(stamp, () => details.load(entry), when);
  const detail = (details.peek(entry) ?? loader.lastValue)?.detail ?? null;

  // The source has more than the log knows of, or may have a route by now. The health sync takes it from here.
  const hasChanged = Boolean(loader.value) && loader.value.stamp !== stamp;
  useLoader(hasChanged ? stamp : null, () => recheckWorkout(services, id), when);
  const awaitsRoute = mayGetRoute(entry) && !entry.unread;
  const route = useLoader(awaitsRoute ? id : null, () => recheckRoute(services, id), when);

  return {
    status: detail ? 'ready' : loader.status,
    detail,
    routeNeedsConsent: route.value === 'consent',
    retry: loader.retry,
  };
}
