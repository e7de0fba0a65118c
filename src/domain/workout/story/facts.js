import { greatest, least, max, min, sum } from 'd3-array';
import { sameJson } from '@/lib/sameJson';
import { lastItem } from '../columns';
import { sumOverlaps } from '../detail/spans';

/**
 * @typedef {import('../splits/splits').Split} Split
 *
 * @typedef {object} Fact One line of the story. Each kind adds its own figures.
 * @property {'vehicle' | 'halves' | 'slowSplit' | 'stops' | 'wind' | 'repRange' | 'repTrend' | 'skipped' |
 *   'unfinished' | 'target'} kind
 * @property {import('../shapes').Selection} [place] Where it happened
 * @property {Split} [split] The split that tells more
 */

const WORTH_A_LINE_S = 10;
/** A split is named only if its causes make up this share of what it lost. */
const LEAST_EXPLAINED = 1 / 3;
const LEAST_STOPPED_S = 60;
/** A walk that follows a stand within this is the same break. */
const SAME_BREAK_S = 5;
const LEAST_HEADWIND_M = 200;
/** The last rep is held against the first if they differ by this share. */
const LEAST_TREND = 0.02;

const getLength = ({ fromM, toM }) => toM - fromM;
const toPlace = ({ fromM, toM }) => ({ fromM, toM });

export function findVehicleFact({ vehicles }) {
  const drives = vehicles.map(([fromM, toM]) => ({ fromM, toM }));
  if (drives.length === 0) return null;
  return { kind: 'vehicle', distanceM: sum(drives, getLength), place: greatest(drives, getLength) };
}

/** The slowest whole split and its causes, unless it lost little, or for no known cause. */
export function findSlowSplitFact(splits, explanations) {
  const whole = splits.filter((split, k) => split.isWhole && explanations[k]);
  const split = least(whole, (each) => each.speedMs);
  const { lostS, causes, restS } = explanations[splits.indexOf(split)] ?? {};
  const isExplained = lostS >= WORTH_A_LINE_S && causes.length > 0 && restS <= lostS * (1 - LEAST_EXPLAINED);
  return isExplained ? { kind: 'slowSplit', split, lostS, causes, place: toPlace(split) } : null;
}

/** The seconds walked or stood in the whole workout. */
export const sumStops = (stops, kind) =>
  sum(stops, (stop) => (stop.kind === kind ? stop.toS - stop.fromS : 0));

/** How often and how long the runner walked or stood. Its place is the split with the longest break. */
export function findStopsFact({ stops }, splits) {
  const [walkedS, stoodS] = [sumStops(stops, 'walking'), sumStops(stops, 'standing')];
  if (Math.round(walkedS + stoodS) < LEAST_STOPPED_S) return null;
  const breaks = [];
  for (const { fromS, toS } of stops) {
    if (fromS - lastItem(breaks)?.toS <= SAME_BREAK_S) lastItem(breaks).toS = toS;
    else breaks.push({ fromS, toS });
  }
  const longest = greatest(breaks, ({ fromS, toS }) => toS - fromS);
  const split = splits.find(({ toS }) => toS >= (longest.fromS + longest.toS) / 2) ?? lastItem(splits);
  return { kind: 'stops', count: breaks.length, walkedS, stoodS, split, place: split && toPlace(split) };
}

/** @param {import('../shapes').Selection[]} stretches Where a wind worth a line was against the runner */
export function findWindFact({ vehicles }, stretches) {
  const getOwnLength = (stretch) => getLength(stretch) - sumOverlaps(vehicles, stretch.fromM, stretch.toM);
  const distanceM = sum(stretches, getOwnLength);
  if (distanceM < LEAST_HEADWIND_M) return null;
  return { kind: 'wind', distanceM, place: greatest(stretches, getOwnLength) };
}

/** The reps of a guided run that were `skipped`, or `unfinished`. Its place is the first of them. */
export function findCutShortFact({ started }, kind) {
  const reps = started.filter((rep) => rep.step?.outcome === kind);
  if (reps.length === 0) return null;
  const [first] = reps;
  return {
    kind,
    count: reps.length,
    index: first.index,
    ...(getLength(first) > 0 && { place: toPlace(first) }),
  };
}

/**
 * How the reps compare: the last with the first, or else the range of them all. Reps that differ in length or
 * target are not compared.
 * @param {import('./intervals').Intervals} intervals
 * @param {'speedMs' | 'powerW'} measure
 */
export function findRepsFact({ by, reps }, measure) {
  const values = reps.map((rep) => rep[measure]);
  if (values.length < 2 || !values.every(Boolean)) return null;
  const [first, last] = [values[0], lastItem(values)];
  const wereAskedAlike = sameJson(reps[0].step?.target, lastItem(reps).step?.target);
  return by && wereAskedAlike && Math.abs(last / first - 1) >= LEAST_TREND
    ? { kind: 'repTrend', measure, first, last }
    : { kind: 'repRange', measure, least: min(values), most: max(values) };
}
