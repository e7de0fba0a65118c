import { speak } from '@test/locales';
import { toAmericanSpelling } from './americanSpelling';
import { currentFormat, i18n, t } from './i18n';

describe('spelling', () => {
  test('follows the region, also when it changes', async () => {
    await speak('en-US');
    expect(t('list:favourites')).toBe('Favorites');
    expect(currentFormat().roundDistance(800, 'm').spoken).toBe('800 meters');
    await speak('en-GB');
    expect(t('list:favourites')).toBe('Favourites');
    expect(currentFormat().roundDistance(800, 'm').spoken).toBe('800 metres');
  });

  test('leaves keys, placeholders and other words alone', () => {
    expect(toAmericanSpelling({ metres: '{{metres}} kilometres, metric, four' })).toEqual({
      metres: '{{metres}} kilometers, metric, four',
    });
  });
});

describe('a user’s text in a sentence', () => {
  const word = (name) => t('test:sentence', { name });

  beforeAll(async () => {
    await speak('en-GB');
    i18n.addResourceBundle('en', 'test', { sentence: '{{name}} was sent' });
  });

  test.each([
    ['<b>Tom & Jo’s</b> {{name}} $t(common:close)', '<b>Tom & Jo’s</b> {{name}} $t(common:close) was sent'],
    ['Watch\r\n\n of Ann', 'Watch of Ann was sent'],
    ['Tempo\u202e', 'Tempo was sent'],
    ['ריצה 5', '\u2068ריצה 5\u2069 was sent'],
    ['\u2069\u200fTempo', '\u2068\u200fTempo\u2069 was sent'],
  ])('%j keeps to its own place', (name, sentence) => expect(word(name)).toBe(sentence));
});
