import { oncePer } from './columns';
import { pausedSeconds } from './pauses';

/**
 * @typedef {object} Clock Turns elapsed time into active time.
 * @property {import('./pauses').Pause[]} pauses
 * @property {number} rate Active seconds for each second outside pauses. It takes up what rounding leaves
 * @property {(t: ArrayLike<number>) => Float64Array} activeTimes For a rising column of elapsed times
 */

/** @returns {Clock} */
export function clockOf({ pauses, activeSeconds }, spanS) {
  const runningS = spanS - pausedSeconds(pauses);
  const rate = runningS > 0 ? activeSeconds / runningS : 0;
  const stops = [...pauses, [spanS, Infinity]];

  const activeTimes = oncePer((t) => {
    const count = t.length;
    const activeS = new Float64Array(count);
    let [i, pausedS, reachedS] = [0, 0, 0];
    for (const [from, to] of stops) {
      const stoppedAt = Math.max(reachedS, Math.min(activeSeconds, (from - pausedS) * rate));
      for (let time; i < count && (time = t[i]) < from; i++) {
        const active = (time - pausedS) * rate;
        activeS[i] = active < reachedS ? reachedS : active > stoppedAt ? stoppedAt : active;
      }
      for (; i < count && t[i] <= to; i++) activeS[i] = stoppedAt;
      pausedS += to - from;
      reachedS = stoppedAt;
    }
    return activeS;
  });

  return { pauses, rate, activeTimes };
}
