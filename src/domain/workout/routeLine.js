import { evenEdges, lastOf, oncePer, packColumn, unpackColumn, valuesAt } from './columns';

/**
 * @typedef {object} RouteLine Points at even distances from the start to the finish.
 * @property {ArrayLike<number>} lat
 * @property {ArrayLike<number>} lon Runs on past ±180°, so that the line stays whole
 * @property {number} lengthM
 */

const PAGE_STEPS = 360;
const SHORTEST_STEP_M = 5;
const KEPT_PER_DEGREE = 1e5;

/** @returns {RouteLine} */
export function traceRoute({ path, track, clock }, mostSteps) {
  const lengthM = lastOf((track ?? path).distanceM);
  const edgesM = evenEdges(lengthM, Math.min(mostSteps, Math.ceil(lengthM / SHORTEST_STEP_M)));
  const [along, edges] = track
    ? [clock.activeTimes(path.t), valuesAt(track.distanceM, track.activeS, edgesM)]
    : [path.distanceM, edgesM];
  return { lat: valuesAt(along, path.lat, edges), lon: valuesAt(along, path.lon, edges), lengthM };
}

export function packRouteLine(analysis) {
  const { lat, lon, lengthM } = traceRoute(analysis, PAGE_STEPS);
  return { lat: packColumn(lat, KEPT_PER_DEGREE), lon: packColumn(lon, KEPT_PER_DEGREE), lengthM };
}

/** @type {(page: import('./shapes').Page) => RouteLine} */
export const routeLineOf = oncePer(({ route }) => ({
  lat: unpackColumn(route.lat, KEPT_PER_DEGREE),
  lon: unpackColumn(route.lon, KEPT_PER_DEGREE),
  lengthM: route.lengthM,
}));
