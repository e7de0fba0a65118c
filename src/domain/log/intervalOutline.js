import { packLaps } from '../workout/detail/packedLaps';
import { chooseRepMeasure, findIntervals } from '../workout/story/intervals';

/**
 * @typedef {object} IntervalOutline Enough of a workout's intervals for one line: "5 × 800 m at 3:56".
 * @property {number} count
 * @property {import('../workout/story/repSize').RepSize | null} size Null where the reps differ
 * @property {number | null} speedMs
 * @property {number | null} powerW Only where the reps are judged by power
 */

/** Fine enough that it rounds as it does on the workout's page. */
const roundFinely = (value) => value && Math.round(value * 1e5) / 1e5;

/**
 * @param {import('../workout/shapes').Analysis} analysis
 * @returns {IntervalOutline | null}
 */
export function outlineIntervals(analysis) {
  const { sport } = analysis.summary;
  const intervals = findIntervals({ sport, laps: packLaps(analysis) });
  if (!intervals) return null;
  const { reps, size, speedMs, powerW } = intervals;
  const isByPower = chooseRepMeasure(intervals, sport) === 'powerW';
  return {
    count: reps.length,
    size,
    speedMs: roundFinely(speedMs),
    powerW: isByPower ? roundFinely(powerW) : null,
  };
}
