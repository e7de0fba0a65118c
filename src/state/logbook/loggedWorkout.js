import * as v from 'valibot';
import { clamp, HOUR_MS } from '@/domain/measures';
import { bestEffortsOf } from '@/domain/records/bestEfforts';
import { RECORD_SPORTS } from '@/domain/records/distances';
import { analyse } from '@/domain/workout/analyse';
import { SPORTS } from '@/domain/workout/shapes';
import { packWorkout, storedFigure } from '@/storage/packedWorkout';
import { fingerprintOf } from './fingerprint';
import { sameJson } from './sameJson';

/**
 * @typedef {import('@/storage/packedWorkout').LoggedWorkout} LoggedWorkout
 * @typedef {import('@/domain/workout/shapes').WorkoutHeader} WorkoutHeader
 */

const MOST_WEATHER_HOURS = 240;

const within = (low, high, ...more) => v.pipe(v.number(), v.minValue(low), v.maxValue(high), ...more);
const instant = within(Date.parse('0001-01-01T00:00:00Z'), Date.UTC(9999, 0), v.transform(Math.round));
const total = v.fallback(v.nullable(within(0, Number.MAX_SAFE_INTEGER, v.transform(storedFigure))), null);

const Header = v.object({
  id: v.pipe(v.string(), v.nonEmpty()),
  sourceId: v.fallback(v.string(), ''),
  sourceName: v.fallback(v.string(), ''),
  sport: v.fallback(v.picklist(SPORTS), 'other'),
  indoor: v.fallback(v.boolean(), false),
  fromWatch: v.fallback(v.boolean(), false),
  start: instant,
  end: v.fallback(instant, -Infinity),
  utcOffsetMin: v.fallback(v.nullable(within(-1080, 1080)), null),
  activeSeconds: total,
  distanceM: total,
  avgHr: total,
});

/** @returns {WorkoutHeader | null} With nonsense made unknown; null without an id or a start to place it by */
export function soundHeader(listed) {
  const { success, output } = v.safeParse(Header, listed);
  return success ? { ...output, end: Math.max(output.start, output.end) } : null;
}

/** @returns {WorkoutHeader} As its source listed it, so that it can be read again */
export function headerOf(workout) {
  const [spanMs, activeSeconds, distanceM, avgHr] = workout.stated;
  return soundHeader({ ...workout, end: workout.start + spanMs, activeSeconds, distanceM, avgHr });
}

/** @returns {LoggedWorkout} All that is known of a workout whose samples could not be read */
export const unreadWorkout = (header) => ({
  ...header,
  activeSeconds: header.activeSeconds || (header.end - header.start) / 1000,
  distanceM: header.distanceM || null,
  avgHr: header.avgHr || null,
  elevationGainM: null,
  hasRoute: false,
  efforts: [],
  kept: false,
  unread: true,
  stamp: '',
  stated: [header.end - header.start, header.activeSeconds, header.distanceM, header.avgHr],
  weather: null,
});

/** @returns {{workout: LoggedWorkout, analysis: object}} */
export function digest(recording, kept) {
  const analysis = analyse(recording);
  const { summary, track } = analysis;
  const listed = unreadWorkout(soundHeader(recording));
  const efforts = RECORD_SPORTS.includes(summary.sport) ? bestEffortsOf(track) : [];
  const isSound = efforts.every(([seconds]) => seconds > 0 && seconds < Infinity);
  const workout = {
    ...listed,
    end: storedFigure(summary.end) ?? listed.end,
    activeSeconds: storedFigure(summary.activeSeconds) ?? listed.activeSeconds,
    distanceM: storedFigure(summary.distanceM),
    elevationGainM: storedFigure(summary.elevationGainM),
    avgHr: storedFigure(summary.avgHr),
    hasRoute: summary.hasRoute,
    efforts: isSound ? efforts.map(([seconds, offsetM]) => [storedFigure(seconds), Math.round(offsetM)]) : [],
    kept,
    unread: false,
    stamp: fingerprintOf(recording),
  };
  return { workout, analysis };
}

/** The whole hours, in UTC, that a workout touches. */
export function hoursSpanned({ start, end }) {
  const hourStart = Math.floor(start / HOUR_MS) * HOUR_MS;
  return { hourStart, count: clamp(Math.ceil((end - hourStart) / HOUR_MS), 1, MOST_WEATHER_HOURS) };
}

export const isListedAs = (workout, header) => sameJson(headerOf(workout), header);

const isPoorer = (fresh, known) =>
  fresh.unread ||
  (known.hasRoute && !fresh.hasRoute) ||
  (known.avgHr !== null && fresh.avgHr === null) ||
  (known.efforts.length > 0 && fresh.efforts.length === 0);

function renewal(fresh, known) {
  // A short read is no change: that is also how a withdrawn permission looks.
  if (isListedAs(known, headerOf(fresh)) && isPoorer(fresh, known)) return { ...known, unread: fresh.unread };
  return { ...fresh, weather: sameJson(hoursSpanned(fresh), hoursSpanned(known)) ? known.weather : null };
}

/**
 * What has to be saved after these workouts were read.
 * @param {LoggedWorkout[]} read
 * @param {Map<string, LoggedWorkout>} logged
 */
export const newsIn = (read, logged) =>
  read.flatMap((fresh) => {
    const known = logged.get(fresh.id);
    if (!known) return [fresh];
    const renewed = renewal(fresh, known);
    return sameJson(packWorkout(renewed), packWorkout(known)) ? [] : [renewed];
  });
