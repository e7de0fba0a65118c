import { extent, sum } from 'd3-array';
import { sameJson } from '@/lib/sameJson';
import { clamp, METRES_IN } from '../measures';
import { getSportTraits } from '../sports';
import { findMedian } from '../workout/columns';
import { nameGoal } from '../workout/story/repSize';
import { intervalsFor, measured, notAfterLast, timed, times, untilTap } from './classics';
import { fitsIn, shortenUntil } from './names';
import { groupNeighbours, listBlocks } from './sets';
import { NO_TARGET } from './shapes';
import { KMH_IN_MPS } from './targets';
import { LIMITS } from './validate';

/** @typedef {{distanceM: number | null, seconds: number, step?: import('./shapes').LapStep}} Stretch */

/** Up to each amount, the step that a coach rounds it to. */
const STEPS = {
  time: [
    [50, 5],
    [150, 15],
    [360, 30],
    [Infinity, 60],
  ],
  distance: [
    [130, 10],
    [330, 50],
    [2200, 100],
    [Infinity, 500],
  ],
};
const BANDS = { pace: { step: 5, leastWidth: 10 }, speed: { step: 1, leastWidth: 2 } };
/** A distance this near to a whole number of miles was meant as miles. 1600 m is just outside. */
const MILE_TOLERANCE = 0.004;
const FIELDS = { time: 'seconds', distance: 'distanceM' };

const roundToStep = (value, step) => Math.round(value / step) * step;
const clampAmount = (value, measure) => clamp(value, LIMITS[measure].low, LIMITS[measure].high);
const hasDistance = ({ distanceM, seconds }) => distanceM > 0 && seconds > 0;

function roundAmount(value, measure) {
  const [, step] = STEPS[measure].find(([upTo]) => value <= upTo);
  return clampAmount(roundToStep(value, step), measure);
}

/** The measure in which the stretches lie nearer to one round number: the one that they were run by. */
function guessMeasure(stretches) {
  if (!stretches.every(hasDistance)) return 'time';
  const [offTime, offDistance] = ['time', 'distance'].map((measure) => {
    const values = stretches.map((stretch) => stretch[FIELDS[measure]]);
    const round = roundAmount(findMedian(values), measure);
    return sum(values, (value) => Math.abs(value / round - 1));
  });
  return offDistance < offTime ? 'distance' : 'time';
}

/** A rep of the size that the workout's page has already named, so that the two agree. */
function buildNamedWork({ amount, unit }, target) {
  if (unit === 's') return timed('work', clampAmount(amount, 'time'), target);
  return { ...measured('work', clampAmount(amount * METRES_IN[unit], 'distance'), target), unit };
}

function buildBlock(kind, stretches, target = NO_TARGET, measure = guessMeasure(stretches)) {
  const typical = findMedian(stretches.map((stretch) => stretch[FIELDS[measure]]));
  if (measure === 'time') return timed(kind, roundAmount(typical, measure), target);
  const inMiles = roundToStep(typical, METRES_IN.mi);
  if (Math.abs(typical - inMiles) < inMiles * MILE_TOLERANCE && inMiles <= LIMITS.distance.high)
    return { ...measured(kind, inMiles, target), unit: 'mi' };
  const metres = roundAmount(typical, measure);
  return { ...measured(kind, metres, target), unit: metres > 2000 ? 'km' : 'm' };
}

/** A band around the reps' paces or speeds. From five reps on, the two extremes are left out. */
function buildTarget(reps, sport) {
  if (!reps.every(hasDistance)) return NO_TARGET;
  const targetKind = getSportTraits(sport).showsPace ? 'pace' : 'speed';
  const values = reps
    .map(({ distanceM, seconds }) =>
      targetKind === 'pace' ? (seconds * METRES_IN.km) / distanceM : (distanceM / seconds) * KMH_IN_MPS,
    )
    .sort((a, b) => a - b);
  const [least, most] = extent(values.length >= 5 ? values.slice(1, -1) : values);
  const { step, leastWidth } = BANDS[targetKind];
  const width = Math.max(leastWidth, roundToStep(most - least, step));
  const targetLow = roundToStep((least + most - width) / 2, step);
  const targetHigh = targetLow + width;
  const isPossible = targetLow >= LIMITS[targetKind].low && targetHigh <= LIMITS[targetKind].high;
  return isPossible ? { targetKind, targetLow, targetHigh } : NO_TARGET;
}

