import { intercepting } from '@test/faults';
import { shortRun } from '@test/healthReads';
import { speak } from '@test/locales';
import { openApp, startApp } from '@test/logbook';
import { testServices } from '@test/services';
import { android, iPhone, quantity, runs, seriesOn } from '@test/healthPhones';
import { AppState } from 'react-native';
import { onForeground, workInBackground } from '@/shell/lifecycle';
import { yieldToUi } from '@/lib/scheduling';

const shown = (app) => ({ entries: app.logbook().entries, records: app.logbook().records });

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
