import { METRIC_TRAITS } from '@/domain/metrics';
import { memoiseByRef, findTypicalStep } from '../columns';

/** A sample's value holds until the next sample, for this long at most. */
const LONGEST_HOLD_S = 60;
const NO_TIME_S = 1e-3;
const SAME_STEP_S = 1e-6;

/**
 * Places each series on the active clock.
 * @returns {Partial<Record<import('@/domain/metrics').Metric, import('../shapes').TimedSeries>>}
 */
export function buildTimedSeries(series, clock, activeSeconds) {
  const getTiming = memoiseByRef((t) => {
    const activeS = clock.activeTimes(t);
    const last = t.length - 1;
    const longestS = Math.max(LONGEST_HOLD_S, last > 0 ? 3 * findTypicalStep(t) : 0);
    const runs = { ends: [], heldS: [] };
    for (let i = 0, time = activeS[0], least = 0, most = -1; i <= last; i++) {
      const next = i < last ? activeS[i + 1] : activeSeconds;
      const step = next - time;
      time = next;
      if (step >= least && step <= most) continue;
      if (i > 0) runs.ends.push(i);
      runs.heldS.push(step < longestS ? step : longestS);
      least = step - SAME_STEP_S;
      most = step + SAME_STEP_S;
    }
    runs.ends.push(last + 1);
    return { activeS, runs };
  });
  const known = Object.entries(series).filter(([metric, table]) => table?.v && metric in METRIC_TRAITS);
  return Object.fromEntries(known.map(([metric, { t, v }]) => [metric, { t, v, ...getTiming(t) }]));
}

/** The last sample at or before each edge. Metrics that share their times share this too. */
const findSamplesAt = memoiseByRef((edgesS) =>
  memoiseByRef((activeS) => {
    const rows = [];
    for (let k = 0, i = 0, last = activeS.length - 1; k < edgesS.length; k++) {
      const edge = edgesS[k];
      while (i + 8 < last && activeS[i + 8] <= edge) i += 8;
      while (i < last && activeS[i + 1] <= edge) i++;
      rows.push(i);
    }
    return rows;
  }),
);

/**
 * A metric's mean by active time between each edge and the next (NaN where it is unknown), and over them all.
 * @param {ArrayLike<number>} edgesS Rising active times
 */
export function averageBetween({ activeS, runs, v }, metric, edgesS) {
  const { low, high } = METRIC_TRAITS[metric];
  const { ends, heldS } = runs;
  const rows = findSamplesAt(edgesS)(activeS);
  const means = new Float64Array(rows.length - 1);
  let [i, run, sum, seconds, sumBefore, secondsBefore] = [0, 0, 0, 0, 0, 0];
  let [runEnd, holdS] = [ends[0], heldS[0]];
  for (let k = 0, count = rows.length; k < count; k++) {
    for (const row = rows[k]; i < row;) {
      const to = runEnd < row ? runEnd : row;
      let total = 0;
      let known = to - i;
      do {
        const value = v[i];
        if (value >= low && value <= high) total += value;
        else known--;
      } while (++i < to);
      sum += total * holdS;
      seconds += known * holdS;
      if (i < runEnd) break;
      runEnd = ends[++run];
      holdS = heldS[run];
    }
    // The sample at the edge counts for as long as it has been held there.
    const value = v[i];
    const sinceS = value >= low && value <= high ? edgesS[k] - activeS[i] : 0;
    const partS = sinceS > 0 ? (sinceS < holdS ? sinceS : holdS) : 0;
    const sumHere = partS > 0 ? sum + partS * value : sum;
    const knownS = seconds + partS - secondsBefore;
    if (k > 0) means[k - 1] = knownS > NO_TIME_S ? (sumHere - sumBefore) / knownS : NaN;
    sumBefore = sumHere;
    secondsBefore += knownS;
  }
  return { means, mean: secondsBefore > NO_TIME_S ? sumBefore / secondsBefore : null };
}
