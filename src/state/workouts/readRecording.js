import { SourceBusy } from '@/sources/contracts';
import { getWorkoutWriter } from './workoutWriter';
import { keepRoute, readKeptRecording, readKeptRoute } from '../files/keptBytes';
import { summarise, restoreHeader, changedWorkouts } from './summarise';
import { inTime } from '@/lib/scheduling';

/** A busy source ends an import. Any other failure is one workout's own. */
export function rethrowIfBusy(error) {
  if (error instanceof SourceBusy) throw error;
}

/** @returns {Promise<import('@/sources/contracts').RouteAnswer>} The source's route, else one kept on consent */
async function findRoute(services, id) {
  const answer = await inTime(services.health.getRoute(id));
  const route = answer.status === 'consent' ? await readKeptRoute(services, id) : null;
  return route ? { status: 'ready', route } : answer;
}

/** @returns {Promise<import('@/domain/workout/shapes').Recording>} */
export async function readFromHealth(services, header) {
  const samples = await inTime(services.health.getSamples(header.id));
  const answer = await findRoute(services, header.id);
  return { ...samples, ...header, route: answer.status === 'ready' ? answer.route : null };
}

async function loggedAs(services, id) {
  const workout = (await getWorkoutWriter(services).getState().opened()).get(id);
  if (!workout) throw new Error(`There is no workout ${id}`);
  return workout;
}

/** The full recording of a logged workout, from wherever it lives. */
export async function readRecording(services, id) {
  const workout = await loggedAs(services, id);
  return workout.kept
    ? readKeptRecording(services, workout)
    : readFromHealth(services, restoreHeader(workout));
}

/** Reads a logged workout again. `save` logs what is new in it, unless it was changed or removed meanwhile. */
export async function reread(services, id) {
  const before = await loggedAs(services, id);
  const { workout, analysis } = summarise(await readRecording(services, id), before.kept);
  const save = () =>
    getWorkoutWriter(services)
      .getState()
      .change((logged) =>
        logged.get(id)?.stamp === before.stamp ? { put: changedWorkouts([workout], logged) } : null,
      );
  return { workout, analysis, save };
}

export const mayGetRoute = ({ hasRoute, indoor, kept }) => !hasRoute && !indoor && !kept;

/** Logs a route that has arrived since the workout was read, and gives the source's status for it. */
export async function lookForRoute(services, id) {
  const { status } = await findRoute(services, id);
  if (status === 'ready') await (await reread(services, id)).save();
  return status;
}

/** Asks the user's consent for a route. The source gives it only this once, so it is kept. */
export async function requestRoute(services, id) {
  const answer = await services.health.requestRoute(id);
  if (answer.status !== 'ready') return;
  await keepRoute(services, id, answer.route);
  await lookForRoute(services, id);
}
