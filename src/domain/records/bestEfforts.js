import { RECORD_METRES } from './distances';

/** @typedef {[seconds: number, startOffsetM: number]} Effort The fastest stretch of one record distance. */

/**
 * @param {import('../workout/shapes').Track | null} track
 * @returns {Effort[]} One for each record distance that the track holds, in the order of DISTANCE_KEYS
 */
export function findBestEfforts(track) {
  if (!track) return [];
  const totalM = track.distanceM[track.distanceM.length - 1];
  return Object.values(RECORD_METRES)
    .filter((metres) => metres <= totalM)
    .map((metres) => findFastestStretch(track, metres));
}

/**
 * Speed is steady between two points, so the fastest window has one end on a point. The window slides
 * from each such place to the next, with its start after point `rear` and its end before point `front`.
 */
function findFastestStretch({ activeS, distanceM }, metres) {
  const count = distanceM.length;
  let bestSeconds = Infinity;
  let bestOffsetM = 0;
  let rear = 0;
  let front = 1;
  while (distanceM[front] < metres) front++;

  let fromM = 0;
  // The second test ends the walk on a track that is not numbers.
  while (front < count && fromM >= 0) {
    // Standing still before the start is no part of the stretch.
    while (distanceM[rear + 1] <= fromM) rear++;
    const rearM = distanceM[rear];
    const nextRearM = distanceM[rear + 1];
    const frontM = distanceM[front];
    const lastFrontM = distanceM[front - 1];
    const startS =
      activeS[rear] + ((activeS[rear + 1] - activeS[rear]) * (fromM - rearM)) / (nextRearM - rearM);
    const endS =
      activeS[front] -
      ((activeS[front] - activeS[front - 1]) * (frontM - metres - fromM)) / (frontM - lastFrontM);
    if (endS - startS < bestSeconds) {
      bestSeconds = endS - startS;
      bestOffsetM = fromM;
    }
    // A later window ends no sooner, so one that starts before this time cannot be faster.
    const hopelessS = endS - bestSeconds;
    if (activeS[rear + 1] < hopelessS) {
      while (activeS[rear + 5] < hopelessS) rear += 4;
      while (activeS[rear + 2] < hopelessS) rear++;
      fromM = distanceM[rear + 1];
      const toM = fromM + metres;
      while (distanceM[front + 4] < toM) front += 4;
      while (distanceM[front] - metres < fromM) front++;
      continue;
    }
    while (distanceM[front] - metres <= fromM) front++;
    const frontLimitM = distanceM[front] - metres;
    fromM = frontLimitM < nextRearM ? frontLimitM : nextRearM;
  }
  return [bestSeconds, bestOffsetM];
}
