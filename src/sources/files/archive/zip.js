import { Unzip, UnzipInflate, unzipSync, Zip, ZipDeflate } from 'fflate/browser';
import { FileError, MAX_FILE_BYTES, refuseIfTooLarge } from '../FileError';

/** Deflate packs a thousandfold at most, so one step can overshoot the limit by only some megabytes. */
const STEP_BYTES = 8192;
/** Room for one file's entry in the archive's directory, and for the directory's end. */
const DIRECTORY_BYTES = 256;

/** macOS adds a hidden `._` twin of each file. */
const isWorkoutName = (path) => /(^|\/)[^./][^/]*\.(tcx|gpx|fit)$/i.test(path);

const countBytes = (chunks) => chunks.reduce((sum, chunk) => sum + chunk.length, 0);

function joinBytes(chunks) {
  const bytes = new Uint8Array(countBytes(chunks));
  chunks.reduce((at, chunk) => (bytes.set(chunk, at), at + chunk.length), 0);
  return bytes;
}

const asFileError = (cause, code) => (cause instanceof FileError ? cause : new FileError(code, { cause }));

/** Reads only the directory, which is at the end, and so is the first thing that a cut-off archive lacks. */
export function countWorkoutFiles(bytes) {
  refuseIfTooLarge(bytes.length);
  let [count, entries] = [0, 0];
  function note({ name, originalSize }) {
    if (++entries > bytes.length) throw new FileError('damaged');
    if (!isWorkoutName(name)) return false;
    refuseIfTooLarge(originalSize);
    count++;
    return false;
  }
  try {
    unzipSync(bytes, { filter: note });
  } catch (cause) {
    throw asFileError(cause, 'cutOff');
  }
  return count;
}

/** Unpacks in steps, so that memory holds one file at a time, and a size that was misstated is caught. */
export function* extractWorkoutFiles(bytes) {
  const ready = [];
  const unzip = new Unzip((entry) => {
    if (!isWorkoutName(entry.name)) return;
    const chunks = [];
    let size = 0;
    entry.ondata = (error, chunk, isLast) => {
      if (error) throw error;
      refuseIfTooLarge((size += chunk.length));
      chunks.push(chunk);
      if (isLast) ready.push({ name: entry.name.split('/').pop(), bytes: joinBytes(chunks.splice(0)) });
    };
    entry.start();
  });
  unzip.register(UnzipInflate);

  for (let at = 0; at < bytes.length; at += STEP_BYTES) {
    try {
      unzip.push(bytes.subarray(at, at + STEP_BYTES), at + STEP_BYTES >= bytes.length);
    } catch (cause) {
      throw asFileError(cause, 'damaged');
    }
    yield* ready.splice(0);
  }
}

function startZip() {
  const chunks = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  return { zip, chunks, count: 0 };
}

/** Packs files as they come, in as many ZIPs as it takes for the app to be able to open each. */
export function startZips(limitBytes = MAX_FILE_BYTES) {
  const parts = [];
  const timesUsed = new Map();

  // TCX packs to well under a quarter.
  const hasRoom = ({ chunks, count }, bytes) =>
    countBytes(chunks) + bytes.length / 4 + (count + 2) * DIRECTORY_BYTES <= limitBytes;

  return {
    add({ name, bytes }) {
      if (parts.length === 0 || !hasRoom(parts.at(-1), bytes)) parts.push(startZip());
      const times = (timesUsed.get(name) ?? 0) + 1;
      timesUsed.set(name, times);
      // On TCX the quickest level packs almost as well as the rest.
      const entry = new ZipDeflate(times === 1 ? name : name.replace(/\.\w+$/, `-${times}$&`), { level: 1 });
      parts.at(-1).zip.add(entry);
      parts.at(-1).count++;
      entry.push(bytes, true);
    },
    /** @returns {Uint8Array[]} */
    finish: () =>
      parts.map(({ zip, chunks }) => {
        zip.end();
        return joinBytes(chunks.splice(0));
      }),
  };
}
