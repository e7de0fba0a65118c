import { MINUTE_MS, wallClock } from '../measures';
import { collectCautions, dayNumber, deviceZone, findHourAt, listOutlookHours } from './outlook';
import { DEFAULT_WAKING_HOURS } from './shapes';

/** Every zone's hours, midnight and clock changes fall on a quarter hour. */
const QUARTER_MIN = 15;
const QUARTER_MS = QUARTER_MIN * MINUTE_MS;

const RANK_COSTS = { dark: 2, frost: 1 };
const CLEARLY_BETTER = 2;
const COLD_FEELS_C = 10;
const HELPFUL_WIND_MS = 3;
/** The middle of the way home, as a share of the outing. */
const HOMEWARD_SHARE = 0.75;
const COMPASS_STEP_DEG = 45;

const calculateRank = ({ score, cautions }) =>
  cautions.reduce((rank, name) => rank - RANK_COSTS[name], score);
const isUsable = (hour) => hour.score !== null && !hour.weather.thunder;

/** The quarter hours from `now` to the end of tomorrow, each with its day and the hour that it lies in. */
function listQuarters(hours, { now, wakingHours, zone }) {
  const lastDay = dayNumber(now, zone) + 1;
  const quarters = [];
  for (let start = Math.ceil(now / QUARTER_MS) * QUARTER_MS; ; start += QUARTER_MS) {
    const day = dayNumber(start, zone);
    if (day > lastDay) return quarters;
    const clock = wallClock(start, zone(start));
    const minute = 60 * clock.getUTCHours() + clock.getUTCMinutes();
    quarters.push({
      start,
      tomorrow: day === lastDay,
      isAwake: minute >= wakingHours.fromMin && minute < wakingHours.toMin,
      hour: findHourAt(hours, start),
    });
  }
}

function findHeading({ weather: { windMs, windFromDeg } }) {
  if (windMs < HELPFUL_WIND_MS || windFromDeg === null) return null;
  return (Math.round(windFromDeg / COMPASS_STEP_DEG) * COMPASS_STEP_DEG) % 360;
}

/** @returns {import('./shapes').Outing} */
function buildOuting(quarters, { activity, minutes }) {
  const { start, tomorrow } = quarters[0];
  const hours = quarters.map(({ hour }) => hour);
  const lengthMs = minutes * MINUTE_MS;
  const score = Math.min(...hours.map((hour) => hour.score));
  const cautions = collectCautions(hours);
  const feels = hours.map((hour) => hour.weather.feelsC);
  const coldest = Math.min(...feels);
  return {
    start,
    end: start + lengthMs,
    tomorrow,
    score,
    rank: calculateRank({ score, cautions }),
    cautions,
    feelsC: coldest <= COLD_FEELS_C ? coldest : Math.max(...feels),
    rainChance: Math.max(...hours.map((hour) => hour.weather.rainChance)),
    headingDeg:
      activity === 'outdoor' ? null : findHeading(findHourAt(hours, start + HOMEWARD_SHARE * lengthMs)),
  };
}

function findObstacle(spans, { minutes, wakingHours }, isTomorrow) {
  if (spans.length > 0)
    return spans.flat().some(({ hour }) => hour.weather.thunder) ? 'thunder' : 'noForecast';
  return isTomorrow || minutes > wakingHours.toMin - wakingHours.fromMin ? 'tooLong' : 'tooLate';
}

/** @returns {import('./shapes').DayAdvice} */
function adviseDay(bothDays, wish, isTomorrow) {
  const quarters = bothDays.filter(({ tomorrow }) => tomorrow === isTomorrow);
  const length = Math.ceil(wish.minutes / QUARTER_MIN);
  const spans = quarters
    .map((_, index) => quarters.slice(index, index + length))
    .filter((span) => span.length === length && span.every(({ isAwake }) => isAwake));
  const outings = spans
    .filter((span) => span.every(({ hour }) => isUsable(hour)))
    .map((span) => buildOuting(span, wish));
  if (outings.length === 0) return { outing: null, obstacle: findObstacle(spans, wish, isTomorrow) };
  return { outing: outings.reduce((best, each) => (each.rank > best.rank ? each : best)), obstacle: null };
}

function isNowBest([current, ...later], outing) {
  if (!outing || !isUsable(current)) return false;
  return [outing, ...later.filter(isUsable)].every((other) => calculateRank(current) > calculateRank(other));
}

/**
 * When to go out for `minutes`, today and tomorrow: the highest ranking start, then the earliest.
 * @param {import('./shapes').Outlook} outlook Built for the same activity, time and zone
 * @param {object} wish
 * @param {import('./shapes').Activity} wish.activity
 * @param {number} wish.minutes
 * @param {number} wish.now
 * @param {import('./shapes').WakingHours} [wish.wakingHours]
 * @param {(instant: number) => number} [wish.zone] As for `buildOutlook`
 * @returns {import('./shapes').OutingAdvice}
 */
export function adviseOuting(outlook, { wakingHours = DEFAULT_WAKING_HOURS, zone = deviceZone, ...rest }) {
  const wish = { ...rest, wakingHours, zone };
  const quarters = listQuarters(listOutlookHours(outlook), wish);
  const [today, tomorrow] = [false, true].map((isTomorrow) => adviseDay(quarters, wish, isTomorrow));
  return {
    today,
    tomorrow,
    outing: today.outing ?? tomorrow.outing,
    tomorrowIsBetter: tomorrow.outing?.rank >= today.outing?.rank + CLEARLY_BETTER,
    nowIsBest: isNowBest(outlook.today.hours, today.outing),
  };
}
