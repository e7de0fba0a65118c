import * as fc from 'fast-check';
import { buildStandings } from './standings';

const DAY_MS = 86_400_000;

const workout = (id, overrides) => ({
  id,
  sourceId: id,
  sport: 'run',
  start: 0,
  utcOffsetMin: null,
  distanceM: 10_000,
  fromWatch: false,
  hasRoute: false,
  avgHr: null,
  efforts: [],
  ...overrides,
});

/** One workout a day, named a, b, c…, each with the given time for 1 km. */
const days = (...times) =>
  times.map((seconds, day) => workout('abcdef'[day], { start: day * DAY_MS, efforts: [[seconds, 0]] }));

const shownIds = (...workouts) => buildStandings(workouts).shown.map(({ id }) => id);
const holders = ({ records }) => records.map(({ workoutId }) => workoutId);

describe('duplicates', () => {
  test.each([
    ['10.00 and 10.25 km, 60 s apart', { start: 60_000, distanceM: 10_250 }, true],
    ['120 s apart', { start: 120_000 }, true],
    ['121 s apart', { start: 121_000 }, false],
    ['just under 3% of the longer', { distanceM: 10_309 }, true],
    ['exactly 3% of the longer', { distanceM: 9700 }, false],
    ['another sport', { sport: 'walk' }, false],
    ['the same source', { sourceId: 'a' }, false],
    ['one without distance', { distanceM: null }, false],
  ])('%s', (_, other, isDuplicate) => {
    expect(shownIds(workout('a'), workout('b', other))).toHaveLength(isDuplicate ? 1 : 2);
  });

  test('two without distance match', () => {
    expect(shownIds(workout('a', { distanceM: null }), workout('b', { distanceM: 0 }))).toEqual(['a']);
  });

  test.each([
    ['the watch’s', { hasRoute: true, avgHr: 150 }, { fromWatch: true }, 'later'],
    ['then the one with a route', { avgHr: 150 }, { hasRoute: true }, 'later'],
    ['then the one with heart rate', {}, { avgHr: 150 }, 'later'],
    ['then the earlier', {}, {}, 'sooner'],
  ])('keeps %s', (_, sooner, later, kept) => {
    expect(shownIds(workout('sooner', sooner), workout('later', { start: 60_000, ...later }))).toEqual([
      kept,
    ]);
  });

  test('a choice on a duplicate counts for the one kept', () => {
    const pair = [workout('watch', { fromWatch: true, efforts: [[240, 0]] }), workout('copy')];
    const standings = buildStandings(pair, { copy: { favourite: true, leftOut: true } });
    expect([...standings.favourites]).toEqual(['watch']);
    expect(standings.records).toEqual([]);
  });
});

describe('records and medals', () => {
  test('a medal has its time, and its margin over the time that held its rank', () => {
    const { medals } = buildStandings(days(300, 290, 310, 296));
    expect([...medals.values()].flat()).toMatchObject([
      { rank: 1, seconds: 300, startOffsetM: 0, marginS: null },
      { rank: 1, seconds: 290, marginS: 10 },
      { rank: 3, seconds: 310, marginS: null },
      { rank: 2, seconds: 296, marginS: 4 },
    ]);
  });

  test('keeps the top three, and a medal stays when its record is beaten', () => {
    const standings = buildStandings(days(300, 290, 280, 270, 310));
    expect(holders(standings)).toEqual(['d', 'c', 'b']);
    expect(standings.medals.get('a')).toMatchObject([{ distanceKey: '1k', rank: 1 }]);
    expect(standings.medals.has('e')).toBe(false);
  });

  test('on a tie the earlier ranks higher', () => {
    const standings = buildStandings(days(300, 300 - 1e-9, 300, 300));
    expect(holders(standings)).toEqual(['a', 'b', 'c']);
    expect(standings.medals.has('d')).toBe(false);
  });

  test('duplicates and workouts left out hold nothing', () => {
    const workouts = [...days(300, 100), workout('copy', { start: 1000, efforts: [[200, 0]] })];
    const standings = buildStandings(workouts, { b: { leftOut: true } });
    expect(holders(standings)).toEqual(['a']);
    expect([...standings.medals.keys()]).toEqual(['a']);
  });

  test('runs and rides rank apart, and other sports not at all', () => {
    const workouts = ['walk', 'cycle', 'run'].map((sport) => workout(sport, { sport, efforts: [[200, 50]] }));
    expect(buildStandings(workouts).records).toMatchObject([
      { sport: 'run', distanceKey: '1k', rank: 1, seconds: 200, workoutId: 'run', startOffsetM: 50 },
      { sport: 'cycle', rank: 1, workoutId: 'cycle' },
    ]);
  });
});

describe('any logbook', () => {
  const crowded = fc
    .array(
      fc.record({
        sourceId: fc.constantFrom('watch', 'phone', 'app'),
        sport: fc.constantFrom('run', 'cycle'),
        start: fc.nat(25).map((minutes) => minutes * 60_000),
        distanceM: fc.constantFrom(null, 10_000, 10_200, 10_400),
        fromWatch: fc.boolean(),
        hasRoute: fc.boolean(),
        efforts: fc.array(fc.tuple(fc.integer({ min: 200, max: 205 }), fc.nat()), { maxLength: 3 }),
      }),
      { maxLength: 30, size: 'max' },
    )
    .map((list) => list.map((fields, index) => workout(`w${index}`, fields)));

  test('stands the same in every import order', () => {
    const choices = { w1: { leftOut: true }, w2: { favourite: true } };
    const twoOrders = crowded.chain((list) =>
      fc.tuple(fc.constant(list), fc.shuffledSubarray(list, { minLength: list.length })),
    );
    fc.assert(
      fc.property(twoOrders, ([one, other]) => {
        expect(buildStandings(other, choices)).toEqual(buildStandings(one, choices));
      }),
    );
  });

  // Worked out by hand for the distances above: 10,000 and 10,400 m are 3.8% apart, the other pairs 2%.
  const MATCHING_M = new Map([
    [null, [null]],
    [10_000, [10_000, 10_200]],
    [10_200, [10_000, 10_200, 10_400]],
    [10_400, [10_200, 10_400]],
  ]);
  const areCopies = (a, b) =>
    a.sourceId !== b.sourceId &&
    a.sport === b.sport &&
    [-2, -1, 0, 1, 2].includes((a.start - b.start) / 60_000) &&
    MATCHING_M.get(a.distanceM).includes(b.distanceM);

  test('holds as records the three fastest shown, as a plain sort finds them', () => {
    fc.assert(
      fc.property(crowded, (workouts) => {
        const { shown, records } = buildStandings(workouts);
        const oldestFirst = [...shown].reverse();
        const fastest = ['run', 'cycle'].flatMap((sport) =>
          [0, 1, 2].flatMap((distance) =>
            oldestFirst
              .filter((each) => each.sport === sport && each.efforts[distance])
              .sort((a, b) => a.efforts[distance][0] - b.efforts[distance][0])
              .slice(0, 3),
          ),
        );
        expect(holders({ records })).toEqual(fastest.map(({ id }) => id));
      }),
    );
  });

  test('shows no pair of duplicates, and hides only duplicates of what it shows', () => {
    fc.assert(
      fc.property(crowded, (workouts) => {
        const { shown, originalOf } = buildStandings(workouts);
        for (const one of workouts) {
          expect(shown.some((other) => areCopies(one, other))).toBe(!shown.includes(one));
          const original = shown.find(({ id }) => id === originalOf.get(one.id));
          expect(Boolean(original && areCopies(one, original))).toBe(!shown.includes(one));
        }
      }),
    );
  });
});
