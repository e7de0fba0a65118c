import { createTimeSlicer } from '@/lib/scheduling';
import { openKeptIndex } from '@/storage/keptIndex';
import { getDetailStore } from '../detail/detailStore';
import { forEachId, getChoiceStore } from '../workouts/choices';
import { summarise } from '../workouts/summarise';
import { getWorkoutWriter } from '../workouts/workoutWriter';
import { listKeptSourceIds, removeKeptFile, writeKeptFile } from './keptBytes';
import { describeInIndex, inKeptTurn, reconcile } from './reconcileImports';

// A workout is kept when the index names it and its file's bytes are there. The write that makes that true, or
// false, decides what the user is told. All else follows from it, and `reconcile` finishes what could not.

/**
 * @typedef {object} ReadFile
 * @property {string} name
 * @property {Uint8Array} bytes
 * @property {import('@/domain/workout/shapes').Recording[]} recordings Those to keep, each with its sport
 * @property {string} [title] The user's own, as a service's list of activities gives it
 * @property {string} [note]
 */

const getSourceId = (file) => file.recordings[0].sourceId;
const getWriter = (services) => getWorkoutWriter(services).getState();

/** Each new workout, without the analysis, which would hold all of a batch's samples in memory twice. */
async function summariseNew(services, files, stored) {
  const pause = createTimeSlicer();
  const fresh = new Map();
  for (const file of files) {
    for (const recording of file.recordings.filter(({ id }) => !stored.has(id) && !fresh.has(id))) {
      const { workout, analysis } = summarise(recording, true);
      await pause();
      fresh.set(workout.id, {
        file,
        workout,
        stamped: getDetailStore(services).getState().stamp(workout, analysis),
      });
      await pause();
    }
  }
  return [...fresh.values()];
}

/** All of the files or, where storage fails, none. */
async function writeFiles(services, files, stored) {
  const bySourceId = new Map(files.map((file) => [getSourceId(file), file]).reverse());
  const present = await listKeptSourceIds(services);
  const sourceIds = [...bySourceId.keys()];
  const writeBytes = (sourceId) => writeKeptFile(services, sourceId, bySourceId.get(sourceId).bytes);

  // Opening a file again repairs a damaged copy.
  for (const sourceId of sourceIds.filter((each) => present.has(each))) await writeBytes(sourceId);
  await openKeptIndex(services.storage).update(sourceIds, (indexed, sourceId) => {
    const { name, recordings } = bySourceId.get(sourceId);
    return describeInIndex({ name, ...indexed }, recordings, stored);
  });
  const added = sourceIds.filter((each) => !present.has(each));
  try {
    for (const sourceId of added) await writeBytes(sourceId);
  } catch (error) {
    await Promise.allSettled(added.map((sourceId) => removeKeptFile(services, sourceId)));
    throw error;
  }
}

/**
 * Keeps the files' bytes and stores their workouts. One that is stored already stays as it is.
 * @param {ReadFile[]} files
 * @returns {Promise<string[][]>} For each file, the ids that are new
 */
export const keepFiles = (services, files) =>
  inKeptTurn(services, async () => {
    const stored = await getWriter(services).reload();
    const fresh = await summariseNew(services, files, stored);
    const choices = getChoiceStore(services).getState();
    await choices.change(
      forEachId(
        fresh.map(({ workout }) => workout.id),
        null,
      ),
    );
    await choices.change(
      Object.fromEntries(fresh.map(({ workout, file: { title, note } }) => [workout.id, { title, note }])),
    );

    await writeFiles(services, files, stored);
    for (const { workout, stamped } of fresh)
      await getDetailStore(services).getState().save(workout, stamped);
    await getWriter(services).saveKept({ put: fresh.map(({ workout }) => workout) });
    return files.map((file) => fresh.filter((each) => each.file === file).map(({ workout }) => workout.id));
  });

/**
 * Gives kept workouts another sport, in this order. Null removes them, and a file's bytes go with the last.
 * @param {import('@/domain/sports').Sport | null} sport
 */
export const setKeptSport = (services, ids, sport) =>
  inKeptTurn(services, async () => {
    const stored = await getWriter(services).reload();
    try {
      for (const { id, sourceId, sourceName } of ids.flatMap((each) => stored.get(each) ?? [])) {
        await openKeptIndex(services.storage).update([sourceId], (indexed) => {
          const inFile = [...stored.values()].filter((workout) => workout.sourceId === sourceId);
          const file = indexed ?? describeInIndex({ name: sourceName }, inFile, stored);
          return {
            ...file,
            sports: { ...file.sports, [id]: sport },
            backedUp: sport === null && file.backedUp,
          };
        });
      }
    } finally {
      await reconcile(services);
    }
  });
