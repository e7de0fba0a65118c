/** @typedef {import('./shapes').BlockSet} BlockSet */

/** Whether a block belongs between the warm-up and the cool-down, where blocks can repeat. */
export const canRepeat = ({ kind }) => kind === 'work' || kind === 'recovery';

/** Splits a list wherever two neighbours do not belong together. */
export function groupNeighbours(items, belongTogether) {
  const groups = [];
  items.forEach((item, index) => {
    if (index > 0 && belongTogether(items[index - 1], item)) groups.at(-1).push(item);
    else groups.push([item]);
  });
  return groups;
}

const shareSet = (one, other) => one.set === other.set && canRepeat(one) && canRepeat(other);
const shareGroup = (one, other) => one.group === other.group && !one.betweenRounds;

const groupBySetNumber = (blocks) =>
  groupNeighbours(blocks, shareSet).map((members) => ({ repeats: members[0].repeats, blocks: members }));

/** @returns {BlockSet[]} */
export const groupIntoSets = (blocks) =>
  groupNeighbours(blocks, shareGroup).flatMap((members) =>
    members[0].group === undefined
      ? groupBySetNumber(members)
      : {
          repeats: members[0].rounds,
          sets: groupBySetNumber(members.filter((block) => !block.betweenRounds)),
          blocks: members.filter((block) => block.betweenRounds),
        },
  );

/** The reverse of `groupIntoSets`: numbers the sets, and the groups of sets, from 1. */
export function flattenSets(sets) {
  let [set, group] = [0, 0];
  function place(blocks, position) {
    if (blocks.length > 0) set++;
    return blocks.map(({ group, rounds, betweenRounds, ...block }) => ({ ...block, set, ...position }));
  }
  return sets.flatMap(({ repeats, sets: inner, blocks }) => {
    if (!inner) return place(blocks, { repeats });
    const inRounds = { group: ++group, rounds: repeats };
    return [
      ...inner.flatMap((each) => place(each.blocks, { repeats: each.repeats, ...inRounds })),
      ...place(blocks, { repeats: 1, ...inRounds, betweenRounds: true }),
    ];
  });
}

/** The same sets, with each block changed. `change` is also given the set that holds the block. */
export const mapBlocks = (sets, change) =>
  sets.map((set) => ({
    ...set,
    ...(set.sets && { sets: mapBlocks(set.sets, change) }),
    blocks: set.blocks.map((block) => change(block, set)),
  }));

export const listBlocks = (sets) => sets.flatMap((set) => [...listBlocks(set.sets ?? []), ...set.blocks]);

const countRepeats = (set, block) => Math.max(0, set.repeats - (set.sets || block.notAfterLast ? 1 : 0));

/** @returns {{block: object, times: number}[]} Each block, and how often it is done in all */
export const tallyBlocks = (sets, rounds = 1) =>
  sets.flatMap((set) => [
    ...tallyBlocks(set.sets ?? [], set.repeats),
    ...set.blocks.map((block) => ({ block, times: rounds * countRepeats(set, block) })),
  ]);

export const countSteps = (sets) => tallyBlocks(sets).reduce((steps, { times }) => steps + times, 0);

/**
 * Each block as often as it is done, in order. Takes a plan's sets or a watch message's.
 * @returns {{block: object, repeat: number, repeats: number, round: number, rounds: number}[]} Counted from 1
 */
export function expandSteps(sets, inRound = { round: 1, rounds: 1 }, steps = []) {
  for (const set of sets) {
    for (let turn = 1; turn <= set.repeats; turn++) {
      const round = set.sets ? { round: turn, rounds: set.repeats } : inRound;
      const repeat = set.sets ? { repeat: 1, repeats: 1 } : { repeat: turn, repeats: set.repeats };
      if (set.sets) expandSteps(set.sets, round, steps);
      for (const block of set.blocks) {
        if (turn <= countRepeats(set, block)) steps.push({ block, ...repeat, ...round });
      }
    }
  }
  return steps;
}
