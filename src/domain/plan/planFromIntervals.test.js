import fc from 'fast-check';
import { measured, notAfterLast, paceTarget, timed, times } from '@test/plans';
import { planFromIntervals } from './planFromIntervals';
import { flattenSets } from './sets';
import { validatePlan } from './validate';

const stretches = (...pairs) => pairs.map(([distanceM, seconds]) => ({ distanceM, seconds }));
const blocksOf = (intervals) =>
  planFromIntervals({ sport: 'run', name: 'Track', recoveries: [], ...intervals }).blocks;

test('five reps of about 800 m are 5 × 800 m at a round pace, with 2 minutes between them', () => {
  const [warmUp, coolDown] = stretches([2008, 686], [1533, 603]);
  const reps = stretches([803, 186], [797, 184], [806, 189], [799, 189], [801, 197]);
  const recoveries = stretches([281, 120], [263, 121], [290, 119], [255, 120]);
  expect(blocksOf({ by: 'distance', warmUp, coolDown, reps, recoveries })).toEqual(
    flattenSets([
      times(1, measured('warmup', 2000)),
      times(5, measured('work', 800, paceTarget(230, 240)), notAfterLast(timed('recovery', 120))),
      times(1, timed('cooldown', 600)),
    ]),
  );
});

test('a ride’s reps by time get a speed, and recoveries keep the distance that they went by', () => {
  const reps = stretches([2100, 241], [2150, 238], [2120, 240]);
  const recoveries = stretches([1003, 171], [998, 199], [1001, 187]);
  expect(blocksOf({ sport: 'cycle', by: 'time', reps, recoveries })).toEqual(
    flattenSets([
      times(
        3,
        timed('work', 240, { targetKind: 'speed', targetLow: 31, targetHigh: 33 }),
        measured('recovery', 1000),
      ),
    ]),
  );
});

test('a mile stays a mile, and 1600 m stays 1600 m', () => {
  const workOf = (metres) => blocksOf({ by: 'distance', reps: stretches([metres, 400]) })[0];
  expect(workOf(1611)).toMatchObject({ amount: 1609.344, unit: 'mi' });
  expect(workOf(1600)).toMatchObject({ amount: 1600, unit: 'm' });
});

test('reps that already have a name keep it', () => {
  const reps = stretches([1040, 200], [1060, 201]);
  expect(blocksOf({ by: 'distance', size: { amount: 1050, unit: 'm' }, reps })[0].amount).toBe(1050);
  expect(blocksOf({ by: 'time', size: { amount: 200, unit: 's' }, reps })[0]).toMatchObject({
    measure: 'time',
    amount: 200,
  });
});

test('unlike reps become sets of their own, each at its pace', () => {
  const reps = stretches([400, 86], [401, 87], [1199, 283]);
  expect(blocksOf({ by: null, reps, recoveries: stretches([210, 90], [190, 90]) })).toMatchObject([
    { amount: 400, repeats: 2, targetLow: 210, targetHigh: 220 },
    { amount: 90, repeats: 2 },
    { amount: 1200, repeats: 1, targetLow: 230, targetHigh: 240 },
  ]);
});

test('there is no plan for a swim, or without reps', () => {
  const intervals = { name: 'Pool', by: 'time', reps: stretches([100, 90]), recoveries: [] };
  expect(planFromIntervals({ ...intervals, sport: 'swim' })).toBeNull();
  expect(planFromIntervals({ ...intervals, sport: 'run', reps: [] })).toBeNull();
});

test('whatever was run, the plan is valid', () => {
  const stretch = fc.record({
    distanceM: fc.option(fc.double({ min: 0, max: 300_000, noNaN: true })),
    seconds: fc.double({ min: 0, max: 30_000, noNaN: true }),
  });
  const intervals = fc.record({
    sport: fc.constantFrom('run', 'walk', 'cycle'),
    name: fc.constantFrom('Track', 'A very long title '.repeat(5)),
    warmUp: fc.option(stretch),
    coolDown: fc.option(stretch),
    by: fc.constantFrom('time', 'distance', null),
    reps: fc.array(stretch, { minLength: 1, maxLength: 70, size: 'max' }),
    recoveries: fc.array(stretch, { maxLength: 70, size: 'max' }),
  });
  fc.assert(fc.property(intervals, (each) => void expect(validatePlan(planFromIntervals(each))).toEqual([])));
});
