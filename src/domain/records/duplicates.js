import { byStart } from './dateOrder';

export const MOST_APART_MS = 120_000;
const DISTANCE_TOLERANCE = 0.03;

/** @typedef {import('../workout/shapes').Summary} Summary */

// Only a guided run's own file holds its plan.
const byPreference = (a, b) =>
  Boolean(b.guided) - Boolean(a.guided) ||
  b.fromWatch - a.fromWatch ||
  b.hasRoute - a.hasRoute ||
  (b.avgHr !== null) - (a.avgHr !== null) ||
  byStart(a, b);

function isSameDistance(a, b) {
  if (!a || !b) return !a && !b;
  return Math.abs(a - b) / Math.max(a, b) < DISTANCE_TOLERANCE;
}

/** @type {(a: Summary, b: Summary) => boolean} */
const areDuplicates = (a, b) =>
  a.sourceId !== b.sourceId &&
  a.sport === b.sport &&
  Math.abs(a.start - b.start) <= MOST_APART_MS &&
  isSameDistance(a.distanceM, b.distanceM);

/**
 * @param {Summary[]} inOrder In date order
 * @param {(id: string) => boolean} [isPreferred] Whether the user chose to see that copy
 * @returns {Map<string, string>} For each duplicate's id, the id of the workout that is shown in its place
 */
export function findDuplicates(inOrder, isPreferred = () => false) {
  const originalOf = new Map();
  let first = 0;
  for (let next = 1; next <= inOrder.length; next++) {
    if (next < inOrder.length && inOrder[next].start - inOrder[next - 1].start <= MOST_APART_MS) continue;
    if (next - first > 1) matchNeighbours(inOrder.slice(first, next), isPreferred, originalOf);
    first = next;
  }
  return originalOf;
}

function matchNeighbours(neighbours, isPreferred, originalOf) {
  const groups = [];
  for (const workout of neighbours.sort(byPreference)) {
    const group = groups.find(([best]) => areDuplicates(workout, best));
    if (group) group.push(workout);
    else groups.push([workout]);
  }
  for (const group of groups) {
    const shown = group.find(({ id }) => isPreferred(id)) ?? group[0];
    group.forEach(({ id }) => id !== shown.id && originalOf.set(id, shown.id));
  }
}

/** A copy often knows the zone that the shown workout lacks. */
export function borrowZone(workout, copies) {
  const twin = workout.utcOffsetMin === null && copies?.find(({ utcOffsetMin }) => utcOffsetMin !== null);
  return twin ? { ...workout, utcOffsetMin: twin.utcOffsetMin } : workout;
}
