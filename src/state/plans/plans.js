import { fitsIn, shortenUntil } from '@/domain/plan/names';
import { LIMITS, validatePlan } from '@/domain/plan/validate';
import { MESSAGE_VERSION } from '@/domain/plan/watchMessage';
import { currentFormat, localeStore, t } from '@/locale/i18n';
import { STORAGE_KEYS } from '@/storage/keys';
import { getNoticeStore } from '../notices';
import { defineSlice } from '../slice';
import {
  applyEdit,
  applyWording,
  holdsPlan,
  isValidRecord,
  markForResend,
  markRemoved,
  resetFailed,
} from './planRecord';
import { createSyncQueue } from './syncQueue';

/** The message's version, and the language and units of its labels. A change means that every plan is sent again. */
function getWording() {
  const { language, distanceUnit, decimalMark } = currentFormat()?.conventions ?? {};
  return [MESSAGE_VERSION, language, distanceUnit, decimalMark].join(' ');
}

/** "Tempo (copy)", or "Tempo (copy 2)" if that is taken. A long name makes room for the mark. */
function nameCopy(original, takenNames, number = 1) {
  const mark = (name) =>
    number === 1 ? t('plans:list.copyOf', { name }) : t('plans:list.numberedCopyOf', { name, number });
  const name = mark(shortenUntil(original, (text) => fitsIn(mark(text), LIMITS.name)));
  return takenNames.includes(name) ? nameCopy(original, takenNames, number + 1) : name;
}

const compareNewestFirst = (a, b) => b.updatedAt - a.updatedAt || (a.id < b.id ? -1 : 1);

export const [getPlanStore, usePlans] = defineSlice((services, set, get) => {
  const family = services.storage.family(STORAGE_KEYS.plan);
  const getRow = (id) => services.storage.row(STORAGE_KEYS.plan(id), isValidRecord);
  const { show, showError } = getNoticeStore(services).getState();
  const hasWatch = services.watch.kind !== 'none';
  const records = new Map();
  let opening = null;
  let scheduleSend = null;

  const listPlans = () => [...records.values()].filter((record) => !record.removed).sort(compareNewestFirst);

  function publish(id, record) {
    if (record) records.set(id, record);
    else records.delete(id);
    if (get().status !== 'ready') return;
    set({ plans: listPlans() });
    scheduleSend?.(id, record);
  }

  const read = async (id) => publish(id, await getRow(id).read());
  const change = async (id, update) => publish(id, await getRow(id).update(update));
  const write = (plan, updatedAt) =>
    change(plan.id, (stored) => applyEdit(stored, plan, { updatedAt, wording: getWording() }));

  function updateWording() {
    const wording = getWording();
    for (const plan of listPlans().filter((each) => each.wording !== wording)) {
      change(plan.id, (stored) => applyWording(stored, wording)).catch(showError);
    }
  }

  function startSync() {
    scheduleSend = createSyncQueue(services.watch, change, showError);
    records.forEach((record, id) => scheduleSend(id, record));
    services.watch.onEmpty?.(() => Promise.all(listPlans().map(({ id }) => change(id, markForResend))));
    localeStore.subscribe(updateWording);
    updateWording();
  }

  async function load() {
    await Promise.all((await family.ids()).map(read));
    set({ status: 'ready', error: null, plans: listPlans() });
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

    /** Resolves with the plan's problems, and saves only a changed plan that has none. Rejects if storage fails. */
    async save(plan) {
      const problems = validatePlan(plan);
      if (problems.length === 0 && !holdsPlan(records.get(plan.id), plan)) await write(plan, services.now());
      return problems;
    },

    duplicate(plan, id) {
      const name = nameCopy(
        plan.name,
        listPlans().map((each) => each.name),
      );
      return write({ ...plan, id, name, revision: 0 }, services.now()).catch(showError);
    },

    /** Resolves with whether the plan is gone. */
    async remove(plan) {
      try {
        await change(plan.id, hasWatch ? markRemoved : () => null);
      } catch (error) {
        showError(error);
        return false;
      }
      const undo = { label: t('common:undo'), onPress: () => write(plan, plan.updatedAt).catch(showError) };
      show({ text: t('plans:list.deleted', { name: plan.name }), action: undo });
      return true;
    },

    /** Takes a backup's record of a plan, unless this device has that edit or a later one. */
    async restore(record) {
      if (!isValidRecord(record)) return 'invalid';
      const stored = await getRow(record.id).read();
      if (stored && !stored.removed && stored.updatedAt >= record.updatedAt) return 'known';
      await write(record, record.updatedAt);
      return 'restored';
    },

    retry: (id) => change(id, resetFailed).catch(showError),
  };
});
