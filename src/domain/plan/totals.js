import { groupIntoSets, tallyBlocks } from './sets';
import { closeEnds, toSpeedBand } from './targets';

/**
 * @typedef {object} PlanTotals
 * @property {number} steps
 * @property {{low: number, high: number} | null} seconds Of the steps that can be timed; null if none can
 * @property {boolean} isEstimate The time counts a distance at its target
 * @property {number} openSteps Steps that end with a tap, which no other total counts
 * @property {number} untimedMetres Distance with no pace or speed, which the time leaves out
 * @property {number} workMetres Of the work that goes by distance
 * @property {number} workSeconds Of the work that goes by time
 */

function estimateSeconds(block) {
  if (block.measure === 'time') return { low: block.amount, high: block.amount };
  const band = block.measure === 'distance' && toSpeedBand(block);
  if (!band) return null;
  const speed = closeEnds(band);
  return { low: block.amount / speed.high, high: block.amount / speed.low };
}

/**
 * @param {import('./shapes').Block[]} blocks
 * @returns {PlanTotals}
 */
export function calculatePlanTotals(blocks) {
  const tally = tallyBlocks(groupIntoSets(blocks)).map(({ block, times }) => ({
    ...block,
    times,
    span: estimateSeconds(block),
  }));
  const total = (items, getValue) => items.reduce((sum, item) => sum + item.times * getValue(item), 0);
  const totalAmount = (items) => total(items, ({ amount }) => amount);
  const [byTime, byDistance, open] = ['time', 'distance', 'open'].map((wanted) =>
    tally.filter(({ measure }) => measure === wanted),
  );
  const timed = tally.filter(({ span }) => span);
  const isWork = ({ kind }) => kind === 'work';
  return {
    steps: total(tally, () => 1),
    seconds:
      timed.length > 0
        ? { low: total(timed, ({ span }) => span.low), high: total(timed, ({ span }) => span.high) }
        : null,
    isEstimate: byDistance.some(({ span }) => span),
    openSteps: total(open, () => 1),
    untimedMetres: totalAmount(byDistance.filter(({ span }) => !span)),
    workMetres: totalAmount(byDistance.filter(isWork)),
    workSeconds: totalAmount(byTime.filter(isWork)),
  };
}
