import * as v from 'valibot';
import { SPORTS } from '@/domain/sports';
import { sameJson } from '@/lib/sameJson';
import { roundForStorage } from '@/storage/workoutTable';

/** @typedef {import('@/domain/workout/shapes').WorkoutHeader} WorkoutHeader */

const within = (low, high, ...more) => v.pipe(v.number(), v.minValue(low), v.maxValue(high), ...more);
const instant = within(Date.parse('0001-01-01T00:00:00Z'), Date.UTC(9999, 0), v.transform(Math.round));
const total = v.fallback(v.nullable(within(0, Number.MAX_SAFE_INTEGER, v.transform(roundForStorage))), null);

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

export const isListedAs = (workout, header) => sameJson(restoreHeader(workout), header);

/** A listing that has only lost a total, as when its distance cannot be read, still states the known one. */
export function withKnownTotals(header, known) {
  if (!known) return header;
  const { distanceM, avgHr } = restoreHeader(known);
  const filled = { ...header, distanceM: header.distanceM ?? distanceM, avgHr: header.avgHr ?? avgHr };
  return isListedAs(known, filled) ? filled : header;
}
