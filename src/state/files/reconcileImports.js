import { createTimeSlicer } from '@/lib/scheduling';
import { withAnswers } from '@/sources/files/withAnswers';
import { openKeptIndex } from '@/storage/keptIndex';
import { getDetailStore } from '../detail/detailStore';
import { forEachId, getChoiceStore } from '../workouts/choices';
import { summarise } from '../workouts/summarise';
import { getWorkoutWriter } from '../workouts/workoutWriter';
import { listKeptSourceIds, readKeptFile, removeKeptFile } from './keptBytes';

/** @typedef {import('@/storage/logbookRows').KeptFile} KeptFile */

/** The next opening reconciles again. */
const leaveForLater = () => {};

/** Work on kept files runs one task at a time, in every tab. */
export const inKeptTurn = ({ storage }, task) => storage.inTurn('kept', task);

/** @param {KeptFile} file */
export const listWantedIds = ({ sports }) => Object.keys(sports).filter((id) => sports[id]);

/**
 * A file's entry with these recordings wanted. What the user said of a stored one stays.
 * @returns {KeptFile}
 */
export function describeInIndex(file, recordings, stored) {
  const described = { ...file, sports: { ...file.sports } };
  for (const recording of recordings) {
    const { sport, start } = stored.get(recording.id) ?? recording;
    if (!described.sports[recording.id]) described.backedUp = undefined;
    described.sports[recording.id] = sport;
    if (recording.isUndated) described.starts = { ...described.starts, [recording.id]: start };
  }
  return described;
}

export const reconcileImports = (services) => inKeptTurn(services, () => reconcile(services));

/** Makes the bytes, months, details and choices agree with the index, whichever was lost or left behind. */
export async function reconcile(services) {
  const writer = getWorkoutWriter(services).getState();
  const stored = await writer.reload();
  const index = await openKeptIndex(services.storage).read();
  const present = await listKeptSourceIds(services);

  const unwantedIds = Object.values(index).flatMap(({ sports }) =>
    Object.keys(sports).filter((id) => !sports[id]),
  );
  const removeIds = unwantedIds.filter((id) => stored.has(id));
  const monthsAgree = await writer.saveKept({ removeIds });
  await Promise.all(removeIds.map(getDetailStore(services).getState().forget));
  if (unwantedIds.length > 0) {
    await getChoiceStore(services).getState().change(forEachId(unwantedIds, null)).catch(leaveForLater);
  }

  for (const sourceId of new Set([...Object.keys(index), ...present])) {
    const file = index[sourceId];
    const wantedIds = file && listWantedIds(file);
    if (wantedIds?.length === 0) await dropFile(services, sourceId, monthsAgree).catch(leaveForLater);
    else if (present.has(sourceId) && !wantedIds?.every((id) => stored.get(id)?.sport === file.sports[id])) {
      await rebuildFile(services, sourceId, file, stored);
    }
  }
  await dropStrayDetails(services).catch(leaveForLater);
}

/** The index remembers a removal for as long as a month still holds the workout. */
async function dropFile(services, sourceId, monthsAgree) {
  await removeKeptFile(services, sourceId);
  if (monthsAgree) await openKeptIndex(services.storage).update([sourceId], () => undefined);
}

/** A detail holds a route, so none may outlive its workout. */
async function dropStrayDetails(services) {
  const { workouts } = getWorkoutWriter(services).getState();
  for (const id of await services.keptDetails.list()) {
    if (!workouts.has(id)) await services.keptDetails.remove(id);
  }
}

/** Rebuilds a file's entry in the index, or its workouts, from its bytes. */
async function rebuildFile(services, sourceId, file, stored) {
  const name = file?.name ?? '';
  // Bytes that cannot be read are left as they are, and tried again on the next opening.
  const read = await readKeptFile(services, sourceId, name).catch(() => null);
  if (!read) return;
  const recordings = read
    .filter(({ id }) => !file || file.sports[id])
    .map((recording) => {
      const known = stored.get(recording.id);
      const sport = file?.sports[recording.id] ?? known?.sport ?? recording.sport ?? 'other';
      return withAnswers(recording, { sport, start: file?.starts?.[recording.id] ?? known?.start });
    });
  if (!file) {
    await openKeptIndex(services.storage)
      .update([sourceId], () => describeInIndex({ name }, recordings, stored))
      .catch(leaveForLater);
  }

  const pause = createTimeSlicer();
  const put = [];
  for (const recording of recordings.filter(({ id, sport }) => stored.get(id)?.sport !== sport)) {
    const { workout, analysis } = summarise(recording, true);
    getDetailStore(services).getState().add(workout, analysis);
    put.push(workout);
    await pause();
  }
  await getWorkoutWriter(services).getState().saveKept({ put });
}
