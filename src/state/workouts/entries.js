import { wallClock } from '@/domain/measures';
import { buildStandings } from '@/domain/records/standings';
import { packWorkout } from '@/storage/packedWorkout';
import { sameJson } from '@/lib/sameJson';

/**
 * @typedef {object} Marks
 * @property {string} month As 'YYYY-MM', in the workout's own zone
 * @property {boolean} favourite
 * @property {boolean} leftOut
 * @property {import('@/domain/records/standings').Medal[]} medals
 * @property {boolean} sample
 *
 * @typedef {import('@/storage/packedWorkout').LoggedWorkout & Marks} Entry A workout as the screens show it.
 */

const NO_MEDALS = [];

export const mayRead = (access) => access === 'granted' || access === 'unknown';

const sameMarks = (entry, { favourite, leftOut, medals }) =>
  entry.favourite === favourite &&
  entry.leftOut === leftOut &&
  (entry.medals === medals || sameJson(entry.medals, medals));

/** Works out what the screens show. An entry that has not changed stays the same object, so nothing redraws it. */
export function createView({ health }) {
  const onSamples = () => health.kind === 'sample';
  /** @type {Map<string, {workout: object, entry: Entry}>} */
  const made = new Map();

  /** @returns {Entry} */
  function entryOf(workout, { favourite = false, leftOut = false, medals }) {
    const marks = { favourite, leftOut, medals: medals?.length > 0 ? medals : NO_MEDALS };
    const before = made.get(workout.id);
    if (before && sameMarks(before.entry, marks)) {
      if (before.workout === workout || sameJson(packWorkout(before.workout), packWorkout(workout))) {
        before.workout = workout;
        return before.entry;
      }
    }
    const month = wallClock(workout.start, workout.utcOffsetMin).toISOString().slice(0, 7);
    const entry = { ...workout, ...marks, month, sample: !workout.kept && onSamples() };
    made.set(workout.id, { workout, entry });
    return entry;
  }

  /** Samples leave once there is a real workout. Without access, only what is kept here shows. */
  function viewOf(logged, choices, access) {
    const workouts = [...logged.values()];
    const kept = workouts.filter((workout) => workout.kept);
    const hasKept = kept.length > 0;
    const standings = buildStandings(mayRead(access) && !(hasKept && onSamples()) ? workouts : kept, choices);
    const entries = standings.shown.map((workout) =>
      entryOf(workout, {
        favourite: standings.favourites.has(workout.id),
        leftOut: standings.leftOut.has(workout.id),
        medals: standings.medals.get(workout.id),
      }),
    );
    return { entries, records: standings.records, originalOf: standings.originalOf, hasKept };
  }

  return { entryOf, viewOf };
}
