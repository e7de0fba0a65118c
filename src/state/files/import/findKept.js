import { createSourceId } from '@/sources/files/sourceId';
import { openKeptIndex } from '@/storage/keptIndex';
import { readKeptBytes } from '../keptBytes';

/**
 * Gives a function that finds a file's workouts in the log without parsing it, or null if any is missing or its kept
 * copy is damaged. This is how an archive that is opened again goes on where it left off.
 * @param {Map<string, import('@/storage/workoutTable').StoredWorkout>} stored
 */
export async function createKeptFinder(services, stored) {
  const index = await openKeptIndex(services.storage).read();
  return async (bytes) => {
    const sourceId = await createSourceId(bytes);
    const sports = index[sourceId]?.sports;
    if (!sports || !Object.keys(sports).every((id) => sports[id] && stored.has(id))) return null;
    const kept = await readKeptBytes(services, sourceId);
    const isWhole = kept && (await createSourceId(kept)) === sourceId;
    return isWhole ? Object.keys(sports).map((id) => stored.get(id)) : null;
  };
}
