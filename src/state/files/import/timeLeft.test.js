import { createTimeLeftEstimator } from './timeLeft';

test('there is no estimate at first, and then one from the recent pace', () => {
  let now = 0;
  const estimate = createTimeLeftEstimator(() => now);
  const advance = (from, to, msEach) => {
    for (let done = from; done < to; done++, now += msEach) estimate(done, 3000);
    return estimate(to, 3000);
  };
  expect(advance(0, 200, 10)).toBeNull();
  expect(advance(200, 1000, 10)).toBeCloseTo(20);
  expect(advance(1000, 1400, 500)).toBeCloseTo(800);
});
