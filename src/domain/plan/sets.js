/** Whether a block belongs between the warm-up and the cool-down, where blocks can repeat. */
export const canRepeat = ({ kind }) => kind === 'work' || kind === 'recovery';

/** @returns {import('./shapes').BlockSet[]} */
export function groupIntoSets(blocks) {
  const sets = [];
  blocks.forEach((block, index) => {
    const before = blocks[index - 1];
    if (before?.set === block.set && canRepeat(before) && canRepeat(block)) sets.at(-1).blocks.push(block);
    else sets.push({ repeats: block.repeats, blocks: [block] });
  });
  return sets;
}

/** The reverse of `groupIntoSets`: numbers the sets from 1. */
export const flattenSets = (sets) =>
  sets.flatMap(({ repeats, blocks }, index) =>
    blocks.map((block) => ({ ...block, set: index + 1, repeats })),
  );

/**
 * Each block as often as it is done, in order. Takes a plan's sets or a watch message's.
 * @returns {{block: object, repeat: number, repeats: number}[]} `repeat` counts from 1
 */
export function expandSteps(sets) {
  const steps = [];
  for (const { repeats, blocks } of sets) {
    for (let repeat = 1; repeat <= repeats; repeat++) {
      for (const block of blocks) steps.push({ block, repeat, repeats });
    }
  }
  return steps;
}
