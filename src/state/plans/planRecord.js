import * as v from 'valibot';
import { PlanShape } from '@/domain/plan/shapes';

/**
 * @typedef {object} SyncParts
 * @property {number} revision Grows whenever the watch must be told something new
 * @property {number} updatedAt The last edit
 * @property {'pending' | 'sent' | 'failed'} syncState
 * @property {number} failures Sends of this revision that found the watch unreachable
 * @property {string} wording The language and units of this revision's labels
 * @property {boolean} removed Deleted by the user, and kept only until the watch has deleted it too
 *
 * @typedef {import('@/domain/plan/shapes').Plan & SyncParts} PlanRecord One storage row, so that a plan
 *   and its sync state are written together or not at all. Below, null is a row that is absent.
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

const MOST_FAILURES = 3;
const TO_SEND = { syncState: 'pending', failures: 0 };

export const isWholeRecord = (value) => v.is(RecordShape, value);

const isLive = (stored) => Boolean(stored) && !stored.removed;

export const written = (stored, plan, { updatedAt, wording }) => ({
  ...v.parse(PlanShape, plan),
  name: plan.name.trim(),
  // A plan that is brought back by Undo may have lost its row, but remembers its revision.
  revision: Math.max(stored?.revision ?? 0, plan.revision ?? 0) + 1,
  updatedAt,
  wording,
  removed: false,
  ...TO_SEND,
});

export const removed = (stored) => stored && { ...stored, ...TO_SEND, blocks: [], removed: true };

export const retried = (stored) => (stored?.syncState === 'failed' ? { ...stored, ...TO_SEND } : stored);

export const sentAgain = (stored) => (isLive(stored) ? { ...stored, ...TO_SEND } : stored);

/** A failed plan stays failed: only Retry or an edit resets it. */
export function reworded(stored, wording) {
  if (!isLive(stored) || stored.wording === wording) return stored;
  return { ...stored, wording, revision: stored.revision + 1, ...(stored.syncState === 'sent' && TO_SEND) };
}

/** @param {number | null} revision Null for a removal */
export function acknowledged(stored, revision) {
  if (revision === null) return stored?.removed ? null : stored;
  const counts = isLive(stored) && stored.revision === revision && stored.syncState !== 'sent';
  return counts ? { ...stored, syncState: 'sent', failures: 0 } : stored;
}

/** Names the one send that a record is waiting for, or null if it waits for none. */
export const getAttemptKey = (record) =>
  record?.syncState === 'pending' ? `${record.revision}/${record.failures}/${record.removed}` : null;

/**
 * Counts a failure once, however many tabs saw it, and not at all if the plan has changed since.
 * A deletion has no Retry button, so it never gives up.
 */
export function unreached(stored, attempt) {
  if (getAttemptKey(stored) !== attempt) return stored;
  const failures = stored.failures + 1;
  return {
    ...stored,
    failures,
    syncState: failures >= MOST_FAILURES && !stored.removed ? 'failed' : 'pending',
  };
}
