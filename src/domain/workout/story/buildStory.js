import { getSportTraits } from '@/domain/sports';
import { findHeadwindStretches } from '../charts/headwindStretches';
import { unpackLaps } from '../detail/packedLaps';
import {
  findCutShortFact,
  findRepsFact,
  findSlowSplitFact,
  findStopsFact,
  findVehicleFact,
  findWindFact,
} from './facts';
import { findSteadyLap } from './guidedReps';
import { chooseRepMeasure, findIntervals } from './intervals';
import { describePacing } from './pacing';
import { countOnTarget, judgeRep } from './verdicts';

/**
 * @typedef {object} Story
 * @property {import('./pacing').Pacing | {kind: 'intervals', measure: 'speedMs' | 'powerW',
 *   intervals: import('./intervals').Intervals, met: number, judged: number} | {kind: 'target',
 *   lap: import('../detail/packedLaps').MeasuredLap, verdict: import('./verdicts').Verdict} | null} headline
 * @property {import('./facts').Fact[]} facts
 */

export const MOST_FACTS = 3;

function tellIntervals(detail, intervals, { unitM }) {
  const measure = chooseRepMeasure(intervals, detail.sport);
  return {
    headline: { kind: 'intervals', measure, intervals, ...countOnTarget(intervals.reps, unitM) },
    facts: [
      findCutShortFact(intervals, 'skipped'),
      findCutShortFact(intervals, 'unfinished'),
      findRepsFact(intervals, measure),
    ],
  };
}

function tellSteadyWorkout(detail, { splits, explanations, hours, unitM }) {
  const headline = describePacing(detail, splits, hours);
  const isEven = headline?.kind === 'even' || headline?.kind === 'evenHalves';
  const slowSplit = findSlowSplitFact(splits, explanations);
  const stops = findStopsFact(detail, splits);
  // One break that made one split slow is one fact.
  const isOneBreak =
    stops?.count === 1 && stops.split === slowSplit?.split && slowSplit?.causes[0].spentS !== undefined;
  const facts = [
    headline && !isEven && { kind: 'halves', halves: detail.halves },
    slowSplit,
    !isOneBreak && stops,
  ];
  const lap = findSteadyLap(unpackLaps(detail));
  const verdict = lap && judgeRep(lap, unitM);
  if (!verdict) return { headline, facts };
  return {
    headline: verdict.kind === 'unmeasured' ? headline : { kind: 'target', lap, verdict },
    facts: [{ kind: 'target', target: lap.step.target, verdict }, ...facts],
  };
}

/**
 * How a workout went: a headline and at most three facts, each only where there is something to say.
 * @param {import('../shapes').WorkoutDetail} detail
 * @param {{splits: import('../splits/splits').Split[], explanations: object[], hours: object[] | null,
 *   unitM: number}} view
 * @returns {Story}
 */
export function buildStory(detail, view) {
  const intervals = findIntervals(detail);
  const { headline, facts } = intervals
    ? tellIntervals(detail, intervals, view)
    : tellSteadyWorkout(detail, view);
  const wind =
    getSportTraits(detail.sport).splitCauses &&
    findWindFact(detail, findHeadwindStretches(detail, view.hours));
  return { headline, facts: [findVehicleFact(detail), ...facts, wind].filter(Boolean).slice(0, MOST_FACTS) };
}
