import { oncePer, typicalStep } from './columns';

/** For each metric, the values that a body can give, and the steps in one unit that a page keeps. */
export const METRIC_RULES = {
  speed: { low: 0, high: 100, per: 1000 },
  hr: { low: 25, high: 250, per: 1 },
  cadence: { low: 1, high: 320, per: 2 },
  runPower: { low: 0, high: 2500, per: 1 },
  stride: { low: 0.05, high: 4, per: 200 },
  gct: { low: 50, high: 1500, per: 1 },
  vertOsc: { low: 0.5, high: 30, per: 20 },
  altitude: { low: -450, high: 9000, per: 10 },
  cyclePower: { low: 0, high: 3000, per: 1 },
  cycleCadence: { low: 1, high: 250, per: 2 },
};

/** The average that the head of the page gives for a metric, so that its chart gives the same. */
export const headlineAverage = ({ avgHr, distanceM, activeSeconds }, metric) =>
  ({ hr: avgHr, speed: distanceM && distanceM / activeSeconds })[metric];

/** A sample stands for the time until the next one, but not through a long silence. */
const LONGEST_HOLD_S = 60;

/**
 * Places each series on the active clock.
 * @returns {Partial<Record<import('./shapes').Metric, import('./shapes').TimedSeries>>}
 */
export function timedSeries(series, clock, activeSeconds) {
  const timingOf = oncePer((t) => {
    const activeS = clock.activeTimes(t);
    const last = t.length - 1;
    const longestS = Math.max(LONGEST_HOLD_S, last > 0 ? 3 * typicalStep(t) : 0);
    const heldS = new Float64Array(last + 1);
    for (let i = last, next = activeSeconds; i >= 0; i--) {
      const time = activeS[i];
      heldS[i] = next - time < longestS ? next - time : longestS;
      next = time;
    }
    return { activeS, heldS };
  });
  const known = Object.entries(series).filter(([metric, table]) => table?.v && metric in METRIC_RULES);
  return Object.fromEntries(known.map(([metric, { t, v }]) => [metric, { t, v, ...timingOf(t) }]));
}

/**
 * A metric's mean by active time between each edge and the next (NaN where it is unknown), and over them all.
 * @param {ArrayLike<number>} edgesS Rising active times
 */
export function meansBetween({ activeS, heldS, v }, metric, edgesS) {
  const { low, high } = METRIC_RULES[metric];
  const means = new Float64Array(edgesS.length - 1);
  const last = activeS.length - 1;
  let [i, sum, seconds, sumBefore, secondsBefore] = [0, 0, 0, 0, 0];
  for (let k = 0; k < edgesS.length; k++) {
    const edge = edgesS[k];
    for (; i < last && activeS[i + 1] <= edge; i++) {
      const value = v[i];
      if (value >= low && value <= high) {
        const held = heldS[i];
        sum += value * held;
        seconds += held;
      }
    }
    const isKnown = v[i] >= low && v[i] <= high && edge > activeS[i];
    const part = isKnown ? Math.min(edge - activeS[i], heldS[i]) : 0;
    const sumHere = isKnown ? sum + part * v[i] : sum;
    const knownS = seconds + part - secondsBefore;
    if (k > 0) means[k - 1] = knownS > 1e-3 ? (sumHere - sumBefore) / knownS : NaN;
    sumBefore = sumHere;
    secondsBefore = seconds + part;
  }
  return { means, mean: secondsBefore > 0 ? sumBefore / secondsBefore : null };
}
