import { clamp } from '@/domain/measures';
import { divideEvenly, lastItem, memoiseByRef, packColumn, unpackColumn, interpolateAt } from '../columns';
import { measureLine } from '../geo';

/**
 * @typedef {object} RouteLine Points at even distances from the start to the finish.
 * @property {ArrayLike<number>} lat
 * @property {ArrayLike<number>} lon Runs on past ±180°, so that the line stays whole
 * @property {number} lengthM
 */

const PACKED_STEPS = 360;
const SHORTEST_STEP_M = 5;
const LEAP_M = 60;
const STEPS_PER_DEGREE = 1e5;

/** @returns {RouteLine} */
export function traceRoute({ path, track, clock }, mostSteps) {
  const lengthM = lastItem((track ?? path).distanceM);
  const edgesM = divideEvenly(lengthM, Math.min(mostSteps, Math.ceil(lengthM / SHORTEST_STEP_M)));
  const [along, edges] = track
    ? [clock.activeTimes(path.t), interpolateAt(track.distanceM, track.activeS, edgesM)]
    : [path.distanceM, edgesM];
  return { lat: interpolateAt(along, path.lat, edges), lon: interpolateAt(along, path.lon, edges), lengthM };
}

export function packRouteLine(analysis) {
  const { lat, lon, lengthM } = traceRoute(analysis, PACKED_STEPS);
  return { lat: packColumn(lat, STEPS_PER_DEGREE), lon: packColumn(lon, STEPS_PER_DEGREE), lengthM };
}

/** @type {(detail: import('../shapes').WorkoutDetail) => RouteLine} */
export const unpackRouteLine = memoiseByRef(({ route }) => ({
  lat: unpackColumn(route.lat, STEPS_PER_DEGREE),
  lon: unpackColumn(route.lon, STEPS_PER_DEGREE),
  lengthM: route.lengthM,
}));

/** @returns {import('../geo').Place} */
export function placeAlong({ lat, lon, lengthM }, distanceM) {
  const steps = lat.length - 1;
  const at = clamp(distanceM / lengthM, 0, 1) * steps;
  const i = Math.min(Math.floor(at), steps - 1);
  const interpolate = (column) => column[i] + (column[i + 1] - column[i]) * (at - i);
  return { lat: interpolate(lat), lon: interpolate(lon) };
}

/**
 * The line between two distances. It falls into pieces where the runner moved on during a pause or a GPS fault.
 * @returns {import('../geo').Place[][]}
 */
export function sliceRoute(line, fromM = 0, toM = line.lengthM) {
  const stepM = line.lengthM / (line.lat.length - 1);
  const places = [placeAlong(line, fromM)];
  for (let i = Math.floor(fromM / stepM) + 1; i * stepM < toM && i < line.lat.length; i++) {
    places.push({ lat: line.lat[i], lon: line.lon[i] });
  }
  places.push(placeAlong(line, toM));
  const pieces = [];
  places.forEach((place, i) => {
    if (i === 0 || measureLine(places[i - 1], place).lengthM > 2 * stepM + LEAP_M) pieces.push([]);
    lastItem(pieces).push(place);
  });
  return pieces.filter((piece) => piece.length > 1);
}
