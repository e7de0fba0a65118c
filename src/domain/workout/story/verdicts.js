import { METRES_IN } from '@/domain/measures';
import { sameJson } from '@/lib/sameJson';

/**
 * @typedef {NonNullable<import('../../plan/shapes').LapStep['target']>} StepTarget
 *
 * @typedef {object} Verdict How a rep went against its step.
 * @property {'on' | 'slow' | 'fast' | 'low' | 'high' | 'unmeasured' | 'skipped' | 'unfinished'} kind
 * @property {number} [gap] Of a miss: the rep's figure less the band's nearer end, in the user's units
 */

/**
 * For each kind of target: the rep's figure in the target's unit, that figure as the page shows it, in whole
 * `steps` of the user's unit, and what lying below and above the band is called.
 */
const KINDS = {
  pace: {
    read: ({ distanceM, seconds }) => (seconds * METRES_IN.km) / distanceM,
    show: (pace, unitM) => (pace * unitM) / METRES_IN.km,
    steps: 1,
    misses: ['fast', 'slow'],
  },
  speed: {
    read: ({ distanceM, seconds }) => (distanceM / METRES_IN.km / seconds) * 3600,
    show: (kmh, unitM) => (kmh * METRES_IN.km) / unitM,
    steps: 10,
    misses: ['slow', 'fast'],
  },
  hr: { read: ({ hrAvg }) => hrAvg, show: (bpm) => bpm, steps: 1, misses: ['low', 'high'] },
};

/** The figure of a rep that a target is about. */
export const getTargetMeasure = (target) => target && (target.kind === 'hr' ? 'hrAvg' : 'speedMs');

/**
 * Holds a rep's mean against its band, both as the page rounds them: a 4:00 is never outside 3:50–4:00.
 * @param {number} unitM A kilometre or a mile
 * @returns {Verdict | null} Null where there is nothing to say
 */
export function judgeRep(rep, unitM) {
  const { step } = rep;
  if (step && step.outcome !== 'done') return { kind: step.outcome };
  if (!step?.target) return null;
  const { read, show, steps, misses } = KINDS[step.target.kind];
  const mean = read(rep);
  if (!(mean > 0 && mean < Infinity)) return { kind: 'unmeasured' };
  const round = (value) => Math.round(show(value, unitM) * steps);
  const [shown, low, high] = [mean, step.target.low ?? 0, step.target.high ?? Infinity].map(round);
  if (shown < low) return { kind: misses[0], gap: (shown - low) / steps };
  return shown > high ? { kind: misses[1], gap: (shown - high) / steps } : { kind: 'on' };
}

/** How many of the reps could be held against a band, and how many of those lay inside it. */
export function countOnTarget(reps, unitM) {
  const verdicts = reps.map((rep) => judgeRep(rep, unitM));
  const met = verdicts.filter((verdict) => verdict?.kind === 'on').length;
  return { met, judged: met + verdicts.filter((verdict) => verdict?.gap).length };
}

/** @returns {StepTarget | null} The band, if every rep has the same one */
export function findSharedTarget(reps) {
  const target = reps[0].step?.target ?? null;
  return target && reps.every((rep) => sameJson(rep.step.target, target)) ? target : null;
}
