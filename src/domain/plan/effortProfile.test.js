import { inRounds, intervalPlan, measured, paceTarget, timed, times } from '@test/plans';
import { buildEffortProfile, shareAt } from './effortProfile';
import { expandSteps, groupIntoSets } from './sets';

test('bars are as wide as they last, and harder work is taller', () => {
  const sets = [
    times(1, timed('warmup', 400)),
    times(1, measured('work', 1000, paceTarget(190, 210)), timed('work', 200, paceTarget(230, 250))),
  ];
  const bars = buildEffortProfile(sets, 'run', 100);
  expect(bars.map((bar) => bar.width)).toEqual([0.5, 0.25, 0.25].map((width) => expect.closeTo(width, 1)));
  expect(bars[1].height).toBe(1);
  expect(bars[2].height).toBeCloseTo(0.69);
  expect(shareAt(bars, expandSteps(sets), 'run', { step: 1, done: 500 })).toBeCloseTo(
    bars[1].from + bars[1].width / 2,
  );
  expect(shareAt(bars, expandSteps(sets), 'run', { step: 3, done: 0 })).toBe(1);
});

test('2,500 steps are drawn as no more bars than fit, over the whole width', () => {
  const { blocks } = intervalPlan([times(50, ...Array(50).fill(timed('work', 60)))]);
  const bars = buildEffortProfile(groupIntoSets(blocks), 'run', 100);
  expect(bars.length).toBeLessThanOrEqual(100);
  expect(bars.at(-1).from + bars.at(-1).width).toBeCloseTo(1);
});

test('short strides after a long run are each drawn, wide enough to tell apart', () => {
  const sets = [times(1, timed('work', 5400)), times(8, timed('work', 15), timed('recovery', 45))];
  const bars = buildEffortProfile(sets, 'run', 100);
  expect(bars).toHaveLength(17);
  expect(Math.min(...bars.map((bar) => bar.width))).toBeCloseTo(0.015);
  expect(shareAt(bars, expandSteps(sets), 'run', { step: 3, done: 0 })).toBeCloseTo(bars[3].from);
});

test('counts that are still being typed draw nothing, or no more than fits', () => {
  const draw = (count) =>
    buildEffortProfile([inRounds(count, [times(count, timed('work', 60))])], 'run', 100);
  expect(draw(0)).toEqual([]);
  expect(draw(999).length).toBeLessThanOrEqual(100);
});
