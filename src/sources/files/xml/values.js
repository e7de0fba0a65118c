import { zoneOrNull } from '../activity';

const INSTANT = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d:\d\d)(?:[.,](\d+))? ?(?:Z|UTC|([+-])(\d\d):?(\d\d)?)?$/i;

/** NaN where there is no number. Some apps write their language's decimal comma. */
export function numberFrom(text) {
  return Number(text) || (text?.trim() ? Number(text.replace(',', '.')) : NaN);
}

const offsetMinutes = ([, , , , sign, hours, minutes = 0]) =>
  sign ? Number(`${sign}1`) * (hours * 60 + Number(minutes)) : 0;

/** Epoch milliseconds, or NaN. A time without a zone is UTC, as both formats say. */
export function instantFrom(text) {
  const { length } = text;
  if ((length === 20 || length === 24) && text[10] === 'T' && text[length - 1] === 'Z') {
    const instant = Date.parse(text);
    if (instant) return instant;
  }
  const parts = INSTANT.exec(text.trim());
  if (!parts) return NaN;
  const [, day, clock, fraction = 0] = parts;
  return Date.parse(`${day}T${clock}Z`) + Math.round(`0.${fraction}` * 1000) - offsetMinutes(parts) * 60_000;
}

/** The zone that a time is written in. Null for UTC, which says nothing of where the workout was. */
export function utcOffsetFrom(text) {
  const parts = INSTANT.exec(text.trim());
  return (parts && zoneOrNull(offsetMinutes(parts))) || null;
}
