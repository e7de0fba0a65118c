/** The TCX export of 30 hours, with every sensor each second, is about half of this. */
export const MAX_FILE_BYTES = 100 * 1024 * 1024;
export const MAX_XML_DEPTH = 64;

/**
 * @typedef {'empty' | 'cutOff' | 'damaged' | 'notWorkout' | 'route' | 'planned' | 'deviceData' | 'noTimes'
 *   | 'noSport' | 'utf16' | 'tooLarge' | 'tooLong' | 'tooDeep' | 'unreadable'} FileErrorCode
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
