import { withAnswers } from '@/sources/files/withAnswers';
import { StorageError } from '@/storage/StorageError';

const FILE_SUFFIX = '.workouts';
const ROUTE_COLUMNS = ['t', 'lat', 'lon', 'alt'];

/** A file's source id is a hash of its bytes, so no text of the user's becomes a name on disk. */
const fileName = (sourceId) => sourceId + FILE_SUFFIX;
const routeName = (id) => `${id.replace(/[^\w-]/g, (sign) => `_${sign.charCodeAt(0).toString(16)}`)}.route`;

export const writeKeptFile = ({ keptFiles }, sourceId, bytes) => keptFiles.write(fileName(sourceId), bytes);

export const readKeptBytes = ({ keptFiles }, sourceId) => keptFiles.read(fileName(sourceId));

export const removeKeptFile = ({ keptFiles }, sourceId) => keptFiles.remove(fileName(sourceId));

/** Null for a name that is no workout file's. */
export const getSourceIdFromName = (name) =>
  name.endsWith(FILE_SUFFIX) ? name.slice(0, -FILE_SUFFIX.length) : null;

export const isRouteName = (name) => /^[\w-]+\.route$/.test(name);

export const listKeptSourceIds = async ({ keptFiles }) =>
  new Set((await keptFiles.list()).flatMap((name) => getSourceIdFromName(name) ?? []));

/** @returns {Promise<import('@/domain/workout/shapes').Recording[]>} */
export async function readKeptFile(services, sourceId, name) {
  const bytes = await readKeptBytes(services, sourceId);
  if (!bytes) throw new StorageError('unreadable');
  const { readWorkoutFile } = await import('@/sources/files/readWorkoutFile');
  const recordings = await readWorkoutFile({ name, bytes });
  if (recordings[0].sourceId !== sourceId) throw new StorageError('unreadable');
  return recordings;
}

export async function readKeptRecording(services, { id, sourceId, sourceName, sport, start }) {
  const recordings = await readKeptFile(services, sourceId, sourceName);
  return withAnswers(
    recordings.find((each) => each.id === id),
    { sport, start },
  );
}

/** A route that was given on consent is kept as its four columns of doubles, end to end. */
export function keepRoute({ keptFiles }, workoutId, route) {
  const count = route.t.length;
  const numbers = new Float64Array(count * ROUTE_COLUMNS.length).fill(NaN);
  ROUTE_COLUMNS.forEach((column, place) => numbers.set(route[column] ?? [], place * count));
  return keptFiles.write(routeName(workoutId), new Uint8Array(numbers.buffer));
}

export async function readKeptRoute({ keptFiles }, workoutId) {
  const bytes = await keptFiles.read(routeName(workoutId));
  if (!bytes) return null;
  const numbers = new Float64Array(Uint8Array.from(bytes).buffer);
  const count = numbers.length / ROUTE_COLUMNS.length;
  return Object.fromEntries(
    ROUTE_COLUMNS.map((column, place) => [column, numbers.subarray(place * count, (place + 1) * count)]),
  );
}

export const removeKeptRoute = ({ keptFiles }, workoutId) => keptFiles.remove(routeName(workoutId));
