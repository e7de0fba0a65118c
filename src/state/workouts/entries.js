import { buildStandings } from '@/domain/records/standings';
import { sameJson } from '@/lib/sameJson';
import { getAppName } from '@/sources/health/appNames';
import { isSameWorkout } from '@/storage/workoutTable';

/**
 * @typedef {object} Marks What the rest of the log and the user's choices say of a workout.
 * @property {boolean} favourite
 * @property {boolean} leftOut
 * @property {import('@/domain/records/standings').Medal[]} medals
 * @property {{id: string, sourceName: string, kept: boolean}[]} copies Its duplicates, which do not show
 *
 * @typedef {import('@/storage/workoutTable').StoredWorkout & Marks & {sample: boolean}} Entry
 *   A workout as the screens show it.
 */

const NONE = [];

export const mayRead = (access) => access === 'granted' || access === 'unknown';

/** @returns {Marks} */
export const pickMarks = ({ favourite, leftOut, medals, copies }) => ({ favourite, leftOut, medals, copies });

/** Whether an id is that of the entry, or of one of its copies. */
export const standsFor = (entry, id) => entry.id === id || entry.copies.some((copy) => copy.id === id);

const isSameList = (a, b) => a === b || sameJson(a, b);

const hasMarks = (entry, { favourite, leftOut, medals, copies }) =>
  entry.favourite === favourite &&
  entry.leftOut === leftOut &&
  isSameList(entry.medals, medals) &&
  isSameList(entry.copies, copies);

/** Release 1.0.0 stored an Android app's package as its name. */
const nameSource = ({ sourceId, sourceName }) =>
  sourceName === sourceId ? getAppName(sourceId) : sourceName;

/** Works out what the screens show. An entry that has not changed stays the same object, so nothing redraws it. */
export function createEntryBuilder({ health }) {
  const isSampleSource = () => health.kind === 'sample';
  /** @type {Map<string, {workout: object, entry: Entry}>} */
  const built = new Map();

  /** @returns {Entry} */
  function buildEntry(workout, marks) {
    const before = built.get(workout.id);
    const isUnchanged = before && (before.workout === workout || isSameWorkout(before.workout, workout));
    if (isUnchanged && hasMarks(before.entry, marks)) {
      before.workout = workout;
      return before.entry;
    }
    const entry = {
      ...workout,
      ...marks,
      sourceName: nameSource(workout),
      sample: !workout.kept && isSampleSource(),
    };
    built.set(workout.id, { workout, entry });
    return entry;
  }

  /** Samples leave once there is a real workout. Without access, only what is kept here shows. */
  function buildEntries(stored, choices, access) {
    const workouts = [...stored.values()];
    const kept = workouts.filter((workout) => workout.kept);
    const hasKept = kept.length > 0;
    const showsHealth = mayRead(access) && !(hasKept && isSampleSource());
    const { shown, favourites, leftOut, medals, copies, records } = buildStandings(
      showsHealth ? workouts : kept,
      choices,
    );
    const describeCopy = (copy) => ({ id: copy.id, sourceName: nameSource(copy), kept: copy.kept });
    const entries = shown.map((workout) =>
      buildEntry(workout, {
        favourite: favourites.has(workout.id),
        leftOut: leftOut.has(workout.id),
        medals: medals.get(workout.id) ?? NONE,
        copies: copies.get(workout.id)?.map(describeCopy) ?? NONE,
      }),
    );
    return { entries, records, hasKept };
  }

  return { buildEntry, buildEntries };
}
