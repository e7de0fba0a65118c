import { DISTANCE_KEYS, RECORD_SPORTS } from './distances';
import { byStart, findDuplicates } from './duplicates';

const PLACES = 3;
/** Two times closer than this are a tie: what is left is the noise of floating point. */
const TIE_S = 1e-6;

/**
 * @typedef {import('../workout/shapes').Summary & {efforts: import('./bestEfforts').Effort[]}} Contender
 * @typedef {{favourite?: boolean, leftOut?: boolean}} Choice What the user chose for one workout.
 * @typedef {{distanceKey: string, rank: number}} Medal The rank that it took on its day.
 *
 * @typedef {object} PersonalRecord
 * @property {'run' | 'cycle'} sport
 * @property {string} distanceKey
 * @property {number} rank 1 to 3
 * @property {number} seconds
 * @property {string} workoutId
 * @property {number} startOffsetM
 * @property {number} start The workout's, with its zone, to date the record
 * @property {number | null} utcOffsetMin
 *
 * @typedef {object} Standings
 * @property {Contender[]} shown Newest first, without duplicates
 * @property {Map<string, string>} originalOf For each duplicate's id, the id of the one that is shown
 * @property {Set<string>} favourites Ids of shown workouts; a choice on a duplicate counts for its original
 * @property {Set<string>} leftOut Likewise
 * @property {Map<string, Medal[]>} medals By workout id, shortest distance first; absent where there are none
 * @property {PersonalRecord[]} records By sport, distance and rank
 */

/**
 * Duplicates, records and medals. The order of `workouts` changes nothing.
 * @param {Contender[]} workouts
 * @param {Record<string, Choice>} [choices] By workout id
 * @returns {Standings}
 */
export function standingsOf(workouts, choices = {}) {
  const inOrder = [...workouts].sort(byStart);
  const originalOf = findDuplicates(inOrder);
  const shown = inOrder.filter(({ id }) => !originalOf.has(id));
  const idsWith = (choice) =>
    new Set(
      Object.keys(choices)
        .filter((id) => choices[id][choice])
        .map((id) => originalOf.get(id) ?? id),
    );
  const leftOut = idsWith('leftOut');

  const medals = new Map();
  const records = RECORD_SPORTS.flatMap((sport) =>
    replay(
      shown.filter((workout) => workout.sport === sport && !leftOut.has(workout.id)),
      medals,
    ),
  );
  return { shown: shown.reverse(), originalOf, favourites: idsWith('favourite'), leftOut, medals, records };
}

/** Enters one sport's workouts in date order, notes their medals, and gives the records that stand. */
function replay(inOrder, medals) {
  const podiums = DISTANCE_KEYS.map(() => []);
  for (const workout of inOrder) {
    for (let distance = 0; distance < workout.efforts.length; distance++) {
      const podium = podiums[distance];
      const toBeatS = workout.efforts[distance][0] + TIE_S;
      let place = podium.length;
      while (place > 0 && podium[place - 1].efforts[distance][0] > toBeatS) place--;
      if (place === PLACES) continue;
      podium.splice(place, 0, workout);
      podium.length = Math.min(podium.length, PLACES);
      const medal = { distanceKey: DISTANCE_KEYS[distance], rank: place + 1 };
      medals.set(workout.id, [...(medals.get(workout.id) ?? []), medal]);
    }
  }
  return podiums.flatMap((podium, distance) =>
    podium.map(({ id, sport, start, utcOffsetMin, efforts }, place) => ({
      sport,
      distanceKey: DISTANCE_KEYS[distance],
      rank: place + 1,
      seconds: efforts[distance][0],
      workoutId: id,
      startOffsetM: efforts[distance][1],
      start,
      utcOffsetMin,
    })),
  );
}
