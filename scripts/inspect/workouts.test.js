import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { zipSync } from 'fflate';
import { DISTANCE_KEYS } from '@/domain/records/distances';
import { writeTcx } from '@/domain/tcx/writeTcx';
import { fitOf } from '@test/fitFiles';
import { describeWithOutsideFiles, outsidePath } from '@test/outsideFiles';
import { buildRecording } from '@test/recordings';
import { schemaErrors } from '@test/tcxSchema';
import { gpxOf, tcxOf } from '@test/xmlFiles';

const folder = mkdtempSync(path.join(tmpdir(), 'inspect-'));
afterAll(() => rmSync(folder, { recursive: true }));

const RUN = buildRecording({ legs: [{ distanceM: 2500, hr: 150 }] });
const NEXT_DAY = buildRecording({ legs: [{ distanceM: 1200, paceS: 400 }], start: RUN.start + 86_400_000 });

function saved(name, content) {
  writeFileSync(path.join(folder, name), content);
  return name;
}

/** Runs in the folder, as npm would, and under a memory cap. */
const inspect = (...args) =>
  spawnSync(
    process.execPath,
    ['--max-old-space-size=200', 'scripts/run-bundled.js', 'scripts/inspect/main.js', ...args],
    { encoding: 'utf8', maxBuffer: 2 ** 26, env: { ...process.env, INIT_CWD: folder } },
  );
const reportOn = (...args) => JSON.parse(inspect(...args).stdout);

test('prints workouts, newest first, with their splits and records, and a file given twice once', () => {
  const files = [saved('run.tcx', tcxOf(RUN)), saved('next.FIT', fitOf(NEXT_DAY)), 'run.tcx'];
  const { workouts, records } = reportOn('--wind', '4@0', ...files);
  const split = (distanceM, seconds) => ({
    distanceM,
    seconds: expect.closeTo(seconds, 1),
    hrAvg: expect.closeTo(150),
    bearingDeg: 0,
    windComponentMs: 4,
    climbM: 0,
    inVehicle: false,
    lostS: 0,
    causesS: { hill: 0, wind: 0, walking: 0, standing: 0 },
  });
  expect(workouts).toEqual([
    expect.objectContaining({ start: '2026-05-11T07:00:00.000Z', avgHr: null }),
    {
      id: expect.any(String),
      sport: 'run',
      start: '2026-05-10T07:00:00.000Z',
      activeSeconds: 750,
      distanceM: 2500,
      avgHr: 150,
      avgCadence: null,
      elevationGainM: 0,
      hasRoute: true,
      endsEarly: false,
      bestSeconds: { '1k': expect.closeTo(300, 1), '2k': expect.closeTo(600, 1) },
      isDuplicate: false,
      hasMedal: true,
      sameRouteAs: [],
      title: null,
      halvesS: [375, 375].map((seconds) => expect.closeTo(seconds, 1)),
      walkedS: 0,
      stoodS: 0,
      intervals: null,
      splits: [split(1000, 300), split(1000, 300), split(500, 150)],
    },
  ]);
  expect(records.map(({ distanceKey, rank }) => `${distanceKey} ${rank}`)).toEqual(['1k 1', '1k 2', '2k 1']);
  expect(records[1]).toEqual({
    sport: 'run',
    distanceKey: '1k',
    rank: 2,
    seconds: expect.closeTo(400, 1),
    workoutId: workouts[0].id,
    startOffsetM: expect.any(Number),
  });
});

test('prints what a stop cost, a gain as negative, and the reps of intervals', async () => {
  const legs = [
    { distanceM: 1500 },
    { seconds: 40, speedMs: 0 },
    { distanceM: 1500 },
    { distanceM: 1000, paceS: 270, gradient: -0.01 },
  ];
  const rep = [
    { distanceM: 400, paceS: 225 },
    { distanceM: 200, paceS: 450 },
  ];
  const reps = buildRecording({ legs: [...rep, ...rep, rep[0]], lapPerLeg: true, start: NEXT_DAY.start });
  const [intervals, stopped] = reportOn(
    saved('stop.tcx', tcxOf(buildRecording({ legs }))),
    saved('reps.tcx', await writeTcx(reps, { unitM: 1000 })),
  ).workouts;
  expect(stopped).toMatchObject({ stoodS: 40, walkedS: 0, intervals: null });
  expect(stopped.splits[1]).toMatchObject({
    lostS: 40,
    causesS: { hill: 0, wind: 0, walking: 0, standing: 40 },
  });
  expect(stopped.splits[3]).toMatchObject({
    climbM: expect.closeTo(-10, 0),
    lostS: -30,
    causesS: { hill: -15 },
  });
  expect(intervals.intervals).toEqual({
    by: 'distance',
    reps: Array(3).fill({ distanceM: 400, seconds: 90 }),
  });
});

