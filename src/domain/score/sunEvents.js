import { getTimes } from 'suncalc';
import { DAY_MS, HOUR_MS } from '../measures';
import { findHourAt } from './outlook';

/** Further from an outing than this, a sunrise or sunset does not matter to it. */
const NEAR_MS = HOUR_MS;

function listSunTimes(instant, { lat, lon }) {
  // The sun's day is not the calendar's: in a northern June it sets after midnight.
  return [-DAY_MS, 0, DAY_MS].flatMap((shift) => {
    const times = getTimes(new Date(instant + shift), lat, lon);
    return ['sunrise', 'sunset'].filter((name) => times[name]).map((name) => ({ name, at: +times[name] }));
  });
}

/** The forecast ranks the outings, so a time that its daylight contradicts is left unsaid. */
function agreesWithForecast({ name, at }, hours) {
  const isDaylightAt = (instant) => findHourAt(hours, instant)?.weather.daylight;
  const rises = name === 'sunrise';
  return isDaylightAt(at - HOUR_MS) !== rises && isDaylightAt(at + HOUR_MS) !== !rises;
}

/**
 * The sunrise and sunset in or near an outing. The forecast says only which hours are light, so the minute is calculated.
 * @param {{start: number, end: number}} outing
 * @param {import('./shapes').HourScore[]} hours
 * @param {{lat: number, lon: number} | null} place
 * @returns {import('./shapes').SunEvent[]}
 */
export function findSunEvents({ start, end }, hours, place) {
  if (!place) return [];
  return listSunTimes(start, place)
    .filter(({ at }) => at >= start - NEAR_MS && at <= end + NEAR_MS)
    .filter((event) => agreesWithForecast(event, hours))
    .map((event) => ({ ...event, when: event.at <= start ? 'before' : event.at < end ? 'during' : 'after' }));
}
