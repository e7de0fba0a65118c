import { speak } from '@test/locales';
import { wordTotal } from './totalText';

test.each([
  ['en-IE', 'run', 27_449, 0, '27.4 km'],
  ['en-US', 'cycle', 16_093, 0, '10.0 mi'],
  ['de-DE', 'walk', 0, 0, '0 km'],
  ['en-IE', 'swim', 3000, 0, '3000 m'],
  ['en-IE', 'all', 9000, 12_000, '3 h 20 min'],
  ['en-IE', 'all', 9000, 7190, '2 h'],
  ['en-IE', 'other', 0, 0, '0 min'],
])('in %s, %s with %i m in %i s is %s', async (tag, sport, distanceM, activeSeconds, text) => {
  const total = wordTotal({ distanceM, activeSeconds }, sport, await speak(tag));
  expect(total.text.replaceAll('\u00a0', ' ')).toBe(text);
});
