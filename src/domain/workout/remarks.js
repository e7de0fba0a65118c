import { HOUR_MS } from '../measures';

const WORTH_A_HEADLINE_S = 10;
/** A headline names a cause only if the causes make up this share of what was lost. */
const LEAST_EXPLAINED = 1 / 3;
const HOT_FROM_C = { cycle: 29, run: 25, walk: 25, other: 25 };

/**
 * The slowest split and why, or null when that is not worth a line: it lost little, or for no known cause.
 * @param {import('./splits').Split[]} splits
 * @param {(import('./explain').Explanation | null)[]} explanations
 * @returns {{split: import('./splits').Split, causes: import('./explain').Cause[]} | null}
 */
export function slowestHeadline(splits, explanations) {
  const at = splits.findIndex((split) => split.isSlowest);
  const { lostS, causes, restS } = explanations[at] ?? {};
  const isWorthALine =
    lostS >= WORTH_A_HEADLINE_S && causes.length > 0 && restS <= lostS * (1 - LEAST_EXPLAINED);
  return isWorthALine ? { split: splits[at], causes } : null;
}

/**
 * The one note for a hot day. `peakC` is the most that it felt like, or was, during the workout.
 * @returns {{peakC: number} | null}
 */
export function heatNote({ sport, end }, hours) {
  const during = (hours ?? []).filter((hour, k) => k === 0 || Date.parse(hour.hour) + HOUR_MS / 4 < end);
  const peakC = Math.max(...during.map((hour) => hour.feelsC ?? hour.tempC ?? -Infinity));
  return Math.round(peakC) >= HOT_FROM_C[sport] ? { peakC } : null;
}
