import { max, min, sum } from 'd3-array';
import { METRES_IN } from '@/domain/measures';
import { getSportTraits } from '@/domain/sports';
import { lastItem, memoiseByRef } from '../columns';
import { areLapsOf, unpackLaps } from '../detail/packedLaps';
import { sumOverlaps } from '../detail/spans';
import { findRepSize } from './repSize';

/**
 * @typedef {Omit<import('../detail/packedLaps').MeasuredLap, 'rest' | 'pausedS'> & {speedMs: number | null,
 *   lapIndexes: number[]}} Part Neighbouring laps as one. `lapIndexes` count from 0
 *
 * @typedef {Part & {index: number, recovery: Part | null}} Rep `index` counts from 1. The recovery follows it
 *
 * @typedef {object} Intervals
 * @property {'time' | 'distance' | null} by What the reps are alike in
 * @property {import('./repSize').RepSize | null} size
 * @property {number | null} speedMs Over all reps
 * @property {number | null} powerW
 * @property {Rep[]} reps
 * @property {Part | null} warmUp
 * @property {Part | null} coolDown
 */

const FEWEST_REPS = 3;
/** Hills and traffic lights also slow every other kilometre, but seldom for long. */
const FEWEST_AUTOMATIC_REPS = 4;
const RECOVERY_PACE = 1.15;
const STILL_MS = 0.5;
const MOST_LAPS_IN_RECOVERY = 3;

const getSpeed = ({ distanceM, seconds }) => (seconds > 0 ? distanceM / seconds : 0);
const isMuchSlower = (lap, other) =>
  getSpeed(other) > 0 && getSpeed(lap) * RECOVERY_PACE <= getSpeed(other) + 1e-9;

function averageByTime(laps, name) {
  const known = laps.filter((lap) => lap[name] !== null && lap.seconds > 0);
  return known.length
    ? sum(known, (lap) => lap[name] * lap.seconds) / sum(known, (lap) => lap.seconds)
    : null;
}

/** @returns {Part | null} */
function joinLaps(laps) {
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
    hrAvg: averageByTime(laps, 'hrAvg'),
    hrLow: min(laps, (lap) => lap.hrLow) ?? null,
    hrPeak: max(laps, (lap) => lap.hrPeak) ?? null,
    powerW: averageByTime(laps, 'powerW'),
    cadence: averageByTime(laps, 'cadence'),
  };
}

/** For each lap, whether it is marked as a recovery, or is much slower than the laps on both sides. */
function findRecoveries(laps) {
  const isRecovery = laps.map((lap) => lap.rest);
  for (let from = 1; from < laps.length - 1; from++) {
    for (let to = from + 1; to < laps.length && to - from <= MOST_LAPS_IN_RECOVERY; to++) {
      const between = laps.slice(from, to);
      const sides = [laps[from - 1], laps[to]];
      if (between.every((lap) => sides.every((side) => !side.rest && isMuchSlower(lap, side)))) {
        isRecovery.fill(true, from, to);
        break;
      }
    }
  }
  return isRecovery;
}

/** The runs of work laps between recoveries. A watch that also laps each kilometre cuts a long rep up. */
function findWorkBlocks(laps, isRecovery) {
  const blocks = [];
  laps.forEach((lap, k) => {
    if (isRecovery[k]) return;
    if (k === 0 || isRecovery[k - 1]) blocks.push([]);
    lastItem(blocks).push(lap);
  });
  return blocks;
}

/** The blocks that are reps. The first and the last may hold, or be, the warm-up and the cool-down. */
function pickReps(blocks, laps, sport) {
  const inner = blocks.slice(1, -1).map(joinLaps);
  const lapsInRep = min(inner, (rep) => rep.lapIndexes.length);
  const isNamed = inner.length >= 2 && findRepSize(inner, sport).by;
  const keepIfRep = (end) => {
    const isOutermost = end.lapIndexes.includes(0) || end.lapIndexes.includes(laps.length - 1);
    const isUnlike = isOutermost && isNamed && !findRepSize([...inner, end], sport).by;
    return isUnlike || inner.every((rep) => isMuchSlower(end, rep)) ? [] : [end];
  };
  return [
    ...keepIfRep(joinLaps(blocks[0].slice(-lapsInRep))),
    ...inner,
    ...keepIfRep(joinLaps(lastItem(blocks).slice(0, lapsInRep))),
  ];
}

/** Whether slow laps that no source marked were recoveries, and not a few stops on a steady run. */
function looksDeliberate(reps, by, laps) {
  const areSingleLaps = reps.every((rep) => rep.lapIndexes.length === 1);
  const areAutomatic = [METRES_IN.km, METRES_IN.mi].some((unitM) => areLapsOf(laps, unitM));
  return areAutomatic ? areSingleLaps && reps.length >= FEWEST_AUTOMATIC_REPS : areSingleLaps || by !== null;
}

/**
 * The workout as reps and recoveries, or null if its laps are none.
 * @type {(detail: Pick<import('../shapes').WorkoutDetail, 'sport' | 'laps'>) => Intervals | null}
 */
export const findIntervals = memoiseByRef((detail) => {
  const laps = unpackLaps(detail).map((lap, lapIndex) => ({ ...lap, lapIndex }));
  const isRecovery = findRecoveries(laps);
  const blocks = findWorkBlocks(laps, isRecovery);
  const parts = blocks.length >= FEWEST_REPS ? pickReps(blocks, laps, detail.sport) : [];
  if (parts.length < FEWEST_REPS) return null;
  const { by, size } = findRepSize(parts, detail.sport);
  const areStated = laps.some((lap) => lap.rest) || getSportTraits(detail.sport).inPool;
  if (!areStated && !looksDeliberate(parts, by, laps)) return null;

  const reps = parts.map((part, k) => {
    const from = lastItem(part.lapIndexes) + 1;
    let to = from;
    while (isRecovery[to]) to++;
    return { ...part, index: k + 1, recovery: joinLaps(laps.slice(from, to)) };
  });
  const last = lastItem(reps);
  const { speedMs, powerW } = joinLaps(parts);
  return {
    by,
    size,
    speedMs,
    powerW,
    reps,
    warmUp: joinLaps(laps.slice(0, reps[0].lapIndexes[0])),
    coolDown: joinLaps(laps.slice(lastItem((last.recovery ?? last).lapIndexes) + 1)),
  };
});

/** What reps are compared by. Hills and wind decide a ride's speed, so it goes by power where there is any. */
export const chooseRepMeasure = ({ reps }, sport) =>
  !getSportTraits(sport).showsPace && reps.every((rep) => rep.powerW) ? 'powerW' : 'speedMs';

/**
 * How most of a recovery was taken.
 * @returns {'rest' | 'walk' | 'jog' | 'easy'}
 */
export function findRecoveryStyle({ fromS, toS, speedMs }, { sport, stops, profile }) {
  const { splitCauses, standingSpeed } = getSportTraits(sport);
  if (speedMs < (standingSpeed || STILL_MS)) return speedMs || profile ? 'rest' : 'easy';
  if (splitCauses !== 'timed' || !profile) return 'easy';
  const stoppedS = sumOverlaps(
    stops.map((stop) => [stop.fromS, stop.toS]),
    fromS,
    toS,
  );
  return stoppedS > (toS - fromS) / 2 ? 'walk' : 'jog';
}
