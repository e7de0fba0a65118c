import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { startOfDay } from 'date-fns/startOfDay';
import { subHours } from 'date-fns/subHours';
import { roundCoordinate } from '@/domain/measures';
import { withTimeout } from '@/lib/withTimeout';

/**
 * @typedef {object} SystemWeatherModule modules/system-weather
 * @property {(lat: number, lon: number, start: number, end: number) => Promise<object[]>} readHours The end is
 *   exclusive. An hour has WeatherHour's measures, its `start` as an instant and WeatherKit's `condition`
 * @property {() => Promise<import('../contracts').WeatherAttribution>} readAttribution
 */

export const WEATHER_TIMEOUT_MS = 15_000;
const MOST_HOURS_A_CALL = 240;
const THUNDER = ['thunderstorms', 'isolatedThunderstorms', 'scatteredThunderstorms', 'strongStorms'];

const callWithTimeout = (call) => withTimeout(call, WEATHER_TIMEOUT_MS);

const toWeatherHour = ({ start, condition, gustMs = null, ...measures }) => ({
  hour: new Date(start).toISOString(),
  ...measures,
  gustMs,
  thunder: THUNDER.includes(condition),
});

/**
 * @param {SystemWeatherModule} service
 * @returns {import('../contracts').WeatherSource}
 */
export function createSystemWeather(service, now) {
  let attribution = null;

  /** The hours that overlap a span. Asking from an hour earlier finds the one under way in any zone. */
  async function readHours(lat, lon, from, to) {
    const start = +subHours(from, 1);
    const end = Math.min(to, addHours(start, MOST_HOURS_A_CALL));
    // Every coordinate that leaves the app is rounded here.
    const answer = await callWithTimeout(
      service.readHours(roundCoordinate(lat), roundCoordinate(lon), start, end),
    );
    const hours = answer.filter((hour) => hour.start > start);
    if (hours.length === 0) throw new Error('The weather service has no such hours');
    return hours.map(toWeatherHour);
  }

  return {
    kind: 'system',
    historyStart: Date.UTC(2021, 7, 1, 1),
    history: (lat, lon, hourStart, hours) => readHours(lat, lon, hourStart, addHours(hourStart, hours)),
    forecast: (lat, lon) => readHours(lat, lon, now(), addDays(startOfDay(now()), 2)),
    getAttribution: async () => (attribution ??= await callWithTimeout(service.readAttribution())),
  };
}
