import { DAY_MS, HOUR_MS } from '@/domain/measures';
import { createTimeSlicer } from '@/lib/scheduling';
import { lookForRoute, mayGetRoute, reread, rethrowIfBusy } from '../workouts/readRecording';

/** A watch may still be syncing samples, or replace its route, without the workout being listed again. */
const SETTLING_MS = 12 * HOUR_MS;
const ROUTE_WAIT_MS = 7 * DAY_MS;

/**
 * Asks again for what may have arrived since: unread and partial workouts, the very latest, and recent routes.
 * @param {import('@/storage/packedWorkout').LoggedWorkout[]} workouts
 */
export async function recheckRecent(services, workouts) {
  const pause = createTimeSlicer();
  for (const workout of workouts.filter(({ kept }) => !kept)) {
    const age = Math.abs(services.now() - workout.end);
    if (workout.unread || workout.partial || age < SETTLING_MS) {
      await reread(services, workout.id).then(({ save }) => save(), rethrowIfBusy);
      await pause();
    } else if (mayGetRoute(workout) && age < ROUTE_WAIT_MS) {
      await lookForRoute(services, workout.id).catch(rethrowIfBusy);
      await pause();
    }
  }
}
