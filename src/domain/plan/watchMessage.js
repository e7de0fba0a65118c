import { groupIntoSets } from './sets';
import { getPlanTarget } from './shapes';
import { toSpeedBand } from './totals';

const MESSAGE_VERSION = 1;

/**
 * @typedef {{metric: 'speed' | 'hr', low: number, high: number, shows: 'pace' | 'speed' | 'hr', label: string}} Band
 *   In metres a second or beats a minute; `low` is always the lesser effort
 *
 * @typedef {object} WatchBlock
 * @property {'warmup' | 'work' | 'recovery' | 'cooldown'} kind
 * @property {'distance' | 'time' | 'open'} measure An open block lasts until the user ends it
 * @property {number} amount Metres or seconds; 0 if open
 * @property {string} label
 * @property {string} amountLabel
 * @property {Band | null} band
 *
 * @typedef {{repeats: number, blocks: WatchBlock[]}} WatchSet
 */

function buildWatchBand(target, words) {
  if (!target.targetKind) return null;
  const speed = toSpeedBand(target);
  return {
    metric: speed ? 'speed' : 'hr',
    ...(speed ?? { low: target.targetLow, high: target.targetHigh }),
    shows: target.targetKind,
    label: words.target(target).text,
  };
}

/** @returns {WatchSet[]} A plan without intervals is one open block */
export function buildWatchSets(plan, words) {
  if (plan.type !== 'interval') {
    const open = { kind: 'work', measure: 'open', amount: 0, label: words.type(plan.type), amountLabel: '' };
    return [{ repeats: 1, blocks: [{ ...open, band: buildWatchBand(getPlanTarget(plan), words) }] }];
  }
  return groupIntoSets(plan.blocks).map(({ repeats, blocks }) => ({
    repeats,
    blocks: blocks.map((block) => ({
      kind: block.kind,
      measure: block.measure,
      amount: block.amount,
      label: words.kind(block.kind),
      amountLabel: words.amount(block).text,
      band: buildWatchBand(block, words),
    })),
  }));
}

/**
 * What the watch is sent of a saved plan: see docs/watch-message.md.
 * @param words Words the labels in the user's language and units
 */
export function buildWatchMessage(plan, words) {
  const { id, revision, updatedAt, name, sport, indoor } = plan;
  return {
    version: MESSAGE_VERSION,
    id,
    revision,
    updatedAt,
    name,
    summary: words.line(plan).text,
    sport,
    indoor,
    sets: buildWatchSets(plan, words),
  };
}
