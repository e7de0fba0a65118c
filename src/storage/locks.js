const queues = new Map();

/** Runs tasks of one name in turn. On a phone the screen and the background task share this one runtime. */
export function withLock(name, task) {
  const result = (queues.get(name) ?? Promise.resolve()).then(task);
  const settled = result.catch(() => {}).then(() => queues.get(name) === settled && queues.delete(name));
  queues.set(name, settled);
  return result;
}

/** Tells of rows that another window wrote. A phone has only one. */
export const watchOtherWindows = () => () => {};

/** With one window, every read sees the last write. */
export const announceWrite = () => {};
export const lastWriteArrives = () => {};
