import { packLaps } from '../workout/detail/packedLaps';
import { findIntervals } from '../workout/story/intervals';

/**
 * @typedef {object} IntervalOutline Enough of a workout's intervals for one line: "5 × 800 m at 3:56".
 * @property {number} count
 * @property {import('../workout/story/repSize').RepSize | null} size Null where the reps differ
 * @property {number | null} speedMs
 */

/** Fine enough that the pace rounds as it does on the workout's page. */
const roundSpeed = (speedMs) => speedMs && Math.round(speedMs * 1e5) / 1e5;

/**
 * @param {import('../workout/shapes').Analysis} analysis
 * @returns {IntervalOutline | null}
 */
export function outlineIntervals(analysis) {
  const intervals = findIntervals({ sport: analysis.summary.sport, laps: packLaps(analysis) });
  return (
    intervals && {
      count: intervals.reps.length,
      size: intervals.size,
      speedMs: roundSpeed(intervals.speedMs),
    }
  );
}
