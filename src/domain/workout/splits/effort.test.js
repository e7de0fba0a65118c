import { CHEST_WIND_SHARES, calculateSlopeFactor, calculateWindFactor } from './effort';

describe('the models', () => {
  test('a steady 2% at 5:00 /km costs 34 s a km', () => {
    expect(Math.round(300 * (calculateSlopeFactor(0.02) - 1))).toBe(34);
  });

  test('a descent gains at most 12%, and a gradient counts up to 45%', () => {
    expect(calculateSlopeFactor(-0.1)).toBeCloseTo(0.88);
    expect(calculateSlopeFactor(0.9)).toBe(calculateSlopeFactor(0.45));
  });

  test('a 4 m/s headwind at 5:00 /km costs 12 to 21 s a km', () => {
    const costs = CHEST_WIND_SHARES.map((share) =>
      Math.round(300 * (calculateWindFactor(1000 / 300, 4 * share) - 1)),
    );
    expect(costs).toEqual([12, 21]);
  });
});
