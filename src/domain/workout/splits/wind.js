import { HOUR_MS } from '@/domain/measures';
import { compassDegrees, cosDegrees } from '../geo';

/**
 * @typedef {object} Wind As the runner met it.
 * @property {'head' | 'tail' | 'calm'} kind
 * @property {number} componentMs Along the way; a headwind is positive
 * @property {number} crossMs Across the way
 * @property {boolean} isCrosswind Enough of it came from the side to say so
 * @property {number | null} arrowDeg Where it blows, clockwise, with the runner heading up the screen. Null in still air
 */

export const CALM_UNDER_MS = 0.5;
const CROSSWIND_MS = 3;

export const hasWind = (hour) => Number.isFinite(hour?.windMs) && Number.isFinite(hour.windFromDeg);

/** @returns {Wind} */
export function resolveWind({ windMs, windFromDeg }, bearingDeg) {
  const angle = windFromDeg - bearingDeg;
  const componentMs = windMs * cosDegrees(angle);
  const crossMs = Math.abs(windMs * cosDegrees(angle - 90));
  const along = componentMs > 0 ? 'head' : 'tail';
  return {
    kind: Math.abs(componentMs) < CALM_UNDER_MS ? 'calm' : along,
    componentMs,
    crossMs,
    isCrosswind: crossMs >= CROSSWIND_MS,
    arrowDeg: windMs < CALM_UNDER_MS ? null : compassDegrees(windFromDeg + 180 - bearingDeg),
  };
}

/** The hour that holds an instant, or else the nearest. */
export function findNearestHour(hours, instant) {
  let [nearest, least] = [null, Infinity];
  for (const hour of hours ?? []) {
    const away = Math.abs(Date.parse(hour.hour) + HOUR_MS / 2 - instant);
    if (away <= least) [nearest, least] = [hour, away];
  }
  return nearest;
}
