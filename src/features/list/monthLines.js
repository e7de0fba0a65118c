import { bisectRight } from 'd3-array';

/** @typedef {import('@/domain/log/totals').Month} Month */

export const isMonth = (line) => line?.workouts !== undefined;

/**
 * The list's lines, each month followed by its workouts, and where each lies. So the list can jump to any year
 * unmeasured.
 * @param {Month[]} months
 * @param {{heading: number, row: number}} heights
 */
export function layOutMonths(months, { heading, row }) {
  const [indexes, offsets] = [[], []];
  let [index, offset] = [0, 0];
  for (const { count } of months) {
    indexes.push(index);
    offsets.push(offset);
    index += 1 + count;
    offset += heading + count * row;
  }

  return {
    lines: [].concat(...months.flatMap((month) => [month, month.workouts])),
    measureLine(lineIndex) {
      const at = bisectRight(indexes, lineIndex) - 1;
      const rowsAbove = lineIndex - indexes[at] - 1;
      return rowsAbove < 0
        ? { offset: offsets[at], length: heading }
        : { offset: offsets[at] + heading + rowsAbove * row, length: row };
    },
    getMonthOffset: (number) => offsets[months.findIndex((month) => month.number === number)],
    /** @returns {Month | undefined} None above the first heading */
    findMonthAt: (y) => months[bisectRight(offsets, y) - 1],
  };
}
