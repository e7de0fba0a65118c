import { buildStandings } from '@/domain/records/standings';
import { sameJson } from '@/lib/sameJson';
import { getAppName } from '@/sources/health/appNames';
import { isSameWorkout } from '@/storage/workoutTable';

/**
 * @typedef {object} Marks What the rest of the log and the user's choices say of a workout.
 * @property {boolean} favourite
 * @property {boolean} leftOut
 * @property {string | null} title The user's, else the source's
 * @property {string | null} sourceTitle Its own source's, else a copy's
 * @property {string | null} note
 * @property {import('@/domain/records/standings').Medal[]} medals
 * @property {{id: string, sourceName: string, kept: boolean}[]} copies Its duplicates, which do not show
 *
 * @typedef {import('@/storage/workoutTable').StoredWorkout & Marks & {sample: boolean}} Entry
 *   A workout as the screens show it.
 */

const NONE = [];

export const mayRead = (access) => access === 'granted' || access === 'unknown';

const MARK_NAMES = ['favourite', 'leftOut', 'title', 'sourceTitle', 'note', 'medals', 'copies'];

/** @returns {Marks} */
export const pickMarks = (entry) => Object.fromEntries(MARK_NAMES.map((name) => [name, entry[name]]));

/** Whether an id is that of the entry, or of one of its copies. */
export const standsFor = (entry, id) => entry.id === id || entry.copies.some((copy) => copy.id === id);

const hasMarks = (entry, marks) =>
  MARK_NAMES.every((name) => entry[name] === marks[name] || sameJson(entry[name], marks[name]));

/** What the shown workout says, else the first of its copies that says anything. */
const findInCopies = (workout, copies, read) => read(workout) || copies.map(read).find(Boolean) || null;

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
    const [readTitle, readNote] = ['title', 'note'].map(
      (name) =>
        ({ id }) =>
          choices[id]?.[name],
    );
    const entries = shown.map((workout) => {
      const hidden = copies.get(workout.id) ?? NONE;
      const sourceTitle = findInCopies(workout, hidden, ({ title }) => title);
      return buildEntry(workout, {
        favourite: favourites.has(workout.id),
        leftOut: leftOut.has(workout.id),
        title: findInCopies(workout, hidden, readTitle) ?? sourceTitle,
        sourceTitle,
        note: findInCopies(workout, hidden, readNote),
        medals: medals.get(workout.id) ?? NONE,
        copies: hidden === NONE ? NONE : hidden.map(describeCopy),
      });
    });
    return { entries, records, hasKept };
  }

  return { buildEntry, buildEntries };
}
