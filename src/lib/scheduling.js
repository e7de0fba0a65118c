import { withTimeout } from '@/lib/withTimeout';

const SLICE_MS = 8;
const PATIENCE_MS = 20_000;

/** Lets the screen draw and take touches. */
export const yieldToUi = () => new Promise((resolve) => setTimeout(resolve));

/** Gives a function to await between the steps of a long job. It breathes once the job has run for a slice. */
export function createTimeSlicer() {
  let sliceStart = performance.now();
  return async () => {
    if (performance.now() - sliceStart < SLICE_MS) return;
    await yieldToUi();
    sliceStart = performance.now();
  };
}

/** A source's answer, or a rejection if it hangs. */
export const inTime = (answer) => withTimeout(answer, PATIENCE_MS);

/**
 * Runs a job one call at a time. All calls that come during a run share one more run after it.
 * @param {() => Promise<void>} job Must not reject
 */
export function serialise(job) {
  let last = Promise.resolve();
  let waiting = null;
  return () =>
    (waiting ??= last =
      last.then(() => {
        waiting = null;
        return job();
      }));
}
