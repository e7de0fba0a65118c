import * as fc from 'fast-check';
import { buildRecording, weatherHours } from '@test/recordings';
import { analyse } from '../analysis/analyse';
import { explainLaps, explainSplits } from './explain';
import { buildLapRows } from './laps';
import { buildDetail } from '../detail/buildDetail';
import { findSlowSplitFact } from '../story/facts';
import { buildSplits } from './splits';

function explained(legs, { hours = null, ...recipe } = {}) {
  const detail = buildDetail(analyse(buildRecording({ legs, stepS: 2, ...recipe })));
  const splits = buildSplits(detail, { unitM: 1000, hours });
  const explanations = explainSplits(detail, splits, { hours });
  return { splits, explanations, headline: findSlowSplitFact(splits, explanations) };
}

const km = (changes) => ({ distanceM: 1000, ...changes });
/** Two plain kilometres, these legs, and two more. */
const amid = (legs, options, plain) =>
  explained([km(plain), km(plain), ...legs, km(plain), km(plain)], options);
const northerly = weatherHours({ windMs: 4, windFromDeg: 0 });

describe('why a split was slow', () => {
  test('an even flat run has nothing to explain', () => {
    const { explanations, headline } = explained([{ distanceM: 5000 }], { hours: weatherHours({}) });
    expect(explanations.map(({ verdict, causes }) => [verdict, causes])).toEqual(
      Array(5).fill(['typical', []]),
    );
    expect(headline).toBeNull();
  });

  test('a climb is named with its height and its cost, and makes the headline', () => {
    const { explanations, headline } = amid([km({ gradient: 0.02, paceS: 336 })]);
    const climb = { of: 'hill', kind: 'climb', lowS: 35, highS: 35, heightM: expect.closeTo(20, 0) };
    expect(explanations[2]).toMatchObject({ verdict: 'slower', lostS: 36, causes: [climb], restS: 0 });
    expect(headline).toMatchObject({ split: { index: 3 }, causes: [climb] });
  });

  test('a hill inside one split counts, although it ends level', () => {
    const hill = [0.05, -0.05].map((gradient) => ({ distanceM: 500, gradient, paceS: 330 }));
    expect(amid(hill).explanations[2].causes).toMatchObject([{ kind: 'rolling', lowS: 25 }]);
  });

  test('a headwind costs a range, and the rest is left unexplained', () => {
    const { explanations } = amid([km({ paceS: 345 })], { hours: northerly }, { headingDeg: 90 });
    expect(explanations[2]).toMatchObject({ causes: [{ kind: 'headwind', lowS: 10, highS: 20 }], restS: 25 });
  });

  test('an out-and-back in wind loses on the way out and gains on the way back', () => {
    const legs = [
      { distanceM: 2000, paceS: 318 },
      { distanceM: 2000, paceS: 288, headingDeg: 180 },
    ];
    const kinds = explained(legs, { hours: northerly }).explanations.map(({ causes }) => causes[0].kind);
    expect(kinds).toEqual(['headwind', 'headwind', 'tailwind', 'tailwind']);
  });

  test('an out-and-back inside one split costs more than it gives back', () => {
    const legs = [0, 180].map((headingDeg) => ({ distanceM: 500, headingDeg, paceS: 330 }));
    const { explanations } = amid(legs, { hours: weatherHours({ windMs: 9 }) }, { headingDeg: 90 });
    expect(explanations[2].causes).toMatchObject([{ kind: 'partHeadwind', lengthM: 500 }]);
  });

  test('a fast split is explained the same way', () => {
    const { explanations } = amid([km({ gradient: -0.015, paceS: 275 })]);
    expect(explanations[2]).toMatchObject({
      verdict: 'faster',
      lostS: -25,
      causes: [{ kind: 'descent', lowS: 25 }],
    });
  });

  test('a flat split among climbs is not called a descent', () => {
    const { explanations } = amid([km()], {}, { gradient: 0.02, paceS: 336 });
    expect(explanations[2].causes).toMatchObject([{ kind: 'lessClimb', lowS: 35 }]);
  });

  test('a cause under 5 s is left out, and so is one that worked the other way', () => {
    expect(amid([km({ gradient: 0.002, paceS: 330 })]).explanations[2]).toMatchObject({
      causes: [],
      restS: 30,
    });
    expect(amid([km({ gradient: -0.02, paceS: 330 })]).explanations[2].causes).toEqual([]);
  });

  test('with no weather or altitude it invents nothing', () => {
    const { explanations, headline } = amid([km({ paceS: 340 })], { without: ['altitude'] });
    expect(explanations[2]).toMatchObject({
      lostS: 40,
      causes: [],
      restS: 40,
      known: { hill: false, wind: false },
    });
    expect(headline).toBeNull();
  });

  test('a slow, steep descent is named, without seconds', () => {
    const { explanations } = amid([km({ gradient: -0.15, paceS: 360 })]);
    expect(explanations[2]).toMatchObject({
      causes: [],
      restS: 60,
      ground: { kind: 'steepDescent', heightM: expect.closeTo(150, -1) },
    });
  });

  test('a stroll at the end does not hide the hill from the headline', () => {
    const legs = [km(), km({ gradient: 0.02, paceS: 336 }), km(), { distanceM: 400, paceS: 600 }];
    expect(explained(legs).headline).toMatchObject({ split: { index: 2 } });
  });

  test('a cause that explains little makes no headline', () => {
    expect(amid([km({ gradient: 0.005, paceS: 400 })]).headline).toBeNull();
  });

  test.each([
    ['cycle', 120, 170],
    ['walk', 700, 760],
  ])('a %s names the cause without seconds', (sport, paceS, slowS) => {
    const { explanations, headline } = amid([km({ gradient: 0.03, paceS: slowS })], { sport }, { paceS });
    expect(explanations[2]).toMatchObject({
      causes: [{ kind: 'climb', lowS: null, highS: null }],
      restS: null,
    });
    expect(headline.split.index).toBe(3);
  });

  test('one whole split has nothing to be held against', () => {
    expect(explained([{ distanceM: 1500 }]).explanations).toEqual([null, null]);
  });

  test('the causes never add up to more than was lost', () => {
    const leg = fc.record({
      distanceM: fc.integer({ min: 400, max: 1200 }),
      paceS: fc.integer({ min: 270, max: 380 }),
      gradient: fc.integer({ min: -60, max: 60 }).map((permille) => permille / 1000),
      headingDeg: fc.integer({ min: 0, max: 359 }),
    });
    const stop = fc.record({ seconds: fc.integer({ min: 10, max: 150 }), speedMs: fc.constantFrom(0, 1.4) });
    const check = (legs, windMs) => {
      const { explanations } = explained(legs, { hours: weatherHours({ windMs }), stepS: 10 });
      for (const { lostS, causes, restS } of explanations) {
        expect(causes.reduce((sum, cause) => sum + cause.highS, restS)).toBeLessThanOrEqual(Math.abs(lostS));
        for (const { lowS, highS } of causes) {
          expect([lowS % 5, highS % 5, lowS >= 5, highS >= lowS]).toEqual([0, 0, true, true]);
        }
      }
    };
    const legs = fc
      .array(fc.tuple(leg, fc.array(stop, { maxLength: 1 })), { minLength: 6, maxLength: 9 })
      .map((pairs) => pairs.flat(2));
    fc.assert(fc.property(legs, fc.integer({ min: 0, max: 25 }), check), { numRuns: 60 });
  });

  test('a repeat is held against the other repeats, not the recoveries', () => {
    const rep = (paceS) => [
      { distanceM: 800, paceS },
      { distanceM: 800, paceS: 420 },
    ];
    const detail = buildDetail(
      analyse(buildRecording({ legs: [240, 240, 255].flatMap(rep), lapPerLeg: true })),
    );
    const explanations = explainLaps(detail, buildLapRows(detail, {}), {});
    expect(explanations.map((each) => each?.lostS ?? null)).toEqual([0, null, 0, null, 12, null]);
  });
});

