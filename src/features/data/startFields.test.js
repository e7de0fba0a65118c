import { parseStart, splitStart } from './startFields';

const NOW = Date.parse('2027-01-06T12:00+01:00');
const MAY = { day: '10', month: '5', year: '2026', hour: '8', minute: '05' };

test.each([
  [{}, { start: Date.parse('2026-05-10T08:05+02:00') }],
  [{ day: ' 01', year: '26', minute: '' }, { start: Date.parse('2026-05-01T08:00+02:00') }],
  [{ day: '29', month: '2' }, { problem: 'notADay' }],
  [{ month: '13' }, { problem: 'notADay' }],
  [{ day: '' }, { problem: 'notADay' }],
  [{ year: '1990' }, { problem: 'notADay' }],
  [{ hour: '24' }, { problem: 'notATime' }],
  [{ minute: 'x' }, { problem: 'notATime' }],
  [{ year: '2027' }, { problem: 'future' }],
])('%j gives %j', (typed, parsed) => expect(parseStart({ ...MAY, ...typed }, NOW)).toEqual(parsed));

test('untouched fields give the time that they were filled with', () => {
  expect(parseStart(splitStart(NOW), NOW)).toEqual({ start: NOW });
});
