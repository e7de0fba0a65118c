import { speak } from '@test/locales';
import { gpxFile, newPhone, openApp, startApp } from '@test/logbook';
import { runOn } from '@test/scriptedHealth';
import { isTooLong } from '@/domain/workout/titleAndNote';
import { t } from '@/locale/i18n';
import { nameWorkout } from '@/locale/words/nameWorkout';

const DAY = '2026-03-01';
const WRITTEN = { title: 'Hill day', note: 'Windy.\nNew shoes.' };

async function keepFile(app, creator, title) {
  const file = await gpxFile([DAY], { creator });
  const recordings = file.recordings.map((recording) => ({ ...recording, title }));
  return (await app.logbook().keepFile({ ...file, recordings })).ids[0];
}

beforeAll(() => speak());

test('a title and a note are tidied, and show from the launch snapshot on', async () => {
  const phone = newPhone([runOn(1)]);
  const app = await openApp(phone);
  expect(app.entry('run-1')).toMatchObject({ title: null, note: null });
  await app.logbook().setTitleAndNote('run-1', { title: ' Hill \n day ', note: `${WRITTEN.note}\n` });
  await app.logbook().refresh();
  const later = await startApp(phone);
  expect(later.logbook()).toMatchObject({ complete: false, entries: [WRITTEN] });
});

test('the source’s title is the first one, and comes back when the user’s is cleared', async () => {
  const app = await openApp(newPhone());
  const id = await keepFile(app, 'Strava', 'Morning Run');
  expect(app.entry(id).title).toBe('Morning Run');
  await app.logbook().setTitleAndNote(id, WRITTEN);
  expect(app.entry(id)).toMatchObject({ ...WRITTEN, sourceTitle: 'Morning Run' });
  await app.logbook().setTitleAndNote(id, { title: ' ', note: '' });
  expect(app.entry(id)).toMatchObject({ title: 'Morning Run', note: null });
});

test('they show on a better copy that arrives later, and are cleared on all copies', async () => {
  const app = await openApp(newPhone());
  await app.logbook().setTitleAndNote(await keepFile(app, 'Strava', 'Morning Run'), WRITTEN);
  const id = await keepFile(app, 'Forerunner');
  expect(app.logbook().entries).toMatchObject([{ id, ...WRITTEN }]);
  await app.logbook().setTitleAndNote(id, { title: '', note: '' });
  expect(app.entry(id)).toMatchObject({ title: 'Morning Run', note: null });
});

test('they stay with the health store’s copy when the app’s is removed', async () => {
  const phone = newPhone();
  const app = await openApp(phone);
  const id = await keepFile(app, 'Forerunner');
  await app.logbook().setTitleAndNote(id, WRITTEN);
  const start = Date.parse(`${DAY}T07:00:30Z`);
  phone.health.put(runOn(0, { id: 'in-health', start, legs: [{ distanceM: 2000 }] }));
  await app.logbook().refresh();
  await app.logbook().removeKept(id);
  expect(app.logbook().entries).toMatchObject([{ id: 'in-health', copies: [], ...WRITTEN }]);
});

test('the limits count characters as a person does', () => {
  expect([100, 101].map((count) => isTooLong('title', '🏃‍♀️'.repeat(count)))).toEqual([false, true]);
  expect([2000, 2001].map((count) => isTooLong('note', 'a'.repeat(count)))).toEqual([false, true]);
  expect(isTooLong('title', `a${'\u0301'.repeat(5000)}`)).toBe(true);
});

test.each([
  [{ title: 'Hill day', sport: 'run', indoor: true }, 'Hill day'],
  [{ title: null, sport: 'run', indoor: true }, 'Treadmill run'],
  [{ title: null, sport: 'run', indoor: false }, 'Run'],
  [{ title: null, sport: 'cycle', indoor: true }, 'Ride'],
])('%j is called %s', (entry, name) => expect(nameWorkout(entry, t)).toBe(name));
