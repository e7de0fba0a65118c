import { FIT_SPORT, FIT_SUB_SPORT, fitBytes, resealFit, timerEvent, WATCH_ID } from '@test/fitFiles';
import { readWorkoutFile } from '../readWorkoutFile';

const START = Date.UTC(2026, 4, 10, 7);
const at = (seconds) => START + seconds * 1000;

const record = (seconds, values) => ['record', { time: at(seconds), ...values }];
const session = (startS, seconds, values) => [
  'session',
  { time: at(startS + seconds), start: at(startS), elapsedS: seconds, sport: FIT_SPORT.run, ...values },
];

const readBytes = (...parts) => readWorkoutFile({ name: 'a.fit', bytes: Buffer.concat(parts) });
const read = (...messages) => readBytes(fitBytes([WATCH_ID, ...messages]));
const columnOf = ({ t, v }) => Array.from(t, (seconds, row) => [seconds, v[row]]);

/** A file with records of our own making after its messages. */
const withRawRecords = (messages, raw) =>
  resealFit([...fitBytes([WATCH_ID, ...messages]).subarray(0, -2), ...raw]);

test('reads the totals, the device, the zone and each metric in our units', async () => {
  const dynamics = { cadence: 87, power: 250, stepMm: 1150, contactMs: 240, oscillationMm: 85 };
  const [run] = await read(
    record(0, { lat: 52, lon: -5, hr: 150, distance: 0, speed: 3.5, altitude: -12, ...dynamics }),
    record(60, { distance: 200 }),
    session(0, 60, { timerS: 58.5, distanceM: 201, avgHr: 149 }),
    ['activity', { time: at(60), localTime: at(60 + 5.5 * 3600) }],
  );
  expect(run).toMatchObject({
    sport: 'run',
    activeSeconds: 58.5,
    distanceM: 201,
    avgHr: 149,
    utcOffsetMin: 330,
  });
  expect(run).toMatchObject({ sourceName: 'Garmin Forerunner 645 Music', fromWatch: true, indoor: false });
  expect(run.route.lon[0]).toBeCloseTo(-5, 6);
  expect(Object.fromEntries(Object.entries(run.series).map(([name, { v }]) => [name, v[0]]))).toEqual({
    ...{ distance: 0, hr: 150, speed: 3.5, altitude: -12 },
    ...{ cadence: 174, runPower: 250, stride: 1.15, gct: 240, vertOsc: 8.5 },
  });
});

test.each([
  [{ sport: FIT_SPORT.run, subSport: FIT_SUB_SPORT.treadmill }, 'run', true],
  [{ sport: FIT_SPORT.equipment, subSport: FIT_SUB_SPORT.treadmill }, 'run', true],
  [{ sport: FIT_SPORT.cycle, subSport: FIT_SUB_SPORT.virtual }, 'cycle', true],
  [{ sport: FIT_SPORT.hike }, 'walk', false],
  [{ sport: FIT_SPORT.generic }, 'other', false],
  [{ sport: undefined }, null, false],
])('%j is the sport %s, indoors: %s', async (named, sport, indoor) => {
  expect(await read(session(0, 60, named))).toMatchObject([{ sport, indoor }]);
});

test('a local time that only repeats UTC says nothing, unless a Garmin says it', async () => {
  const messages = [session(0, 60), ['activity', { time: at(60), localTime: at(60) }]];
  expect(await read(...messages)).toMatchObject([{ utcOffsetMin: 0 }]);
  const coros = ['fileId', { type: 4, maker: 294, productName: 'COROS PACE 3' }];
  expect(await readBytes(fitBytes([coros, ...messages]))).toMatchObject([
    { utcOffsetMin: null, sourceName: 'COROS PACE 3', fromWatch: true },
  ]);
});

test('the timer’s stops are the pauses, and the last lasts until the workout is saved', async () => {
  const events = [0, 20, 50, 90].map((seconds, index) => timerEvent(at(seconds), index % 2 === 0));
  const [{ pauses }] = await read(...events, session(0, 100, { timerS: 60 }));
  expect(pauses).toEqual([
    [20, 50],
    [90, 100],
  ]);
});

