/** Less than this is a turn. */
const SHORTEST_REST_S = 5;

/**
 * Where a pool swimmer stayed at the wall with the clock running.
 * @param {import('../../shapes').Track} track
 * @returns {import('../../shapes').Analysis['rests']}
 */
export function findRests({ activeS, distanceM }) {
  const rests = [];
  for (let row = 1, arrived = 0, count = activeS.length; row <= count; row++) {
    if (distanceM[row] - distanceM[arrived] < 1e-6) continue;
    const seconds = activeS[row - 1] - activeS[arrived];
    if (seconds >= SHORTEST_REST_S) rests.push([distanceM[arrived], seconds]);
    arrived = row;
  }
  return rests;
}
