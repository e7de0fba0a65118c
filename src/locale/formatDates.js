import { wallClock } from '@/domain/measures';

export const padTwoDigits = (number) => String(number).padStart(2, '0');

/** French writes the first of a month as "1er", which Intl does not. */
const writeFrenchFirst = (date) => date.replace(/(^|\s)1(?=\s)/, (one) => `${one}er`);

/** Each function takes an instant and, for a workout, its own zone's offset. */
export function createDateFormat({ tag, clock24 }, t) {
  function createDateStyle(options) {
    let formatter;
    return (instant, utcOffsetMin) => {
      formatter ??= new Intl.DateTimeFormat(tag, { ...options, timeZone: 'UTC' });
      const text = formatter.format(wallClock(instant, utcOffsetMin));
      return options.day && tag.startsWith('fr') ? writeFrenchFirst(text) : text;
    };
  }

  function time24(instant, utcOffsetMin) {
    const clock = wallClock(instant, utcOffsetMin);
    return `${padTwoDigits(clock.getUTCHours())}:${padTwoDigits(clock.getUTCMinutes())}`;
  }

  const time12 = createDateStyle({ hour: 'numeric', minute: '2-digit', hour12: true });
  // A line must not break between a time and its PM.
  const time = clock24 ? time24 : (...moment) => time12(...moment).replace(/\s/g, '\u00a0');
  const wholeHour = clock24
    ? (instant) => time24(instant).slice(0, 2)
    : createDateStyle({ hour: 'numeric', hour12: true });

  return {
    /** 08:12, or 8:12 AM */
    time,
    /** After "at" or "until". In Spanish it has an article, which agrees with the hour: la 01:30, las 02:30 */
    timeInSentence: (instant) =>
      t('units:timeInSentence', {
        time: time(instant),
        count: wallClock(instant).getUTCHours() % (clock24 ? 24 : 12),
      }),
    /** 08, or 8 AM; with minutes in a zone where the forecast's hours start on the half hour */
    hour: (instant) => (wallClock(instant).getUTCMinutes() === 0 ? wholeHour(instant) : time(instant)),
    /** 17:00–19:00 */
    timeRange: (start, end) => t('units:range', { from: time(start), to: time(end) }),
    /** Sunday 3 January */
    day: createDateStyle({ weekday: 'long', day: 'numeric', month: 'long' }),
    /** Sunday 3 January 2027 */
    dayInYear: createDateStyle({ weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' }),
    /** Sun 3 Jan */
    shortDay: createDateStyle({ weekday: 'short', day: 'numeric', month: 'short' }),
    /** Sun 3 Jan 2027 */
    shortDayInYear: createDateStyle({ weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' }),
    /** 3 Jan 2027 */
    date: createDateStyle({ day: 'numeric', month: 'short', year: 'numeric' }),
    /** January 2027 */
    month: createDateStyle({ month: 'long', year: 'numeric' }),
  };
}
