import { closeSync, existsSync, openSync, readSync, statSync } from 'node:fs';
import { basename } from 'node:path';

/**
 * A file on disk, as the picker gives one. Null if it is not there.
 * @returns {(import('@/sources/files/archive/byteSource').ByteSource & {name: string}) | null}
 */
export function readInput(path) {
  const stats = existsSync(path) ? statSync(path) : null;
  if (!stats?.isFile()) return null;
  return {
    name: basename(path),
    size: stats.size,
    async read(offset, length) {
      const bytes = new Uint8Array(Math.max(0, Math.min(length, stats.size - offset)));
      const descriptor = openSync(path);
      try {
        return bytes.subarray(0, readSync(descriptor, bytes, 0, bytes.length, offset));
      } finally {
        closeSync(descriptor);
      }
    },
  };
}
