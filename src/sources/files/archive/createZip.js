import { Deflate, Zip, ZipPassThrough } from 'fflate/browser';
import { createTimeSlicer } from '@/lib/scheduling';
import { ShareError } from '../device/ShareError';

/** Without ZIP64, which fflate does not write. Each entry takes some room in the directory too. */
const [MOST_BYTES, MOST_ENTRIES] = [4e9, 65_535];
const STEP_BYTES = 16_384;
const DEFLATED = 8;

/** fflate's own ZipDeflate holds back the first 96 KB, and then packs them in one go. */
function createEntry(name) {
  const entry = new ZipPassThrough(name);
  // On workout files the quickest level packs almost as well as the rest.
  const deflate = new Deflate({ level: 1 }, (bytes, isLast) => entry.ondata(null, bytes, isLast));
  entry.compression = DEFLATED;
  entry.process = (bytes, isLast) => {
    deflate.push(bytes, isLast);
    if (!isLast) deflate.flush();
  };
  return entry;
}

/**
 * Packs files as they come, a step at a time, so that neither memory nor the screen waits for the whole.
 * @param {(bytes: Uint8Array) => void} append Takes the ZIP's next bytes
 */
export function createZip(append) {
  const pause = createTimeSlicer();
  const timesUsed = new Map();
  const packed = [];
  let [size, entries] = [0, 0];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    packed.push(chunk);
  });

  function flush() {
    for (const chunk of packed.splice(0)) {
      size += chunk.length;
      if (size > MOST_BYTES || entries > MOST_ENTRIES) throw new ShareError('tooLarge');
      append(chunk);
    }
  }

  return {
    /** A name that is taken gets a number. */
    async add({ name, bytes }) {
      const times = (timesUsed.get(name) ?? 0) + 1;
      timesUsed.set(name, times);
      entries++;
      const entry = createEntry(times === 1 ? name : name.replace(/\.\w+$/, `-${times}$&`));
      zip.add(entry);
      for (let at = 0, isLast = false; !isLast; at += STEP_BYTES) {
        isLast = at + STEP_BYTES >= bytes.length;
        entry.push(bytes.subarray(at, at + STEP_BYTES), isLast);
        flush();
        await pause();
      }
    },

    finish() {
      zip.end();
      flush();
    },
  };
}
