import { METRES_IN } from '@/domain/measures';
import { interpolateAt } from '../columns';
import { averageBetween } from '../analysis/timedSeries';
import { sumPausesBefore } from '../detail/distanceProfile';
import { measureBetween, rankRows } from './splits';

const MOST_LAPS = 200;
/** Stopping a watch often leaves a last lap of a moment. */
const SHORTEST_LAP_S = 2;
const SHORTEST_RANKED_M = 50;

const toTenths = (value) => Math.round(value * 10) / 10;

/** Whether the watch only marked each kilometre or mile, which the splits show already. */
function areJustSplits(lengthsM) {
  return [METRES_IN.km, METRES_IN.mi].some((unitM) =>
    lengthsM.every(
      (length, k) => length < unitM * 1.02 && (length > unitM * 0.98 || k === lengthsM.length - 1),
    ),
  );
}

/** The source's figure, unless the points put it at under half or over twice that. */
const preferStated = (stated, measured) =>
  stated > measured / 2 && stated < measured * 2 ? stated : measured;

/** @returns {import('../shapes').PackedLap[]} Empty where the laps add nothing to the splits */
export function packLaps(analysis) {
  const { track, clock, series } = analysis;
  const laps = analysis.laps
    .filter((lap) => lap.endS - lap.startS >= SHORTEST_LAP_S && Number.isFinite(lap.startS))
    .sort((a, b) => a.startS - b.startS);
  if (laps.length < 2 || laps.length > MOST_LAPS) return [];

  const edgesS = clock.activeTimes(
    laps.flatMap((lap, k) => [lap.startS, Math.min(lap.endS, laps[k + 1]?.startS ?? Infinity)]),
  );
  const edgesM = track && interpolateAt(track.activeS, track.distanceM, edgesS);
  const pausedS = sumPausesBefore(analysis, edgesS);
  const hr = series.hr && averageBetween(series.hr, 'hr', edgesS).means;
  const packed = laps.map((lap, k) => {
    const measureLap = (edges) => edges[2 * k + 1] - edges[2 * k];
    const statedM = lap.distanceM > 0 && lap.distanceM < Infinity ? lap.distanceM : 0;
    const isStill = lap.distanceM === 0 && laps.some((other) => other.distanceM > 0);
    return [
      edgesM ? Math.round(edgesM[2 * k]) : null,
      edgesM ? Math.round(edgesM[2 * k + 1]) : null,
      toTenths(edgesM && !isStill ? preferStated(statedM, measureLap(edgesM)) : statedM),
      toTenths(preferStated(lap.activeSeconds, measureLap(edgesS))),
      Math.round(measureLap(pausedS)),
      toTenths(hr?.[2 * k]) || null,
      lap.rest ? 1 : 0,
    ];
  });
  return areJustSplits(packed.map((lap) => lap[2])) ? [] : packed;
}

const UNPLACED = {
  bearingDeg: null,
  changesDirection: false,
  wind: null,
  windComponentMs: null,
  tempC: null,
};

/**
 * The workout's own laps. Without a track, their `fromM` and `toM` are null.
 * @returns {import('./splits').Split[]} Empty where it has none, or they are just kilometres or miles
 */
export function buildLapRows(detail, { hours }) {
  const rows = detail.laps.map(([fromM, toM, distanceM, seconds, pausedS, hrAvg, rest]) => ({
    ...(fromM === null ? { fromM, toM, ...UNPLACED } : measureBetween(detail, fromM, toM, hours)),
    distanceM,
    seconds,
    pausedS,
    hrAvg,
    isWhole: true,
    rest: rest === 1,
  }));
  return rankRows(rows, (row) => !row.rest && row.distanceM >= SHORTEST_RANKED_M);
}
