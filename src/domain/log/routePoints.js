import { traceRoute } from '../workout/detail/routeLine';
import { wrapDegrees } from '../workout/geo';

/**
 * @typedef {string} RoutePoints A route's start and the end of each eighth of it, in 26 characters, since every
 *   workout stores one. The latitudes come first, then the longitudes. Each half is four digits for the start, one
 *   for the size of a step, and one for the steps to each next point.
 */

const PARTS = 8;
const DIGITS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';
const BASE = DIGITS.length;
const START_DIGITS = 4;
const HALF_LENGTH = START_DIGITS + 1 + PARTS;
/** A unit is under 3 m, and 360° of them fit the start's digits. */
const UNITS_PER_DEGREE = 40_000;
const STEP_SIZES = Array.from({ length: BASE }, (_, digit) => Math.round(2 ** (digit / 3)));
/** A digit holds 31 steps either way. One is spare for what the point before was rounded by. */
const MOST_STEPS = 30;

function packCoordinates(degrees) {
  const units = Array.from(degrees, (value) => Math.round((value + 180) * UNITS_PER_DEGREE));
  const longest = Math.max(...units.slice(1).map((value, index) => Math.abs(value - units[index])));
  const size = STEP_SIZES.findIndex((step) => step * MOST_STEPS >= longest);
  const digits = [];
  for (let rest = units[0]; digits.length < START_DIGITS; rest = Math.floor(rest / BASE)) {
    digits.unshift(rest % BASE);
  }
  digits.push(size);
  let reached = units[0];
  for (const value of units.slice(1)) {
    const steps = Math.round((value - reached) / STEP_SIZES[size]);
    reached += steps * STEP_SIZES[size];
    digits.push(steps + BASE / 2);
  }
  return digits.map((digit) => DIGITS[digit]).join('');
}

function unpackCoordinates(text, from) {
  const readDigit = (at) => DIGITS.indexOf(text[from + at]);
  let reached = 0;
  for (let at = 0; at < START_DIGITS; at++) reached = reached * BASE + readDigit(at);
  const step = STEP_SIZES[readDigit(START_DIGITS)];
  const degrees = [reached / UNITS_PER_DEGREE - 180];
  for (let at = START_DIGITS + 1; at < HALF_LENGTH; at++) {
    reached += (readDigit(at) - BASE / 2) * step;
    degrees.push(reached / UNITS_PER_DEGREE - 180);
  }
  return degrees;
}

/**
 * @param {import('../workout/shapes').Analysis} analysis
 * @returns {RoutePoints | null} Null without a route, or for one of a few metres
 */
export function packRoutePoints(analysis) {
  if (!analysis.path) return null;
  const { lat, lon } = traceRoute(analysis, PARTS);
  if (lat.length <= PARTS) return null;
  const turnsDeg = lon[0] - wrapDegrees(lon[0]);
  return packCoordinates(lat) + packCoordinates(lon.map((degrees) => degrees - turnsDeg));
}

/** @type {(routePoints: RoutePoints) => import('../workout/geo').Place[]} */
export function unpackRoutePoints(routePoints) {
  const lons = unpackCoordinates(routePoints, HALF_LENGTH);
  return unpackCoordinates(routePoints, 0).map((lat, index) => ({ lat, lon: wrapDegrees(lons[index]) }));
}
