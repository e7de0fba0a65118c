import { sum } from 'd3-array';
import { getSportTraits } from '../sports';
import { countSteps, expandSteps, listBlocks, tallyBlocks } from './sets';
import { closeEnds, toEffortBand, toSpeedBand } from './targets';
import { LIMITS } from './validate';

const HEIGHT = { warmup: 0.4, work: 1, recovery: 0.24, cooldown: 0.4 };
const LOWEST_WORK = 0.65;
/** Work that has only a ceiling, such as "under 145", is easy running. */
const EASY_WORK = 0.55;
/** The seconds that an open block is drawn as. */
const OPEN_SECONDS = { warmup: 600, work: 180, recovery: 90, cooldown: 600 };
/** Widening the short bars takes at most this share of the profile. */
const MOST_WIDENING = 0.6;

function getMidpoint(band) {
  const { low, high } = closeEnds(band);
  return (low + high) / 2;
}

/** Metres a second, for drawing and simulating a block that names no speed. Never shown as a total. */
export const getUsualSpeed = (kind, sport) =>
  getSportTraits(sport).plan.usualSpeed * (kind === 'work' ? 1.3 : 0.9);

function estimateDrawnSeconds(block, sport) {
  if (block.measure === 'open') return OPEN_SECONDS[block.kind];
  if (block.measure === 'time') return block.amount;
  const band = toSpeedBand(block);
  return block.amount / (band ? getMidpoint(band) : getUsualSpeed(block.kind, sport));
}

/** Work is taller the harder its target is, against the hardest of the same kind in the plan. */
function calculateHeights(blocks) {
  const getEffort = (block) => getMidpoint(toEffortBand(block));
  const aimed = blocks.filter((block) => block.kind === 'work' && block.targetKind);
  function calculateHeight(block) {
    if (!aimed.includes(block)) return HEIGHT[block.kind];
    if (toEffortBand(block).low === null) return EASY_WORK;
    const hardest = Math.max(
      ...aimed.filter((other) => other.targetKind === block.targetKind).map(getEffort),
    );
    return Math.max(LOWEST_WORK, (getEffort(block) / hardest) ** 2);
  }
  return new Map(blocks.map((block) => [block, calculateHeight(block)]));
}

const capRepeats = (sets, most) =>
  sets.map((set) => ({
    ...set,
    repeats: Math.min(set.repeats, most),
    sets: set.sets && capRepeats(set.sets, most),
  }));

function thinToFit(sets, mostBars) {
  let most = Math.min(LIMITS.repeats, Math.floor(mostBars));
  while (most > 1 && countSteps(capRepeats(sets, most)) > mostBars) most = Math.floor(most * 0.8);
  return capRepeats(sets, most);
}

/** Raises each share to `least`, at the cost of the larger ones. */
function widenShortest(shares, least) {
  const spare = sum(shares, (share) => Math.max(0, share - least));
  const kept = (1 - least * shares.length) / spare;
  return shares.map((share) => least + Math.max(0, share - least) * kept);
}

/**
 * The bars of a workout, as wide as they last but never too thin to tell apart. With more steps than fit, sets
 * are drawn with fewer repeats.
 * @param {import('./shapes').BlockSet[]} sets
 * @param {number} mostBars
 * @returns {{from: number, width: number, height: number, timeShare: number, isWork: boolean}[]} In shares of the whole
 */
export function buildEffortProfile(sets, sport, mostBars) {
  const heights = calculateHeights(listBlocks(sets));
  const thinned = thinToFit(sets, mostBars);
  const [done, drawn] = [sets, thinned].map(
    (each) => new Map(tallyBlocks(each).map(({ block, times }) => [block, times])),
  );
  const blocks = expandSteps(thinned).map(({ block }) => block);
  const lengths = blocks.map(
    (block) => (estimateDrawnSeconds(block, sport) * done.get(block)) / drawn.get(block),
  );
  const whole = sum(lengths);
  const shares = lengths.map((length) => length / whole);
  const widths = widenShortest(shares, Math.min(1.5 / mostBars, MOST_WIDENING / blocks.length));
  let end = 0;
  return blocks.map((block, index) => ({
    from: (end += widths[index]) - widths[index],
    width: widths[index],
    height: heights.get(block),
    timeShare: shares[index],
    isWork: block.kind === 'work',
  }));
}

/** How far along its `bars` a workout is, from 0 to 1, with `done` of the step at index `step` done. */
export function shareAt(bars, steps, sport, { step, done }) {
  if (step >= steps.length) return 1;
  const lengths = steps.map(({ block }) => estimateDrawnSeconds(block, sport));
  const ofStep = Math.min(1, done / (steps[step].block.amount || lengths[step]));
  let left = (sum(lengths.slice(0, step)) + ofStep * lengths[step]) / sum(lengths);
  for (const { from, width, timeShare } of bars) {
    if (left <= timeShare) return from + (width * left) / timeShare;
    left -= timeShare;
  }
  return 1;
}
