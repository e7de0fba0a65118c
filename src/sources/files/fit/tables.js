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
  let [first, last, count] = [0, -1, 0];
  for (let i = 0, rows = time.length; i < rows; i++) {
    const instant = time[i];
    if (!(instant >= from && instant <= to)) continue;
    if (count++ === 0) first = i;
    last = i;
  }
  const pick = (column) =>
    last - first + 1 === count
      ? column.slice(first, last + 1)
      : column.filter((_, i) => time[i] >= from && time[i] <= to);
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
    const speed = poolLengthM / seconds;
    // Starts are whole seconds, so a length can seem to start before the last one ended.
    time = Math.max(time, start);
    rows.push({ time, distance, speed, cadence });
    time = Math.max(time, start + Math.round(seconds * 1000));
    distance += poolLengthM;
    rows.push({ time, distance, speed, cadence });
  }
  const toColumn = (name) => [name, new Float64Array(rows.map((row) => row[name] ?? NaN))];
  return Object.fromEntries(['time', 'distance', 'speed', 'cadence'].map(toColumn));
}
