import { fakeHealthConnect, inHealthConnect } from '@test/fakeHealthConnect';
import { fakeHealthStore, inHealthKit } from '@test/fakeHealthStore';
import { readToEnd, shortRun, shortRunRecipe } from '@test/healthReads';
import { mean } from 'd3-array';
import { SourceBusy } from '../contracts';
import { createHealthConnect } from './healthConnect/healthConnect';
import { createHealthKit } from './healthKit/healthKit';
import { generateRecording } from './sample/generateRecording';
import { createSampleHealth } from './sample/sampleHealth';

const efforts = [
  { toM: 800, speed: 1.1 },
  { toM: 2000, speed: 0.9 },
];
const RECIPES = [
  shortRunRecipe('run', 1, { stops: [{ atS: 200, seconds: 45 }], efforts, lapsByEffort: true }),
  shortRunRecipe('ride', 2, { sport: 'cycle', distanceM: 4500 }),
  shortRunRecipe('treadmill', 3, { indoor: true, copiedBy: 'com.example.treadmill' }),
  shortRunRecipe('yoga', 4, { sport: 'other', distanceM: undefined, totalsOnly: true }),
];
const [RUN, RIDE] = RECIPES.map(generateRecording);

// Three at a time start in the same instant, so that pages end in the middle of such a group.
const MANY = Array.from({ length: 130 }, (_, index) =>
  shortRunRecipe(`old-${index}`, 5 + Math.floor(index / 3), { totalsOnly: true }),
);

const standIn = {
  name: 'the stand-in',
  metrics: ['hr', 'cadence', 'runPower', 'stride', 'gct', 'vertOsc'],
  install(recipes) {
    let access = 'unasked';
    return {
      launch() {
        const source = createSampleHealth({ workouts: () => recipes, access });
        access = 'granted';
        return source;
      },
    };
  },
};

const healthKit = {
  name: 'HealthKit',
  metrics: standIn.metrics,
  install(recipes) {
    const store = fakeHealthStore(recipes.map(generateRecording).map(inHealthKit));
    return {
      launch: () => createHealthKit(store),
      add: (recording) => store.add(inHealthKit(recording)),
      remove: store.remove,
      setBusy: (isBusy) => (store.isLocked = isBusy),
    };
  },
};

const healthConnect = {
  name: 'Health Connect',
  metrics: ['hr', 'cadence', 'runPower'],
  install(recipes) {
    const library = fakeHealthConnect(recipes.map(generateRecording).map(inHealthConnect));
    return {
      launch: () => createHealthConnect(library),
      add: (recording) => library.add(inHealthConnect(recording)),
      remove: library.remove,
      setBusy: (isBusy) => (library.readsLeft = isBusy ? 0 : Infinity),
    };
  },
};

async function allowed(platform, recipes) {
  const phone = platform.install(recipes);
  const source = phone.launch();
  await source.requestAccess();
  return { ...phone, source };
}

const last = (column) => column[column.length - 1];

