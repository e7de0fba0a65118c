/** The TCX export of 30 hours, with every sensor each second, is about half of this. */
export const MAX_FILE_BYTES = 100 * 1024 * 1024;
export const MAX_XML_DEPTH = 64;
/** Far above ten years of Garmin's data. They stop only an archive that would never end. */
export const [MAX_ARCHIVE_ENTRIES, MAX_ARCHIVE_BYTES] = [500_000, 100e9];

/**
 * @typedef {'empty' | 'cutOff' | 'damaged' | 'utf16' | 'tooLarge' | 'tooLong' | 'tooDeep' | 'unreadable' | 'failed'
 *   | 'notWorkout' | 'route' | 'noTimes' | 'planned' | 'deviceData' | 'noSport' | 'noDate' | 'noFile' | 'noWorkouts'
 *   | 'unsupportedZip' | 'zipTooDeep' | 'archiveTooLarge' | 'appleHealth' | 'newerBackup'} FileErrorCode
 *
 * @typedef {{name: string, code: FileErrorCode}} SkippedFile
 */

/** Why a file gives no workout. The catalogues have a message for each code. */
export class FileError extends Error {
  name = 'FileError';

  /** @param {FileErrorCode} code */
  constructor(code, options) {
    super(code, options);
    this.code = code;
  }
}

export function refuseIfTooLarge(byteCount) {
  if (byteCount > MAX_FILE_BYTES) throw new FileError('tooLarge');
}

/**
 * Runs a job on one of many files, so that a bad one costs only itself.
 * @param {SkippedFile[]} skipped Gets the file if it is refused, and the result is then undefined
 */
export async function skipIfRefused(skipped, name, job) {
  try {
    return await job();
  } catch (error) {
    if (!(error instanceof FileError)) throw error;
    skipped.push({ name, code: error.code });
  }
}
