import { getMonthNumber, getStartClock, getWeekNumber } from './calendar';

/**
 * @typedef {{count: number, distanceM: number, activeSeconds: number}} Totals
 * @typedef {Totals & {number: number, workouts: object[]}} Month
 *
 * @typedef {object} Periods
 * @property {Month[]} months Those with a workout, newest first
 * @property {Map<number, Totals>} weeks By week number
 */

const createTotals = () => ({ count: 0, distanceM: 0, activeSeconds: 0 });

function addWorkout(totals, { distanceM, activeSeconds }) {
  totals.count += 1;
  totals.distanceM += distanceM ?? 0;
  totals.activeSeconds += activeSeconds;
}

/**
 * Adds workouts up by week and by month. Each counts whole, on the day that it started where it took place.
 * @returns {import('./scan').LogScan<Periods>}
 */
export function createTotalsScan(firstWeekday) {
  // Maps, because workouts from different zones can interleave around midnight.
  const [months, weeks] = [new Map(), new Map()];
  return {
    add(workout) {
      const clock = getStartClock(workout);
      const [month, week] = [getMonthNumber(clock), getWeekNumber(clock, firstWeekday)];
      if (!months.has(month)) months.set(month, { ...createTotals(), number: month, workouts: [] });
      if (!weeks.has(week)) weeks.set(week, createTotals());
      months.get(month).workouts.push(workout);
      addWorkout(months.get(month), workout);
      addWorkout(weeks.get(week), workout);
    },
    finish: () => ({ months: [...months.values()].sort((a, b) => b.number - a.number), weeks }),
  };
}

/** @returns {Totals[]} The `count` weeks that end with `lastWeek`, oldest first */
export const listWeeks = (weeks, lastWeek, count) =>
  Array.from({ length: count }, (_, index) => weeks.get(lastWeek - count + 1 + index) ?? createTotals());
