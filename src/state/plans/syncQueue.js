import { buildWatchMessage } from '@/domain/plan/watchMessage';
import { currentFormat } from '@/locale/i18n';
import { acknowledged, getAttemptKey, unreached } from './planRecord';
import { planWords } from './planWords';

/** The wait before a send, by the failures so far. Only a deletion gets past the third. */
const BACK_OFF_MS = [0, 1000, 3000, 30_000, 300_000];

/**
 * Sends whatever is pending. All that it must remember is in the records, so a restart loses nothing.
 * @param {import('@/sources/contracts').WatchLink} watch
 * @param {(id: string, change: Function) => Promise<void>} change Changes a stored record
 * @returns {(id: string, record: import('./planRecord').PlanRecord | null) => void} Call it with every change
 */
export function createSyncQueue(watch, change, onFault) {
  const underWay = new Map();

  async function send(record, attempt) {
    const { id, revision } = record;
    try {
      await (record.removed
        ? watch.remove(id)
        : watch.send(buildWatchMessage(record, planWords(currentFormat()))));
    } catch {
      return change(id, (stored) => unreached(stored, attempt));
    }
    return change(id, (stored) => acknowledged(stored, record.removed ? null : revision));
  }

  watch.onAcknowledged(({ id, revision }) => change(id, (stored) => acknowledged(stored, revision)));

  return function follow(id, record) {
    const attempt = getAttemptKey(record);
    if (underWay.get(id)?.attempt === attempt) return;
    clearTimeout(underWay.get(id)?.timer);
    underWay.delete(id);
    if (!attempt) return;
    const wait = BACK_OFF_MS[record.failures] ?? BACK_OFF_MS.at(-1);
    underWay.set(id, { attempt, timer: setTimeout(() => send(record, attempt).catch(onFault), wait) });
  };
}
