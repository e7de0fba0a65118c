import { memoryBackend } from '@test/memoryBackend';
import { testServices } from '@test/services';
import { METRICS } from '@/domain/metrics';
import { getSettingsStore, readStoredSettings, restoreSettings } from './settings';

async function open(backend) {
  const store = getSettingsStore(testServices({ backend }));
  await store.getState().load();
  return () => store.getState();
}

test('a change shows at once, and after a restart, beside the defaults', async () => {
  const backend = memoryBackend();
  const settings = await open(backend);
  const saving = settings().change({ sportFilter: 'swim' });
  expect(settings().sportFilter).toBe('swim');
  await saving;
  expect((await open(backend))()).toMatchObject({
    sportFilter: 'swim',
    chartOrder: METRICS,
    healthAsked: false,
  });
});

test('a read that began before a change does not undo it', async () => {
  const settings = await open(memoryBackend());
  await Promise.all([settings().load(), settings().change({ healthAsked: true })]);
  expect(settings().healthAsked).toBe(true);
});

test('two tabs keep each other’s changes', async () => {
  const backend = memoryBackend();
  const [one, other] = [await open(backend), await open(backend)];
  await Promise.all([one().change({ favouritesOnly: true }), other().change({ todayActivity: 'ride' })]);
  expect((await open(backend))()).toMatchObject({ favouritesOnly: true, todayActivity: 'ride' });
});

test('a setting that this version does not know is kept', async () => {
  const backend = memoryBackend(new Map([['user/settings', '{"schema":1,"value":{"later":7}}']]));
  await (await open(backend))().change({ favouritesOnly: true });
  expect(JSON.parse(backend.rows.get('user/settings')).value).toEqual({ later: 7, favouritesOnly: true });
});

test('a value that is no setting costs none of the others', async () => {
  const backend = memoryBackend();
  const settings = await open(backend);
  await settings().change({ sportFilter: 'walk' });
  await settings().change({ distanceFilter: { minKm: NaN, maxKm: null } });
  expect((await open(backend))()).toMatchObject({ sportFilter: 'walk', distanceFilter: { minKm: null } });
});

test('outing lengths and waking hours go through a backup, unless they make no sense', async () => {
  const chosen = { outingMinutes: { ride: 180 }, wakingHours: { fromMin: 330, toMin: 1440 } };
  const [oldPhone, newPhone] = [testServices(), testServices()];
  await getSettingsStore(oldPhone).getState().change(chosen);
  await restoreSettings(newPhone, { outingMinutes: { ride: 0 }, wakingHours: { fromMin: 600, toMin: 300 } });
  expect(await readStoredSettings(newPhone)).toEqual({});
  await restoreSettings(newPhone, await readStoredSettings(oldPhone));
  expect(getSettingsStore(newPhone).getState()).toMatchObject(chosen);
});
