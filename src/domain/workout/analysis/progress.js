import { lastItem, findTypicalStep } from '../columns';
import { getReachM } from './reach';

const LONGEST_TYPICAL_STEP_S = 60;
/** Devices correct their count by a few strides, either way. More than this is a fault or a restart. */
const CORRECTION_M = 50;

/** The device's distance series, made to start at 0 and never fall. Null if it is empty or too sparse. */
function buildCountedProgress({ t: times, v }, limits, spanS) {
  const rows = times.length;
  const t = new Float64Array(rows + 1);
  const distanceM = new Float64Array(rows + 1);
  const { burst } = limits;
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
      step = value <= getReachM(limits, time - lastT) ? value : 0;
    } else if (step > burst && step > getReachM(limits, time - lastT)) {
      // A count that stood still and then catches up, as in a tunnel or a pool, moved all along.
      if (step <= getReachM(limits, time - t[movedAt]) + (time > 0 ? CORRECTION_M : 0)) count = movedAt + 1;
      else step = 0;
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
  return total > 0 && findTypicalStep(progress.t) <= LONGEST_TYPICAL_STEP_S ? progress : null;
}

/**
 * Distance by elapsed time: the device's series, else the GPS path.
 * @returns {import('../shapes').Progress | null}
 */
export function buildProgress({ series, path, statedM, limits, spanS }) {
  const counted = series && buildCountedProgress(series, limits, spanS);
  if (!counted || !path) return counted ?? path;
  const countedM = lastItem(counted.distanceM);
  const gaveUp = countedM < lastItem(path.distanceM) / 2 && !(Math.abs(statedM - countedM) < countedM / 4);
  return gaveUp ? path : counted;
}
