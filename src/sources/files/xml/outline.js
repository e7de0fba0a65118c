import { FileError, MAX_XML_DEPTH } from '../FileError';
import { getLocalName } from './nodes';

const POINT_NAMES = new Set(['trackpoint', 'trkpt', 'rtept', 'wpt']);
/** Points are parsed about this many characters at a time, so memory holds their numbers and no tree. */
const RUN_LENGTH = 32_000;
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
 * deeply before any tree is built, and lifts the points out.
 * @returns The document with each run of points as one empty element, `<trkpt run="3"/>`, and those runs
 */
export function scanOutline(text, root) {
  const runs = [];
  let outline = '';
  let copiedTo = root.at;
  let run = null;
  let depth = 0;
  let pointDepth = -1;
  let elements = 0;
  let elementsBeforePoint = 0;
  let emptyEnd = text.indexOf('/>');

  function enterElement(at) {
    const name = readNameAt(text, at);
    if (name !== run?.name) {
      run = null;
      if (!POINT_NAMES.has(getLocalName(name))) return;
    }
    if (!run || at - run.from > RUN_LENGTH) {
      outline += `${text.slice(copiedTo, at)}<${name} run="${runs.length}"/>`;
      run = { name, from: at, to: at, count: 0 };
      runs.push(run);
      elements++;
    }
    run.count++;
    pointDepth = depth;
    elementsBeforePoint = elements;
  }

  let at = root.at;
  do {
    if (at < 0) throw new FileError(text.trimEnd().endsWith(`</${root.name}>`) ? 'damaged' : 'cutOff');
    const sign = text.charCodeAt(at + 1);
    if (sign === BANG || sign === QUESTION) {
      at = text.indexOf('<', skipNonElement(text, at));
      continue;
    }
    const next = text.indexOf('<', at + 1);
    if (sign === SLASH) {
      depth--;
      if (pointDepth < 0) run = null;
    } else {
      if (depth === MAX_XML_DEPTH) throw new FileError('tooDeep');
      if (pointDepth < 0) enterElement(at);
      if (++elements > MAX_ELEMENTS) throw new FileError('notWorkout');
      if (emptyEnd >= 0 && emptyEnd < at) emptyEnd = text.indexOf('/>', at);
      if (emptyEnd < 0 || (next >= 0 && next < emptyEnd) || !isEmptyElement(text, at)) depth++;
    }
    if (depth === pointDepth) {
      copiedTo = run.to = next;
      pointDepth = -1;
      elements = elementsBeforePoint;
    }
    if (depth === 0) outline += text.slice(copiedTo, skipPast(text, '>', at));
    at = next;
  } while (depth > 0);

  while (at >= 0) {
    if (text[at + 1] !== '!' && text[at + 1] !== '?') throw new FileError('damaged');
    at = text.indexOf('<', skipNonElement(text, at));
  }
  return { outline, runs };
}
