import { fakeHealthConnect, inHealthConnect } from '@test/fakeHealthConnect';
import { fakeHealthStore, inHealthKit, ROUTE_TYPE } from '@test/fakeHealthStore';
import { dyingAt, intercepting } from '@test/faults';
import { shortRun } from '@test/healthReads';
import { speak } from '@test/locales';
import { gpxFile, newPhone, openApp, startApp } from '@test/logbook';
import { memoryBackend } from '@test/memoryBackend';
import { runOn } from '@test/scriptedHealth';
import { TEST_NOW, testServices } from '@test/services';
import { AppState } from 'react-native';
import { DAY_MS } from '@/domain/measures';
import { onForeground, workInBackground } from '@/shell/lifecycle';
import { createHealthConnect } from '@/sources/health/healthConnect/healthConnect';
import { createHealthKit } from '@/sources/health/healthKit/healthKit';
import { yieldToUi } from '@/lib/scheduling';

const quantity = (name) => `HKQuantityTypeIdentifier${name}`;

/** Older than the week in which late routes are looked for anyway. */
const runs = (count, changes) =>
  Array.from({ length: count }, (_, index) =>
    shortRun(`run-${index}`, 10 + index, { distanceM: 1100, activeSeconds: 300 + index, ...changes }),
  );

/** Each launch gets a new adapter over the same store. `reads` holds the workouts whose samples were read. */
function phoneWith(store, createSource) {
  const phone = { ...newPhone(), watch: { kind: 'none' }, store, reads: [] };
  phone.launch = () => {
    const source = createSource(store);
    const getSamples = (id) => phone.reads.push(id) && source.getSamples(id);
    return { ...phone, health: { ...source, getSamples } };
  };
  phone.open = () => {
    phone.reads.length = 0;
    return openApp(phone.launch());
  };
  /** Opens the app, and lets the store turn busy when the import comes to that workout. */
  phone.openUntil = async (lastId) => {
    const { health } = phone.launch();
    const getSamples = (id) => {
      if (id === lastId) Object.assign(store, { isLocked: true, readsLeft: 0 });
      return health.getSamples(id);
    };
    const app = await openApp({ ...phone, health: { ...health, getSamples } });
    expect(app.logbook().error).toMatchObject({ name: 'SourceBusy' });
    Object.assign(store, { isLocked: false, readsLeft: Infinity });
    return app;
  };
  phone.onboard = async () => {
    const app = await startApp(phone.launch());
    await app.logbook().requestAccess();
    await app.logbook().refresh();
    await yieldToUi();
    return app;
  };
  return phone;
}

function iPhone(recordings, settings) {
  const store = Object.assign(fakeHealthStore(recordings.map(inHealthKit)), settings);
  const types = { route: ROUTE_TYPE, hr: quantity('HeartRate') };
  return Object.assign(phoneWith(store, createHealthKit), {
    refuse: (...parts) => (store.refusedTypes = parts.map((part) => types[part])),
    add: (recording) => store.add(inHealthKit(recording)),
  });
}

function android(recordings, settings) {
  const store = Object.assign(fakeHealthConnect(recordings.map(inHealthConnect)), settings);
  return Object.assign(phoneWith(store, createHealthConnect), {
    refuse(...parts) {
      store.routesNeedConsent = parts.includes('route');
      store.allows = (type) => type !== 'HeartRate' || !parts.includes('hr');
      if (store.granted.length > 0) store.granted = [...store.granted, 'HeartRate'].filter(store.allows);
    },
    add: (recording) => store.add(inHealthConnect(recording)),
  });
}

const shown = (app) => ({ entries: app.logbook().entries, records: app.logbook().records });
const seriesOn = async (app, id) => Object.keys((await app.detail(id)).overviews);

function editRow({ backend }, name, edit) {
  const row = JSON.parse(backend.rows.get(`user/${name}`));
  backend.rows.set(`user/${name}`, JSON.stringify({ ...row, value: edit(row.value) }));
}

beforeAll(() => speak());

