import * as fc from 'fast-check';
import { buildRecording } from '@test/recordings';
import { fileOf, gpxOf, tcxOf } from '@test/xmlFiles';
import { DISTANCE_KEYS } from '@/domain/records/distances';
import { findRecordEfforts } from '@/domain/records/recordEfforts';
import { getWorldBestS } from '@/domain/records/worldBests';
import { analyse } from '@/domain/workout/analysis/analyse';
import { averageBetween } from '@/domain/workout/analysis/timedSeries';
import { METRES_PER_DEGREE } from '@/domain/workout/geo';
import { readWorkoutFile } from '@/sources/files/readWorkoutFile';
import { withSport } from '@/sources/files/fileSports';

const RUNS = { seed: 15, numRuns: Number(process.env.FAULT_RUNS ?? 15) };
const between = (min, max) => fc.integer({ min, max });
const share = between(0, 1000).map((permille) => permille / 1000);

/** A run of 20 to 30 minutes that turns, climbs and changes pace a little. */
const legsOfRun = fc
  .tuple(
    between(240, 420),
    fc.array(fc.tuple(between(-15, 15), between(0, 150), between(0, 3)), { minLength: 4, maxLength: 6 }),
  )
  .map(([paceS, legs]) =>
    legs.map(([slowerS, headingDeg, percent]) => ({
      seconds: 300,
      paceS: paceS + slowerS,
      headingDeg,
      gradient: percent / 100,
      hr: 150,
      cadence: 176,
    })),
  );
const stepS = fc.constantFrom(1, 2, 5);
const GPS_ONLY = ['distance', 'totals'];

function figuresOf(recording) {
  const analysis = analyse(recording);
  const { summary, series } = analysis;
  const efforts = findRecordEfforts(analysis).map(([seconds]) => seconds);
  efforts.forEach((seconds, k) =>
    expect(seconds).toBeGreaterThanOrEqual(getWorldBestS(summary.sport, DISTANCE_KEYS[k])),
  );
  const cadence = series.cadence && averageBetween(series.cadence, [0, summary.activeSeconds]).mean;
  return { ...summary, analysis, cadence, best1kS: efforts[0], efforts };
}

function expectAlike(found, wanted, names = ['distanceM', 'activeSeconds', 'best1kS']) {
  const wrong = names.filter((name) => !(Math.abs(found[name] - wanted[name]) <= wanted[name] / 100));
  expect(wrong.map((name) => `${name} is ${found[name]} for ${wanted[name]}`)).toEqual([]);
}

const forAll = (...args) =>
  fc.assert(
    fc.asyncProperty(...args.slice(0, -1), async (...values) => void (await args.at(-1)(...values))),
    RUNS,
  );
const reopen = async (text) => (await readWorkoutFile(fileOf(text)))[0];
const withRoute = (recording, changes) => ({ ...recording, route: { ...recording.route, ...changes } });
const withSeries = (recording, name, change) => {
  const { t, v } = recording.series[name];
  return { ...recording, series: { ...recording.series, [name]: { t, v: v.map(change) } } };
};

/** Up to a minute's rows: at the start, at the end or anywhere. */
const stretch = fc.tuple(fc.oneof(fc.constantFrom(0, 1), share), between(1, 60));

function pickRows([place, seconds], t) {
  const count = Math.ceil(seconds / (t[1] - t[0]));
  const from = Math.round(place * (t.length - count));
  return [from, from + count];
}

describe('a vehicle', () => {
  const drive = fc
    .array(fc.tuple(between(9, 35), between(7, 30), between(0, 30)), { minLength: 1, maxLength: 3 })
    .map((parts) =>
      parts
        .flatMap(([speedMs, fives, halt]) => [
          { seconds: halt * 5 + 5, speedMs: 0 },
          { seconds: fives * 5, speedMs },
        ])
        .slice(1),
    );

  test.each([[[]], [['distance']], [GPS_ONLY]])(
    'keeps the totals and sets no record, without %j',
    (without) =>
      forAll(legsOfRun, drive, share, stepS, (legs, driven, place, step) => {
        const at = Math.round(place * legs.length);
        const whole = { legs: [...legs.slice(0, at), ...driven, ...legs.slice(at)], stepS: step };
        const found = figuresOf(buildRecording({ ...whole, without }));
        expectAlike(found, buildRecording(whole), ['distanceM', 'activeSeconds']);
        const parts = [legs.slice(0, at), legs.slice(at)].filter((part) => part.length > 0);
        const best1kS = Math.min(
          ...parts.map((part) => figuresOf(buildRecording({ legs: part })).best1kS ?? Infinity),
        );
        expectAlike(found, { best1kS }, ['best1kS']);
        const [[fromM, toM], ...others] = found.analysis.vehicles;
        expect(others).toEqual([]);
        expectAlike({ lengthM: toM - fromM }, { lengthM: buildRecording({ legs: driven }).distanceM }, [
          'lengthM',
        ]);
      }),
  );
});

