import { speak } from '@test/locales';
import { gpxFile, newPhone, openApp } from '@test/logbook';
import { runOn } from '@test/scriptedHealth';
import { t } from '@/locale/i18n';

const DAY = '2026-03-01';
const fileFrom = (creator) => gpxFile([DAY], { creator });
const IN_HEALTH = runOn(0, {
  id: 'in-health',
  start: Date.parse(`${DAY}T07:00:30Z`),
  legs: [{ distanceM: 2000 }],
  fromWatch: false,
  utcOffsetMin: -600,
});

async function openWith(creators, inHealth = []) {
  const phone = newPhone(inHealth);
  const app = await openApp(phone);
  const kept = [];
  for (const creator of creators) kept.push(await app.logbook().keepFile(await fileFrom(creator)));
  return { phone, app, kept, ids: kept.map(({ ids }) => ids[0]) };
}

beforeAll(() => speak());

test('a file that duplicates a workout counts as a copy, whichever of them shows', async () => {
  const { app, kept, ids } = await openWith(['Strava', 'Forerunner', 'Komoot']);
  expect(kept.map(({ added, copies }) => [added, copies])).toEqual([
    [1, 0],
    [0, 1],
    [0, 1],
  ]);
  expect(app.ids()).toEqual([ids[1]]);
  expect(
    app
      .entry(ids[1])
      .copies.map(({ sourceName }) => sourceName)
      .sort(),
  ).toEqual(['Komoot', 'Strava']);
});

test('a copy can show instead, with the star and the records, also after a restart', async () => {
  const { phone, app, ids } = await openWith(['Forerunner', 'Strava']);
  await app.logbook().setFavourite(ids[0], true);
  await app.logbook().showCopy(ids[1]);
  const later = await openApp(phone);
  expect(later.logbook().entries).toMatchObject([{ id: ids[1], favourite: true, copies: [{ id: ids[0] }] }]);
  expect(later.logbook().records.map(({ workoutId }) => workoutId)).toEqual([ids[1], ids[1]]);

  await later.logbook().showCopy(ids[0]);
  expect(later.ids()).toEqual([ids[0]]);
});

test('removing takes every kept copy, and a file opened again is a fresh workout', async () => {
  const { phone, app, ids } = await openWith(['Forerunner', 'Strava']);
  await app.logbook().setFavourite(ids[0], true);
  await app.logbook().setLeftOut(ids[0], true);
  await app.logbook().removeKept(ids[0]);
  expect([app.ids(), app.logbook().records, app.notice(), phone.keptFiles.files.size]).toEqual([
    [],
    [],
    null,
    0,
  ]);
  expect(phone.backend.rows.get('user/choices')).not.toContain('file-');

  await app.logbook().keepFile(await fileFrom('Strava'));
  expect(app.logbook().entries).toMatchObject([{ favourite: false, leftOut: false, copies: [] }]);
});

test('a star that 1.0.0 left behind on a removed workout does not return', async () => {
  const file = await fileFrom('Strava');
  const phone = newPhone();
  const value = { [file.recordings[0].id]: { favourite: true } };
  phone.backend.rows.set('user/choices', JSON.stringify({ schema: 1, value }));
  const app = await openApp(phone);
  await app.logbook().keepFile(file);
  expect(app.logbook().entries).toMatchObject([{ favourite: false }]);
});

test('where the health store has a copy too, that stays with the user’s choices, and the app says so', async () => {
  const { phone, app, ids } = await openWith(['Forerunner']);
  await app.logbook().setFavourite(ids[0], true);
  await app.logbook().setLeftOut(ids[0], true);
  phone.health.put(IN_HEALTH);
  await app.logbook().refresh();
  await app.logbook().removeKept(ids[0]);
  expect(app.logbook()).toMatchObject({
    entries: [{ id: 'in-health', favourite: true, leftOut: true }],
    records: [],
  });
  expect(app.notice()).toBe(t('logbook:stillInHealth'));
});

test('a kept copy that hides behind a health workout can be removed', async () => {
  const { phone, app } = await openWith(['Strava'], [{ ...IN_HEALTH, fromWatch: true }]);
  await app.logbook().removeKept('in-health');
  expect([app.ids(), app.entry('in-health').copies, phone.keptFiles.files.size]).toEqual([
    ['in-health'],
    [],
    0,
  ]);
});

test('the copy that shows borrows its twin’s zone, for its records too', async () => {
  const { app, ids } = await openWith(['Forerunner'], [IN_HEALTH]);
  expect(app.logbook().entries).toMatchObject([{ id: ids[0], utcOffsetMin: -600 }]);
  expect(app.logbook().records[0].utcOffsetMin).toBe(-600);
});
