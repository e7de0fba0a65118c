import { createEmptyColumn } from '../activity';

/** @typedef {import('../activity').Points} Points */

/** Older foot-pod watches pack 12 bits of speed and 12 of distance, which wraps at 256 m, into three bytes. */
function unpackSpeedAndDistance(packed, points) {
  const speed = (points.speed ??= createEmptyColumn(packed.length));
  const distance = (points.distance ??= createEmptyColumn(packed.length));
  let sixteenths = 0;
  packed.forEach((bits, i) => {
    if (Number.isNaN(bits)) return;
    sixteenths += ((bits >> 12) - sixteenths) & 0xfff;
    speed[i] = (bits & 0xfff) / 100;
    distance[i] = sixteenths / 16;
  });
}

/** @returns {Points} A file's records, with the fields that only add to others worked in */
export function readRecordPoints({ packed, cadenceFraction, activity, ...points }) {
  const { cadence } = points;
  if (packed) unpackSpeedAndDistance(packed, points);
  if (cadence && cadenceFraction)
    for (let i = 0, count = cadence.length; i < count; i++) cadence[i] += cadenceFraction[i] || 0;
  return points;
}

/** @returns {Points} The rows between two instants */
export function pickRows(points, from, to) {
  if (from === -Infinity && to === Infinity) return points;
  const { time } = points;
  const rows = [];
  for (let i = 0, count = time.length; i < count; i++) if (time[i] >= from && time[i] <= to) rows.push(i);
  const [first = 0] = rows;
  const isOneStretch = rows.length === 0 || rows.at(-1) - first + 1 === rows.length;
  const pick = (column) =>
    isOneStretch ? column.slice(first, first + rows.length) : Float64Array.from(rows, (row) => column[row]);
  return Object.fromEntries(Object.entries(points).map(([name, column]) => [name, pick(column)]));
}

/** A leg of a multisport file. Some devices count the distance on through the legs, and others start each at 0. */
export function pickLegPoints(records, from, to) {
  const points = pickRows(records, from, to);
  if (!points.distance || from === -Infinity) return points;
  const distanceBefore = records.distance.reduce(
    (before, metres, i) => (records.time[i] < from && metres >= 0 ? metres : before),
    0,
  );
  const first = points.distance.find((metres) => metres >= 0);
  if (distanceBefore > 0 && first >= distanceBefore) points.distance = points.distance.map((m) => m - first);
  return points;
}

/** @returns {Points} A pool has no GPS: the distance grows by one length from each length's start to its end */
export function readLengthPoints(lengths, poolLengthM) {
  const rows = [];
  let [time, distance] = [0, 0];
  for (const { start, timerS, elapsedS, isActive, cadence } of lengths) {
    const seconds = timerS ?? elapsedS;
    if (isActive === false || !(seconds > 0)) continue;
    const swum = { speed: poolLengthM / seconds, cadence };
    // Starts are whole seconds, so a length can seem to start before the last one ended.
    time = Math.max(time, start);
    rows.push({ ...swum, time, distance });
    time = Math.max(time, start + Math.round(seconds * 1000));
    distance += poolLengthM;
    rows.push({ ...swum, time, distance });
  }
  const toColumn = (name) => [name, Float64Array.from(rows, (row) => row[name] ?? NaN)];
  return Object.fromEntries(['time', 'distance', 'speed', 'cadence'].map(toColumn));
}
