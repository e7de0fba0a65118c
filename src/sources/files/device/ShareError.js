/** Why an export could not be handed over. */
export class ShareError extends Error {
  name = 'ShareError';

  /** @param {'unwritable' | 'unshared' | 'tooLarge'} code */
  constructor(code, options) {
    super(code, options);
    this.code = code;
  }
}