describe('a type that is new since the first prompt', () => {
  const CYCLING = ['CyclingSpeed', 'CyclingPower', 'CyclingCadence'].map(quantity);

  async function upgradedIPhone() {
    const phone = iPhone([shortRun('ride', 20, { sport: 'cycle', distanceM: 4500 }), ...runs(1)], {
      unknownTypes: CYCLING,
    });
    expect(await seriesOn(await phone.onboard(), 'ride')).not.toContain('cyclePower');
    Object.assign(phone.store, { unknownTypes: [], prompts: [] });
    return phone;
  }

  test('hides nothing on iOS 17, is asked for alone and once, and reaches old rides', async () => {
    const phone = await upgradedIPhone();
    const app = await phone.open();
    expect(app.logbook().access).toBe('unknown');
    expect(app.ids()).toEqual(['run-0', 'ride']);

    await Promise.all([app.logbook().requestNewTypes(), app.logbook().requestNewTypes()]);
    expect(await seriesOn(app, 'ride')).toContain('cyclePower');
    await (await phone.open()).logbook().requestNewTypes();
    expect(phone.store.prompts).toEqual([CYCLING]);
  });

  test('is asked for on screen, and never in the background, where the import goes on', async () => {
    const phone = await upgradedIPhone();
    phone.add(shortRun('new-ride', 2, { sport: 'cycle', distanceM: 4500 }));
    expect(await workInBackground(testServices(phone.launch()))).toBe(true);
    const app = await startApp(phone.launch());
    expect(app.entry('new-ride')).toMatchObject({ unread: false, hasRoute: true });

    async function returnIn(state) {
      AppState.currentState = state;
      onForeground(app.services);
      await app.logbook().refresh();
      await yieldToUi();
      return phone.store.prompts;
    }
    expect(await returnIn('background')).toEqual([]);
    expect(await returnIn('active')).toEqual([CYCLING]);
  });

  test('is not asked for before the first prompt', async () => {
    const phone = iPhone(runs(1));
    await (await phone.open()).logbook().requestNewTypes();
    expect(phone.store.prompts).toEqual([]);
  });

  test('is asked for alone and once on Android, even if it is refused', async () => {
    const phone = android(runs(1), { allows: (type) => type !== 'Power' });
    await (await phone.onboard()).logbook().requestNewTypes();
    expect(phone.store.prompts).toHaveLength(1);

    editRow(phone, 'asked-types', (types) => types.filter((type) => type !== 'Power'));
    await (await phone.open()).logbook().requestNewTypes();
    await (await phone.open()).logbook().requestNewTypes();
    expect(phone.store.prompts.slice(1)).toEqual([[{ accessType: 'read', recordType: 'Power' }]]);
    expect((await phone.open()).ids()).toEqual(['run-0']);
  });
});

test('a refusal that Android has forgotten is still a refusal', async () => {
  const phone = android(runs(1), { allows: () => false });
  expect((await phone.open()).logbook().access).toBe('unasked');
  await phone.onboard();
  expect((await phone.open()).logbook().access).toBe('denied');
});

describe.each([
  ['an iPhone', iPhone],
  ['Android', android],
])('on %s, what is allowed later', (_, phoneOf) => {
  // Without a distance series, best efforts need the route.
  const withoutDistance = ({ series: { distance, ...series }, ...run }) => ({ ...run, series });
  const history = (count) => runs(count).map(withoutDistance);

  async function onboardedWithout(count, ...parts) {
    const phone = phoneOf(history(count));
    phone.refuse(...parts);
    return { phone, app: await phone.onboard() };
  }

  test.each(['route', 'hr'])('(%s) reaches every old workout, with one more read of each', async (part) => {
    const atOnce = shown((await onboardedWithout(23)).app);
    const { phone, app } = await onboardedWithout(23, part);
    expect(atOnce.records).not.toEqual([]);
    expect(shown(app)).not.toEqual(atOnce);
    await phone.open();
    expect(phone.reads).toEqual([]);

    phone.refuse();
    expect(shown(await phone.open())).toEqual(atOnce);
    await phone.open();
    expect(phone.reads).toEqual([]);
  });

  test('after being off for a while, is read only for the workouts of that while', async () => {
    const { phone } = await onboardedWithout(3);
    phone.refuse('route', 'hr');
    phone.add(withoutDistance(shortRun('meanwhile', 9)));
    expect((await phone.open()).entry('meanwhile')).toMatchObject({ hasRoute: false, avgHr: null });
    phone.refuse();
    const app = await phone.open();
    expect(app.entry('meanwhile')).toMatchObject({ hasRoute: true, avgHr: expect.any(Number) });
    expect(new Set(phone.reads)).toEqual(new Set(['meanwhile']));
  });

  test('is carried on with after the app is killed', async () => {
    const { phone } = await onboardedWithout(23, 'hr');
    phone.refuse();
    // It dies as it comes to the second page of the listing.
    const isDead = () => phone.reads.includes('run-20');
    phone.reads.length = 0;
    await openApp(intercepting(phone.launch(), () => isDead() && Promise.reject(new Error('Killed'))));
    const app = await phone.open();
    expect(app.logbook().entries.filter(({ avgHr }) => avgHr)).toHaveLength(23);
    expect(phone.reads).not.toContain('run-1');
  });

  test('also reaches what an interrupted first import had saved', async () => {
    const phone = phoneOf(history(3));
    phone.refuse('hr');
    await phone.launch().health.requestAccess();
    expect((await phone.openUntil('run-1')).ids()).toEqual(['run-0']);
    phone.refuse();
    expect((await phone.open()).entry('run-0').avgHr).not.toBeNull();
  });
});

test('Android notices routes being allowed after the workout that it tried them on was deleted', async () => {
  const phone = android(runs(3), { routesNeedConsent: true });
  await phone.onboard();
  phone.store.remove('run-2');
  await phone.open();
  phone.refuse();
  expect((await phone.open()).logbook().entries).toMatchObject([{ hasRoute: true }, { hasRoute: true }]);
});

