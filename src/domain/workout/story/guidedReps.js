import { sameJson } from '@/lib/sameJson';
import { joinLaps } from './joinLaps';
import { findRepSize, nameGoal } from './repSize';

export const isGuided = (laps) => laps.some((lap) => lap.step);

const isWork = (lap) => lap.step?.kind === 'work';

/** Whether a rep was run to its end. One that no plan asked for always was. */
export const isFinished = ({ step }) => !step || step.outcome === 'done';

/** The one lap of a plan that asked for a single effort and got it. Such a run is steady, and has no reps. */
export function findSteadyLap(laps) {
  const [first, ...others] = laps.filter((lap) => lap.step);
  return first && others.length === 0 && isWork(first) && isFinished(first) ? first : null;
}

/** Reps go by what the plan asked. Only those that all ended on a tap go by how they came out. */
function nameReps(reps, sport) {
  const goals = reps.map((rep) => rep.step.goal);
  if (goals.length === 0 || !goals.every((goal) => sameJson(goal, goals[0]))) return { by: null, size: null };
  return goals[0] ? nameGoal(goals[0]) : findRepSize(reps, sport);
}

/**
 * A guided run's reps are its plan's work steps, however few, and with or without recoveries.
 * @returns {import('./intervals').Intervals | null}
 */
export function readGuidedReps(laps, sport) {
  const work = laps.filter(isWork);
  if (work.length === 0 || findSteadyLap(laps)) return null;
  const findRecoveryEnd = ({ lapIndex }) => {
    let end = lapIndex + 1;
    while (laps[end]?.step?.kind === 'recovery') end++;
    return end;
  };
  const started = work.map((lap, k) => ({
    ...joinLaps([lap]),
    index: k + 1,
    step: lap.step,
    recovery: joinLaps(laps.slice(lap.lapIndex + 1, findRecoveryEnd(lap))),
  }));
  const reps = started.filter(isFinished);
  const { speedMs = null, powerW = null } = joinLaps(reps) ?? {};
  return {
    ...nameReps(reps, sport),
    speedMs,
    powerW,
    reps,
    started,
    warmUp: joinLaps(laps.slice(0, work[0].lapIndex)),
    coolDown: joinLaps(laps.slice(findRecoveryEnd(work.at(-1)))),
  };
}
