import { flattenSets } from '@/domain/plan/sets';
import { NO_TARGET, TARGET_KINDS, getPlanTarget } from '@/domain/plan/shapes';
import { validateBlock, validatePlan } from '@/domain/plan/validate';
import { createKeyedSets } from './arranging';
import { createFieldEntry, readEntry } from './entries';
import { describeProblems } from './problemMessages';

/**
 * A draft holds what was typed for every type and measure, so that changing one and changing back loses nothing.
 * @typedef {Record<'pace' | 'hr' | 'speed', {targetLow: Entry, targetHigh: Entry}>} Bands
 * @typedef {import('./entries').Entry} Entry
 */

const buildBandEntries = (target) =>
  Object.fromEntries(
    TARGET_KINDS.map((kind) => {
      const { targetLow, targetHigh } = target.targetKind === kind ? target : NO_TARGET;
      return [
        kind,
        { targetLow: createFieldEntry(kind, targetLow), targetHigh: createFieldEntry(kind, targetHigh) },
      ];
    }),
  );

/** An entry that holds no number is null, which validation refuses. */
const getDraftValues = (entries, format) =>
  Object.fromEntries(
    Object.entries(entries).map(([field, entry]) => [field, readEntry(entry, format).value ?? null]),
  );

export const BLANK_PLAN = {
  name: '',
  type: 'interval',
  sport: 'run',
  indoor: false,
  targetLow: null,
  targetHigh: null,
  blocks: [],
};

export const createPlanDraft = (plan) => ({
  name: plan.name,
  type: plan.type,
  sport: plan.sport,
  indoor: plan.indoor,
  bands: buildBandEntries(getPlanTarget(plan)),
  sets: createKeyedSets(plan.blocks),
});

/** The plan that a draft makes, without an id, and its errors by field. */
export function readPlanDraft({ name, type, sport, indoor, bands, sets }, format) {
  const entries = bands[type] ?? {};
  const plan = {
    ...BLANK_PLAN,
    name,
    type,
    sport,
    indoor: indoor && type === 'hr',
    ...getDraftValues(entries, format),
    blocks: type === 'interval' ? flattenSets(sets).map(({ key, ...block }) => block) : [],
  };
  return { plan, errors: describeProblems(validatePlan(plan), entries, format) };
}

export const createBlockDraft = (block) => ({
  kind: block.kind,
  measure: block.measure,
  time: createFieldEntry('time', block.measure === 'time' ? block.amount : null),
  distance: createFieldEntry(
    'distance',
    block.measure === 'distance' ? block.amount : null,
    block.unit ?? 'm',
  ),
  targetKind: block.targetKind,
  bands: buildBandEntries(block),
});

export function readBlockDraft(draft, format) {
  const { kind, measure, targetKind } = draft;
  const entries = { amount: draft[measure], ...draft.bands[targetKind] };
  const unit = draft[measure].unit ?? null;
  const block = { kind, measure, unit, ...NO_TARGET, targetKind, ...getDraftValues(entries, format) };
  return { block, errors: describeProblems(validateBlock(block), entries, format) };
}

const stripKeys = (draft) => JSON.stringify(draft, (name, value) => (name === 'key' ? undefined : value));

export const draftsDiffer = (one, other) => one !== other && stripKeys(one) !== stripKeys(other);
