import { getSportTraits } from '../sports';
import { interpolateAt, lastItem } from '../workout/columns';
import { findBestEfforts } from './bestEfforts';
import { DISTANCE_KEYS, RECORD_METRES } from './distances';
import { getWorldBestS } from './worldBests';

/** The parts of a track that lie outside the stretches, each a track of its own that begins at `fromM`. */
function cutOut(track, stretches) {
  if (stretches.length === 0) return [{ fromM: 0, track }];
  const { activeS, distanceM } = track;
  const parts = [];
  let [fromM, first] = [0, 0];
  for (const [toM, nextM] of [...stretches, [lastItem(distanceM), Infinity]].sort((a, b) => a[0] - b[0])) {
    while (distanceM[first] < fromM) first++;
    let end = first;
    while (distanceM[end] <= toM) end++;
    const startM = distanceM[first];
    if (end - first > 1) {
      const part = {
        activeS: activeS.slice(first, end),
        distanceM: distanceM.slice(first, end).map((m) => m - startM),
      };
      parts.push({ fromM: startM, track: part });
    }
    fromM = Math.max(fromM, nextM);
  }
  return parts;
}

/** @returns {import('./bestEfforts').Effort[]} */
function findBestOutside(track, stretches) {
  const best = [];
  for (const { fromM, track: part } of cutOut(track, stretches)) {
    findBestEfforts(part).forEach(([seconds, offsetM], index) => {
      if (!(best[index]?.[0] <= seconds)) best[index] = [seconds, fromM + offsetM];
    });
  }
  return best;
}

/** Every stretch of that length, from a point on, that took less than `leastS`. */
function findFasterStretches({ fromM: partM, track: { activeS, distanceM } }, metres, leastS) {
  const endsS = interpolateAt(
    distanceM,
    activeS,
    distanceM.map((fromM) => fromM + metres),
  );
  const stretches = [];
  for (let i = 0; distanceM[i] + metres <= lastItem(distanceM); i++) {
    if (endsS[i] - activeS[i] >= leastS) continue;
    if (lastItem(stretches)?.[1] >= distanceM[i]) lastItem(stretches)[1] = distanceM[i] + metres;
    else stretches.push([distanceM[i], distanceM[i] + metres]);
  }
  return stretches.map((stretch) => stretch.map((atM) => partM + atM));
}

/**
 * The efforts with which a workout competes for records: the one place that decides what may set one.
 * @param {import('../workout/shapes').Analysis} analysis
 * @returns {import('./bestEfforts').Effort[]}
 */
export function findRecordEfforts({ summary: { sport }, track, vehicles, untimed, isAssisted }) {
  if (!track || isAssisted || !getSportTraits(sport).hasRecords) return [];
  const barred = [...vehicles, ...untimed];
  for (;;) {
    const efforts = findBestOutside(track, barred);
    if (!efforts.every(([seconds]) => Number.isFinite(seconds))) return [];
    const index = efforts.findIndex(([seconds], k) => seconds < getWorldBestS(sport, DISTANCE_KEYS[k]));
    if (index < 0) return efforts;
    // What beats the world was not done unaided, so no record of any length may use it.
    const [key, fromM] = [DISTANCE_KEYS[index], efforts[index][1]];
    const metres = RECORD_METRES[key];
    const found = cutOut(track, barred).flatMap((part) =>
      findFasterStretches(part, metres, getWorldBestS(sport, key)),
    );
    barred.push([fromM, fromM + metres], ...found);
  }
}
