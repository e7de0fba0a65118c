import { clamp, HOUR_MS } from '@/domain/measures';
import { sameJson } from '@/lib/sameJson';
import { isSameWorkout } from '@/storage/workoutTable';
import { restoreHeader } from './workoutHeader';

/** @typedef {import('@/storage/workoutTable').StoredWorkout} StoredWorkout */

const MOST_WEATHER_HOURS = 240;

/** The whole hours, in UTC, that a workout touches. */
export function hoursSpanned({ start, end }) {
  const hourStart = Math.floor(start / HOUR_MS) * HOUR_MS;
  return { hourStart, count: clamp(Math.ceil((end - hourStart) / HOUR_MS), 1, MOST_WEATHER_HOURS) };
}

const lacksPartOf = (workout, other) =>
  (other.hasRoute && !workout.hasRoute) ||
  (other.distanceM !== null && workout.distanceM === null) ||
  (other.avgHr !== null && workout.avgHr === null) ||
  (other.efforts.length > 0 && workout.efforts.length === 0);

/** An edit in the health store can take a route or a record away: another sport, indoors, or a new distance. */
function wasEdited(fresh, known) {
  const { distanceM } = restoreHeader(fresh);
  const hasNewDistance = distanceM !== null && distanceM !== restoreHeader(known).distanceM;
  return fresh.sport !== known.sport || fresh.indoor !== known.indoor || hasNewDistance;
}

/**
 * Whether a read gave less than is stored, which is how a withdrawn permission looks. A kept file, or the very
 * same recording, never does: there the analysis has changed.
 * @param {StoredWorkout} fresh
 * @param {StoredWorkout} known
 */
export function isPoorer(fresh, known) {
  if (fresh.kept || fresh.stamp === known.stamp || wasEdited(fresh, known)) return false;
  // A summary does not show every series, so a partial read counts as poorer unless it clearly adds something.
  const isPartial = fresh.partial && known.stamp !== '' && !lacksPartOf(known, fresh);
  return (fresh.unread && known.stamp !== '') || isPartial || lacksPartOf(fresh, known);
}

/** The known figures, under the new listing. If that differs, as in its times, the workout is read once more. */
function keepFigures(fresh, known) {
  const { start, unread } = fresh;
  const stated = fresh.stated.map((figure, index) => figure ?? known.stated[index]);
  const isRelisted = start !== known.start || !sameJson(stated, known.stated);
  return {
    ...known,
    start,
    end: known.end + start - known.start,
    stated,
    unread,
    partial: fresh.partial || isRelisted,
  };
}

function mergeWorkout(fresh, known) {
  const merged = isPoorer(fresh, known) ? keepFigures(fresh, known) : fresh;
  return { ...merged, weather: sameJson(hoursSpanned(merged), hoursSpanned(known)) ? known.weather : null };
}

/**
 * What has to be saved after these workouts were read.
 * @param {StoredWorkout[]} read
 * @param {Map<string, StoredWorkout>} stored
 */
export const changedWorkouts = (read, stored) =>
  read.flatMap((fresh) => {
    const known = stored.get(fresh.id);
    const merged = known ? mergeWorkout(fresh, known) : fresh;
    return known && isSameWorkout(merged, known) ? [] : [merged];
  });
