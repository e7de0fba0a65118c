import { lastOf } from './columns';

/** A device counts the few strides between its last sample and the pause, and after it. */
const STRIDES_M = 20;

/** The progress without what was covered during pauses. */
function unpausedDistances({ t, distanceM, isCounted }, activeS, { pauses, rate }) {
  if (!pauses.length) return distanceM;
  const count = t.length;
  const paused = [];
  let [i, pausedM, pausedS] = [1, 0, 0];
  for (const [from, to] of pauses) {
    while (i < count && t[i] <= from) i++;
    for (; i < count && t[i - 1] < to; i++) {
      const isStrides =
        isCounted && t[i - 1] <= from && t[i] >= to && distanceM[i] - distanceM[i - 1] <= STRIDES_M;
      if (!isStrides) paused.push(i);
      pausedM += distanceM[i] - distanceM[i - 1];
      pausedS += activeS[i] - activeS[i - 1];
    }
  }
  const clearS = lastOf(activeS) - activeS[0] - pausedS;
  const usualMs = clearS > rate ? (lastOf(distanceM) - pausedM) / clearS : Infinity;
  const kept = new Float64Array(count);
  for (let row = 1, next = 0, total = 0; row < count; row++) {
    let step = distanceM[row] - distanceM[row - 1];
    if (row === paused[next]) {
      next++;
      const seconds = activeS[row] - activeS[row - 1];
      if (seconds <= 0) step = 0;
      else if (step > 2 * usualMs * seconds) step = usualMs * seconds;
    }
    kept[row] = total += step;
  }
  return kept;
}

/** Whether the stated distance can stand beside what the points measure. */
function isBelievable(statedM, measuredM, { isCounted, indoor, reachableM }) {
  if (statedM > measuredM * 2) return !isCounted && statedM <= reachableM;
  // A treadmill's total is corrected by hand, and a GPS path wanders. An outdoor count does neither.
  return statedM >= (isCounted && !indoor ? measuredM * 0.9 - 50 : measuredM / 2);
}

/**
 * The workout's distance, and its track if the points can carry that distance.
 * @param {import('./shapes').Progress | null} progress
 * @returns {{distanceM: number | null, track: import('./shapes').Track | null}}
 */
export function trackOf(progress, clock, { statedM, activeSeconds, indoor, limits }) {
  const times = progress && clock.activeTimes(progress.t);
  const measured = progress && unpausedDistances(progress, times, clock);
  const measuredM = measured ? lastOf(measured) : 0;
  const coveredS = measured ? lastOf(times) - times[0] : 0;
  if (!(measuredM > 0 && coveredS > 0)) return { distanceM: statedM, track: null };

  // What the points lack was first of all covered before the first of them or after the last.
  const outsideS = activeSeconds - coveredS;
  const outsideM = Math.max(0, Math.min((statedM ?? 0) - measuredM, (measuredM * outsideS) / coveredS));
  const setting = { isCounted: progress.isCounted, indoor, reachableM: limits.lasting * activeSeconds };
  const stands = statedM !== null && isBelievable(statedM, measuredM + outsideM, setting);
  if (stands && statedM > measuredM * 2) return { distanceM: statedM, track: null };

  const totalM = stands ? statedM : measuredM;
  const addedM = stands ? outsideM : 0;
  const beforeM = addedM && (addedM * times[0]) / outsideS;
  const scale = (totalM - addedM) / measuredM;
  const count = times.length;
  const activeS = new Float64Array(count + 2);
  const distanceM = new Float64Array(count + 2);
  activeS.set(times, 1);
  for (let i = 0; i < count; i++) {
    const reached = beforeM + measured[i] * scale;
    distanceM[i + 1] = reached < totalM ? reached : totalM;
  }
  activeS[count + 1] = activeSeconds;
  distanceM[count + 1] = totalM;
  return { distanceM: totalM, track: { activeS, distanceM } };
}
