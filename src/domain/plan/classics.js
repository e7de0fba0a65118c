import { flattenSets } from './sets';
import { NO_TARGET } from './shapes';

const pace = (targetLow, targetHigh) => ({ targetKind: 'pace', targetLow, targetHigh });
const speed = (targetLow, targetHigh) => ({ targetKind: 'speed', targetLow, targetHigh });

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
export const times = (repeats, ...blocks) => ({ repeats, blocks });

const classic = (sport, ...sets) => ({
  type: 'interval',
  sport,
  indoor: false,
  targetLow: null,
  targetHigh: null,
  blocks: flattenSets([times(1, timed('warmup', 900)), ...sets, times(1, timed('cooldown', 600))]),
});

/** Workouts to start from: plans without an id or a name. Their targets are examples. */
export const CLASSICS = {
  fourHundreds: classic('run', times(10, measured('work', 400, pace(220, 230)), timed('recovery', 90))),
  eightHundreds: classic('run', times(6, measured('work', 800, pace(230, 240)), timed('recovery', 120))),
  pyramid: classic(
    'run',
    ...[400, 800, 1200, 800, 400].map((metres) =>
      times(1, measured('work', metres, pace(230, 245)), timed('recovery', 120)),
    ),
  ),
  tempo: classic('run', times(1, timed('work', 1200, pace(260, 270)))),
  bike: classic('cycle', times(5, timed('work', 240, speed(30, 34)), timed('recovery', 180))),
};
