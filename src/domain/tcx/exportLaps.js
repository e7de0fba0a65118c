import { interpolateAt } from '../workout/columns';
import { averageBetween } from '../workout/analysis/timedSeries';
import { buildDetail } from '../workout/detail/buildDetail';
import { buildSplits } from '../workout/splits/splits';

/**
 * @typedef {object} ExportLap Laps follow one another without a gap, and add up to the workout's totals.
 * @property {number} startS
 * @property {number} seconds
 * @property {number} distanceM
 * @property {number | null} avgHr
 * @property {boolean} rest
 * @property {'Manual' | 'Distance'} trigger
 */

/** The running sum of the laps' own figures, scaled to end at the total. Null unless they nearly do. */
function scaleStatedEdges(figures, total) {
  let sum = 0;
  const edges = [0, ...figures.map((figure) => (sum += figure > 0 ? figure : 0))];
  return Math.abs(sum - total) <= total / 100 ? edges.map((edge) => edge && (edge * total) / sum) : null;
}

function cutAtOwnLaps({ summary, track, clock, laps }) {
  const spanS = (summary.end - summary.start) / 1000;
  const own = laps.filter(({ startS }) => startS >= 0 && startS < spanS).sort((a, b) => a.startS - b.startS);
  if (own.length === 0) return null;

  const startsS = own.map((lap, index) => (index === 0 ? 0 : lap.startS));
  const timedS = [0, ...clock.activeTimes(startsS).slice(1), summary.activeSeconds];
  const getStatedEdges = (name) =>
    scaleStatedEdges(
      own.map((lap) => lap[name]),
      summary[name],
    );
  const edgesM = summary.distanceM
    ? (getStatedEdges('distanceM') ?? (track && interpolateAt(track.activeS, track.distanceM, timedS)))
    : timedS.map(() => 0);
  const rests = own.map((lap) => Boolean(lap.rest));
  return (
    edgesM && { startsS, edgesS: getStatedEdges('activeSeconds') ?? timedS, edgesM, rests, trigger: 'Manual' }
  );
}

function cutAtSplits(analysis, points, unitM) {
  const { summary, track } = analysis;
  const startsM = buildSplits(buildDetail(analysis), { unitM }).map((split) => split.fromM);
  if (startsM.length === 0) return null;
  const activeStartsS = interpolateAt(track.distanceM, track.activeS, startsM);
  return {
    startsS: [0, ...interpolateAt(points.activeS, points.t, activeStartsS).slice(1)],
    edgesS: [...activeStartsS, summary.activeSeconds],
    edgesM: [...startsM, summary.distanceM],
    trigger: 'Distance',
  };
}

const keepAsOneLap = ({ activeSeconds, distanceM }) => ({
  startsS: [0],
  edgesS: [0, activeSeconds],
  edgesM: [0, distanceM ?? 0],
  trigger: 'Manual',
});

/** Rounding the edges, and not each lap, keeps the sum true. */
const measureLap = (edges, index) =>
  (Math.round(edges[index + 1] * 1000) - Math.round(edges[index] * 1000)) / 1000;

/**
 * The workout's own laps, else one for each split, else one for the whole.
 * @returns {ExportLap[]}
 */
export function buildExportLaps(analysis, points, unitM) {
  const { summary, series } = analysis;
  const { startsS, edgesS, edgesM, rests, trigger } =
    cutAtOwnLaps(analysis) ?? cutAtSplits(analysis, points, unitM) ?? keepAsOneLap(summary);
  const heartRates =
    startsS.length === 1 ? [summary.avgHr] : series.hr && averageBetween(series.hr, edgesS).means;
  return startsS.map((startS, index) => ({
    startS,
    seconds: measureLap(edgesS, index),
    distanceM: measureLap(edgesM, index),
    avgHr: heartRates?.[index] || null,
    rest: rests?.[index] ?? false,
    trigger,
  }));
}
