import { least } from 'd3-array';
import { addMinutes } from 'date-fns/addMinutes';
import { getSportTraits } from '@/domain/sports';

const WORTH_A_HEADLINE_S = 10;
/** A headline names a cause only if the causes make up this share of what was lost. */
const LEAST_EXPLAINED = 1 / 3;
/** A later hour counts for the heat only if the workout went this far into it. */
const LEAST_OF_HOUR_MIN = 15;

/**
 * The slowest split and why, or null when that is not worth a line: it lost little, or for no known cause.
 * If a short last split is slowest and has no such cause, it is the slowest whole one, with `wholeOnly` set.
 * @param {import('../splits/splits').Split[]} splits
 * @param {(import('../splits/explain').Explanation | null)[]} explanations
 * @returns {{split: import('../splits/splits').Split, causes: import('../splits/explain').Cause[], wholeOnly: boolean} | null}
 */
export function findSlowestHeadline(splits, explanations) {
  const whole = splits.filter((split) => split.isWhole && split.speedMs);
  const candidates = [splits.find((split) => split.isSlowest), least(whole, (split) => split.speedMs)];
  for (const split of candidates) {
    const { lostS, causes, restS } = explanations[splits.indexOf(split)] ?? {};
    if (lostS >= WORTH_A_HEADLINE_S && causes.length > 0 && restS <= lostS * (1 - LEAST_EXPLAINED)) {
      return { split, causes, wholeOnly: !split.isSlowest };
    }
  }
  return null;
}

/**
 * The one note for a hot day. `peakC` is the most that it felt like, or was, during the workout.
 * @returns {{peakC: number} | null}
 */
export function findHeatNote({ sport, end }, hours) {
  const during = (hours ?? []).filter((hour, k) => k === 0 || addMinutes(hour.hour, LEAST_OF_HOUR_MIN) < end);
  const peakC = Math.max(...during.map((hour) => hour.feelsC ?? hour.tempC ?? -Infinity));
  return Math.round(peakC) >= getSportTraits(sport).hotFromC ? { peakC } : null;
}
