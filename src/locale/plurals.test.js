const COUNTS = [0, 1, 1.5, 2];
const MINUTES = {
  'en-IE': ['0 minutes', '1 minute', '1.5 minutes', '2 minutes'],
  'es-ES': ['0 minutos', '1 minuto', '1,5 minutos', '2 minutos'],
  'nl-NL': ['0 minuten', '1 minuut', '1,5 minuten', '2 minuten'],
  'de-DE': ['0 Minuten', '1 Minute', '1,5 Minuten', '2 Minuten'],
  'fr-FR': ['0 minute', '1 minute', '1,5 minute', '2 minutes'],
};

const { PluralRules } = Intl;

describe.each([
  ['with the engine’s plural rules', () => {}],
  ['on Hermes, which has none', () => delete Intl.PluralRules],
])('%s', (_, prepareEngine) => {
  let speak;
  beforeAll(() => {
    jest.resetModules();
    prepareEngine();
    ({ speak } = require('@test/locales'));
  });
  afterAll(() => Object.assign(Intl, { PluralRules }));

  test.each(Object.entries(MINUTES))('%s counts 0, 1, 1.5 and 2', async (tag, expected) => {
    const format = await speak(tag);
    expect(COUNTS.map((count) => format.amount(count, 'min', count % 1 ? 1 : 0).spoken)).toEqual(expected);
  });

  test('figures and typed values are the same', async () => {
    const { parseDistance } = require('./parse');
    const format = await speak('de-US');
    expect([299.6 / 1.609344, 240, NaN].map((pace) => format.pace(pace).value)).toEqual([
      '5:00',
      '6:26',
      '–',
    ]);
    expect(format.temperature(31).spoken).toBe('88 Grad Fahrenheit');
    expect(parseDistance('0,8', format.conventions, 'km')).toEqual({ value: 800 });
  });
});
