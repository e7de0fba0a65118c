import { speak } from '@test/locales';
import { newPhone, openApp, startApp } from '@test/logbook';
import { runOn } from '@test/scriptedHealth';
import { SourceBusy } from '@/sources/contracts';
import { getLogbookStore } from '../workouts/logbook';
import { yieldToUi } from '@/lib/scheduling';

const runs = (count) => Array.from({ length: count }, (_, index) => runOn(index + 1));
const idsOf = (recordings) => recordings.map(({ id }) => id);
const holders = (app) =>
  app
    .logbook()
    .records.filter(({ distanceKey }) => distanceKey === '5k')
    .map(({ workoutId }) => workoutId);

beforeAll(() => speak());

test('shows the newest workout first, then all, with progress on the way', async () => {
  const phone = newPhone(runs(14));
  const app = await startApp(phone);
  const seen = [];
  getLogbookStore(app.services).subscribe((state) => seen.push(state));
  expect(app.logbook().status).toBe('loading');
  await app.logbook().refresh();

  expect(idsOf(seen.find(({ status }) => status === 'ready').entries)).toEqual(['run-1']);
  expect(seen.map(({ importing }) => importing)).toContainEqual({ done: 12 });
  expect(app.logbook()).toMatchObject({ status: 'ready', complete: true, importing: null, error: null });
  expect(app.ids()).toEqual(idsOf(runs(14)));
  expect(phone.health.getSamples).toHaveBeenCalledTimes(14);
});

test('a copy never shows before its original', async () => {
  const original = runOn(1);
  const copy = {
    ...original,
    id: 'copy',
    sourceId: 'other',
    fromWatch: false,
    start: original.start + 60_000,
  };
  const app = await startApp(newPhone([copy, original, runOn(2)]));
  const shown = new Set();
  getLogbookStore(app.services).subscribe(({ entries }) => entries.forEach(({ id }) => shown.add(id)));
  await app.logbook().refresh();
  expect([...shown]).toEqual(['run-1', 'run-2']);
});

test('later openings read only what is new, and leave other entries as they are', async () => {
  const phone = newPhone([runOn(2), runOn(3)]);
  await openApp(phone);
  phone.health.getSamples.mockClear();
  const app = await openApp(phone);
  const before = app.entry('run-2');
  phone.health.put(runOn(1));
  await app.logbook().refresh();

  expect(app.ids()).toEqual(['run-1', 'run-2', 'run-3']);
  expect(app.entry('run-2')).toBe(before);
  expect(phone.health.getSamples.mock.calls).toEqual([['run-1']]);
});

test('a changed workout is changed, a deleted one goes, and the records follow', async () => {
  const phone = newPhone([runOn(1, { paceS: 280 }), runOn(2, { paceS: 290 }), runOn(3)]);
  const app = await openApp(phone);
  await app.detail('run-3');
  phone.health.delete('run-1');
  phone.health.put(runOn(70, { id: 'run-3', paceS: 240 }));
  await app.logbook().refresh();

  for (const each of [app, await openApp(phone)]) {
    expect(each.ids()).toEqual(['run-2', 'run-3']);
    expect(holders(each)).toEqual(['run-3', 'run-2']);
    expect((await each.detail('run-3')).activeSeconds).toBeCloseTo(1200);
  }
  expect([...phone.backend.rows.values()].join()).not.toContain('"firstDetail":null');
  expect(phone.backend.rows.has('user/page/run-1')).toBe(false);
});

test('an empty or short read deletes nothing', async () => {
  const phone = newPhone([runOn(1), runOn(2)]);
  const { entries, records } = (await openApp(phone)).logbook();
  phone.health.put({ ...runOn(1), series: {}, route: null });
  expect((await openApp(phone)).logbook()).toMatchObject({ entries, records });

  phone.health.listWorkouts.mockResolvedValue({ workouts: [], deletedIds: [], cursor: null, hasMore: false });
  expect((await openApp(phone)).logbook()).toMatchObject({ entries, records });
});

test('keeps no cursor from an empty first read, so that access given later finds everything', async () => {
  const phone = newPhone(runs(2));
  phone.health.listWorkouts.mockResolvedValueOnce({
    workouts: [],
    deletedIds: [],
    cursor: '2',
    hasMore: false,
  });
  expect((await openApp(phone)).logbook()).toMatchObject({ status: 'ready', entries: [] });
  expect((await openApp(phone)).ids()).toEqual(['run-1', 'run-2']);
});

test('a busy source stops the import quietly, and it carries on inside the same batch', async () => {
  const phone = newPhone(runs(6), { batchSize: 6 });
  const { getSamples } = phone.health;
  const read = getSamples.getMockImplementation();
  getSamples.mockImplementation((id) => (id === 'run-4' ? Promise.reject(new SourceBusy()) : read(id)));
  const stopped = await openApp(phone);
  expect(stopped.ids()).toEqual(idsOf(runs(3)));
  expect(stopped.notice()).toBeNull();

  getSamples.mockClear().mockImplementation(read);
  expect((await openApp(phone)).ids()).toEqual(idsOf(runs(6)));
  expect(getSamples.mock.calls.flat()).toEqual(['run-4', 'run-5', 'run-6']);
});

test('samples that sync after their workout are picked up, and reading the same again writes nothing', async () => {
  const whole = runOn(0.1, { id: 'latest' });
  const phone = newPhone([{ ...whole, series: { distance: whole.series.distance } }]);
  const app = await openApp(phone);
  expect(app.entry('latest').avgHr).toBeNull();
  phone.health.held.set('latest', whole);
  await app.logbook().refresh();
  expect(app.entry('latest').avgHr).toBe(150);

  await yieldToUi();
  const writes = jest.spyOn(phone.backend, 'setItem');
  await openApp(phone);
  expect(writes).not.toHaveBeenCalled();
});

describe('a route that arrives late', () => {
  const routeless = (daysAgo) => runOn(daysAgo, { without: ['route', 'distance'] });

  test('renews the page and the best efforts of a recent workout', async () => {
    const phone = newPhone([routeless(1), routeless(30)]);
    const app = await openApp(phone);
    expect((await app.detail('run-1')).route).toBeNull();
    expect(holders(app)).toEqual([]);

    phone.health.held.set('run-1', runOn(1, { without: ['distance'] }));
    phone.health.getRoute.mockClear();
    await app.logbook().refresh();
    expect(app.entry('run-1').hasRoute).toBe(true);
    expect((await app.detail('run-1')).route).not.toBeNull();
    expect(holders(app)).toEqual(['run-1']);
    expect(phone.health.getRoute).not.toHaveBeenCalledWith('run-30');
  });

  test('is kept when it was given on consent, until its workout is deleted', async () => {
    const { route } = runOn(1);
    const phone = newPhone([routeless(1)], {
      getRoute: async () => ({ status: 'consent' }),
      requestRoute: async () => ({ status: 'ready', route }),
    });
    await (await openApp(phone)).logbook().requestRoute('run-1');

    phone.backend.rows.clear();
    const app = await openApp(phone);
    expect(app.entry('run-1').hasRoute).toBe(true);
    expect([...(await app.logbook().readRecording('run-1')).route.lat]).toEqual(route.lat);

    phone.health.delete('run-1');
    await app.logbook().refresh();
    expect(phone.keptFiles.files.size).toBe(0);
  });
});
