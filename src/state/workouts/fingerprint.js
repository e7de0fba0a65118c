import { hashText } from '@/lib/hashText';

function sumColumn(column) {
  let total = 0;
  for (let index = 0, count = column.length; index < count; index++) total += column[index] || 0;
  return total;
}

/**
 * A short text that changes when a recording does, so that reading the same one again renews nothing.
 * @param {import('@/domain/workout/shapes').Recording} recording
 */
export function fingerprintRecording({
  sport,
  start,
  end,
  activeSeconds,
  distanceM,
  series,
  route,
  pauses,
  laps,
}) {
  const columns = [
    ...Object.values(series).map((each) => each?.v),
    route?.t,
    route?.lat,
    route?.lon,
    route?.alt,
  ];
  const totals = columns.map((column) => column && sumColumn(column));
  return hashText(JSON.stringify([sport, start, end, activeSeconds, distanceM, pauses, laps, totals]));
}
