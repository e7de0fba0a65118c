import { listPointValues } from './pointValues';

// A file's points differ in little but their values. So the parser reads one, and a pattern made from it reads all
// that are written alike, several times as fast.

const LONGEST_POINT = 4000;
/** References, comments, CDATA and instructions are left to the parser. */
const NOT_PLAIN = /[&\0]|<[!?]/;
/** An attribute's value or an element's text, after what opens it. */
const VALUE = /(=\s*")[^"]*|(=\s*')[^']*|(>)\s*[^\s<][^<]*/g;
const ANY_VALUE_AFTER = { '"': '([^<&"]*)', "'": "([^<&']*)", '>': '([^<&]*)' };
/** Stands for a value, with the number of its group in the pattern. */
const MARK = /\0(\d+)\0/;
const ONLY_MARK = new RegExp(`^${MARK.source}$`);

const escapeForPattern = (text) => text.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&');

/**
 * @param {string} xml One whole point
 * @returns {{regExp: RegExp, groups: [column: string, group: number][]} | null} Null if it is too unusual
 */
export function learnPointPattern(xml) {
  if (xml.length > LONGEST_POINT || NOT_PLAIN.test(xml)) return null;
  let count = 0;
  const marked = xml.replace(VALUE, (_, double, single, text) => `${double || single || text}\0${++count}\0`);
  const groups = listPointValues(marked).map(([column, mark]) => [column, Number(ONLY_MARK.exec(mark)?.[1])]);
  if (!groups.every(([, group]) => group > 0)) return null;

  const source = marked
    .split(MARK)
    .map((piece, i, pieces) => (i % 2 ? ANY_VALUE_AFTER[pieces[i - 1].at(-1)] : escapeForPattern(piece)));
  return { regExp: new RegExp(source.join(''), 'y'), groups };
}
