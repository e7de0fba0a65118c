import { getStartClock } from '../log/calendar';
import { DISTANCE_KEYS } from './distances';

/**
 * @typedef {Omit<import('./standings').PersonalRecord, 'rank'>} Best
 *
 * @typedef {object} RecordHistory
 * @property {(Best & {gainS: number | null})[]} bests Each time that was the record on its day, newest first, with
 *   the whole seconds that it took off the one before
 * @property {Best | null} ofYear The best of the year asked for
 */

/**
 * One distance's past. It reads the medals that `buildStandings` gave, so the two always agree.
 * @returns {import('../log/scan').LogScan<RecordHistory>}
 */
export function createRecordHistoryScan({ sport, distanceKey, year }) {
  const distance = DISTANCE_KEYS.indexOf(distanceKey);
  const isRecord = (medal) => medal.distanceKey === distanceKey && medal.rank === 1;
  const bests = [];
  let ofYear = null;

  return {
    add(workout) {
      if (workout.sport !== sport || workout.leftOut || !workout.efforts[distance]) return;
      const { id: workoutId, start, utcOffsetMin } = workout;
      const [seconds, startOffsetM] = workout.efforts[distance];
      const best = { sport, distanceKey, seconds, workoutId, startOffsetM, start, utcOffsetMin };
      if (workout.medals.some(isRecord)) bests.push(best);
      // The earlier workout comes later, and takes a tie.
      const isFastest = seconds <= (ofYear?.seconds ?? Infinity);
      if (isFastest && getStartClock(workout).getUTCFullYear() === year) ofYear = best;
    },
    finish: () => ({
      bests: bests.map((best, index) => {
        const before = bests[index + 1];
        return { ...best, gainS: before ? Math.round(before.seconds) - Math.round(best.seconds) : null };
      }),
      ofYear,
    }),
  };
}
