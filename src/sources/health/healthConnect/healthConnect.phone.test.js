import { fakeHealthConnect, inHealthConnect } from '@test/fakeHealthConnect';
import { readToEnd, shortRun } from '@test/healthReads';
import { TEST_NOW } from '@test/services';
import { openURL } from 'expo-linking';
import { DAY_MS } from '@/domain/measures';
import { buildRecording } from '@test/recordings';
import { findRecordEfforts } from '@/domain/records/recordEfforts';
import { analyse } from '@/domain/workout/analysis/analyse';
import { createHealthConnect } from './healthConnect';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

async function holding(workouts, settings) {
  const library = Object.assign(fakeHealthConnect(workouts), settings);
  const health = createHealthConnect(library);
  await health.requestAccess();
  return { health, library };
}

const run = (...args) => inHealthConnect(shortRun(...args));

test('it asks only to read, and a refusal shows', async () => {
  const { health, library } = await holding([run('run', 1)], { allows: () => false });
  const [asked] = library.prompts;
  expect(new Set(asked.map(({ accessType }) => accessType))).toEqual(new Set(['read']));
  expect(await health.getAccess()).toBe('denied');
  expect(await health.listWorkouts('earlier')).toMatchObject({
    workouts: [],
    deletedIds: [],
    cursor: 'earlier',
  });
  await health.openSettings();
  expect(library.settingsOpened).toBe(1);
});

test.each([1, 2])(
  'with SDK status %d it is unavailable until it is installed from the store',
  async (sdkStatus) => {
    const { health, library } = await holding([], { sdkStatus });
    expect(await health.getAccess()).toBe('unavailable');
    expect(library.prompts).toEqual([]);
    await health.openSettings();
    expect(openURL).toHaveBeenLastCalledWith(expect.stringContaining('com.google.android.apps.healthdata'));
    library.sdkStatus = 3;
    expect(await health.getAccess()).toBe('unasked');
  },
);

test('what the user did not allow is left out, and the rest is read', async () => {
  const { health } = await holding([run('run', 1)], { allows: (type) => type !== 'HeartRate' });
  expect(Object.keys((await health.getSamples('run')).series)).toEqual(['distance', 'cadence', 'runPower']);
});

test('older history is found once it is allowed, although the library never reports that', async () => {
  const { health, library } = await holding([run('recent', 1), run('old', 90)], {
    allows: (type) => type !== 'ReadHealthDataHistory',
    historyStart: TEST_NOW - 30 * DAY_MS,
  });
  const first = await readToEnd(health);
  expect(first.ids).toEqual(['recent']);
  library.granted.push('ReadHealthDataHistory');
  expect((await readToEnd(health, first.cursor)).ids).toEqual(['old']);
});

test('an expired token starts a new read of everything, and deletes nothing', async () => {
  const { health, library } = await holding([run('run', 40)]);
  const { cursor } = await readToEnd(health);
  library.add(run('since', 2));
  library.tokensExpired = true;
  expect(await readToEnd(health, cursor)).toMatchObject({ ids: ['since', 'run'], deletedIds: [] });
});

test('a long run’s distance is read over several pages, and only from the session’s own app', async () => {
  const long = { distanceM: 8000, activeSeconds: 2400 };
  const { health } = await holding([run('run', 1, long), run('copy', 1, { ...long, copiedBy: 'other.app' })]);
  const { workouts } = await readToEnd(health);
  expect(workouts.map(({ distanceM }) => Math.round(distanceM))).toEqual([8000, 8000]);
});

test('a total written beside its parts, and the walk before the start, add no distance', async () => {
  const [session, ...alongside] = run('run', 1);
  const { startTime, endTime, metadata } = session;
  const distance = (inMeters, span) => ({
    recordType: 'Distance',
    metadata,
    distance: { inMeters },
    ...span,
  });
  const before = { startTime: new Date(Date.parse(startTime) - 600_000).toISOString(), endTime: startTime };
  const { health } = await holding([
    [session, distance(2000, { startTime, endTime }), distance(700, before), ...alongside],
  ]);
  expect((await readToEnd(health)).workouts[0].distanceM).toBeCloseTo(2000, 3);
});

