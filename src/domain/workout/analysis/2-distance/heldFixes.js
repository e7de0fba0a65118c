import { findMedian } from '../../columns';

const STEPS_SAMPLED = 200;

/** The median speed from one position to the next, counted from when each was first given. */
function findUsualSpeed({ t, distanceM }) {
  const speeds = [];
  const stride = Math.ceil(t.length / STEPS_SAMPLED);
  for (let row = 1; row < t.length; row += stride) {
    let from = row - 1;
    while (from > 0 && distanceM[from - 1] === distanceM[from]) from--;
    while (row < t.length && distanceM[row] === distanceM[from]) row++;
    if (t[row] > t[from]) speeds.push((distanceM[row] - distanceM[from]) / (t[row] - t[from]));
  }
  return findMedian(speeds);
}

/**
 * Some apps repeat the last fix until a new one comes. This moves the repeats along the step that follows them, in
 * place. Where that step is too short for the time, the runner stood, and only its end was movement.
 * @param {import('../../shapes').Path} path
 * @param {[firstRow: number, nextFixRow: number][]} holds
 */
export function spreadHeldFixes(path, holds) {
  if (holds.length === 0) return;
  const { t, lat, lon, distanceM } = path;
  const usualMs = findUsualSpeed(path);
  for (const [first, next] of holds) {
    const heldS = t[next] - t[first];
    const neededS = (distanceM[next] - distanceM[first]) / usualMs;
    const movingS = neededS * 2 >= heldS ? heldS : neededS;
    for (let row = next - 1; row > first && t[next] - t[row] < movingS; row--) {
      const share = 1 - (t[next] - t[row]) / movingS;
      for (const column of [lat, lon, distanceM]) column[row] += share * (column[next] - column[first]);
    }
  }
}
