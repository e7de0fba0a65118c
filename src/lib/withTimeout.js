const SOURCE_TIMEOUT_MS = 20_000;

/** Settles as `promise` does, or rejects after `ms`: a slow source counts as one that cannot be reached. */
export function withTimeout(promise, ms = SOURCE_TIMEOUT_MS) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(`No answer in ${ms} ms`)), ms);
    promise.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
