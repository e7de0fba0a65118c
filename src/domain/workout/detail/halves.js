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

/** The spans of both halves with their active times and mean heart rate, from one pass over the samples. */
function measureSpans(spans, { summary, track, series }) {
  const edgesM = spans.flat();
  const edgesS = interpolateAt(track.distanceM, track.activeS, edgesM).map((time, k) =>
    edgesM[k] < summary.distanceM ? time : summary.activeSeconds,
  );
  const pulses = series.hr && averageBetween(series.hr, edgesS).means;
  return spans.map(([fromM, toM], k) => ({
    part: { fromM, toM, fromS: edgesS[2 * k], toS: edgesS[2 * k + 1] },
    hrAvg: pulses?.[2 * k],
  }));
}

function joinSpans(measured) {
  const getSeconds = ({ part }) => part.toS - part.fromS;
  const pulsed = measured.filter(({ hrAvg }) => hrAvg);
  return {
    parts: measured.map(({ part }) => part),
    seconds: sum(measured, getSeconds),
    hrAvg: toTenths(sum(pulsed, (span) => span.hrAvg * getSeconds(span)) / sum(pulsed, getSeconds)) || null,
  };
}

/** @returns {[Half, Half] | null} Null under 2 km */
export function measureHalves(analysis) {
  const { summary, track, vehicles } = analysis;
  const spans = track ? invertSpans(vehicles, summary.distanceM) : [];
  const ownM = sum(spans, ([fromM, toM]) => toM - fromM);
  if (Math.round(ownM) < SHORTEST_HALVED_M) return null;
  const [first, second] = cutInTwo(spans, ownM / 2);
  const measured = measureSpans([...first, ...second], analysis);
  return [measured.slice(0, first.length), measured.slice(first.length)].map(joinSpans);
}
