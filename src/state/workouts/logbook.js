import { t } from '@/locale/i18n';
import { SourceBusy } from '@/sources/contracts';
import { withTimeout } from '@/lib/withTimeout';
import { StorageError } from '@/storage/StorageError';
import { getNoticeStore } from '../notices';
import { defineSlice } from '../slice';
import { askForAccess, askForNewTypes, readAccess } from '../healthSync/permissions';
import { getWorkoutWriter } from './workoutWriter';
import { getChoiceStore } from './choices';
import { importFromHealth } from '../healthSync/importFromHealth';
import { keepFile, reconcileImports, removeKept } from '../files/keptWorkouts';
import { readLaunchSnapshot, readRecords, saveLaunchSnapshot } from './launchSnapshot';
import { serialise } from '@/lib/scheduling';
import { readRecording, requestRoute } from './readRecording';
import { sameJson } from '@/lib/sameJson';
import { createView, mayRead } from './entries';

/** How long a first launch waits to learn whether it has access, before it draws. */
const FIRST_ANSWER_MS = 1000;
/** An import shows its progress from this many workouts. */
const LONG_IMPORT = 10;

const sameItems = (a, b) => a.length === b.length && a.every((item, index) => item === b[index]);

/** The workouts as the screens show them, and all that the user can do with them. */
export const [getLogbookStore, useLogbook] = defineSlice((services, set, get) => {
  const archive = getWorkoutWriter(services);
  const choices = getChoiceStore(services);
  const notices = getNoticeStore(services).getState();
  const { entryOf, viewOf } = createView(services);
  let originalOf = new Map();

  // The opening is derived, so failing to store it costs only a slower launch.
  const remember = serialise(() => saveLaunchSnapshot(services, get).catch(() => {}));

  function showEntries(entries) {
    set({
      entries: sameItems(entries, get().entries) ? get().entries : entries,
      showsSamples: entries.length > 0 && entries[0].sample,
      ...(entries.length > 0 && { status: 'ready' }),
    });
  }

  function shownIdFor(id, entries) {
    const original = originalOf.get(id) ?? id;
    return entries.some((entry) => entry.id === original) ? original : null;
  }

  function publish() {
    const [{ workouts }, { byId }] = [archive.getState(), choices.getState()];
    if (!workouts || !byId) return;
    const { entries, records, hasKept, ...view } = viewOf(workouts, byId, get().access);
    originalOf = view.originalOf;
    showEntries(entries);
    set({
      complete: true,
      hasKept,
      records: sameJson(records, get().records) ? get().records : records,
      shownId: get().shownId && shownIdFor(get().shownId, entries),
    });
    remember();
  }
  archive.subscribe(publish);
  choices.subscribe(publish);

  function setAccess(access) {
    if (access === get().access) return;
    set({ access });
    publish();
  }

  async function readEverything() {
    if (get().complete) return;
    await choices.getState().load();
    await archive.getState().opened();
  }

  /** With workouts on screen, a fault is a notice; with none, it is the screen. */
  function report(error) {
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
    await readEverything();
    await reconcileImports(services);
  }

  async function importNews() {
    if (!mayRead(get().access)) return;
    await importFromHealth(services, (done) => done >= LONG_IMPORT && set({ importing: { done } }));
  }

  const refreshInTurn = serialise(async () => {
    const errors = [];
    const note = (error) => void errors.push(error);
    if (get().status === 'failed') set({ status: 'loading' });
    const [isAccessKnown] = await Promise.all([
      readAccess(services)
        .then(setAccess)
        .then(() => true, note),
      showStored().catch(note),
    ]);
    if (isAccessKnown && get().complete) await importNews().catch(note);
    set({ importing: null });
    if (errors.length > 0) report(errors[0]);
    else set({ status: 'ready', error: null });
    if (get().complete) await remember();
  });

  let hasRefreshed = false;
  function refresh() {
    if (hasRefreshed) set({ returns: get().returns + 1 });
    hasRefreshed = true;
    return refreshInTurn();
  }

  /** Turning a choice off clears it on the workout's duplicates too, since theirs would show on it. */
  async function choose(id, choice, isOn) {
    await readEverything();
    const duplicates = [...originalOf.keys()].filter((other) => originalOf.get(other) === id);
    await choices.getState().choose(isOn ? [id] : [id, ...duplicates], choice, isOn);
  }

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
    /** The workout that the pager is at; null is the newest. */
    shownId: null,
    /** Counts the times that the app was opened again, which is when failed calls are retried. */
    returns: 0,

    /** The small read that a launch waits for. What it cannot read, `refresh` reports. */
    async load() {
      const opening = await readLaunchSnapshot(services, entryOf).catch(() => null);
      if (get().complete) return;
      if (!opening) return withTimeout(readAccess(services), FIRST_ANSWER_MS).then(setAccess, () => {});
      set({ access: opening.access, hasKept: opening.hasKept });
      showEntries(opening.entries);
    },

    /** Reads all that is stored, then what is new in the health store. Never rejects. */
    refresh,

    async requestAccess() {
      await askForAccess(services).then(setAccess, notices.showError);
      if (get().entries.length === 0) set({ status: 'loading' });
      refreshInTurn();
    },

    /** Only for when the app is on screen, since it may prompt. If it fails, the next opening asks. */
    requestNewTypes: serialise(async () => {
      if (await askForNewTypes(services).catch(() => false)) await refreshInTurn();
    }),

    show: (id) => set({ shownId: originalOf.get(id) ?? id }),
    setFavourite: (id, isOn) => choose(id, 'favourite', isOn).catch(notices.showError),
    setLeftOut: (id, isOn) => choose(id, 'leftOut', isOn).catch(notices.showError),
    removeKept: (id) => removeKept(services, id).catch(notices.showError),
    requestRoute: (id) => requestRoute(services, id).catch(notices.showError),

    // The rest reject when they fail, and their callers say why.
    keepFile: (file) => readEverything().then(() => keepFile(services, file)),
    readRecording: (id) => readRecording(services, id),

    /** Newest first, with those that are hidden as duplicates, since they too have no other home. */
    async allKept() {
      await reconcileImports(services);
      const workouts = await archive.getState().opened();
      return [...workouts.values()].filter(({ kept }) => kept).sort((a, b) => b.start - a.start);
    },
  };
});
