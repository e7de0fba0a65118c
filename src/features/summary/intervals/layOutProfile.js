import { max, sum } from 'd3-array';
import { toEffortBand } from '@/domain/plan/targets';
import { isFinished } from '@/domain/workout/story/guidedReps';
import { findSharedTarget, getTargetMeasure } from '@/domain/workout/story/verdicts';

export const PROFILE_HEIGHT = 72;
const GAP = 2;
const LOWEST = 4;
/** A long warm-up or cool-down is drawn shorter, so that the reps fill the picture. */
const LONGEST_END_SHARE = 0.2;
/** Differences of a few per cent between reps have to show, so height grows faster than the effort. */
const CONTRAST = { plain: 2, banded: 3 };
/** Leaves room for a band that is open at the top. */
const HEADROOM = 1.03;

/** In metres a second or beats a minute. */
const toEffortEnds = ({ kind, low, high }) =>
  toEffortBand({ targetKind: kind, targetLow: low, targetHigh: high });

/** Where every target is a heart rate, and there is one, the bands can only be drawn against that. */
function chooseHeight(reps, measure) {
  const targeted = reps.filter((rep) => rep.step?.target);
  const isByPulse = targeted.every((rep) => getTargetMeasure(rep.step.target) === 'hrAvg');
  return isByPulse && targeted.some((rep) => rep.hrAvg) ? 'hrAvg' : measure;
}

/**
 * A block for each part, as wide as it was long and as tall as it was hard, and the plan's bands on the same scale.
 * A band that all reps share spans the picture. `edges` are the heights of its closed ends.
 * @param {import('@/domain/workout/story/intervals').Intervals} intervals
 */
export function layOutProfile({ warmUp, started, coolDown }, repMeasure, width) {
  const measure = chooseHeight(started, repMeasure);
  const middle = started.flatMap((rep) => [rep, rep.recovery]).filter(Boolean);
  const longestEndS = sum(middle, (part) => part.seconds) * LONGEST_END_SHARE;
  const shorten = (part) => part && { ...part, seconds: Math.min(part.seconds, longestEndS) };
  const parts = [shorten(warmUp), ...middle, shorten(coolDown)].filter(Boolean);
  const gap = Math.min(GAP, width / parts.length / 4);
  const scale = (width - gap * (parts.length - 1)) / (sum(parts, (part) => part.seconds) || 1);

  const getEnds = ({ step }) =>
    getTargetMeasure(step?.target) === measure ? toEffortEnds(step.target) : null;
  const highestEnd = max(parts.map(getEnds), (ends) => ends?.high ?? ends?.low);
  const hardest = max(parts.filter(isFinished), (part) => part[measure]);
  const top = highestEnd ? Math.max(highestEnd, hardest ?? 0) * HEADROOM : hardest;
  const contrast = highestEnd ? CONTRAST.banded : CONTRAST.plain;
  const toY = (value) => PROFILE_HEIGHT * (1 - Math.min(1, value / top) ** contrast);

  let nextX = 0;
  const blocks = parts.map((part) => {
    // Reps with neither speed nor power still stand out from their recoveries.
    const y = Math.min(PROFILE_HEIGHT - LOWEST, top ? toY(part[measure]) : part.index ? 0 : Infinity);
    const box = { x: nextX, y, width: part.seconds * scale, height: PROFILE_HEIGHT - y };
    nextX += box.width + gap;
    return { part, box };
  });

  function placeBand({ low, high }, x, bandWidth) {
    const y = high === null ? 0 : toY(high);
    const edges = [low, high].filter((end) => end !== null).map(toY);
    return { box: { x, y, width: bandWidth, height: toY(low ?? 0) - y }, edges };
  }
  const banded = blocks.filter(({ part }) => getEnds(part));
  const bands = findSharedTarget(started)
    ? banded.slice(0, 1).map(({ part }) => placeBand(getEnds(part), 0, width))
    : banded.map(({ part, box }) => placeBand(getEnds(part), box.x - gap, box.width + 2 * gap));
  return { blocks, bands };
}
