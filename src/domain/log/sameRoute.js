import { byStart } from '../records/dateOrder';
import { measureLine } from '../workout/geo';
import { unpackRoutePoints } from './routePoints';

/** Shares are of the longer workout, so that the rule reads the same from both. */
const LENGTH_SHARE = 0.05;
const APART_SHARE = 0.03;
const APART_M = 150;

/**
 * @typedef {object} RouteHistory
 * @property {string} workoutId
 * @property {object[]} others The other workouts on the route, newest first
 * @property {number} nth 1 for the first time on the route
 * @property {number | null} gainS How much less active time it took than the time before; null the first time
 */

/** Gives the test of whether another workout took this one's route, the same way round. */
function createRouteTest({ id, sport, distanceM, routePoints }) {
  if (!routePoints || !distanceM) return () => false;
  const places = unpackRoutePoints(routePoints);
  return (other) => {
    if (other.sport !== sport || !other.routePoints || other.id === id) return false;
    const longerM = Math.max(distanceM, other.distanceM);
    if (Math.abs(distanceM - other.distanceM) > LENGTH_SHARE * longerM) return false;
    const mostM = Math.max(APART_M, APART_SHARE * longerM);
    return unpackRoutePoints(other.routePoints).every(
      (place, index) => measureLine(place, places[index]).lengthM <= mostM,
    );
  };
}

/** @returns {import('./scan').LogScan<RouteHistory | null>} Null where no other workout took its route */
export function createSameRouteScan(workout) {
  const isOnRoute = createRouteTest(workout);
  const history = { workoutId: workout.id, others: [], nth: 1, gainS: null };
  return {
    add(other) {
      if (!isOnRoute(other)) return;
      history.others.push(other);
      if (byStart(other, workout) > 0) return;
      history.nth += 1;
      // In whole seconds, so that it is the difference of the two times as they are shown.
      history.gainS ??= Math.round(other.activeSeconds) - Math.round(workout.activeSeconds);
    },
    finish: () => (history.others.length > 0 ? history : null),
  };
}

/**
 * A workout and the others on its route, by active time. On a tie the earlier is first.
 * @param {RouteHistory} history
 */
export function rankOnRoute(workout, { others, nth }) {
  const oldestFirst = [...others].reverse();
  oldestFirst.splice(nth - 1, 0, workout);
  // A time and a position in one number sort without a comparator, which is slow without a JIT.
  const count = oldestFirst.length;
  const keys = oldestFirst.map(({ activeSeconds }, index) => Math.round(activeSeconds) * count + index);
  return Array.from(Float64Array.from(keys).sort(), (key) => oldestFirst[key % count]);
}