test('no record beats the world’s, whatever the speeds', () => {
  const leg = fc.record({ seconds: between(5, 400), speedMs: between(0, 400).map((tenths) => tenths / 10) });
  const source = fc.record({
    sport: fc.constantFrom('run', 'cycle'),
    indoor: fc.boolean(),
    stepS,
    without: fc.subarray(['route', 'distance', 'totals']),
  });
  return forAll(fc.array(leg, { minLength: 1, maxLength: 12 }), source, (legs, recipe) => {
    expect(figuresOf(buildRecording({ ...recipe, legs })).efforts.every(Number.isFinite)).toBe(true);
  });
});

describe('faulty times', () => {
  const shifted =
    (byS) =>
    (t, [from, to]) =>
      t.map((time, row) => (row >= from && row < to ? time + byS : time));
  const FAULTS = {
    'a day early': shifted(-86_400),
    'a day late': shifted(86_400),
    '90 minutes early': shifted(-5400),
    '90 minutes late': shifted(5400),
    'stuck at the first': (t, [from, to]) => t.map((time, row) => (row >= from && row < to ? t[from] : time)),
    'all at the last': (t, [from, to]) => t.map((time, row) => (row >= from && row < to ? t[to - 1] : time)),
    'set back by 20 s from there on': (t, [from]) => shifted(-20)(t, [from, Infinity]),
  };

  test.each(Object.keys(FAULTS))('%s change no figure of a file', (name) =>
    forAll(legsOfRun, stepS, stretch, fc.boolean(), async (legs, step, where, isGpx) => {
      const run = buildRecording({ legs, stepS: step });
      const { t } = run.route;
      const found = figuresOf(
        await reopen((isGpx ? gpxOf : tcxOf)(withRoute(run, { t: FAULTS[name](t, pickRows(where, t)) }))),
      );
      expectAlike(found, figuresOf(run));
      expect(Math.abs(found.start - run.start)).toBeLessThanOrEqual(21_000);
    }),
  );

  test('fixes that are written again with earlier times make no zigzag', () =>
    forAll(
      legsOfRun,
      stepS,
      fc.array(between(0, 15), { minLength: 5, maxLength: 9 }),
      async (legs, step, agesS) => {
        const run = buildRecording({ legs, stepS: step, without: GPS_ONLY });
        const twice = (column) => column.flatMap((value) => [value, value]);
        const t = run.route.t.flatMap((time, row) => [time, Math.max(0, time - agesS[row % agesS.length])]);
        const route = { t, lat: twice(run.route.lat), lon: twice(run.route.lon) };
        const series = { altitude: { t, v: twice(run.series.altitude.v) } };
        expectAlike(figuresOf(await reopen(gpxOf({ ...run, route, series }))), figuresOf(run));
        expectAlike(figuresOf({ ...run, route }), figuresOf(run));
      },
    ));

  test('change no figure of a health store’s route', () =>
    forAll(legsOfRun, stepS, stretch, between(-600, 600), (legs, step, where, byS) => {
      const run = buildRecording({ legs, stepS: step, without: ['distance'] });
      const [from, to] = pickRows(where, run.route.t);
      const inside = [Math.max(from, 70), Math.min(to, run.route.t.length - 70)];
      expectAlike(figuresOf(withRoute(run, { t: shifted(byS)(run.route.t, inside) })), figuresOf(run));
    }));
});

test('held fixes lose no distance', () =>
  forAll(legsOfRun, fc.array(between(1, 12), { minLength: 3, maxLength: 9 }), (legs, holds) => {
    const run = buildRecording({ legs, without: GPS_ONLY });
    const last = run.route.t.length - 1;
    let [fresh, k] = [0, 0];
    const rows = run.route.t.map((_, row) => {
      if (row - fresh >= holds[k % holds.length] || row === last) [fresh, k] = [row, k + 1];
      return fresh;
    });
    const [lat, lon] = [run.route.lat, run.route.lon].map((column) => rows.map((row) => column[row]));
    expectAlike(figuresOf(withRoute(run, { lat, lon })), figuresOf(run));
  }));

