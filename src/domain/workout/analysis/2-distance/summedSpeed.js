import { METRIC_TRAITS } from '@/domain/metrics';
import { findTypicalStep, lastItem } from '../../columns';

const LONG_GAP_S = 30;

/** @param {number} longestStepS A longer step adds no distance */
function sumSpeeds({ t: times, v }, spanS, longestStepS) {
  const { low, high } = METRIC_TRAITS.speed;
  const [t, distanceM] = [[], []];
  for (let i = 0, total = 0, before = 0; i < times.length && times[i] <= spanS; i++) {
    if (!(v[i] >= low && v[i] <= high)) continue;
    const seconds = times[i] - lastItem(t);
    if (seconds <= longestStepS) total += (seconds * (before + v[i])) / 2;
    before = v[i];
    t.push(times[i]);
    distanceM.push(total);
  }
  return { t, distanceM: Float64Array.from(distanceM) };
}

/**
 * Speed samples, added up. Only the stated total can tell whether their gaps were stops or a lost sensor.
 * @returns {import('../../shapes').Progress}
 */
export function buildSummedProgress(speed, statedM, spanS) {
  const stopped = sumSpeeds(speed, spanS, Math.max(LONG_GAP_S, 3 * findTypicalStep(speed.t)));
  const moving = sumSpeeds(speed, spanS, Infinity);
  const getError = ({ distanceM }) => Math.abs(lastItem(distanceM) - statedM);
  return statedM && getError(moving) < getError(stopped) ? moving : stopped;
}
