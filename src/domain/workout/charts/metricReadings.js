import { bisectCenter } from 'd3-array';
import { METRIC_TRAITS } from '@/domain/metrics';
import { getSportTraits } from '@/domain/sports';
import { findTypicalStep, interpolateAt } from '../columns';
import { averageBetween } from '../analysis/timedSeries';

/**
 * @typedef {object} Readings Every valid sample of one metric, outside pauses.
 * @property {Float64Array} values
 * @property {Float64Array} time Active seconds
 * @property {Float64Array | null} distance Metres; null without a track
 * @property {Uint8Array} afterGap 1 where a pause or a silence came before the sample
 * @property {{time: number, distance: number | null}} lengths
 * @property {number} min
 * @property {number} average
 * @property {number} max
 */

const SHORTEST_GAP_S = 15;
/** Speed from positions is averaged over this long before and after, since each fix is metres off. */
const SPEED_REACH_S = 8;

function deriveSpeed({ activeS, distanceM }, activeSeconds) {
  const fromS = activeS.map((time) => Math.max(0, time - SPEED_REACH_S));
  const toS = activeS.map((time) => Math.min(activeSeconds, time + SPEED_REACH_S));
  const [fromM, toM] = [fromS, toS].map((times) => interpolateAt(activeS, distanceM, times));
  return { t: activeS, activeS, v: toM.map((reached, i) => (reached - fromM[i]) / (toS[i] - fromS[i])) };
}

function keepValidSamples({ t, activeS, v }, low, high) {
  const rows = [];
  for (let i = 0; i < v.length; i++) {
    const isPaused = activeS[i] === activeS[i + 1];
    if (v[i] >= low && v[i] <= high && !isPaused) rows.push(i);
  }
  return [t, activeS, v].map((column) => new Float64Array(rows.length).map((_, k) => column[rows[k]]));
}

function pickSamples({ summary, series, track }, metric) {
  const { low, high, kind } = METRIC_TRAITS[metric];
  if (kind !== 'tempo') return series[metric] && keepValidSamples(series[metric], low, high);
  const { standingSpeed, speedLimits } = getSportTraits(summary.sport);
  const range = [standingSpeed, speedLimits.burst];
  const sensed = series.speed && keepValidSamples(series.speed, ...range);
  const isSensed =
    sensed && (!track || (sensed[0].length * 4 > track.activeS.length && sensed[2].some(Boolean)));
  return isSensed ? sensed : track && keepValidSamples(deriveSpeed(track, summary.activeSeconds), ...range);
}

/** @returns {Readings | null} Null if the workout has fewer than two samples of the metric */
export function buildReadings(analysis, metric) {
  const [t, time, values] = pickSamples(analysis, metric) ?? [];
  if (!(values?.length > 1)) return null;
  const { track, summary, series } = analysis;
  const gapS = Math.max(SHORTEST_GAP_S, 5 * findTypicalStep(t));
  const afterGap = new Uint8Array(values.length);
  let [min, max] = [values[0], values[0]];
  for (let i = 1; i < values.length; i++) {
    if (t[i] - t[i - 1] > gapS) afterGap[i] = 1;
    if (values[i] < min) min = values[i];
    if (values[i] > max) max = values[i];
  }
  const distance = track && interpolateAt(track.activeS, track.distanceM, time);
  const lengths = { time: summary.activeSeconds, distance: track && summary.distanceM };
  const average =
    METRIC_TRAITS[metric].getAverage?.(summary) ?? averageBetween(series[metric], [0, lengths.time]).mean;
  return { values, time, distance, afterGap, lengths, min, average, max };
}

/**
 * What the workout read at a point of either axis. Inside a gap the value is null.
 * @returns {{x: number, value: number | null, time: number, distance: number | null}}
 */
export function getReadingAt(readings, axis, x) {
  const along = readings[axis];
  const nearest = bisectCenter(along, x);
  const after = along[nearest] < x ? nearest + 1 : nearest;
  const isBetween = after === 0 || after === along.length || readings.afterGap[after];
  const isInGap = isBetween && Math.abs(along[nearest] - x) > readings.lengths[axis] / 200;
  const readAxis = (name) => {
    if (!readings[name]) return null;
    if (!isInGap) return readings[name][nearest];
    const getGapEnds = (column) => [
      readings[column][after - 1] ?? 0,
      readings[column][after] ?? readings.lengths[column],
    ];
    return interpolateAt(getGapEnds(axis), getGapEnds(name), [x])[0];
  };
  return {
    x: readAxis(axis),
    value: isInGap ? null : readings.values[nearest],
    time: readAxis('time'),
    distance: readAxis('distance'),
  };
}

/** @typedef {{axis: 'distance' | 'time', share: number}} Cursor How far along an axis the user put it, 0 to 1. */

/**
 * The reading at a cursor, placed on the axis that shows. It is always read on the axis that it was put on, so it
 * stays the same moment of the workout.
 */
export function readCursor(readings, cursor, axis) {
  const reading = getReadingAt(readings, cursor.axis, cursor.share * readings.lengths[cursor.axis]);
  const share = axis === cursor.axis ? cursor.share : reading[axis] / readings.lengths[axis];
  return { ...reading, x: reading[axis], share };
}
