import { hashText } from '@/lib/hashText';

const ANNOUNCED_MS = 2000;
const POLL_MS = 5;

const sleep = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

/** Runs tasks of one name in turn, across all of the browser's tabs. */
export const withLock = (name, task) => navigator.locks.request(name, task);

/** Tells of rows that another tab wrote. */
export function watchOtherWindows(listener) {
  const onStorage = (event) => event.key && listener(event.key);
  window.addEventListener('storage', onStorage);
  return () => window.removeEventListener('storage', onStorage);
}

// Each tab has its own copy of localStorage, which hears of other tabs' writes a little late: later than a lock
// changes hands. The list of held locks is the same for all, so a writer announces its write as a lock's name.

async function lastAnnounced(name) {
  const prefix = `wrote ${name} `;
  const { held } = await navigator.locks.query();
  return held
    .filter((lock) => lock.name.startsWith(prefix))
    .map((lock) => JSON.parse(lock.name.slice(prefix.length)))
    .reduce((last, write) => (write.turn > last.turn ? write : last), { turn: 0 });
}

/** Call under the row's lock, after writing it. */
export async function announceWrite(name, text) {
  const write = { turn: (await lastAnnounced(name)).turn + 1, hash: hashText(text ?? '') };
  await new Promise((announced) => {
    navigator.locks.request(`wrote ${name} ${JSON.stringify(write)}`, () => {
      announced();
      return sleep(ANNOUNCED_MS);
    });
  });
}

/** Call under the row's lock, before reading it. */
export async function lastWriteArrives(name) {
  const { hash } = await lastAnnounced(name);
  const deadline = Date.now() + ANNOUNCED_MS;
  while (hash && hash !== hashText(localStorage.getItem(name) ?? '') && Date.now() < deadline)
    await sleep(POLL_MS);
}
