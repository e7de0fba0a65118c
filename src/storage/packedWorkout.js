import * as v from 'valibot';
import { MINUTE_MS } from '@/domain/measures';
import { DISTANCE_KEYS } from '@/domain/records/distances';
import { SPORTS } from '@/domain/sports';

/**
 * @typedef {object} Logged What the logbook knows of a workout, beside its Summary.
 * @property {import('@/domain/records/bestEfforts').Effort[]} efforts
 * @property {boolean} kept It comes from a kept file, not from the health store
 * @property {boolean} unread Its samples could not be read, and will be asked for again
 * @property {boolean} partial One of its series could not be read, and will be asked for again
 * @property {string} stamp A fingerprint of its recording; a page is good for one stamp
 * @property {(number | null)[]} stated The source's own span in ms, active seconds, distance and heart rate
 * @property {SplitHour[] | null} weather The start hour in full, then the later hours that it spans
 *
 * @typedef {import('@/domain/workout/shapes').Summary & Logged} LoggedWorkout
 * @typedef {Partial<import('@/domain/score/shapes').WeatherHour>} SplitHour
 */

const amount = v.nullable(v.number());

/** A row holds each workout as a list of these values, in this order. The order is part of the stored format. */
const COLUMNS = {
  id: v.string(),
  sourceId: v.string(),
  sourceName: v.string(),
  sport: v.picklist(SPORTS),
  start: v.pipe(v.number(), v.safeInteger()),
  end: v.number(),
  utcOffsetMin: amount,
  activeSeconds: v.number(),
  distanceM: amount,
  elevationGainM: amount,
  avgHr: amount,
  stamp: v.string(),
  stated: v.array(amount),
  efforts: v.pipe(v.array(v.tuple([v.number(), v.number()])), v.maxLength(DISTANCE_KEYS.length)),
};
const COLUMN_NAMES = Object.keys(COLUMNS);

/** Then one number, with a bit for each of these, from the lowest. */
const FLAGS = ['indoor', 'fromWatch', 'hasRoute', 'kept', 'unread', 'partial'];

/** Then the weather, if it is known: each hour's minutes from the start's UTC hour, and these values. */
const SPLIT_WEATHER = ['tempC', 'windMs', 'windFromDeg'];
const CARD_WEATHER = [...SPLIT_WEATHER, 'feelsC', 'precipMm', 'uvIndex', 'gustMs'];

export const PackedWorkout = v.tuple([
  ...Object.values(COLUMNS),
  v.number(),
  v.nullable(v.array(v.tupleWithRest([v.number()], amount))),
]);

/** Stored figures have two decimals, and anything but a number is unknown. */
export const storedFigure = (value) => (Number.isFinite(value) ? Math.round(value * 100) / 100 : null);
const weatherFields = (index) => (index === 0 ? CARD_WEATHER : SPLIT_WEATHER);
const utcHourOf = (instant) => new Date(instant).setUTCMinutes(0, 0, 0);

/** @param {LoggedWorkout} workout */
export function packWorkout(workout) {
  const hours = workout.weather?.map((hour, index) => [
    Math.round((Date.parse(hour.hour) - utcHourOf(workout.start)) / MINUTE_MS),
    ...weatherFields(index).map((field) => storedFigure(hour[field])),
  ]);
  return [
    ...COLUMN_NAMES.map((name) => workout[name]),
    FLAGS.reduce((bits, flag, bit) => (workout[flag] ? bits | (1 << bit) : bits), 0),
    hours ?? null,
  ];
}

/** @returns {LoggedWorkout} */
export function unpackWorkout(packed) {
  const workout = {};
  COLUMN_NAMES.forEach((name, column) => (workout[name] = packed[column]));
  const [bits, hours] = packed.slice(COLUMN_NAMES.length);
  FLAGS.forEach((flag, bit) => (workout[flag] = (bits & (1 << bit)) !== 0));
  workout.weather =
    hours &&
    hours.map(([minutes, ...values], index) => ({
      hour: new Date(utcHourOf(workout.start) + minutes * MINUTE_MS).toJSON(),
      ...Object.fromEntries(weatherFields(index).map((field, at) => [field, values[at] ?? null])),
    }));
  return workout;
}
