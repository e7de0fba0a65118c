import { METRIC_TRAITS } from '@/domain/metrics';
import { memoiseByRef, findTypicalStep } from '../columns';

/** A sample's value holds until the next sample, for this long at most. */
const LONGEST_HOLD_S = 60;
const NO_TIME_S = 1e-3;
const SAME_STEP_S = 1e-6;
/** A mean adds up no more than this many samples at each of its edges. */
const LONGEST_RUN = 16;

/**
 * Places each series on the active clock.
 * @returns {Partial<Record<import('@/domain/metrics').Metric, import('../shapes').TimedSeries>>}
 */
export function buildTimedSeries(series, clock, activeSeconds) {
  const getTiming = memoiseByRef((t) => {
    const activeS = clock.activeTimes(t);
    const last = t.length - 1;
    const longestS = Math.max(LONGEST_HOLD_S, last > 0 ? 3 * findTypicalStep(t) : 0);
    const starts = new Int32Array(last + 2);
    const heldS = new Float64Array(last + 1);
    let count = 0;
    for (let i = 0, time = activeS[0], least = 0, most = 0, limit = 0; i <= last; i++) {
      const next = i < last ? activeS[i + 1] : activeSeconds;
      const step = next - time;
      time = next;
      if (step >= least && step <= most && i < limit) continue;
      starts[count] = i;
      heldS[count++] = step < longestS ? step : longestS;
      least = step - SAME_STEP_S;
      most = step + SAME_STEP_S;
      limit = i + LONGEST_RUN;
    }
    starts[count] = last + 1;
    return { activeS, runs: { activeS, starts: starts.slice(0, count + 1), heldS: heldS.slice(0, count) } };
  });
  const known = Object.entries(series).filter(([metric, table]) => table?.v && metric in METRIC_TRAITS);
  return Object.fromEntries(known.map(([metric, { t, v }]) => [metric, { metric, t, v, ...getTiming(t) }]));
}

/** What the readings before each run add up to: their seconds, and their values weighed by those. */
const sumRuns = memoiseByRef(({ metric, runs: { starts, heldS }, v }) => {
  const { low, high } = METRIC_TRAITS[metric];
  const count = heldS.length;
  const [sums, seconds] = [new Float64Array(count), new Float64Array(count)];
  for (let run = 1, i = 0, sum = 0, knownS = 0; run < count; run++) {
    const end = starts[run];
    let total = 0;
    let known = end - i;
    for (; i < end; i++) {
      const value = v[i];
      if (value >= low && value <= high) total += value;
      else known--;
    }
    const holdS = heldS[run - 1];
    sums[run] = sum += total * holdS;
    seconds[run] = knownS += known * holdS;
  }
  return { sums, seconds };
});

/** The run in which each edge lies. Metrics that share their times share this too. */
const findRunsAt = memoiseByRef((edgesS) =>
  memoiseByRef(({ activeS, starts }) => {
    const count = edgesS.length;
    const runs = new Int32Array(count);
    for (let k = 0, run = 0, lastRun = starts.length - 2; k < count; k++) {
      const edge = edgesS[k];
      while (run + 8 < lastRun && activeS[starts[run + 8]] <= edge) run += 8;
      while (run < lastRun && activeS[starts[run + 1]] <= edge) run++;
      runs[k] = run;
    }
    return runs;
  }),
);

/**
 * A metric's mean by active time between each edge and the next (NaN where it is unknown), and over them all.
 * @param {import('../shapes').TimedSeries} series
 * @param {ArrayLike<number>} edgesS Rising active times
 */
export function averageBetween(series, edgesS) {
  const { metric, activeS, v } = series;
  const { low, high } = METRIC_TRAITS[metric];
  const { starts, heldS } = series.runs;
  const { sums, seconds } = sumRuns(series);
  const runs = findRunsAt(edgesS)(series.runs);
  const means = new Float64Array(runs.length - 1);
  let [sumBefore, secondsBefore] = [0, 0];
  for (let k = 0, count = runs.length; k < count; k++) {
    const edge = edgesS[k];
    const run = runs[k];
    const holdS = heldS[run];
    let sum = sums[run];
    let knownS = seconds[run];
    for (let i = starts[run], end = starts[run + 1]; i < end; i++) {
      // The sample at the edge counts for as long as it has been held there.
      const sinceS = edge - activeS[i];
      const partS = sinceS < holdS ? sinceS : holdS;
      if (!(partS > 0)) break;
      const value = v[i];
      if (!(value >= low && value <= high)) continue;
      sum += value * partS;
      knownS += partS;
    }
    if (k > 0)
      means[k - 1] = knownS - secondsBefore > NO_TIME_S ? (sum - sumBefore) / (knownS - secondsBefore) : NaN;
    sumBefore = sum;
    secondsBefore = knownS;
  }
  return { means, mean: secondsBefore > NO_TIME_S ? sumBefore / secondsBefore : null };
}
