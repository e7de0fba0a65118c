import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

// One character can carry any number of accents. The longest emoji has 15 code units.
const MOST_UNITS_A_CHARACTER = 16;
const INVISIBLE = /[\s\u00ad\u200b-\u200f\u2060\ufe0f]/g;

export const isBlank = (text) => text.replace(INVISIBLE, '') === '';

/** Whether a text has at most `most` characters, as a person counts them. */
export const fitsIn = (text, most) =>
  text.length <= most * MOST_UNITS_A_CHARACTER && countGraphemes(text) <= most;

/** Cuts a text between characters and ends it in "…", unless it fits as it is. */
export function shortenUntil(text, fits) {
  if (fits(text)) return text;
  let kept = '';
  for (const character of splitGraphemes(text)) {
    if (!fits(`${kept}${character}…`)) break;
    kept += character;
  }
  return `${kept.trimEnd()}…`;
}
