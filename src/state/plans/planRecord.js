import * as v from 'valibot';
import { PlanShape } from '@/domain/plan/shapes';

/**
 * @typedef {object} SyncFields
 * @property {number} revision Raised by every change that the watch needs
 * @property {number} updatedAt The last edit
 * @property {'pending' | 'sent' | 'failed'} syncState
 * @property {number} failures Sends of this revision that found the watch unreachable
 * @property {string} wording The message version, language and units that this revision is sent in
 * @property {boolean} removed Deleted by the user, and kept only until the watch has deleted it too
 *
 * @typedef {import('@/domain/plan/shapes').Plan & SyncFields} PlanRecord One storage row, so that a plan
 *   and its sync state are written together or not at all. The functions below take null for a missing row.
 */

const RecordShape = v.object({
  ...PlanShape.entries,
  revision: v.number(),
  updatedAt: v.number(),
  syncState: v.picklist(['pending', 'sent', 'failed']),
  failures: v.number(),
  wording: v.string(),
  removed: v.boolean(),
});

const MAX_FAILURES = 3;
const PENDING = { syncState: 'pending', failures: 0 };

export const isValidRecord = (value) => v.is(RecordShape, value);

const isLive = (stored) => Boolean(stored) && !stored.removed;

/** What the user wrote, with its fields in one order. */
const pickPlan = (plan) => ({ ...v.parse(PlanShape, plan), name: plan.name.trim() });

export const holdsPlan = (stored, plan) =>
  isLive(stored) && JSON.stringify(pickPlan(stored)) === JSON.stringify(pickPlan(plan));

export const applyEdit = (stored, plan, { updatedAt, wording }) => ({
  ...pickPlan(plan),
  // After Undo the row may be gone, so the revision also comes from the plan.
  revision: Math.max(stored?.revision ?? 0, plan.revision ?? 0) + 1,
  updatedAt,
  wording,
  removed: false,
  ...PENDING,
});

export const markRemoved = (stored) => stored && { ...stored, ...PENDING, blocks: [], removed: true };

export const resetFailed = (stored) => (stored?.syncState === 'failed' ? { ...stored, ...PENDING } : stored);

export const markForResend = (stored) => (isLive(stored) ? { ...stored, ...PENDING } : stored);

/** A failed plan stays failed: only Retry or an edit resets it. */
export function applyWording(stored, wording) {
  if (!isLive(stored) || stored.wording === wording) return stored;
  return { ...stored, wording, revision: stored.revision + 1, ...(stored.syncState === 'sent' && PENDING) };
}

/** @param {number | null} revision Null for a removal */
export function applyAcknowledgement(stored, revision) {
  if (revision === null) return stored?.removed ? null : stored;
  const isCurrent = isLive(stored) && stored.revision === revision && stored.syncState !== 'sent';
  return isCurrent ? { ...stored, syncState: 'sent', failures: 0 } : stored;
}

/** Identifies the record's next send. Null if nothing is pending. */
export const getAttemptKey = (record) =>
  record?.syncState === 'pending' ? `${record.revision}/${record.failures}/${record.removed}` : null;

/**
 * Counts a failure once, however many tabs saw it, and not at all if the plan has changed since.
 * A deletion has no Retry button, so it never gives up.
 */
export function countFailure(stored, attempt) {
  if (getAttemptKey(stored) !== attempt) return stored;
  const failures = stored.failures + 1;
  return {
    ...stored,
    failures,
    syncState: failures >= MAX_FAILURES && !stored.removed ? 'failed' : 'pending',
  };
}
