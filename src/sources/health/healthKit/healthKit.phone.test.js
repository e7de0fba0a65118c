import { fakeHealthStore, inHealthKit, quantitySamples } from '@test/fakeHealthStore';
import { readToEnd, shortRun } from '@test/healthReads';
import { openSettings, openURL } from 'expo-linking';
import { createHealthKit } from './healthKit';

jest.mock('expo-linking', () => ({ openURL: jest.fn(), openSettings: jest.fn() }));

const RUN = shortRun('run', 1, { totalsOnly: true });
const at = (seconds) => RUN.start + seconds * 1000;
const event = (type, seconds, endS = seconds) => ({ type, start: at(seconds), end: at(endS) });
const DISTANCE = ['DistanceWalkingRunning', 'm'];

/** A store that holds one run of ten minutes. */
async function holding({ fields, ...changes } = {}) {
  const plain = inHealthKit(RUN);
  const workout = {
    ...plain,
    ...changes,
    fields: { ...plain.fields, start: at(0), end: at(600), ...fields },
  };
  const store = fakeHealthStore([workout]);
  const health = createHealthKit(store);
  await health.requestAccess();
  return { health, store, workout };
}

const samplesOf = async (changes) => (await holding(changes)).health.getSamples('run');

test('a refusal looks like an empty store, and everything appears once access is allowed', async () => {
  const { health, store } = await holding();
  store.refuses = true;
  expect(await health.getAccess()).toBe('unknown');
  const refused = await readToEnd(health);
  expect(refused.ids).toEqual([]);
  store.refuses = false;
  expect((await readToEnd(health, refused.cursor)).ids).toEqual(['run']);
});

test('a device without a health store is unavailable, and is not prompted', async () => {
  const health = createHealthKit({ isAvailable: () => false });
  expect(await health.requestAccess()).toBe('unavailable');
});

test('Open Settings opens the Health app, or else the app’s own settings', async () => {
  const { health } = await holding();
  openURL.mockResolvedValueOnce(true);
  await health.openSettings();
  expect(openURL).toHaveBeenCalledWith('x-apple-health://');
  expect(openSettings).not.toHaveBeenCalled();
  openURL.mockRejectedValueOnce(new Error('No app opens this'));
  await health.openSettings();
  expect(openSettings).toHaveBeenCalled();
});

test('a header has the zone and average heart rate, and a total of 0 is unknown', async () => {
  const { health } = await holding({
    fields: { utcOffsetS: 19_800, avgHr: 151.5, distanceM: 0, activity: 'hiking' },
  });
  const [header] = (await health.listWorkouts(null)).workouts;
  expect(header).toMatchObject({ utcOffsetMin: 330, avgHr: 151.5, distanceM: null, sport: 'walk' });
});

describe('pauses', () => {
  test('repeated events are ignored, and a last pause lasts to the end', async () => {
    const events = [
      event('resume', 5),
      event('pause', 100),
      event('pause', 110),
      event('resume', 130),
      event('resume', 140),
      event('pause', 590),
    ];
    const { pauses } = await samplesOf({ events, fields: { duration: 560 } });
    expect(pauses).toEqual([
      [100, 130],
      [590, 600],
    ]);
  });

  test('stops that the watch sensed count only if the active time leaves them out', async () => {
    const events = [
      event('motionPaused', 90),
      event('pause', 100),
      event('motionResumed', 120),
      event('resume', 130),
    ];
    expect((await samplesOf({ events, fields: { duration: 560 } })).pauses).toEqual([[90, 130]]);
    expect((await samplesOf({ events, fields: { duration: 570 } })).pauses).toEqual([[100, 130]]);
  });
});

test.each([
  ['spans', [event('lap', 0, 250), event('lap', 250, 600)]],
  ['marks', [event('lap', 250), event('lap', 600)]],
])('lap events that are %s become laps', async (_, events) => {
  const { laps } = await samplesOf({ events });
  expect(laps).toMatchObject([
    { startS: 0, endS: 250, distanceM: null },
    { startS: 250, endS: 600 },
  ]);
});

test('where nothing is linked to the workout, one source of its time span is used: the watch', async () => {
  const rows = (count, metres) =>
    Array.from({ length: count }, (_, i) => [
      at((600 / count) * i),
      at((600 / count) * (i + 1)),
      metres / count,
    ]);
  const quantities = [
    quantitySamples(DISTANCE, rows(40, 1700), {
      linked: false,
      sourceId: 'phone',
      productType: 'iPhone16,1',
    }),
    quantitySamples(DISTANCE, rows(20, 2000), { linked: false, sourceId: 'watch', productType: 'Watch7,1' }),
  ];
  const { series } = await samplesOf({ quantities });
  expect(series.distance.v[20]).toBe(2000);
  expect(series.distance.v).toHaveLength(21);
});

test('a condensed series comes in any order and reaches beyond the workout', async () => {
  const rows = [700, 20, -30, 10].map((seconds) => [at(seconds), at(seconds), 100 + seconds]);
  const { series } = await samplesOf({ quantities: [quantitySamples(['HeartRate', 'count/min'], rows)] });
  expect(series.hr).toEqual({ t: [10, 20], v: [110, 120] });
});

test('steps counted in short spans give a steady cadence', async () => {
  const rows = Array.from({ length: 240 }, (_, i) => [at(i * 2.5), at((i + 1) * 2.5), 7 + (i % 2)]);
  const { series } = await samplesOf({ quantities: [quantitySamples(['StepCount', 'count'], rows)] });
  expect(new Set(series.cadence.v)).toEqual(new Set([180]));
});

test('a late route is found, without its invalid fixes and altitudes', async () => {
  const { health, workout } = await holding();
  expect(await health.getRoute('run')).toEqual({ status: 'none' });
  const fix = (seconds, horizontalAccuracy, verticalAccuracy) => ({
    time: at(seconds),
    lat: 52,
    lon: 5,
    alt: 12,
    horizontalAccuracy,
    verticalAccuracy,
  });
  workout.fixes = [fix(1, 5, 3), fix(2, -1, 3), fix(3, 5, -1)];
  expect((await health.getRoute('run')).route).toEqual({
    t: [1, 3],
    lat: [52, 52],
    lon: [5, 5],
    alt: [12, NaN],
  });
});

test('a pool’s length is passed on, and a ride from an e-bike’s app is assisted', async () => {
  expect(await samplesOf({ fields: { activity: 'swimming', lapLengthM: 50 } })).toMatchObject({
    poolLengthM: 50,
  });
  const rideBy = (sourceName) => samplesOf({ fields: { activity: 'cycling', sourceName } });
  expect(await rideBy('eBike Flow')).toMatchObject({ isAssisted: true });
  expect(await rideBy('The Bike App')).not.toHaveProperty('isAssisted');
});
