import { isMonth, layOutMonths } from './monthLines';

const month = (number, ids) => ({ number, count: ids.length, workouts: ids.map((id) => ({ id })) });
const layout = layOutMonths([month(9, ['a']), month(7, ['b', 'c'])], { heading: 50, row: 60 });

test('each month is followed by its workouts, at known offsets', () => {
  expect(
    layout.lines.map((line, index) => [isMonth(line) ? line.number : line.id, layout.measureLine(index)]),
  ).toEqual([
    [9, { offset: 0, length: 50 }],
    ['a', { offset: 50, length: 60 }],
    [7, { offset: 110, length: 50 }],
    ['b', { offset: 160, length: 60 }],
    ['c', { offset: 220, length: 60 }],
  ]);
  expect(layout.getMonthOffset(7)).toBe(110);
});

test('a month lasts from its heading to the next', () => {
  expect([-1, 0, 109, 110, 999].map((y) => layout.findMonthAt(y)?.number)).toEqual([undefined, 9, 9, 7, 7]);
});
