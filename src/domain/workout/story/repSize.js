import { least, max } from 'd3-array';
import { METRES_IN } from '@/domain/measures';
import { getSportTraits } from '@/domain/sports';
import { findMedian } from '../columns';

/**
 * @typedef {object} RepSize What a coach would call each rep.
 * @property {number} amount In `unit`
 * @property {'s' | 'm' | 'mi' | 'yd'} unit
 */

const ALIKE_WITHIN = 0.05;
const ROUNDED_WITHIN = 0.04;
const MEASURES = { time: 'seconds', distance: 'distanceM' };
/** For each unit, the steps that it is rounded to, the roundest first. */
const TIME_STEPS = { s: [60, 30, 15, 5, 1] };
const ROAD_STEPS = { m: [1000, 100, 50, 10, 1], mi: [1] };
const POOL_STEPS = { m: [25, 1], yd: [25] };

/** The roundest name that is near enough in each unit, and of those the nearest. */
function roundLikeACoach(value, stepsByUnit) {
  const names = Object.entries(stepsByUnit).flatMap(([unit, steps]) => {
    const exact = value / (METRES_IN[unit] ?? 1);
    const name = steps
      .map((step) => ({ unit, step, amount: Math.round(exact / step) * step }))
      .map((each) => ({ ...each, error: Math.abs(each.amount / exact - 1) }))
      .find(({ error }) => error <= ROUNDED_WITHIN);
    // Any figure is near a whole metre or second, so that is the last resort.
    return name
      ? [{ ...name, error: name.step === 1 && steps.length > 1 ? ROUNDED_WITHIN : name.error }]
      : [];
  });
  return least(names, ({ error }) => error);
}

/**
 * What the reps are alike in. Steady reps are alike in both: then it is the one that is more exact and rounder.
 * @returns {{by: 'time' | 'distance', size: RepSize} | {by: null, size: null}}
 */
export function findRepSize(reps, sport) {
  const steps = { time: TIME_STEPS, distance: getSportTraits(sport).inPool ? POOL_STEPS : ROAD_STEPS };
  const options = ['distance', 'time'].flatMap((by) => {
    const values = reps.map((rep) => rep[MEASURES[by]]);
    const usual = findMedian(values);
    const spread = max(values, (value) => Math.abs(value / usual - 1));
    const name = usual > 0 && spread <= ALIKE_WITHIN && roundLikeACoach(usual, steps[by]);
    return name ? [{ by, name, misfit: spread + name.error }] : [];
  });
  const best = least(options, ({ misfit }) => misfit);
  return best
    ? { by: best.by, size: { amount: best.name.amount, unit: best.name.unit } }
    : { by: null, size: null };
}

/** A plan's goal is exact. It does not keep its unit, but only miles come to whole twentieths of a mile. */
export function nameGoal({ seconds, distanceM }) {
  if (seconds) return { by: 'time', size: { amount: seconds, unit: 's' } };
  const miles = Math.round((distanceM / METRES_IN.mi) * 20) / 20;
  const isInMiles = Math.abs(miles * METRES_IN.mi - distanceM) < 0.001;
  return {
    by: 'distance',
    size: isInMiles ? { amount: miles, unit: 'mi' } : { amount: distanceM, unit: 'm' },
  };
}
