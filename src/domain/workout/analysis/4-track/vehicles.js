import { findMedian } from '../../columns';
import { findFastStretches } from '../2-distance/fastStretches';

/** Pulling away and braking belong to a drive for this long at most, while they beat the runner's own speed. */
const RAMP_S = 30;
const RAMP_OVER_USUAL = 1.25;

function findUnaidedSpeed({ activeS, distanceM }, stretches) {
  const speeds = [];
  for (let row = 1, next = 0; row < activeS.length; row++) {
    if (row > stretches[next]?.[0]) row = stretches[next++][1];
    else if (activeS[row] > activeS[row - 1] && distanceM[row] > distanceM[row - 1])
      speeds.push((distanceM[row] - distanceM[row - 1]) / (activeS[row] - activeS[row - 1]));
  }
  return findMedian(speeds);
}

/**
 * The stretches of a workout on foot that were driven.
 * @param {import('../../shapes').Track} track
 * @returns {import('../../shapes').Analysis['vehicles']}
 */
export function findVehicles(track, { lasting }) {
  const { activeS, distanceM } = track;
  const stretches = findFastStretches(activeS, (from, to) => distanceM[to] - distanceM[from], lasting);
  if (stretches.length === 0) return [];
  const rampMs = findUnaidedSpeed(track, stretches) * RAMP_OVER_USUAL;

  function followRamp(edge, direction) {
    const isRamp = (row, next) =>
      Math.abs(activeS[next] - activeS[edge]) <= RAMP_S &&
      Math.abs(distanceM[next] - distanceM[row]) >= rampMs * Math.abs(activeS[next] - activeS[row]);
    let row = edge;
    while (isRamp(row, row + direction)) row += direction;
    return distanceM[row];
  }
  return stretches.map(([first, last]) => [followRamp(first, -1), followRamp(last, 1)]);
}
