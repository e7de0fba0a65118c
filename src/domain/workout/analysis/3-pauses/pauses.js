import { lastItem, findTypicalStep } from '../../columns';

/** @typedef {[startS: number, endS: number]} Pause */

const LONG_GAP_S = 30;
/** Under this share of the workout's usual speed is next to no movement. */
const STILL_SHARE = 0.2;
const SHORTEST_STANDSTILL_S = 5;
/** Whole-second clocks leave this much unaccounted for, and a second more for each stated pause. */
const ROUNDING_S = 3;

export const sumPausedSeconds = (pauses) => pauses.reduce((sum, [from, to]) => sum + to - from, 0);

/** In order, within the workout, and merged where they touch. */
function mergePauses(pauses, spanS) {
  const merged = [];
  const inside = pauses.map(([from, to]) => [Math.max(0, from), Math.min(spanS, to)]);
  for (const pause of inside.filter(([from, to]) => to > from).sort((a, b) => a[0] - b[0])) {
    const before = lastItem(merged);
    if (before && pause[0] <= before[1]) before[1] = Math.max(before[1], pause[1]);
    else merged.push(pause);
  }
  return merged;
}

/**
 * The steps that are longer than `overS` or that cross a break, and the time before and after all samples.
 * @param {number} unplacedM Stated distance that the samples lack, which may lie before or after them
 */
function findGaps({ t, distanceM }, { overS, breaks, spanS, unplacedM }) {
  const gaps = [];
  const starts = [...breaks.filter((time) => time > t[0]).sort((a, b) => a - b), Infinity];
  let [next, gapS, gapM] = [0, 0, 0];
  for (let i = 1, count = t.length, before = t[0], breakS = starts[0]; i < count; before = t[i++]) {
    const time = t[i];
    if (time - before <= overS && time < breakS) continue;
    const isBreak = time >= breakS;
    while (time >= breakS) breakS = starts[++next];
    const movedM = distanceM ? distanceM[i] - distanceM[i - 1] : 0;
    gaps.push({ from: before, to: time, movedM, isBreak });
    gapS += time - before;
    gapM += movedM;
  }
  const [denseS, totalM] = [lastItem(t) - t[0] - gapS, distanceM ? lastItem(distanceM) : 0];
  const usualMs = denseS > LONG_GAP_S ? (totalM - gapM) / denseS : totalM / spanS;
  const outsideS = spanS - lastItem(t) + t[0];
  for (const [from, to] of [
    [0, t[0]],
    [lastItem(t), spanS],
  ]) {
    if (to > from) gaps.push({ from, to, movedM: (unplacedM * (to - from)) / outsideS, isBreak: false });
  }
  return { gaps, usualMs: usualMs || 1 };
}

/** Where samples kept coming while the runner stood, as some devices do during a pause. */
function findStandstills({ t, distanceM }, overS, stillMs) {
  const stands = [];
  for (let i = 1, from = 0, count = t.length; i <= count; i++) {
    const seconds = t[i] - t[i - 1];
    if (seconds <= overS && distanceM[i] - distanceM[i - 1] <= stillMs * seconds) continue;
    if (t[i - 1] - t[from] >= SHORTEST_STANDSTILL_S) stands.push([t[from], t[i - 1]]);
    from = i;
  }
  return stands;
}

const sortLongestFirst = (pauses) => pauses.sort((a, b) => b[1] - b[0] - (a[1] - a[0]));

/** The likeliest pauses that add up to `missingS`, leaving alone what is stated. */
function inferMissingPauses(missingS, samples, stated, setting) {
  const overS = Math.min(LONG_GAP_S, findTypicalStep(samples.t) * 2.5);
  const { gaps, usualMs } = findGaps(samples, { ...setting, overS });
  const [idle, rest, moving] = [[], [], []];
  for (const { from, to, movedM, isBreak } of gaps) {
    const movingS = Math.min(to - from, movedM / usualMs);
    const isStop = isBreak || movingS < (to - from) / 2;
    (isStop ? idle : moving).push([from + movingS, to]);
    if (isStop) rest.push([from, from + movingS]);
  }
  const stands = samples.distanceM ? findStandstills(samples, overS, usualMs * STILL_SHARE) : [];
  const isClearOfStated = ([from, to]) => !stated.some((pause) => pause[0] < to && pause[1] > from);
  const found = [];
  let leftS = missingS;
  for (const [from, to] of [idle, rest, stands, moving].flatMap(sortLongestFirst)) {
    if (leftS < 0.5) break;
    if (!isClearOfStated([from, to])) continue;
    found.push([Math.max(from, to - leftS), to]);
    leftS -= Math.min(leftS, to - from);
  }
  return found;
}

function findEvidentPauses(samples, setting) {
  const { gaps, usualMs } = findGaps(samples, { ...setting, overS: LONG_GAP_S });
  const isStill = ({ from, to, movedM }) =>
    samples.distanceM && to - from > LONG_GAP_S && movedM < usualMs * STILL_SHARE * (to - from);
  return gaps.filter((gap) => gap.isBreak || isStill(gap)).map(({ from, to }) => [from, to]);
}

/**
 * A workout's pauses and active time. The stated active time wins unless the samples plainly contradict it.
 * @param {{t: ArrayLike<number>, distanceM?: ArrayLike<number>} | null} samples When the device recorded
 * @returns {{pauses: Pause[], activeSeconds: number}}
 */
export function findPauses(recording, samples, { spanS, unplacedM }) {
  const setting = { spanS, unplacedM, breaks: recording.breaks ?? [] };
  const stated = mergePauses(recording.pauses ?? [], spanS);
  const statedS = recording.activeSeconds;
  if (statedS > 0 && statedS < Infinity) {
    const missingS = spanS - sumPausedSeconds(stated) - statedS;
    const isShort = samples && missingS > ROUNDING_S + stated.length;
    const found = isShort ? inferMissingPauses(missingS, samples, stated, setting) : [];
    const pauses = mergePauses([...stated, ...found], spanS);
    const runningS = spanS - sumPausedSeconds(pauses);
    const isTooShort = samples?.distanceM && statedS < runningS * 0.75 - LONG_GAP_S;
    const isTooLong = samples && statedS > runningS * 1.25 + LONG_GAP_S;
    if (!isTooShort && !isTooLong) return { pauses, activeSeconds: statedS };
  }
  const pauses = stated.length || !samples ? stated : mergePauses(findEvidentPauses(samples, setting), spanS);
  return { pauses, activeSeconds: Math.max(0, spanS - sumPausedSeconds(pauses)) };
}