function repeatWork(work, count, following) {
  const repeats = Math.min(count, LIMITS.repeats);
  const recoveries = following.filter(Boolean);
  if (recoveries.length === 0) return times(repeats, work);
  const recovery = buildBlock('recovery', recoveries);
  return times(repeats, work, recoveries.length < repeats ? notAfterLast(recovery) : recovery);
}

function buildSet(reps, recoveries, sport, by, size) {
  const target = buildTarget(reps, sport);
  const work = size
    ? buildNamedWork(size, target)
    : buildBlock('work', reps, target, reps.every(hasDistance) ? by : 'time');
  return repeatWork(work, reps.length, recoveries);
}

function restoreTarget({ kind, low, high }) {
  const openEnd = low === null ? 'low' : high === null && 'high';
  return {
    targetKind: kind,
    targetLow: low ?? LIMITS[kind].low,
    targetHigh: high ?? LIMITS[kind].high,
    ...(openEnd && { openEnd }),
  };
}

/** A guided run's reps become what its plan asked of them, whatever came of it. */
function buildGuidedSets(reps, recoveries) {
  const asked = reps.map(({ step: { goal, target, label } }, index) => {
    const band = target ? restoreTarget(target) : NO_TARGET;
    const work = goal ? buildNamedWork(nameGoal(goal).size, band) : untilTap('work', band);
    return { work: { ...work, ...(label && { label }) }, recovery: recoveries[index] };
  });
  return groupNeighbours(asked, (a, b) => sameJson(a.work, b.work)).map((run) =>
    repeatWork(
      run[0].work,
      run.length,
      run.map(({ recovery }) => recovery),
    ),
  );
}

/** Unlike reps become a set for each run of neighbours that round to the same length. */
function buildUnlikeSets(reps, recoveries, sport) {
  const rounded = reps.map((rep, index) => ({ index, ...buildBlock('work', [rep]) }));
  return groupNeighbours(rounded, (a, b) => a.measure === b.measure && a.amount === b.amount).map((run) => {
    const [from, to] = [run[0].index, run.at(-1).index + 1];
    return buildSet(reps.slice(from, to), recoveries.slice(from, to), sport, run[0].measure);
  });
}

function buildSets({ sport, by, size, reps, recoveries }) {
  if (reps.every((rep) => rep.step)) return buildGuidedSets(reps, recoveries);
  return by ? [buildSet(reps, recoveries, sport, by, size)] : buildUnlikeSets(reps, recoveries, sport);
}

/**
 * A plan for doing a workout's intervals again, rounded as a coach would write it. Reps beyond what a plan holds
 * are left off.
 * @param {object} intervals
 * @param {import('../sports').Sport} intervals.sport
 * @param {string} intervals.name
 * @param {Stretch | null} [intervals.warmUp]
 * @param {Stretch | null} [intervals.coolDown]
 * @param {'time' | 'distance' | null} intervals.by What the reps are alike in
 * @param {{amount: number, unit: 's' | 'm' | 'mi'} | null} [intervals.size] What alike reps are called, if that is known
 * @param {Stretch[]} intervals.reps
 * @param {(Stretch | null)[]} intervals.recoveries Each follows the rep at its index
 * @returns {Omit<import('./shapes').Plan, 'id'> | null} Null without reps, or for a sport that has no plans
 */
export function planFromIntervals({ sport, name, warmUp, coolDown, by, size, reps, recoveries }) {
  if (!getSportTraits(sport).plan || reps.length === 0) return null;
  const buildEnd = (kind, stretch) => (stretch?.seconds > 0 ? [times(1, buildBlock(kind, [stretch]))] : []);
  const [first, last] = [buildEnd('warmup', warmUp), buildEnd('cooldown', coolDown)];
  const sets = buildSets({ sport, by, size, reps, recoveries });
  while (listBlocks([...first, ...sets, ...last]).length > LIMITS.blocks) sets.pop();
  return {
    ...intervalsFor(sport, ...first, ...sets, ...last),
    name: shortenUntil(name.trim(), (text) => fitsIn(text, LIMITS.name)),
  };
}
