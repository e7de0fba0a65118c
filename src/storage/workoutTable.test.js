import * as v from 'valibot';
import { runOn } from '@test/scriptedHealth';
import { summarise } from '@/state/workouts/summarise';
import { packMonth, packWorkouts, unpackWorkouts, WorkoutTableShape } from './workoutTable';

const weather = [
  {
    hour: '2027-01-05T10:30:00.000Z',
    tempC: 4,
    windMs: 3,
    windFromDeg: 90,
    feelsC: 1,
    precipMm: 0,
    uvIndex: 0,
    gustMs: null,
  },
  { hour: '2027-01-05T11:30:00.000Z', tempC: 5, windMs: 2, windFromDeg: 80 },
];
const intervals = { count: 5, size: { amount: 800, unit: 'm' }, speedMs: 4.2, powerW: 280 };
const WORKOUT = { ...summarise(runOn(1), true).workout, weather, intervals };

function withColumns(pick) {
  const table = JSON.parse(JSON.stringify(packMonth([WORKOUT])));
  const columns = pick(table.columns);
  return {
    ...table,
    columns,
    rows: table.rows.map((row) => columns.map((name) => row[table.columns.indexOf(name)] ?? null)),
  };
}

test.each([
  ['as it was written', (names) => names],
  ['with its columns in another order', (names) => [...names].reverse()],
  ['with a column that this version does not know', (names) => ['later', ...names]],
])('a table gives its workouts back %s', (_, pick) => {
  expect(v.is(WorkoutTableShape, withColumns(pick))).toBe(true);
  expect(unpackWorkouts(withColumns(pick))).toEqual([WORKOUT]);
});

test('efforts of no one size or speed come back as they were', () => {
  const workout = { ...WORKOUT, intervals: { count: 4, size: null, speedMs: null, powerW: null } };
  expect(v.is(WorkoutTableShape, packMonth([workout]))).toBe(true);
  expect(unpackWorkouts(packMonth([workout]))).toEqual([workout]);
});

test('a launch reads no route points and no intervals', () => {
  expect(WORKOUT.routePoints).toHaveLength(26);
  expect(JSON.stringify(packWorkouts([WORKOUT]))).not.toMatch(/routePoints|intervals/);
  expect(unpackWorkouts(packWorkouts([WORKOUT]))).toEqual([
    { ...WORKOUT, routePoints: null, intervals: null },
  ]);
});

test('a table from before a column was added gives that column’s fallback', () => {
  const table = withColumns((names) => names.filter((name) => !['kept', 'avgHr'].includes(name)));
  expect(v.is(WorkoutTableShape, table)).toBe(true);
  expect(unpackWorkouts(table)).toEqual([{ ...WORKOUT, kept: false, avgHr: null }]);
});

test('a table without ids, or with a value of the wrong kind, is damaged', () => {
  const table = withColumns((names) => names);
  expect(
    v.is(
      WorkoutTableShape,
      withColumns((names) => names.slice(1)),
    ),
  ).toBe(false);
  expect(v.is(WorkoutTableShape, { ...table, rows: [table.rows[0].map(String)] })).toBe(false);
});
