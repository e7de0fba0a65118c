import { DAY_MS } from '@/domain/measures';
import { createEmptyColumn } from '../activity';
import { FileError } from '../FileError';
import { endsInChecksum } from './checksum';
import { fillColumn } from './fieldValues';
import { startWalk, walkMessages } from './walkMessages';

/**
 * @typedef {object} FitFile One file of a chain.
 * @property {Record<string, object[]>} messages By their names in the profile
 * @property {import('../activity').Points} records Their columns, as the profile names them
 * @property {boolean} isClosed The device finished it with a checksum
 * @property {boolean} isCut It lacks bytes that it should have
 */

/** Several days of recording. */
const MAX_MESSAGES = 1_000_000;
const STEP_BYTES = 16_384;
/** One column of this many records takes a phone a millisecond or so. */
const MANY_ROWS = 2000;
const SHORTEST_HEADER = 12;
/** A record may end in this many bytes of fields without a value. */
const LONGEST_BLANK = 255;

const hasHeaderAt = (bytes, at) =>
  (bytes[at] === 12 || bytes[at] === 14) &&
  String.fromCharCode(...bytes.subarray(at + 8, at + 12)) === '.FIT';

/** Where a file's messages begin and end. A device writes their size last of all, so it may still be 0. */
async function readHeader(bytes, view, start, pause) {
  const from = start + bytes[start];
  if (from > bytes.length) throw new FileError('cutOff');
  const size = view.getUint32(start + 4, true);
  const hasChecksum = size > 0 && bytes[start] > SHORTEST_HEADER && view.getUint16(from - 2) !== 0;
  if (hasChecksum && !(await endsInChecksum(bytes.subarray(start, from), pause)))
    throw new FileError('damaged');
  const isEmpty = hasHeaderAt(bytes, from + 2);
  return { from, statedEnd: size > 0 || isEmpty ? from + size : null };
}

/** A flipped bit can also make the last message seem cut, but hardly ever one that is laid out like earlier records. */
function stopsWhileRecording({ ending, cutLayout, messages, recordTimes }) {
  const [before, last] = recordTimes.slice(-2);
  const isSteady = last >= before && last - before < DAY_MS;
  // Without a `kind`, it is a record or one of the unread messages that watches write between records.
  return ending === 'cut' && isSteady && !messages.session && Boolean(cutLayout) && !cutLayout.kind;
}

/** Where a file without a size ends: storage that was set aside and never written holds only zeros, or only ones. */
function findWrittenEnd(bytes) {
  const filler = bytes[bytes.length - 1];
  let end = bytes.length;
  if (filler === 0 || filler === 0xff) while (bytes[end - 1] === filler) end--;
  return bytes.length - end > LONGEST_BLANK ? end : bytes.length;
}

async function readRecords({ recordTimes, recordLayouts }, view, pause) {
  const records = { time: Float64Array.from(recordTimes) };
  for (const layout of recordLayouts.filter(({ rows }) => rows.length > 0)) {
    for (const field of layout.fields) {
      fillColumn((records[field.column] ??= createEmptyColumn(recordTimes.length)), view, field, layout);
      if (layout.rows.length > MANY_ROWS) await pause();
    }
    await pause();
  }
  return records;
}

/**
 * Reads each file of a chain in one walk. One that was never closed is read up to its last whole message.
 * @param {() => Promise<void>} pause
 * @returns {Promise<FitFile[]>}
 */
export async function decodeFit(bytes, pause) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  if (!hasHeaderAt(bytes, 0)) throw new FileError('damaged');
  const files = [];
  let [start, count] = [0, 0];
  while (hasHeaderAt(bytes, start)) {
    const { from, statedEnd } = await readHeader(bytes, view, start, pause);
    const end = Math.min(statedEnd ?? findWrittenEnd(bytes), bytes.length);
    const walk = startWalk(from);
    while (!walk.ending) {
      walkMessages(walk, bytes, view, end, STEP_BYTES);
      if (count + walk.count > MAX_MESSAGES) throw new FileError('tooLong');
      await pause();
    }

    const next = end + 2;
    const hasRoom = statedEnd !== null && next <= bytes.length;
    const isIntact = hasRoom && (await endsInChecksum(bytes.subarray(start, next), pause));
    const hasChecksum = isIntact || (hasRoom && view.getUint16(end) !== 0);
    const isClosed = hasChecksum && !(next === bytes.length && stopsWhileRecording(walk));
    if (isClosed && (!isIntact || walk.ending === 'nonsense')) throw new FileError('damaged');
    const isCut = walk.ending !== 'whole' || statedEnd > bytes.length;
    files.push({ messages: walk.messages, records: await readRecords(walk, view, pause), isClosed, isCut });
    count += walk.count + 1;
    start = next;
  }
  return files;
}
