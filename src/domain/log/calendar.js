import { DAY_MS, wallClock } from '../measures';

// Weeks and months are numbered, so that the one before is one less. Each function takes a `wallClock`.

/** 1 January 1970 was a Thursday. */
const EPOCH_WEEKDAY = 4;

/** The clock where a workout started, or the device's if its zone is unknown. */
export const getStartClock = ({ start, utcOffsetMin }) => wallClock(start, utcOffsetMin);

/** @param {number} firstWeekday 0 is Sunday */
export const getWeekNumber = (clock, firstWeekday) =>
  Math.floor((clock.getTime() / DAY_MS + EPOCH_WEEKDAY - firstWeekday) / 7);

export const getMonthNumber = (clock) => clock.getUTCFullYear() * 12 + clock.getUTCMonth();

/** @returns {{year: number, monthIndex: number}} January is 0 */
export const splitMonthNumber = (number) => ({ year: Math.floor(number / 12), monthIndex: number % 12 });
