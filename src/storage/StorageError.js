export class StorageError extends Error {
  name = 'StorageError';

  /**
   * @param {'unreadable' | 'unwritable' | 'tooLarge' | 'newer'} code 'newer' is a row that a later version of the
   *   app wrote
   */
  constructor(code, cause) {
    super(`Storage is ${code}`, { cause });
    this.code = code;
  }
}

/** Runs a call to the platform's storage, and rejects with a StorageError if it fails. */
export async function wrapStorageErrors(code, call) {
  try {
    return await call();
  } catch (cause) {
    throw new StorageError(code, cause);
  }
}
