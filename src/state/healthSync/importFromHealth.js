import { MOST_APART_MS } from '@/domain/records/duplicates';
import { createTimeSlicer, yieldToUi } from '@/lib/scheduling';
import { withTimeout } from '@/lib/withTimeout';
import { getDetailStore } from '../detail/detailStore';
import { removeKeptRoute } from '../files/keptBytes';
import { changedWorkouts } from '../workouts/mergeWorkouts';
import { readFromHealth } from '../workouts/readRecording';
import { summarise, summariseUnread } from '../workouts/summarise';
import { isListedAs, parseHeader, withKnownTotals } from '../workouts/workoutHeader';
import { getWorkoutWriter } from '../workouts/workoutWriter';
import { findMissingIds } from './missingWorkouts';
import { recheckRecent, rethrowIfBusy } from './recheckWorkouts';

const SAVE_EVERY_MS = 500;

/** Another tab has moved the cursor, and carries on from there. */
class Overtaken extends Error {}

/**
 * Brings the log level with the health store. Killed at any point, it carries on from its last save.
 * @param {(done: number) => void} onProgress Told how many workouts are read, while more are to come
 */
export async function importFromHealth(services, onProgress) {
  const writer = getWorkoutWriter(services).getState();
  let bookmark = await writer.readBookmark();
  const storedBefore = await writer.load();
  const pause = createTimeSlicer();
  let done = 0;
  let savedAt = -Infinity;

  async function save(read, deletedIds, next) {
    const removedIds = await writer.saveImport({ read, deletedIds, from: bookmark.cursor, bookmark: next });
    if (!removedIds) throw new Overtaken();
    bookmark = next;
    savedAt = performance.now();
    for (const id of removedIds) {
      await Promise.all([getDetailStore(services).getState().forget(id), removeKeptRoute(services, id)]);
    }
  }

  async function readOne(header) {
    try {
      const { workout, analysis } = summarise(await readFromHealth(services, header), false);
      // A short read must not replace the detail that is cached.
      if (savedAt === -Infinity && changedWorkouts([workout], storedBefore)[0]?.stamp === workout.stamp) {
        getDetailStore(services).getState().add(workout, analysis);
      }
      return workout;
    } catch (error) {
      rethrowIfBusy(error);
      return summariseUnread(header);
    }
  }

  /** Reads a batch's workouts, saving as it goes, and gives those that are not saved yet. */
  async function readAll(headers, accessKey) {
    let unsaved = [];
    const saveSoFar = () => save(unsaved, [], { ...bookmark, lastSavedId: unsaved.at(-1).id, accessKey });
    for (const [index, header] of headers.entries()) {
      const workout = await readOne(header).catch(async (busy) => {
        if (unsaved.length > 0) await saveSoFar();
        throw busy;
      });
      unsaved.push(workout);
      done++;
      // Possible duplicates are saved together, so that a copy does not show before its original.
      const isApart = header.start - headers[index + 1]?.start > MOST_APART_MS;
      if (isApart && performance.now() - savedAt > SAVE_EVERY_MS) {
        await saveSoFar();
        unsaved = [];
        onProgress(done);
        await yieldToUi();
      }
      await pause();
    }
    return unsaved;
  }

  async function readChanges() {
    for (let cursor = bookmark.cursor, hasMore = true; hasMore;) {
      const batch = await withTimeout(services.health.listWorkouts(cursor));
      const stored = await writer.load();
      const unsaved = await readAll(headersToRead(batch, bookmark, stored), batch.accessKey);
      // An empty first read is also how a refusal looks. Its cursor would skip all that is allowed later.
      if (bookmark.cursor !== null || batch.workouts.length > 0) {
        const missingIds = findMissingIds(bookmark.missingIds ?? [], batch, stored);
        await save(unsaved, batch.hasMore ? batch.deletedIds : [...batch.deletedIds, ...missingIds], {
          cursor: batch.cursor,
          missingIds: batch.hasMore && missingIds.length > 0 ? missingIds : undefined,
        });
      }
      hasMore = batch.hasMore && batch.cursor !== cursor;
      cursor = batch.cursor;
      if (hasMore) onProgress(done);
      await pause();
    }
  }

  try {
    await readChanges();
  } catch (error) {
    if (error instanceof Overtaken) return;
    throw error;
  }
  await recheckRecent(services, [...storedBefore.values()]);
}

/** Each once, newest first, without those that an interrupted import has already saved from this batch. */
function headersToRead({ workouts, deletedIds, accessKey }, bookmark, stored) {
  const byId = new Map(workouts.map(parseHeader).flatMap((header) => (header ? [[header.id, header]] : [])));
  deletedIds.forEach((id) => byId.delete(id));
  const headers = [...byId.values()]
    .map((header) => withKnownTotals(header, stored.get(header.id)))
    .sort((a, b) => b.start - a.start);
  // What was saved under other permissions is read again.
  const reached =
    accessKey === bookmark.accessKey ? headers.findIndex(({ id }) => id === bookmark.lastSavedId) : -1;
  return headers.filter(
    (header, index) =>
      index > reached || !stored.has(header.id) || !isListedAs(stored.get(header.id), header),
  );
}
