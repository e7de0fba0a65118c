import { findTypicalStep } from '../../columns';

/** Noise wanders by this many times its mean scatter. Where that stays under `NOISY_FROM_M`, the altimeter is steady. */
const WANDER_PER_SCATTER = 9;
const NOISY_FROM_M = 3;
const TREND_S = 40;
const [PLACES_GLANCED, PLACES_SAMPLED] = [16, 100];

/** The mean distance of the heights from their trend. The trend is a parabola, so that a crest is not noise. */
function measureScatter(activeS, heightM, mostPlaces) {
  const reach = Math.round(TREND_S / 2 / findTypicalStep(activeS));
  if (reach < 2) return 0;
  // Savitzky and Golay's weights, from the middle outwards.
  const weights = Array.from({ length: reach + 1 }, (_, k) => 3 * reach * (reach + 1) - 1 - 5 * k * k);
  const totalWeight = weights.reduce((sum, weight) => sum + 2 * weight, -weights[0]);
  const stride = Math.ceil(heightM.length / mostPlaces);
  let [scatter, places] = [0, 0];
  for (let i = reach; i + reach < heightM.length; i += stride, places++) {
    let trend = weights[0] * heightM[i];
    for (let k = 1; k <= reach; k++) trend += weights[k] * (heightM[i - k] + heightM[i + k]);
    scatter += Math.abs(heightM[i] - trend / totalWeight);
  }
  return places && scatter / places;
}

/** Each rise of `leastM` or more counts from its foot to its top, and only a drop as large ends it. */
export function sumWholeRises(heightM, leastM) {
  let [gainM, turn, isRising] = [0, heightM[0], false];
  for (let i = 1, count = heightM.length; i < count; i++) {
    const step = heightM[i] - turn;
    if (isRising ? step <= 0 && step > -leastM : step >= 0 && step < leastM) continue;
    isRising = step > 0;
    if (isRising) gainM += step;
    turn = heightM[i];
  }
  return gainM;
}

/** The size of the altimeter's wandering, or 0 for a steady one. A first glance settles most. */
export function measureNoise(activeS, heightM) {
  const measureAt = (places) => WANDER_PER_SCATTER * measureScatter(activeS, heightM, places);
  const wanderM = measureAt(PLACES_GLANCED) > NOISY_FROM_M / 2 ? measureAt(PLACES_SAMPLED) : 0;
  return wanderM > NOISY_FROM_M ? wanderM : 0;
}
