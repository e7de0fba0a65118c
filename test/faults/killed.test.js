import { dyingAt, everythingOn, usedPhone } from '@test/faults';
import { speak } from '@test/locales';
import { gpxFile, newPhone, openAll, openApp, startApp } from '@test/logbook';
import { eightHundreds, steadyPlan } from '@test/plans';
import { runOn } from '@test/scriptedHealth';
import { yieldToUi } from '@/lib/scheduling';

const keptIds = (app) => app.ids().filter((id) => app.entry(id).kept);

beforeAll(() => speak());

/** Kills the app at the first write of `act`, then at the second, and so on. Gives what each restart finds. */
async function afterEachKill(makePhone, open, act) {
  const found = [];
  for (let fatalWrite = 1; ; fatalWrite++) {
    const phone = await makePhone();
    const { doomed, isDead, arm } = dyingAt(phone, fatalWrite);
    const app = await open(doomed);
    arm();
    await act(app, phone).catch((error) => expect(isDead() || error).toBe(true));
    await yieldToUi();
    const wasKilled = isDead();
    const state = await everythingOn(phone);
    if (!wasKilled) return { killed: found, finished: state };
    found.push(state);
  }
}

test('a first import that is killed at any write ends as one that was not', async () => {
  const { killed, finished } = await afterEachKill(
    () => newPhone([1, 2, 20, 40, 41, 70, 100, 101, 102].map((daysAgo) => runOn(daysAgo))),
    startApp,
    (app) => app.logbook().refresh(),
  );
  expect(finished.entries).toHaveLength(9);
  expect(killed.length).toBeGreaterThan(10);
  killed.forEach((state) => expect(state).toEqual(finished));
});

test('so does an import of new, changed and deleted workouts', async () => {
  const { killed, finished } = await afterEachKill(usedPhone, openApp, (app, { health }) => {
    health.put(runOn(1));
    health.put(runOn(120, { id: 'run-40', paceS: 250 }));
    health.delete('run-75');
    return app.logbook().refresh();
  });
  expect(finished.entries.slice(0, 3)).toMatchObject([
    { id: 'run-1' },
    { id: 'run-2' },
    { id: 'run-40', favourite: true, activeSeconds: 1250 },
  ]);
  expect(killed.length).toBeGreaterThan(5);
  killed.forEach((state) => expect(state).toEqual(finished));
});

test.each([
  ['keeping a file', async (app) => app.logbook().keepFile(await gpxFile(['2025-01-05', '2026-05-09']))],
  ['removing a kept workout', (app) => app.logbook().removeKept(keptIds(app)[0])],
  ['marking a favourite', (app) => app.logbook().setFavourite('run-2', true)],
  ['changing a setting', (app) => app.settings().change({ favouritesOnly: true })],
  ['saving a new plan', (app) => app.plans().save(steadyPlan())],
  ['editing a plan', (app) => app.plans().save(eightHundreds({ name: 'Thursday 800s' }))],
  ['deleting a plan', (app) => app.plans().remove(app.plans().plans[0])],
])('%s happens wholly or not at all, wherever it is killed', async (_, act) => {
  const before = await everythingOn(await usedPhone());
  const { killed, finished } = await afterEachKill(usedPhone, openAll, act);
  expect(finished).not.toEqual(before);
  expect(killed).not.toEqual([]);
  killed.forEach((state) => expect([before, finished]).toContainEqual(state));
});

test('removing a file’s last workout leaves neither bytes without a workout, nor a workout without bytes', async () => {
  async function phoneWithOneKept() {
    const phone = await usedPhone();
    const app = await openApp(phone);
    await app.logbook().removeKept(keptIds(app)[0]);
    return phone;
  }
  const before = await everythingOn(await phoneWithOneKept());
  const { killed, finished } = await afterEachKill(phoneWithOneKept, openApp, (app) =>
    app.logbook().removeKept(keptIds(app)[0]),
  );
  expect(finished.keptFiles).toEqual([]);
  expect(killed.length).toBeGreaterThan(4);
  killed.forEach((state) => expect([before, finished]).toContainEqual(state));
});
