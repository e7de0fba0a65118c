import { METRIC_TRAITS, METRICS } from '@/domain/metrics';
import { divideEvenly } from '../columns';
import { averageBetween } from '../analysis/timedSeries';
import { findActiveTimes } from './distanceProfile';

const MOST_PARTS = 110;
const FEWEST_PARTS = 2;
const SHORTEST_PART_S = 10;

function calculateSpeeds(edgesS, { distanceM, activeSeconds }) {
  const partM = distanceM / (edgesS.length - 1);
  return {
    means: edgesS.subarray(1).map((end, k) => partM / (end - edgesS[k])),
    mean: distanceM / activeSeconds,
  };
}

/**
 * For each metric that the workout has, its means over equal parts of the distance, or of the time
 * where there is no track.
 */
export function packOverviews({ summary, track, series }) {
  const { activeSeconds, distanceM } = summary;
  const parts = Math.min(MOST_PARTS, Math.floor(activeSeconds / SHORTEST_PART_S));
  if (parts < FEWEST_PARTS) return {};
  const edgesS = track
    ? findActiveTimes(track, divideEvenly(distanceM, parts))
    : divideEvenly(activeSeconds, parts);
  const overviews = {};
  for (const metric of METRICS) {
    const { kind, stepsPerUnit, getAverage } = METRIC_TRAITS[metric];
    const fromTrack = kind === 'tempo' && track;
    if (!fromTrack && !series[metric]) continue;
    const { means, mean } = fromTrack
      ? calculateSpeeds(edgesS, summary)
      : averageBetween(series[metric], edgesS);
    const values = [];
    let known = 0;
    for (let k = 0; k < parts; k++) {
      const isKnown = means[k] < Infinity;
      values.push(isKnown ? Math.round(means[k] * stepsPerUnit) || 0 : null);
      if (isKnown) known++;
    }
    if (known >= FEWEST_PARTS && mean) overviews[metric] = { average: getAverage?.(summary) ?? mean, values };
  }
  return overviews;
}
