import { STORAGE_KEYS } from './keys';
import { logbookRows } from './logbookRows';

/**
 * @typedef {object} KeptFile
 * @property {string} name As it was opened
 * @property {Record<string, import('@/domain/workout/shapes').Sport | null>} sports By workout id; null once
 *   the user has removed that workout
 */

/** The kept files by source id. Its last character picks the row, so that years of files make no large one. */
export function openKeptIndex(storage) {
  const rows = logbookRows(storage);

  return {
    /** @returns {Promise<Record<string, KeptFile>>} */
    async read() {
      const parts = await storage.family(STORAGE_KEYS.keptIndex).ids();
      return Object.assign({}, ...(await Promise.all(parts.map((part) => rows.keptIndex(part).read()))));
    },

    /** @param {(file: KeptFile | undefined) => KeptFile | undefined} change */
    update: (sourceId, change) =>
      rows.keptIndex(sourceId.slice(-1)).update((stored) => {
        const { [sourceId]: before, ...others } = stored ?? {};
        const file = change(before);
        return file ? { ...others, [sourceId]: file } : others;
      }),
  };
}
