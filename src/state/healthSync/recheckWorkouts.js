import { DAY_MS, HOUR_MS } from '@/domain/measures';
import { createTimeSlicer } from '@/lib/scheduling';
import { SourceBusy } from '@/sources/contracts';
import { keepRoute } from '../files/keptBytes';
import { findRoute, rereadWorkout } from '../workouts/readRecording';
import { getWorkoutWriter } from '../workouts/workoutWriter';

/** A watch may still be syncing samples, or replace its route, without the workout being listed again. */
const SETTLING_MS = 12 * HOUR_MS;
const ROUTE_WAIT_MS = 7 * DAY_MS;

/** A busy source ends an import. Any other failure is one workout's own. */
export function rethrowIfBusy(error) {
  if (error instanceof SourceBusy) throw error;
}

export const mayGetRoute = ({ hasRoute, indoor, kept }) => !hasRoute && !indoor && !kept;

/** Reads a workout again, and saves what is new in it. */
export async function recheckWorkout(services, id) {
  const reread = await rereadWorkout(services, id);
  await getWorkoutWriter(services).getState().saveRereads([reread]);
}

/** Saves a route that has arrived since the workout was read, and gives the source's status for it. */
export async function recheckRoute(services, id) {
  const { status } = await findRoute(services, id);
  if (status === 'ready') await recheckWorkout(services, id);
  return status;
}

/** Asks the user's consent for a route. The source gives it only this once, so it is kept. */
export async function requestRoute(services, id) {
  const answer = await services.health.requestRoute(id);
  if (answer.status !== 'ready') return;
  await keepRoute(services, id, answer.route);
  await recheckRoute(services, id);
}

/**
 * Asks again for what may have arrived since: unread and partial workouts, the very latest, and recent routes.
 * @param {import('@/storage/workoutTable').StoredWorkout[]} workouts
 */
export async function recheckRecent(services, workouts) {
  const pause = createTimeSlicer();
  for (const workout of workouts.filter(({ kept }) => !kept)) {
    const age = Math.abs(services.now() - workout.end);
    if (workout.unread || workout.partial || age < SETTLING_MS) {
      await recheckWorkout(services, workout.id).catch(rethrowIfBusy);
      await pause();
    } else if (mayGetRoute(workout) && age < ROUTE_WAIT_MS) {
      await recheckRoute(services, workout.id).catch(rethrowIfBusy);
      await pause();
    }
  }
}
