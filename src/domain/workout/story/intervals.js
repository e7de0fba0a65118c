import { min } from 'd3-array';
import { METRES_IN } from '@/domain/measures';
import { getSportTraits } from '@/domain/sports';
import { lastItem, memoiseByRef } from '../columns';
import { areLapsOf, unpackLaps } from '../detail/packedLaps';
import { sumOverlaps } from '../detail/spans';
import { isGuided, readGuidedReps } from './guidedReps';
import { getSpeed, joinLaps } from './joinLaps';
import { findRepSize } from './repSize';
import { getTargetMeasure } from './verdicts';

/**
 * @typedef {import('./joinLaps').Part} Part
 *
 * @typedef {Part & {index: number, recovery: Part | null, step?: import('../../plan/shapes').LapStep}} Rep
 *   `index` counts from 1. The recovery follows it
 *
 * @typedef {object} Intervals
 * @property {'time' | 'distance' | null} by What the reps are alike in
 * @property {import('./repSize').RepSize | null} size
 * @property {number | null} speedMs Over all reps
 * @property {number | null} powerW
 * @property {Rep[]} reps The finished ones, which all of the above is about
 * @property {Rep[]} started With those that a guided run skipped or left unfinished
 * @property {Part | null} warmUp
 * @property {Part | null} coolDown
 */

const FEWEST_REPS = 3;
/** Hills and traffic lights also slow every other kilometre, but seldom for long. */
const FEWEST_AUTOMATIC_REPS = 4;
const RECOVERY_PACE = 1.15;
const STILL_MS = 0.5;
const MOST_LAPS_IN_RECOVERY = 3;

const isMuchSlower = (lap, other) =>
  getSpeed(other) > 0 && getSpeed(lap) * RECOVERY_PACE <= getSpeed(other) + 1e-9;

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

function recogniseReps(laps, sport) {
  const isRecovery = findRecoveries(laps);
  const blocks = findWorkBlocks(laps, isRecovery);
  const parts = blocks.length >= FEWEST_REPS ? pickReps(blocks, laps, sport) : [];
  if (parts.length < FEWEST_REPS) return null;
  const { by, size } = findRepSize(parts, sport);
  const areStated = laps.some((lap) => lap.rest) || getSportTraits(sport).inPool;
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
    started: reps,
    warmUp: joinLaps(laps.slice(0, reps[0].lapIndexes[0])),
    coolDown: joinLaps(laps.slice(lastItem((last.recovery ?? last).lapIndexes) + 1)),
  };
}

/**
 * The workout as reps and recoveries, or null if its laps are none.
 * @type {(detail: Pick<import('../shapes').WorkoutDetail, 'sport' | 'laps'>) => Intervals | null}
 */
export const findIntervals = memoiseByRef((detail) => {
  const laps = unpackLaps(detail).map((lap, lapIndex) => ({ ...lap, lapIndex }));
  return isGuided(laps) ? readGuidedReps(laps, detail.sport) : recogniseReps(laps, detail.sport);
});

/**
 * What reps are compared by. Hills and wind decide a ride's speed, so it goes by power where there is any, unless
 * its plan asked for a speed.
 */
export function chooseRepMeasure({ started }, sport) {
  const goesByPower = (rep) => rep.powerW && getTargetMeasure(rep.step?.target) !== 'speedMs';
  return !getSportTraits(sport).showsPace && started.every(goesByPower) ? 'powerW' : 'speedMs';
}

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
