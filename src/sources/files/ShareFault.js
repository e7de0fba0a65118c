/** Why an export could not be handed over. */
export class ShareFault extends Error {
  name = 'ShareFault';

  /** @param {'unwritable' | 'unshared'} code */
  constructor(code, options) {
    super(code, options);
    this.code = code;
  }
}
