import { buildRecording } from '@test/recordings';
import { analyse } from '../analysis/analyse';
import { findStops } from './stops';

const stopsIn = (middle, { plain = { cadence: 170 }, ...recipe } = {}) => {
  const run = { distanceM: 1500, ...plain };
  return findStops(analyse(buildRecording({ legs: [run, ...middle, run], ...recipe })));
};
const brief = (stops) => stops.map(({ kind, fromS, toS }) => [kind, Math.round(toS - fromS)]);
const stand = (seconds) => ({ seconds, speedMs: 0 });
const walk = (seconds, changes) => ({ seconds, speedMs: 1.5, cadence: 112, ...changes });

test('a stop has its place and its active time, whatever was paused before it', () => {
  expect(stopsIn([{ pauseS: 100 }, { distanceM: 100, cadence: 170 }, stand(30), walk(40)])).toEqual([
    { kind: 'standing', fromM: 1600, toM: 1600, fromS: 480, toS: 510 },
    { kind: 'walking', fromM: 1600, toM: 1660, fromS: 510, toS: 550 },
  ]);
});

test.each([
  ['standing for 9 s', [stand(9)], []],
  ['standing for 10 s', [stand(10)], [['standing', 10]]],
  ['shuffling at 0.4 m/s', [{ seconds: 20, speedMs: 0.4 }], [['standing', 20]]],
  ['walking for 14 s', [walk(14)], []],
  ['walking for 15 s', [walk(15)], [['walking', 15]]],
  ['a walk with a few quick steps in it', [walk(20), walk(3, { cadence: 160 }), walk(20)], [['walking', 43]]],
  ['a slow jog at a runner’s cadence', [walk(60, { cadence: 158 })], []],
  ['a low cadence at a runner’s speed', [walk(60, { speedMs: 3.3 })], []],
  ['a pause', [{ pauseS: 120 }], []],
])('%s', (_, middle, stops) => {
  expect(brief(stopsIn(middle))).toEqual(stops);
});

test('a cadence under 135 is no walk for a runner whose own is 138', () => {
  expect(stopsIn([walk(60, { cadence: 130, speedMs: 2 })], { plain: { cadence: 138 } })).toEqual([]);
});

test.each([
  [300, 1.5, [['walking', 60]]],
  [300, 2.1, []],
  [500, 1.5, []],
])('without cadence, at %d s/km, %d m/s gives %j', (paceS, speedMs, stops) => {
  expect(brief(stopsIn([{ seconds: 60, speedMs }], { plain: { paceS } }))).toEqual(stops);
});

test('a ride can stand but not walk', () => {
  const stops = stopsIn([stand(30), { seconds: 60, speedMs: 1.5 }], {
    sport: 'cycle',
    plain: { speedMs: 8 },
  });
  expect(brief(stops)).toEqual([['standing', 30]]);
});

test('a red light on the drive home is no stop', () => {
  const drive = { seconds: 90, speedMs: 12 };
  expect(stopsIn([drive, stand(40), drive])).toEqual([]);
});
