import { validatePlan } from '@/domain/plan/validate';
import { currentFormat, localeStore, t } from '@/locale/i18n';
import { STORAGE_KEYS } from '@/storage/keys';
import { getNoticeStore } from '../notices';
import { defineSlice } from '../slice';
import { isWholeRecord, removed, retried, reworded, sentAgain, written } from './planRecord';
import { createSyncQueue } from './syncQueue';

/** What the watch's labels depend on. */
function currentWording() {
  const { language, distanceUnit, decimalMark } = currentFormat()?.conventions ?? {};
  return [language, distanceUnit, decimalMark].join(' ');
}

const newestFirst = (a, b) => b.updatedAt - a.updatedAt || (a.id < b.id ? -1 : 1);

export const [getPlanStore, usePlans] = defineSlice((services, set, get) => {
  const family = services.storage.family(STORAGE_KEYS.plan);
  const rowOf = (id) => services.storage.row(STORAGE_KEYS.plan(id), isWholeRecord);
  const { show, showError } = getNoticeStore(services).getState();
  const hasWatch = services.watch.kind !== 'none';
  const records = new Map();
  let opening = null;
  let follow = null;

  const listed = () => [...records.values()].filter((record) => !record.removed).sort(newestFirst);

  function take(id, record) {
    if (record) records.set(id, record);
    else records.delete(id);
    if (get().status !== 'ready') return;
    set({ plans: listed() });
    follow?.(id, record);
  }

  const read = async (id) => take(id, await rowOf(id).read());
  const change = async (id, how) => take(id, await rowOf(id).update(how));
  const write = (plan, updatedAt) =>
    change(plan.id, (stored) => written(stored, plan, { updatedAt, wording: currentWording() }));

  function reword() {
    const wording = currentWording();
    for (const plan of listed().filter((each) => each.wording !== wording)) {
      change(plan.id, (stored) => reworded(stored, wording)).catch(showError);
    }
  }

  function startSync() {
    follow = createSyncQueue(services.watch, change, showError);
    records.forEach((record, id) => follow(id, record));
    services.watch.onEmpty?.(() => Promise.all(listed().map(({ id }) => change(id, sentAgain))));
    localeStore.subscribe(reword);
    reword();
  }

  async function load() {
    await Promise.all((await family.ids()).map(read));
    set({ status: 'ready', error: null, plans: listed() });
    if (hasWatch) startSync();
  }

  family.watch((id) => read(id).catch(showError));

  return {
    /** @type {'loading' | 'ready' | 'failed'} */
    status: 'loading',
    error: null,
    /** @type {import('./planRecord').PlanRecord[]} The last edited first */
    plans: [],

    /** Reads the plans and starts to sync them: once, or again after it failed. */
    open: () =>
      (opening ??= load().catch((error) => {
        opening = null;
        set({ status: 'failed', error });
      })),

    /** Resolves with the plan's problems, and saves only if there are none. Rejects if storage fails. */
    async save(plan) {
      const problems = validatePlan(plan);
      if (problems.length === 0) await write(plan, services.now());
      return problems;
    },

    /** A name with no room for "copy" stays as it is. */
    duplicate(plan, id) {
      const copy = { ...plan, id, revision: 0 };
      const renamed = { ...copy, name: t('plans:list.copyOf', { name: plan.name }) };
      return write(validatePlan(renamed).length === 0 ? renamed : copy, services.now()).catch(showError);
    },

    /** Resolves with whether the plan is gone. */
    async remove(plan) {
      try {
        await change(plan.id, hasWatch ? removed : () => null);
      } catch (error) {
        showError(error);
        return false;
      }
      const undo = { label: t('common:undo'), onPress: () => write(plan, plan.updatedAt).catch(showError) };
      show({ text: t('plans:list.deleted', { name: plan.name }), action: undo });
      return true;
    },

    retry: (id) => change(id, retried).catch(showError),
  };
});
