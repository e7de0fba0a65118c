import { memoiseByRef } from '../../columns';
import { sumPausedSeconds } from './pauses';

/**
 * @typedef {object} Clock Turns elapsed time into active time.
 * @property {import('./pauses').Pause[]} pauses
 * @property {number} rate Active seconds for each second outside pauses. Near 1; it absorbs rounding
 * @property {(t: ArrayLike<number>) => Float64Array} activeTimes For a rising column of elapsed times
 */

/** @returns {Clock} */
export function createActiveClock({ pauses, activeSeconds }, spanS) {
  const runningS = spanS - sumPausedSeconds(pauses);
  const rate = runningS > 0 ? activeSeconds / runningS : 0;
  const stops = [...pauses, [spanS, Infinity]];

  const activeTimes = memoiseByRef((t) => {
    const count = t.length;
    const activeS = new Float64Array(count);
    let [i, resumedS, reachedS] = [0, 0, 0];
    while (t[i] <= 0) i++;
    for (const [from, to] of stops) {
      for (let time; i < count && (time = t[i]) < from; i++) activeS[i] = reachedS + (time - resumedS) * rate;
      reachedS += (from - resumedS) * rate;
      resumedS = to;
      for (; i < count && t[i] <= to; i++) activeS[i] = reachedS;
    }
    // Rounding may carry the last times just past the total.
    for (i = count - 1; activeS[i] > activeSeconds; i--) activeS[i] = activeSeconds;
    return activeS;
  });

  return { pauses, rate, activeTimes };
}
