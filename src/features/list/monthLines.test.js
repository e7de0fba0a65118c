import { buildMonthLines } from './monthLines';

const HEIGHTS = { heading: 50, row: 60 };
const workout = (id, time, utcOffsetMin) => ({ id, start: Date.parse(time), utcOffsetMin });
const outline = (entries) =>
  buildMonthLines(entries, HEIGHTS).map(({ isHeading, entry, offset }) => [
    isHeading ? 'month' : entry.id,
    offset,
  ]);

test('a workout is under the month of its own clock, also where zones interleave', () => {
  expect(
    outline([
      workout('new-york', '2025-01-01T03:00Z', -300),
      workout('tokyo', '2024-12-31T22:00Z', 540),
      workout('london', '2024-12-31T21:00Z', 0),
    ]),
  ).toEqual([
    ['month', 0],
    ['tokyo', 50],
    ['month', 110],
    ['new-york', 160],
    ['london', 220],
  ]);
});

test('a workout without a zone goes by the device’s, and the same month of another year is apart', () => {
  expect(
    outline([
      workout('noon', '2025-07-01T10:00Z', 0),
      workout('past-midnight', '2025-06-30T22:30Z', null),
      workout('last-year', '2024-07-15T10:00Z', 0),
    ]).map(([name]) => name),
  ).toEqual(['month', 'noon', 'past-midnight', 'month', 'last-year']);
});
