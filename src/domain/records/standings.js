import { group } from 'd3-array';
import { RECORD_SPORTS } from '../sports';
import { sortByDate } from './dateOrder';
import { DISTANCE_KEYS } from './distances';
import { borrowZone, findDuplicates } from './duplicates';

const PLACES = 3;
/** Two times closer than this are a tie: what is left is the noise of floating point. */
const TIE_S = 1e-6;

/**
 * @typedef {import('../workout/shapes').Summary & {efforts: import('./bestEfforts').Effort[]}} Contender
 * @typedef {{favourite?: boolean, leftOut?: boolean, preferred?: boolean, title?: string, note?: string}} Choice
 *   What the user chose for one workout. A preferred one shows in place of its duplicates.
 *
 * @typedef {object} Medal
 * @property {string} distanceKey
 * @property {number} rank The one that it took on its day
 * @property {number} seconds
 * @property {number} startOffsetM
 * @property {number | null} marginS By how much it beat the time that held this rank; null if none did
 *
 * @typedef {object} PersonalRecord
 * @property {import('../sports').Sport} sport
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
 * @property {Map<string, Contender[]>} copies The duplicates of each shown workout that has any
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
export function buildStandings(workouts, choices = {}) {
  const inOrder = sortByDate(workouts);
  const originalOf = findDuplicates(inOrder, (id) => choices[id]?.preferred);
  const copies = group(
    inOrder.filter(({ id }) => originalOf.has(id)),
    ({ id }) => originalOf.get(id),
  );
  const collectIds = (choice) =>
    new Set(
      Object.keys(choices)
        .filter((id) => choices[id][choice])
        .map((id) => originalOf.get(id) ?? id),
    );
  const leftOut = collectIds('leftOut');

  const shown = [];
  const medals = new Map();
  const podiums = new Map(RECORD_SPORTS.map((sport) => [sport, DISTANCE_KEYS.map(() => [])]));
  inOrder.forEach((listed) => {
    if (originalOf.has(listed.id)) return;
    const workout = borrowZone(listed, copies.get(listed.id));
    shown.push(workout);
    const ofSport = podiums.get(workout.sport);
    const won = ofSport && !leftOut.has(workout.id) && rankEfforts(workout, ofSport);
    if (won) medals.set(workout.id, won);
  });

  const records = [...podiums.values()].flat(2);
  return {
    shown: shown.reverse(),
    originalOf,
    copies,
    favourites: collectIds('favourite'),
    leftOut,
    medals,
    records,
  };
}

/**
 * Enters a workout against the records that stood on its day.
 * @param {PersonalRecord[][]} podiums Its sport's, by distance
 * @returns {Medal[] | null}
 */
function rankEfforts(workout, podiums) {
  const { efforts } = workout;
  let won = null;
  for (let distance = 0; distance < efforts.length; distance++) {
    const podium = podiums[distance];
    const seconds = efforts[distance][0];
    if (podium.length === PLACES && podium[PLACES - 1].seconds <= seconds) continue;
    const ahead = podium.filter((record) => record.seconds <= seconds + TIE_S);
    if (ahead.length === PLACES) continue;

    const { id: workoutId, sport, start, utcOffsetMin } = workout;
    const effort = {
      distanceKey: DISTANCE_KEYS[distance],
      rank: ahead.length + 1,
      seconds,
      startOffsetM: efforts[distance][1],
    };
    const record = { sport, ...effort, workoutId, start, utcOffsetMin };
    const beaten = podium[ahead.length];
    const behind = podium
      .slice(ahead.length, PLACES - 1)
      .map((other) => ({ ...other, rank: other.rank + 1 }));
    podiums[distance] = [...ahead, record, ...behind];
    (won ??= []).push({ ...effort, marginS: beaten ? beaten.seconds - seconds : null });
  }
  return won;
}
