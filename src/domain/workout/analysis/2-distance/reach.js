import { measureLine } from '../../geo';
import { findFastStretches } from './fastStretches';

const BURST_S = 20;
const VEHICLE_LIMITS = { burst: 70, lasting: 70 };
/** A vehicle gathers speed for this long before it is plainly one. */
const PULLING_AWAY_S = 10;
/** A first fix that is far off makes one fast step, however long it takes. A vehicle makes more. */
const FEWEST_DRIVEN_FIXES = 3;

/**
 * @typedef {object} Reach What tells movement from a fault.
 * @property {number} anyStepM A step this short is always possible
 * @property {number} anySpeed So is one this slow
 * @property {(fromS: number, toS: number) => number} getMetres How far anyone can get between two times
 */

/** Clocks that count whole seconds make a step of 0 s up to 1 s long. */
const getReachM = ({ burst, lasting }, seconds) =>
  seconds > BURST_S ? burst * BURST_S + lasting * (seconds - BURST_S) : burst * Math.max(1, seconds);

/** @returns {Reach} */
function createReach(limits, drives = []) {
  const isDriven = (fromS, toS) =>
    drives.length > 0 &&
    drives.some(([startS, endS]) => toS > startS - PULLING_AWAY_S && fromS < endS + PULLING_AWAY_S);
  return {
    anyStepM: limits.burst,
    anySpeed: limits.lasting,
    getMetres: (fromS, toS) => getReachM(isDriven(fromS, toS) ? VEHICLE_LIMITS : limits, toS - fromS),
  };
}

/** The metres between two fixes, or 0 where those around them leap to and fro and get nowhere. */
function measureHeadway({ distanceM, lat, lon }, from, to) {
  const measure = (a, b) => measureLine({ lat: lat[a], lon: lon[a] }, { lat: lat[b], lon: lon[b] }).lengthM;
  const [before, after] = [Math.max(0, from - 1), Math.min(lat.length - 1, to + 1)];
  const isOnward = measure(before, after) >= (distanceM[after] - distanceM[before]) / 2;
  return isOnward ? Math.min(distanceM[to] - distanceM[from], measure(from, to)) : 0;
}

/** When a vehicle carried the device. */
function findDrives(progress, speed) {
  const { t, distanceM, isCounted } = progress;
  const stretches = isCounted
    ? findFastStretches(t, (from, to) => distanceM[to] - distanceM[from], speed)
    : findFastStretches(t, (from, to) => measureHeadway(progress, from, to), speed, FEWEST_DRIVEN_FIXES);
  return stretches.map((rows) => rows.map((row) => t[row]));
}

/**
 * Measures within the sport's limits, and within a vehicle's where someone on foot kept up its speed. Taken for a
 * fault, a drive's distance would be missing from the points, and the stated total would stretch the run.
 * @template {{progress: import('../../shapes').Progress, jumps: number[]}} Measured
 * @param {(reach: Reach) => Measured} measure
 * @param {import('@/domain/sports').SportTraits} traits
 * @returns {Measured & {reach: Reach}}
 */
export function measureWithinReach(measure, { speedLimits, onFoot }) {
  const measureWith = (reach) => ({ ...measure(reach), reach });
  const unaided = measureWith(createReach(speedLimits));
  if (!onFoot || unaided.jumps.length === 0) return unaided;
  const drives = findDrives(measure(createReach(VEHICLE_LIMITS)).progress, speedLimits.lasting);
  return drives.length > 0 ? measureWith(createReach(speedLimits, drives)) : unaided;
}
