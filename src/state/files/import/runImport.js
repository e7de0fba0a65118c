import { createTimeSlicer, yieldToUi } from '@/lib/scheduling';
import { listContents } from '@/sources/files/archive/listContents';
import { FileError } from '@/sources/files/FileError';
import { StorageError } from '@/storage/StorageError';
import { getWorkoutWriter } from '../../workouts/workoutWriter';
import { createAnswers } from './answers';
import { createFileBatch } from './fileBatch';
import { createKeptFinder } from './findKept';
import { countWorkouts, createImportResult } from './importResult';
import { restoreBackup } from './restoreBackup';

const NEVER_WORKOUTS = ['route', 'noTimes', 'planned', 'deviceData'];

class Stopped extends Error {}

/** A bad file costs only itself. Only Stop and storage end the whole. */
async function attempt(result, { name, isInArchive }, job) {
  try {
    await job();
  } catch (error) {
    if (error instanceof Stopped || error instanceof StorageError) throw error;
    const code = error instanceof FileError ? error.code : 'failed';
    if (isInArchive && NEVER_WORKOUTS.includes(code)) result.passedOver++;
    else result.skipped.push({ name, code });
  }
}

async function restore(services, { files }, { result, onProgress, isStopped }) {
  const onFile = (done, total) => onProgress({ done, total, name: '' });
  await restoreBackup(services, { entries: files }, { result, isStopped, onProgress: onFile });
  result.hasRestored = true;
}

/** Lists every picked file first, so that the count is known from the start. Backups are restored on the way. */
async function listWorkoutFiles(services, pickedFiles, job) {
  const { result, pause, onProgress } = job;
  const lists = [];
  for (const picked of pickedFiles) {
    onProgress({ done: 0, total: 0, name: picked.name });
    await attempt(result, picked, async () => {
      const contents = await listContents(picked, pause).finally(pause);
      if (contents.kind === 'backup') return restore(services, contents, job);
      contents.skipped.forEach((file) => result.skipped.push(file));
      lists.push(contents.files.map((file) => ({ ...file, isInArchive: contents.kind === 'archive' })));
    });
  }
  return lists.flat();
}

async function openWorkoutFiles(services, files, { result, pause, onProgress, ask }) {
  const { readWorkoutFile } = await import('@/sources/files/readWorkoutFile');
  const stored = await getWorkoutWriter(services).getState().reload();
  const findKept = await createKeptFinder(services, stored);
  const answers = createAnswers(stored);
  const batch = createFileBatch(services, result);
  const waiting = [];

  async function open(file) {
    const { name, title, note } = file;
    const bytes = await file.read();
    const known = file.isInArchive && (await findKept(bytes));
    if (known) return countWorkouts(result, known);
    const recordings = await readWorkoutFile({ name, bytes });
    const open = answers.listOpen(file, recordings);
    if (open.length > 0) waiting.push({ file, open });
    else await batch.add({ name, bytes, title, note, recordings: answers.apply(file, recordings) });
  }

  async function openEach(items, openOne) {
    for (const [done, item] of items.entries()) {
      onProgress({ done, total: items.length, name: item.file.name });
      await pause();
      await attempt(result, item.file, () => openOne(item));
    }
  }

  try {
    await openEach(
      files.map((file) => ({ file })),
      ({ file }) => open(file),
    );
    await batch.flush();
    await pause();
    await answers.collect(waiting, ask);
    await openEach(waiting.splice(0), (item) => {
      answers.refuseIfOpen(item.file, item.open);
      return open(item.file);
    });
  } finally {
    await batch.flush();
  }
}

/**
 * Brings picked files, archives and backups into the log. It never rejects, and what was kept before an early end stays.
 * @param {import('@/sources/files/device/pickFiles').PickedFile[]} pickedFiles
 * @param {object} screen
 * @param {(progress: {done: number, total: number, name: string}) => void} screen.onProgress A total of 0 is unknown
 * @param {(question: import('./answers').Question) => Promise<any>} screen.ask
 * @param {() => boolean} screen.isStopped
 * @returns {Promise<import('./importResult').ImportResult>}
 */
export async function runImport(services, pickedFiles, screen) {
  const result = createImportResult();
  const slice = createTimeSlicer();
  async function pause() {
    await slice();
    if (screen.isStopped()) throw new Stopped();
  }

  const job = { ...screen, result, pause };
  try {
    await yieldToUi();
    const files = await listWorkoutFiles(services, pickedFiles, job);
    await pause();
    if (files.length > 0) await openWorkoutFiles(services, files, job);
  } catch (error) {
    if (error instanceof Stopped) result.wasStopped = true;
    else result.error = error;
  }
  return result;
}
