import { STORAGE_KEYS } from '@/storage/keys';
import { EMPTY_HEAD, logbookRows } from '@/storage/logbookRows';
import { packWorkout } from '@/storage/packedWorkout';
import { defineSlice } from '../slice';
import { unpackLogged } from './summarise';
import { createTimeSlicer } from '@/lib/scheduling';

/**
 * @typedef {import('@/storage/packedWorkout').LoggedWorkout} LoggedWorkout
 * @typedef {{cursor: string | null, lastSavedId: string | null, accessKey?: string, missingIds?: string[]}} Bookmark
 *   How far the health store is read.
 * @typedef {{put?: LoggedWorkout[], removeIds?: string[], bookmark?: Bookmark}} Change
 */

const FROM_THE_START = { cursor: null, lastSavedId: null, accessKey: undefined, missingIds: undefined };

/** In UTC, so that a workout stays in its row when the device changes zone. */
const rowMonthOf = ({ start }) => new Date(start).toISOString().slice(0, 7);

/** Every logged workout, as the month rows hold them. All writes to those rows go through `change`. */
export const [getWorkoutWriter] = defineSlice(({ storage }, set, get) => {
  const rows = logbookRows(storage);
  /** @type {Map<string, {writes: number, workouts: LoggedWorkout[]}>} */
  const months = new Map();
  let isNews = true;

  function hold(month, writes, packed) {
    months.set(month, { writes, workouts: packed.map(unpackLogged) });
    isNews = true;
  }

  function publish() {
    if (!isNews) return;
    isNews = false;
    const workouts = new Map();
    months.forEach((month) => month.workouts.forEach((workout) => workouts.set(workout.id, workout)));
    set({ workouts });
  }

  function updateHead(bookmark) {
    const writes = Object.fromEntries([...months].map(([month, held]) => [month, held.writes]));
    return rows.head.update((stored) => ({ ...EMPTY_HEAD, ...stored, ...bookmark, months: writes }));
  }

  /** Reads the months that are new or were written since we last looked, and gives the bookmark. */
  async function readNews() {
    let head = (await rows.head.read()) ?? EMPTY_HEAD;
    const present = await storage.family(STORAGE_KEYS.month).ids();
    const pause = createTimeSlicer();
    let isMonthLost = false;
    for (const month of new Set([...Object.keys(head.months), ...present, ...months.keys()])) {
      const writes = head.months[month] ?? 0;
      if (months.get(month)?.writes === writes && present.includes(month)) continue;
      const packed = await rows.month(month).read();
      if (packed) hold(month, writes, packed);
      else {
        isMonthLost = true;
        isNews = months.delete(month) || isNews;
      }
      await pause();
    }
    // Only a read from the start brings back what a lost month held.
    if (isMonthLost) head = await updateHead(FROM_THE_START);
    publish();
    const { cursor, lastSavedId, accessKey, missingIds } = head;
    return { cursor, lastSavedId, accessKey, missingIds };
  }

  /** Months before the head: killed in between, the app reads the same workouts again, and skips none. */
  async function write({ put = [], removeIds = [], bookmark }) {
    const replaced = new Set([...removeIds, ...put.map(({ id }) => id)]);
    const touched = new Set(put.map(rowMonthOf));
    months.forEach(
      ({ workouts }, month) => workouts.some(({ id }) => replaced.has(id)) && touched.add(month),
    );

    for (const month of touched) {
      const held = months.get(month) ?? { writes: 0, workouts: [] };
      const arriving = put.filter((workout) => rowMonthOf(workout) === month).map(packWorkout);
      const packed = await rows.month(month).update((stored) => {
        const before = stored ?? held.workouts.map(packWorkout);
        return [...before.filter(([id]) => !replaced.has(id)), ...arriving];
      });
      hold(month, held.writes + 1, packed);
    }
    if (touched.size > 0 || bookmark) await updateHead(bookmark);
  }

  const catchUp = () => storage.inTurn('archive', readNews);
  rows.head.watch(() => get().workouts && catchUp().catch(() => {}));

  return {
    /** @type {Map<string, LoggedWorkout> | null} By id; null until every month has been read */
    workouts: null,

    /** @type {() => Promise<Bookmark>} */
    catchUp,

    /** @returns {Promise<Map<string, LoggedWorkout>>} */
    async opened() {
      if (!get().workouts) await catchUp();
      return get().workouts;
    },

    /**
     * @param {(workouts: Map<string, LoggedWorkout>, bookmark: Bookmark) => Change | null} plan Sees what is
     *   stored at that moment, and nothing else writes until its change is saved
     * @returns {Promise<Change | null>}
     */
    change: (plan) =>
      storage.inTurn('archive', async () => {
        const bookmark = await readNews();
        const change = plan(get().workouts, bookmark);
        if (change) await write(change).finally(publish);
        return change;
      }),
  };
});
