import * as fc from 'fast-check';
import { FINE } from '@test/forecasts';
import { judgeHour, pointsLost } from './judgeHour';
import { ACTIVITIES } from './shapes';

const judge = (change, activity = 'run') => judgeHour({ ...FINE, ...change }, activity);

test.each([
  ['heat', 'run', { feelsC: 22 }, 0],
  ['heat', 'run', { feelsC: 22.4 }, 0],
  ['heat', 'run', { feelsC: 22.5 }, 1],
  ['heat', 'run', { feelsC: 23 }, 1],
  ['heat', 'run', { feelsC: 25.4 }, 1],
  ['heat', 'run', { feelsC: 31 }, 3],
  ['heat', 'run', { feelsC: -10 }, 0],
  ['heat', 'walk', { feelsC: 31 }, 3],
  ['heat', 'outdoor', { feelsC: 31 }, 3],
  ['heat', 'ride', { feelsC: 26 }, 0],
  ['heat', 'ride', { feelsC: 31 }, 2],
  ['wind', 'run', { windMs: 6, gustMs: 16 }, 2],
  ['wind', 'walk', { windMs: 6, gustMs: 16 }, 2],
  ['wind', 'ride', { windMs: 6, gustMs: 16 }, 3],
  ['wind', 'run', { windMs: 4, gustMs: 8 }, 1],
  ['wind', 'ride', { windMs: 4, gustMs: 8 }, 1],
  ['wind', 'run', { windMs: 5.04, gustMs: null }, 0],
  ['wind', 'run', { windMs: 5.1, gustMs: null }, 1],
  ['wind', 'run', { windMs: 9, gustMs: 2 }, 2],
  ['rain', 'run', { rainChance: 0.3 }, 0],
  ['rain', 'run', { rainChance: 0.304 }, 0],
  ['rain', 'run', { rainChance: 0.31 }, 1],
  ['rain', 'run', { rainChance: 0.58 }, 2],
  ['rain', 'run', { rainChance: 1 }, 5],
  ['sun', 'run', { uvIndex: 5.4 }, 0],
  ['sun', 'run', { uvIndex: 5.5 }, 1],
  ['sun', 'run', { uvIndex: 6 }, 1],
  ['sun', 'run', { uvIndex: 7 }, 1],
  ['sun', 'run', { uvIndex: 8 }, 2],
  ['sun', 'run', { uvIndex: 10 }, 2],
  ['sun', 'run', { uvIndex: 11 }, 3],
  ['sun', 'run', { uvIndex: 15 }, 3],
])('%s for a %s in %j costs %i', (penalty, activity, weather, points) => {
  const { penalties, score, reason } = judge(weather, activity);
  expect([penalties[penalty], score, reason]).toEqual([points, 10 - points, points ? penalty : 'none']);
});

test('wind and gusts that come to exactly a step never tip over it', () => {
  for (let tenths = 0; tenths <= 50; tenths++) {
    expect(judge({ windMs: tenths / 10, gustMs: (100 - tenths) / 10 }).penalties.wind).toBe(0);
    expect(judge({ windMs: tenths / 10, gustMs: (160 - tenths) / 10 }).penalties.wind).toBe(1);
  }
});

test('the largest penalty is the reason, and equal ones rank heat, wind, rain, sun', () => {
  const sun = { uvIndex: 6 };
  const rain = { ...sun, rainChance: 0.4 };
  const wind = { ...rain, windMs: 6 };
  const heat = { ...wind, feelsC: 23 };
  const reasons = [sun, rain, wind, heat, { ...heat, uvIndex: 8 }].map((weather) => judge(weather).reason);
  expect(reasons).toEqual(['sun', 'rain', 'wind', 'heat', 'sun']);
});

test('the score is held at 1', () => {
  const { score, penalties } = judge({ feelsC: 40, rainChance: 1, windMs: 12 });
  expect([score, pointsLost(penalties)]).toEqual([1, 14]);
});

test('an hour with frost never feels above freezing, which would read as 33 °F', () => {
  expect(judge({ feelsC: 0.4 })).toMatchObject({ cautions: ['frost'], weather: { feelsC: 0 } });
  expect(judge({ feelsC: 0.5 })).toMatchObject({ cautions: [], weather: { feelsC: 0.5 } });
});

test('frost, thunder and darkness are cautions, and leave the score alone', () => {
  expect(judge({ feelsC: 0, thunder: true, daylight: false })).toMatchObject({
    score: 10,
    cautions: ['thunder', 'frost', 'dark'],
  });
  expect(judge({ feelsC: 1 }).cautions).toEqual([]);
  expect(judge({ feelsC: null, daylight: null, thunder: null }).cautions).toEqual([]);
});

describe.each(['feelsC', 'windMs', 'rainChance', 'uvIndex'])('an hour whose %s', (field) => {
  test.each([null, undefined, NaN, '3', -9999, 9999])('is %p has no score', (value) => {
    expect(judge({ [field]: value })).toMatchObject({ score: null, reason: null });
  });
});

describe('for any weather', () => {
  const between = (min, max) => fc.double({ min, max, noNaN: true });
  const activities = fc.constantFrom(...ACTIVITIES);
  // Half of them near where the penalties start, so that 10s come up.
  const weathers = fc.oneof(
    ...[0.25, 1].map((reach) =>
      fc.record({
        feelsC: between(-20, 15 + 35 * reach),
        windMs: between(0, 25 * reach),
        gustMs: fc.option(between(0, 40 * reach)),
        rainChance: between(0, reach),
        uvIndex: between(0, 14 * reach),
      }),
    ),
  );

  test('the score is a whole number from 1 to 10 that the penalties add up to, and 10 means no reason', () => {
    fc.assert(
      fc.property(weathers, activities, (weather, activity) => {
        const { score, reason, penalties } = judge(weather, activity);
        expect([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]).toContain(score);
        expect(Math.min(...Object.values(penalties))).toBeGreaterThanOrEqual(0);
        expect(score).toBe(
          Math.max(1, 10 - penalties.heat - penalties.wind - penalties.rain - penalties.sun),
        );
        expect(reason === 'none').toBe(score === 10);
      }),
      { numRuns: 500 },
    );
  });

  test('worse weather never raises the score', () => {
    fc.assert(
      fc.property(weathers, weathers, activities, (one, other, activity) => {
        const worst = Object.fromEntries(
          Object.keys(one).map((key) => [key, Math.max(one[key], other[key])]),
        );
        expect(judge(worst, activity).score).toBeLessThanOrEqual(judge(one, activity).score);
      }),
      { numRuns: 500 },
    );
  });
});
