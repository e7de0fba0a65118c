import { DAY_MS } from '../measures';

/** Earlier first. The id settles a tie, so that the order never depends on which was imported first. */
export const byStart = (a, b) => a.start - b.start || (a.id < b.id ? -1 : Number(a.id > b.id));

/** Sorts by `byStart`. Days sort as plain numbers, which spares most calls of a comparator: slow without a JIT. */
export function sortByDate(workouts) {
  const days = new Map();
  for (const workout of workouts) {
    const day = Math.floor(workout.start / DAY_MS);
    if (days.has(day)) days.get(day).push(workout);
    else days.set(day, [workout]);
  }
  return Array.from(Float64Array.from([...days.keys()]).sort()).flatMap((day) => days.get(day).sort(byStart));
}
