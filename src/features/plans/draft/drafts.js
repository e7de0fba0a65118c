import { blocksOf } from '@/domain/plan/sets';
import { NO_TARGET, TARGET_KINDS, targetOf } from '@/domain/plan/shapes';
import { validateBlock, validatePlan } from '@/domain/plan/validate';
import { keyedSets } from './arranging';
import { entryOf, readEntry } from './entries';
import { wordProblems } from './problemWords';

/**
 * A draft holds what was typed for every type and measure, so that changing one and changing back loses nothing.
 * @typedef {Record<'pace' | 'hr' | 'speed', {targetLow: Entry, targetHigh: Entry}>} Bands
 * @typedef {import('./entries').Entry} Entry
 */

const bandsOf = (target) =>
  Object.fromEntries(
    TARGET_KINDS.map((kind) => {
      const { targetLow, targetHigh } = target.targetKind === kind ? target : NO_TARGET;
      return [kind, { targetLow: entryOf(kind, targetLow), targetHigh: entryOf(kind, targetHigh) }];
    }),
  );

/** An entry that holds no number is null, which validation refuses. */
const valuesOf = (entries, format) =>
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

export const planDraftOf = (plan) => ({
  name: plan.name,
  type: plan.type,
  sport: plan.sport,
  indoor: plan.indoor,
  bands: bandsOf(targetOf(plan)),
  sets: keyedSets(plan.blocks),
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
    ...valuesOf(entries, format),
    blocks: type === 'interval' ? blocksOf(sets).map(({ key, ...block }) => block) : [],
  };
  return { plan, errors: wordProblems(validatePlan(plan), entries, format) };
}

export const blockDraftOf = (block) => ({
  kind: block.kind,
  measure: block.measure,
  time: entryOf('time', block.measure === 'time' ? block.amount : null),
  distance: entryOf('distance', block.measure === 'distance' ? block.amount : null, block.unit ?? 'm'),
  targetKind: block.targetKind,
  bands: bandsOf(block),
});

export function readBlockDraft(draft, format) {
  const { kind, measure, targetKind } = draft;
  const entries = { amount: draft[measure], ...draft.bands[targetKind] };
  const unit = draft[measure].unit ?? null;
  const block = { kind, measure, unit, ...NO_TARGET, targetKind, ...valuesOf(entries, format) };
  return { block, errors: wordProblems(validateBlock(block), entries, format) };
}

const withoutKeys = (draft) => JSON.stringify(draft, (name, value) => (name === 'key' ? undefined : value));

export const draftsDiffer = (one, other) => one !== other && withoutKeys(one) !== withoutKeys(other);
