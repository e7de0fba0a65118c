import { readdirSync, readFileSync } from 'node:fs';
import * as fc from 'fast-check';
import { readWorkoutFile } from '@/sources/files/readWorkoutFile';
import { generateRecording } from '@/sources/health/sample/generateRecording';
import { SAMPLE_SETS } from '@/sources/health/sample/recipes';
import { describeWithOutsideFiles, outsidePath } from '@test/outsideFiles';
import { buildRecording } from '@test/recordings';
import { TEST_NOW } from '@test/services';
import { schemaErrors } from '@test/tcxSchema';
import { fileOf } from '@test/xmlFiles';
import { analyse } from '../workout/analysis/analyse';
import { buildDetail } from '../workout/detail/buildDetail';
import { buildSplits } from '../workout/splits/splits';
import { writeTcx } from './writeTcx';

const valuesOf = (tcx, name) =>
  [...tcx.matchAll(new RegExp(`<${name}>([^<]*)`, 'g'))].map(([, text]) => text);
const reopened = async (tcx) => (await readWorkoutFile(fileOf(tcx)))[0];
const asOthersSee = (tcx) => tcx.replace(/<log:Workout>.*<\/log:Workout>/s, '');
const lapsIn = async (tcx) =>
  (await reopened(asOthersSee(tcx))).laps.map((lap) => [lap.distanceM, lap.activeSeconds]);
const splitSecondsOf = (analysis) =>
  buildSplits(buildDetail(analysis), { unitM: 1000 }).map((split) => split.seconds);

async function expectToOpenTheSame(recording, tcx = writeTcx(recording)) {
  const copy = await reopened(tcx);
  const analyses = [analyse(recording), analyse(copy)];
  const [before, after] = analyses.map(({ summary }) => summary);
  const { sport, start, end, indoor, fromWatch, utcOffsetMin, hasRoute } = before;
  expect(after).toMatchObject({ sport, start, end, indoor, fromWatch, utcOffsetMin, hasRoute });
  expect([copy.title, copy.laps.length]).toEqual([recording.title, recording.laps.length]);
  const [splitsBefore, splitsAfter] = analyses.map(splitSecondsOf);
  expect(splitsAfter).toHaveLength(splitsBefore.length);
  expect(splitsAfter.filter((seconds, index) => !(Math.abs(seconds - splitsBefore[index]) <= 1))).toEqual([]);
  expect(after.activeSeconds).toBeCloseTo(before.activeSeconds, 2);
  expect(after.distanceM ?? 0).toBeCloseTo(before.distanceM ?? 0, 2);
  expect(Math.abs(after.avgHr - before.avgHr)).toBeLessThan(0.01);
  expect(Math.abs(after.elevationGainM - before.elevationGainM)).toBeLessThan(0.5);
}

const NO_SAMPLES = buildRecording({ legs: [{ seconds: 1800 }], series: {}, route: null, distanceM: null });
const WITH_PAUSE = buildRecording({
  legs: [{ distanceM: 400 }, { pauseS: 90, movedM: 50 }, { distanceM: 400 }],
});
const ODD_NAME = 'Zoë’s <watch> & "co" ]]> 🏃';
const AWKWARD = [
  NO_SAMPLES,
  buildRecording({ legs: [{ distanceM: 300 }], sourceName: `${ODD_NAME}\u0000\ud83d`, title: ODD_NAME }),
  buildRecording({ legs: [{ distanceM: 300, headingDeg: 90 }], from: { lat: -16, lon: 179.99999999 } }),
  buildRecording({ legs: [{ distanceM: 300, hr: 900, cadence: 700, runPower: -5 }] }),
  buildRecording({ legs: [{ distanceM: 1500 }], indoor: true, without: ['distance', 'altitude'] }),
  buildRecording({ legs: [{ pauseS: 40 }, { distanceM: 300 }, { pauseS: 40 }] }),
];

describe('laps', () => {
  test('are the splits, in the user’s unit, where the workout has none', async () => {
    const run = buildRecording({ legs: [{ distanceM: 2500 }] });
    expect(await lapsIn(writeTcx(run))).toEqual([
      [1000, 300],
      [1000, 300],
      [500, 150],
    ]);
    expect(valuesOf(writeTcx(run, { unitM: 1609.344 }), 'TotalTimeSeconds')).toEqual(['482.803', '267.197']);
  });

  test('are the workout’s own, with their rests', async () => {
    const legs = [
      { distanceM: 800, paceS: 240 },
      { distanceM: 200, paceS: 450, rest: true },
    ];
    const tcx = writeTcx(buildRecording({ legs, lapPerLeg: true }));
    expect(await lapsIn(tcx)).toEqual([
      [800, 192],
      [200, 90],
    ]);
    expect(valuesOf(tcx, 'Intensity')).toEqual(['Active', 'Resting']);
  });

  test('are one of 1,800 s for 30 minutes with no distance', async () => {
    expect(await lapsIn(writeTcx(NO_SAMPLES))).toEqual([[0, 1800]]);
  });
});

test('a pause starts a new track, and opens again as the same pause', async () => {
  const tcx = writeTcx(WITH_PAUSE);
  expect(valuesOf(tcx, 'Track')).toHaveLength(2);
  expect(analyse(await reopened(tcx)).clock.pauses).toEqual([[120, 210]]);
});

