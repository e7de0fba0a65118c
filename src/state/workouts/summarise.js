import * as v from 'valibot';
import { clamp, HOUR_MS } from '@/domain/measures';
import { findBestEfforts } from '@/domain/records/bestEfforts';
import { RECORD_SPORTS, SPORTS } from '@/domain/sports';
import { analyse } from '@/domain/workout/analysis/analyse';
import { getAppName } from '@/sources/health/appNames';
import { packWorkout, storedFigure, unpackWorkout } from '@/storage/packedWorkout';
import { fingerprintRecording } from './fingerprint';
import { sameJson } from '@/lib/sameJson';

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
export function parseHeader(listed) {
  const { success, output } = v.safeParse(Header, listed);
  return success ? { ...output, end: Math.max(output.start, output.end) } : null;
}

/** @returns {WorkoutHeader} As its source listed it, so that it can be read again */
export function restoreHeader(workout) {
  const [spanMs, activeSeconds, distanceM, avgHr] = workout.stated;
  return parseHeader({ ...workout, end: workout.start + spanMs, activeSeconds, distanceM, avgHr });
}

/** @returns {LoggedWorkout} Release 1.0.0 stored an Android app's package as its name */
export function unpackLogged(packed) {
  const workout = unpackWorkout(packed);
  if (workout.sourceName === workout.sourceId) workout.sourceName = getAppName(workout.sourceId);
  return workout;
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
  partial: false,
  stamp: '',
  stated: [header.end - header.start, header.activeSeconds, header.distanceM, header.avgHr],
  weather: null,
});

/** @returns {{workout: LoggedWorkout, analysis: object}} */
export function summarise(recording, kept) {
  const analysis = analyse(recording);
  const { summary, track } = analysis;
  const listed = unreadWorkout(parseHeader(recording));
  const efforts = RECORD_SPORTS.includes(summary.sport) ? findBestEfforts(track) : [];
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
    partial: recording.partial === true,
    stamp: fingerprintRecording(recording),
  };
  return { workout, analysis };
}

/** The whole hours, in UTC, that a workout touches. */
export function hoursSpanned({ start, end }) {
  const hourStart = Math.floor(start / HOUR_MS) * HOUR_MS;
  return { hourStart, count: clamp(Math.ceil((end - hourStart) / HOUR_MS), 1, MOST_WEATHER_HOURS) };
}

export const isListedAs = (workout, header) => sameJson(restoreHeader(workout), header);

/** A listing that has only lost a total, as when its distance cannot be read, still states the known one. */
export function withKnownTotals(header, known) {
  if (!known) return header;
  const { distanceM, avgHr } = restoreHeader(known);
  const filled = { ...header, distanceM: header.distanceM ?? distanceM, avgHr: header.avgHr ?? avgHr };
  return isListedAs(known, filled) ? filled : header;
}

const lacksPartOf = (workout, other) =>
  (other.hasRoute && !workout.hasRoute) ||
  (other.avgHr !== null && workout.avgHr === null) ||
  (other.efforts.length > 0 && workout.efforts.length === 0);

/** A summary does not show every series, so a partial read counts as poorer unless it clearly adds something. */
const isPoorer = (fresh, known) =>
  fresh.unread ||
  lacksPartOf(fresh, known) ||
  (fresh.partial && known.stamp !== '' && !lacksPartOf(known, fresh));

function renewal(fresh, known) {
  // A short read is no change: that is also how a withdrawn permission looks.
  if (isListedAs(known, restoreHeader(fresh)) && isPoorer(fresh, known)) {
    return { ...known, unread: fresh.unread, partial: fresh.partial };
  }
  return { ...fresh, weather: sameJson(hoursSpanned(fresh), hoursSpanned(known)) ? known.weather : null };
}

/**
 * What has to be saved after these workouts were read.
 * @param {LoggedWorkout[]} read
 * @param {Map<string, LoggedWorkout>} logged
 */
export const changedWorkouts = (read, logged) =>
  read.flatMap((fresh) => {
    const known = logged.get(fresh.id);
    if (!known) return [fresh];
    const renewed = renewal(fresh, known);
    return sameJson(packWorkout(renewed), packWorkout(known)) ? [] : [renewed];
  });
