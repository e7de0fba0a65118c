import { fitsIn, isBlank } from './names';
import { canRepeat, countSteps, groupIntoSets } from './sets';
import { getPlanTarget } from './shapes';

export const LIMITS = {
  name: 40,
  label: 20,
  blocks: 50,
  repeats: 50,
  rounds: 50,
  steps: 2500,
  time: { low: 5, high: 6 * 3600 },
  distance: { low: 10, high: 200_000 },
  pace: { low: 120, high: 1200 },
  hr: { low: 60, high: 220 },
  speed: { low: 3, high: 80 },
};

/**
 * @typedef {object} Problem
 * @property {'name' | 'indoor' | 'targetLow' | 'targetHigh' | 'blocks' | 'steps' | 'kind' | 'amount' | 'label'
 *   | 'repeats' | 'rounds'} field
 * @property {string} code
 * @property {number} [block] The index of the block that it is about
 */

const unless = (isRight, field, code) => (isRight ? [] : [{ field, code }]);
const isWithin = (value, { low, high }) => Number.isFinite(value) && value >= low && value <= high;

function validateName(name) {
  if (isBlank(name)) return [{ field: 'name', code: 'nameMissing' }];
  return unless(fitsIn(name, LIMITS.name), 'name', 'nameTooLong');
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
  ...unless(
    block.measure === 'open' ? block.amount === 0 : isWithin(block.amount, LIMITS[block.measure]),
    'amount',
    'amountRange',
  ),
  ...unless(!block.label || fitsIn(block.label, LIMITS.label), 'label', 'labelTooLong'),
  ...validateTarget(block),
];

export const isValidCount = (value, high) => Number.isInteger(value) && isWithin(value, { low: 1, high });

/** Each block's place, in order: its set, and the group of sets around it, if any. */
const listPlaces = (sets, group) =>
  sets.flatMap((set) => [
    ...listPlaces(set.sets ?? [], set),
    ...set.blocks.map(() => (set.sets ? { group: set } : { set, group })),
  ]);

function validatePlace(block, { set, group }) {
  const hasValidRepeats = set
    ? block.repeats === set.repeats && isValidCount(set.repeats, canRepeat(block) ? LIMITS.repeats : 1)
    : block.repeats === 1;
  const hasValidRounds =
    !group ||
    (block.rounds === group.repeats && isValidCount(group.repeats, LIMITS.rounds) && canRepeat(block));
  const followsOthers = block.betweenRounds ? !set && group.sets.length > 0 : set.blocks[0] !== block;
  const isLeftOutAtEnd = block.notAfterLast || block.betweenRounds;
  return [
    ...unless(hasValidRepeats, 'repeats', 'repeatsRange'),
    ...unless(hasValidRounds, 'rounds', 'roundsRange'),
    ...unless(!isLeftOutAtEnd || (block.kind === 'recovery' && followsOthers), 'kind', 'onlyRecoveryLeftOut'),
  ];
}

function validateIntervals({ blocks, targetLow, targetHigh }) {
  const sets = groupIntoSets(blocks);
  const places = listPlaces(sets);
  const hasWork = blocks.some((block) => block.kind === 'work');
  return [
    ...unless(targetLow === null && targetHigh === null, 'blocks', 'ownTarget'),
    ...unless(hasWork, 'blocks', 'noWork'),
    ...unless(blocks.length <= LIMITS.blocks, 'blocks', 'tooManyBlocks'),
    ...unless(countSteps(sets) <= LIMITS.steps, 'steps', 'tooManySteps'),
    ...blocks.flatMap((block, index) =>
      [
        ...unless(block.kind !== 'warmup' || index === 0, 'kind', 'warmupFirst'),
        ...unless(block.kind !== 'cooldown' || index === blocks.length - 1, 'kind', 'cooldownLast'),
        ...validatePlace(block, places[index]),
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
