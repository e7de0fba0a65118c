import { dyingAt } from '@test/faults';
import { speak } from '@test/locales';
import { gpxFile, newPhone, openApp, startApp } from '@test/logbook';
import { runOn } from '@test/scriptedHealth';
import { buildRecording } from '@test/recordings';
import { gpxOf, fileOf } from '@test/xmlFiles';
import { readWorkoutFile } from '@/sources/files/readWorkoutFile';
import { SourceBusy } from '@/sources/contracts';
import { packWorkouts, unpackWorkouts } from '@/storage/workoutTable';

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