describe('a series that cannot be read', () => {
  test('is all that is missing, until it can be', async () => {
    const history = runs(3, { indoor: true });
    const endTime = new Date(history[1].end + 1).toISOString();
    const phone = android(history, {
      rejects: (type, { timeRangeFilter }) => type === 'Distance' && timeRangeFilter.endTime === endTime,
    });
    const app = await phone.onboard();
    expect(app.logbook()).toMatchObject({
      error: null,
      entries: [{ distanceM: 1100 }, { distanceM: null, avgHr: expect.any(Number) }, { distanceM: 1100 }],
    });
    expect(await seriesOn(app, 'run-1')).toEqual(expect.arrayContaining(['hr', 'cadence']));

    phone.store.rejects = () => false;
    expect((await phone.open()).entry('run-1')).toMatchObject({ distanceM: 1100, partial: false });
  });

  test.each(['Distance', 'HeartRate', 'StepsCadence'])('(%s) overwrites nothing known', async (failing) => {
    const phone = android(runs(1));
    const before = await phone.onboard();
    const page = await before.detail('run-0');
    phone.store.rejects = (type) => type === failing;
    phone.add(runs(1)[0]);
    await phone.open();
    const app = await phone.open();
    expect(app.entry('run-0')).toEqual({ ...before.entry('run-0'), partial: true });
    expect(JSON.stringify(await app.detail('run-0'))).toBe(JSON.stringify(page));
  });

  test('is all that is missing on an iPhone too', async () => {
    const phone = iPhone(runs(1));
    const { readQuantity } = phone.store;
    phone.store.readQuantity = (id, type, ...rest) =>
      type === quantity('HeartRate') ? Promise.reject(new Error('No')) : readQuantity(id, type, ...rest);
    const app = await phone.onboard();
    expect(app.entry('run-0')).toMatchObject({ unread: false, hasRoute: true, avgHr: null });
    expect(await seriesOn(app, 'run-0')).toContain('cadence');
  });

  test.each([2, 4])('because the store is busy after %d reads stores nothing', async (readsLeft) => {
    const app = await android(runs(1), { readsLeft }).onboard();
    expect(app.logbook()).toMatchObject({ entries: [], error: { name: 'SourceBusy' } });
  });
});

describe('after Android’s changes token has expired', () => {
  const HISTORY = runs(45, { totalsOnly: true });
  const allBut = (...gone) => HISTORY.map(({ id }) => id).filter((id) => !gone.includes(id));

  async function expired(...deletedIds) {
    const phone = android(HISTORY);
    await phone.onboard();
    deletedIds.forEach(phone.store.remove);
    phone.store.expireTokens();
    return phone;
  }

  test('workouts that were deleted meanwhile go, but not the oldest, nor a kept one', async () => {
    const phone = await expired('run-0', 'run-20', 'run-21', 'run-43', 'run-44');
    const app = await startApp(phone.launch());
    const { ids } = await app.logbook().keepFile(await gpxFile(['2027-01-02']));
    await app.logbook().refresh();
    expect(app.ids()).toEqual([...ids, ...allBut('run-0', 'run-20', 'run-21')]);
  });

  test.each([35, 1])('a history shortened to %d day(s) deletes nothing', async (days) => {
    const phone = await expired();
    phone.store.historyStart = TEST_NOW - days * DAY_MS;
    phone.store.granted = phone.store.granted.filter((type) => type !== 'ReadHealthDataHistory');
    await phone.open();
    expect((await phone.open()).ids()).toEqual(allBut());
  });

  test('nothing goes before the listing has ended, so a workout that was moved stays', async () => {
    const phone = await expired('run-3');
    phone.add(shortRun('run-2', 50.5, { totalsOnly: true }));
    expect((await phone.openUntil('run-25')).ids()).toEqual(allBut());
    expect((await phone.open()).ids().sort()).toEqual(allBut('run-3').sort());
  });

  test('they go wherever the app is killed', async () => {
    const phone = await expired('run-1', 'run-30');
    const stored = phone.backend.rows;
    let kills = 0;
    for (let wasKilled = true; wasKilled; kills++) {
      phone.backend = memoryBackend(new Map(stored));
      const { doomed, isDead, arm } = dyingAt(phone.launch(), kills + 1);
      const app = await startApp(doomed);
      arm();
      await app.logbook().refresh();
      wasKilled = isDead();
      expect((await phone.open()).ids()).toEqual(allBut('run-1', 'run-30'));
    }
    expect(kills).toBeGreaterThan(4);
  });
});

describe('an app that Android names by its package', () => {
  test('shows by its name', async () => {
    const app = await android(runs(1, { copiedBy: 'com.strava' })).onboard();
    expect(app.entry('run-0')).toMatchObject({ sourceId: 'com.strava', sourceName: 'Strava' });
  });

  test('also where the package was stored as its name', async () => {
    const phone = newPhone([runOn(20, { sourceId: 'com.strava', sourceName: 'com.strava' })]);
    await openApp(phone);
    phone.backend.rows.forEach((text, key, rows) => rows.set(key, text.replace(/"Strava"/g, '"com.strava"')));
    expect((await startApp(phone)).entry('run-20').sourceName).toBe('Strava');
    expect((await openApp(phone)).entry('run-20').sourceName).toBe('Strava');
  });
});
