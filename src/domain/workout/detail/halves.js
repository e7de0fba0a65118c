import { sum } from 'd3-array';
import { averageBetween } from '../analysis/timedSeries';
import { interpolateAt } from '../columns';
import { invertSpans, toTenths } from './spans';

/**
 * @typedef {object} Half Half of the distance that was not driven.
 * @property {{fromM: number, toM: number, fromS: number, toS: number}[]} parts One, unless a drive cuts it
 * @property {number} seconds Active time
 * @property {number | null} hrAvg
 */

const SHORTEST_HALVED_M = 2000;

function cutInTwo(spans, halfM) {
  const halves = [[], []];
  let leftM = halfM;
  for (const [fromM, toM] of spans) {
    const cutM = Math.min(toM, fromM + leftM);
    if (cutM > fromM) halves[0].push([fromM, cutM]);
    if (cutM < toM) halves[1].push([cutM, toM]);
    leftM = Math.max(0, leftM - (toM - fromM));
  }
  return halves;
}

function measureHalf(spans, { summary, track, series }) {
  const findTime = (atM) =>
    atM < summary.distanceM ? interpolateAt(track.distanceM, track.activeS, [atM])[0] : summary.activeSeconds;
  const parts = spans.map(([fromM, toM]) => ({ fromM, toM, fromS: findTime(fromM), toS: findTime(toM) }));
  const pulses = parts
    .map(({ fromS, toS }) => [
      series.hr && averageBetween(series.hr, 'hr', [fromS, toS]).means[0],
      toS - fromS,
    ])
    .filter(([mean]) => mean);
  return {
    parts,
    seconds: sum(parts, ({ fromS, toS }) => toS - fromS),
    hrAvg:
      toTenths(sum(pulses, ([mean, seconds]) => mean * seconds) / sum(pulses, ([, seconds]) => seconds)) ||
      null,
  };
}

/** @returns {[Half, Half] | null} Null under 2 km */
export function measureHalves(analysis) {
  const { summary, track, vehicles } = analysis;
  const spans = track ? invertSpans(vehicles, summary.distanceM) : [];
  const ownM = sum(spans, ([fromM, toM]) => toM - fromM);
  if (Math.round(ownM) < SHORTEST_HALVED_M) return null;
  return cutInTwo(spans, ownM / 2).map((half) => measureHalf(half, analysis));
}
