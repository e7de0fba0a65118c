import { METRES_IN } from '@/domain/measures';
import { areLapsOf, unpackLaps } from '../detail/packedLaps';
import { findIntervals } from '../story/intervals';
import { measureBetween, rankRows } from './splits';

const SHORTEST_RANKED_M = 50;

const UNPLACED = {
  bearingDeg: null,
  changesDirection: false,
  wind: null,
  windComponentMs: null,
  tempC: null,
  climbM: null,
  inVehicle: false,
};

/**
 * The workout's own laps. Without a track, their `fromM` and `toM` are null.
 * @returns {import('./splits').Split[]} Empty where it has none, or they only repeat the splits
 */
export function buildLapRows(detail, { unitM = METRES_IN.km, hours }) {
  const laps = unpackLaps(detail);
  const intervals = findIntervals(detail);
  if (laps.length < 2 || (!intervals && areLapsOf(laps, unitM))) return [];
  const recoveries = new Set(intervals?.reps.flatMap((rep) => rep.recovery?.lapIndexes ?? []));
  const rows = laps.map((lap, k) => ({
    ...(lap.fromM === null ? UNPLACED : measureBetween(detail, lap.fromM, lap.toM, hours)),
    ...lap,
    restS: 0,
    isWhole: true,
    rest: lap.rest || recoveries.has(k),
  }));
  return rankRows(rows, (row) => !row.rest && row.distanceM >= SHORTEST_RANKED_M);
}
