import { CLASSICS, inRounds, measured, notAfterLast, timed, times, untilTap } from '@/domain/plan/classics';
import { flattenSets } from '@/domain/plan/sets';

export const paceTarget = (targetLow, targetHigh) => ({ targetKind: 'pace', targetLow, targetHigh });

export { inRounds, measured, notAfterLast, timed, times, untilTap };

export const steadyPlan = (changes) => ({
  id: 'steady',
  name: 'Steady',
  type: 'pace',
  sport: 'run',
  indoor: false,
  targetLow: 230,
  targetHigh: 240,
  blocks: [],
  ...changes,
});

export const intervalPlan = (sets, changes) =>
  steadyPlan({
    id: 'intervals',
    name: 'Tuesday 800s',
    type: 'interval',
    targetLow: null,
    targetHigh: null,
    blocks: flattenSets(sets),
    ...changes,
  });

/** A 15 min warm-up, 6 × (800 m at 3:50–4:00 + 2 min) and a 10 min cool-down. */
export const eightHundreds = (changes) =>
  intervalPlan(
    [
      times(1, timed('warmup', 900)),
      times(6, measured('work', 800, paceTarget(230, 240)), timed('recovery', 120)),
      times(1, timed('cooldown', 600)),
    ],
    changes,
  );

/** An open warm-up under 145 bpm, 3 rounds of 4 × 400 m and a 10 min cool-down. */
export const roundsPlan = (changes) => ({
  ...CLASSICS.rounds,
  id: 'rounds',
  name: '3 × 4 × 400',
  ...changes,
});

/** 50 sets of 50 repeats, with the longest name and the longest numbers. */
export const largestPlan = (changes) =>
  intervalPlan(
    Array.from({ length: 50 }, (_, index) =>
      times(50, {
        ...measured(
          index < 7 ? 'work' : 'recovery',
          199_999.123456789 - index,
          paceTarget(1190.123456, 1199.87654),
        ),
        unit: 'mi',
      }),
    ),
    { id: '3b241101-e2bb-4255-8caf-4136c566a962', name: '👩🏽‍❤️‍💋‍👨🏿'.repeat(40), ...changes },
  );

/** The largest message: each of those blocks in rounds of its own, with a label of the most bytes. */
export const wordiestPlan = (changes, label = `あ${'\u20dd'.repeat(2)}`.repeat(20)) => ({
  ...largestPlan(changes),
  blocks: flattenSets(largestPlan().blocks.map((block) => inRounds(5, [times(10, { ...block, label })]))),
});
