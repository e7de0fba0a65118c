import { measured, timed } from '@/domain/plan/classics';
import { listBlocks, mapBlocks } from '@/domain/plan/sets';
import { withTarget } from '@/domain/plan/shapes';
import { getSportTraits } from '@/domain/sports';
import { addKeys, findPart, isRepeating, swapPart, tidySets, wrapBlock } from './parts';

const USUAL_SECONDS = { warmup: 600, work: 300, recovery: 120, cooldown: 600 };

/** A block to start from: as long and as hard as the last of its kind, since workouts tend to keep their pace. */
export function suggestBlock(sets, kind, sport) {
  const { key, label, notAfterLast, ...last } =
    listBlocks(sets).findLast((block) => block.kind === kind) ?? {};
  if (key) return last;
  const { workM } = getSportTraits(sport).plan;
  return kind === 'work' && workM ? measured(kind, workM) : timed(kind, USUAL_SECONDS[kind]);
}

/**
 * Adds a block to the end of a set, or to a group as its recovery between rounds. With no `parentKey` it stands
 * alone: the warm-up first, the cool-down last and any other before the cool-down.
 */
export function addBlock(sets, block, parentKey) {
  const keyed = addKeys(block);
  if (parentKey) return swapPart(sets, parentKey, (set) => ({ ...set, blocks: [...set.blocks, keyed] }));
  const all = [...sets, wrapBlock(keyed)];
  const findEnd = (kind) => all.filter((set) => set.blocks[0]?.kind === kind);
  return [...findEnd('warmup'), ...all.filter(isRepeating), ...findEnd('cooldown')];
}

/** Adds a block to a group's rounds, as a set of its own. */
export const addBlockToRounds = (sets, block, groupKey) =>
  swapPart(sets, groupKey, (group) => ({ ...group, sets: [...group.sets, wrapBlock(addKeys(block))] }));

export const replaceBlock = (sets, key, block) => swapPart(sets, key, () => ({ ...block, key }));
export const duplicatePart = (sets, key) => swapPart(sets, key, (part) => [part, addKeys(part)]);
export const removePart = (sets, key) => tidySets(swapPart(sets, key, () => []));

export const applyTargetToAllWork = (sets, target) =>
  mapBlocks(sets, (block) => (block.kind === 'work' ? withTarget(block, target) : block));

/** Sets a set's repeats, or a group's rounds. */
export const setCount = (sets, key, repeats) =>
  swapPart(sets, key, (set) => ({ ...set, repeats, isCounted: true }));

export const repeatInRounds = (sets, key) =>
  swapPart(sets, key, (set) => ({ ...addKeys({ repeats: 2, blocks: [] }), sets: [set] }));

/** Keeps what the rounds held, to be done once. */
export const removeRounds = (sets, key) =>
  swapPart(sets, key, (group) => [...group.sets, ...group.blocks.map(wrapBlock)]);

/** Takes a block out of its set, or a set out of its group. The first goes before it, and any other after it. */
export function leaveParent(sets, key) {
  const { part, parent, siblings } = findPart(sets, key);
  const alone = part.blocks ? part : wrapBlock(part);
  return tidySets(
    swapPart(
      swapPart(sets, key, () => []),
      parent.key,
      (rest) => (siblings[0] === part ? [alone, rest] : [rest, alone]),
    ),
  );
}

/** Puts a set into the group beside it, or a lone block into the set beside it, at the nearer end. */
export function joinNeighbour(sets, key, neighbourKey) {
  const { part, siblings } = findPart(sets, key);
  const comesFirst = siblings[siblings.indexOf(part) + 1]?.key === neighbourKey;
  const add = (held, joining) => (comesFirst ? [...joining, ...held] : [...held, ...joining]);
  return swapPart(
    swapPart(sets, key, () => []),
    neighbourKey,
    (host) =>
      host.sets
        ? { ...host, sets: add(host.sets, [part]) }
        : { ...host, blocks: add(host.blocks, part.blocks) },
  );
}
