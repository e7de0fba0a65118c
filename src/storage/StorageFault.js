export class StorageFault extends Error {
  name = 'StorageFault';

  /** @param {'unreadable' | 'unwritable' | 'newer'} code 'newer' is a row that a later version of the app wrote */
  constructor(code, cause) {
    super(`Storage is ${code}`, { cause });
    this.code = code;
  }
}

/** Runs a call to the platform's storage, and rejects with a StorageFault if it fails. */
export async function failingAs(code, call) {
  try {
    return await call();
  } catch (cause) {
    throw new StorageFault(code, cause);
  }
}
