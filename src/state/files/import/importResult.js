/**
 * @typedef {object} ImportResult
 * @property {number} added Workouts that are new
 * @property {number} copies Workouts that duplicate one in the log
 * @property {number} known Workouts that were there already
 * @property {number} plans Restored from a backup
 * @property {number} passedOver An archive's files that were never meant to be workouts
 * @property {import('@/sources/files/FileError').SkippedFile[]} skipped
 * @property {boolean} hasRestored
 * @property {boolean} wasStopped
 * @property {Error | null} error What ended it early, such as full storage
 * @property {{id: string, start: number, isNew: boolean} | null} newest New workouts come before known ones
 */

/** @returns {ImportResult} */
export function createImportResult() {
  const counts = { added: 0, copies: 0, known: 0, plans: 0, passedOver: 0 };
  return { ...counts, skipped: [], hasRestored: false, wasStopped: false, error: null, newest: null };
}

function noteNewest(result, workouts, isNew) {
  for (const { id, start } of workouts) {
    const { newest } = result;
    if (!newest || (isNew - newest.isNew || start - newest.start) > 0) result.newest = { id, start, isNew };
  }
}

/**
 * Counts one file's workouts. Those that are neither added nor copies were there already.
 * @param {ImportResult} result
 * @param {{id: string, start: number}[]} workouts
 */
export function countWorkouts(result, workouts, { added = 0, copies = 0 } = {}) {
  result.added += added;
  result.copies += copies;
  result.known += workouts.length - added - copies;
  noteNewest(result, workouts, added + copies > 0);
}
