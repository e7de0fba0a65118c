import { HOUR_MS } from '@/domain/measures';
import { createSystemWeather, WEATHER_TIMEOUT_MS } from './systemWeather';

const MEASURES = {
  tempC: 14,
  feelsC: 12,
  precipMm: 0.4,
  rainChance: 0.35,
  uvIndex: 2,
  windMs: 4,
  windFromDeg: 0,
  daylight: true,
};
const NOON = Date.parse('2027-01-06T12:00:00Z');

/** Answers as WeatherKit does: the hours that start in the span, whose end is exclusive. */
function weatherAt(now, more) {
  const service = {
    readHours: jest.fn(async (lat, lon, start, end) => {
      const first = Math.ceil(start / HOUR_MS);
      return Array.from({ length: Math.ceil(end / HOUR_MS) - first }, (_, index) => ({
        start: (first + index) * HOUR_MS,
        condition: 'cloudy',
        ...MEASURES,
        ...more,
      }));
    }),
    readAttribution: jest.fn(async () => ({ markUrl: 'mark', legalUrl: 'legal' })),
  };
  return { service, weather: createSystemWeather(service, () => now) };
}

test('history gives the hours asked for, and an absent gust is null', async () => {
  const hours = await weatherAt(NOON).weather.history(52, 5, NOON, 2);
  expect(hours).toEqual([
    { hour: '2027-01-06T12:00:00.000Z', ...MEASURES, gustMs: null, thunder: false },
    { hour: '2027-01-06T13:00:00.000Z', ...MEASURES, gustMs: null, thunder: false },
  ]);
});

test('gusts and thunder come through', async () => {
  const { weather } = weatherAt(NOON, { gustMs: 16, condition: 'scatteredThunderstorms' });
  expect(await weather.history(52, 5, NOON, 1)).toMatchObject([{ gustMs: 16, thunder: true }]);
});

test('coordinates are rounded before they leave the app', async () => {
  const { service, weather } = weatherAt(NOON);
  await weather.history(52.06789, -5.33412, NOON, 1);
  await weather.forecast(52.06789, -5.33412);
  expect(service.readHours.mock.calls.map((call) => call.slice(0, 2))).toEqual([
    [52.07, -5.33],
    [52.07, -5.33],
  ]);
});

test('the forecast runs from the hour under way through tomorrow, also if that has 25 hours', async () => {
  const hours = await weatherAt(Date.parse('2026-10-24T23:40:00+02:00')).weather.forecast(52, 5);
  expect(hours[0].hour).toBe('2026-10-24T21:00:00.000Z');
  expect(hours).toHaveLength(26);
});

test('no call asks for more than the service gives at once', async () => {
  const { service, weather } = weatherAt(NOON);
  await weather.history(52, 5, NOON, 1000);
  const [, , start, end] = service.readHours.mock.calls[0];
  expect(end - start).toBe(240 * HOUR_MS);
});

test('an empty answer is a failure, so that it is not kept as the weather', async () => {
  const { service, weather } = weatherAt(NOON);
  service.readHours.mockResolvedValue([]);
  await expect(weather.history(52, 5, NOON, 1)).rejects.toThrow('no such hours');
});

test('a call that hangs times out', async () => {
  jest.useFakeTimers();
  const { service, weather } = weatherAt(NOON);
  service.readHours.mockReturnValue(new Promise(() => {}));
  const forecast = weather.forecast(52, 5);
  jest.advanceTimersByTime(WEATHER_TIMEOUT_MS);
  await expect(forecast).rejects.toThrow('No answer');
  jest.useRealTimers();
});

test('the attribution is asked for until it has been had', async () => {
  const { service, weather } = weatherAt(NOON);
  service.readAttribution.mockRejectedValueOnce(new Error('Offline'));
  await expect(weather.getAttribution()).rejects.toThrow('Offline');
  await weather.getAttribution();
  expect(await weather.getAttribution()).toEqual({ markUrl: 'mark', legalUrl: 'legal' });
  expect(service.readAttribution).toHaveBeenCalledTimes(2);
});
