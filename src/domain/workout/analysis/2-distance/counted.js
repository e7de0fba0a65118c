import { measureWithinReach } from './reach';

/** Devices correct their count by a few strides, either way. More than this is a fault or a restart. */
const CORRECTION_M = 50;

/** Sums the count's steps. An impossibly fast one adds nothing, and its index is listed in `jumps`. */
function measureCount({ t: times, v }, { anyStepM, anySpeed, getMetres }, spanS) {
  const rows = times.length;
  const t = new Float64Array(rows + 1);
  const distanceM = new Float64Array(rows + 1);
  const jumps = [];
  let [count, total, reading, lastT, movedAt] = [1, 0, 0, 0, 0];
  for (let i = 0; i < rows; i++) {
    const value = v[i];
    // A zero after the count has begun is a sample that lacks a distance.
    if (!(value > 0 ? value < Infinity : value === 0 && reading === 0)) continue;
    const time = times[i];
    if (time > spanS) break;
    let step = value - reading;
    if (step < 0) {
      if (step > -CORRECTION_M && value > reading / 2) continue;
      step = value <= getMetres(lastT, time) ? value : 0;
    } else if (step > anyStepM && step > anySpeed * (time - lastT) && step > getMetres(lastT, time)) {
      // A count that stood still and then catches up, as in a tunnel, moved all along.
      if (step <= getMetres(t[movedAt], time) + (time > 0 ? CORRECTION_M : 0)) count = movedAt + 1;
      else {
        step = 0;
        jumps.push(count);
      }
    }
    reading = value;
    if (step > 0) movedAt = count;
    t[count] = lastT = time;
    distanceM[count++] = total += step;
  }
  // If no row was dropped or added, reuse the time column, so that results cached for it are shared.
  const isWhole = count === rows + 1 && times[0] === 0 && distanceM[1] === 0;
  const progress = {
    t: isWhole ? times : t.subarray(0, count),
    distanceM: distanceM.subarray(isWhole ? 1 : 0, count),
    isCounted: true,
  };
  return { progress, jumps };
}

/**
 * The device's distance series, made to start at 0 and never fall.
 * @returns {import('../../shapes').Progress}
 */
export const buildCountedProgress = (series, traits, spanS) =>
  measureWithinReach((reach) => measureCount(series, reach, spanS), traits).progress;
