import { HOUR_MS } from '@/domain/measures';

/** An hour that scores 10, in daylight. */
export const FINE = {
  tempC: 15,
  feelsC: 14,
  precipMm: 0,
  rainChance: 0.1,
  uvIndex: 2,
  windMs: 3,
  gustMs: 4,
  windFromDeg: 225,
  daylight: true,
  thunder: false,
};

/** Hours from the ISO time `from`. Each is fine but for what `changeAt` gives for its index. */
export const forecastFrom = (from, changeAt = () => ({}), length = 60) =>
  Array.from({ length }, (_, index) => ({
    hour: new Date(Date.parse(from) + index * HOUR_MS).toISOString(),
    ...FINE,
    ...changeAt(index),
  }));
