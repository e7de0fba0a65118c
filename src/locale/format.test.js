import { speak } from '@test/locales';
import { METRES_IN } from '@/domain/measures';

const plain = (text) => text.replace(/\s/g, ' ');

describe('pace', () => {
  test('299.6 s/km is 5:00, never 4:60', async () => {
    expect((await speak()).pace(299.6).value).toBe('5:00');
  });

  test('in miles', async () => {
    const format = await speak('en-US');
    expect(plain(format.tempo((6.63 * METRES_IN.mi) / (46 * 60 + 50), 'run').text)).toBe('7:04 /mi');
    expect(plain(format.tempo((6 * METRES_IN.mi) / 3600, 'run').text)).toBe('10:00 /mi');
    expect(plain(format.pace(240).text)).toBe('6:26 /mi');
  });

  test.each([0, NaN, null, undefined, Infinity])('with a speed of %s it is a dash', async (speed) => {
    const format = await speak();
    expect(format.tempo(speed, 'run')).toMatchObject({ value: '–', text: '–', spoken: 'unknown' });
    expect(format.tempo(speed, 'swim').text).toBe('–');
  });

  test('rides show speed, and swims the time per 100 m or yd', async () => {
    const metric = await speak();
    expect(plain(metric.tempo(30_000 / 3600, 'cycle').text)).toBe('30.0 km/h');
    expect(plain(metric.tempo(100 / 120, 'swim').text)).toBe('2:00 /100 m');
    expect(plain((await speak('en-US')).tempo(91.44 / 120, 'swim').text)).toBe('2:00 /100 yd');
  });

  test.each([
    ['en-IE', '4 minutes 58 per kilometre'],
    ['es-ES', '4 minutos 58 por kilómetro'],
    ['nl-NL', '4 minuten 58 per kilometer'],
    ['de-DE', '4 Minuten 58 pro Kilometer'],
    ['fr-FR', '4 minutes 58 au kilomètre'],
  ])('is spoken in words in %s', async (tag, spoken) => {
    expect((await speak(tag)).pace(298).spoken).toBe(spoken);
  });
});

test('miles bring feet, mph and inches of rain, while wind stays in m/s', async () => {
  const format = await speak('en-US');
  const figures = [
    format.distance(16_093.44),
    format.height(100),
    format.speed(4.4704),
    format.rain(12.7),
    format.wind(4),
  ];
  expect(figures.map(({ text }) => plain(text))).toEqual([
    '10.00 mi',
    '328 ft',
    '10.0 mph',
    '0.50 in',
    '4.0 m/s',
  ]);
});

test('a round distance drops only the zeros after its decimal mark', async () => {
  const format = await speak('de-DE');
  const values = [[800, 'm'], [10_000], [1500], [1050], [100_000]].map(
    (args) => format.roundDistance(...args).value,
  );
  expect(values).toEqual(['800', '10', '1,5', '1,05', '100']);
});

test('a temperature just under zero is 0°, and a frost has a true minus', async () => {
  const format = await speak();
  expect([-0.3, -4, null].map((celsius) => format.temperature(celsius).text)).toEqual(['0°', '−4°', '–']);
  expect((await speak('en-US')).temperature(31).text).toBe('88°');
});

test('durations', async () => {
  const format = await speak();
  expect([59.6, 3599.5, 15_264].map((seconds) => format.duration(seconds).text)).toEqual([
    '1:00',
    '1:00:00',
    '4:14:24',
  ]);
  expect(format.duration(3661).spoken).toBe('1 hour 1 minute 1 second');
});

test('compass points are the language’s own', async () => {
  expect((await speak('nl-NL')).compass(135).text).toBe('ZO');
  expect((await speak('fr-FR')).compass(270).text).toBe('O');
  expect((await speak('de-DE')).compass(359).text).toBe('N');
});

describe('dates', () => {
  const instant = Date.parse('2024-12-31T23:00Z');

  test('are in the workout’s own zone where it is known, else the device’s', async () => {
    const format = await speak('en-GB');
    expect(format.month(instant, 60)).toBe('January 2025');
    expect(format.month(instant, -300)).toBe('December 2024');
    expect(format.time(instant, 330)).toBe('04:30');
    expect(format.time(instant, null)).toBe('00:00');
  });

  test('have 1er in French, on the first of the month only', async () => {
    const format = await speak('fr-FR');
    const first = Date.UTC(2027, 0, 1);
    expect(plain(format.date(first, 0))).toBe('1er janv. 2027');
    expect(plain(format.day(first, 0))).toBe('vendredi 1er janvier');
    expect(plain(format.date(Date.UTC(2027, 0, 21), 0))).toBe('21 janv. 2027');
    expect(plain((await speak('nl-NL')).day(first, 0))).toBe('vrijdag 1 januari');
  });

  test('follow the region’s order and clock', async () => {
    const format = await speak('en-US');
    expect(format.date(instant, 0)).toBe('Dec 31, 2024');
    expect(plain(format.time(instant, 0))).toBe('11:00 PM');
  });
});

test.each([
  ['en-IE', '1500 m', '2:00 /100 m', '2.5 mm', '8.9 cm'],
  ['en-GB', '1500 m', '2:00 /100 m', '2.5 mm', '3.5 in'],
  ['en-US', '1640 yd', '1:50 /100 yd', '0.10 in', '3.5 in'],
])('%s has its own units for a swim, rain and oscillation', async (tag, ...expected) => {
  const format = await speak(tag);
  const figures = [
    format.distance(1500, 'swim'),
    format.tempo(100 / 120, 'swim'),
    format.rain(2.54),
    format.metric('vertOsc', 8.9, 'run'),
  ];
  expect(figures.map(({ text }) => text.replace(/\s/g, ' '))).toEqual(expected);
});

test.each([
  ['es-ES', true, 1, /^la 01:30$/],
  ['es-ES', true, 13, /^las 13:30$/],
  ['es-MX', false, 13, /^la 0?1:30 p/],
  ['es-MX', false, 12, /^las 12:30 p/],
  ['en-IE', true, 1, /^01:30$/],
])('in a sentence in %s (24 hours: %s), half past %d is %s', async (tag, uses24hourClock, hour, words) => {
  const format = await speak(tag, {}, { uses24hourClock });
  expect(plain(format.timeInSentence(new Date(2027, 0, 3, hour, 30).getTime()))).toMatch(words);
});
