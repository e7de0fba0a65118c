import { FileError } from '../FileError';
import { findChildren, getLocalName, parseNodes } from './nodes';
import { findRoot, scanOutline } from './outline';
import { readGpx } from './readGpx';
import { readTcx } from './readTcx';

const READERS = new Map([
  ['gpx', readGpx],
  ['trainingcenterdatabase', readTcx],
]);

/** These tags only wrap a GPX point's values, and take txml a sixth of its time. */
const WRAPPERS = /<\/?(?:extensions|\w+:TrackPointExtension)\b[^<>]*>/g;

const isUtf16 = ([first, second]) => first + second === 0xfe + 0xff;

/** txml reads these two as HTML does, and loops for ever if their end tag is not spelled exactly so. */
const renameHtmlTags = (text) =>
  text.includes('<script') || text.includes('<style')
    ? text.replace(/<(\/?)(script|style)/g, '<$1html-$2')
    : text;

/** @returns {import('../activity').Activity[]} */
export function readXml(bytes) {
  if (isUtf16(bytes)) throw new FileError('utf16');
  const text = renameHtmlTags(new TextDecoder().decode(bytes));
  const root = findRoot(text);
  const read = root && READERS.get(getLocalName(root.name));
  if (!read) return [];

  const { outline, runs } = scanOutline(text, root);
  const runsIn = (segment, pointName) =>
    findChildren(segment, pointName).map(({ attributes }) => {
      const run = runs[attributes.run];
      if (!run) throw new FileError('damaged');
      return {
        count: run.count,
        parse: () => parseNodes(text.slice(run.from, run.to).replace(WRAPPERS, '')),
      };
    });
  return read(parseNodes(outline)[0], runsIn);
}
