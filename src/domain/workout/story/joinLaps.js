import { max, min, sum } from 'd3-array';
import { lastItem } from '../columns';

/**
 * @typedef {Omit<import('../detail/packedLaps').MeasuredLap, 'rest' | 'pausedS' | 'step'> & {speedMs: number | null,
 *   lapIndexes: number[]}} Part Neighbouring laps as one. `lapIndexes` count from 0
 */

export const getSpeed = ({ distanceM, seconds }) => (seconds > 0 ? distanceM / seconds : 0);

function averageLaps(laps, name) {
  const known = laps.filter((lap) => lap[name] !== null && lap.seconds > 0);
  return known.length
    ? sum(known, (lap) => lap[name] * lap.seconds) / sum(known, (lap) => lap.seconds)
    : null;
}

/** @returns {Part | null} */
export function joinLaps(laps) {
  if (laps.length === 0) return null;
  const totals = { distanceM: sum(laps, (lap) => lap.distanceM), seconds: sum(laps, (lap) => lap.seconds) };
  return {
    ...totals,
    lapIndexes: laps.map((lap) => lap.lapIndex),
    fromM: laps[0].fromM,
    toM: lastItem(laps).toM,
    fromS: laps[0].fromS,
    toS: lastItem(laps).toS,
    speedMs: getSpeed(totals) || null,
    hrAvg: averageLaps(laps, 'hrAvg'),
    hrLow: min(laps, (lap) => lap.hrLow) ?? null,
    hrPeak: max(laps, (lap) => lap.hrPeak) ?? null,
    powerW: averageLaps(laps, 'powerW'),
    cadence: averageLaps(laps, 'cadence'),
  };
}
