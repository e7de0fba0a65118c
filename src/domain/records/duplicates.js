import { byStart } from './dateOrder';

export const MOST_APART_MS = 120_000;
const DISTANCE_TOLERANCE = 0.03;

/** @typedef {import('../workout/shapes').Summary} Summary */

const byPreference = (a, b) =>
  b.fromWatch - a.fromWatch ||
  b.hasRoute - a.hasRoute ||
  (b.avgHr !== null) - (a.avgHr !== null) ||
  byStart(a, b);

function isSameDistance(a, b) {
  if (!a || !b) return !a && !b;
  return Math.abs(a - b) / Math.max(a, b) < DISTANCE_TOLERANCE;
}

/** @type {(a: Summary, b: Summary) => boolean} */
export const areDuplicates = (a, b) =>
  a.sourceId !== b.sourceId &&
  a.sport === b.sport &&
  Math.abs(a.start - b.start) <= MOST_APART_MS &&
  isSameDistance(a.distanceM, b.distanceM);

/**
 * @param {Summary[]} inOrder In date order
 * @returns {Map<string, string>} For each duplicate's id, the id of the workout that is shown in its place
 */
export function findDuplicates(inOrder) {
  const originalOf = new Map();
  let first = 0;
  for (let next = 1; next <= inOrder.length; next++) {
    if (next < inOrder.length && inOrder[next].start - inOrder[next - 1].start <= MOST_APART_MS) continue;
    if (next - first > 1) matchNeighbours(inOrder.slice(first, next), originalOf);
    first = next;
  }
  return originalOf;
}

function matchNeighbours(neighbours, originalOf) {
  const originals = [];
  for (const workout of neighbours.sort(byPreference)) {
    const original = originals.find((other) => areDuplicates(workout, other));
    if (original) originalOf.set(workout.id, original.id);
    else originals.push(workout);
  }
}
