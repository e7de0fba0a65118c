import { flattenSets } from './sets';
import { NO_TARGET, withTarget } from './shapes';
import { LIMITS } from './validate';

const pace = (targetLow, targetHigh) => ({ targetKind: 'pace', targetLow, targetHigh });
const speed = (targetLow, targetHigh) => ({ targetKind: 'speed', targetLow, targetHigh });
const pulseUnder = (targetHigh) => ({
  targetKind: 'hr',
  targetLow: LIMITS.hr.low,
  targetHigh,
  openEnd: 'low',
});

export const timed = (kind, amount, target = NO_TARGET) => ({
  kind,
  measure: 'time',
  amount,
  unit: null,
  ...target,
});
export const measured = (kind, amount, target = NO_TARGET) => ({
  kind,
  measure: 'distance',
  amount,
  unit: 'm',
  ...target,
});
export const untilTap = (kind, target) => ({ ...timed(kind, 0, target), measure: 'open' });
export const notAfterLast = (recovery) => ({ ...recovery, notAfterLast: true });
export const times = (repeats, ...blocks) => ({ repeats, blocks });
export const inRounds = (repeats, sets, between) => ({ repeats, sets, blocks: between ? [between] : [] });

/** A plan without an id or a name. */
export const intervalsFor = (sport, ...sets) => ({
  type: 'interval',
  sport,
  indoor: false,
  targetLow: null,
  targetHigh: null,
  blocks: flattenSets(sets),
});

const classic = (sport, ...sets) =>
  intervalsFor(sport, times(1, timed('warmup', 900)), ...sets, times(1, timed('cooldown', 600)));

/** Workouts to start from: their targets are examples, and their labels are keys of `plans:classicLabel`. */
export const CLASSICS = {
  fourHundreds: classic('run', times(10, measured('work', 400, pace(220, 230)), timed('recovery', 90))),
  eightHundreds: classic('run', times(6, measured('work', 800, pace(230, 240)), timed('recovery', 120))),
  rounds: intervalsFor(
    'run',
    times(1, untilTap('warmup', pulseUnder(145))),
    inRounds(
      3,
      [times(4, measured('work', 400, pace(210, 220)), notAfterLast(timed('recovery', 60)))],
      timed('recovery', 180),
    ),
    times(1, timed('cooldown', 600)),
  ),
  pyramid: classic(
    'run',
    ...[400, 800, 1200, 800, 400].map((metres) =>
      times(1, measured('work', metres, pace(230, 245)), timed('recovery', 120)),
    ),
  ),
  tempo: classic('run', times(1, timed('work', 1200, pace(260, 270)))),
  progression: classic(
    'run',
    ...[320, 300, 280].map((fastest) => times(1, timed('work', 600, pace(fastest, fastest + 10)))),
  ),
  strides: intervalsFor(
    'run',
    times(1, { ...timed('work', 1800, pulseUnder(145)), label: 'easy' }),
    times(6, { ...timed('work', 20), label: 'strides' }, notAfterLast(timed('recovery', 60))),
    times(1, untilTap('cooldown')),
  ),
  bike: classic('cycle', times(5, timed('work', 240, speed(30, 34)), timed('recovery', 180))),
};

/**
 * A classic for the user's sport and language. One sport's paces and speeds mean nothing in another, so they go.
 * @param {(key: string) => string} wordLabel
 */
export const adaptClassic = (plan, sport, wordLabel) => ({
  ...plan,
  sport,
  blocks: plan.blocks.map((block) => ({
    ...(sport === plan.sport || block.targetKind === 'hr' ? block : withTarget(block, NO_TARGET)),
    ...(block.label && { label: wordLabel(block.label) }),
  })),
});