test('running cadence is halved, and a bicycle’s is not', () => {
  const run = writeTcx(buildRecording({ legs: [{ seconds: 2, cadence: 174, runPower: 260.4 }] }));
  expect(valuesOf(run, 'ns3:RunCadence')).toEqual(['87', '87', '87']);
  expect(valuesOf(run, 'ns3:Watts')).toEqual(['260', '260', '260']);
  const ride = writeTcx(buildRecording({ sport: 'cycle', legs: [{ seconds: 1, cycleCadence: 90 }] }));
  expect(ride).toContain('Sport="Biking"');
  expect(valuesOf(ride, 'Cadence')).toEqual(['90', '90']);
});

test('a walk is Other to the rest of the world, and running dynamics come back', async () => {
  const legs = [{ seconds: 5, stride: 0.8, gct: 480, vertOsc: 4.5 }];
  const tcx = writeTcx(buildRecording({ sport: 'walk', legs }));
  expect(tcx).toContain('Sport="Other"');
  const { sport, series } = await reopened(tcx);
  expect([sport, series.stride.v[0], series.gct.v[0], series.vertOsc.v[0]]).toEqual(['walk', 0.8, 480, 4.5]);
});

test('sensors that sample on clocks of their own share the route’s points', async () => {
  const run = buildRecording({ legs: [{ seconds: 10 }] });
  run.series.hr = { t: [0.2, 5.3], v: [140, 150] };
  expect([...(await reopened(writeTcx(run))).series.hr.v]).toEqual([
    ...Array(5).fill(140),
    ...Array(6).fill(150),
  ]);
});

test('a GPS fault is not exported', () => {
  const run = buildRecording({ legs: [{ seconds: 60 }] });
  run.route.lat[30] = 53;
  expect(valuesOf(writeTcx(run), 'LatitudeDegrees').filter((lat) => lat > 52.5)).toEqual([]);
});

test('text stays text', async () => {
  expect(await reopened(writeTcx(AWKWARD[1]))).toMatchObject({ sourceName: ODD_NAME, title: ODD_NAME });
});

test.each([
  { title: 'Run' },
  { fromWatch: true, sourceName: 'Zoë’s' },
  { fromWatch: false, sourceName: 'Watch this app' },
  { isAssisted: true },
  { endsEarly: true },
  { poolLengthM: 22.86 },
])('%j comes back', async (remarks) => {
  expect(await reopened(writeTcx({ ...WITH_PAUSE, ...remarks }))).toMatchObject(remarks);
});

test('a virtual run with nothing but positions keeps its splits', () => expectToOpenTheSame(AWKWARD[4]));

test('altitudes that were sampled during a pause come back for the climb, but are no trackpoints', async () => {
  const run = buildRecording({ legs: [{ seconds: 10 }, { pauseS: 10 }, { seconds: 10 }] });
  const t = Array.from({ length: 31 }, (_, seconds) => seconds);
  run.series.altitude = { t, v: t.map((seconds) => 100 + seconds / 3) };
  const tcx = writeTcx(run);
  expect(valuesOf(tcx, 'AltitudeMeters')).toHaveLength(22);
  expect([...(await reopened(tcx)).series.altitude.v]).toEqual(run.series.altitude.v);
});

test('any workout opens again with the same figures', async () => {
  const moving = fc.record({
    seconds: fc.integer({ min: 20, max: 200 }),
    paceS: fc.integer({ min: 200, max: 700 }),
    gradient: fc.integer({ min: -8, max: 8 }).map((percent) => percent / 100),
    headingDeg: fc.integer({ min: 0, max: 359 }),
  });
  const paused = fc.record({ pauseS: fc.integer({ min: 1, max: 900 }), movedM: fc.nat(30) });
  const recipe = fc.record({
    legs: fc.tuple(moving, fc.array(fc.oneof(moving, paused), { maxLength: 5 })).map((legs) => legs.flat()),
    without: fc.subarray(['route', 'distance', 'altitude', 'totals', 'pauses']),
    sport: fc.constantFrom('run', 'cycle', 'other'),
    stepS: fc.constantFrom(1, 2.5, 10, 90),
    lapPerLeg: fc.boolean(),
  });
  const build = (given) => buildRecording({ ...given, indoor: given.without.includes('route') });
  await fc.assert(fc.asyncProperty(recipe, (given) => expectToOpenTheSame(build(given))));
});

describeWithOutsideFiles('valid by Garmin’s schemas, and the same when opened again', () => {
  async function expectToExport(recordings) {
    const documents = recordings.map((recording) => writeTcx(recording));
    expect(await schemaErrors(...documents)).toEqual([]);
    for (const [index, tcx] of documents.entries()) await expectToOpenTheSame(recordings[index], tcx);
  }

  test('the schemas do find fault', async () => {
    expect(await schemaErrors(writeTcx(NO_SAMPLES).replace('<Calories>0</Calories>', ''))).toHaveLength(1);
  });

  test('awkward workouts', () => expectToExport(AWKWARD));

  test('every sample workout', () =>
    expectToExport(
      Object.values(SAMPLE_SETS)
        .flatMap((recipesAt) => recipesAt(TEST_NOW).slice(0, 25))
        .map(generateRecording),
    ));

  test('every real recording', async () => {
    const names = readdirSync(outsidePath('recordings')).filter((name) => /\.(tcx|gpx|fit)$/.test(name));
    expect(names.length).toBeGreaterThan(0);
    for (const name of names) {
      await expectToExport(
        await readWorkoutFile({ name, bytes: readFileSync(outsidePath('recordings', name)) }),
      );
    }
  });
});
