import { parseZone } from '../activity';

// Hermes's Date.parse takes month 13 as January, so only a time that can be one may reach it.
const DAY = /\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])/.source;
const CLOCK = /(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d|24:00:00/.source;
const FRACTION_AND_ZONE = /(?:[.,](\d+))? ?(?:Z|UTC|([+-])(\d\d):?(\d\d)?)?/.source;
const INSTANT = new RegExp(`^(${DAY})[T ](${CLOCK})${FRACTION_AND_ZONE}$`, 'i');
const USUAL_INSTANT = new RegExp(`^${DAY}T(?:${CLOCK})(?:\\.\\d{3})?Z$`);

/** NaN where there is no number. Some apps write their language's decimal comma. */
export function parseXmlNumber(text) {
  return Number(text) || (text?.trim() ? Number(text.replace(',', '.')) : NaN);
}

const parseOffsetMinutes = ([, , , , sign, hours, minutes = 0]) =>
  sign ? Number(`${sign}1`) * (hours * 60 + Number(minutes)) : 0;

/** Epoch milliseconds, or NaN. A time without a zone is UTC, as both formats say. */
export function parseInstant(text) {
  if (USUAL_INSTANT.test(text)) return Date.parse(text);
  const parts = INSTANT.exec(text.trim());
  if (!parts) return NaN;
  const [, day, clock, fraction = 0] = parts;
  return (
    Date.parse(`${day}T${clock}Z`) + Math.round(`0.${fraction}` * 1000) - parseOffsetMinutes(parts) * 60_000
  );
}

/** The zone that a time is written in. Null for UTC, which says nothing of where the workout was. */
export function parseUtcOffset(text) {
  const parts = INSTANT.exec(text.trim());
  return (parts && parseZone(parseOffsetMinutes(parts))) || null;
}
