import { METRIC_TRAITS } from '@/domain/metrics';
import { findMedian } from '../columns';

/**
 * @typedef {object} ChartLine
 * @property {'distance' | 'time'} axis Metres, or active seconds
 * @property {number} length Where the axis ends
 * @property {ArrayLike<number>} x
 * @property {ArrayLike<number>} y In the metric's SI unit; NaN breaks the line
 */

const MOST_POINTS = 1000;
const OUTLYING_SHARE = 0.02;
/** A value stays on the scale if it is within this share of the usual range from it. */
const STRETCH = 0.75;
/** Times the median pace: enough for a walk between repeats. */
const SLOWEST_SHOWN = 2.2;

/**
 * The smoothed line of a chart card.
 * @returns {ChartLine}
 */
export function buildOverviewLine(detail, metric) {
  const { values } = detail.overviews[metric];
  const length = detail.profile ? detail.distanceM : detail.activeSeconds;
  return {
    axis: detail.profile ? 'distance' : 'time',
    length,
    x: values.map((_, k) => (length * (k + 0.5)) / values.length),
    y: values.map((value) => (value ?? NaN) / METRIC_TRAITS[metric].stepsPerUnit),
  };
}

/**
 * At most 1,000 points of a metric: the lowest and highest of each narrow band, and the gaps.
 * @param {import('./metricReadings').Readings} readings
 * @returns {ChartLine}
 */
export function detailLine(readings, axis) {
  const { values, afterGap } = readings;
  const along = readings[axis];
  const length = readings.lengths[axis];
  const count = values.length;
  const bands = Math.floor(MOST_POINTS / 3);
  const bandOf = count * 2 <= MOST_POINTS ? (i) => i : (i) => Math.ceil((along[i] / length) * bands) || 1;
  const line = { axis, length, x: [], y: [] };
  const add = (i, y) => {
    line.x.push(along[i]);
    line.y.push(y);
  };
  for (let i = 0; i < count;) {
    const band = bandOf(i);
    let [low, high, gap] = [i, i, -1];
    for (; i < count && bandOf(i) === band; i++) {
      if (values[i] < values[low]) low = i;
      if (values[i] > values[high]) high = i;
      if (afterGap[i] && gap < 0) gap = i;
    }
    for (const peak of new Set([Math.min(low, high), Math.max(low, high)])) {
      if (gap >= 0 && gap <= peak) {
        add(gap, NaN);
        gap = -1;
      }
      add(peak, values[peak]);
    }
    if (gap >= 0) add(gap, NaN);
  }
  return line;
}

/**
 * The range that a scale should show: all of the values, but for the few that lie far from the rest.
 * @returns {[low: number, high: number] | null}
 */
export function findRobustRange(values) {
  const sorted = Float64Array.from(values).filter(Number.isFinite).sort();
  if (!sorted.length) return null;
  const outlying = Math.floor(sorted.length < 10 ? 0 : Math.max(1, sorted.length * OUTLYING_SHARE));
  const [usualLow, usualHigh] = [sorted[outlying], sorted[sorted.length - 1 - outlying]];
  const reach = Math.max((usualHigh - usualLow) * STRETCH, Math.abs(usualHigh) * 0.1);
  const near = sorted.filter((value) => value >= usualLow - reach && value <= usualHigh + reach);
  return [near[0], near[near.length - 1]];
}

/**
 * The speeds that a scale of pace should show. Pace has no upper bound, so a near standstill would flatten it.
 * @returns {[slow: number, fast: number]}
 */
export function findRobustPaceRange(speeds) {
  const paces = Float64Array.from(speeds)
    .map((speed) => 1 / speed)
    .filter(Number.isFinite);
  const [fast, slow] = findRobustRange(paces) ?? [1, 1];
  return [1 / Math.min(slow, findMedian(paces) * SLOWEST_SHOWN || slow), 1 / fast];
}