test('wild fixes are no vehicle', () =>
  forAll(legsOfRun, stretch, between(40, 3000), (legs, where, offM) => {
    const run = buildRecording({ legs, without: ['distance'] });
    const [from, to] = pickRows(where, run.route.t);
    const lat = run.route.lat.map(
      (north, row) => north + (row >= from && row < to && row % 2 ? offM / METRES_PER_DEGREE : 0),
    );
    const found = figuresOf(withRoute(run, { lat }));
    expect(found.analysis.vehicles).toEqual([]);
    expectAlike(found, run, ['distanceM', 'activeSeconds']);
  }));

describe('altitude', () => {
  test('that is lost and written as 0 changes no climb', () =>
    forAll(legsOfRun, stepS, fc.array(stretch, { minLength: 1, maxLength: 5 }), (legs, step, stretches) => {
      const flat = { seconds: 300, hr: 150 };
      const run = buildRecording({
        legs: [flat, { seconds: 600, gradient: 0.08 }, ...legs, flat],
        stepS: step,
      });
      const lost = stretches.map((where) => pickRows(where, run.route.t));
      const spoilt = withSeries(run, 'altitude', (metres, row) =>
        lost.some(([from, to]) => row >= from && row < to) ? 0 : metres,
      );
      expectAlike(figuresOf(spoilt), figuresOf(run), ['elevationGainM']);
    }));

  test('that wanders by metres adds little to a hill, and takes nothing from it', () =>
    forAll(
      fc.noBias(fc.noShrink(fc.array(between(-100, 100), { minLength: 1501, maxLength: 1501 }))),
      between(1, 3),
      (kicks, sizeM) => {
        const legs = [{ seconds: 450 }, { seconds: 600, gradient: 0.05 }, { seconds: 450 }];
        let errorM = 0;
        const wander = (metres, row) => metres + (errorM = errorM * 0.85 + (kicks[row] / 100) * sizeM);
        const { elevationGainM } = figuresOf(withSeries(buildRecording({ legs }), 'altitude', wander));
        expect(elevationGainM).toBeGreaterThanOrEqual(99);
        expect(elevationGainM).toBeLessThanOrEqual(110 + 10 * sizeM);
      },
    ));
});

describe('on a treadmill', () => {
  test('the runner’s corrected total wins', () =>
    forAll(legsOfRun, stepS, between(30, 180), fc.boolean(), (legs, step, percent, indoor) => {
      const run = buildRecording({ legs, stepS: step, indoor, without: ['route'] });
      expectAlike(
        figuresOf(withSeries(run, 'distance', (metres) => (metres * percent) / 100)),
        figuresOf(run),
      );
    }));

  test('a total and speed samples give splits and records', () =>
    forAll(legsOfRun, stepS, between(80, 120), (legs, step, percent) => {
      const sensed = legs.map((leg) => ({ ...leg, speed: (10 * percent) / leg.paceS }));
      const run = buildRecording({ legs: sensed, stepS: step, without: ['route', 'distance'] });
      expectAlike(figuresOf(run), figuresOf(buildRecording({ legs })));
    }));
});

test('a pool’s lengths give a track at any pace, and the time at the wall is rest', () => {
  const lengths = fc.array(fc.tuple(between(90, 200), fc.oneof(fc.constant(0), between(5, 90))), {
    minLength: 4,
    maxLength: 30,
  });
  return forAll(fc.constantFrom(22.86, 25, 50), lengths, (poolM, swum) => {
    const legs = swum.flatMap(([per100S, restS]) => [
      { distanceM: poolM, speedMs: 100 / per100S },
      ...(restS ? [{ seconds: restS, speedMs: 0 }] : []),
    ]);
    const { analysis } = figuresOf(
      buildRecording({ sport: 'swim', indoor: true, legs, stepS: 1000, without: ['route'] }),
    );
    const rests = swum.flatMap(([, restS], k) =>
      restS ? [[expect.closeTo((k + 1) * poolM), expect.closeTo(restS, 1)]] : [],
    );
    expect(analysis.track).not.toBeNull();
    expect(analysis.rests).toEqual(rests);
  });
});

test('cadence that changes between strides and steps is steps throughout', () =>
  forAll(legsOfRun, between(150, 200), between(5, 95), fc.boolean(), (legs, steps, percent, stridesFirst) => {
    const run = buildRecording({ legs, sport: null });
    const changeAt = (run.route.t.length * percent) / 100;
    const written = withSeries(run, 'cadence', (_, row) =>
      row < changeAt === stridesFirst ? steps / 2 : steps,
    );
    expectAlike(figuresOf(withSport(written, 'run')), { cadence: steps }, ['cadence']);
  }));
