export const MAX_FILE_BYTES = 50 * 1024 * 1024;
export const MAX_XML_DEPTH = 64;

/**
 * @typedef {'empty' | 'cutOff' | 'damaged' | 'notWorkout' | 'planned' | 'noTimes' | 'noSport' | 'utf16'
 *   | 'tooLarge' | 'tooLong' | 'tooDeep' | 'unreadable'} FileErrorCode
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
