import * as fc from 'fast-check';
import { everythingOn, usedPhone } from '@test/faults';
import { speak } from '@test/locales';
import { newPhone, openApp, startApp } from '@test/logbook';
import { runOn } from '@test/scriptedHealth';
import { t } from '@/locale/i18n';

const hang = () => new Promise(() => {});
const refuse = () => Promise.reject(new Error('The store says no'));

let whole;
beforeAll(async () => {
  await speak();
  whole = await everythingOn(await usedPhone());
});
afterEach(() => jest.useRealTimers());

/** Opens the app, and lets as much time pass as it waits for. */
async function openPatiently(phone) {
  jest.useFakeTimers();
  const opening = openApp(phone);
  await jest.advanceTimersByTimeAsync(10 * 60_000);
  jest.useRealTimers();
  return opening;
}

test('while the source is slow, all that is stored shows and can be used', async () => {
  const phone = await usedPhone();
  phone.health.put(runOn(1));
  const list = phone.health.listWorkouts.getMockImplementation();
  let answer;
  const asked = new Promise((resolve) => {
    phone.health.listWorkouts.mockImplementationOnce(
      (since) => new Promise((give) => resolve((answer = () => give(list(since))))),
    );
  });
  const app = await startApp(phone);
  const refreshing = app.logbook().refresh();
  await asked;
  expect(app.logbook()).toMatchObject({ status: 'ready', complete: true, entries: whole.entries });
  await app.logbook().setFavourite('run-2', true);

  answer();
  await refreshing;
  expect(app.logbook().entries.slice(0, 2)).toMatchObject([{ id: 'run-1' }, { favourite: true }]);
});

describe.each([
  ['hangs', hang],
  ['throws', refuse],
])('a source that %s', (_, misbehave) => {
  test.each(['getAccess', 'listWorkouts'])('in %s gets a message, and changes nothing', async (call) => {
    const phone = await usedPhone();
    const app = await openPatiently({ ...phone, health: { ...phone.health, [call]: misbehave } });
    expect(app.logbook()).toMatchObject({ status: 'ready', importing: null, entries: whole.entries });
    expect(app.notice()).toBe(t('logbook:importFailed'));
    expect(await everythingOn(phone)).toEqual(whole);
  });

  test('on a first launch is a failure, not an empty log', async () => {
    const app = await openPatiently(newPhone([runOn(1)], { getAccess: misbehave }));
    expect(app.logbook().status).toBe('failed');
  });

  test.each(['getSamples', 'getRoute'])('in %s spoils one workout, until it is tried again', async (call) => {
    const phone = newPhone([runOn(1), runOn(2), runOn(3)]);
    const spoiling = (id) => (id === 'run-2' ? misbehave() : phone.health[call](id));
    const app = await openPatiently({ ...phone, health: { ...phone.health, [call]: spoiling } });
    expect(app.logbook().entries).toMatchObject([
      { unread: false },
      { unread: true, distanceM: 5000, activeSeconds: 1500, medals: [] },
      { unread: false },
    ]);
    expect(app.notice()).toBeNull();

    expect((await openApp(phone)).entry('run-2')).toMatchObject({
      unread: false,
      hasRoute: true,
      avgHr: 150,
    });
  });
});

test.each([
  ['nothing', undefined],
  ['a list that is none', { workouts: 7, deletedIds: [], cursor: '9', hasMore: false }],
  ['a cursor that is no text', { workouts: [], deletedIds: [], cursor: { at: 9 }, hasMore: false }],
  ['more for ever', { workouts: [], deletedIds: [], cursor: '3', hasMore: true }],
  [
    'workouts without id or start',
    { workouts: [null, { id: 'x', start: NaN }, { start: 5 }], deletedIds: [], cursor: '3' },
  ],
])('a list that answers with %s changes nothing', async (_, batch) => {
  const phone = await usedPhone();
  await openApp({ ...phone, health: { ...phone.health, listWorkouts: async () => batch } });
  expect(await everythingOn(phone)).toEqual(whole);
});

test('the source cannot delete a kept workout', async () => {
  const phone = await usedPhone();
  phone.health.delete(whole.entries.at(-1).id);
  expect(await everythingOn(phone)).toEqual(whole);
});

test('a workout of nonsense spoils nothing but itself, and is stored soundly', async () => {
  const odd = fc.constantFrom(NaN, Infinity, -Infinity, -1, 0, 1e300, null, undefined, 'text');
  const bent = (column) =>
    fc.oneof(
      fc.constantFrom(column, [], column.slice(0, 1), [...column].reverse(), undefined),
      fc.tuple(fc.nat(column.length - 1), odd).map(([at, value]) => column.with(at, value)),
      odd.map((value) => column.map(() => value)),
    );
  const table = (columns) =>
    fc.record(Object.fromEntries(Object.entries(columns).map(([name, column]) => [name, bent(column)])));
  const sound = runOn(41, { id: 'nonsense' });
  const header = [
    'end',
    'sport',
    'sourceName',
    'indoor',
    'utcOffsetMin',
    'activeSeconds',
    'distanceM',
    'avgHr',
  ];
  const nonsense = fc.record(
    {
      ...Object.fromEntries(header.map((field) => [field, odd])),
      route: table(sound.route),
      series: fc.record({ distance: table(sound.series.distance), hr: table(sound.series.hr) }),
      pauses: fc.array(fc.tuple(odd, odd), { maxLength: 2 }),
    },
    { requiredKeys: [] },
  );

  await fc.assert(
    fc.asyncProperty(nonsense, async (changes) => {
      const phone = newPhone([runOn(40), { ...sound, ...changes }, runOn(42)]);
      const { entries } = (await openApp(phone)).logbook();
      const app = await openApp(phone);
      await app.detail('nonsense').catch(() => {});
      expect(app.logbook().error).toBeNull();
      expect(app.setAside).toEqual([]);
      expect(entries.map(({ id }) => id)).toEqual(['run-40', 'nonsense', 'run-42']);
      expect(app.logbook().entries).toEqual(entries);
      expect((await app.detail('run-42')).distanceM).toBeCloseTo(5000);
      expect(Math.min(...app.logbook().records.map(({ seconds }) => seconds))).toBeGreaterThan(60);
    }),
    { numRuns: 150 },
  );
});
