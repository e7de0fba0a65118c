import { sum } from 'd3-array';
import { measureOverlap } from '../detail/spans';
import { CHEST_WIND_SHARES, calculateSlopeFactor, calculateWindFactor } from './effort';
import { buildStretches } from './stretches';
import { CALM_UNDER_MS } from './wind';

/**
 * @typedef {object} Conditions What a part of a workout met. Each cause is the share of time that it adds to
 *   running the same distance on the flat in still air, or null where it is unknown.
 * @property {number | null} hill
 * @property {number | null} windLow
 * @property {number | null} windHigh
 * @property {number} upM
 * @property {number} downM
 * @property {number} steepDownM The length of what dropped so steeply that runners brake
 * @property {number} intoWindM
 * @property {number} withWindM
 */

const BRAKING_GRADIENT = -0.12;
/** Walking up this gradient or more is the hill's doing. */
const WALKED_HILL_GRADIENT = 0.04;

const sumLengths = (stretches) => sum(stretches, (stretch) => stretch.lengthM);
const getGradient = ({ riseM, lengthM }) => riseM / lengthM;

/** The share of time that `factor` adds, or null where what it needs is unknown. */
function calculateAddedShare(stretches, needs, factor) {
  if (stretches.length === 0 || stretches.some((stretch) => stretch[needs] === null)) return null;
  return sum(stretches, (stretch) => stretch.lengthM * (factor(stretch) - 1)) / sumLengths(stretches);
}

const calculateHillShare = (stretches) =>
  calculateAddedShare(stretches, 'riseM', (stretch) => calculateSlopeFactor(getGradient(stretch)));

const findStretches = (detail, part, hours) =>
  part.toM > part.fromM ? buildStretches(detail, part, hours) : [];

/** @returns {Conditions} */
export function measureConditions(detail, part, hours, speedMs) {
  const stretches = findStretches(detail, part, hours);
  const [windLow, windHigh] = CHEST_WIND_SHARES.map((share) =>
    calculateAddedShare(stretches, 'headwindMs', ({ headwindMs }) =>
      calculateWindFactor(speedMs, headwindMs * share),
    ),
  );
  const sumWhere = (holds) => sumLengths(stretches.filter(holds));
  return {
    hill: calculateHillShare(stretches),
    windLow,
    windHigh,
    upM: sum(stretches, ({ riseM }) => Math.max(0, riseM)),
    downM: sum(stretches, ({ riseM }) => Math.max(0, -riseM)),
    steepDownM: sumWhere((stretch) => getGradient(stretch) <= BRAKING_GRADIENT),
    intoWindM: sumWhere(({ headwindMs }) => headwindMs >= CALM_UNDER_MS),
    withWindM: sumWhere(({ headwindMs }) => headwindMs <= -CALM_UNDER_MS),
  };
}

/**
 * The seconds walked and stood in a part of a workout, and what the walking cost against `pace`, in seconds a
 * metre. A walked hill counts once: `walkedHillS` is what it cost beyond running it, and belongs to the hill.
 */
export function measureStops(detail, part, pace) {
  const totals = { stoodS: 0, walkedS: 0, walkingCostS: 0, walkedHillS: 0 };
  for (const stop of detail.stops) {
    const seconds = measureOverlap(part.fromS, part.toS, stop.fromS, stop.toS);
    if (stop.kind === 'standing') totals.stoodS += seconds;
    if (stop.kind !== 'walking' || seconds === 0) continue;
    const walked = { fromM: Math.max(part.fromM, stop.fromM), toM: Math.min(part.toM, stop.toM) };
    const stretches = findStretches(detail, walked, null);
    const lengthM = sumLengths(stretches);
    const runningS = lengthM * pace * (1 + Math.max(0, calculateHillShare(stretches)));
    const isHill = sum(stretches, ({ riseM }) => riseM) > lengthM * WALKED_HILL_GRADIENT;
    totals.walkedS += seconds;
    totals[isHill ? 'walkedHillS' : 'walkingCostS'] += Math.max(0, seconds - runningS);
  }
  return totals;
}
