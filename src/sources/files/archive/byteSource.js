import { FileError } from '../FileError';

/**
 * @typedef {object} ByteSource A file of any size, read a part at a time.
 * @property {number} size
 * @property {(offset: number, length: number) => Promise<Uint8Array>} read Gives fewer bytes only at the end
 */

/** The same source, where whatever the system throws is a FileError. */
export const withReadErrors = ({ size, read }) => ({
  size,
  read: (offset, length) =>
    read(offset, length).catch((cause) => {
      throw new FileError('unreadable', { cause });
    }),
});

export function joinBytes(chunks) {
  const bytes = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  chunks.reduce((at, chunk) => (bytes.set(chunk, at), at + chunk.length), 0);
  return bytes;
}

export const viewBytes = (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
