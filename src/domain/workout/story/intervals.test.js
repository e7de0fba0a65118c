import { buildRecording } from '@test/recordings';
import { METRES_IN } from '@/domain/measures';
import { analyse } from '../analysis/analyse';
import { buildDetail } from '../detail/buildDetail';
import { findIntervals, findRecoveryStyle } from './intervals';

const detailFor = (legs, recipe) =>
  buildDetail(analyse(buildRecording({ legs, lapPerLeg: true, stepS: 2, ...recipe })));
const intervalsIn = (...recipe) => findIntervals(detailFor(...recipe));
const EASY = { distanceM: 2000, paceS: 330 };
const JOG = { seconds: 120, paceS: 420 };
const fast = (distanceM, paceS = 235) => ({ distanceM, paceS });
const between = (reps, recovery = JOG) =>
  reps.flatMap((rep, k) => (k ? [recovery, rep].flat() : [rep].flat()));
const session = (reps, recovery) => [EASY, ...between(reps, recovery), EASY];

test.each([
  ['800 m by GPS', [796, 812, 805, 790].map((metres, k) => fast(metres, 230 + 6 * k)), 'distance', 800, 'm'],
  ['800 m at one pace', Array(4).fill(fast(800)), 'distance', 800, 'm'],
  ['3 min at one pace', Array(4).fill({ seconds: 180, paceS: 235 }), 'time', 180, 's'],
  ['90 s by hand', [89, 92, 91].map((seconds, k) => ({ seconds, paceS: 200 + 15 * k })), 'time', 90, 's'],
  ['miles', [240, 245, 238].map((paceS) => fast(METRES_IN.mi, paceS)), 'distance', 1, 'mi'],
])('reps of %s are named as a coach would', (_, reps, by, amount, unit) => {
  const intervals = intervalsIn(session(reps));
  expect(intervals).toMatchObject({
    by,
    size: { amount, unit },
    warmUp: { distanceM: 2000 },
    coolDown: { distanceM: 2000 },
  });
  expect(intervals.reps).toHaveLength(reps.length);
});

test('a pyramid is five efforts', () => {
  const { by, size, reps } = intervalsIn(session([400, 800, 1200, 800, 400].map((metres) => fast(metres))));
  expect([by, size, reps.length]).toEqual([null, null, 5]);
});

test('a warm-up and a cool-down that are set off by recoveries are no reps', () => {
  const rest = { seconds: 90, speedMs: 0, rest: true };
  const { reps } = intervalsIn(between([EASY, fast(400), fast(400), fast(400), EASY], rest));
  expect(reps.map((rep) => rep.distanceM)).toEqual([400, 400, 400]);
});

test('a rep that the watch cut at each kilometre is one rep', () => {
  const rep = [fast(1000), fast(1000)];
  const { size, reps } = intervalsIn([EASY, ...between([rep, rep, rep], { ...JOG, rest: true }), EASY]);
  expect([size.amount, reps.length]).toEqual([2000, 3]);
});

test('a recovery is 15% slower than both sides, or marked', () => {
  const withFloat = (float) =>
    intervalsIn(between(Array(3).fill(fast(800, 240)), { distanceM: 400, ...float }));
  expect(withFloat({ paceS: 272 })).toBeNull();
  expect(withFloat({ paceS: 277 }).reps).toHaveLength(3);
  expect(withFloat({ paceS: 250, rest: true }).reps).toHaveLength(3);
});

test.each([
  ['two reps', session([fast(800), fast(800)])],
  ['automatic laps over two hills', [300, 360, 300, 365, 300].map((paceS) => fast(1000, paceS))],
  [
    'a long run with two stops for water',
    between(
      [
        [fast(1000), fast(700)],
        [fast(1000), fast(1000), fast(300)],
        [fast(1000), fast(1000)],
      ],
      { seconds: 40, speedMs: 1 },
    ),
  ],
])('%s are no intervals', (_, legs) => {
  expect(intervalsIn(legs)).toBeNull();
});

test('a rep has its peak heart rate, power and cadence, and its recovery how far the heart rate fell', () => {
  const rep = { ...fast(800), hr: 175, runPower: 340, cadence: 184 };
  const [first] = intervalsIn(session([rep, rep, rep], { ...JOG, hr: 128 })).reps;
  expect(first).toMatchObject({
    index: 1,
    hrPeak: 175,
    powerW: 340,
    cadence: 184,
    recovery: { seconds: 120, hrLow: 128 },
  });
});

test('reps on a bike without distance go by time', () => {
  const legs = between(Array(4).fill({ seconds: 300, speedMs: 0, cyclePower: 280 }), {
    seconds: 120,
    speedMs: 0,
    cyclePower: 100,
    rest: true,
  });
  const intervals = intervalsIn(legs, { sport: 'cycle', indoor: true, without: ['route', 'distance'] });
  expect(intervals).toMatchObject({ by: 'time', size: { amount: 300 }, speedMs: null, powerW: 280 });
});

test.each([
  ['jog', { paceS: 400, cadence: 160 }],
  ['walk', { speedMs: 1.4, cadence: 110 }],
  ['rest', { speedMs: 0 }],
])('a recovery can be a %s', (style, recovery) => {
  const detail = detailFor(
    between(Array(3).fill({ ...fast(800), cadence: 180 }), { seconds: 90, ...recovery }),
  );
  expect(findRecoveryStyle(findIntervals(detail).reps[0].recovery, detail)).toBe(style);
});
