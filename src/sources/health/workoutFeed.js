/**
 * @typedef {object} WorkoutStore The reads that both health stores offer.
 * @property {() => Promise<string>} markNow Marks the point from which changes count
 * @property {(mark: string) => Promise<Changes | null>} readChanges Null if the mark has expired
 * @property {(before: number, limit: number) => Promise<{workouts: Header[], hasMore: boolean}>} readOlder
 *   Those that start before an instant, newest first
 *
 * @typedef {import('@/domain/workout/shapes').WorkoutHeader} Header
 * @typedef {{workouts: Header[], deletedIds: string[], mark: string, hasMore: boolean}} Changes
 */

export const PAGE_SIZE = 20;

const FAR_FUTURE = Date.UTC(2200, 0);

/**
 * A store lists changes oldest first, but the newest workout must show first. So the cursor holds a mark for
 * changes, taken before anything is read, and a place in a walk back through time. That place stays once the
 * walk has ended, so that older history which the user allows later is found.
 * @param {WorkoutStore} store
 * @returns {import('../contracts').HealthSource['listWorkouts']}
 */
export const workoutFeed = (store) =>
  async function listWorkouts(since) {
    const place = since ? JSON.parse(since) : { before: FAR_FUTURE, seen: [] };
    const changes = since
      ? await store.readChanges(place.mark)
      : { workouts: [], deletedIds: [], mark: await store.markNow(), hasMore: false };
    if (!changes) return listWorkouts(null);

    const older = await store.readOlder(place.before, PAGE_SIZE + place.seen.length);
    // A refusal also looks like an empty store, and a mark taken then would hide everything for good.
    if (!since && older.workouts.length === 0) {
      return { workouts: [], deletedIds: [], cursor: null, hasMore: false };
    }

    const unseen = older.workouts.filter(({ id }) => !place.seen.includes(id));
    const byId = new Map([...changes.workouts, ...unseen].map((workout) => [workout.id, workout]));
    changes.deletedIds.forEach((id) => byId.delete(id));
    return {
      workouts: [...byId.values()].sort((a, b) => b.start - a.start),
      deletedIds: changes.deletedIds,
      cursor: JSON.stringify({ ...place, ...placeAfter(older.workouts), mark: changes.mark }),
      hasMore: changes.hasMore || (older.hasMore && unseen.length > 0),
    };
  };

/** Copies can start in the same instant, so the next page overlaps this one's last. */
function placeAfter(workouts) {
  if (workouts.length === 0) return null;
  const before = workouts[workouts.length - 1].start + 1;
  return { before, seen: workouts.filter(({ start }) => start <= before).map(({ id }) => id) };
}
