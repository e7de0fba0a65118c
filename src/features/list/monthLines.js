import { UTCDateMini } from '@date-fns/utc/date/mini';
import { startOfMonth } from 'date-fns/startOfMonth';
import { wallClock } from '@/domain/measures';

/**
 * @typedef {object} Line A heading or a row. Its offset is known, so the list can jump to any year unmeasured.
 * @property {string} key
 * @property {import('@/state/workouts/entries').Entry} entry For a heading, the first of its month
 * @property {boolean} isHeading
 * @property {boolean} [isFirst] Of its month
 * @property {boolean} [isLast]
 * @property {number} offset
 * @property {number} length
 */

/** The start of a workout's month, by the clock where it took place and not the device's. */
const getMonthStart = ({ start, utcOffsetMin }) =>
  startOfMonth(new UTCDateMini(+wallClock(start, utcOffsetMin))).getTime();

/**
 * Each month's heading and then its workouts, newest first.
 * @param {{heading: number, row: number}} heights
 * @returns {Line[]}
 */
export function buildMonthLines(entries, heights) {
  // A map, because workouts from different zones can interleave around the end of a month.
  const months = new Map();
  for (const entry of entries) {
    const month = getMonthStart(entry);
    if (!months.has(month)) months.set(month, []);
    months.get(month).push(entry);
  }

  const lines = [];
  let offset = 0;
  for (const month of [...months.keys()].sort((a, b) => b - a)) {
    const ofMonth = months.get(month);
    lines.push({
      key: `month-${month}`,
      entry: ofMonth[0],
      isHeading: true,
      offset,
      length: heights.heading,
    });
    offset += heights.heading;
    ofMonth.forEach((entry, index) => {
      const isLast = index === ofMonth.length - 1;
      lines.push({
        key: entry.id,
        entry,
        isHeading: false,
        isFirst: index === 0,
        isLast,
        offset,
        length: heights.row,
      });
      offset += heights.row;
    });
  }
  return lines;
}
