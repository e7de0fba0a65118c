import { roundTo } from '../measures';
import { CAUTIONS, PENALTIES } from './shapes';

export const TOP_SCORE = 10;
export const LOWEST_SCORE = 1;
const EASY_WIND_MS = 5;

const ON_FOOT = { easyFeelsC: 22, windStepMs: 3 };

/** Where heat starts to cost, and how much more wind costs each point. */
export const TOLERANCES = {
  run: ON_FOOT,
  ride: { easyFeelsC: 26, windStepMs: 2 },
  walk: ON_FOOT,
  outdoor: ON_FOOT,
};

const HEAT_STEP_C = 3;
const EASY_RAIN_PERCENT = 30;
const RAIN_STEP_PERCENT = 14;
const UV_STEPS = [6, 8, 11];

/** A value outside what weather can be is as unknown as a missing one. */
const keepWithin = (value, low, high) =>
  Number.isFinite(value) && value >= low && value <= high ? value : null;
const ifKnown = (value, derive) => (value === null ? null : derive(value));
const roundIfKnown = (per, value) => ifKnown(value, () => roundTo(value, per));
const keepBoolean = (value) => (typeof value === 'boolean' ? value : null);
const countStepsOver = (value, easy, step) => Math.max(0, Math.ceil((value - easy) / step));

function roundFigures(hour) {
  return {
    // Left unrounded, or °F would be rounded twice.
    feelsC: keepWithin(hour.feelsC, -100, 100),
    windMs: roundIfKnown(10, keepWithin(hour.windMs, 0, 150)),
    gustMs: roundIfKnown(10, keepWithin(hour.gustMs, 0, 150)),
    windFromDeg: keepWithin(hour.windFromDeg, 0, 360),
    rainChance: roundIfKnown(100, keepWithin(hour.rainChance, 0, 1)),
    precipMm: keepWithin(hour.precipMm, 0, Infinity),
    uvIndex: roundIfKnown(1, keepWithin(hour.uvIndex, 0, 50)),
    daylight: keepBoolean(hour.daylight),
    thunder: keepBoolean(hour.thunder),
  };
}

function calculateWindPenalty(windMs, gustMs, stepMs) {
  // Whole centimetres a second, so that floating-point error cannot cross a step.
  const feltCms = Math.round(100 * (windMs + Math.max(0, (gustMs ?? 0) - windMs) / 2));
  return countStepsOver(feltCms, 100 * EASY_WIND_MS, 100 * stepMs);
}

/** The sum of an hour's known penalties. */
export const pointsLost = (penalties) => PENALTIES.reduce((sum, name) => sum + (penalties[name] ?? 0), 0);

/** The penalties from the largest down, with unknown ones last. */
export const rankPenalties = (penalties) =>
  [...PENALTIES].sort(
    (a, b) => (penalties[b] ?? -1) - (penalties[a] ?? -1) || PENALTIES.indexOf(a) - PENALTIES.indexOf(b),
  );

/**
 * @param {Partial<import('./shapes').WeatherHour>} hour
 * @param {import('./shapes').Activity} activity
 * @returns {import('./shapes').Verdict}
 */
export function judgeHour(hour, activity) {
  const { easyFeelsC, windStepMs } = TOLERANCES[activity];
  const weather = roundFigures(hour);
  const wholeFeelsC = roundIfKnown(1, weather.feelsC);
  const penalties = {
    heat: ifKnown(wholeFeelsC, (feels) => countStepsOver(feels, easyFeelsC, HEAT_STEP_C)),
    wind: ifKnown(weather.windMs, (wind) => calculateWindPenalty(wind, weather.gustMs, windStepMs)),
    rain: ifKnown(weather.rainChance, (chance) =>
      countStepsOver(Math.round(chance * 100), EASY_RAIN_PERCENT, RAIN_STEP_PERCENT),
    ),
    sun: ifKnown(weather.uvIndex, (uv) => UV_STEPS.filter((step) => uv >= step).length),
  };
  const applies = {
    thunder: weather.thunder,
    frost: wholeFeelsC !== null && wholeFeelsC <= 0,
    dark: weather.daylight === false,
  };
  const isWhole = PENALTIES.every((name) => penalties[name] !== null);
  const lost = pointsLost(penalties);
  return {
    score: isWhole ? Math.max(LOWEST_SCORE, TOP_SCORE - lost) : null,
    reason: !isWhole ? null : lost === 0 ? 'none' : rankPenalties(penalties)[0],
    penalties,
    cautions: CAUTIONS.filter((name) => applies[name]),
    // 0.4 °C counts as frost, so it must not read as 33 °F.
    weather: applies.frost ? { ...weather, feelsC: Math.min(0, weather.feelsC) } : weather,
  };
}
