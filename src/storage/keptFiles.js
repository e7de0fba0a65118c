import { Directory, File, Paths } from 'expo-file-system';
import { wrapStorageErrors } from './StorageError';

const UNFINISHED = 'unfinished';

/**
 * @typedef {object} KeptFiles Durable bytes by name. A write is whole or absent; calls reject with a StorageError.
 * @property {() => Promise<string[]>} list
 * @property {(name: string) => Promise<Uint8Array | null>} read
 * @property {(name: string, bytes: Uint8Array) => Promise<void>} write
 * @property {(name: string) => Promise<void>} remove
 */

/**
 * A folder under `kept/`, which native code leaves out of backups.
 * @returns {KeptFiles}
 */
export function openKeptFiles(space) {
  const folder = () => new Directory(Paths.document, 'kept', space);
  const fileNamed = (name) => new File(folder(), name);

  function list() {
    const files = folder().exists ? folder().list() : [];
    return files.map((file) => file.name).filter((name) => name !== UNFINISHED);
  }

  function write(name, bytes) {
    folder().create({ intermediates: true, idempotent: true });
    const draft = fileNamed(UNFINISHED);
    draft.create({ overwrite: true });
    try {
      draft.write(bytes);
    } catch (error) {
      draft.delete();
      throw error;
    }
    draft.moveSync(fileNamed(name), { overwrite: true });
  }

  return {
    list: () => wrapStorageErrors('unreadable', list),
    read: (name) =>
      wrapStorageErrors('unreadable', () => (fileNamed(name).exists ? fileNamed(name).bytes() : null)),
    write: (name, bytes) => wrapStorageErrors('unwritable', () => write(name, bytes)),
    remove: (name) =>
      wrapStorageErrors('unwritable', () => void (fileNamed(name).exists && fileNamed(name).delete())),
  };
}
