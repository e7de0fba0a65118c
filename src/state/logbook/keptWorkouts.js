import { withSport } from '@/sources/files/sports';
import { logbookRows } from '@/storage/logbookRows';
import { archiveOf } from './archive';
import { isWorkoutFile, keptNameFor, keptNameHolding, readKeptFile } from './keptBytes';
import { digest } from './loggedWorkout';
import { sliced } from './pacing';
import { pagesOf } from './pages';

// The index says what the user wants kept, and is always written first. The bytes and the month rows follow
// it, so `mend` can finish whatever a killed app left half done.

const indexRow = ({ storage }) => logbookRows(storage).keptIndex;
const readIndex = async (services) => (await indexRow(services).read()) ?? {};
const inTurn = ({ storage }, task) => storage.inTurn('kept', task);
const sportsOf = (workouts) => Object.fromEntries(workouts.map(({ id, sport }) => [id, sport]));

function putInIndex(services, keptName, file) {
  return indexRow(services).update((stored) => {
    const { [keptName]: before, ...others } = stored ?? {};
    return file ? { ...others, [keptName]: file } : others;
  });
}

async function loggedNow(services) {
  await archiveOf(services).getState().catchUp();
  return archiveOf(services).getState().workouts;
}

async function digestAll(services, recordings) {
  const pause = sliced();
  const workouts = [];
  for (const recording of recordings) {
    const { workout, analysis } = digest(recording, true);
    pagesOf(services).getState().add(workout, analysis);
    workouts.push(workout);
    await pause();
  }
  return workouts;
}

function changeLog(services, change) {
  return archiveOf(services)
    .getState()
    .change(() => change);
}

async function unlog(services, ids) {
  await changeLog(services, { removeIds: ids });
  await Promise.all(ids.map(pagesOf(services).getState().forget));
}

/**
 * Keeps a file's bytes and logs its workouts. One that is logged already stays as it is.
 * @returns {Promise<{ids: string[], added: number}>}
 */
export const keepFile = (services, { name, bytes, recordings }) =>
  inTurn(services, async () => {
    const logged = await loggedNow(services);
    const index = await readIndex(services);
    const ids = recordings.map(({ id }) => id);
    const fresh = recordings.filter(({ id }) => !logged.has(id));
    const put = await digestAll(services, fresh);

    const keptName = keptNameHolding(index, ids[0]) ?? keptNameFor(name, ids[0]);
    const sports = {
      ...index[keptName]?.sports,
      ...sportsOf(recordings.map((each) => logged.get(each.id) ?? each)),
    };
    await putInIndex(services, keptName, { name, ...index[keptName], sports });
    // Also when they are there already: opening a file again mends a damaged copy.
    await services.keptFiles.write(keptName, bytes);
    await changeLog(services, { put });
    return { ids, added: put.length };
  });

/** Removes one kept workout. A file's bytes go with the last of its workouts. */
export const removeKept = (services, id) =>
  inTurn(services, async () => {
    await mend(services);
    const index = await readIndex(services);
    const keptName = keptNameHolding(index, id);
    if (keptName) {
      const file = index[keptName];
      await putInIndex(services, keptName, { ...file, sports: { ...file.sports, [id]: null } });
      await mend(services);
    } else if ((await loggedNow(services)).get(id)?.kept) {
      await unlog(services, [id]);
    }
  });

/** Makes the index, the bytes and the month rows agree, whichever of them was lost or left behind. */
export const mendKept = (services) => inTurn(services, () => mend(services));

async function mend(services) {
  const logged = await loggedNow(services);
  const index = await readIndex(services);
  const present = new Set((await services.keptFiles.list()).filter(isWorkoutFile));

  for (const keptName of new Set([...Object.keys(index), ...present])) {
    const file = index[keptName];
    const ids = Object.keys(file?.sports ?? {});
    const removed = ids.filter((id) => !file.sports[id] && logged.has(id));
    const wanted = ids.filter((id) => file.sports[id]);
    const missing = wanted.filter((id) => !logged.has(id));

    if (removed.length > 0) await unlog(services, removed);
    if (file && wanted.length === 0) {
      await services.keptFiles.remove(keptName);
      await putInIndex(services, keptName, null);
    } else if (present.has(keptName) && (!file || missing.length > 0)) {
      await restore(services, keptName, file, logged);
    }
  }
}

/** Rebuilds a file's entry in the index, or its workouts, from its bytes. */
async function restore(services, keptName, file, logged) {
  // Bytes that cannot be read are left as they are, and tried again on the next opening.
  const read = await readKeptFile(services, keptName, file?.name ?? keptName).catch(() => null);
  if (!read) return;
  const recordings = read
    .filter(({ id }) => !file || file.sports[id])
    .map((each) => withSport(each, file?.sports[each.id] ?? logged.get(each.id)?.sport ?? 'other'));
  if (!file) await putInIndex(services, keptName, { name: keptName, sports: sportsOf(recordings) });
  const missing = recordings.filter(({ id }) => !logged.has(id));
  await changeLog(services, { put: await digestAll(services, missing) });
}
