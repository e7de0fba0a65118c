import { createTimeSlicer } from '@/lib/scheduling';
import { withSport } from '@/sources/files/fileSports';
import { openKeptIndex } from '@/storage/keptIndex';
import { getDetailStore } from '../detail/detailStore';
import { forEachId, getChoiceStore } from '../workouts/choices';
import { summarise } from '../workouts/summarise';
import { getWorkoutWriter } from '../workouts/workoutWriter';
import { listKeptSourceIds, readKeptFile, removeKeptFile, writeKeptFile } from './keptBytes';

// A workout is kept when the index names it and its file's bytes are there. The write that makes that true, or
// false, decides what the user is told. All else follows from it, and `reconcile` finishes what could not.

const openIndex = ({ storage }) => openKeptIndex(storage);
const inTurn = ({ storage }, task) => storage.inTurn('kept', task);
const getWriter = (services) => getWorkoutWriter(services).getState();
const mapSports = (workouts) => Object.fromEntries(workouts.map(({ id, sport }) => [id, sport]));
const forgetChoices = (services, ids) => getChoiceStore(services).getState().change(forEachId(ids, null));

/** The next opening reconciles again. */
const leaveForLater = () => {};

async function summariseAll(services, recordings) {
  const pause = createTimeSlicer();
  const workouts = [];
  for (const recording of recordings) {
    const { workout, analysis } = summarise(recording, true);
    getDetailStore(services).getState().add(workout, analysis);
    workouts.push(workout);
    await pause();
  }
  return workouts;
}

/**
 * Keeps a file's bytes and stores its workouts. One that is stored already stays as it is.
 * @returns {Promise<{ids: string[], newIds: string[]}>}
 */
export const keepFile = (services, { name, bytes, recordings }) =>
  inTurn(services, async () => {
    const stored = await getWriter(services).reload();
    const fresh = recordings.filter(({ id }) => !stored.has(id));
    const newIds = fresh.map(({ id }) => id);
    const put = await summariseAll(services, fresh);
    await forgetChoices(services, newIds);

    const { sourceId } = recordings[0];
    const sports = mapSports(recordings.map((each) => stored.get(each.id) ?? each));
    const writeIndex = () => openIndex(services).update(sourceId, (file) => ({ name, ...file, sports }));
    // Also when they are there already: opening a file again repairs a damaged copy.
    const writeBytes = () => writeKeptFile(services, sourceId, bytes);
    const hasBytes = (await listKeptSourceIds(services)).has(sourceId);
    for (const write of hasBytes ? [writeBytes, writeIndex] : [writeIndex, writeBytes]) await write();

    await getWriter(services).saveKept({ put });
    return { ids: recordings.map(({ id }) => id), newIds };
  });

/** Removes kept workouts, in this order. A file's bytes go with the last of its workouts. */
export const removeKeptWorkouts = (services, ids) =>
  inTurn(services, async () => {
    const stored = await getWriter(services).reload();
    try {
      for (const { id, sourceId, sourceName } of ids.flatMap((each) => stored.get(each) ?? [])) {
        await openIndex(services).update(sourceId, (indexed) => {
          const inFile = [...stored.values()].filter((workout) => workout.sourceId === sourceId);
          const file = indexed ?? { name: sourceName, sports: mapSports(inFile) };
          return { ...file, sports: { ...file.sports, [id]: null } };
        });
      }
    } finally {
      await reconcile(services);
    }
  });

/** Makes the bytes, the month rows and the choices agree with the index, whichever was lost or left behind. */
export const reconcileImports = (services) => inTurn(services, () => reconcile(services));

async function reconcile(services) {
  const stored = await getWriter(services).reload();
  const index = await openIndex(services).read();
  const present = await listKeptSourceIds(services);
  const listIds = ({ sports }, isWanted) =>
    Object.keys(sports).filter((id) => Boolean(sports[id]) === isWanted);

  const unwantedIds = Object.values(index).flatMap((file) => listIds(file, false));
  const removeIds = unwantedIds.filter((id) => stored.has(id));
  const monthsAgree = await getWriter(services).saveKept({ removeIds });
  await Promise.all(removeIds.map(getDetailStore(services).getState().forget));
  if (unwantedIds.length > 0) await forgetChoices(services, unwantedIds).catch(leaveForLater);

  for (const sourceId of new Set([...Object.keys(index), ...present])) {
    const file = index[sourceId];
    const wantedIds = file && listIds(file, true);
    if (wantedIds?.length === 0) await dropFile(services, sourceId, monthsAgree).catch(leaveForLater);
    else if (present.has(sourceId) && !wantedIds?.every((id) => stored.has(id))) {
      await restoreFile(services, sourceId, file, stored);
    }
  }
}

/** The index remembers a removal for as long as a month still holds the workout. */
async function dropFile(services, sourceId, monthsAgree) {
  await removeKeptFile(services, sourceId);
  if (monthsAgree) await openIndex(services).update(sourceId, () => undefined);
}

/** Rebuilds a file's entry in the index, or its workouts, from its bytes. */
async function restoreFile(services, sourceId, file, stored) {
  const name = file?.name ?? '';
  // Bytes that cannot be read are left as they are, and tried again on the next opening.
  const read = await readKeptFile(services, sourceId, name).catch(() => null);
  if (!read) return;
  const recordings = read
    .filter(({ id }) => !file || file.sports[id])
    .map((each) => withSport(each, file?.sports[each.id] ?? stored.get(each.id)?.sport ?? 'other'));
  if (!file) {
    const sports = mapSports(recordings);
    await openIndex(services)
      .update(sourceId, () => ({ name, sports }))
      .catch(leaveForLater);
  }
  const missing = recordings.filter(({ id }) => !stored.has(id));
  await getWriter(services).saveKept({ put: await summariseAll(services, missing) });
}
