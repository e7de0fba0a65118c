import { greatest } from 'd3-array';
import { buildCumulativeSeries, buildLevelSeries, buildRateSeries } from '../readings';
import { isWatch } from './workoutFields';

/**
 * @typedef {object} QuantityColumns What one source recorded of one quantity, as the native module forwards it.
 * @property {string} sourceId
 * @property {string} [productType]
 * @property {number[]} start
 * @property {number[]} end
 * @property {number[]} value
 */

const quantity = (name, unit, toSeries = buildLevelSeries) => ({
  type: `HKQuantityTypeIdentifier${name}`,
  unit,
  toSeries,
});

const hr = quantity('HeartRate', 'count/min');
const onFoot = {
  hr,
  distance: quantity('DistanceWalkingRunning', 'm', buildCumulativeSeries),
  cadence: quantity('StepCount', 'count', buildRateSeries),
};

/** Each sport's series, and the HealthKit quantity that it comes from. */
export const QUANTITIES = {
  run: {
    ...onFoot,
    runPower: quantity('RunningPower', 'W'),
    stride: quantity('RunningStrideLength', 'm'),
    gct: quantity('RunningGroundContactTime', 'ms'),
    vertOsc: quantity('RunningVerticalOscillation', 'cm'),
  },
  walk: onFoot,
  cycle: {
    hr,
    distance: quantity('DistanceCycling', 'm', buildCumulativeSeries),
    speed: quantity('CyclingSpeed', 'm/s'),
    cyclePower: quantity('CyclingPower', 'W'),
    cycleCadence: quantity('CyclingCadence', 'count/min'),
  },
  swim: { hr, distance: quantity('DistanceSwimming', 'm', buildCumulativeSeries) },
  other: { hr },
};

export const QUANTITY_TYPES = [
  ...new Set(Object.values(QUANTITIES).flatMap((series) => Object.values(series).map(({ type }) => type))),
];

/**
 * Phone and watch both count steps and distance, and adding them up would double the workout.
 * @param {QuantityColumns[]} sources
 * @returns {import('../readings').Reading[]}
 */
export function pickOneSource(sources, workoutSourceId) {
  const pickFullest = (some) => greatest(some, ({ value }) => value.length);
  const chosen =
    sources.find(({ sourceId }) => sourceId === workoutSourceId) ??
    pickFullest(sources.filter(({ productType }) => isWatch(productType))) ??
    pickFullest(sources);
  return chosen?.value.map((value, i) => ({ start: chosen.start[i], end: chosen.end[i], value })) ?? [];
}
