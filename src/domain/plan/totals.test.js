import fc from 'fast-check';
import {
  eightHundreds,
  inRounds,
  intervalPlan,
  measured,
  notAfterLast,
  paceTarget,
  roundsPlan,
  timed,
  times,
  untilTap,
} from '@test/plans';
import { flattenSets, groupIntoSets, expandSteps } from './sets';
import { calculatePlanTotals } from './totals';

const span = (low, high = low) => ({ low: expect.closeTo(low), high: expect.closeTo(high) });
const totalsOfSets = (...sets) => calculatePlanTotals(flattenSets(sets));

test('a warm-up, 6 × (800 m at 3:50–4:00 + 2 min) and a cool-down are 14 steps and 55:24 to 56:12', () => {
  const { blocks } = eightHundreds();
  expect(calculatePlanTotals(blocks)).toMatchObject({
    steps: 14,
    seconds: span(55 * 60 + 24, 56 * 60 + 12),
    workMetres: 4800,
  });
  expect(
    expandSteps(groupIntoSets(blocks))
      .map(({ block, repeat }) => block.kind[0] + repeat)
      .join(' '),
  ).toBe('w1 w1 r1 w2 r2 w3 r3 w4 r4 w5 r5 w6 r6 c1');
});

test('3 × (5 min + 5 min) is 6 steps and 30:00', () => {
  expect(totalsOfSets(times(3, timed('work', 300), timed('recovery', 300)))).toMatchObject({
    steps: 6,
    seconds: span(1800),
    isEstimate: false,
    workSeconds: 900,
    workMetres: 0,
  });
});

test('a pyramid is sets of one', () => {
  const { blocks } = intervalPlan([400, 800, 400].map((metres) => times(1, measured('work', metres))));
  expect(expandSteps(groupIntoSets(blocks)).map(({ block }) => block.amount)).toEqual([400, 800, 400]);
});

test('only neighbouring work and recovery blocks with one number repeat together', () => {
  const numbered = [
    ['warmup', 1],
    ['work', 1],
    ['recovery', 1],
    ['work', 2],
    ['work', 1],
    ['cooldown', 1],
  ];
  const blocks = numbered.map(([kind, set]) => ({ ...timed(kind, 60), set, repeats: 1 }));
  expect(groupIntoSets(blocks).map((set) => set.blocks.length)).toEqual([1, 2, 1, 1, 1]);
});

test('the time leaves out a distance that has no pace to go by, and says how much', () => {
  const byPulse = { targetKind: 'hr', targetLow: 150, targetHigh: 160 };
  expect(totalsOfSets(times(4, measured('work', 400, byPulse))).seconds).toBeNull();
  expect(
    totalsOfSets(times(4, measured('work', 400, paceTarget(230, 240)), measured('recovery', 200))),
  ).toMatchObject({ seconds: span(368, 384), untimedMetres: 800, workMetres: 1600 });
});

test('a speed target gives an estimate too', () => {
  const target = { targetKind: 'speed', targetLow: 30, targetHigh: 36 };
  expect(totalsOfSets(times(1, measured('work', 3000, target))).seconds).toEqual(span(300, 360));
});

test('3 rounds of 4 × (400 m at 3:30–3:40 + 1:00, not after the last), 3:00 between, are 23 steps and 31:48 to 32:36', () => {
  const reps = times(4, measured('work', 400, paceTarget(210, 220)), notAfterLast(timed('recovery', 60)));
  const rounds = inRounds(3, [reps], timed('recovery', 180));
  expect(totalsOfSets(rounds)).toMatchObject({
    steps: 23,
    seconds: span(31 * 60 + 48, 32 * 60 + 36),
    workMetres: 4800,
  });
  const round = '400 60 400 60 400 60 400';
  expect(
    expandSteps(groupIntoSets(flattenSets([rounds])))
      .map(({ block }) => block.amount)
      .join(' '),
  ).toBe([round, round, round].join(' 180 '));
});

test('open steps are counted as steps, and in no other total', () => {
  expect(calculatePlanTotals(roundsPlan().blocks)).toMatchObject({
    steps: 25,
    openSteps: 1,
    seconds: span(2508, 2556),
  });
  expect(totalsOfSets(times(4, untilTap('work')))).toMatchObject({
    openSteps: 4,
    seconds: null,
    workSeconds: 0,
  });
});

test('a one-sided pace is timed at its edge, not at the limit of its open end', () => {
  const block = measured('work', 1000, { ...paceTarget(120, 240), openEnd: 'low' });
  expect(totalsOfSets(times(1, block))).toMatchObject({ seconds: span(240), isEstimate: true });
});

test('any sets and rounds are stored and read back as they were, and total what their steps do', () => {
  const count = fc.integer({ min: 1, max: 4 });
  const rest = fc.constantFrom([], [timed('recovery', 7)], [notAfterLast(timed('recovery', 11))]);
  const set = fc.tuple(count, rest).map(([repeats, rests]) => times(repeats, timed('work', 100), ...rests));
  const between = fc.constantFrom(undefined, timed('recovery', 1000));
  const group = fc
    .tuple(count, fc.array(set, { minLength: 1, maxLength: 3 }), between)
    .map((parts) => inRounds(...parts));
  fc.assert(
    fc.property(fc.array(fc.oneof(set, group), { minLength: 1, maxLength: 5 }), (sets) => {
      const blocks = flattenSets(sets);
      expect(groupIntoSets(blocks)).toMatchObject(sets);
      const steps = expandSteps(sets);
      const seconds = steps.reduce((sum, { block }) => sum + block.amount, 0);
      expect(calculatePlanTotals(blocks)).toMatchObject({ steps: steps.length, seconds: span(seconds) });
    }),
  );
});
