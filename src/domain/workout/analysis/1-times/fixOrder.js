import { bisectRight, sum } from 'd3-array';
import { findTypicalStep } from '../../columns';
import { isFix, measureLine } from '../../geo';

/**
 * @typedef {object} Places Columns in the source's own order. Without positions, the distance says where a point is.
 * @property {ArrayLike<number>} t
 * @property {ArrayLike<number>} [lat]
 * @property {ArrayLike<number>} [lon]
 * @property {ArrayLike<number>} [distance]
 */

/** A whole-second clock gives two fixes one time now and then. More than that, or beside a gap, and it stood still. */
function looksSound(t, second) {
  for (let i = 1, count = t.length; i < count; i++) {
    if (t[i] > t[i - 1]) continue;
    const isBesideGap = t[i + 1] - t[i] > 2 * second || t[i] - t[i - 2] > 2 * second;
    if (t[i] !== t[i - 1] || t[i] === t[i - 2] || isBesideGap) return false;
  }
  return true;
}

function readPlaces({ t, lat, lon, distance }) {
  const timed = Array.from(t, (_, row) => row).filter((row) => Number.isFinite(t[row]));
  const fixes = lat && lon ? timed.filter((row) => isFix(lat[row], lon[row])) : [];
  if (fixes.length > 0) {
    const getPlace = (row) => ({ lat: lat[row], lon: lon[row] });
    return { placed: fixes, measure: (a, b) => measureLine(getPlace(a), getPlace(b)).lengthM };
  }
  const placed = distance
    ? timed.filter((row, k) => distance[row] > 0 || (k === 0 && distance[row] === 0))
    : [];
  return { placed, measure: (a, b) => Math.abs(distance[b] - distance[a]) };
}

/**
 * The rows at which the place changes, in whichever order makes the shorter path: the source's or that of the times.
 * @param {Places} places
 * @returns {{rows: number[], lengthsM: number[], echoes: number[]} | null} Null if the times look sound
 */
export function orderFixes(places, second) {
  const { t } = places;
  if (looksSound(t, second)) return null;
  const { placed, measure } = readPlaces(places);
  const listed = placed.filter((row, k) => k === 0 || measure(placed[k - 1], row) > 0);
  const measureSteps = (rows) => rows.map((row, k) => (k === 0 ? 0 : measure(rows[k - 1], row)));
  const sorted = [...listed].sort((a, b) => t[a] - t[b] || a - b);
  const [listedM, sortedM] = [listed, sorted].map(measureSteps);
  const isReordered = sorted.some((row, k) => row !== listed[k]);
  if (isReordered && sum(sortedM) <= sum(listedM) + 1e-3)
    return { rows: sorted, lengthsM: sortedM, echoes: [] };

  let fix = 0;
  const echoes = placed.filter((row) => {
    if (row === listed[fix + 1]) fix++;
    return row !== listed[fix] && (t[row] < t[listed[fix]] || t[row] > t[listed[fix + 1]]);
  });
  return { rows: listed, lengthsM: listedM, echoes };
}

/** Of fixes that share a time, it belongs to the one beside the longer silence. */
function skipFrozen(times) {
  const step = findTypicalStep(times);
  const kept = [];
  for (let from = 0, to = 1; from < times.length; from = to++) {
    while (times[to] === times[from]) to++;
    // Beyond either end, the silence counts as the longer one unless the other has room for the fixes.
    const outside = (step * (to - from + 1)) / 2;
    const [before, after] = [times[from] - times[from - 1], times[to] - times[from]];
    kept.push((before || outside) > (after || outside) ? to - 1 : from);
  }
  return kept;
}

/** The indexes of the most times that never fall: a longest rising subsequence. */
export function findTrustedFixes(times) {
  const [endTimes, ends, previous] = [[], [], []];
  for (const k of skipFrozen(times)) {
    const length = bisectRight(endTimes, times[k]);
    [endTimes[length], ends[length], previous[k]] = [times[k], k, ends[length - 1]];
  }
  const trusted = [];
  for (let k = ends[ends.length - 1]; k !== undefined; k = previous[k]) trusted.push(k);
  return trusted.reverse();
}
