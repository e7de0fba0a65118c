/** Runs tasks of one name in turn, across all of the browser's tabs. */
export const withLock = (name, task) => navigator.locks.request(name, task);

/** Tells of rows that another tab wrote. */
export function watchOtherWindows(listener) {
  const onStorage = (event) => event.key && listener(event.key);
  window.addEventListener('storage', onStorage);
  return () => window.removeEventListener('storage', onStorage);
}
