import { withSport } from '@/sources/files/sports';
import { logbookRows } from '@/storage/logbookRows';
import { StorageFault } from '@/storage/StorageFault';

const FILE_PREFIX = 'workouts-';
const ROUTE_PREFIX = 'route-';
const ROUTE_COLUMNS = ['t', 'lat', 'lon', 'alt'];

const safeName = (text) => text.replace(/[^\w-]/g, (sign) => `_${sign.charCodeAt(0).toString(16)}`);
const routeName = (workoutId) => ROUTE_PREFIX + safeName(workoutId);

/** A file is kept under its first workout's id and its own extension, never under the user's text. */
export const keptNameFor = (name, firstId) =>
  FILE_PREFIX + safeName(firstId) + (name.toLowerCase().match(/\.[a-z\d]{1,8}$/)?.[0] ?? '');

export const isWorkoutFile = (keptName) => keptName.startsWith(FILE_PREFIX);

export const keptNameHolding = (index, workoutId) =>
  Object.keys(index).find((keptName) => workoutId in index[keptName].sports);

/** @returns {Promise<import('@/domain/workout/shapes').Recording[]>} */
export async function readKeptFile({ keptFiles }, keptName, name) {
  const bytes = await keptFiles.read(keptName);
  if (!bytes) throw new StorageFault('unreadable');
  const { readWorkoutFile } = await import('@/sources/files/readWorkoutFile');
  return readWorkoutFile({ name, bytes });
}

export async function readKeptRecording(services, { id, sport }) {
  const index = (await logbookRows(services.storage).keptIndex.read()) ?? {};
  const keptName = keptNameHolding(index, id);
  if (!keptName) throw new StorageFault('unreadable');
  const recordings = await readKeptFile(services, keptName, index[keptName].name);
  const recording = recordings.find((each) => each.id === id);
  if (!recording) throw new StorageFault('unreadable');
  return withSport(recording, sport);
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
