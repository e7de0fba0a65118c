import { sameJson } from '@/lib/sameJson';
import { serialise } from '@/lib/scheduling';
import { withTimeout } from '@/lib/withTimeout';
import { t } from '@/locale/i18n';
import { SourceBusy } from '@/sources/contracts';
import { StorageError } from '@/storage/StorageError';
import { applyRestoredWeather } from '../backup/restoredWeather';
import { reconcileImports } from '../files/reconcileImports';
import { importFromHealth } from '../healthSync/importFromHealth';
import { askForAccess, askForNewTypes, readAccess } from '../healthSync/permissions';
import { getNoticeStore } from '../notices';
import { defineSlice } from '../slice';
import { getChoiceStore } from './choices';
import { createEntryBuilder, mayRead } from './entries';
import { readLaunchSnapshot, readRecords, saveLaunchSnapshot } from './launchSnapshot';
import { createReanalysis } from './reanalyse';
import { createWorkoutActions } from './workoutActions';
import { getWorkoutWriter } from './workoutWriter';

/** How long a first launch waits to learn whether it has access, before it draws. */
const FIRST_ANSWER_MS = 1000;
/** An import shows its progress from this many workouts. */
const LONG_IMPORT = 10;

const sameItems = (a, b) => a.length === b.length && a.every((item, index) => item === b[index]);

/** The workouts as the screens show them, kept up to date with storage and the health store. */
export const [getLogbookStore, useLogbook] = defineSlice((services, set, get) => {
  const writer = getWorkoutWriter(services);
  const choices = getChoiceStore(services);
  const notices = getNoticeStore(services).getState();
  const { buildEntry, buildEntries } = createEntryBuilder(services);
  const reanalyse = createReanalysis(services);

  // The snapshot is derived, so failing to store it costs only a slower launch.
  const saveSnapshot = serialise(() => saveLaunchSnapshot(services, get).catch(() => {}));

  const withEntries = (entries) => ({
    entries: sameItems(entries, get().entries) ? get().entries : entries,
    showsSamples: entries.length > 0 && entries[0].sample,
    ...(entries.length > 0 && { status: 'ready' }),
  });

  function publish() {
    const [{ workouts }, { byId }] = [writer.getState(), choices.getState()];
    if (!workouts || !byId) return;
    const { entries, records, hasKept } = buildEntries(workouts, byId, get().access);
    set({
      ...withEntries(entries),
      complete: true,
      hasKept,
      records: sameJson(records, get().records) ? get().records : records,
    });
    saveSnapshot();
  }
  writer.subscribe(publish);
  choices.subscribe(publish);

  function setAccess(access) {
    if (access === get().access) return;
    set({ access });
    publish();
  }

  async function loadEntries() {
    if (!get().complete) {
      await choices.getState().load();
      await writer.getState().load();
    }
    return get().entries;
  }

  /** With workouts on screen, an error is a notice; with none, it is the screen. */
  function reportError(error) {
    const isEmpty = get().entries.length === 0;
    set({ error, status: isEmpty ? 'failed' : 'ready' });
    if (isEmpty || error instanceof SourceBusy) return;
    if (error instanceof StorageError) notices.showError(error);
    else
      notices.show({
        text: t('logbook:importFailed'),
        action: { label: t('common:retry'), onPress: refresh },
      });
  }

  async function showStored() {
    const records = get().complete ? null : await readRecords(services).catch(() => null);
    if (records && !get().complete) set({ records });
    await loadEntries();
    await reconcileImports(services);
  }

  const showProgress = (done) => done >= LONG_IMPORT && set({ importing: { done } });

  const refresh = serialise(async () => {
    const errors = [];
    const noteError = (error) => void errors.push(error);
    if (get().status === 'failed') set({ status: 'loading' });
    const [isAccessKnown] = await Promise.all([
      readAccess(services)
        .then(setAccess)
        .then(() => true, noteError),
      showStored().catch(noteError),
    ]);
    const mayReadHealth = isAccessKnown && mayRead(get().access);
    if (mayReadHealth && get().complete) await importFromHealth(services, showProgress).catch(noteError);
    set({ importing: null });
    if (errors.length > 0) reportError(errors[0]);
    else set({ status: 'ready', error: null });
    if (!get().complete) return;
    // The user did not ask for these, and nothing is lost, so the next opening tries again without a word.
    await applyRestoredWeather(services).catch(() => {});
    await reanalyse({ mayReadHealth }).catch(() => {});
    await saveSnapshot();
  });

  return {
    /** @type {'loading' | 'ready' | 'failed'} 'loading' until there is a workout, or it is certain that there is none */
    status: 'loading',
    error: null,
    /** @type {import('@/sources/contracts').HealthAccess} */
    access: 'unknown',
    /** @type {import('./entries').Entry[]} Newest first, without duplicates; only the newest few until `complete` */
    entries: [],
    complete: false,
    /** @type {import('@/domain/records/standings').PersonalRecord[]} */
    records: [],
    /** @type {{done: number} | null} */
    importing: null,
    showsSamples: false,
    hasKept: false,

    /** The small read that a launch waits for. What it cannot read, `refresh` reports. */
    async load() {
      const snapshot = await readLaunchSnapshot(services, buildEntry).catch(() => null);
      if (get().complete) return;
      if (snapshot) set({ ...snapshot, ...withEntries(snapshot.entries) });
      else await withTimeout(readAccess(services), FIRST_ANSWER_MS).then(setAccess, () => {});
    },

    /** Reads all that is stored, then what is new in the health store. Never rejects. */
    refresh,

    async requestAccess() {
      await askForAccess(services).then(setAccess, notices.showError);
      if (get().entries.length === 0) set({ status: 'loading' });
      refresh();
    },

    /** Only for when the app is on screen, since it may prompt. If it fails, the next opening asks. */
    requestNewTypes: serialise(async () => {
      if (await askForNewTypes(services).catch(() => false)) await refresh();
    }),

    ...createWorkoutActions(services, loadEntries),
  };
});
