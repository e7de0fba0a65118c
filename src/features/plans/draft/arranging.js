import { measured, timed } from '@/domain/plan/classics';
import { canRepeat, groupIntoSets } from '@/domain/plan/sets';
import { getSportTraits } from '@/domain/sports';

// The editor's sets and blocks have a `key`. Untouched sets keep their identity, so that only changed
// ones re-render. The warm-up stays first and the cool-down last.

let lastKey = 0;
const addKey = (part) => ({ ...part, key: ++lastKey });
const addSetKeys = (set) => addKey({ ...set, blocks: set.blocks.map(addKey) });

export const createKeyedSets = (blocks) => groupIntoSets(blocks).map(addSetKeys);
export const isRepeating = (set) => canRepeat(set.blocks[0]);
export const listBlocks = (sets) => sets.flatMap((set) => set.blocks);

const containsBlock = (key) => (set) => set.blocks.some((block) => block.key === key);

const sortSets = (sets) => [
  ...sets.filter((set) => set.blocks[0].kind === 'warmup'),
  ...sets.filter(isRepeating),
  ...sets.filter((set) => set.blocks[0].kind === 'cooldown'),
];

/** Puts `part` before the one with `beforeKey`, or last. */
function insertBefore(parts, part, beforeKey) {
  const index = parts.findIndex(({ key }) => key === beforeKey);
  return index < 0 ? [...parts, part] : [...parts.slice(0, index), part, ...parts.slice(index)];
}

const changeBlocks = (sets, isWanted, change) =>
  sets.map((set) => (isWanted(set) ? { ...set, blocks: change(set.blocks) } : set));

const swapBlock = (sets, key, swap) =>
  changeBlocks(sets, containsBlock(key), (blocks) =>
    blocks.flatMap((block) => (block.key === key ? swap(block) : block)),
  );

const removeEmptySets = (sets) => sets.filter((set) => set.blocks.length > 0);

/** A block to start from: like the last of its kind, since workouts tend to keep their pace. */
export function suggestBlock(sets, kind, sport) {
  const { key, ...last } = listBlocks(sets).findLast((block) => block.kind === kind) ?? {};
  if (key) return last;
  const { workM } = getSportTraits(sport).plan;
  if (kind === 'work') return workM ? measured(kind, workM) : timed(kind, 300);
  return timed(kind, kind === 'recovery' ? 120 : 600);
}

/** Adds a block to the end of a set or, with no `setKey`, as a set of its own. */
export const addBlock = (sets, block, setKey) =>
  setKey
    ? changeBlocks(
        sets,
        (set) => set.key === setKey,
        (blocks) => [...blocks, addKey(block)],
      )
    : sortSets([...sets, addSetKeys({ repeats: 1, blocks: [block] })]);

export const replaceBlock = (sets, key, block) => swapBlock(sets, key, (old) => ({ ...old, ...block }));
export const duplicateBlock = (sets, key) => swapBlock(sets, key, (block) => [block, addKey(block)]);
export const removeBlock = (sets, key) => removeEmptySets(swapBlock(sets, key, () => []));

export const applyTargetToAllWork = (sets, { targetKind, targetLow, targetHigh }) =>
  changeBlocks(sets, isRepeating, (blocks) =>
    blocks.map((block) => (block.kind === 'work' ? { ...block, targetKind, targetLow, targetHigh } : block)),
  );

export const repeatSet = (sets, key, repeats) =>
  sets.map((set) => (set.key === key ? { ...set, repeats } : set));
export const duplicateSet = (sets, key) =>
  sets.flatMap((set) => (set.key === key ? [set, addSetKeys(set)] : set));
export const removeSet = (sets, key) => sets.filter((set) => set.key !== key);

/**
 * @typedef {{setKey?: number, beforeKey?: number}} Slot Where a block (in a set) or a set (no `setKey`) can go
 * @returns {(Slot & {afterKey?: number})[]} From top to bottom
 */
export function listDropSlots(sets, key) {
  const repeating = sets.filter(isRepeating);
  const listSlots = (parts, setKey) =>
    [...parts, null].map((part, index) => ({
      setKey,
      beforeKey: part?.key,
      afterKey: parts[index - 1]?.key,
    }));
  return repeating.some((set) => set.key === key)
    ? listSlots(repeating)
    : repeating.flatMap((set) => listSlots(set.blocks, set.key));
}

const isOwnPlace = (slot, key) => slot.beforeKey === key || slot.afterKey === key;

/** The nearest drop slots above and below, if any. */
export function findAdjacentSlots(sets, key) {
  const slots = listDropSlots(sets, key);
  const own = slots.findIndex((slot) => isOwnPlace(slot, key));
  return own < 0 ? {} : { up: slots[own - 1], down: slots[own + 2] };
}

/** Moves a block or a set. */
export function moveTo(sets, key, slot) {
  if (isOwnPlace(slot, key)) return sets;
  const mover = [...sets, ...listBlocks(sets)].find((part) => part.key === key);
  if (!slot.setKey) return sortSets(insertBefore(removeSet(sets, key), mover, slot.beforeKey));
  const lifted = swapBlock(sets, key, () => []);
  return removeEmptySets(
    changeBlocks(
      lifted,
      (set) => set.key === slot.setKey,
      (blocks) => insertBefore(blocks, mover, slot.beforeKey),
    ),
  );
}
