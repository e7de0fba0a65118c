import * as fc from 'fast-check';
import { createSampleWeather } from './sampleWeather';

const NOW = Date.parse('2027-01-06T13:10:00+01:00');
const weather = (preset) => createSampleWeather({ now: () => NOW, preset });

test('the forecast runs from this hour through tomorrow', async () => {
  const hours = await weather().forecast(0, 0);
  expect(hours[0].hour).toBe('2027-01-06T12:00:00.000Z');
  expect(Date.parse(hours.at(-1).hour)).toBeGreaterThan(Date.parse('2027-01-08T00:00:00+01:00'));
});

test('the hot afternoon feels like 31 °C at 14:00', async () => {
  expect((await weather('hot-afternoon').forecast(0, 0))[1]).toMatchObject({ feelsC: 31, daylight: true });
});

test('the north wind blows from 0° at 4 m/s in every hour of a workout', async () => {
  const wind = { windFromDeg: 0, windMs: 4 };
  expect(await weather('north-wind').history(0, 0, NOW, 2)).toMatchObject([wind, wind]);
});

test('offline, both calls fail', async () => {
  await expect(weather('offline').forecast(0, 0)).rejects.toThrow();
  await expect(weather('offline').history(0, 0, NOW, 1)).rejects.toThrow();
});

test('every hour of any year is believable', () =>
  fc.assert(
    fc.asyncProperty(fc.integer({ min: Date.UTC(2021, 7), max: Date.UTC(2035, 0) }), async (instant) => {
      const [hour] = await weather().history(0, 0, instant, 1);
      expect(Math.abs(hour.feelsC - 12)).toBeLessThan(22);
      expect(hour.gustMs).toBeGreaterThan(hour.windMs);
      expect(hour.daylight || hour.uvIndex === 0).toBe(true);
    }),
  ));
