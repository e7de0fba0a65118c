import { shortenUntil } from './names';
import { groupIntoSets, mapBlocks } from './sets';
import { getPlanTarget } from './shapes';
import { toEffortBand } from './targets';

export const MESSAGE_VERSION = 2;
/** 20 characters can be 700 bytes of emoji, and 50 such labels would not fit in a message. */
const MOST_LABEL_UNITS = 60;

/**
 * @typedef {import('./targets').Ends & {metric: 'speed' | 'hr', shows: 'pace' | 'speed' | 'hr', label: string}} Band
 *   In metres a second or beats a minute; `low` is always the lesser effort
 *
 * @typedef {object} WatchBlock
 * @property {'warmup' | 'work' | 'recovery' | 'cooldown'} kind
 * @property {'distance' | 'time' | 'open'} measure An open block lasts until the user ends it
 * @property {number} amount Metres or seconds; 0 if open
 * @property {'m' | 'km' | 'mi'} [unit] What a distance counts down in
 * @property {string} label
 * @property {true} [hasOwnLabel] The label is the user's
 * @property {true} [notAfterLast]
 * @property {string} amountLabel
 * @property {Band | null} band
 *
 * @typedef {{repeats: number, sets?: WatchSet[], blocks: WatchBlock[]}} WatchSet
 */

export const shortenLabel = (label) => shortenUntil(label, (text) => text.length <= MOST_LABEL_UNITS);

function buildWatchBand(target, words) {
  if (!target.targetKind) return null;
  return {
    metric: target.targetKind === 'hr' ? 'hr' : 'speed',
    ...toEffortBand(target),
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
  return mapBlocks(groupIntoSets(plan.blocks), (block) => ({
    kind: block.kind,
    measure: block.measure,
    amount: block.amount,
    ...(block.unit && { unit: block.unit }),
    label: shortenLabel(words.title(block)),
    ...(block.label && { hasOwnLabel: true }),
    ...(block.notAfterLast && { notAfterLast: true }),
    amountLabel: words.amount(block).text,
    band: buildWatchBand(block, words),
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
