import { generateRecording } from '@/sources/health/sample/generateRecording';
import { TEST_NOW } from './services';

/** A 2 km run in ten minutes, some days ago. */
export const shortRunRecipe = (id, daysAgo, changes) => ({
  id,
  seed: 1,
  sport: 'run',
  start: TEST_NOW - daysAgo * 86_400_000,
  distanceM: 2000,
  activeSeconds: 600,
  hillM: 4,
  ...changes,
});

export const shortRun = (...args) => generateRecording(shortRunRecipe(...args));

/** Follows a health source's pages to their end. */
export async function readToEnd(source, since = null) {
  const read = { workouts: [], deletedIds: [], cursor: since, pages: 0 };
  for (let hasMore = true; hasMore; read.pages++) {
    const batch = await source.listWorkouts(read.cursor);
    read.workouts.push(...batch.workouts);
    read.deletedIds.push(...batch.deletedIds);
    ({ cursor: read.cursor, hasMore } = batch);
  }
  return { ...read, ids: read.workouts.map(({ id }) => id) };
}
