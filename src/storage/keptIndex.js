import { group } from 'd3-array';
import { STORAGE_KEYS } from './keys';
import { logbookRows } from './logbookRows';

/** @typedef {import('./logbookRows').KeptFile} KeptFile */

/** The kept files by source id. Its last character picks the row, so that years of files make no large one. */
export function openKeptIndex(storage) {
  const rows = logbookRows(storage);

  return {
    /** @returns {Promise<Record<string, KeptFile>>} */
    async read() {
      const parts = await storage.family(STORAGE_KEYS.keptIndex).ids();
      return Object.assign({}, ...(await Promise.all(parts.map((part) => rows.keptIndex(part).read()))));
    },

    /** @param {(file: KeptFile | undefined, sourceId: string) => KeptFile | undefined} change Undefined is no entry */
    async update(sourceIds, change) {
      for (const [part, ids] of group(sourceIds, (sourceId) => sourceId.slice(-1))) {
        await rows.keptIndex(part).update((stored) => {
          const files = { ...stored };
          for (const sourceId of ids) {
            files[sourceId] = change(files[sourceId], sourceId);
            if (!files[sourceId]) delete files[sourceId];
          }
          return files;
        });
      }
    },
  };
}
