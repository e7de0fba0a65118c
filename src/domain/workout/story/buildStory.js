import { getSportTraits } from '@/domain/sports';
import { findHeadwindStretches } from '../charts/headwindStretches';
import { findRepsFact, findSlowSplitFact, findStopsFact, findVehicleFact, findWindFact } from './facts';
import { chooseRepMeasure, findIntervals } from './intervals';
import { describePacing } from './pacing';

/**
 * @typedef {object} Story
 * @property {import('./pacing').Pacing | {kind: 'intervals', measure: 'speedMs' | 'powerW',
 *   intervals: import('./intervals').Intervals} | null} headline
 * @property {import('./facts').Fact[]} facts
 */

const MOST_FACTS = 3;

function tellIntervals(detail, intervals) {
  const measure = chooseRepMeasure(intervals, detail.sport);
  return { headline: { kind: 'intervals', measure, intervals }, facts: [findRepsFact(intervals, measure)] };
}

function tellSteadyWorkout(detail, { splits, explanations, hours }) {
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
  return { headline, facts };
}

/**
 * How a workout went: a headline and at most three facts, each only where there is something to say.
 * @param {import('../shapes').WorkoutDetail} detail
 * @param {{splits: import('../splits/splits').Split[], explanations: object[], hours: object[] | null}} view
 * @returns {Story}
 */
export function buildStory(detail, view) {
  const intervals = findIntervals(detail);
  const { headline, facts } = intervals ? tellIntervals(detail, intervals) : tellSteadyWorkout(detail, view);
  const wind =
    getSportTraits(detail.sport).splitCauses &&
    findWindFact(detail, findHeadwindStretches(detail, view.hours));
  return { headline, facts: [findVehicleFact(detail), ...facts, wind].filter(Boolean).slice(0, MOST_FACTS) };
}
