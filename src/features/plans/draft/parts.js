import { canRepeat, groupIntoSets } from '@/domain/plan/sets';

// The editor holds a plan as a tree of parts: groups, sets and blocks, each with a `key`. Untouched parts keep
// their identity, so that only changed ones re-render.

let lastKey = 0;

/** A copy of a part, and of all within it, with new keys. */
export const addKeys = (part) => ({
  ...part,
  key: ++lastKey,
  ...(part.sets && { sets: part.sets.map(addKeys) }),
  ...(part.blocks && { blocks: part.blocks.map(addKeys) }),
});

export const createKeyedSets = (blocks) => groupIntoSets(blocks).map(addKeys);

export const isBlock = (part) => !part.blocks;
export const isGroup = (part) => Boolean(part.sets);
/** All but the warm-up and the cool-down. */
export const isRepeating = (set) => isGroup(set) || canRepeat(set.blocks[0]);
/** A set shows its count once it repeats, and keeps it while the count is being changed. */
export const showsCount = (set) => set.repeats !== 1 || Boolean(set.isCounted);
/** A block that is done once and stands alone. It moves as its set. */
export const isLoneBlock = (part) =>
  !isBlock(part) && !isGroup(part) && part.blocks.length === 1 && !showsCount(part);

const listChildren = ({ sets = [], blocks = [] }) => [...sets, ...blocks];
export const listParts = (parts) => parts.flatMap((part) => [part, ...listParts(listChildren(part))]);

/** The sets between the warm-up and the cool-down, in or out of groups, as they are numbered. */
export const listSets = (sets) => sets.filter(isRepeating).flatMap((set) => set.sets ?? set);

/** A part, what holds it (null at the top), and the parts that it can change places with. */
export function findPart(sets, key) {
  const parts = listParts(sets);
  const part = parts.find((each) => each.key === key);
  if (!part) return null;
  const parent = parts.find((each) => listChildren(each).includes(part)) ?? null;
  const siblings = parent ? parent[isBlock(part) ? 'blocks' : 'sets'] : sets.filter(isRepeating);
  return { part, parent, siblings };
}

/** Puts what `swap` returns, a part or a list of them, in the place of the part with `key`. */
export function swapPart(parts, key, swap) {
  const swapped = parts.flatMap((part) => {
    if (part.key === key) return swap(part);
    if (isBlock(part)) return part;
    const [sets, blocks] = [part.sets, part.blocks].map(
      (children) => children && swapPart(children, key, swap),
    );
    return sets === part.sets && blocks === part.blocks ? part : { ...part, blocks, ...(sets && { sets }) };
  });
  return swapped.length === parts.length && swapped.every((part, index) => part === parts[index])
    ? parts
    : swapped;
}

/** A set of one, around a block that keeps its key. */
export const wrapBlock = ({ notAfterLast, ...block }) => ({ key: ++lastKey, repeats: 1, blocks: [block] });

/** Removes what a change has emptied. A group's recovery outlives the group, as a block of its own. */
export const tidySets = (sets) =>
  sets.flatMap((set) => {
    if (isGroup(set)) {
      const inner = tidySets(set.sets);
      if (inner.length === 0) return set.blocks.map(wrapBlock);
      return inner.length === set.sets.length && inner.every((each, index) => each === set.sets[index])
        ? set
        : { ...set, sets: inner };
    }
    if (set.blocks.length === 0) return [];
    // A recovery that opens its set follows no repeat.
    const [{ notAfterLast, ...first }, ...others] = set.blocks;
    return notAfterLast ? { ...set, blocks: [first, ...others] } : set;
  });
