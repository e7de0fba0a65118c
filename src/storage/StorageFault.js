export class StorageFault extends Error {
  name = 'StorageFault';

  /** @param {'unreadable' | 'unwritable' | 'newer'} code 'newer' is a row that a later version of the app wrote */
  constructor(code, cause) {
    super(`Storage is ${code}`, { cause });
    this.code = code;
  }
}