test('--miles splits by the mile, also for a file in a ZIP, and without --wind the wind is unknown', () => {
  const { workouts } = reportOn('--miles', saved('runs.zip', zipSync({ 'run.fit': fitOf(RUN) })));
  expect(workouts[0].splits).toMatchObject([{ distanceM: 1609.344, windComponentMs: null }, {}]);
});

test('--sport answers only for a file that names none', () => {
  const files = [saved('none.gpx', gpxOf({ ...NEXT_DAY, sport: null })), saved('run.gpx', gpxOf(RUN))];
  expect(inspect(...files)).toMatchObject({ status: 1, stderr: expect.stringMatching(/no sport.*--sport/) });
  expect(reportOn('--sport', 'walk', ...files).workouts.map(({ sport }) => sport)).toEqual(['walk', 'run']);
});

test('--tcx prints an export that opens again', () => {
  const { stdout } = inspect('--tcx', saved('run.fit', fitOf(RUN)));
  expect(reportOn(saved('export.tcx', stdout)).workouts).toMatchObject([
    { activeSeconds: 750, distanceM: 2500 },
  ]);
});

test.each([
  ['cut.gpx', () => gpxOf(RUN).slice(0, -20), 'This file is cut off: its end is missing.'],
  ['deep.gpx', () => `<gpx>${'<a>'.repeat(16e6)}`, 'This file is nested too deeply: the limit is 64 levels.'],
  ['wide.gpx', () => `<gpx>${'<a/>'.repeat(12e6)}</gpx>`, 'This file is not a workout.'],
])('%s exits with 1 and the app’s own message, and prints nothing else', (name, contentOf, message) => {
  expect(inspect(saved('run.tcx', tcxOf(RUN)), saved(name, contentOf()))).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining(`${name}: ${message}`),
  });
});

test('a file past 100 MB is refused unread, and one that is not there says so', () => {
  truncateSync(path.join(folder, saved('huge.tcx', '')), 2 ** 31);
  expect(inspect('huge.tcx').stderr).toContain('the limit is 100 MB');
  expect(inspect('nowhere.tcx')).toMatchObject({ status: 1, stderr: expect.stringContaining('not be read') });
});

test.each([[''], ['--wind 4 run.tcx'], ['--sport golf run.tcx'], ['--km run.tcx']])(
  '"%s" exits with 2 and the usage',
  (line) => {
    const { status, stderr } = inspect(...line.split(' ').filter(Boolean));
    expect([status, stderr]).toEqual([2, expect.stringContaining('Usage:')]);
  },
);

describeWithOutsideFiles('real recordings', () => {
  const recording = (name) => outsidePath('recordings', name);

  test('the same run from two watches makes one row, which alone holds records', () => {
    const { workouts, records } = reportOn(
      ...['same-run-garmin-fenix6.fit', 'same-run-coros-pace2.fit'].map(recording),
    );
    const rows = workouts.filter((workout) => !workout.isDuplicate);
    expect([workouts.length, rows.length]).toEqual([2, 1]);
    expect(workouts.filter((workout) => workout.hasMedal)).toEqual(rows);
    expect(records.map((record) => record.workoutId)).toEqual(Array(3).fill(rows[0].id));
  });

  test('the marathon holds eleven distances', () => {
    const { records } = reportOn(recording('garmin-fr620-marathon.tcx'));
    expect(records.map((record) => record.distanceKey)).toEqual(DISTANCE_KEYS.slice(0, 11));
  });

  test('the triathlon is a swim, a ride and a run, and --tcx exports the swim', async () => {
    const file = recording('garmin-fenix3-triathlon.fit');
    expect(reportOn(file).workouts.map(({ sport }) => sport)).toEqual(['run', 'cycle', 'swim']);
    const { stdout } = inspect('--tcx', file);
    expect(stdout).toContain('<DistanceMeters>494.48<');
    expect(await schemaErrors(stdout)).toEqual([]);
  });
});
