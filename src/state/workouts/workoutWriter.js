import { sameJson } from '@/lib/sameJson';
import { logbookRows } from '@/storage/logbookRows';
import { openMonthRows } from '@/storage/monthRows';
import { StorageError } from '@/storage/StorageError';
import { defineSlice } from '../slice';
import { changedWorkouts } from './mergeWorkouts';

/**
 * @typedef {import('@/storage/workoutTable').StoredWorkout} StoredWorkout
 * @typedef {import('@/storage/logbookRows').Bookmark} Bookmark
 */

/** Every stored workout, and the only module that writes them. */
export const [getWorkoutWriter] = defineSlice(({ storage }, set, get) => {
  const bookmarkRow = logbookRows(storage).bookmark;
  let hasChanged = true;
  const months = openMonthRows(storage, () => (hasChanged = true));
  /** @type {Map<string, StoredWorkout | null>} Kept workouts, and their removals, that the months still lack */
  const unsaved = new Map();

  function publish() {
    if (!hasChanged) return;
    hasChanged = false;
    const workouts = new Map();
    months.forEach((workout) => workouts.set(workout.id, workout));
    unsaved.forEach((workout, id) => (workout ? workouts.set(id, workout) : workouts.delete(id)));
    set({ workouts });
  }

  /** The task sees what is stored at that moment, and nothing else writes until it ends, in any tab. */
  const transact = (task) =>
    storage.inTurn('workouts', async () => {
      await months.load();
      publish();
      try {
        return await task(get().workouts);
      } finally {
        publish();
      }
    });

  async function write(put, removeIds = []) {
    await months.write(put, removeIds);
    [...put.map(({ id }) => id), ...removeIds].forEach((id) => unsaved.delete(id));
  }

  const readBookmark = async () => (await bookmarkRow.read()) ?? { cursor: null };
  const reload = () => transact((workouts) => workouts);
  months.watch(() => get().workouts && reload().catch(() => {}));

  return {
    /** @type {Map<string, StoredWorkout> | null} By id; null until every month has been read */
    workouts: null,

    /** @type {() => Promise<Map<string, StoredWorkout>>} With what other tabs have written since */
    reload,

    /** @type {() => Promise<Map<string, StoredWorkout>>} */
    load: async () => get().workouts ?? reload(),

    /** @type {() => Promise<Bookmark>} */
    readBookmark: () => transact(readBookmark),

    /**
     * Saves what was read from the health store at cursor `from`, and then the bookmark: killed in between, the
     * app reads the same workouts again, and skips none.
     * @returns {Promise<string[] | null>} The ids that were removed; null if another tab has moved the cursor
     */
    saveImport: ({ read, deletedIds, from, bookmark }) =>
      transact(async (workouts) => {
        const stored = await readBookmark();
        if (stored.cursor !== from) return null;
        const removeIds = deletedIds.filter((id) => workouts.get(id)?.kept === false);
        await write(changedWorkouts(read, workouts), removeIds);
        if (!sameJson(bookmark, stored)) await bookmarkRow.update(() => bookmark);
        return removeIds;
      }),

    /**
     * Saves workouts that were read again, but for those that were changed or removed meanwhile.
     * @param {{before: StoredWorkout, workout: StoredWorkout}[]} rereads
     */
    saveRereads: (rereads) =>
      transact((workouts) => {
        const current = rereads.filter(({ before }) => workouts.get(before.id)?.stamp === before.stamp);
        const read = current.map(({ workout }) => workout);
        return write(changedWorkouts(read, workouts));
      }),

    /** @param {[id: string, hours: object[]][]} weatherById */
    saveWeather: (weatherById) =>
      transact((workouts) =>
        write(
          weatherById.flatMap(([id, weather]) => (workouts.has(id) ? { ...workouts.get(id), weather } : [])),
        ),
      ),

    /**
     * Follows the index of kept files, which has the last word. So the change holds even if a month cannot be
     * written: it shows from memory, and the next call or the next launch tries again.
     * @returns {Promise<boolean>} Whether the months now agree
     */
    saveKept: ({ put = [], removeIds = [] }) =>
      transact(async (workouts) => {
        changedWorkouts(put, workouts).forEach((workout) => unsaved.set(workout.id, workout));
        removeIds.forEach((id) => unsaved.set(id, null));
        hasChanged ||= put.length + removeIds.length > 0;
        const removals = [...unsaved.keys()].filter((id) => !unsaved.get(id));
        await write([...unsaved.values()].filter(Boolean), removals).catch((error) => {
          if (!(error instanceof StorageError)) throw error;
        });
        return unsaved.size === 0;
      }),
  };
});
