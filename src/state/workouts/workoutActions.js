import { tidyTitleAndNote } from '@/domain/workout/titleAndNote';
import { t } from '@/locale/i18n';
import { sweepExports } from '@/sources/files/device/exportCache';
import { getDetailStore } from '../detail/detailStore';
import { keepFiles, setKeptSport } from '../files/keptWorkouts';
import { reconcileImports } from '../files/reconcileImports';
import { requestRoute } from '../healthSync/recheckWorkouts';
import { getNoticeStore } from '../notices';
import { forEachId, getChoiceStore } from './choices';
import { standsFor } from './entries';
import { IncompleteReadError, rereadWorkout } from './readRecording';
import { getWorkoutWriter } from './workoutWriter';

const getIds = (workouts) => workouts.map(({ id }) => id);

/** The one that shows comes last, so that a failure part of the way leaves it as it was. */
const getKeptIds = (entry) => getIds([...entry.copies, entry].filter(({ kept }) => kept));

/** The source's own title is no choice of the user's. */
const asChosenTitle = (entry, title) => (title === entry.sourceTitle ? null : title);

/** The new workouts that add no row: all of a row's copies if it had one before, else all but the first. */
function findNewCopies(entries, newIds) {
  const order = new Map(newIds.map((id, index) => [id, index]));
  const rank = (id) => order.get(id) ?? -1;
  const groups = entries
    .filter(({ copies }) => copies.length > 0)
    .map((entry) => getIds([entry, ...entry.copies]));
  return new Set(groups.flatMap((ids) => ids.sort((a, b) => rank(a) - rank(b)).slice(1)));
}

/**
 * What the user can do with a workout. An action on one reaches its copies too.
 * @param {() => Promise<import('./entries').Entry[]>} loadEntries Gives the whole log
 */
export function createWorkoutActions(services, loadEntries) {
  const choices = getChoiceStore(services).getState();
  const notices = getNoticeStore(services).getState();

  const findEntry = async (id) => (await loadEntries()).find((entry) => standsFor(entry, id));

  /** Does nothing for a workout that has gone, and shows what goes wrong. */
  const withEntry =
    (act) =>
    (id, ...values) =>
      findEntry(id)
        .then((entry) => entry && act(entry, id, ...values))
        .catch(notices.showError);

  const chooseForAll = (entry, change) => choices.change(forEachId(getIds([entry, ...entry.copies]), change));

  async function removeKept(entry) {
    const inHealth = [entry, ...entry.copies].filter(({ kept }) => !kept);
    const { favourite, leftOut, note } = entry;
    const title = asChosenTitle(entry, entry.title);
    await choices.change(forEachId(getIds(inHealth), { favourite, leftOut, title, note }));
    await setKeptSport(services, getKeptIds(entry), null);
    await sweepExports();
    if (inHealth.length > 0) notices.show({ text: t('logbook:stillInHealth') });
  }

  /**
   * Keeps files that have been read. Each call saves and redraws once, so many files are best given together.
   * @param {import('../files/keptWorkouts').ReadFile[]} files
   * @returns {Promise<{ids: string[], added: number, copies: number}[]>} A copy is kept, but adds no workout
   */
  async function keepAll(files) {
    await loadEntries();
    const newIds = await keepFiles(services, files);
    const copyIds = findNewCopies(await loadEntries(), newIds.flat());
    return files.map(({ recordings }, index) => {
      const copies = newIds[index].filter((id) => copyIds.has(id)).length;
      return { ids: getIds(recordings), added: newIds[index].length - copies, copies };
    });
  }

  return {
    setFavourite: withEntry((entry, id, favourite) => chooseForAll(entry, { favourite })),
    setLeftOut: withEntry((entry, id, leftOut) => chooseForAll(entry, { leftOut })),

    /** Shows this copy in place of the one that shows. */
    showCopy: withEntry((entry, id) =>
      choices.change({
        ...forEachId(getIds([entry, ...entry.copies]), { preferred: false }),
        [id]: { preferred: true },
      }),
    ),

    changeSport: withEntry((entry, id, sport) => setKeptSport(services, getKeptIds(entry), sport)),

    /** Removes every copy that this app keeps. */
    removeKept: withEntry(removeKept),

    requestRoute: (id) => requestRoute(services, id).catch(notices.showError),

    // The rest reject when they fail, and their callers say why.

    /** An empty title brings back the source's. */
    async setTitleAndNote(id, typed) {
      const entry = await findEntry(id);
      const { title, note } = tidyTitleAndNote(typed);
      if (entry) await chooseForAll(entry, { title: asChosenTitle(entry, title), note });
    },

    keepFiles: keepAll,
    keepFile: async (file) => (await keepAll([file]))[0],

    /** Rejects rather than give less than the workout's page shows. */
    async readRecording(id) {
      const { before, recording, analysis, isIncomplete } = await rereadWorkout(services, id);
      const charted = Object.keys(getDetailStore(services).getState().peek(before)?.detail.overviews ?? {});
      // Speed also comes from the track.
      const lacksChart = charted.some((metric) => metric !== 'speed' && !analysis.series[metric]);
      if (isIncomplete || lacksChart) throw new IncompleteReadError();
      return recording;
    },

    /** Newest first, with those that are hidden as duplicates, since they too have no other home. */
    async listKept() {
      await reconcileImports(services);
      const workouts = await getWorkoutWriter(services).getState().load();
      return [...workouts.values()].filter(({ kept }) => kept).sort((a, b) => b.start - a.start);
    },
  };
}
