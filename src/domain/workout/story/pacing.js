import { mean, sum } from 'd3-array';
import { getSportTraits } from '@/domain/sports';
import { findMedian } from '../columns';
import { measureConditions, measureStops } from '../splits/conditions';
import { getModelSpeed } from '../splits/effort';

/**
 * @typedef {{kind: 'even' | 'evenHalves'}
 *   | {kind: 'cause', slowerHalf: 'first' | 'second', cause: 'hill' | 'wind' | 'hillAndWind' | 'walking' | 'standing'}
 *   | {kind: 'heldThenSlowed' | 'slowed' | 'spedUp', atM: number}
 *   | {kind: 'fasterFinish' | 'slowerFinish', seconds: number}} Pacing
 */

const EVEN_WITHIN = 0.01;
/** An even run has no split further than this from the typical one. */
const STEADY_WITHIN = 0.04;
/** Less than this can be the altimeter's noise. */
const LEAST_CAUSE_S = 15;

const FEWEST_SPLITS_FOR_A_POINT = 5;
const FEWEST_EACH_SIDE = 2;
const LEAST_CHANGE = 0.03;
/** A point is clear if the two paces account for this share of all variation between the splits. */
const CLEAR_SHARE = 0.6;

/** The seconds that each cause added to a half. */
function measureCosts(detail, { parts }, hours, pace) {
  const speedMs = getModelSpeed(detail.sport, 1 / pace);
  const costs = { hill: 0, wind: 0, walking: 0, standing: 0 };
  for (const part of parts) {
    const { hill, windLow, windHigh } = measureConditions(detail, part, hours, speedMs);
    const stops = measureStops(detail, part, pace);
    const partS = (part.toM - part.fromM) * pace;
    costs.hill += hill * partS + stops.walkedHillS;
    costs.wind += ((windLow + windHigh) / 2) * partS;
    costs.walking += stops.walkingCostS;
    costs.standing += stops.stoodS;
  }
  return costs;
}

/** What explains most of the time between the slower half and the faster, if anything does. */
function findCause(detail, [slower, faster], hours, pace) {
  if (!getSportTraits(detail.sport).splitCauses) return null;
  const [more, less] = [slower, faster].map((half) => measureCosts(detail, half, hours, pace));
  const [hill, wind, walking, standing] = Object.keys(more).map((name) => more[name] - less[name]);
  const mostS = Math.max(LEAST_CAUSE_S, (slower.seconds - faster.seconds) / 2);
  if (hill + wind > mostS && hill + wind > (walking + standing) / 2) {
    if (Math.min(hill, wind) > (hill + wind) / 3) return 'hillAndWind';
    return hill > wind ? 'hill' : 'wind';
  }
  if (walking + standing <= mostS) return null;
  return walking > standing ? 'walking' : 'standing';
}

/** The share of the paces' variation that a straight line through them accounts for. */
function measureTrend(deviations, variation) {
  const middle = (deviations.length - 1) / 2;
  const slope = sum(deviations, (each, k) => each * (k - middle));
  return slope ** 2 / sum(deviations, (_, k) => (k - middle) ** 2) / variation;
}

/** Where one pace gave way to another. A run that slows or quickens little by little has no such point. */
function findChange(splits) {
  const paces = splits.map((split) => 1 / split.speedMs);
  const count = paces.length;
  if (count < FEWEST_SPLITS_FOR_A_POINT) return null;
  const average = mean(paces);
  const deviations = paces.map((pace) => pace - average);
  const variation = sum(deviations, (each) => each ** 2);
  let [best, before] = [{ share: 0 }, 0];
  for (let k = 1; k <= count - FEWEST_EACH_SIDE; k++) {
    before += deviations[k - 1];
    const share = (before ** 2 * count) / (k * (count - k)) / variation;
    if (k >= FEWEST_EACH_SIDE && share > best.share) best = { share, k };
  }
  if (!(best.share >= CLEAR_SHARE && best.share > measureTrend(deviations, variation))) return null;
  const change = findMedian(paces.slice(best.k)) / findMedian(paces.slice(0, best.k)) - 1;
  if (Math.abs(change) < LEAST_CHANGE) return null;
  return { atM: splits[best.k].fromM, slowed: change > 0, isLate: best.k * 2 >= count };
}

/**
 * How the pace went from one half to the other.
 * @param {import('../splits/splits').Split[]} splits
 * @returns {Pacing | null} Null under 2 km, and for a swim with rests, whose halves say little of its pace
 */
export function describePacing(detail, splits, hours) {
  if (!detail.halves?.every((half) => half.seconds > 0) || detail.rests.length > 0) return null;
  const [first, second] = detail.halves;
  const whole = splits.filter((split) => split.isWhole && split.speedMs && !split.inVehicle);
  const halfM = sum(first.parts, ({ fromM, toM }) => toM - fromM);
  const pace = whole.length
    ? findMedian(whole.map((split) => 1 / split.speedMs))
    : (first.seconds + second.seconds) / (2 * halfM);

  if (Math.abs(second.seconds / first.seconds - 1) <= EVEN_WITHIN) {
    const isSteady = whole.every((split) => Math.abs(split.speedMs * pace - 1) <= STEADY_WITHIN);
    return { kind: isSteady ? 'even' : 'evenHalves' };
  }
  const slowed = second.seconds > first.seconds;
  const cause = findCause(detail, slowed ? [second, first] : [first, second], hours, pace);
  if (cause) return { kind: 'cause', slowerHalf: slowed ? 'second' : 'first', cause };

  const change = findChange(whole);
  if (change?.slowed === slowed) {
    return { kind: slowed ? (change.isLate ? 'heldThenSlowed' : 'slowed') : 'spedUp', atM: change.atM };
  }
  // The halves are shown in whole seconds, and the headline is their difference.
  const seconds = Math.abs(Math.round(second.seconds) - Math.round(first.seconds));
  return { kind: slowed ? 'slowerFinish' : 'fasterFinish', seconds };
}
