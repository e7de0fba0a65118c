import { dyingAt } from '@test/faults';
import { shortRun } from '@test/healthReads';
import { speak } from '@test/locales';
import { gpxFile, newPhone, openApp, startApp } from '@test/logbook';
import { memoryBackend } from '@test/memoryBackend';
import { runOn } from '@test/scriptedHealth';
import { TEST_NOW } from '@test/services';
import { android, iPhone, quantity, runs, seriesOn } from '@test/healthPhones';
import { DAY_MS } from '@/domain/measures';

beforeAll(() => speak());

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
