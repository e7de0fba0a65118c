import { withTimeout } from '@/lib/withTimeout';
import { readKeptRecording, readKeptRoute } from '../files/keptBytes';
import { isPoorer } from './mergeWorkouts';
import { summarise } from './summarise';
import { restoreHeader } from './workoutHeader';
import { getWorkoutWriter } from './workoutWriter';

/**
 * @typedef {import('@/storage/workoutTable').StoredWorkout} StoredWorkout
 * @typedef {import('@/domain/workout/shapes').Recording} Recording
 */

/** The source gave less of a workout than it did before. */
export class IncompleteReadError extends Error {
  name = 'IncompleteReadError';
}

/** @returns {Promise<import('@/sources/contracts').RouteAnswer>} The source's route, else one kept on consent */
export async function findRoute(services, id) {
  const answer = await withTimeout(services.health.getRoute(id));
  const route = answer.status === 'consent' ? await readKeptRoute(services, id) : null;
  return route ? { status: 'ready', route } : answer;
}

/** @returns {Promise<Recording>} */
export async function readFromHealth(services, header) {
  const samples = await withTimeout(services.health.getSamples(header.id));
  const answer = await findRoute(services, header.id);
  return { ...samples, ...header, route: answer.status === 'ready' ? answer.route : null };
}

/**
 * Reads and analyses a stored workout again, from wherever it lives. It saves nothing.
 * @returns {Promise<{before: StoredWorkout, recording: Recording, isIncomplete: boolean} & ReturnType<summarise>>}
 */
export async function rereadWorkout(services, id) {
  const before = (await getWorkoutWriter(services).getState().load()).get(id);
  if (!before) throw new Error(`There is no workout ${id}`);
  const recording = await (before.kept
    ? readKeptRecording(services, before)
    : readFromHealth(services, restoreHeader(before)));
  const { workout, analysis } = summarise(recording, before.kept);
  return { before, recording, workout, analysis, isIncomplete: isPoorer(workout, before) };
}
