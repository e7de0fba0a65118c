/** What Unicode does not take apart into a letter and its accent, and what keyboards type in several ways. */
const PLAIN = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '×': 'x',
  '’': "'",
  '‘': "'",
};
const NOT_PLAIN = new RegExp(`[\\u0300-\\u036f${Object.keys(PLAIN).join('')}]`, 'g');

/** Lower case, without accents. */
export const foldText = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(NOT_PLAIN, (character) => PLAIN[character] ?? '');

/** The folded words of a search; none if it is blank. */
export const splitQuery = (query) => foldText(query).split(/\s+/).filter(Boolean);

/** Whether a folded text holds every word, in any order, also as a part of a longer one. */
export const hasWords = (folded, words) => words.every((word) => folded.includes(word));
