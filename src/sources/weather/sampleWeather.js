import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';
import { clamp, DAY_MS, wallClock } from '@/domain/measures';

const FORECAST_HOURS = 50;
const WARMEST_HOUR = 14;
const SOLAR_NOON = 13;
const SHOWER_HOURS = 2.5;

/** Days cycle through these, so that any two in a row differ. `warmth` is added to the season's. */
const KINDS_OF_DAY = [
  { warmth: 0, clear: 0.5, windMs: 5.5, fromDeg: 230, rain: 0.75, rainAt: 18 },
  { warmth: 4, clear: 1, windMs: 4.5, fromDeg: 140, rain: 0.1, rainAt: 20 },
  { warmth: -1, clear: 0.6, windMs: 8.5, fromDeg: 280, rain: 0.45, rainAt: 9 },
  { warmth: 2, clear: 0.7, windMs: 4, fromDeg: 200, rain: 0.95, rainAt: 16, thundery: true },
  { warmth: -2, clear: 0.8, windMs: 6.5, fromDeg: 20, rain: 0.6, rainAt: 12 },
];

const HOT_DAY = {
  highC: 29,
  swingC: 14,
  uv: 8,
  lightHours: 17.5,
  windMs: 3,
  fromDeg: 225,
  rain: 0.6,
  rainAt: 23,
};

const roundToTenths = (value) => Math.round(value * 10) / 10;

/** A day in a temperate, northern place. */
function generateDay(clock) {
  const kind = KINDS_OF_DAY[Math.floor(clock / DAY_MS) % KINDS_OF_DAY.length];
  const summer = (1 - Math.cos((clock.getUTCMonth() * Math.PI) / 6)) / 2;
  return {
    ...kind,
    highC: 11 + 13 * summer + kind.warmth,
    swingC: 4 + 5 * kind.clear,
    uv: (1.5 + 6.5 * summer) * kind.clear,
    lightHours: 8.5 + 7.5 * summer,
  };
}

/** @returns {import('@/domain/score/shapes').WeatherHour} */
function generateHour(instant, dayOf) {
  const clock = wallClock(instant);
  const day = dayOf(clock);
  const hour = clock.getUTCHours();
  const afternoon = (1 + Math.cos(((hour - WARMEST_HOUR) * Math.PI) / 12)) / 2;
  const sunHeight = Math.cos(Math.PI * clamp((hour + 0.5 - SOLAR_NOON) / day.lightHours, -1, 1));
  const rainChance = day.rain * Math.exp(-(((hour - day.rainAt) / SHOWER_HOURS) ** 2));
  const tempC = day.highC - day.swingC * (1 - afternoon);
  const windMs = day.windMs * (0.45 + 0.55 * afternoon);
  const windChill = Math.max(0, 20 - tempC) * windMs * 0.04;
  const mugginess = Math.max(0, tempC - 21) / 4;
  return {
    hour: new Date(instant).toISOString(),
    tempC: roundToTenths(tempC),
    feelsC: roundToTenths(tempC - windChill + mugginess),
    precipMm: roundToTenths(Math.max(0, rainChance - 0.5) * 4),
    rainChance: Math.round(rainChance * 20) / 20,
    uvIndex: Math.round(day.uv * Math.max(0, sunHeight) ** 3),
    windMs: roundToTenths(windMs),
    gustMs: roundToTenths(windMs * 1.7),
    windFromDeg: (day.fromDeg + hour) % 360,
    daylight: sunHeight > 0,
    thunder: Boolean(day.thundery) && tempC > 15 && rainChance > 0.7,
  };
}

const generateHours = (start, count, dayOf) =>
  Array.from({ length: count }, (_, index) => generateHour(+addHours(start, index), dayOf));

/**
 * Generated days in the device's zone, the same for every place.
 * @param {object} options
 * @param {() => number} options.now
 * @param {'usual' | 'north-wind' | 'hot-afternoon' | 'offline'} [options.preset] 'north-wind' has blown from 0°
 *   at 4 m/s through all history; 'hot-afternoon' forecasts 31 °C felt at 14:00; with 'offline', calls fail
 * @returns {import('@/sources/contracts').WeatherSource}
 */
export function createSampleWeather({ now, preset = 'usual' }) {
  function reach() {
    if (preset === 'offline') throw new Error('The weather service cannot be reached');
  }

  return {
    kind: 'sample',
    historyStart: Date.UTC(2021, 7, 1),
    async history(lat, lon, hourStart, hours) {
      reach();
      const wind = preset === 'north-wind' && { windMs: 4, gustMs: 6, windFromDeg: 0 };
      return generateHours(hourStart, hours, generateDay).map((hour) => ({ ...hour, ...wind }));
    },
    async forecast() {
      reach();
      const instant = now();
      const thisHour = +startOfHour(instant);
      return generateHours(
        thisHour,
        FORECAST_HOURS,
        preset === 'hot-afternoon' ? () => HOT_DAY : generateDay,
      );
    },
    getAttribution: async () => null,
  };
}