test('each leg of a multisport file has its own points and laps, and counts its distance from 0', async () => {
  const lap = (startS) => [
    'lap',
    { start: at(startS), elapsedS: 10, timerS: 10, distanceM: 30, intensity: 1 },
  ];
  const [ride, run, ...others] = await read(
    ...[0, 10, 15, 20, 30].map((seconds) => record(seconds, { distance: seconds * 3 })),
    ...[lap(0), lap(10), lap(20)],
    session(0, 10, { sport: FIT_SPORT.cycle }),
    session(10, 10, { sport: FIT_SPORT.transition }),
    session(20, 10),
  );
  expect([ride.sport, run.sport, run.start, others]).toEqual(['cycle', 'run', at(20), []]);
  expect([...run.series.distance.v]).toEqual([0, 30]);
  expect(run.laps).toEqual([{ startS: 0, endS: 10, activeSeconds: 10, distanceM: 30, rest: true }]);
});

test('a file without a session still gives its points', async () => {
  const points = [record(0, { hr: 140 }), record(30, { hr: 150 })];
  expect(await read(['sport', { sport: FIT_SPORT.cycle }], ...points)).toMatchObject([
    { sport: 'cycle', start: START, end: at(30), activeSeconds: null, distanceM: null },
  ]);
  expect(await read(...points)).toMatchObject([{ sport: null }]);
});

test('chained activities are workouts of their own', async () => {
  const files = [0, 9000].map((startS) => fitBytes([WATCH_ID, session(startS, 60)]));
  expect(await readBytes(...files)).toMatchObject([{ start: at(0) }, { start: at(9000) }]);
});

test('a strap’s stored beats, chained after the activity, are its heart rate', async () => {
  // The strap's clock reads 4,000 ticks at 10 s. Then come 5,024 and 6,048, as their low 12 bits.
  const beats = fitBytes([
    ['hr', { time: at(10), bpm: 120, ticks: 4000 }],
    ['hr', { bpm: Uint8Array.of(130, 140), packedTicks: Uint8Array.of(0xa0, 0x03, 0x7a) }],
  ]);
  const [{ series }] = await readBytes(fitBytes([WATCH_ID, session(0, 60)]), beats);
  expect(columnOf(series.hr).flat()).toEqual([10, 120, 11, 130, 12, 140]);
});

test('in a pool, each length adds the pool’s length, and a rest adds nothing', async () => {
  const length = (startS, active) => ['length', { start: at(startS), timerS: 30, active }];
  const pool = { sport: FIT_SPORT.swim, subSport: FIT_SUB_SPORT.pool, poolM: 25 };
  const [swim] = await read(length(0, 1), length(30, 0), length(60, 1), session(0, 90, pool));
  expect(swim).toMatchObject({ sport: 'swim', indoor: true });
  expect(columnOf(swim.series.distance).flat()).toEqual([0, 0, 30, 25, 60, 25, 90, 50]);
});

test('reads records whose time is compressed into their header', async () => {
  const heartRateOnly = [0x41, 0, 0, 20, 0, 1, 3, 1, 2];
  const header = (seconds) => 0xa0 | (((at(seconds) - Date.UTC(1989, 11, 31)) / 1000) % 32);
  const raw = [...heartRateOnly, header(20), 141, header(40), 142];
  const [{ series }] = await readBytes(withRawRecords([record(0, { hr: 140 })], raw));
  expect(columnOf(series.hr).flat()).toEqual([0, 140, 20, 141, 40, 142]);
});

test('reads speed and distance that are packed into three bytes, where the distance wraps', async () => {
  const packed = (metres) => Uint8Array.of(0x2c, 0x01, metres % 256);
  const records = [0, 150, 300].map((metres) => record(metres / 3, { packed: packed(metres) }));
  const [{ series }] = await read(...records);
  expect([...series.distance.v, series.speed.v[0]]).toEqual([0, 150, 300, 3]);
});

test('reads a foot pod’s power from its developer field', async () => {
  const described = [
    ['developer', { index: 0 }],
    ['developerField', { index: 0, number: 7, type: 0x84, name: 'Power' }],
    session(0, 60),
    record(0),
  ];
  const powerOnly = [0x61, 0, 0, 20, 0, 0, 1, 7, 2, 0];
  const [{ series }] = await readBytes(withRawRecords(described, [...powerOnly, 0xa0, 0x2c, 0x01]));
  expect(series.runPower.v[1]).toBe(300);
});
