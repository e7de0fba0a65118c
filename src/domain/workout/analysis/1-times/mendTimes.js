import { findMedian, findTypicalStep } from '../../columns';
import { findTrustedFixes, orderFixes } from './fixOrder';

/** Time that a stretch has to spare beyond this was a stop. */
const SPARE_S = 30;
/** A guessed step or two cannot make a record. */
const FEWEST_UNTIMED_STEPS = 3;

/** @typedef {[from: number, to: number]} Untimed A stretch whose times are guessed, so that it sets no record. */

/** How long each step to a fix took: its own time where that fits its length, else a guess at the usual speed. */
function estimateSteps(times, lengthsM, trusted) {
  const speeds = trusted
    .slice(1)
    .map(
      (to, k) =>
        lengthsM.slice(trusted[k] + 1, to + 1).reduce((a, b) => a + b) / (times[to] - times[trusted[k]]),
    );
  const usualSpeed = findMedian(speeds.filter((speed) => speed < Infinity));
  if (!(usualSpeed > 0)) return null;
  const typical =
    Math.min(findTypicalStep(times), findMedian(lengthsM) / usualSpeed) || findTypicalStep(times);
  const isTrusted = new Set(trusted);
  return lengthsM.map((lengthM, k) => {
    const own = times[k] - times[k - 1];
    // A wild fix must not be given the time to get there.
    const guess = Math.min(lengthM / usualSpeed, typical * 10);
    const isOneClock = isTrusted.has(k) === isTrusted.has(k - 1);
    const fits = isOneClock && own > 0 && own >= guess / 3 && own <= Math.max(guess * 3, typical * 1.5);
    return { own, took: fits ? own : guess, isGuessed: !fits };
  });
}

/** Makes the steps between two trusted fixes take the time between them, unless the clock was set back there. */
function fitSteps(steps, available, second) {
  const needed = steps.reduce((sum, step) => sum + step.took, 0);
  if (available < needed / 2 && needed - available > 3 * second) return;
  const isStop = available > needed * 2 + SPARE_S * second;
  if (isStop) steps.reduce((a, b) => (b.own > a.own ? b : a)).took += available - needed;
  for (const step of steps) {
    if (!isStop) step.took *= available / needed || 0;
    step.isGuessed = false;
  }
}

function findUntimed(steps, times) {
  const untimed = [];
  for (let k = 1, from = 0; k <= steps.length; k++) {
    if (steps[k]?.isGuessed) continue;
    if (k - 1 - from >= FEWEST_UNTIMED_STEPS) untimed.push([times[from], times[k - 1]]);
    from = k;
  }
  return untimed;
}

/** A row between fixes that shares the error of the fix before it shares its correction. */
function moveRows(t, rows, mended, second) {
  const moved = Float64Array.from(t);
  rows.forEach((row, k) => {
    moved[row] = mended[k];
    for (let next = row + 1; next < (rows[k + 1] ?? t.length); next++) {
      const after = t[next] - t[row];
      const isNear = after >= 0 && after <= SPARE_S * second;
      if (isNear) moved[next] = Math.min(mended[k] + after, mended[k + 1] ?? Infinity);
    }
  });
  return moved;
}

/**
 * Where the order of the points makes a sound path and their times do not, the order is right, and the faulty
 * times are worked out from the others. Times that are merely out of order are left to be sorted.
 * @param {import('./fixOrder').Places} places
 * @param {number} second In the unit of `t`
 * @returns {{t: ArrayLike<number>, untimed: Untimed[], echoes: number[]} | null} Null if nothing is wrong. An echo
 *   is a row that repeats a fix at a time when the runner was elsewhere
 */
export function mendTimes(places, second) {
  const order = orderFixes(places, second);
  if (!order) return null;
  const { rows, lengthsM, echoes } = order;
  const { t } = places;
  const times = rows.map((row) => t[row]);
  const trusted = findTrustedFixes(times);
  const steps = trusted.length < rows.length && estimateSteps(times, lengthsM, trusted);
  if (!steps) return { t, untimed: [], echoes };

  trusted.slice(1).forEach((to, k) => {
    const from = trusted[k];
    if (to > from + 1) fitSteps(steps.slice(from + 1, to + 1), times[to] - times[from], second);
    else Object.assign(steps[to], { took: steps[to].own, isGuessed: false });
  });
  const anchor = trusted[trusted.length >> 1];
  const mended = [...times];
  for (let k = anchor + 1; k < rows.length; k++) mended[k] = mended[k - 1] + steps[k].took;
  for (let k = anchor - 1; k >= 0; k--) mended[k] = mended[k + 1] - steps[k + 1].took;
  const toMs = 1000 / second;
  const rounded = mended.map((time) => Math.round(time * toMs) / toMs);
  return { t: moveRows(t, rows, rounded, second), untimed: findUntimed(steps, rounded), echoes };
}
