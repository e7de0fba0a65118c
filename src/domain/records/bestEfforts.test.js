import * as fc from 'fast-check';
import { findBestEfforts } from './bestEfforts';
import { DISTANCE_KEYS, RECORD_METRES } from './distances';

/** @param {[metres: number, seconds: number][]} legs */
function trackOf(legs) {
  const track = { activeS: [0], distanceM: [0] };
  for (const [metres, seconds] of legs) {
    track.distanceM.push(track.distanceM.at(-1) + metres);
    track.activeS.push(track.activeS.at(-1) + seconds);
  }
  return track;
}

const effortAt = (legs, key) => findBestEfforts(trackOf(legs))[DISTANCE_KEYS.indexOf(key)];

/** The time between two distances, from the share of each leg that lies between them. */
function secondsBetween({ activeS, distanceM }, fromM, toM) {
  let seconds = 0;
  for (let point = 1; point < distanceM.length; point++) {
    const [low, high] = [distanceM[point - 1], distanceM[point]];
    const overlap = Math.max(0, Math.min(high, toM) - Math.max(low, fromM));
    const share = high > low ? overlap / (high - low) : Number(low > fromM && low < toM);
    seconds += share * (activeS[point] - activeS[point - 1]);
  }
  return seconds;
}

test('finds the fast 10 km inside a 12 km run', () => {
  const legs = [
    [1000, 360],
    [10_000, 2400],
    [1000, 360],
  ];
  expect(effortAt(legs, '10k')).toEqual([2400, 1000]);
});

test('interpolates the ends of a window', () => {
  expect(
    effortAt(
      [
        [600, 300],
        [600, 120],
      ],
      '1k',
    ),
  ).toEqual([320, 200]);
});

test('4.99 km holds no 5 km, and 5 km does', () => {
  expect(effortAt([[4990, 1500]], '5k')).toBeUndefined();
  expect(effortAt([[5000, 1500]], '5k')).toEqual([1500, 0]);
});

test('the half is 21,097.5 m, and a marathon holds eleven distances', () => {
  expect(effortAt([[21_097, 6000]], 'half')).toBeUndefined();
  expect(effortAt([[42_195, 12_000]], 'half')[0]).toBeCloseTo(6000);
  expect(findBestEfforts(trackOf([[42_195, 12_000]]))).toHaveLength(11);
});

test('standing still counts inside a stretch, but not at its ends', () => {
  expect(
    effortAt(
      [
        [0, 50],
        [500, 150],
        [0, 20],
        [500, 150],
        [0, 70],
      ],
      '1k',
    ),
  ).toEqual([320, 0]);
});

test('no track holds no efforts', () => {
  expect(findBestEfforts(null)).toEqual([]);
});

test('equals a search of every window', () => {
  const STEP_M = 100;
  const leg = fc.tuple(
    fc.oneof(
      fc.constant(0),
      fc.integer({ min: 1, max: 40 }).map((steps) => steps * STEP_M),
    ),
    fc.integer({ min: 0, max: 900 }),
  );
  fc.assert(
    fc.property(fc.array(leg, { minLength: 1, maxLength: 40, size: 'max' }), (legs) => {
      const track = trackOf(legs);
      const totalM = track.distanceM.at(-1);
      const lengths = Object.values(RECORD_METRES).filter((metres) => metres <= totalM);
      const efforts = findBestEfforts(track);
      expect(efforts).toHaveLength(lengths.length);
      efforts.forEach(([seconds, startOffsetM], index) => {
        let best = Infinity;
        for (let fromM = 0; fromM + lengths[index] <= totalM; fromM += STEP_M) {
          const toM = totalM - fromM;
          best = Math.min(
            best,
            secondsBetween(track, fromM, fromM + lengths[index]),
            secondsBetween(track, toM - lengths[index], toM),
          );
        }
        expect(seconds).toBeCloseTo(best, 6);
        expect(secondsBetween(track, startOffsetM, startOffsetM + lengths[index])).toBeCloseTo(best, 6);
      });
    }),
    { numRuns: 60 },
  );
});

test('distances that floating point cannot hold exactly give the steady pace', () => {
  fc.assert(
    fc.property(fc.double({ min: 2, max: 12, noNaN: true }), (speed) => {
      const efforts = findBestEfforts(trackOf(Array(2600).fill([speed, 1])));
      efforts.forEach(([seconds], index) =>
        expect(seconds).toBeCloseTo(RECORD_METRES[DISTANCE_KEYS[index]] / speed, 5),
      );
    }),
    { numRuns: 30 },
  );
});
