import { t } from '@/locale/i18n';
import { sweepExports } from '@/sources/files/device/exportCache';
import { keepFile, reconcileImports, removeKeptWorkouts } from '../files/keptWorkouts';
import { requestRoute } from '../healthSync/recheckWorkouts';
import { getNoticeStore } from '../notices';
import { forEachId, getChoiceStore } from './choices';
import { standsFor } from './entries';
import { readWholeRecording } from './readRecording';
import { getWorkoutWriter } from './workoutWriter';

/**
 * What the user can do with a workout. An action on one reaches its copies too.
 * @param {() => Promise<import('./entries').Entry[]>} loadEntries Gives the whole log
 */
export function createWorkoutActions(services, loadEntries) {
  const choices = getChoiceStore(services).getState();
  const notices = getNoticeStore(services).getState();
  const getIds = (workouts) => workouts.map(({ id }) => id);

  /** Does nothing for a workout that has gone, and shows what goes wrong. */
  const withEntry =
    (act) =>
    (id, ...values) =>
      loadEntries()
        .then((entries) => entries.find((entry) => standsFor(entry, id)))
        .then((entry) => entry && act(entry, id, ...values))
        .catch(notices.showError);

  const chooseForAll = (entry, change) => choices.change(forEachId(getIds([entry, ...entry.copies]), change));

  async function removeKept(entry) {
    // The one that shows goes last, so that a failure part of the way leaves it as it was.
    const all = [...entry.copies, entry];
    const inHealth = all.filter(({ kept }) => !kept);
    const { favourite, leftOut } = entry;
    await choices.change(forEachId(getIds(inHealth), { favourite, leftOut }));
    await removeKeptWorkouts(services, getIds(all.filter(({ kept }) => kept)));
    await sweepExports();
    if (inHealth.length > 0) notices.show({ text: t('logbook:stillInHealth') });
  }

  /**
   * Keeps files that have been read. Each call saves and redraws once, so many files are best given together.
   * @param {{name: string, bytes: Uint8Array, recordings: object[], title?: string, note?: string}[]} files
   * @returns {Promise<{ids: string[], added: number, copies: number}[]>} A copy is kept, but adds no workout
   */
  async function keepFiles(files) {
    const results = [];
    for (const file of files) {
      await loadEntries();
      const { ids, newIds } = await keepFile(services, file);
      const withCopies = (await loadEntries()).filter((entry) => entry.copies.length > 0);
      const copies = newIds.filter((id) => withCopies.some((entry) => standsFor(entry, id))).length;
      results.push({ ids, added: newIds.length - copies, copies });
    }
    return results;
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

    /** Removes every copy that this app keeps. */
    removeKept: withEntry(removeKept),

    requestRoute: (id) => requestRoute(services, id).catch(notices.showError),

    // The rest reject when they fail, and their callers say why.

    keepFiles,
    keepFile: async (file) => (await keepFiles([file]))[0],

    readRecording: (id) => readWholeRecording(services, id),

    /** Newest first, with those that are hidden as duplicates, since they too have no other home. */
    async listKept() {
      await reconcileImports(services);
      const workouts = await getWorkoutWriter(services).getState().load();
      return [...workouts.values()].filter(({ kept }) => kept).sort((a, b) => b.start - a.start);
    },
  };
}
