import { readdirSync } from 'node:fs';
import { dyingAt, intercepting } from '@test/faults';
import { speak } from '@test/locales';
import { openAll } from '@test/logbook';
import { memoryBackend } from '@test/memoryBackend';
import { memoryFiles } from '@test/memoryFiles';
import { eightHundreds, roundsPlan, steadyPlan } from '@test/plans';
import { scriptedHealth } from '@test/scriptedHealth';
import { yieldToUi } from '@/lib/scheduling';
import { rereadWorkout } from '@/state/workouts/readRecording';
import { getWorkoutWriter } from '@/state/workouts/workoutWriter';

const RELEASES = readdirSync(__dirname).filter((name) => name.endsWith('.json'));

/** The health store gives nothing any more, so all that shows comes from what the release stored. */
function phoneFrom(release) {
  const { rows, files } = require(`./${release}`);
  const bytes = Object.entries(files).map(([name, text]) => [
    name,
    Uint8Array.from(Buffer.from(text, 'base64')),
  ]);
  return {
    backend: memoryBackend(new Map(Object.entries(rows))),
    keptFiles: memoryFiles(new Map(bytes)),
    health: scriptedHealth([], {
      getSamples: async () => ({ series: {}, pauses: [], breaks: [], laps: [] }),
      getRoute: async () => ({ status: 'consent' }),
    }),
    watch: { kind: 'none' },
  };
}

describe.each(RELEASES)('what %s stored', (release) => {
  let app;
  beforeAll(async () => {
    await speak();
    app = await openAll(phoneFrom(release));
  });

  test('opens with no fault, and nothing is set aside', () => {
    expect([app.logbook().error, app.plans().error, app.notice(), app.setAside]).toEqual([
      null,
      null,
      null,
      [],
    ]);
  });

  test('keeps the settings', () => {
    expect(app.settings()).toMatchObject({
      healthAsked: true,
      sportFilter: 'cycle',
      distanceFilter: { minKm: 5, maxKm: null },
      favouritesOnly: true,
      todayActivity: 'walk',
    });
    expect(app.settings().chartOrder.slice(0, 2)).toEqual(['cycleCadence', 'cyclePower']);
  });

  test('keeps the plans', () => {
    expect(app.plans().plans.filter(({ id }) => id !== roundsPlan().id)).toMatchObject([
      eightHundreds(),
      steadyPlan({ name: 'Côte & “tempo” 🏃' }),
    ]);
  });

  test('keeps the workouts, with their weather and the user’s choices', () => {
    expect(app.logbook().entries).toMatchObject([
      {
        id: 'sample-0',
        sport: 'run',
        distanceM: 10_000,
        activeSeconds: 3050,
        fromWatch: true,
        favourite: true,
      },
      { id: 'sample-1', distanceM: 5210, hasRoute: true, favourite: false, weather: null },
      { kept: true, sport: 'cycle', start: Date.parse('2026-05-01T07:00:00Z'), leftOut: false },
      { kept: true, sport: 'cycle', start: Date.parse('2026-03-01T07:00:00Z'), leftOut: true },
    ]);
    expect(app.entry('sample-0').weather[0]).toMatchObject({ windMs: 4, gustMs: 6, windFromDeg: 0 });
    expect(app.logbook().records).toContainEqual(
      expect.objectContaining({ distanceKey: '10k', rank: 1, workoutId: 'sample-0', seconds: 3050 }),
    );
  });

  test('reads the kept file, and the route that was given on consent', async () => {
    const [, consented, ride] = app.ids();
    expect(await app.logbook().readRecording(ride)).toMatchObject({ id: ride, sport: 'cycle' });
    expect((await app.detail(ride)).activeSeconds).toBe(600);
    expect((await rereadWorkout(app.services, consented)).recording.route.t.at(-1)).toBe(1610);
  });

  const findAll = ({ logbook, plans, settings, setAside }) =>
    JSON.parse(JSON.stringify([logbook().entries, logbook().records, plans().plans, settings(), setAside]));

  test('opens whole where nothing can be written', async () => {
    const full = intercepting(
      phoneFrom(release),
      ({ isWrite }) => isWrite && Promise.reject(new Error('Full')),
    );
    expect((await openAll(full)).ids()).toEqual(app.ids());
  });

  test('opens whole after the app is killed at each write that brings a row up to date', async () => {
    async function rewriteEverything(phone) {
      const opened = await openAll(phone);
      const writer = getWorkoutWriter(opened.services).getState();
      for (const { id, weather } of opened.logbook().entries) await writer.saveWeather([[id, weather]]);
      await opened.settings().change({});
      await yieldToUi();
    }
    let fatalWrite = 1;
    for (let wasKilled = true; wasKilled; fatalWrite++) {
      const phone = phoneFrom(release);
      const { doomed, isDead, arm } = dyingAt(phone, fatalWrite);
      arm();
      await rewriteEverything(doomed).catch((error) => expect(isDead() || error).toBe(true));
      wasKilled = isDead();
      expect(findAll(await openAll(phone))).toEqual(findAll(app));
    }
    expect(fatalWrite).toBeGreaterThan(8);
  });
});

test.each(RELEASES.filter((name) => name !== '1.0.0.json'))('%s keeps what 1.1.0 added', async (release) => {
  await speak();
  const app = await openAll(phoneFrom(release));
  expect(app.settings()).toMatchObject({
    hiddenCharts: ['gct'],
    groupsSplits: true,
    outingMinutes: { walk: 90 },
    wakingHours: { fromMin: 420, toMin: 1260 },
  });
  expect(app.plans().plans.find(({ id }) => id === roundsPlan().id)).toMatchObject(roundsPlan());
  expect(app.entry('sample-0')).toMatchObject({ title: 'Canal loop', note: 'Calf tight\nafter 8 km' });
});
