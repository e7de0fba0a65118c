import { dyingAt } from '@test/faults';
import { speak } from '@test/locales';
import { gpxFile, newPhone, openApp, startApp } from '@test/logbook';
import { runOn } from '@test/scriptedHealth';
import { buildRecording } from '@test/recordings';
import { gpxOf, fileOf } from '@test/xmlFiles';
import { readWorkoutFile } from '@/sources/files/readWorkoutFile';
import { SourceBusy } from '@/sources/contracts';
import { packWorkouts, unpackWorkouts } from '@/storage/workoutTable';
import { getWorkoutWriter } from './workoutWriter';

const WRONG = { analysisVersion: 0, distanceM: 99, efforts: [[57, 0]] };

/** Three runs and a kept one, all stored with wrong figures by an older analysis. */
async function outdatedPhone() {
  const phone = newPhone([runOn(40), runOn(10), runOn(80)]);
  const app = await openApp(phone);
  await app.logbook().keepFile(await gpxFile(['2026-03-01']));
  const { entries, records } = app.logbook();
  for (const [name, text] of phone.backend.rows) {
    if (!name.includes('/month/')) continue;
    const row = JSON.parse(text);
    const value = packWorkouts(unpackWorkouts(row.value).map((workout) => ({ ...workout, ...WRONG })));
    phone.backend.rows.set(name, JSON.stringify({ ...row, value }));
  }
  phone.health.getSamples.mockClear();
  return { phone, right: { entries, records } };
}

const distances = (app) => app.logbook().entries.map(({ distanceM }) => Math.round(distanceM));
const readIds = ({ health }) => health.getSamples.mock.calls.flat();

beforeAll(() => speak());

test('figures and records are worked out again without being viewed, newest first, and once', async () => {
  const { phone, right } = await outdatedPhone();
  expect((await openApp(phone)).logbook()).toMatchObject(right);
  await openApp(phone);
  expect(readIds(phone)).toEqual(['run-10', 'run-40', 'run-80']);
});

test('killed at any write, it ends the same', async () => {
  let fatalWrite = 1;
  for (let wasKilled = true; wasKilled; fatalWrite++) {
    const { phone, right } = await outdatedPhone();
    const { doomed, isDead, arm } = dyingAt(phone, fatalWrite);
    const app = await startApp(doomed);
    arm();
    await app.logbook().refresh();
    wasKilled = isDead();
    expect((await openApp(phone)).logbook()).toMatchObject(right);
  }
  expect(fatalWrite).toBeGreaterThan(5);
});

test('a busy store holds up no kept workout, and the rest follow where it stopped', async () => {
  const { phone } = await outdatedPhone();
  const read = phone.health.getSamples.getMockImplementation();
  phone.health.getSamples.mockImplementation((id) =>
    id === 'run-10' ? read(id) : Promise.reject(new SourceBusy()),
  );
  const app = await openApp(phone);
  expect(distances(app)).toEqual([5000, 99, 99, 2002]);

  phone.health.getSamples.mockClear().mockImplementation(read);
  await app.logbook().refresh();
  expect([distances(app), readIds(phone)]).toEqual([
    [5000, 5000, 5000, 2002],
    ['run-40', 'run-80'],
  ]);
});

test('a workout that its source no longer gives keeps its figures, and is asked for once a launch', async () => {
  const { phone } = await outdatedPhone();
  phone.health.held.delete('run-80');
  const app = await openApp(phone);
  await app.logbook().refresh();
  expect([distances(app), app.notice()]).toEqual([[5000, 5000, 99, 2002], null]);
  expect(readIds(phone).filter((id) => id === 'run-80')).toHaveLength(1);
});

test('what 1.0.0 stored with wrong figures is right in List and Records after the update, unopened', async () => {
  const drive = [{ distanceM: 3000 }, { seconds: 300, speedMs: 11 }];
  const driven = runOn(10, { id: 'driven', legs: drive, stepS: 5 });
  const run = buildRecording({ legs: [{ distanceM: 3000, paceS: 330 }], start: Date.UTC(2026, 4, 1, 7) });
  const file = fileOf(gpxOf({ ...run, route: { ...run.route, t: [-86_400, ...run.route.t.slice(1)] } }));
  const recordings = await readWorkoutFile(file);
  const [{ id, sourceId }] = recordings;
  const phone = newPhone([driven]);
  await (await openApp(phone)).logbook().keepFile({ ...file, recordings });

  // Its rows as 1.0.0 wrote them: a 1 km record by car, and a run on the day before.
  const dayBefore = run.start - 86_400_000;
  const spanMs = driven.end - driven.start;
  // prettier-ignore
  const months = {
    [new Date(driven.start).toISOString().slice(0, 7)]: ['driven', driven.sourceId, driven.sourceName, 'run', driven.start, driven.end, 120, 1200, 6300, 0, null, 'old', [spanMs, 1200, 6300, null], [[90.91, 3000], [181.82, 3000], [810, 1300]], 6, null],
    '2026-04': [id, sourceId, 'Test', 'run', dayBefore, run.end, null, 989, 2996.97, 0, null, 'old', [run.end - dayBefore, null, null, null], [[330, 0], [660, 0]], 12, null],
  };
  const { rows } = phone.backend;
  const store = (name, value) => rows.set(`user/${name}`, JSON.stringify({ schema: 1, value }));
  for (const name of [...rows.keys()]) if (!name.includes('kept-index')) rows.delete(name);
  for (const [month, row] of Object.entries(months)) store(`month/${month}`, [row]);
  store('head', { cursor: '1', months: Object.fromEntries(Object.keys(months).map((month) => [month, 1])) });
  store('settings', { healthAsked: true });

  const listRecords = ({ logbook }) =>
    logbook().records.map(
      ({ distanceKey, rank, seconds }) => `${distanceKey} ${rank} ${Math.round(seconds)}`,
    );
  const stored = await getWorkoutWriter((await startApp(phone)).services)
    .getState()
    .load();
  expect([stored.get('driven').efforts[0], stored.get(id).start]).toEqual([[90.91, 3000], dayBefore]);

  const app = await openApp(phone);
  expect(listRecords(app)).toEqual(['1k 1 300', '1k 2 330', '2k 1 600', '2k 2 660']);
  expect(app.logbook().entries).toMatchObject([
    { id: 'driven', distanceM: 6300 },
    { id, start: expect.closeTo(run.start, -2), distanceM: expect.closeTo(3000, 0) },
  ]);
  expect(listRecords(await openApp(phone))).toEqual(listRecords(app));
});
