import { withSport } from '@/sources/files/fileSports';
import { openKeptIndex } from '@/storage/keptIndex';
import { getWorkoutWriter } from '../workouts/workoutWriter';
import { keptSourceIds, readKeptFile, removeKeptFile, writeKeptFile } from './keptBytes';
import { summarise } from '../workouts/summarise';
import { createTimeSlicer } from '@/lib/scheduling';
import { getDetailStore } from '../detail/detailStore';

// The index says what the user wants kept, and is always written first. The bytes and the month rows follow
// it, so `mend` can finish whatever a killed app left half done.

const indexOf = ({ storage }) => openKeptIndex(storage);
const inTurn = ({ storage }, task) => storage.inTurn('kept', task);
const sportsOf = (workouts) => Object.fromEntries(workouts.map(({ id, sport }) => [id, sport]));

async function loggedNow(services) {
  await getWorkoutWriter(services).getState().catchUp();
  return getWorkoutWriter(services).getState().workouts;
}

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

function changeLog(services, change) {
  return getWorkoutWriter(services)
    .getState()
    .change(() => change);
}

/**
 * Keeps a file's bytes and logs its workouts. One that is logged already stays as it is.
 * @returns {Promise<{ids: string[], added: number}>}
 */
export const keepFile = (services, { name, bytes, recordings }) =>
  inTurn(services, async () => {
    const logged = await loggedNow(services);
    const fresh = recordings.filter(({ id }) => !logged.has(id));
    const put = await summariseAll(services, fresh);

    const { sourceId } = recordings[0];
    const sports = sportsOf(recordings.map((each) => logged.get(each.id) ?? each));
    await indexOf(services).update(sourceId, (file) => ({ name, ...file, sports }));
    // Also when they are there already: opening a file again mends a damaged copy.
    await writeKeptFile(services, sourceId, bytes);
    await changeLog(services, { put });
    return { ids: recordings.map(({ id }) => id), added: put.length };
  });

/** Removes one kept workout. A file's bytes go with the last of its workouts. */
export const removeKept = (services, id) =>
  inTurn(services, async () => {
    const logged = await loggedNow(services);
    if (!logged.get(id)?.kept) return;
    const { sourceId, sourceName } = logged.get(id);
    await indexOf(services).update(sourceId, (stored) => {
      const ofFile = [...logged.values()].filter((workout) => workout.sourceId === sourceId);
      const file = stored ?? { name: sourceName, sports: sportsOf(ofFile) };
      return { ...file, sports: { ...file.sports, [id]: null } };
    });
    await mend(services);
  });

/** Makes the index, the bytes and the month rows agree, whichever of them was lost or left behind. */
export const reconcileImports = (services) => inTurn(services, () => mend(services));

async function mend(services) {
  const logged = await loggedNow(services);
  const index = await indexOf(services).read();
  const present = await keptSourceIds(services);

  for (const sourceId of new Set([...Object.keys(index), ...present])) {
    const file = index[sourceId];
    const ids = Object.keys(file?.sports ?? {});
    const wanted = ids.filter((id) => file.sports[id]);
    const removeIds = ids.filter((id) => !file.sports[id] && logged.has(id));

    if (removeIds.length > 0) {
      await changeLog(services, { removeIds });
      await Promise.all(removeIds.map(getDetailStore(services).getState().forget));
    }
    if (file && wanted.length === 0) {
      await removeKeptFile(services, sourceId);
      await indexOf(services).update(sourceId, () => undefined);
    } else if (present.has(sourceId) && !(file && wanted.every((id) => logged.has(id)))) {
      await restore(services, sourceId, file, logged);
    }
  }
}

/** Rebuilds a file's entry in the index, or its workouts, from its bytes. */
async function restore(services, sourceId, file, logged) {
  const name = file?.name ?? '';
  // Bytes that cannot be read are left as they are, and tried again on the next opening.
  const read = await readKeptFile(services, sourceId, name).catch(() => null);
  if (!read) return;
  const recordings = read
    .filter(({ id }) => !file || file.sports[id])
    .map((each) => withSport(each, file?.sports[each.id] ?? logged.get(each.id)?.sport ?? 'other'));
  if (!file) await indexOf(services).update(sourceId, () => ({ name, sports: sportsOf(recordings) }));
  const missing = recordings.filter(({ id }) => !logged.has(id));
  await changeLog(services, { put: await summariseAll(services, missing) });
}
