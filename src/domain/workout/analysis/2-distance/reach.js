import { findFastStretches } from './fastStretches';

const BURST_S = 20;
const VEHICLE_LIMITS = { burst: 70, lasting: 70 };
/** A vehicle gathers speed for this long before it is plainly one. */
const PULLING_AWAY_S = 10;

/**
 * @typedef {object} Reach What tells movement from a fault.
 * @property {number} anyStepM A step this short is always possible
 * @property {(fromS: number, toS: number) => number} getMetres How far anyone can get between two times
 */

/** Clocks that count whole seconds make a step of 0 s up to 1 s long. */
const getReachM = ({ burst, lasting }, seconds) =>
  seconds > BURST_S ? burst * BURST_S + lasting * (seconds - BURST_S) : burst * Math.max(1, seconds);

/** @returns {Reach} */
function createReach(limits, drives = []) {
  const isDriven = (fromS, toS) =>
    drives.some(([startS, endS]) => toS > startS - PULLING_AWAY_S && fromS < endS + PULLING_AWAY_S);
  return {
    anyStepM: limits.burst,
    getMetres: (fromS, toS) => getReachM(isDriven(fromS, toS) ? VEHICLE_LIMITS : limits, toS - fromS),
  };
}

/**
 * Measures within the sport's limits, and within a vehicle's where someone on foot kept up its speed. Taken for a
 * fault, a drive's distance would be missing from the points, and the stated total would stretch the run.
 * @template {{progress: import('../../shapes').Progress, jumps: number[]}} Measured
 * @param {(reach: Reach) => Measured} measure
 * @param {import('@/domain/sports').SportTraits} traits
 * @param {number} fewestSteps Fewer fast steps in a row are a fault, however long they take
 * @returns {Measured & {reach: Reach}}
 */
export function measureWithinReach(measure, { speedLimits, onFoot }, fewestSteps) {
  const measureWith = (reach) => ({ ...measure(reach), reach });
  const unaided = measureWith(createReach(speedLimits));
  if (!onFoot || unaided.jumps.length === 0) return unaided;
  const { t, distanceM } = measure(createReach(VEHICLE_LIMITS)).progress;
  const stretches = findFastStretches(t, distanceM, speedLimits.lasting, fewestSteps);
  const drives = stretches.map((rows) => rows.map((row) => t[row]));
  return drives.length > 0 ? measureWith(createReach(speedLimits, drives)) : unaided;
}
