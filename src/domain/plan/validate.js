import { countGraphemes } from 'unicode-segmenter/grapheme';
import { canRepeat, groupIntoSets } from './sets';
import { getPlanTarget } from './shapes';

export const LIMITS = {
  name: 40,
  blocks: 50,
  repeats: 50,
  time: { low: 5, high: 6 * 3600 },
  distance: { low: 10, high: 200_000 },
  pace: { low: 120, high: 1200 },
  hr: { low: 60, high: 220 },
  speed: { low: 3, high: 80 },
};

// One character can carry any number of accents. The longest emoji has 15 code units.
const NAME_CODE_UNITS = LIMITS.name * 16;
const INVISIBLE = /[\s\u00ad\u200b-\u200f\u2060\ufe0f]/g;

/**
 * @typedef {object} Problem
 * @property {'name' | 'indoor' | 'targetLow' | 'targetHigh' | 'blocks' | 'kind' | 'amount' | 'repeats'} field
 * @property {string} code
 * @property {number} [block] The index of the block that it is about
 */

const unless = (isRight, field, code) => (isRight ? [] : [{ field, code }]);
const isWithin = (value, { low, high }) => Number.isFinite(value) && value >= low && value <= high;

function validateName(name) {
  if (name.replace(INVISIBLE, '') === '') return [{ field: 'name', code: 'nameMissing' }];
  const fits = name.length <= NAME_CODE_UNITS && countGraphemes(name) <= LIMITS.name;
  return unless(fits, 'name', 'nameTooLong');
}

function validateTarget({ targetKind, targetLow, targetHigh }) {
  if (!targetKind) return [];
  const outOfRange = [
    ...unless(isWithin(targetLow, LIMITS[targetKind]), 'targetLow', 'targetRange'),
    ...unless(isWithin(targetHigh, LIMITS[targetKind]), 'targetHigh', 'targetRange'),
  ];
  return outOfRange.length > 0 ? outOfRange : unless(targetLow < targetHigh, 'targetHigh', 'targetOrder');
}

/** @returns {Problem[]} What is wrong with a block by itself, wherever it stands */
export const validateBlock = (block) => [
  ...unless(isWithin(block.amount, LIMITS[block.measure]), 'amount', 'amountRange'),
  ...validateTarget(block),
];

function hasValidRepeats(block, set) {
  const high = canRepeat(block) ? LIMITS.repeats : 1;
  return (
    block.repeats === set.repeats && Number.isInteger(set.repeats) && isWithin(set.repeats, { low: 1, high })
  );
}

function validateIntervals({ blocks, targetLow, targetHigh }) {
  const setAt = groupIntoSets(blocks).flatMap((set) => set.blocks.map(() => set));
  const hasWork = blocks.some((block) => block.kind === 'work');
  return [
    ...unless(targetLow === null && targetHigh === null, 'blocks', 'ownTarget'),
    ...unless(hasWork, 'blocks', 'noWork'),
    ...unless(blocks.length <= LIMITS.blocks, 'blocks', 'tooManyBlocks'),
    ...blocks.flatMap((block, index) =>
      [
        ...unless(block.kind !== 'warmup' || index === 0, 'kind', 'warmupFirst'),
        ...unless(block.kind !== 'cooldown' || index === blocks.length - 1, 'kind', 'cooldownLast'),
        ...unless(hasValidRepeats(block, setAt[index]), 'repeats', 'repeatsRange'),
        ...validateBlock(block),
      ].map((problem) => ({ ...problem, block: index })),
    ),
  ];
}

/**
 * Everything that is wrong with a plan. Limits are in metric, whatever the user's units.
 * @param {import('./shapes').Plan} plan
 * @returns {Problem[]}
 */
export function validatePlan(plan) {
  return [
    ...validateName(plan.name.trim()),
    ...unless(!plan.indoor || plan.type === 'hr', 'indoor', 'indoorNeedsHr'),
    ...(plan.type === 'interval'
      ? validateIntervals(plan)
      : [
          ...validateTarget(getPlanTarget(plan)),
          ...unless(plan.blocks.length === 0, 'blocks', 'blocksNeedIntervals'),
        ]),
  ];
}
