/** @typedef {{lat: number, lon: number}} Place */

export const RADIANS = Math.PI / 180;
export const METRES_PER_DEGREE = 6_371_008.8 * RADIANS;

// Engines disagree on the last digit of a cosine or an angle. Without it, every device gives the same figures.
export const cosDegrees = (degrees) => Math.round(Math.cos(degrees * RADIANS) * 1e11) / 1e11;
const angleDegrees = (east, north) => Math.round((Math.atan2(east, north) / RADIANS) * 1e9) / 1e9;

/** Brings a longitude, or a difference of angles, into -180 to 180. */
export const wrapDegrees = (degrees) => degrees - 360 * Math.round(degrees / 360);

export const compassDegrees = (degrees) => ((degrees % 360) + 360) % 360;

/** The straight line between two places that are near enough for the earth to count as flat. */
export function measureLine(from, to) {
  const north = to.lat - from.lat;
  const east = wrapDegrees(to.lon - from.lon) * cosDegrees((from.lat + to.lat) / 2);
  return {
    lengthM: Math.sqrt(north * north + east * east) * METRES_PER_DEGREE,
    bearingDeg: compassDegrees(angleDegrees(east, north)),
  };
}

/** Devices write 0, 0 while they have no fix. */
export const isFix = (lat, lon) =>
  lat >= -90 && lat <= 90 && lon >= -360 && lon <= 360 && lat !== null && (lat !== 0 || lon !== 0);
