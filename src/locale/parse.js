import { METRES_IN } from '@/domain/measures';

/**
 * What the user typed, as a number, or why it is none. `units:typed.<problem>` has each problem's message.
 * @typedef {{value: number} | {problem: 'empty' | 'notANumber' | 'ambiguous' | 'notATime'}} Parsed
 */

const scaleParsed = (parsed, factor) => ('value' in parsed ? { value: parsed.value * factor } : parsed);

/**
 * Takes a comma or a point in any language. Only "1,200" with the mark that the device does not use for
 * decimals is refused, since it may mean either.
 * @returns {Parsed}
 */
export function parseDecimal(text, { decimalMark }) {
  const typed = text.replace(/(\d)[\s'’](?=\d{3}\b)/g, '$1').trim();
  if (typed === '') return { problem: 'empty' };
  if (!/^(\d+[.,]?\d*|[.,]\d+)$/.test(typed)) return { problem: 'notANumber' };
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(typed) && !typed.includes(decimalMark)) return { problem: 'ambiguous' };
  return { value: Number(typed.replace(',', '.')) };
}

/** Metres, from a number in `unit`. */
export const parseDistance = (text, conventions, unit = conventions.distanceUnit) =>
  scaleParsed(parseDecimal(text, conventions), METRES_IN[unit]);

/** Metres a second, from km/h or mph. */
export const parseSpeed = (text, conventions) => scaleParsed(parseDistance(text, conventions), 1 / 3600);

/**
 * Seconds, from "15" (minutes), "3:50" or "1:05:00".
 * @returns {Parsed}
 */
export function parseDuration(text) {
  const typed = text.replace(/\s/g, '');
  if (typed === '') return { problem: 'empty' };
  if (!/^\d+(:[0-5]\d){0,2}$/.test(typed)) return { problem: 'notATime' };
  const parts = typed.split(':').map(Number);
  return { value: parts.length === 1 ? parts[0] * 60 : parts.reduce((sum, part) => sum * 60 + part) };
}

/** Seconds a kilometre, from minutes and seconds a kilometre or mile. */
export const parsePace = (text, { distanceUnit }) =>
  scaleParsed(parseDuration(text), METRES_IN.km / METRES_IN[distanceUnit]);

/** The text for the two above from separate fields, since keypads have no colon. Alone, seconds may pass 59. */
export function joinClock(minutesText, secondsText) {
  const [minutes, seconds] = [minutesText.trim(), secondsText.trim()];
  if (minutes.includes(':') || minutes + seconds === '') return minutes;
  const onlySeconds = Number(minutes) === 0 && /^\d+$/.test(seconds);
  const parts = onlySeconds ? [Math.floor(seconds / 60), String(seconds % 60)] : [minutes, seconds];
  return `${parts[0]}:${parts[1].padStart(2, '0')}`;
}
