import { buildWatchMessage } from '@/domain/plan/watchMessage';
import { currentFormat } from '@/locale/i18n';
import { applyAcknowledgement, countFailure, getAttemptKey } from './planRecord';
import { planWords } from './planWords';

/** The wait before a send, by the failures so far. Only a deletion gets past the third. */
const BACK_OFF_MS = [0, 1000, 3000, 30_000, 300_000];

/**
 * Sends pending plans to the watch. Its state is in the stored records, so a restart loses nothing.
 * @param {import('@/sources/contracts').WatchLink} watch
 * @param {(id: string, change: Function) => Promise<void>} change Changes a stored record
 * @returns {(id: string, record: import('./planRecord').PlanRecord | null) => void} Call it with every change
 */
export function createSyncQueue(watch, change, onError) {
  const scheduled = new Map();

  async function send(record, attempt) {
    const { id, revision } = record;
    try {
      await (record.removed
        ? watch.remove(id)
        : watch.send(buildWatchMessage(record, planWords(currentFormat()))));
    } catch {
      return change(id, (stored) => countFailure(stored, attempt));
    }
    return change(id, (stored) => applyAcknowledgement(stored, record.removed ? null : revision));
  }

  watch.onAcknowledged(({ id, revision }) => change(id, (stored) => applyAcknowledgement(stored, revision)));

  return function scheduleSend(id, record) {
    const attempt = getAttemptKey(record);
    if (scheduled.get(id)?.attempt === attempt) return;
    clearTimeout(scheduled.get(id)?.timer);
    scheduled.delete(id);
    if (!attempt) return;
    const wait = BACK_OFF_MS[record.failures] ?? BACK_OFF_MS.at(-1);
    scheduled.set(id, { attempt, timer: setTimeout(() => send(record, attempt).catch(onError), wait) });
  };
}
