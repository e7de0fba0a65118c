/** @typedef {Record<'day' | 'month' | 'year' | 'hour' | 'minute', string>} StartFields As typed, in the device's zone */

const FIRST_YEAR = 2000;

/** @returns {StartFields} */
export function splitStart(instant) {
  const date = new Date(instant);
  return {
    day: String(date.getDate()),
    month: String(date.getMonth() + 1),
    year: String(date.getFullYear()),
    hour: String(date.getHours()),
    minute: String(date.getMinutes()).padStart(2, '0'),
  };
}

/**
 * A year may have two digits, and minutes may be left empty.
 * @param {StartFields} fields
 * @returns {{start: number} | {problem: 'notADay' | 'notATime' | 'future'}}
 */
export function parseStart(fields, now) {
  const read = (text) => (/^\d+$/.test(text.trim()) ? Number(text) : NaN);
  const [day, month, typedYear, hour] = [fields.day, fields.month, fields.year, fields.hour].map(read);
  const minute = read(fields.minute || '0');
  const year = typedYear < 100 ? FIRST_YEAR + typedYear : typedYear;

  const noon = new Date(year, month - 1, day, 12);
  if (year < FIRST_YEAR || noon.getMonth() !== month - 1 || noon.getDate() !== day)
    return { problem: 'notADay' };
  if (!(hour < 24 && minute < 60)) return { problem: 'notATime' };
  const start = new Date(year, month - 1, day, hour, minute).getTime();
  return start > now ? { problem: 'future' } : { start };
}
