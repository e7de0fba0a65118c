import { StorageError } from '@/storage/StorageError';
import { getLogbookStore } from '../../workouts/logbook';
import { countWorkouts } from './importResult';

/** Each save redraws the log, and a batch's recordings wait in memory. */
const [BATCH_FILES, BATCH_BYTES] = [40, 8e6];

/**
 * Collects files that have been read, and keeps them some at a time. It rejects only with a StorageError.
 * @param {import('./importResult').ImportResult} result Counts each file, also one that cannot be analysed
 * @param {(file: import('../keptWorkouts').ReadFile) => void} [onKept]
 */
export function createFileBatch(services, result, onKept) {
  const waiting = [];

  async function keep(files) {
    try {
      const outcomes = await getLogbookStore(services).getState().keepFiles(files);
      files.forEach((file, index) => {
        countWorkouts(result, file.recordings, outcomes[index]);
        onKept?.(file);
      });
    } catch (error) {
      if (error instanceof StorageError) throw error;
      if (files.length === 1) result.skipped.push({ name: files[0].name, code: 'failed' });
      else for (const file of files) await keep([file]);
    }
  }

  async function flush() {
    if (waiting.length > 0) await keep(waiting.splice(0));
  }

  return {
    flush,
    async add(file) {
      waiting.push(file);
      const bytes = waiting.reduce((sum, each) => sum + each.bytes.length, 0);
      if (waiting.length >= BATCH_FILES || bytes >= BATCH_BYTES) await flush();
    },
  };
}
