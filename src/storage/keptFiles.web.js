import { createStore, del, get, keys, set } from 'idb-keyval';
import { wrapStorageErrors } from './StorageError';

/** @returns {import('./keptFiles').KeptFiles} */
export function openKeptFiles(space) {
  const store = createStore(`kept-${space}`, 'files');

  function write(name, bytes) {
    // Asks the browser not to clear this site's data when the disk runs low.
    navigator.storage.persist().catch(() => {});
    return set(name, bytes, store);
  }

  return {
    list: () => wrapStorageErrors('unreadable', () => keys(store)),
    read: (name) => wrapStorageErrors('unreadable', async () => (await get(name, store)) ?? null),
    write: (name, bytes) => wrapStorageErrors('unwritable', () => write(name, bytes)),
    remove: (name) => wrapStorageErrors('unwritable', () => del(name, store)),
  };
}
