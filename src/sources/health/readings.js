/**
 * @typedef {{start: number, end: number}} Span In epoch milliseconds
 * @typedef {Span & {value: number}} Reading A value at an instant, or an amount over a span
 * @typedef {import('@/domain/workout/shapes').Series} Series
 */

const OVERLAP_ALLOWED_MS = 1000;
/** Steps come in whole numbers every few seconds, which is too coarse a count for a rate. */
const RATE_WINDOW_MS = 10_000;

const sortReadings = (readings) => [...readings].sort((a, b) => a.start - b.start || a.end - b.end);

/** Seconds since a workout's start, held within the workout. */
export const toWorkoutSeconds = (workout, instant) =>
  (Math.min(Math.max(instant, workout.start), workout.end) - workout.start) / 1000;

const toSeries = (points) =>
  points.length > 0 ? { t: points.map(([t]) => t), v: points.map(([, v]) => v) } : null;

/** @returns {Series | null} */
export function buildLevelSeries(readings, workout) {
  const inside = readings.filter(({ start, end }) => end >= workout.start && start <= workout.end);
  return toSeries(sortReadings(inside).map(({ start, value }) => [toWorkoutSeconds(workout, start), value]));
}

/**
 * The amounts that lie mostly inside the workout, cut to it. One that overlaps an earlier one is left out:
 * some apps write a total beside its parts.
 */
function clipAmounts(readings, workout) {
  const amounts = [];
  let nextFrom = -Infinity;
  for (const reading of sortReadings(readings)) {
    const start = Math.max(reading.start, workout.start);
    const end = Math.min(reading.end, workout.end);
    const share =
      start === reading.start && end === reading.end ? 1 : (end - start) / (reading.end - reading.start);
    if (share < 0.5 || start < nextFrom) continue;
    amounts.push({ start, end, value: reading.value * share });
    nextFrom = end - Math.min(OVERLAP_ALLOWED_MS, (end - start) / 2);
  }
  return amounts;
}

/** @returns {Series | null} The running total, which stands still wherever no amount was counted */
export function buildCumulativeSeries(readings, workout) {
  const points = [];
  let total = 0;
  let reached = -Infinity;
  for (const { start, end, value } of clipAmounts(readings, workout)) {
    if (start > reached) points.push([toWorkoutSeconds(workout, start), total]);
    total += value;
    reached = Math.max(reached, end);
    points.push([toWorkoutSeconds(workout, reached), total]);
  }
  return toSeries(points);
}

/** @returns {Series | null} Counts as a rate a minute */
export function buildRateSeries(readings, workout) {
  const points = [];
  let count = 0;
  let countedMs = 0;
  for (const { start, end, value } of clipAmounts(readings, workout)) {
    if (end === start) continue;
    count += value;
    countedMs += end - start;
    if (countedMs < RATE_WINDOW_MS) continue;
    points.push([toWorkoutSeconds(workout, end), (count / countedMs) * 60_000]);
    count = countedMs = 0;
  }
  return toSeries(points);
}

/**
 * @param {{time: number, lat: number, lon: number, alt: number}[]} fixes
 * @returns {import('../contracts').RouteAnswer}
 */
export function buildRouteAnswer(fixes, workout) {
  // They keep the store's order, which the analysis needs to tell faulty times from right ones.
  const inside = fixes.filter(({ time }) => time >= workout.start && time <= workout.end);
  if (inside.length === 0) return { status: 'none' };
  const route = {
    t: inside.map(({ time }) => toWorkoutSeconds(workout, time)),
    lat: inside.map(({ lat }) => lat),
    lon: inside.map(({ lon }) => lon),
    alt: inside.map(({ alt }) => alt),
  };
  return { status: 'ready', route };
}

export const sumSeconds = (spans) => spans.reduce((sum, [fromS, toS]) => sum + toS - fromS, 0);
