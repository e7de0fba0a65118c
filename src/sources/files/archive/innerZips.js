import { joinBytes } from './byteSource';
import { unpackEntry } from './readZip';

/** Holds the directory of some 100,000 files, so that finding it takes one pass. */
const WINDOW_BYTES = 16 * 2 ** 20;

/** Unpacks an entry from its start, and holds only the last stretch. */
function createWindow(entry, pause, windowBytes) {
  const stream = unpackEntry(entry, pause);
  const held = [];
  let [start, end] = [0, 0];

  return {
    entry,
    hasPassed: (offset) => offset < start,

    async read(offset, length) {
      // Reading up to the end also takes the step that verifies the checksum.
      while (end < offset + length || end === entry.size) {
        const { done, value: bytes } = await stream.next();
        if (done) break;
        held.push({ at: end, bytes });
        end += bytes.length;
        while (held.length > 1 && held[1].at <= Math.min(offset, end - windowBytes)) held.shift();
        start = held[0].at;
      }
      return joinBytes(
        held
          .filter(({ at, bytes }) => at < offset + length && at + bytes.length > offset)
          .map(({ at, bytes }) => bytes.subarray(Math.max(0, offset - at), offset + length - at)),
      );
    },
  };
}

/**
 * Gives a function that opens a ZIP inside a ZIP, with no room on disk. Deflated data has no random access, so a
 * read far behind the last one unpacks from the start again. All that it opens share one window of memory.
 * @returns {(entry: import('./readZip').ZipEntry) => import('./byteSource').ByteSource}
 */
export function createInnerZipOpener(pause, windowBytes = WINDOW_BYTES) {
  let window = null;
  return (entry) => ({
    size: entry.size,
    async read(offset, length) {
      if (window?.entry !== entry || window.hasPassed(offset))
        window = createWindow(entry, pause, windowBytes);
      try {
        return await window.read(offset, length);
      } catch (error) {
        window = null;
        throw error;
      }
    },
  });
}
