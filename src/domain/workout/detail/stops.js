import { bisectLeft, bisectRight, quantileSorted } from 'd3-array';
import { getSportTraits } from '@/domain/sports';
import { METRIC_TRAITS } from '@/domain/metrics';
import { divideEvenly, findMedian, interpolateAt, lastItem } from '../columns';
import { toTenths } from './spans';

/**
 * @typedef {object} Stop Walking or standing with the clock running. Times are active seconds.
 * @property {'walking' | 'standing'} kind
 * @property {number} fromM
 * @property {number} toM
 * @property {number} fromS
 * @property {number} toS
 */

const STANDING_MS = 0.5;
const SHORTEST_STAND_S = 10;
const SHORTEST_WALK_S = 15;
/** A few quicker steps do not end a walk. */
const LONGEST_BLIP_S = 5;

const WALKING_SPM = 135;
const SHARE_OF_OWN_CADENCE = 0.85;
/** A run's own cadence is this quantile, so that it is still a runner's when half was walked. */
const OWN_QUANTILE = 0.8;
const CADENCE_HOLD_S = 30;
const WALKING_MS = 2;
const SHARE_OF_TYPICAL_SPEED = 2 / 3;
/** Faster than this, a low cadence is the sensor's fault. */
const FASTEST_WALK_MS = 2.5;
/** Each fix is metres off, so speed is taken over this long before and after. */
const SPEED_REACH_S = 4;
const VALUES_SAMPLED = 200;

/** Rows of the track, as [first, last], between which it moved slower than `slowMs` for long enough. */
function findStands({ activeS, distanceM }, slowMs) {
  const isSlow = (a, b) => distanceM[b] - distanceM[a] < slowMs * (activeS[b] - activeS[a]);
  const stands = [];
  for (let i = 0, end = 0, last = activeS.length - 1; i < last; i++) {
    if (distanceM[i + 1] - distanceM[i] >= slowMs * (activeS[i + 1] - activeS[i])) continue;
    while (end < last && activeS[end] - activeS[i] < SHORTEST_STAND_S) end++;
    if (activeS[end] - activeS[i] < SHORTEST_STAND_S || !isSlow(i, end)) continue;
    let to = end;
    while (!isSlow(to - 1, to)) to--;
    if (i <= lastItem(stands)?.[1]) lastItem(stands)[1] = to;
    else stands.push([i, to]);
  }
  return stands.filter(([from, to]) => activeS[to] - activeS[from] >= SHORTEST_STAND_S);
}

const isCadence = (value) => value >= METRIC_TRAITS.cadence.low && value <= METRIC_TRAITS.cadence.high;

function findWalkingCadence({ v }) {
  const sampled = [];
  const count = v.length;
  const stride = Math.ceil(count / VALUES_SAMPLED);
  for (let i = 0; i < count; i += stride) if (isCadence(v[i])) sampled.push(v[i]);
  const own = quantileSorted(Float64Array.from(sampled).sort(), OWN_QUANTILE) ?? 0;
  return Math.min(WALKING_SPM, own * SHARE_OF_OWN_CADENCE);
}

/** The median speed over equal parts of the distance, leaving out what was driven. */
function findTypicalSpeed({ activeS, distanceM }, vehicles) {
  const edgesM = divideEvenly(lastItem(distanceM), VALUES_SAMPLED);
  const edgesS = interpolateAt(distanceM, activeS, edgesM);
  const partM = edgesM[1];
  const speeds = new Float64Array(VALUES_SAMPLED);
  for (let k = 0; k < VALUES_SAMPLED; k++) speeds[k] = partM / (edgesS[k + 1] - edgesS[k]);
  for (const [fromM, toM] of vehicles)
    speeds.fill(NaN, bisectRight(edgesM, fromM) - 1, bisectLeft(edgesM, toM));
  return findMedian(speeds);
}

/** Rows between which the runner walked: by cadence where it is known, else by speed. */
function findWalks({ track, series: { cadence }, vehicles }, stands) {
  const { activeS, distanceM } = track;
  const last = activeS.length - 1;
  const slowSpm = cadence && findWalkingCadence(cadence);
  let slowMs;
  const isSlow = (a, b) => distanceM[b] - distanceM[a] < slowMs * (activeS[b] - activeS[a]);
  const { activeS: sampledS = [], v: steps = [] } = cadence ?? {};
  const walks = [];
  let [walk, sample, stand, before, after] = [null, 0, 0, 0, 0];
  for (let i = 0, standFrom = stands[0]?.[0]; i < last; i++) {
    if (i === standFrom) {
      i = stands[stand++][1] - 1;
      standFrom = stands[stand]?.[0];
      walk = null;
      continue;
    }
    const time = activeS[i];
    while (sampledS[sample + 1] <= time) sample++;
    const ageS = time - sampledS[sample];
    const spm = ageS <= CADENCE_HOLD_S && ageS >= -CADENCE_HOLD_S ? steps[sample] : NaN;
    if (spm >= slowSpm && slowSpm > 0) continue;
    if (!isCadence(spm)) {
      slowMs ??= Math.min(WALKING_MS, findTypicalSpeed(track, vehicles) * SHARE_OF_TYPICAL_SPEED);
      while (activeS[before + 1] <= time - SPEED_REACH_S) before++;
      while (after < last && (after <= i || activeS[after] < time + SPEED_REACH_S)) after++;
      // Looking to each side on its own keeps a walk's first and last steps.
      if (!(isSlow(before, i + 1) || isSlow(i, after)) || !isSlow(i, i + 1)) continue;
    }
    if (walk && time - activeS[walk[1]] <= LONGEST_BLIP_S) walk[1] = i + 1;
    else walks.push((walk = [i, i + 1]));
  }
  return walks.filter(([from, to]) => {
    const seconds = activeS[to] - activeS[from];
    return seconds >= SHORTEST_WALK_S && distanceM[to] - distanceM[from] < FASTEST_WALK_MS * seconds;
  });
}

/**
 * Where the workout stood still and, in a run, where it was walked. Time in a vehicle is neither.
 * @param {import('../shapes').Analysis} analysis
 * @returns {Stop[]} In order, and never overlapping
 */
export function findStops(analysis) {
  const { summary, track, vehicles } = analysis;
  const { splitCauses, standingSpeed } = getSportTraits(summary.sport);
  if (!track || !splitCauses) return [];
  const stands = findStands(track, standingSpeed || STANDING_MS);
  const walks = splitCauses === 'timed' ? findWalks(analysis, stands) : [];
  const toStop =
    (kind) =>
    ([from, to]) => ({
      kind,
      fromM: toTenths(track.distanceM[from]),
      toM: toTenths(track.distanceM[to]),
      fromS: toTenths(track.activeS[from]),
      toS: toTenths(track.activeS[to]),
    });
  return [...stands.map(toStop('standing')), ...walks.map(toStop('walking'))]
    .filter((stop) => !vehicles.some(([fromM, toM]) => stop.fromM > fromM && stop.fromM < toM))
    .sort((a, b) => a.fromS - b.fromS);
}
