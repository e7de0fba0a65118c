import { sum } from 'd3-array';
import { getSportTraits } from '../sports';
import { expandSteps } from './sets';
import { toSpeedBand } from './totals';

const HEIGHT = { warmup: 0.4, work: 1, recovery: 0.24, cooldown: 0.4 };
const LOWEST_WORK = 0.65;

const getMidpoint = ({ low, high }) => (low + high) / 2;

/** Metres a second, for drawing and simulating a block that names no speed. Never shown as a total. */
export const getUsualSpeed = (kind, sport) =>
  getSportTraits(sport).plan.usualSpeed * (kind === 'work' ? 1.3 : 0.9);

function estimateDrawnSeconds(block, sport) {
  if (block.measure === 'time') return block.amount;
  const band = toSpeedBand(block);
  return block.amount / (band ? getMidpoint(band) : getUsualSpeed(block.kind, sport));
}

/** Work is taller the harder its target is, against the hardest of the same kind in the plan. */
function calculateHeights(blocks) {
  const getEffort = (block) =>
    getMidpoint(toSpeedBand(block) ?? { low: block.targetLow, high: block.targetHigh });
  const aimed = blocks.filter((block) => block.kind === 'work' && block.targetKind);
  return (block) => {
    if (!aimed.includes(block)) return HEIGHT[block.kind];
    const hardest = Math.max(
      ...aimed.filter((other) => other.targetKind === block.targetKind).map(getEffort),
    );
    return Math.max(LOWEST_WORK, (getEffort(block) / hardest) ** 2);
  };
}

/**
 * The bars of a workout, as wide as they last. A set with more steps than fit is drawn with fewer repeats.
 * @param {import('./shapes').BlockSet[]} sets
 * @param {number} mostBars
 * @returns {{from: number, width: number, height: number, isWork: boolean}[]} In shares of the whole
 */
export function buildEffortProfile(sets, sport, mostBars) {
  const heightOf = calculateHeights(sets.flatMap((set) => set.blocks));
  const getLength = (set) => set.repeats * sum(set.blocks, (block) => estimateDrawnSeconds(block, sport));
  const whole = sum(sets, getLength);
  const bars = [];
  let from = 0;
  for (const set of sets) {
    const fitting = Math.floor((mostBars * getLength(set)) / whole / set.blocks.length);
    const drawn = Math.min(set.repeats, Math.max(1, fitting));
    for (let repeat = 0; repeat < drawn; repeat++) {
      for (const block of set.blocks) {
        const width = (estimateDrawnSeconds(block, sport) * set.repeats) / drawn / whole;
        bars.push({ from, width, height: heightOf(block), isWork: block.kind === 'work' });
        from += width;
      }
    }
  }
  return bars;
}

/** How far along the profile a workout is, from 0 to 1, with `done` of the step at index `step` done. */
export function shareAt(sets, sport, { step, done }) {
  const steps = expandSteps(sets);
  const lengths = steps.map(({ block }) => estimateDrawnSeconds(block, sport));
  const ofStep = step < steps.length ? (lengths[step] * done) / steps[step].block.amount : 0;
  return (sum(lengths.slice(0, step)) + ofStep) / sum(lengths);
}
