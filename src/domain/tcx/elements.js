import { roundTo } from '../measures';

const ESCAPES = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };
/** XML cannot hold control characters or half a surrogate pair, even escaped. */
const NOT_XML = /[^\t\n\r\x20-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

/** An element, or nothing if it would be empty. */
export const writeElement = (name, content) => (content === '' ? '' : `<${name}>${content}</${name}>`);

export const writeText = (name, text) =>
  writeElement(
    name,
    (text ?? '').replace(NOT_XML, '').replace(/[&<>]/g, (sign) => ESCAPES[sign]),
  );

/**
 * A hair decides whether a step of one metre counts as climb, so the 32-bit numbers that devices write stay whole.
 * Others lose only the last digits, in which engines differ.
 */
export const roundAltitude = (metres) => (Math.fround(metres) === metres ? metres : roundTo(metres, 1e9));

/** A number to the nearest `1 / per`, or nothing if it is unknown. */
export const writeNumber = (name, value, per = 1) =>
  Number.isFinite(value) ? `<${name}>${roundTo(value, per)}</${name}>` : '';
