import { METRIC_TRAITS } from '@/domain/metrics';
import { averageBetween } from '../analysis/timedSeries';
import { interpolateAt, memoiseByRef } from '../columns';
import { sumPausesBefore } from './distanceProfile';
import { toTenths } from './spans';

/**
 * @typedef {object} MeasuredLap A WorkoutDetail holds each as an array, in the order of `FIELDS`.
 * @property {number | null} fromM Null without a track
 * @property {number | null} toM
 * @property {number} fromS Active seconds
 * @property {number} toS
 * @property {number} distanceM The source's own where it is believable, like `seconds`
 * @property {number} seconds
 * @property {number} pausedS
 * @property {boolean} rest The source marks it as a recovery
 * @property {number | null} hrAvg
 * @property {number | null} hrLow
 * @property {number | null} hrPeak
 * @property {number | null} powerW
 * @property {number | null} cadence
 * @property {import('../../plan/shapes').LapStep} [step] In a guided run. It is packed last, and only there
 */

const FIELDS = [
  'fromM',
  'toM',
  'fromS',
  'toS',
  'distanceM',
  'seconds',
  'pausedS',
  'rest',
  'hrAvg',
  'hrLow',
  'hrPeak',
  'powerW',
  'cadence',
];
const MOST_LAPS = 200;
/** Stopping a watch often leaves a last lap of a moment. */
const SHORTEST_LAP_S = 2;

/** The metrics that a lap's `powerW` and `cadence` are. */
export const getLapMetrics = (sport) =>
  sport === 'cycle'
    ? { powerW: 'cyclePower', cadence: 'cycleCadence' }
    : { powerW: 'runPower', cadence: 'cadence' };

/** The source's figure, unless the points put it at under half or over twice that. */
const preferStated = (stated, measured) =>
  stated > measured / 2 && stated < measured * 2 ? stated : measured;

/** The lowest and the highest pulse of each lap. One lap's last sample may be the next one's first. */
function findPulseRanges({ activeS, v }, edgesS) {
  const { low, high } = METRIC_TRAITS.hr;
  const ranges = [];
  for (let k = 0, i = 0; k < edgesS.length; k += 2) {
    // A lap starts where the last one ended, so a step or two is faster than a search.
    while (i > 0 && activeS[i - 1] >= edgesS[k]) i--;
    while (activeS[i] < edgesS[k]) i++;
    let hrLow = Infinity;
    let hrPeak = 0;
    for (const toS = edgesS[k + 1]; activeS[i] <= toS; i++) {
      const value = v[i];
      if (value < hrLow && value >= low) hrLow = value;
      if (value > hrPeak && value <= high) hrPeak = value;
    }
    ranges.push(hrLow <= hrPeak ? { hrLow: Math.round(hrLow), hrPeak: Math.round(hrPeak) } : null);
  }
  return ranges;
}

/** Packs the workout's own laps for a WorkoutDetail. One lap says nothing, unless a plan asked for it. */
export function packLaps(analysis) {
  const { summary, track, clock, series } = analysis;
  const laps = analysis.laps
    .filter((lap) => (lap.step || lap.endS - lap.startS >= SHORTEST_LAP_S) && Number.isFinite(lap.startS))
    .sort((a, b) => a.startS - b.startS);
  const isGuided = laps.some((lap) => lap.step);
  if (!isGuided && (laps.length < 2 || laps.length > MOST_LAPS)) return [];

  const edgesS = clock.activeTimes(
    laps.flatMap((lap, k) => [lap.startS, Math.min(lap.endS, laps[k + 1]?.startS ?? Infinity)]),
  );
  const edgesM = track && interpolateAt(track.activeS, track.distanceM, edgesS);
  const pausedS = sumPausesBefore(analysis, edgesS);
  const metrics = getLapMetrics(summary.sport);
  const [hr, power, cadence] = ['hr', metrics.powerW, metrics.cadence].map(
    (metric) => series[metric] && averageBetween(series[metric], edgesS).means,
  );
  const pulses = hr && findPulseRanges(series.hr, edgesS);
  const statesDistances = laps.some((lap) => lap.distanceM > 0);
  return laps.map((lap, k) => {
    const from = 2 * k;
    const to = from + 1;
    const measureLap = (edges) => edges[to] - edges[from];
    const statedM = lap.distanceM > 0 && lap.distanceM < Infinity ? lap.distanceM : 0;
    const isStill = lap.distanceM === 0 && statesDistances;
    const measured = {
      fromM: edgesM && Math.round(edgesM[from]),
      toM: edgesM && Math.round(edgesM[to]),
      fromS: toTenths(edgesS[from]),
      toS: toTenths(edgesS[to]),
      distanceM: toTenths(edgesM && !isStill ? preferStated(statedM, measureLap(edgesM)) : statedM),
      seconds: toTenths(preferStated(lap.activeSeconds, measureLap(edgesS))),
      pausedS: Math.round(measureLap(pausedS)),
      rest: lap.rest ? 1 : 0,
      hrAvg: toTenths(hr?.[from]) || null,
      hrLow: pulses?.[k]?.hrLow,
      hrPeak: pulses?.[k]?.hrPeak,
      powerW: Math.round(power?.[from]) || null,
      cadence: Math.round(cadence?.[from]) || null,
    };
    const packed = FIELDS.map((name) => measured[name] ?? null);
    return lap.step ? [...packed, lap.step] : packed;
  });
}

/** @type {(detail: import('../shapes').WorkoutDetail) => MeasuredLap[]} */
export const unpackLaps = memoiseByRef((detail) =>
  detail.laps.map((packed) => {
    const lap = Object.fromEntries(FIELDS.map((name, k) => [name, packed[k]]));
    const step = packed[FIELDS.length];
    return { ...lap, rest: lap.rest === 1, ...(step && { step }) };
  }),
);

/** Whether a watch did no more than mark each `unitM`. */
export const areLapsOf = (laps, unitM) =>
  laps.every(
    ({ distanceM, rest }, k) =>
      !rest && distanceM < unitM * 1.02 && (distanceM > unitM * 0.98 || k === laps.length - 1),
  );
