import { FileError, refuseIfTooLarge } from '../FileError';
import { joinBytes, viewBytes } from './byteSource';
import { createChecksum, createInflater, splitIntoSteps } from './inflate';

// zip.js reads the directory. Entries are unpacked with fflate, in steps between which the screen can draw.

/**
 * @typedef {import('./byteSource').ByteSource} ByteSource
 * @typedef {object} ZipEntry
 * @property {ByteSource} zip
 * @property {string} path
 * @property {number} size Unpacked
 * @property {number} packedSize
 * @property {number} offset
 * @property {number} crc
 * @property {number | null} method Null if it needs a password
 */

const [STORED, DEFLATED] = [0, 8];
const LOCAL_HEADER = { bytes: 30, signature: 0x04034b50, nameLengthAt: 26, extraLengthAt: 28 };
const READ_BYTES = 262_144;
/** Each entry's checksum guards it, so an odd directory is no reason to refuse the whole. */
const LENIENT = { strictness: 'tolerant' };

/** @returns {AsyncGenerator<ZipEntry>} */
export async function* readDirectory(zip) {
  const { ERR_EOCDR_NOT_FOUND, ZipReader } = await import('./zipLibrary');
  // A copy, since zip.js takes a view to start where its buffer does.
  const readUint8Array = async (offset, length) => new Uint8Array(await zip.read(offset, length));
  const reader = new ZipReader({ size: zip.size, readUint8Array }, LENIENT);
  try {
    for await (const entry of reader.getEntriesGenerator()) {
      yield {
        zip,
        path: entry.filename.replaceAll('\\', '/'),
        size: entry.uncompressedSize,
        packedSize: entry.compressedSize,
        offset: entry.offset,
        crc: entry.signature,
        method: entry.encrypted ? null : entry.compressionMethod,
      };
    }
  } catch (cause) {
    if (cause instanceof FileError) throw cause;
    // The directory is at the end, and so is the first thing that a cut-off archive lacks.
    throw new FileError(cause.message === ERR_EOCDR_NOT_FOUND ? 'cutOff' : 'damaged', { cause });
  }
}

async function findData({ zip, offset, packedSize }) {
  const header = viewBytes(await zip.read(offset, LOCAL_HEADER.bytes));
  if (header.byteLength < LOCAL_HEADER.bytes || header.getUint32(0, true) !== LOCAL_HEADER.signature)
    throw new FileError('damaged');
  const start =
    offset +
    LOCAL_HEADER.bytes +
    header.getUint16(LOCAL_HEADER.nameLengthAt, true) +
    header.getUint16(LOCAL_HEADER.extraLengthAt, true);
  if (start + packedSize > zip.size) throw new FileError('damaged');
  return { start, end: start + packedSize };
}

/**
 * An entry's bytes in small chunks, never more than it states. The checksum is verified after the last.
 * @param {ZipEntry} entry
 */
export async function* unpackEntry(entry, pause) {
  if (entry.method !== STORED && entry.method !== DEFLATED) throw new FileError('unsupportedZip');
  const unpack = entry.method === STORED ? (bytes) => [bytes] : createInflater();
  const checksum = createChecksum();
  const { start, end } = await findData(entry);
  for (let at = start; at < end; at += READ_BYTES) {
    for (const step of splitIntoSteps(await entry.zip.read(at, Math.min(READ_BYTES, end - at)))) {
      for (const chunk of unpack(step)) {
        if (checksum.add(chunk) > entry.size) throw new FileError('damaged');
        yield chunk;
      }
      await pause();
    }
  }
  checksum.verify(entry);
}

/** @param {ZipEntry} entry */
export async function readEntry(entry, pause) {
  refuseIfTooLarge(entry.size);
  const chunks = [];
  for await (const chunk of unpackEntry(entry, pause)) chunks.push(chunk);
  return joinBytes(chunks);
}
