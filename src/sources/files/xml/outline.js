import { FileError, MAX_XML_DEPTH } from '../FileError';
import { getLocalName } from './nodes';

const POINT_NAMES = new Set(['trackpoint', 'trkpt', 'rtept', 'wpt']);
/** Characters between two chances to give way to the screen. */
const STEP_LENGTH = 32_000;
/** Elements in one tree. Real files have a few thousand outside their points. */
const MAX_ELEMENTS = 300_000;

const [SLASH, BANG, QUESTION] = [...'/!?'].map((sign) => sign.charCodeAt(0));
const NAME = /[^\s/<>]*/y;
const EMPTY_ELEMENT = /<[^<>"']*(?:(?:"[^<"]*"|'[^<']*')[^<>"']*){0,200}\/>/y;

function readNameAt(text, at) {
  NAME.lastIndex = at + 1;
  return NAME.exec(text)[0];
}

function isEmptyElement(text, at) {
  EMPTY_ELEMENT.lastIndex = at;
  return EMPTY_ELEMENT.test(text);
}

function skipPast(text, mark, from) {
  const at = text.indexOf(mark, from);
  if (at < 0) throw new FileError('cutOff');
  return at + mark.length;
}

/** Where a comment, CDATA section, instruction or doctype ends. A doctype's entities are never read. */
function skipNonElement(text, at) {
  if (text.startsWith('<!--', at)) return skipPast(text, '-->', at);
  if (text.startsWith('<![CDATA[', at)) return skipPast(text, ']]>', at);
  const end = skipPast(text, '>', at);
  return text[at + 1] === '!' && text.slice(at, end).includes('[') ? skipPast(text, ']', at) : end;
}

/** Finds the outermost element. Null if the text is not XML. */
export function findRoot(text) {
  let at = text.search(/\S/);
  if (text[at] !== '<') return null;
  while (text[at + 1] === '!' || text[at + 1] === '?') at = skipPast(text, '<', skipNonElement(text, at)) - 1;
  return { at, name: readNameAt(text, at) };
}

/**
 * One quick scan of the tags, for what txml does not do: it refuses a file that is cut off or nested too
 * deeply before any tree is built, and lifts the points out into a table, so that memory holds no tree of them.
 * @param {ReturnType<import('./pointTable').createPointTable>} table
 * @returns The document with each run of points as one empty element, `<trkpt run="3"/>`, and those runs
 */
export async function scanOutline(text, root, table, pause) {
  const runs = [];
  const outline = [];
  let [at, copiedTo, depth, elements] = [root.at, root.at, 0, 0];
  let run = null;
  /** Where the scan stood before the point that it is in. */
  let beforePoint = null;

  /** Starts or continues a run, if the element here is a point. */
  function joinRun() {
    const name = readNameAt(text, at);
    if (name === run?.name) return true;
    run = POINT_NAMES.has(getLocalName(name)) ? table.startRun(name) : null;
    if (!run) return false;
    outline.push(text.slice(copiedTo, at), `<${name} run="${runs.push(run) - 1}"/>`);
    if (++elements > MAX_ELEMENTS) throw new FileError('notWorkout');
    return true;
  }

  /** Passes a tag, or a whole point of a kind that the table knows. Gives a place before the next tag. */
  function passTag() {
    const sign = text.charCodeAt(at + 1);
    if (sign === BANG || sign === QUESTION) return skipNonElement(text, at);
    if (sign === SLASH) {
      depth--;
      if (!beforePoint) run = null;
    } else {
      if (depth === MAX_XML_DEPTH) throw new FileError('tooDeep');
      if (!beforePoint && joinRun()) {
        const end = table.addIfKnown(run, text, at);
        if (end) return (copiedTo = end);
        beforePoint = { at, depth, elements };
      }
      if (++elements > MAX_ELEMENTS) throw new FileError('notWorkout');
      if (!isEmptyElement(text, at)) depth++;
    }
    if (depth === beforePoint?.depth) {
      copiedTo = sign === SLASH ? skipPast(text, '>', at) : EMPTY_ELEMENT.lastIndex;
      table.add(run, text.slice(beforePoint.at, copiedTo));
      ({ elements } = beforePoint);
      beforePoint = null;
    }
    if (depth === 0) outline.push(text.slice(copiedTo, skipPast(text, '>', at)));
    return at + 1;
  }

  function scanUpTo(stop) {
    do {
      if (at < 0) throw new FileError(text.trimEnd().endsWith(`</${root.name}>`) ? 'damaged' : 'cutOff');
      at = text.indexOf('<', passTag());
    } while (depth > 0 && at < stop);
  }

  do {
    scanUpTo(at + STEP_LENGTH);
    await pause();
  } while (depth > 0);

  while (at >= 0) {
    if (text[at + 1] !== '!' && text[at + 1] !== '?') throw new FileError('damaged');
    at = text.indexOf('<', skipNonElement(text, at));
  }
  return { outline: outline.join(''), runs };
}
