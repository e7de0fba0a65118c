const RANGE = 36 ** 6;

function totalOf(column) {
  let total = 0;
  for (let index = 0; index < column.length; index++) total += column[index] || 0;
  return total;
}

/**
 * A short text that changes when a recording does, so that reading the same one again renews nothing.
 * @param {import('@/domain/workout/shapes').Recording} recording
 */
export function fingerprintOf({ sport, start, end, activeSeconds, distanceM, series, route, pauses, laps }) {
  const columns = [
    ...Object.values(series).map((each) => each?.v),
    route?.t,
    route?.lat,
    route?.lon,
    route?.alt,
  ];
  const totals = columns.map((column) => column && totalOf(column));
  const text = JSON.stringify([sport, start, end, activeSeconds, distanceM, pauses, laps, totals]);
  let print = 0;
  for (let index = 0; index < text.length; index++) print = (print * 131 + text.charCodeAt(index)) % RANGE;
  return print.toString(36);
}
