import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { DAY_MS, HOUR_MS, wallClock } from '../measures';
import { judgeHour } from './judgeHour';
import { CAUTIONS } from './shapes';

/** An hour, or the day, is no longer worth naming with only this much of it left. */
const TOO_FEW_MINUTES = 30;

export const deviceZone = () => null;

/** Numbers the calendar days. It takes any zone, which date-fns does not, and holds through clock changes. */
export const dayNumber = (instant, zone = deviceZone) =>
  Math.floor(wallClock(instant, zone(instant)) / DAY_MS);

/** The cautions of any of these hours, the gravest first. */
export const collectCautions = (hours) =>
  CAUTIONS.filter((name) => hours.some((hour) => hour.cautions.includes(name)));

/** Groups hours into runs that have no gap. */
function groupConsecutive(hours) {
  const runs = [];
  hours.forEach((hour, index) => {
    if (hour.start - hours[index - 1]?.start === HOUR_MS) runs[runs.length - 1].push(hour);
    else runs.push([hour]);
  });
  return runs;
}

const getSpan = (run) => ({ start: run[0].start, end: +addHours(run[0].start, run.length) });

/** The longest run at the top score, then the earliest. */
function findBestWindow(hours, { day, tomorrow, zone }) {
  const score = Math.max(0, ...hours.map((hour) => hour.score ?? 0));
  const runs = groupConsecutive(hours.filter((hour) => hour.score === score));
  if (runs.length === 0) return null;
  const longest = runs.reduce((best, run) => (run.length > best.length ? run : best));
  const { start, end } = getSpan(longest);
  const cautions = collectCautions(longest);
  return {
    start,
    end,
    score,
    tomorrow,
    isWholeDay: dayNumber(start - HOUR_MS, zone) < day && dayNumber(end, zone) > day,
    cautions,
    partialCautions: cautions.filter((name) => longest.some((hour) => !hour.cautions.includes(name))),
  };
}

const buildDayOutlook = (hours, open, calendar) => ({
  hours,
  best: findBestWindow(open, calendar),
  storms: groupConsecutive(hours.filter((hour) => hour.weather.thunder)).map(getSpan),
});

/**
 * Scores every hour from the current one to the end of tomorrow, and finds each day's best window.
 * @param {import('./shapes').WeatherHour[]} forecast In any order
 * @param {import('./shapes').Activity} activity
 * @param {number} now
 * @param {(instant: number) => number} [zone] Minutes east of UTC at an instant; the device's if left out
 * @returns {import('./shapes').Outlook}
 */
export function buildOutlook(forecast, activity, now, zone = deviceZone) {
  const byStart = new Map(forecast.map((hour) => [Date.parse(hour.hour), hour]));
  // The forecast sets where hours begin: in a half-hour zone that may be at :30.
  const anyStart = [...byStart.keys()].find(Number.isFinite) ?? 0;
  const currentStart = anyStart + Math.floor((now - anyStart) / HOUR_MS) * HOUR_MS;
  const thisDay = dayNumber(now, zone);

  const todayHours = [];
  const tomorrowHours = [];
  for (let start = currentStart; dayNumber(start, zone) <= thisDay + 1; start += HOUR_MS) {
    const hours = dayNumber(start, zone) > thisDay ? tomorrowHours : todayHours;
    hours.push({ start, ...judgeHour(byStart.get(start) ?? {}, activity) });
  }

  const soon = +addMinutes(now, TOO_FEW_MINUTES);
  const left =
    dayNumber(soon, zone) > thisDay ? [] : todayHours.filter((hour) => addHours(hour.start, 1) > soon);
  const today = buildDayOutlook(todayHours, left, { day: thisDay, tomorrow: false, zone });
  const tomorrow = buildDayOutlook(tomorrowHours, tomorrowHours, { day: thisDay + 1, tomorrow: true, zone });
  return { today, tomorrow, best: today.best ?? tomorrow.best };
}

/** Every hour from the current one to the end of tomorrow. */
export const listOutlookHours = ({ today, tomorrow }) => [...today.hours, ...tomorrow.hours];

/** The hour that is under way at an instant, if it is among these. */
export const findHourAt = (hours, instant) =>
  hours.find((hour) => hour.start <= instant && instant < hour.start + HOUR_MS);

/** Whether the forecast gives any score at all. One that has run out gives none. */
export const hasScores = (outlook) => listOutlookHours(outlook).some((hour) => hour.score !== null);
