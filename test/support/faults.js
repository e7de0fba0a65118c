import { gpxFile, newPhone, openAll } from './logbook';
import { memoryBackend } from './memoryBackend';
import { memoryFiles } from './memoryFiles';
import { eightHundreds } from './plans';
import { runOn, scriptedHealth } from './scriptedHealth';

const WRITES = ['setItem', 'removeItem', 'multiRemove', 'write', 'remove'];
const NO_WATCH = { kind: 'none' };

/**
 * The same phone, with `before` run ahead of each call to its storage and files. It throws to fail the call.
 * @param {(call: {method: string, isWrite: boolean, name: string, content: any}) => void} before
 */
export function intercepting(phone, before) {
  const wrap = (target) =>
    new Proxy(target, {
      get: (_, method) => async (name, content) => {
        await before({ method, isWrite: WRITES.includes(method), name, content });
        return target[method](name, content);
      },
    });
  return { ...phone, backend: wrap(phone.backend), keptFiles: wrap(phone.keptFiles) };
}

/** The same phone, where the app dies just before its write of that number, counted from `arm()`. */
export function dyingAt(phone, fatalWrite) {
  let writes = -Infinity;
  const isDead = () => writes >= fatalWrite;
  const doomed = intercepting(phone, ({ isWrite }) => {
    if (isWrite) writes++;
    if (isDead()) throw new Error('The app was killed');
  });
  return { doomed, isDead, arm: () => (writes = 0) };
}

const HISTORY = [runOn(2), runOn(40, { paceS: 280 }), runOn(75)];
let furnished;

async function furnish() {
  const phone = { ...newPhone(HISTORY), watch: NO_WATCH };
  const app = await openAll(phone);
  await app.settings().change({ sportFilter: 'cycle', healthAsked: true });
  await app.plans().save(eightHundreds());
  const { ids } = await app
    .logbook()
    .keepFile(await gpxFile(['2026-03-01', '2026-05-01'], { sport: 'cycle' }));
  await app.logbook().setFavourite('run-40', true);
  await app.logbook().setLeftOut(ids[0], true);
  await app.logbook().refresh();
  return phone;
}

/** A phone with three runs, a kept file of two rides, a favourite, a ride left out, a plan and a setting. */
export async function usedPhone() {
  const { backend, keptFiles } = await (furnished ??= furnish());
  return {
    backend: memoryBackend(new Map(backend.rows)),
    keptFiles: memoryFiles(new Map(keptFiles.files)),
    health: scriptedHealth(HISTORY),
    watch: NO_WATCH,
  };
}

/** All that a user finds on opening the app, with every page and kept recording read. */
export async function everythingOn(phone) {
  const app = await openAll(phone);
  const { entries, records, error } = app.logbook();
  const { load, change, ...settings } = app.settings();
  const kept = entries.filter((entry) => entry.kept);
  return {
    error,
    setAside: app.setAside,
    entries,
    records,
    settings,
    plans: app.plans().plans,
    pages: JSON.stringify(await Promise.all(entries.map(({ id }) => app.detail(id)))),
    keptRecordings: JSON.stringify(await Promise.all(kept.map(({ id }) => app.logbook().readRecording(id)))),
    keptFiles: [...phone.keptFiles.files.keys()].sort(),
  };
}
