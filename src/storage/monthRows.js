import { createTimeSlicer } from '@/lib/scheduling';
import { STORAGE_KEYS } from './keys';
import { EMPTY_HEAD, logbookRows } from './logbookRows';
import { packMonth, unpackWorkouts } from './workoutTable';

/** @typedef {import('./workoutTable').StoredWorkout} StoredWorkout */

/** In UTC, so that a workout stays in its row when the device changes zone. */
const getRowMonth = ({ start }) => new Date(start).toISOString().slice(0, 7);

/**
 * The stored workouts, a row for each month, and a copy of them in memory. Call one method at a time.
 * @param {() => void} onChange Called when the copy changes
 */
export function openMonthRows(storage, onChange) {
  const rows = logbookRows(storage);
  /** @type {Map<string, {writes: number, workouts: StoredWorkout[]}>} */
  const months = new Map();

  function hold(month, writes, table) {
    months.set(month, { writes, workouts: unpackWorkouts(table) });
    onChange();
  }

  function updateHead() {
    const writes = Object.fromEntries([...months].map(([month, held]) => [month, held.writes]));
    return rows.head.update((stored) => ({ ...EMPTY_HEAD, ...stored, months: writes }));
  }

  return {
    /** @param {(workout: StoredWorkout) => void} visit */
    forEach: (visit) => months.forEach(({ workouts }) => workouts.forEach(visit)),

    /** Calls when another browser tab may have written a month. */
    watch: rows.head.watch,

    /** Reads the months that are new, or were written since the last call. */
    async load() {
      const head = (await rows.head.read()) ?? EMPTY_HEAD;
      const present = await storage.family(STORAGE_KEYS.month).ids();
      const pause = createTimeSlicer();
      let isMonthLost = false;
      for (const month of new Set([...Object.keys(head.months), ...present, ...months.keys()])) {
        const writes = head.months[month] ?? 0;
        if (months.get(month)?.writes === writes && present.includes(month)) continue;
        const table = await rows.month(month).read();
        if (table) hold(month, writes, table);
        else {
          isMonthLost = true;
          if (months.delete(month)) onChange();
        }
        await pause();
      }
      // Only a read from the start brings back what a lost month held. Without the head, a loss goes unseen.
      if (isMonthLost || head === EMPTY_HEAD) await rows.bookmark.update(() => null);
      // Reading needs no room: where the head cannot be written, the loss is noticed again.
      if (isMonthLost) await updateHead().catch(() => {});
    },

    /** @param {StoredWorkout[]} put Each replaces the workout of its id, in whichever month that is */
    async write(put, removeIds) {
      const replaced = new Set([...removeIds, ...put.map(({ id }) => id)]);
      const touched = new Set(put.map(getRowMonth));
      for (const [month, { workouts }] of months) {
        if (workouts.some(({ id }) => replaced.has(id))) touched.add(month);
      }

      for (const month of touched) {
        const held = months.get(month) ?? { writes: 0, workouts: [] };
        const arriving = put.filter((workout) => getRowMonth(workout) === month);
        const table = await rows.month(month).update((stored) => {
          const before = stored ? unpackWorkouts(stored) : held.workouts;
          return packMonth([...before.filter(({ id }) => !replaced.has(id)), ...arriving]);
        });
        hold(month, held.writes + 1, table);
      }
      if (touched.size > 0) await updateHead();
    },
  };
}
