import { KMH_IN_MPS } from '@/domain/plan/targets';
import { joinClock, parseDecimal, parseDistance, parseDuration, parsePace, parseSpeed } from '@/locale/parse';
import { formatTargetSpeed } from '@/locale/words/describeTarget';

/**
 * @typedef {object} Entry A value in the editor. It stays exactly as it was saved unless its text is changed.
 * @property {'time' | 'distance' | 'pace' | 'hr' | 'speed'} kind
 * @property {number | null} value
 * @property {string[] | null} typed One text, or minutes and seconds; null while untouched
 * @property {'m' | 'km' | 'mi'} [unit] Of a distance
 */

const changed = (parsed, change) => ('value' in parsed ? { value: change(parsed.value) } : parsed);

const KINDS = {
  time: {
    show: ({ value }) => [String(Math.floor(value / 60)), String(value % 60).padStart(2, '0')],
    parse: (texts) => parseDuration(joinClock(...texts)),
  },
  pace: {
    show: ({ value }, format) => format.pace(value).value.split(':'),
    parse: (texts, conventions) => parsePace(joinClock(...texts), conventions),
  },
  distance: {
    show: ({ value, unit }, format) => [format.roundDistance(value, unit, 3).value],
    parse: ([text], conventions, unit) => parseDistance(text, conventions, unit),
  },
  hr: {
    show: ({ value }, format) => [format.number(value)],
    parse: ([text], conventions) => changed(parseDecimal(text, conventions), Math.round),
  },
  speed: {
    show: ({ value }, format) => [formatTargetSpeed(value, format).value],
    parse: ([text], conventions) => changed(parseSpeed(text, conventions), (speed) => speed * KMH_IN_MPS),
  },
};

export const isClock = ({ kind }) => kind === 'time' || kind === 'pace';

/** @returns {Entry} */
export const createFieldEntry = (kind, value = null, unit) => ({ kind, value, typed: null, unit });

function formatSavedTexts(entry, format) {
  if (entry.value !== null) return KINDS[entry.kind].show(entry, format);
  return isClock(entry) ? ['', ''] : [''];
}

export const getEntryTexts = (entry, format) => entry.typed ?? formatSavedTexts(entry, format);

/** Retyping the saved text marks the entry as untouched again. */
export function setEntryTexts(entry, texts, format) {
  const isAsSaved = formatSavedTexts(entry, format).every((text, index) => text === texts[index]);
  return { ...entry, typed: isAsSaved ? null : texts };
}

/** Changes the unit without converting the number, as when "1" is typed first and "km" chosen after. */
export const setEntryUnit = (entry, unit, format) =>
  unit === entry.unit ? entry : { ...entry, unit, value: null, typed: getEntryTexts(entry, format) };

/** @returns {import('@/locale/parse').Parsed} */
export function readEntry(entry, format) {
  if (!entry.typed) return entry.value === null ? { problem: 'empty' } : { value: entry.value };
  const parsed = KINDS[entry.kind].parse(entry.typed, format.conventions, entry.unit);
  // A conversion's rounding error must not push a value that is on a limit over it.
  return changed(parsed, (value) => Number(value.toFixed(6)));
}
