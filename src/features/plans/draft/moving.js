import { findPart, isBlock, listSets, swapPart, tidySets } from './parts';

/** @typedef {{beforeKey?: number, afterKey?: number}} Slot The parts that a moved one comes before and after */

const listSlotsAmong = (parts) =>
  [...parts, null].map((part, index) => ({ beforeKey: part?.key, afterKey: parts[index - 1]?.key }));

/**
 * Where a part can be dragged: a set or group among its siblings, and a set's block into any set.
 * @returns {Slot[]} From top to bottom
 */
export function listDropSlots(sets, key) {
  const { part, siblings } = findPart(sets, key);
  return isBlock(part)
    ? listSets(sets).flatMap((set) => listSlotsAmong(set.blocks))
    : listSlotsAmong(siblings);
}

/** The slots past the sibling above and below, if any. So a step up or down never joins or leaves a set. */
export function findAdjacentSlots(sets, key) {
  const { part, siblings } = findPart(sets, key);
  const [slots, own] = [listSlotsAmong(siblings), siblings.indexOf(part)];
  return { up: slots[own - 1], down: slots[own + 2] };
}

export function moveTo(sets, key, { beforeKey, afterKey }) {
  if (beforeKey === key || afterKey === key) return sets;
  const { part } = findPart(sets, key);
  const lifted = swapPart(sets, key, () => []);
  return tidySets(
    swapPart(lifted, beforeKey ?? afterKey, (mark) => (beforeKey ? [part, mark] : [mark, part])),
  );
}
