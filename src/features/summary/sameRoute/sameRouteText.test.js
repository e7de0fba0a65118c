import { speak } from '@test/locales';
import { t } from '@/locale/i18n';
import { wordSameRoute } from './sameRouteText';

test.each([
  ['en-IE', 9, 40, 'Ninth time on this route; 40 s faster than last time'],
  ['en-IE', 1, null, 'First of 3 times on this route'],
  ['en-IE', 11, 0, '11th time on this route; as fast as last time'],
  ['en-IE', 22, -125, '22nd time on this route; 2 min 5 s slower than last time'],
  ['en-IE', 103, 1, '103rd time on this route; 1 s faster than last time'],
  ['de-DE', 9, 40, 'Zum neunten Mal auf dieser Strecke, 40 s schneller als beim letzten Mal'],
  ['es-ES', 21, -5, '21.ª vez en esta ruta; 5 s más que la vez anterior'],
  ['nl-NL', 12, 0, '12e keer op deze route; even snel als de vorige keer'],
  ['fr-FR', 21, 40, '21e séance sur ce parcours : 40 s de moins que la précédente'],
])('in %s, time %i with a gain of %j s is "%s"', async (tag, nth, gainS, sentence) => {
  const text = wordSameRoute({ nth, gainS, others: [{}, {}] }, 'text', await speak(tag), t);
  expect(text.replaceAll('\u00a0', ' ')).toBe(sentence);
});
