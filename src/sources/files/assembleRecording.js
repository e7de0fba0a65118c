import { DAY_MS, MINUTE_MS } from '@/domain/measures';
import { mendTimes } from '@/domain/workout/analysis/1-times/mendTimes';
import { pullInStrayEnds } from '@/domain/workout/analysis/1-times/strayEnds';
import { lastItem, rescaleColumn, sortColumn } from '@/domain/workout/columns';
import { withSport } from './fileSports';

/** Route planners, and devices whose clock is not set, write the year 1, 1970 or 9999. */
const [EARLIEST, LATEST] = [Date.UTC(1980, 0), Date.UTC(2200, 0)];
/** A time this far from the middle of a workout is a clock error. */
const REACH_MS = 30 * DAY_MS;
/** In these columns, 0 means that the sensor gave nothing. */
const NEVER_ZERO = ['hr', 'stride', 'gct', 'vertOsc'];

const PLACE_COLUMNS = ['lat', 'lon', 'altitude', 'distance'];
const REMARKS = ['title', 'endsEarly', 'isAssisted', 'isUndated', 'poolLengthM'];

const isInstant = (time) => time >= EARLIEST && time <= LATEST;
const positiveOrNull = (value) => (value > 0 && value < Infinity ? value : null);

function findMiddleInstant({ points, start }) {
  for (const { time } of points) {
    const sorted = sortColumn(time);
    const first = sorted.findIndex(isInstant);
    if (first < 0) continue;
    let last = sorted.length - 1;
    while (!isInstant(sorted[last])) last--;
    return sorted[(first + last) >> 1];
  }
  return isInstant(start) ? start : NaN;
}

/** The rows of a table whose time lies in a span, with the first and last of those times. */
function keepRowsWithin(points, from, to) {
  const { time } = points;
  const sorted = sortColumn(time);
  const [first = Infinity, last = -Infinity] = [sorted[0], lastItem(sorted)];
  if (sorted.length === time.length && first >= from && last <= to) return { points, first, last };
  const keep = (column) => column.filter((_, i) => time[i] >= from && time[i] <= to);
  const columns = Object.entries(points).map(([name, column]) => [name, keep(column)]);
  return keepRowsWithin(Object.fromEntries(columns), -Infinity, Infinity);
}

/** Gives faulty times their right values. A row that echoes a fix at another time keeps only its sensors' readings. */
function mendTable(table) {
  const { points } = table;
  const { t = points.time, untimed = [], echoes = [] } = mendTimes({ ...points, t: points.time }, 1000) ?? {};
  for (const name of PLACE_COLUMNS.filter((each) => points[each]))
    for (const row of echoes) points[name][row] = NaN;
  const time = pullInStrayEnds(t, 1000);
  if (time === points.time) return { ...table, untimed, faulty: [] };
  const faulty = points.time.filter((instant, row) => Math.abs(instant - time[row]) > 2 * MINUTE_MS);
  return { ...keepRowsWithin({ ...points, time }, -Infinity, Infinity), untimed, faulty };
}

/** Sets "no reading" values to NaN in place. Returns whether any non-zero value is left. */
function blankInvalidValues(name, values) {
  const lowest = name === 'altitude' ? -1000 : NEVER_ZERO.includes(name) ? Number.MIN_VALUE : 0;
  let hasReading = false;
  for (let i = 0, count = values.length; i < count; i++) {
    const value = values[i];
    if (!(value >= lowest && value < Infinity)) values[i] = NaN;
    else if (value !== 0) hasReading = true;
  }
  return hasReading;
}

function assembleRoute(t, lat, lon) {
  let hasFix = false;
  for (let i = 0, count = t.length; i < count; i++) {
    const north = lat[i];
    const east = lon[i];
    // Devices without a fix write 0, 0.
    if (north >= -90 && north <= 90 && east >= -180 && east <= 180 && (north || east)) hasFix = true;
    else lat[i] = lon[i] = NaN;
  }
  return hasFix ? { t, lat, lon } : null;
}

function assembleLaps(laps, start, end) {
  const inOrder = laps
    .filter((lap) => lap.start >= start && lap.start <= end)
    .sort((a, b) => a.start - b.start);
  return inOrder.map((lap, index) => ({
    startS: (lap.start - start) / 1000,
    endS: (Math.min(inOrder[index + 1]?.start ?? end, lap.end >= lap.start ? lap.end : end) - start) / 1000,
    activeSeconds: positiveOrNull(lap.activeSeconds),
    distanceM: lap.distanceM === 0 ? 0 : positiveOrNull(lap.distanceM),
    rest: lap.rest,
    ...(lap.step && { step: lap.step }),
  }));
}

/**
 * @param {import('./activity').Activity} activity
 * @returns A recording that still lacks its ids, or null if nothing in the activity takes any time
 */
export function assembleRecording(activity) {
  const middle = findMiddleInstant(activity);
  const [from, to] = [middle - REACH_MS, middle + REACH_MS];
  const tables = activity.points.map((points) => mendTable(keepRowsWithin(points, from, to)));
  const isFaulty = (time) =>
    tables.some(({ faulty }) => faulty.some((each) => Math.abs(each - time) <= MINUTE_MS));
  // A stated time that was taken from a faulty point is as faulty, and an end is counted from its start.
  const stated = (isFaulty(activity.start) ? [] : [activity.start, activity.end]).filter(
    (time) => time >= from && time <= to && !isFaulty(time),
  );
  const start = Math.min(...stated, ...tables.map(({ first }) => first));
  const end = Math.max(...stated, ...tables.map(({ last }) => last));
  if (!(end > start)) return null;

  const toElapsedSeconds = (instant) => (instant - start) / 1000;
  const series = {};
  let route = null;
  for (const { points } of tables) {
    const { time, lat, lon, ...columns } = points;
    const t = rescaleColumn(time, start, 1000);
    if (lat && lon) route = assembleRoute(t, lat, lon);
    for (const [name, v] of Object.entries(columns)) if (blankInvalidValues(name, v)) series[name] = { t, v };
  }

  const untimed = tables.flatMap((table) => table.untimed).map((span) => span.map(toElapsedSeconds));
  const distanceM = positiveOrNull(activity.distanceM);
  const { sport, indoor, sourceName, fromWatch, utcOffsetMin, pauses = [], breaks = [] } = activity;
  const recording = {
    sport: null,
    indoor: indoor || (!route && Boolean(distanceM || series.distance)),
    sourceName,
    fromWatch,
    start,
    end,
    utcOffsetMin,
    activeSeconds: positiveOrNull(activity.activeSeconds),
    distanceM,
    avgHr: positiveOrNull(activity.avgHr),
    series,
    route,
    pauses: pauses
      .map(([pause, resume]) => [
        toElapsedSeconds(Math.max(pause, start)),
        toElapsedSeconds(Math.min(resume, end)),
      ])
      .filter(([pause, resume]) => resume > pause),
    breaks: breaks.filter((time) => time > start && time <= end).map(toElapsedSeconds),
    laps: assembleLaps(activity.laps, start, end),
    ...(untimed.length > 0 && { untimed }),
    ...Object.fromEntries(REMARKS.filter((name) => activity[name]).map((name) => [name, activity[name]])),
  };
  return withSport(recording, sport);
}
