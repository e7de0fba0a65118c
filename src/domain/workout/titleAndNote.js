import { countGraphemes } from 'unicode-segmenter/grapheme';

/** In characters as a person counts them. */
export const TEXT_LIMITS = { title: 100, note: 2000 };
/** One character can carry any number of accents, so its size in storage is bounded too. */
const MOST_UNITS_A_CHARACTER = 16;

/** As they are stored: a title is one line, and neither has space around it. */
export const tidyTitleAndNote = ({ title, note }) => ({
  title: title.replace(/\s+/g, ' ').trim(),
  note: note.trim(),
});

/** @param {keyof typeof TEXT_LIMITS} field */
export const isTooLong = (field, text) =>
  text.length > TEXT_LIMITS[field] * MOST_UNITS_A_CHARACTER || countGraphemes(text) > TEXT_LIMITS[field];