describe.each([standIn, healthKit, healthConnect])('$name', (platform) => {
  test('is unasked at first, and remembers being allowed', async () => {
    const phone = platform.install([]);
    const source = phone.launch();
    expect(await source.getAccess()).toBe('unasked');
    const access = await source.requestAccess();
    expect(['granted', 'unknown']).toContain(access);
    expect(await phone.launch().getAccess()).toBe(access);
  });

  test('gives no cursor for an empty store', async () => {
    const { source } = await allowed(platform, []);
    expect(await source.listWorkouts(null)).toEqual({
      workouts: [],
      deletedIds: [],
      cursor: null,
      hasMore: false,
    });
  });

  test('lists each workout with its source, sport and totals', async () => {
    const { workouts } = await readToEnd((await allowed(platform, RECIPES)).source);
    expect(workouts).toMatchObject([
      {
        id: 'run',
        sport: 'run',
        fromWatch: true,
        indoor: false,
        start: RUN.start,
        end: RUN.end,
        activeSeconds: 600,
      },
      { id: 'ride', sport: 'cycle', sourceId: 'sample-watch', sourceName: 'Watch', utcOffsetMin: null },
      { id: 'treadmill', sourceId: 'com.example.treadmill', fromWatch: false, indoor: true },
      { id: 'yoga', sport: 'other', distanceM: null, avgHr: null },
    ]);
    expect(workouts[0].distanceM).toBeCloseTo(2000, 3);
  });

  test('reads in pages from the newest to the oldest, each workout once, and then nothing more', async () => {
    const { source } = await allowed(platform, MANY);
    const { workouts, ids, cursor, pages } = await readToEnd(source);
    expect(pages).toBeGreaterThan(2);
    expect(workouts.map(({ start }) => start)).toEqual(MANY.map(({ start }) => start));
    expect(new Set(ids).size).toBe(MANY.length);
    expect(await readToEnd(source, cursor)).toMatchObject({ workouts: [], deletedIds: [] });
  });

  test('goes on from a cursor after a restart', async () => {
    const phone = await allowed(platform, MANY);
    const first = await phone.source.listWorkouts(null);
    const rest = await readToEnd(phone.launch(), first.cursor);
    expect([...first.workouts.map(({ id }) => id), ...rest.ids].sort()).toEqual(
      MANY.map(({ id }) => id).sort(),
    );
  });

  test('gives samples after a restart, with nothing listed before', async () => {
    const { series, pauses, breaks, laps } = await (
      await allowed(platform, RECIPES)
    )
      .launch()
      .getSamples('run');
    expect(pauses).toEqual([[200, 245]]);
    expect(breaks).toEqual([]);
    expect(laps.map(({ distanceM }) => distanceM)).toEqual([800, 1200]);
    expect(laps[1].startS).toBeCloseTo(RUN.laps[1].startS, 2);
    expect([series.distance.t[0], series.distance.v[0], last(series.distance.t)]).toEqual([0, 0, 645]);
    expect(last(series.distance.v)).toBeCloseTo(2000, 3);
    for (const metric of platform.metrics) {
      expect(series[metric].t).toHaveLength(series[metric].v.length);
      expect(mean(series[metric].v) / mean(RUN.series[metric].v)).toBeCloseTo(1, 3);
    }
  });

  test('gives what a bike’s sensors measured', async () => {
    const { series } = await (await allowed(platform, RECIPES)).source.getSamples('ride');
    for (const metric of ['speed', 'cyclePower', 'cycleCadence']) {
      expect([...series[metric].v]).toEqual([...RIDE.series[metric].v]);
    }
    expect(series.runPower).toBeUndefined();
  });

  test('gives no series for a workout that has only totals', async () => {
    const { source } = await allowed(platform, RECIPES);
    expect(await source.getSamples('yoga')).toEqual({ series: {}, pauses: [], breaks: [], laps: [] });
  });

  test('gives a route after a restart, or says that there is none', async () => {
    const source = (await allowed(platform, RECIPES)).launch();
    const { status, route } = await source.getRoute('run');
    expect(status).toBe('ready');
    for (const column of ['t', 'lat', 'lon']) expect([...route[column]]).toEqual([...RUN.route[column]]);
    expect(await source.getRoute('treadmill')).toEqual({ status: 'none' });
  });

  test('rejects a workout that it does not hold, and not as busy', async () => {
    const { source } = await allowed(platform, RECIPES);
    const fault = await source.getSamples('gone').catch((error) => error);
    expect(fault).toBeInstanceOf(Error);
    expect(fault).not.toBeInstanceOf(SourceBusy);
  });
});

describe.each([healthKit, healthConnect])('$name, as the store changes', (platform) => {
  test('reports new, backdated and deleted workouts, over several pages', async () => {
    const { source, add, remove } = await allowed(platform, RECIPES);
    const { cursor } = await readToEnd(source);
    const added = MANY.slice(0, 45).map(generateRecording);
    [shortRun('today', 0), ...added].forEach(add);
    remove('ride');

    const changes = await readToEnd(source, cursor);
    expect(new Set(changes.ids)).toEqual(new Set(['today', ...added.map(({ id }) => id)]));
    expect(changes.deletedIds).toEqual(['ride']);
  });

  test('reports a new workout while a long first read is still under way', async () => {
    const { source, add } = await allowed(platform, MANY);
    const { cursor } = await source.listWorkouts(null);
    add(shortRun('today', 0));
    expect((await source.listWorkouts(cursor)).workouts[0].id).toBe('today');
  });

  test('never lists a workout that was added and deleted between two reads', async () => {
    const { source, add, remove } = await allowed(platform, RECIPES);
    const { cursor } = await readToEnd(source);
    add(shortRun('mistake', 0));
    remove('mistake');
    expect((await readToEnd(source, cursor)).ids).toEqual([]);
  });

  test('is busy while locked or rate limited, and loses nothing by it', async () => {
    const { source, add, setBusy } = await allowed(platform, RECIPES);
    const { cursor } = await readToEnd(source);
    add(shortRun('today', 0));
    setBusy(true);
    await expect(source.listWorkouts(cursor)).rejects.toBeInstanceOf(SourceBusy);
    await expect(source.getSamples('run')).rejects.toBeInstanceOf(SourceBusy);
    await expect(source.getRoute('run')).rejects.toBeInstanceOf(SourceBusy);
    setBusy(false);
    expect((await readToEnd(source, cursor)).ids).toEqual(['today']);
  });
});
