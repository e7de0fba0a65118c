import { FileError } from '../FileError';
import { decodeText } from './decodeText';
import { findChildren, getLocalName, parseNodes } from './nodes';
import { findRoot, scanOutline } from './outline';
import { createPointTable } from './pointTable';
import { readGpx } from './readGpx';
import { readTcx } from './readTcx';

const READERS = new Map([
  ['gpx', readGpx],
  ['trainingcenterdatabase', readTcx],
]);

const isUtf16 = ([first, second]) => first + second === 0xfe + 0xff;

/**
 * @param {() => Promise<void>} pause
 * @returns {Promise<import('../activity').Activity[]>}
 */
export async function readXml(bytes, pause) {
  if (isUtf16(bytes)) throw new FileError('utf16');
  const text = await decodeText(bytes, pause);
  await pause();
  const root = findRoot(text);
  const read = root && READERS.get(getLocalName(root.name));
  if (!read) return [];

  const table = createPointTable();
  const { outline, runs } = await scanOutline(text, root, table, pause);
  function findRun({ attributes }) {
    if (!runs[attributes.run]) throw new FileError('damaged');
    return runs[attributes.run];
  }
  const readPoints = (segments, pointName) =>
    table.pick(segments.map((segment) => findChildren(segment, pointName).map(findRun)));
  return read(parseNodes(outline)[0], readPoints);
}
