import { lastItem } from '../columns';
import { measureLine } from '../geo';
import { sliceProfile, unpackProfile } from '../detail/distanceProfile';
import { sumOverlaps } from '../detail/spans';
import { hasWind, findNearestHour, resolveWind } from './wind';

/**
 * @typedef {object} Split A kilometre, a mile or a lap.
 * @property {number} index From 1
 * @property {number} fromM
 * @property {number} toM
 * @property {number} fromS Active seconds
 * @property {number} toS
 * @property {number} distanceM Its true length
 * @property {number} seconds Active time
 * @property {number} restS The part of it spent at a pool's wall
 * @property {number | null} speedMs Without that rest. Null if it has no length or took no time
 * @property {boolean} isWhole False for a short last split
 * @property {number} pausedS
 * @property {number | null} hrAvg
 * @property {number | null} powerW
 * @property {number | null} climbM From its start to its end; a drop is negative
 * @property {boolean} inVehicle Some of it was driven
 * @property {number | null} bearingDeg From its first point to its last
 * @property {boolean} changesDirection Its ends are less than half its length apart
 * @property {import('./wind').Wind | null} wind
 * @property {number | null} windComponentMs A headwind is positive
 * @property {number | null} tempC
 * @property {boolean} isFastest
 * @property {boolean} isSlowest
 * @property {boolean} [rest] A lap of recovery
 */

/** A remainder under this is rounding, and ends that are nearer have no bearing. */
const NO_LENGTH_M = 1;
const SHORTEST_RANKED = 1 / 5;
const MOST_SPLITS = 5000;
/** A drive's ends are known to a sample or two, so less than this does not make a split driven. */
const LEAST_DRIVEN_M = 25;

function averageByTime(means, activeS) {
  let [total, seconds] = [0, 0];
  for (let i = 1; i < (means?.length ?? 0); i++) {
    if (means[i] < 0) continue;
    total += means[i] * (activeS[i] - activeS[i - 1]);
    seconds += activeS[i] - activeS[i - 1];
  }
  return seconds > 0 ? total / seconds : null;
}

/** The weather at the middle of a part of the profile. */
export function findHourDuring({ activeS, pausedS }, detail, hours) {
  const middleS = (activeS[0] + pausedS[0] + lastItem(activeS) + lastItem(pausedS)) / 2;
  return findNearestHour(hours, detail.movingStart + middleS * 1000);
}

/** Time, heart rate, bearing and weather between two distances. */
export function measureBetween(detail, fromM, toM, hours) {
  const part = sliceProfile(unpackProfile(detail), fromM, toM);
  const { activeS, heightM, lat, lon } = part;
  const { rests = [], vehicles = [] } = detail;
  const [fromS, toS] = [activeS[0], lastItem(activeS)];
  const line = lat && measureLine({ lat: lat[0], lon: lon[0] }, { lat: lastItem(lat), lon: lastItem(lon) });
  const bearingDeg = line?.lengthM >= NO_LENGTH_M ? line.bearingDeg : null;
  const hour = findHourDuring(part, detail, hours);
  const wind = bearingDeg !== null && hasWind(hour) ? resolveWind(hour, bearingDeg) : null;
  return {
    fromM,
    toM,
    fromS,
    toS,
    distanceM: toM - fromM,
    seconds: toS - fromS,
    restS: sumOverlaps(rests, fromS, toS),
    pausedS: lastItem(part.pausedS) - part.pausedS[0],
    hrAvg: averageByTime(part.hr, activeS),
    powerW: averageByTime(part.cyclePower, activeS),
    climbM: heightM && lastItem(heightM) - heightM[0],
    inVehicle: sumOverlaps(vehicles, fromM, toM) > Math.min(LEAST_DRIVEN_M, (toM - fromM) / 2),
    bearingDeg,
    changesDirection: bearingDeg !== null && line.lengthM < (toM - fromM) / 2,
    wind,
    windComponentMs: wind?.componentMs ?? null,
    tempC: hour?.tempC ?? null,
  };
}

/** Numbers the rows and marks the fastest and slowest of those that count, unless they are within 0.2%. */
export function rankRows(rows, counts) {
  const timed = rows.map((row, k) => ({
    ...row,
    index: k + 1,
    speedMs: row.seconds > row.restS && row.distanceM > 0 ? row.distanceM / (row.seconds - row.restS) : null,
  }));
  const bySpeed = timed
    .filter((row) => row.speedMs && !row.inVehicle && counts(row))
    .sort((a, b) => a.speedMs - b.speedMs);
  const [slowest, fastest] = [bySpeed[0], lastItem(bySpeed)];
  const differ = fastest?.speedMs > slowest?.speedMs * 1.002;
  return timed.map((row) => ({
    ...row,
    isFastest: differ && row === fastest,
    isSlowest: differ && row === slowest,
  }));
}

/**
 * @param {import('../shapes').WorkoutDetail} detail
 * @param {{unitM: number, hours?: import('@/domain/score/shapes').WeatherHour[] | null}} view
 * @returns {Split[]} Empty where the workout has no track
 */
export function buildSplits(detail, { unitM, hours }) {
  const count = Math.ceil((detail.distanceM - NO_LENGTH_M) / unitM);
  if (!detail.profile || !(count > 0 && count <= MOST_SPLITS)) return [];
  const rows = Array.from({ length: count }, (_, k) => {
    const row = measureBetween(
      detail,
      k * unitM,
      k === count - 1 ? detail.distanceM : (k + 1) * unitM,
      hours,
    );
    return { ...row, isWhole: row.distanceM > unitM - NO_LENGTH_M };
  });
  return rankRows(rows, (row) => row.distanceM >= unitM * SHORTEST_RANKED);
}
