/**
 * @typedef {object} Line One line of the list, at a known place, so that any year is a single jump away.
 * @property {string} key
 * @property {import('@/state/workouts/entries').Entry} entry For a heading, the first of its month
 * @property {boolean} isHeading
 * @property {boolean} [isFirst] Of its month
 * @property {boolean} [isLast]
 * @property {number} offset
 * @property {number} length
 */

/**
 * Each month's heading and then its workouts, newest first.
 * @param {{heading: number, row: number}} heights
 * @returns {Line[]}
 */
export function monthLines(entries, heights) {
  // Neighbours may not share a month: around its end, each workout goes by its own zone.
  const months = new Map();
  for (const entry of entries) {
    if (!months.has(entry.month)) months.set(entry.month, []);
    months.get(entry.month).push(entry);
  }

  const lines = [];
  let offset = 0;
  for (const month of [...months.keys()].sort().reverse()) {
    const ofMonth = months.get(month);
    lines.push({ key: month, entry: ofMonth[0], isHeading: true, offset, length: heights.heading });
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
