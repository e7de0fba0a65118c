import { METRES_IN } from '../measures';

/** @typedef {{low: number, high: number}} Span Exact where both ends are equal, else an estimate */

const KMH_IN_MPS = 3.6;

/** @returns {Span | null} A pace or speed target in metres a second */
export function toSpeedBand({ targetKind, targetLow, targetHigh }) {
  if (targetKind === 'pace') return { low: METRES_IN.km / targetHigh, high: METRES_IN.km / targetLow };
  if (targetKind === 'speed') return { low: targetLow / KMH_IN_MPS, high: targetHigh / KMH_IN_MPS };
  return null;
}

/** @returns {Span | null} Null for a distance with no pace to go by */
export function estimateSeconds(block) {
  if (block.measure === 'time') return { low: block.amount, high: block.amount };
  const speed = toSpeedBand(block);
  return speed && { low: block.amount / speed.high, high: block.amount / speed.low };
}

function estimateMetres(block) {
  if (block.measure === 'distance') return { low: block.amount, high: block.amount };
  const speed = toSpeedBand(block);
  return speed && { low: block.amount * speed.low, high: block.amount * speed.high };
}

function sumOver(blocks, spanOf) {
  const total = { low: 0, high: 0 };
  for (const block of blocks) {
    const span = spanOf(block);
    if (!span) return null;
    total.low += span.low * block.repeats;
    total.high += span.high * block.repeats;
  }
  return total;
}

/**
 * A total is null if any block's part is unknown, never a partial sum.
 * @param {import('./shapes').Block[]} blocks
 * @returns {{steps: number, seconds: Span | null, workMetres: Span | null, workSeconds: Span | null}}
 */
export function calculatePlanTotals(blocks) {
  const work = blocks.filter((block) => block.kind === 'work');
  return {
    steps: blocks.reduce((steps, block) => steps + block.repeats, 0),
    seconds: sumOver(blocks, estimateSeconds),
    workMetres: sumOver(work, estimateMetres),
    workSeconds: sumOver(work, estimateSeconds),
  };
}
