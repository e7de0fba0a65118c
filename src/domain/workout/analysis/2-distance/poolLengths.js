import { findMedian } from '../../columns';

const [SHORTEST_POOL_M, LONGEST_POOL_M] = [10, 55];
/** Nobody swims a length faster, so a count that does was raised only at the wall. */
const FASTEST_LENGTH_MS = 2.5;

/** Each rise of the count, with the time of the sample before it and of the rise before it. */
function listRises({ t, v }) {
  const rises = [];
  for (let i = 0, reading = 0, sampledS = 0, risenS = 0; i < t.length; i++) {
    if (!(v[i] >= reading)) continue;
    if (v[i] > reading) {
      rises.push({ risenS, sampledS, endS: t[i], fromM: reading, toM: v[i] });
      risenS = t[i];
    }
    reading = v[i];
    sampledS = t[i];
  }
  return rises;
}

/**
 * A pool's count as a line that rises during each length and stands still at the wall. Some sources give each
 * length's start and end. Others raise the count at its end, and then only laps without distance show the rests.
 * @param {import('../../shapes').Series} series
 * @param {import('../../shapes').Recording} recording
 * @returns {import('../../shapes').Series | null} Null if its steps are not pool lengths
 */
export function traceLengths(series, { poolLengthM, laps = [] }) {
  const rises = listRises(series);
  const stepM = findMedian(rises.map(({ fromM, toM }) => toM - fromM));
  const isLength = Math.abs(stepM - poolLengthM) < 1 || (stepM >= SHORTEST_POOL_M && stepM <= LONGEST_POOL_M);
  if (!isLength) return null;
  const stepS = findMedian(rises.map(({ sampledS, endS }) => endS - sampledS));
  if (stepM / stepS <= FASTEST_LENGTH_MS) return series;

  const rests = laps.filter((lap) => lap.distanceM === 0);
  const traced = { t: [], v: [] };
  for (const { risenS, endS, fromM, toM } of rises) {
    const latestStartS = endS - (toM - fromM) / FASTEST_LENGTH_MS;
    const rest = rests.findLast((lap) => lap.endS > risenS && lap.endS <= latestStartS);
    traced.t.push(rest?.endS ?? risenS, endS);
    traced.v.push(fromM, toM);
  }
  return traced;
}
