import { startOfWeek } from 'date-fns/startOfWeek';
import fc from 'fast-check';
import { sum } from 'd3-array';
import { DAY_MS, HOUR_MS, MINUTE_MS, wallClock } from '../measures';
import { buildStandings } from '../records/standings';
import { getWeekNumber, splitMonthNumber } from './calendar';
import { runScan } from './scan';
import { createTotalsScan, listWeeks } from './totals';

const workout = (time, utcOffsetMin, fields) => ({
  start: Date.parse(time),
  utcOffsetMin,
  distanceM: 5000,
  activeSeconds: 1500,
  ...fields,
});

/** The day that a workout started, at the device's noon, from the calendar's own fields. */
function getOwnDay({ start, utcOffsetMin }) {
  if (utcOffsetMin === null) return new Date(new Date(start).setHours(12));
  const [year, month, day] = new Date(start + utcOffsetMin * MINUTE_MS).toISOString().split(/[-T]/);
  return new Date(year, month - 1, day, 12);
}

const addUp = (workouts) => ({
  count: workouts.length,
  distanceM: sum(workouts, ({ distanceM }) => distanceM),
  activeSeconds: sum(workouts, ({ activeSeconds }) => activeSeconds),
});

// Both of the device's clock changes, the year's end and a leap day.
const EDGES = ['2026-03-29T01:00Z', '2026-10-25T01:00Z', '2026-12-31T23:00Z', '2028-02-29T23:00Z'];

test('weeks and months equal a plain sum, across zones, clock changes and the year’s end', () => {
  const near = fc.oneof(fc.integer({ min: -26, max: 26 }), fc.integer({ min: -2200, max: 200 }));
  const offsetMs = fc
    .tuple(near, fc.constantFrom(-1, 0, 1, 1_800_000))
    .map(([hours, ms]) => hours * HOUR_MS + ms);
  const fields = fc.record({
    offsetMs,
    utcOffsetMin: fc.constantFrom(null, null, -720, -300, 0, 60, 345, 840),
    distanceM: fc.option(fc.nat(50_000)),
    activeSeconds: fc.nat(20_000),
  });
  const property = fc.property(
    fc.constantFrom(...EDGES.map((time) => Date.parse(time))),
    fc.array(fields, { maxLength: 40, size: 'max' }),
    offsetMs,
    fc.nat(6),
    (edge, rows, nowMs, weekStartsOn) => {
      const workouts = rows.map((row) => ({ ...row, start: edge + row.offsetMs }));
      const { months, weeks } = runScan(createTotalsScan(weekStartsOn), workouts);

      const weekOf = (day) => startOfWeek(day, { weekStartsOn }).getTime();
      const weeksAgo = (each) => Math.round((weekOf(edge + nowMs) - weekOf(getOwnDay(each))) / (7 * DAY_MS));
      expect(listWeeks(weeks, getWeekNumber(wallClock(edge + nowMs), weekStartsOn), 12)).toEqual(
        Array.from({ length: 12 }, (_, index) =>
          addUp(workouts.filter((each) => weeksAgo(each) === 11 - index)),
        ),
      );

      expect(sum(months, ({ count }) => count)).toBe(workouts.length);
      months.forEach(({ number, ...month }, index) => {
        const { year, monthIndex } = splitMonthNumber(number);
        const own = workouts.filter(
          (each) => getOwnDay(each).getFullYear() === year && getOwnDay(each).getMonth() === monthIndex,
        );
        expect(month).toEqual({ ...addUp(own), workouts: own });
        expect(number).toBeLessThan(months[index - 1]?.number ?? Infinity);
      });
    },
  );
  fc.assert(property, { seed: 20, numRuns: 200 });
});

test.each([
  [1, [1, 0]],
  [0, [0, 1]],
])('with day %i first, a Sunday run counts in last week and this as %j', (firstWeekday, counts) => {
  const { weeks } = runScan(createTotalsScan(firstWeekday), [workout('2027-01-03T09:00Z', 60)]);
  const wednesday = getWeekNumber(new Date('2027-01-06'), firstWeekday);
  expect(listWeeks(weeks, wednesday, 2).map(({ count }) => count)).toEqual(counts);
});

test('a workout is in the month of its own clock, also where zones interleave', () => {
  const { months } = runScan(createTotalsScan(1), [
    workout('2025-01-01T03:00Z', -300, { id: 'new-york' }),
    workout('2024-12-31T22:00Z', 540, { id: 'tokyo' }),
    workout('2024-12-31T21:00Z', 0, { id: 'london' }),
  ]);
  expect(months.map(({ workouts }) => workouts.map(({ id }) => id))).toEqual([
    ['tokyo'],
    ['new-york', 'london'],
  ]);
});

test('duplicates count once', () => {
  const copy = (id) => workout('2027-01-03T09:00Z', 60, { id, sourceId: id, sport: 'run', efforts: [] });
  const { months } = runScan(createTotalsScan(1), buildStandings([copy('watch'), copy('app')]).shown);
  expect(months).toMatchObject([{ count: 1, distanceM: 5000 }]);
});
