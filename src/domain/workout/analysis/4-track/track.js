import { bisectLeft, bisectRight, sum } from 'd3-array';
import { lastItem } from '../../columns';

/** A device counts the few strides between its last sample and the pause, and after it. */
const STRIDES_M = 20;
const LEAST_M = 1;
/** A total that is slower than this is no workout's. */
const SLOWEST_MS = 0.3;

/** The steps that lie in or across a pause, each with the metres of it that do not count. */
function findPausedSteps({ t, distanceM, isCounted }, activeS, { pauses, rate }) {
  const steps = [];
  let row = 1;
  for (const [from, to] of pauses) {
    row = bisectRight(t, from, row);
    for (; row < t.length && t[row - 1] < to; row++) {
      const [lengthM, seconds] = [distanceM[row] - distanceM[row - 1], activeS[row] - activeS[row - 1]];
      const isStrides = isCounted && t[row - 1] <= from && t[row] >= to && lengthM <= STRIDES_M;
      if (!isStrides) steps.push({ row, lengthM, seconds });
    }
  }
  const clearS = lastItem(activeS) - activeS[0] - sum(steps, (step) => step.seconds);
  const usualMs = (lastItem(distanceM) - sum(steps, (step) => step.lengthM)) / clearS;
  return steps.map(({ row, lengthM, seconds }) => {
    const likelyM = seconds > 0 ? (clearS > rate ? usualMs * seconds : lengthM) : 0;
    return { row, pausedM: lengthM > 2 * likelyM ? lengthM - likelyM : 0 };
  });
}

/** Each row's distance without the paused metres, scaled and shifted, between a first 0 and the total. */
function fitDistances({ distanceM: measured }, paused, { beforeM, scale, totalM }) {
  const distanceM = new Float64Array(measured.length + 2);
  let [i, shiftM, reached] = [0, beforeM, 0];
  for (const { row, pausedM } of [...paused, { row: measured.length, pausedM: 0 }]) {
    while (i < row) {
      const here = shiftM + measured[i] * scale;
      if (here > reached) reached = here < totalM ? here : totalM;
      distanceM[++i] = reached;
    }
    shiftM -= pausedM * scale;
  }
  distanceM[i + 1] = totalM;
  return distanceM;
}

/** Whether the stated distance is plausible, given what the points measure. */
function isBelievable(statedM, measuredM, { isCounted, indoor, activeSeconds, limits }) {
  const isReachable = statedM <= limits.lasting * activeSeconds;
  // A treadmill's total is corrected by hand, by any amount.
  if (indoor && isReachable && statedM >= SLOWEST_MS * activeSeconds) return true;
  if (statedM > measuredM * 2) return !isCounted && isReachable;
  // A GPS path wanders. An outdoor count does not.
  return statedM >= (isCounted && !indoor ? measuredM * 0.9 - 50 : measuredM / 2);
}

/** The active seconds from the first metre to the last. */
function measureMovingSpan({ distanceM }, times) {
  return times[bisectLeft(distanceM, lastItem(distanceM))] - times[bisectRight(distanceM, 0) - 1];
}

/**
 * The workout's distance, and its track if the points can carry that distance.
 * @param {import('../../shapes').Progress | null} progress
 * @returns {{distanceM: number | null, track: import('../../shapes').Track | null}}
 */
export function buildTrack(progress, clock, { statedM, activeSeconds, indoor, limits }) {
  if (!progress) return { distanceM: statedM, track: null };
  const times = clock.activeTimes(progress.t);
  const paused = findPausedSteps(progress, times, clock);
  const measuredM = lastItem(progress.distanceM) - sum(paused, (step) => step.pausedM);
  const coveredS = lastItem(times) - times[0];
  if (!(measuredM >= LEAST_M && coveredS > 0)) return { distanceM: statedM, track: null };

  // Distance that the points lack goes first to the time before the first point and after the last.
  const outsideS = activeSeconds - coveredS;
  const outsideM = Math.max(0, Math.min((statedM ?? 0) - measuredM, (measuredM * outsideS) / coveredS));
  const setting = { isCounted: progress.isCounted, indoor, activeSeconds, limits };
  const stands = statedM !== null && isBelievable(statedM, measuredM + outsideM, setting);
  // Points that hold under half the total missed most of the workout, unless they are a sensor that read low all along.
  const readsLow = indoor && measureMovingSpan(progress, times) >= activeSeconds * 0.8;
  if (stands && statedM > measuredM * 2 && !readsLow) return { distanceM: statedM, track: null };

  const totalM = stands ? statedM : measuredM;
  const addedM = stands ? outsideM : 0;
  const beforeM = addedM && (addedM * times[0]) / outsideS;
  const scale = (totalM - addedM) / measuredM;
  const activeS = new Float64Array(times.length + 2);
  activeS.set(times, 1);
  activeS[times.length + 1] = activeSeconds;
  const distanceM = fitDistances(progress, paused, { beforeM, scale, totalM });
  return { distanceM: totalM, track: { activeS, distanceM } };
}
