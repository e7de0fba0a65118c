import { createTimeSlicer } from '@/lib/scheduling';
import { FileError, refuseIfTooLarge } from '../FileError';
import { withReadErrors } from './byteSource';

/**
 * @typedef {object} ListedFile
 * @property {string} name
 * @property {() => Promise<Uint8Array>} read Its plain bytes, verified. Rejects with a FileError. One read at a time
 * @property {string} [title] These three are what a service's list of activities says of it
 * @property {string} [note]
 * @property {import('@/domain/sports').Sport | null} [sport]
 *
 * @typedef {object} Contents
 * @property {'file' | 'archive' | 'backup'} kind
 * @property {ListedFile[]} files The workout files; of a backup, all files, by their paths
 * @property {import('../FileError').SkippedFile[]} skipped
 */

const HEAD_BYTES = 256;

const isZip = ([p, k]) => p === 0x50 && k === 0x4b;
const isGzip = ([first, second]) => first === 0x1f && second === 0x8b;
const isAppleHealthXml = (head) => /<(!DOCTYPE )?HealthData\b/.test(String.fromCharCode(...head));

const loadPacking = () => import('./packing');

const withGunzip = (file, pause) => ({
  ...file,
  async read() {
    const bytes = await file.read();
    return isGzip(bytes) ? (await loadPacking()).gunzip(bytes, pause) : bytes;
  },
});

/**
 * What a picked file holds, with no workout read yet. Rejects with a FileError.
 * @param {import('./byteSource').ByteSource & {name: string}} picked
 * @param {() => Promise<void>} [pause] Awaited between steps, also of later reads. It may reject to stop them
 * @returns {Promise<Contents>}
 */
export async function listContents(picked, pause = createTimeSlicer()) {
  const source = withReadErrors(picked);
  const head = await source.read(0, HEAD_BYTES);
  if (isAppleHealthXml(head)) throw new FileError('appleHealth');
  if (!isZip(head)) {
    refuseIfTooLarge(source.size);
    const file = { name: picked.name, read: () => source.read(0, source.size) };
    return { kind: 'file', files: [withGunzip(file, pause)], skipped: [] };
  }
  const contents = await (await loadPacking()).listArchive(source, pause);
  return { ...contents, files: contents.files.map((file) => withGunzip(file, pause)) };
}
