import { clamp } from '@/domain/measures';
import { getSportTraits } from '@/domain/sports';

const REFERENCE_SPEED_MS = 1000 / 300;

/** The models are for running. Other sports use them at a runner's speed, only to see whether a cause stands out. */
export const getModelSpeed = (sport, ownMs) =>
  getSportTraits(sport).splitCauses === 'timed' ? ownMs : REFERENCE_SPEED_MS;

const STEEPEST = 0.45;
const MOST_DOWNHILL_GAIN = 0.12;
const FLAT_COST = 3.6;

/** How many times as long a stretch takes at this gradient as on the flat (Minetti et al. 2002). */
export function calculateSlopeFactor(gradient) {
  const i = clamp(gradient, -STEEPEST, STEEPEST);
  const cost = ((((155.4 * i - 30.4) * i - 43.3) * i + 46.3) * i + 19.5) * i + FLAT_COST;
  return Math.max(1 - MOST_DOWNHILL_GAIN, cost / FLAT_COST);
}

/** The share of the forecast's wind that blows at chest height: in town, and in open land. */
export const CHEST_WIND_SHARES = [0.47, 0.74];

const DRAG_N = 0.24;
const BODY_WEIGHT_N = 70 * 9.81;
const ENERGY_PER_DRAG = 6.13;

/** In W/kg, for a 70 kg runner (da Silva, Kram and Hoogkamer 2022). */
function calculatePower(speedMs, headwindMs) {
  const air = speedMs + headwindMs;
  const dragShare = (DRAG_N * air * Math.abs(air)) / BODY_WEIGHT_N;
  return (8.1 + 0.129 * speedMs + 0.481 * speedMs * speedMs) * (1 + ENERGY_PER_DRAG * dragShare);
}

/** How many times as long a stretch takes in this headwind at the effort that gives `speedMs` in still air. */
export function calculateWindFactor(speedMs, headwindMs) {
  const power = calculatePower(speedMs, 0);
  let [slow, fast] = [speedMs / 3, speedMs * 2];
  for (let halving = 0; halving < 14; halving++) {
    const middle = (slow + fast) / 2;
    if (calculatePower(middle, headwindMs) > power) fast = middle;
    else slow = middle;
  }
  return (2 * speedMs) / (slow + fast);
}
