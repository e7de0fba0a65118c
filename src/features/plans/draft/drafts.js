import * as v from 'valibot';
import { isBlank } from '@/domain/plan/names';
import { flattenSets } from '@/domain/plan/sets';
import { NO_TARGET, PlanShape, TARGET_KINDS, getPlanTarget } from '@/domain/plan/shapes';
import { getTargetEnds } from '@/domain/plan/targets';
import { LIMITS, validateBlock, validatePlan } from '@/domain/plan/validate';
import { createFieldEntry, readEntry } from './entries';
import { createKeyedSets } from './parts';
import { describeProblems } from './problemMessages';

/**
 * A draft holds what was typed for every type and measure, so that changing one and changing back loses nothing.
 * @typedef {Record<'pace' | 'hr' | 'speed', {targetLow: Entry, targetHigh: Entry, openEnd: 'low' | 'high' | null}>} Bands
 * @typedef {import('./entries').Entry} Entry
 */

const buildBandEntries = (target) =>
  Object.fromEntries(
    TARGET_KINDS.map((kind) => {
      const own = target.targetKind === kind ? target : NO_TARGET;
      const { low, high } = getTargetEnds(own);
      return [
        kind,
        {
          targetLow: createFieldEntry(kind, low),
          targetHigh: createFieldEntry(kind, high),
          openEnd: own.openEnd ?? null,
        },
      ];
    }),
  );

/** An entry that holds no number is null, which validation refuses. */
const getDraftValues = (entries, format) =>
  Object.fromEntries(
    Object.entries(entries).map(([field, entry]) => [field, readEntry(entry, format).value ?? null]),
  );

const TARGET_FIELDS = { low: 'targetLow', high: 'targetHigh' };

/** The ends of a draft's band that are typed. */
export const listTargetFields = ({ openEnd }) =>
  Object.values(TARGET_FIELDS).filter((field) => field !== TARGET_FIELDS[openEnd]);

/** The entries of a draft's target, and what its open end adds to them. */
function readBand(bands, kind) {
  const band = bands[kind];
  if (!band) return { entries: {}, oneSided: {} };
  const { openEnd } = band;
  return {
    entries: Object.fromEntries(listTargetFields(band).map((field) => [field, band[field]])),
    oneSided: openEnd ? { openEnd, [TARGET_FIELDS[openEnd]]: LIMITS[kind][openEnd] } : {},
  };
}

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
  const { entries, oneSided } = readBand(bands, type);
  const plan = {
    ...BLANK_PLAN,
    name,
    type,
    sport,
    indoor: indoor && type === 'hr',
    ...getDraftValues(entries, format),
    ...oneSided,
    blocks: type === 'interval' ? flattenSets(sets).map(({ key, ...block }) => block) : [],
  };
  return { plan, errors: describeProblems(validatePlan(plan), entries, oneSided.openEnd, format) };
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
  // By kind of block, so that work which becomes a recovery leaves its target behind.
  targetKinds: { [block.kind]: block.targetKind },
  label: block.label ?? '',
  notAfterLast: Boolean(block.notAfterLast),
  bands: buildBandEntries(block),
});

export const getTargetKind = ({ kind, targetKinds }) => targetKinds[kind] ?? null;

export function readBlockDraft(draft, format) {
  const { kind, measure } = draft;
  const targetKind = getTargetKind(draft);
  const { entries: ends, oneSided } = readBand(draft.bands, targetKind);
  const entries = measure === 'open' ? ends : { amount: draft[measure], ...ends };
  const label = draft.label.replace(/\s+/g, ' ').trim();
  const block = {
    kind,
    measure,
    amount: 0,
    unit: draft[measure]?.unit ?? null,
    ...NO_TARGET,
    targetKind,
    ...getDraftValues(entries, format),
    ...oneSided,
    ...(!isBlank(label) && { label }),
    ...(kind === 'recovery' && draft.notAfterLast && { notAfterLast: true }),
  };
  return { block, errors: describeProblems(validateBlock(block), entries, oneSided.openEnd, format) };
}

/** A draft as text, whatever its parts' keys and the order of their fields. */
const serialise = ({ sets = [], ...fields }) =>
  JSON.stringify([fields, v.parse(PlanShape.entries.blocks, flattenSets(sets))]);

export const draftsDiffer = (one, other) => one !== other && serialise(one) !== serialise(other);
