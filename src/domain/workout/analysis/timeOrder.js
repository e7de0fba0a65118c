import { lastItem, memoiseByRef } from '../columns';
import { mendTimes } from './1-times/mendTimes';

/** A sample that comes this long after the stated end, and after the sample before it, has a broken clock. */
const STRAY_S = 3600;

function isRising(t) {
  const count = t.length;
  let i = 1;
  for (let before = t[0]; i < count && t[i] > before; i++) before = t[i];
  return i === count && t[0] >= 0 && lastItem(t) < Infinity;
}

/** The rows that have a time since the start, earliest first; null if the column is like that already. */
function sortRows(t) {
  const count = t.length;
  let i = 0;
  for (let before = 0; i < count && t[i] >= before; i++) before = t[i];
  if (i === count && lastItem(t) !== Infinity) return null;
  return Array.from(t, (_, row) => row)
    .filter((row) => t[row] >= 0 && t[row] < Infinity)
    .sort((a, b) => t[a] - t[b] || a - b);
}

const pick = (column, rows) => Float64Array.from(rows, (row) => column[row] ?? NaN);

/** Sorting a route by faulty times would make a zigzag of it. */
function mendRoute(route) {
  const mended = mendTimes(route, 1);
  if (!mended) return { route, untimed: [] };
  const t = Float64Array.from(mended.t);
  for (const row of mended.echoes) t[row] = NaN;
  return { route: { ...route, t }, untimed: mended.untimed };
}

/**
 * A recording's series and route with their rows in time order, and without those that are empty, and the
 * stretches whose times are guessed.
 */
export function sortByTime(recording) {
  const isSound = memoiseByRef(isRising);
  const getOrder = memoiseByRef((t) => {
    const rows = isSound(t) ? null : sortRows(t);
    return { rows, t: rows ? pick(t, rows) : t };
  });
  const sortTable = (table) => {
    if (!table?.t?.length) return null;
    const { rows, t } = getOrder(table.t);
    if (!rows) return table;
    const columns = Object.entries(table).filter(([name, column]) => column && name !== 't');
    return t.length ? { t, ...Object.fromEntries(columns.map(([name, v]) => [name, pick(v, rows)])) } : null;
  };
  const series = Object.entries(recording.series ?? {}).map(([name, table]) => [name, sortTable(table)]);
  const needsMending = recording.route?.t && !isSound(recording.route.t);
  const { route, untimed } = needsMending
    ? mendRoute(recording.route)
    : { route: recording.route, untimed: [] };
  return {
    series: Object.fromEntries(series.filter(([, table]) => table)),
    route: sortTable(route),
    untimed: [...(recording.untimed ?? []), ...untimed],
  };
}

/** The seconds from start to end. Samples that run on past the stated end move it. */
export function measureSpan({ start, end }, tables) {
  let spanS = end > start && end < Infinity ? (end - start) / 1000 : 0;
  for (const { t } of tables) {
    let i = t.length;
    while (i > 0 && t[i - 1] > spanS) i--;
    for (; i < t.length && t[i] - spanS < STRAY_S; i++) spanS = t[i];
  }
  return spanS;
}
