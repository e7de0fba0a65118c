import { everythingOn, intercepting, usedPhone } from '@test/faults';
import { speak } from '@test/locales';
import { gpxFile, openAll, openApp, startApp } from '@test/logbook';
import { steadyPlan } from '@test/plans';
import { runOn } from '@test/scriptedHealth';
import { seededRandom } from '@/sources/health/sample/waves';

beforeAll(() => speak());

/** Each call to storage takes its own time, so that the writers interleave differently for each seed. */
function uneven(phone, seed) {
  const random = seededRandom(seed);
  return intercepting(phone, async () => {
    for (let turns = random() ** 3 * 300; turns > 0; turns--) await null;
  });
}

async function work(phone, importer, screen) {
  // The file's day lies in a month that the import writes too.
  const file = await gpxFile(['2026-12-20']);
  [3, 10, 12, 18, 25, 33, 50].forEach((daysAgo) => phone.health.put(runOn(daysAgo)));
  phone.health.delete('run-75');
  return [
    () => importer.logbook().refresh(),
    () => screen.logbook().keepFile(file),
    () => screen.logbook().refresh(),
    () => screen.logbook().setFavourite('run-2', true),
    () => importer.logbook().setLeftOut('run-40', true),
    () => screen.logbook().removeKept(screen.ids().at(-1)),
    () => screen.settings().change({ favouritesOnly: true }),
    () => importer.settings().change({ todayActivity: 'walk' }),
    () => screen.plans().save(steadyPlan()),
  ];
}

describe.each([
  ['the background import and the screen', (phone) => openAll(phone).then((app) => [app, app])],
  ['two tabs', (phone) => Promise.all([openAll(phone), openAll(phone)])],
])('%s', (_, open) => {
  test.each([1, 2, 3, 4, 5, 6])('writing at once end as if they had taken turns (seed %i)', async (seed) => {
    const calm = await usedPhone();
    for (const step of await work(calm, ...(await open(calm)))) await step();
    const expected = await everythingOn(calm);
    expect(expected.entries).toHaveLength(11);

    const phone = await usedPhone();
    const steps = await work(phone, ...(await open(uneven(phone, seed))));
    await Promise.all(steps.map((step) => step()));
    expect(await everythingOn(phone)).toEqual(expected);
  });
});

test('a tab that read a workout slowly does not bring it back after another saw it deleted', async () => {
  const phone = await usedPhone();
  const recording = runOn(1);
  phone.health.put(recording);
  let answer;
  const asked = new Promise((resolve) => {
    phone.health.getRoute.mockImplementationOnce(() => new Promise((give) => resolve((answer = give))));
  });
  const slowImport = (await startApp(phone)).logbook().refresh();
  await asked;

  phone.health.delete('run-1');
  await openApp(phone);
  answer({ status: 'ready', route: recording.route });
  await slowImport;
  expect((await openApp(phone)).ids()).not.toContain('run-1');
});
