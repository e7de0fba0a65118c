import * as v from 'valibot';
import { MINUTE_MS } from '@/domain/measures';
import { SPORTS } from '@/domain/sports';

/**
 * @typedef {import('@/domain/workout/shapes').Summary & Record<keyof typeof COLUMNS, any>} StoredWorkout
 * @typedef {{columns: string[], hourColumns: string[], rows: unknown[][]}} WorkoutTable Workouts as a row holds
 *   them. It names its columns, so their order means nothing
 */

const figure = v.nullable(v.number());
const required = (shape) => ({ shape });
const optional = (shape, fallback = null) => ({ shape, fallback });
const flag = { ...optional(v.picklist([0, 1]), false), pack: Number, unpack: Boolean };

/** All that is stored of a workout. A table that lacks an optional column gives its fallback: no migration. */
const COLUMNS = {
  id: required(v.string()),
  sourceId: required(v.string()),
  sourceName: required(v.string()),
  sport: required(v.picklist(SPORTS)),
  start: required(v.pipe(v.number(), v.safeInteger())),
  end: required(v.number()),
  activeSeconds: required(v.number()),
  utcOffsetMin: optional(figure),
  distanceM: optional(figure),
  elevationGainM: optional(figure),
  avgHr: optional(figure),
  indoor: flag,
  fromWatch: flag,
  /** Its laps hold the steps of a plan. */
  guided: flag,
  hasRoute: flag,
  endsEarly: flag,
  /** The source's own; the user's is among their choices. */
  title: optional(v.nullable(v.string())),
  /** Its best effort at each record distance that it holds. */
  efforts: optional(v.array(v.tuple([v.number(), v.number()])), []),
  /** Its `RoutePoints`, which find the other workouts on its route. */
  routePoints: optional(v.nullable(v.string())),
  /** Its `IntervalOutline`, for its row in List. */
  intervals: {
    ...optional(v.nullable(v.tuple([v.number(), figure, figure, figure, v.nullable(v.string())]))),
    pack: packIntervals,
    unpack: unpackIntervals,
  },
  /** It comes from a kept file, not from the health store. */
  kept: flag,
  /** Its samples, or one of its series, could not be read, and will be asked for again. */
  unread: flag,
  partial: flag,
  /** The source's own span in ms, active seconds, distance and heart rate. */
  stated: required(v.array(figure)),
  /** A fingerprint of the recording, and the version of the analysis, that gave these figures. */
  stamp: required(v.string()),
  analysisVersion: optional(v.number(), 1),
  /** The start hour in full, then the later hours that it spans: each a part of a WeatherHour. */
  weather: {
    ...optional(v.nullable(v.array(v.tupleWithRest([v.number()], figure)))),
    pack: packWeather,
    unpack: unpackWeather,
  },
};
const NAMES = Object.keys(COLUMNS);
/** These show only once the whole log has been read, so a launch does without them. */
const MONTH_ONLY = ['routePoints', 'intervals'];

/** After the start hour, only what the splits show is stored. */
const SPLIT_WEATHER = ['tempC', 'windMs', 'windFromDeg'];
const HOUR_COLUMNS = [...SPLIT_WEATHER, 'feelsC', 'precipMm', 'uvIndex', 'gustMs'];

/** Stored figures have two decimals, and anything but a number is unknown. */
export const roundForStorage = (value) => (Number.isFinite(value) ? Math.round(value * 100) / 100 : null);

const startOfUtcHour = (instant) => new Date(instant).setUTCMinutes(0, 0, 0);

/** Each hour leads with its minutes from the UTC hour in which the workout starts. */
function packWeather(hours, { start }) {
  return hours?.map((hour, index) => [
    Math.round((Date.parse(hour.hour) - startOfUtcHour(start)) / MINUTE_MS),
    ...(index === 0 ? HOUR_COLUMNS : SPLIT_WEATHER).map((name) => roundForStorage(hour[name])),
  ]);
}

function unpackWeather(hours, { start }, { hourColumns }) {
  return hours?.map(([minutes, ...values]) => ({
    hour: new Date(startOfUtcHour(start) + minutes * MINUTE_MS).toJSON(),
    ...Object.fromEntries(values.map((value, index) => [hourColumns[index], value])),
  }));
}

function packIntervals(outline) {
  if (!outline) return null;
  const { count, speedMs, powerW, size } = outline;
  return [count, speedMs, powerW, size?.amount ?? null, size?.unit ?? null];
}

function unpackIntervals(packed) {
  if (!packed) return null;
  const [count, speedMs, powerW, amount, unit] = packed;
  return { count, speedMs, powerW, size: unit && { amount, unit } };
}

const packRow = (workout, columns = NAMES) =>
  columns.map((name) => {
    const { pack, fallback } = COLUMNS[name];
    const value = workout[name] ?? fallback;
    return (pack ? pack(value, workout) : value) ?? null;
  });

/** @returns {WorkoutTable} */
const packTable = (workouts, columns) => ({
  columns,
  hourColumns: HOUR_COLUMNS,
  rows: workouts.map((workout) => packRow(workout, columns)),
});

/** All that is stored of each workout, for a month's row. */
export const packMonth = (workouts) => packTable(workouts, NAMES);

/** What a workout's own page needs, for the launch snapshot. */
export const packWorkouts = (workouts) =>
  packTable(
    workouts,
    NAMES.filter((name) => !MONTH_ONLY.includes(name)),
  );

/** @returns {StoredWorkout[]} */
export function unpackWorkouts(table) {
  const columns = NAMES.map((name) => ({ name, ...COLUMNS[name], at: table.columns.indexOf(name) }));
  return table.rows.map((row) => {
    const workout = {};
    for (const { name, at, fallback, unpack } of columns) {
      workout[name] = at < 0 ? fallback : ((unpack ? unpack(row[at], workout, table) : row[at]) ?? null);
    }
    return workout;
  });
}

/** Whether two workouts would be stored alike. */
export const isSameWorkout = (a, b) => JSON.stringify(packRow(a)) === JSON.stringify(packRow(b));

function hasValidColumns({ columns, rows }) {
  return Object.entries(COLUMNS).every(([name, column]) => {
    const at = columns.indexOf(name);
    return at < 0 ? 'fallback' in column : rows.every((row) => v.is(column.shape, row[at]));
  });
}

const names = v.array(v.string());

export const WorkoutTableShape = v.pipe(
  v.object({ columns: names, hourColumns: names, rows: v.array(v.custom(Array.isArray)) }),
  v.check(hasValidColumns),
);
