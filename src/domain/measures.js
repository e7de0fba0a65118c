export const METRES_IN = {
  mm: 0.001,
  cm: 0.01,
  m: 1,
  km: 1000,
  mi: 1609.344,
  yd: 0.9144,
  ft: 0.3048,
  in: 0.0254,
};

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const clamp = (value, low, high) => Math.min(high, Math.max(low, value));

/** To the nearest `1 / per`. */
export const roundTo = (value, per) => Math.round(value * per) / per;

/** Two decimals are about a kilometre: enough for weather, too little to find a house. */
export const roundCoordinate = (degrees) => Math.round(degrees * 100) / 100;

/**
 * A Date whose UTC fields read as the clock on the wall did.
 * @param {number | null} [utcOffsetMin] A workout's own zone; the device's if there is none
 */
export function wallClock(instant, utcOffsetMin) {
  return new Date(instant + (utcOffsetMin ?? -new Date(instant).getTimezoneOffset()) * MINUTE_MS);
}
