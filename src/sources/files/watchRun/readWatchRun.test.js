import { projectFiles } from '@test/projectFiles';
import { analyse } from '@/domain/workout/analysis/analyse';
import { buildLapRows } from '@/domain/workout/splits/laps';
import { buildDetail } from '@/domain/workout/detail/buildDetail';
import { readWorkoutFile } from '../readWorkoutFile';
import { readWatchRun } from './readWatchRun';

// The watch's Swift wrote this file, and its tests fail if it would write another.
const [{ text: WRITTEN }] = projectFiles(['targets/core-tests'], /guided\.run$/);
const [{ text: FROM_FIRST_RELEASE }] = projectFiles(['targets/core-tests'], /guided-1\.0\.0\.run$/);
const [HEADING] = WRITTEN.split('\n');

const open = async (text) =>
  (await readWorkoutFile({ name: '1.run', bytes: new TextEncoder().encode(text) }))[0];
const fileOf = (moments) => [HEADING, ...moments.map((moment) => JSON.stringify(moment))].join('\n');

const read = (text) => readWatchRun(new TextEncoder().encode(text))[0];

test.each([
  ['today’s', WRITTEN],
  ['1.0.0’s', FROM_FIRST_RELEASE],
])('a run from %s watch has its time, distance, pause and route', async (_, text) => {
  const recording = await open(text);
  expect(recording.pauses).toEqual([[21, 51]]);
  expect(analyse(recording).summary).toMatchObject({
    sport: 'run',
    fromWatch: true,
    indoor: false,
    start: Date.parse('2027-01-06T12:00:00+01:00'),
    end: Date.parse('2027-01-06T12:02:03+01:00'),
    utcOffsetMin: 60,
    activeSeconds: 93,
    distanceM: 372,
    avgHr: 150,
    hasRoute: true,
  });
});

test('it has a lap for each step, a skipped one too, and one for what came after', async () => {
  const laps = buildLapRows(buildDetail(analyse(await open(WRITTEN))), { hours: null });
  expect(laps.map(({ seconds, distanceM, rest }) => [seconds, distanceM, rest])).toEqual([
    [12, 48, false],
    [23.5, 90, false],
    [10, 42, true],
    [23, 90, false],
    [10, 42, true],
    [14.5, 60, false],
  ]);
  expect(laps[1].pausedS).toBe(30);
});

test('a distance that comes every few seconds reads as a steady pace, and a real stop stays a stop', async () => {
  const metresAt = (t) => Math.floor((t <= 30 ? t : Math.max(30, t - 21)) / 3) * 12;
  const moments = Array.from({ length: 60 }, (_, i) => ({
    t: i + 1,
    active: i + 1,
    metres: metresAt(i + 1),
  }));
  const { v } = (await open(fileOf(moments))).series.distance;
  expect([...v.slice(0, 7)]).toEqual([0, NaN, NaN, 12, NaN, NaN, 24]);
  expect(new Set(v.slice(30, 54))).toEqual(new Set([120]));
});

test('a crash costs only the line that it tore, at the end or in the middle', async () => {
  expect(await open(WRITTEN.slice(0, -20))).toMatchObject({ activeSeconds: 92, distanceM: 360 });
  const torn = WRITTEN.replace(/\{"active":40,.*/, '{"active":40,"al');
  expect(await open(torn)).toMatchObject({ activeSeconds: 93, distanceM: 372 });
});

test.each([
  ['noTimes', HEADING],
  ['damaged', HEADING.slice(0, 90)],
  ['damaged', WRITTEN.replace('"version":1}\n', '"version":2}\n')],
  ['damaged', WRITTEN.replace('"repeats":2', '"repeats":1e12')],
  ['damaged', WRITTEN.replace(/"repeats":\d/g, '"repeats":50')],
])('a file that cannot be a run is refused as %s', async (code, text) => {
  await expect(open(text)).rejects.toMatchObject({ code });
});

test('it keeps its plan: the name, and each lap’s step', () => {
  const { title, laps } = read(WRITTEN);
  const step = { label: null, target: null, round: 1, repeat: 1, outcome: 'done' };
  const work = {
    ...step,
    kind: 'work',
    label: 'Strides',
    goal: { distanceM: 90 },
    target: { kind: 'pace', low: null, high: 260 },
  };
  const rest = { ...step, kind: 'recovery', goal: { seconds: 10 } };
  expect(title).toBe('2 × 90 m');
  expect(laps.map((lap) => lap.step)).toEqual([
    { ...step, kind: 'warmup', goal: { seconds: 600 }, outcome: 'skipped' },
    work,
    rest,
    { ...work, round: 2 },
    { ...rest, round: 2 },
    undefined,
  ]);
  expect(read(FROM_FIRST_RELEASE).laps[3].step).toEqual({ ...work, label: null, target: null, repeat: 2 });
});

test('a step that the run ended in is unfinished, and an open one is done however it ends', () => {
  const outcomesOf = (text) =>
    read(text.split('\n').slice(0, 20).join('\n')).laps.map((lap) => lap.step.outcome);
  expect(outcomesOf(WRITTEN)).toEqual(['skipped', 'unfinished']);
  expect(outcomesOf(WRITTEN.replace(/"measure":"\w+"/g, '"measure":"open"'))).toEqual(['done', 'done']);
});

test('it has the running sensors, or a bike’s', async () => {
  const valuesOf = async (text) =>
    Object.fromEntries(Object.entries((await open(text)).series).map(([name, { v }]) => [name, v[5]]));
  expect(await valuesOf(WRITTEN)).toMatchObject({
    cadence: 120,
    runPower: 290,
    stride: 1.35,
    gct: 230,
    vertOsc: 8.4,
  });
  expect(await valuesOf(WRITTEN.replace('"sport":"run"', '"sport":"cycle"'))).toMatchObject({
    cycleCadence: 120,
    cyclePower: 290,
  });
});
