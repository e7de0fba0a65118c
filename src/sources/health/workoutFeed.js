import { closeGaps, widenGaps } from './accessGaps';

/**
 * @typedef {object} WorkoutStore The reads that both health stores offer.
 * @property {() => Promise<string>} markNow Marks the point from which changes count
 * @property {(mark: string) => Promise<Changes | null>} readChanges Null if the mark has expired
 * @property {(before: number, limit: number, backTo: number) => Promise<OlderPage>} readOlder Those that start
 *   before an instant, newest first. It may leave out those that start before `backTo`
 * @property {(workout: Header) => Promise<string[]>} withheldFrom The types that a listed workout is read without
 * @property {(type: string, workoutId: string) => Promise<boolean>} canRead Whether such a type is allowed by now
 *
 * @typedef {import('@/domain/workout/shapes').WorkoutHeader} Header
 * @typedef {{workouts: Header[], hasMore: boolean}} OlderPage
 * @typedef {{workouts: Header[], deletedIds: string[], mark: string, hasMore: boolean}} Changes
 * @typedef {{before: number, seen: string[], backTo?: number}} Position How far paging back through history has come
 * @typedef {Position & {mark: string, gaps: import('./accessGaps').AccessGaps, reread?: Position}} Cursor
 */

export const PAGE_SIZE = 20;

/** @type {Position} */
const NEWEST = { before: Date.UTC(2200, 0), seen: [] };

/**
 * A store lists changes oldest first, but the newest workout must show first. So the cursor holds a change
 * token (`mark`), taken before anything is read, and a position for paging back through history. The position
 * is kept after the last page, to find older history that the user allows later. A type that is allowed later
 * starts a second pass (`reread`) over the workouts that were read without it.
 * @param {WorkoutStore} store
 * @returns {import('../contracts').HealthSource['listWorkouts']}
 */
export const createWorkoutFeed = (store) =>
  async function listWorkouts(since) {
    /** @type {Cursor} */
    const cursor = since ? JSON.parse(since) : { ...NEWEST, gaps: {} };
    const changes = since
      ? await store.readChanges(cursor.mark)
      : { workouts: [], deletedIds: [], mark: await store.markNow(), hasMore: false };
    if (!changes) return listWorkouts(null);

    const older = await readOlderPage(store, cursor);
    // A refusal also looks like an empty store, and a mark taken then would hide everything for good.
    if (!since && older.isEmpty) return { workouts: [], deletedIds: [], cursor: null, hasMore: false };

    const { allowed, backTo, gaps: openGaps } = await closeGaps(cursor.gaps, store);
    const rereadFrom =
      allowed.length > 0
        ? { ...NEWEST, backTo: Math.min(backTo, cursor.reread?.backTo ?? Infinity) }
        : cursor.reread;
    const again = rereadFrom && (await readOlderPage(store, rereadFrom));
    // Nor does a refusal end the second pass.
    const isRereading = again && (again.hasMore || (again.isEmpty && older.isEmpty));

    const listed = [...changes.workouts, ...older.unseen, ...(again?.unseen ?? [])];
    const byId = new Map(listed.map((workout) => [workout.id, workout]));
    changes.deletedIds.forEach((id) => byId.delete(id));
    const workouts = [...byId.values()].sort((a, b) => b.start - a.start);
    const { gaps, withheld } = await widenGaps(openGaps, workouts, store);
    const reread = isRereading ? again.next : undefined;
    return {
      workouts,
      deletedIds: changes.deletedIds,
      cursor: JSON.stringify({ ...older.next, mark: changes.mark, gaps, reread }),
      hasMore: changes.hasMore || older.hasMore || Boolean(again?.hasMore),
      listedSpan: older.span,
      accessKey: JSON.stringify([allowed, withheld]),
    };
  };

/** One page of history. Copies can start in the same instant, so the next page overlaps this one's last. */
async function readOlderPage(store, { before, seen, backTo }) {
  const page = await store.readOlder(before, PAGE_SIZE + seen.length, backTo ?? -Infinity);
  if (page.workouts.length === 0) {
    return { isEmpty: true, unseen: [], hasMore: false, next: { before, seen, backTo } };
  }
  const isWanted = ({ start }) => backTo === undefined || start >= backTo;
  const listIds = (workouts) => workouts.map(({ id }) => id);
  const oldest = page.workouts[page.workouts.length - 1];
  const unseen = page.workouts.filter((workout) => isWanted(workout) && !seen.includes(workout.id));
  const overlap = page.workouts.filter(({ start }) => start <= oldest.start + 1);
  return {
    isEmpty: false,
    unseen,
    hasMore: page.hasMore && unseen.length > 0 && isWanted(oldest),
    next: { before: oldest.start + 1, seen: listIds(overlap), backTo },
    span: { after: oldest.start, before, ids: [...seen, ...listIds(unseen)] },
  };
}
