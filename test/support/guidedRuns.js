import { analyse } from '@/domain/workout/analysis/analyse';
import { buildDetail } from '@/domain/workout/detail/buildDetail';
import { buildRecording } from './recordings';

const STEP = { kind: 'work', label: null, goal: null, target: null, round: 1, repeat: 1, outcome: 'done' };

export const band = (kind, low, high) => ({ kind, low, high });
export const PACE_BAND = band('pace', 230, 240);
export const EASY_START = { distanceM: 1000, paceS: 330, step: { kind: 'warmup' } };
export const JOG = {
  seconds: 120,
  paceS: 420,
  rest: true,
  step: { kind: 'recovery', goal: { seconds: 120 } },
};

/** A leg that was asked to be 800 m at 3:50–4:00. */
export const eightHundred = (paceS, step, leg) => ({
  distanceM: 800,
  paceS,
  ...leg,
  step: { goal: { distanceM: 800 }, target: PACE_BAND, ...step },
});

export const withJogs = (...reps) => [EASY_START, ...reps.flatMap((rep) => [rep, JOG]).slice(0, -1)];

/** As `buildRecording`, where each leg is a lap with its `step`. */
export function buildGuidedRecording(legs, recipe) {
  const recording = buildRecording({ legs: legs.map(({ step, ...leg }) => leg), lapPerLeg: true, ...recipe });
  return {
    ...recording,
    laps: recording.laps.map((lap, k) => ({ ...lap, step: { ...STEP, ...legs[k].step } })),
  };
}

/** Through JSON, as a cached detail is. */
export const buildGuidedDetail = (...recipe) =>
  JSON.parse(JSON.stringify(buildDetail(analyse(buildGuidedRecording(...recipe)))));
