import { eightHundreds, intervalPlan, measured, paceTarget, timed, times } from '@test/plans';
import { flattenSets, groupIntoSets, expandSteps } from './sets';
import { calculatePlanTotals } from './totals';

const span = (low, high = low) => ({ low: expect.closeTo(low), high: expect.closeTo(high) });
const totalsOfSets = (...sets) => calculatePlanTotals(flattenSets(sets));

test('a warm-up, 6 × (800 m at 3:50–4:00 + 2 min) and a cool-down are 14 steps and 55:24 to 56:12', () => {
  const { blocks } = eightHundreds();
  expect(calculatePlanTotals(blocks)).toMatchObject({
    steps: 14,
    seconds: span(55 * 60 + 24, 56 * 60 + 12),
    workMetres: span(4800),
  });
  expect(
    expandSteps(groupIntoSets(blocks))
      .map(({ block, repeat }) => block.kind[0] + repeat)
      .join(' '),
  ).toBe('w1 w1 r1 w2 r2 w3 r3 w4 r4 w5 r5 w6 r6 c1');
});

test('3 × (5 min + 5 min) is 6 steps and 30:00', () => {
  expect(totalsOfSets(times(3, timed('work', 300), timed('recovery', 300)))).toEqual({
    steps: 6,
    seconds: span(1800),
    workSeconds: span(900),
    workMetres: null,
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

test('the time is left out where a distance has no pace to go by', () => {
  const byPulse = { targetKind: 'hr', targetLow: 150, targetHigh: 160 };
  expect(totalsOfSets(times(4, measured('work', 400, byPulse))).seconds).toBeNull();
  expect(
    totalsOfSets(times(4, measured('work', 400, paceTarget(230, 240)), measured('recovery', 200))),
  ).toMatchObject({ seconds: null, workMetres: span(1600) });
});

test('a speed target gives an estimate too', () => {
  const target = { targetKind: 'speed', targetLow: 30, targetHigh: 36 };
  expect(totalsOfSets(times(1, measured('work', 3000, target))).seconds).toEqual(span(300, 360));
  expect(totalsOfSets(times(2, timed('work', 60, target))).workMetres).toEqual(span(1000, 1200));
});
