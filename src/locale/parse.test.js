import fc from 'fast-check';
import { speak } from '@test/locales';
import { parseDecimal, parseDistance, parseDuration, parsePace, parseSpeed } from './parse';

const TAGS = [
  'en-IE',
  'en-US',
  'en-GB',
  'es-ES',
  'es-MX',
  'nl-NL',
  'nl-BE',
  'de-DE',
  'de-CH',
  'de-US',
  'fr-FR',
  'fr-CA',
];
const between = (min, max) => fc.double({ min, max, noNaN: true });

describe.each(TAGS)('in %s', (tag) => {
  test('"0,8" and "0.8" km are 800 m', async () => {
    const { conventions } = await speak(tag);
    for (const typed of ['0,8', '0.8', ' ,8 '])
      expect(parseDistance(typed, conventions, 'km')).toEqual({ value: 800 });
  });

  test('whatever is formatted parses back to the same figure', async () => {
    const format = await speak(tag);
    const pairs = [
      [between(0, 2e6), format.distance, parseDistance],
      [between(0, 2e6), (metres) => format.roundDistance(metres, undefined, 3), parseDistance],
      [between(0, 30), format.speed, parseSpeed],
      [between(60, 4000), format.pace, parsePace],
      [between(0, 90_000), format.duration, parseDuration],
    ];
    for (const [values, write, read] of pairs) {
      fc.assert(
        fc.property(values, (value) => {
          const shown = write(value).value;
          expect(write(read(shown, format.conventions).value).value).toBe(shown);
        }),
      );
    }
  });
});

test.each([
  ['1,200', '.', { problem: 'ambiguous' }],
  ['1.200', ',', { problem: 'ambiguous' }],
  ['1.609', '.', { value: 1.609 }],
  ['0,800', '.', { value: 0.8 }],
  ['1 200', ',', { value: 1200 }],
  ['1’200', '.', { value: 1200 }],
  ['  ', '.', { problem: 'empty' }],
  ['-3', '.', { problem: 'notANumber' }],
  ['1e3', '.', { problem: 'notANumber' }],
  ['1.2.3', '.', { problem: 'notANumber' }],
])('%j where the decimal mark is %j', (typed, decimalMark, parsed) => {
  expect(parseDecimal(typed, { decimalMark })).toEqual(parsed);
});

test.each([
  ['15', { value: 900 }],
  ['3:50', { value: 230 }],
  ['1:05:00', { value: 3900 }],
  ['4:60', { problem: 'notATime' }],
  ['4.5', { problem: 'notATime' }],
])('the time %j', (typed, parsed) => {
  expect(parseDuration(typed)).toEqual(parsed);
});