describe('walking and standing as causes', () => {
  const around = (stop, restM) => [
    { distanceM: 400, cadence: 170 },
    stop,
    { distanceM: restM, cadence: 170 },
  ];
  const running = { cadence: 170 };

  test('standing costs its whole time', () => {
    expect(amid(around({ seconds: 90, speedMs: 0 }, 600)).explanations[2]).toMatchObject({
      lostS: 90,
      causes: [{ kind: 'standing', highS: 90, spentS: 90 }],
      restS: 0,
    });
  });

  test('walking costs its time less what that distance takes at the typical pace', () => {
    const walk = { distanceM: 200, paceS: 600, cadence: 116 };
    expect(amid(around(walk, 400), {}, running).explanations[2].causes).toMatchObject([
      { kind: 'walking', highS: 60, spentS: 120 },
    ]);
  });

  test('a walked hill counts once, as the hill', () => {
    const walk = { distanceM: 300, paceS: 800, gradient: 0.1, cadence: 105 };
    expect(amid(around(walk, 300), {}, running).explanations[2]).toMatchObject({
      lostS: 150,
      causes: [{ of: 'hill', highS: expect.closeTo(150, -1.2) }],
    });
  });

  test('a walk break in every kilometre explains none of them', () => {
    const legs = Array(4)
      .fill(around({ distanceM: 100, paceS: 600, cadence: 116 }, 500))
      .flat();
    const { explanations } = explained([
      ...legs,
      ...around({ distanceM: 100, paceS: 600, cadence: 116 }, 100),
      { distanceM: 400, paceS: 350, cadence: 170 },
    ]);
    expect(explanations[4]).toMatchObject({ lostS: 20, causes: [] });
  });

  test('what was measured comes before what a model predicts', () => {
    const legs = [{ distanceM: 500, gradient: 0.05 }, { seconds: 30, speedMs: 0 }, { distanceM: 500 }];
    expect(amid(legs).explanations[2].causes).toMatchObject([{ kind: 'standing', highS: 30 }]);
  });
});

describe('what is compared with what', () => {
  test('a short last split goes by its pace', () => {
    const { explanations } = explained([km(), km(), km(), { distanceM: 150, paceS: 321 }]);
    expect(explanations[3]).toMatchObject({ verdict: 'slower', lostS: 3, causes: [] });
  });

  test('timed reps go by their pace, although each took as long', () => {
    const legs = [230, 230, 245].flatMap((paceS) => [
      { seconds: 180, paceS },
      { seconds: 120, paceS: 420 },
    ]);
    const detail = buildDetail(analyse(buildRecording({ legs, lapPerLeg: true })));
    const verdicts = explainLaps(detail, buildLapRows(detail, {}), {}).map((each) => each?.verdict ?? null);
    expect(verdicts).toEqual(['typical', null, 'typical', null, 'slower', null]);
  });

  test('driven splits are not judged, and are no part of the typical split', () => {
    const { splits, explanations } = explained([
      km(),
      km({ paceS: 320 }),
      km(),
      { distanceM: 4000, speedMs: 11 },
    ]);
    expect(splits.map((split) => split.inVehicle)).toEqual([false, false, false, true, true, true, true]);
    expect(explanations.map((each) => each?.lostS ?? null)).toEqual([0, 20, 0, null, null, null, null]);
    expect(splits.findIndex((split) => split.isFastest)).toBeLessThan(3);
  });
});
