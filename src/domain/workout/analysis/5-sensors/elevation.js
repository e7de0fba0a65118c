import { bisectLeft, bisectRight } from 'd3-array';
import { METRIC_TRAITS } from '@/domain/metrics';
import { measureNoise, sumWholeRises } from './noise';

const ACCEPTED_STEP_M = 1;
/** An altimeter that moves by more than this, plus the same for each second, has been set anew. */
const RESET_M = 10;

/** The heights as they were climbed: what changed during a pause or in one leap is taken out. */
function levelHeights({ t, v, activeS: times }, pauses) {
  const { low, high } = METRIC_TRAITS.altitude;
  const rows = t.length;
  const activeS = new Float64Array(rows);
  const heightM = new Float64Array(rows);
  let [i, count, offset, before, beforeRow] = [0, 0, 0, 0, 0];
  const isUnclimbed = (step, from, to) => {
    const seconds = times[to] - times[from];
    return seconds * 2 < t[to] - t[from] || Math.abs(step) > RESET_M + RESET_M * seconds;
  };
  for (const [from, to] of [...pauses, [Infinity, Infinity]]) {
    const [pausedFrom, resumedAt] = [bisectRight(t, from), bisectLeft(t, to)];
    for (; i < rows && beforeRow < resumedAt; i++) {
      const value = v[i];
      if (!(value >= low && value <= high)) continue;
      const step = value - before;
      const isSuspect = i >= pausedFrom || step > RESET_M || step < -RESET_M;
      if (isSuspect && count > 0 && isUnclimbed(step, beforeRow, i)) offset += step;
      before = value;
      beforeRow = i;
      activeS[count] = times[i];
      heightM[count++] = value - offset;
    }
  }
  return { activeS: activeS.subarray(0, count), heightM: heightM.subarray(0, count) };
}

/**
 * The ground's shape after a 5-point moving average, and the climb along it.
 * @returns {import('../../shapes').Relief}
 */
export function buildRelief(altitude, pauses) {
  const { activeS, heightM: raw } = levelHeights(altitude, pauses);
  const count = raw.length;
  const heightM = new Float64Array(count);
  const last = count - 1;
  // Past either end, the window repeats the end.
  let window = 4 * raw[0] + raw[Math.min(1, last)];
  let [gainM, accepted] = [0, 0];
  for (let i = 0; i < count; i++) {
    window += raw[i + 2 < last ? i + 2 : last] - raw[i > 3 ? i - 3 : 0];
    const height = (heightM[i] = window / 5);
    const step = height - accepted;
    if (i === 0 || step <= -ACCEPTED_STEP_M) accepted = height;
    else if (step >= ACCEPTED_STEP_M) {
      gainM += step;
      accepted = height;
    }
  }
  const noiseM = measureNoise(activeS, raw);
  return { activeS, heightM, gainM: noiseM ? sumWholeRises(heightM, noiseM) : gainM };
}
