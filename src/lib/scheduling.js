const SLICE_MS = 8;
/** For work that the user waits for. Each yield costs up to a frame, so shorter slices would double the wait. */
export const FILE_SLICE_MS = 24;

/** Lets the screen draw and take touches. */
export const yieldToUi = () => new Promise((resolve) => setTimeout(resolve));

/**
 * Gives a function to await between the steps of a long job. It yields to the UI after each slice of work.
 * Before a step that is long in itself, call it with `{ beforeLongStep: true }`, and it yields sooner.
 */
export function createTimeSlicer(sliceMs = SLICE_MS) {
  let sliceStart = performance.now();
  return async ({ beforeLongStep = false } = {}) => {
    if (performance.now() - sliceStart < (beforeLongStep ? sliceMs / 4 : sliceMs)) return;
    await yieldToUi();
    sliceStart = performance.now();
  };
}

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

/** Calls that name a job which is still running share its result. */
export function createJobSharer() {
  const running = new Map();
  return (name, job) => {
    if (!running.has(name))
      running.set(
        name,
        job().finally(() => running.delete(name)),
      );
    return running.get(name);
  };
}