test('a session has its zone, and no active time unless it states pauses', async () => {
  const [session] = run('run', 1, { totalsOnly: true });
  const { health } = await holding([
    [{ ...session, startZoneOffset: { id: '-05:00', totalSeconds: -18_000 } }],
  ]);
  expect((await readToEnd(health)).workouts).toMatchObject([{ utcOffsetMin: -300, activeSeconds: null }]);
});

test('a route that arrives late is listed again, and an altitude of 0 is unknown', async () => {
  const { health, library } = await holding([run('run', 1, { indoor: true })]);
  const { cursor } = await readToEnd(health);
  const withRoute = run('run', 1);
  withRoute[0].exerciseRoute.route[0].altitude.inMeters = 0;
  library.add(withRoute);
  expect((await readToEnd(health, cursor)).ids).toEqual(['run']);
  expect((await health.getRoute('run')).route.alt.slice(0, 2).map(Number.isNaN)).toEqual([true, false]);
});

test('another app’s route needs consent, which the user may refuse', async () => {
  const { health, library } = await holding([run('run', 1)], { routesNeedConsent: true, consents: false });
  await readToEnd(health);
  expect(await health.getRoute('run')).toEqual({ status: 'consent' });
  expect(await health.requestRoute('run')).toEqual({ status: 'consent' });
  library.consents = true;
  expect((await health.requestRoute('run')).route.lat).toHaveLength(601);
  library.routesNeedConsent = false;
  expect((await health.getRoute('run')).status).toBe('ready');
});

test('a changes token from another phone counts as expired', async () => {
  const library = fakeHealthConnect([inHealthConnect(shortRun('run', 1))]);
  const source = createHealthConnect(library);
  await source.requestAccess();
  const { cursor } = await readToEnd(source);
  jest.spyOn(library, 'getChanges').mockRejectedValueOnce(new Error('Invalid token'));
  expect((await readToEnd(source, cursor)).ids).toEqual(['run']);
});

describe('what other apps write', () => {
  const start = TEST_NOW - DAY_MS;

  async function readBack(recording, sessionFields) {
    const [session, ...alongside] = inHealthConnect(recording);
    const { health } = await holding([[{ ...session, ...sessionFields }, ...alongside]]);
    const [header] = (await readToEnd(health)).workouts;
    return { ...(await health.getSamples(header.id)), ...header, route: null };
  }

  test('one total and speed samples give records', async () => {
    const legs = [
      { distanceM: 1000, paceS: 250, speed: 4 },
      { distanceM: 1000, paceS: 500, speed: 2 },
    ];
    const recording = buildRecording({ start, legs, without: ['route'] });
    recording.series.distance = { t: [0, 750], v: [0, 2000] };
    const efforts = findRecordEfforts(analyse(await readBack(recording)));
    expect(efforts.map(([seconds]) => Math.round(seconds))).toEqual([250, 750]);
  });

  test.each([
    ['E-bike ride', 0],
    ['Morning ride', 3],
    [null, 3],
  ])('a ride titled %s sets %d records', async (title, count) => {
    const ride = await readBack(buildRecording({ start, sport: 'cycle', stepS: 30 }), { title });
    expect(findRecordEfforts(analyse(ride))).toHaveLength(count);
  });

  test('a pool’s laps give its length', async () => {
    const legs = [50, 50, 100].map((distanceM) => ({ distanceM, speedMs: 0.6 }));
    const swim = buildRecording({ start, sport: 'swim', indoor: true, legs, lapPerLeg: true });
    expect(await readBack(swim)).toMatchObject({ poolLengthM: expect.closeTo(50) });
  });

  test('cadence that begins in strides is steps, and a walk among the running stays as it is', async () => {
    const legs = [88, 176, 110, 176].map((cadence) => ({ seconds: 100, cadence }));
    const { series } = await readBack(buildRecording({ start, legs }));
    expect([50, 150, 250].map((row) => series.cadence.v[row])).toEqual([176, 176, 110]);
  });
});
