import * as v from 'valibot';
import { FileError, skipIfRefused } from '@/sources/files/FileError';
import { withAnswers } from '@/sources/files/withAnswers';
import { STORAGE_KEYS } from '@/storage/keys';
import { migrateValue, SCHEMA_VERSION } from '@/storage/migrations';
import {
  decodeJson,
  KEPT_FOLDER,
  Manifest,
  MANIFEST_NAME,
  WEATHER_FOLDER,
  WeatherById,
} from '../../backup/backupFormat';
import { getBackupStatusStore } from '../../backup/backupStatus';
import { applyRestoredWeather } from '../../backup/restoredWeather';
import { getPlanStore } from '../../plans/plans';
import { restoreSettings } from '../../settings/settings';
import { getChoiceStore } from '../../workouts/choices';
import { getWorkoutWriter } from '../../workouts/workoutWriter';
import { getSourceIdFromName, isRouteName } from '../keptBytes';
import { listWantedIds } from '../reconcileImports';
import { createFileBatch } from './fileBatch';
import { countWorkouts, createImportResult } from './importResult';

async function parseEntry(entry, parse) {
  const bytes = await entry.read();
  try {
    return parse(decodeJson(bytes));
  } catch (cause) {
    throw cause instanceof FileError ? cause : new FileError('damaged', { cause });
  }
}

function parseManifest({ schema, files, choices, settings, plans }) {
  if (schema > SCHEMA_VERSION) throw new FileError('newerBackup');
  const migrate = (key, value) => migrateValue(key, { schema, value });
  return v.parse(Manifest, {
    schema,
    files: migrate(STORAGE_KEYS.keptIndex(''), files),
    choices: migrate(STORAGE_KEYS.choices, choices),
    settings: migrate(STORAGE_KEYS.settings, settings),
    plans: plans.map((plan) => migrate(STORAGE_KEYS.plan(''), plan)),
  });
}

/** A kept file with the workouts that the user had not removed, and their answers. */
async function readKept(entry, sourceId, file) {
  const bytes = await entry.read();
  const { readWorkoutFile } = await import('@/sources/files/readWorkoutFile');
  const read = await readWorkoutFile({ name: file.name, bytes });
  if (read[0].sourceId !== sourceId) throw new FileError('damaged');
  const answer = (recording) =>
    withAnswers(recording, { sport: file.sports[recording.id], start: file.starts?.[recording.id] });
  const recordings = read.filter(({ id }) => file.sports[id]).map(answer);
  if (recordings.length === 0) throw new FileError('damaged');
  return { name: file.name, bytes, recordings };
}

/** @returns {Promise<string[]>} The files that the log and the backup now both hold */
async function restoreFiles(services, entries, files, { result, attempt, onProgress, isStopped }) {
  const byId = new Map(
    entries.map((entry) => [getSourceIdFromName(entry.name.slice(KEPT_FOLDER.length)), entry]),
  );
  const sourceIds = Object.keys(files).filter((id) => byId.has(id) && listWantedIds(files[id]).length > 0);
  const stored = await getWorkoutWriter(services).getState().reload();
  const restoredIds = [];
  const batch = createFileBatch(services, result, ({ recordings }) =>
    restoredIds.push(recordings[0].sourceId),
  );

  try {
    for (const [done, sourceId] of sourceIds.entries()) {
      if (isStopped()) break;
      onProgress(done, sourceIds.length);
      const file = files[sourceId];
      const wantedIds = listWantedIds(file);
      if (wantedIds.every((id) => stored.has(id))) {
        countWorkouts(
          result,
          wantedIds.map((id) => stored.get(id)),
        );
        restoredIds.push(sourceId);
        continue;
      }
      await attempt(file.name, async () => batch.add(await readKept(byId.get(sourceId), sourceId, file)));
    }
  } finally {
    await batch.flush();
  }
  return restoredIds;
}

/**
 * Merges a backup into the log. What this device already has wins, but for a plan that the backup has a later
 * edit of. So twice is the same as once, and a restore that was cut short is finished by the next.
 * @param {{entries: import('@/sources/files/archive/listContents').ListedFile[]}} archive
 * @param {object} [options] Its `result` is counted up as the restore goes, so that it holds after an early end too
 * @returns {Promise<import('./importResult').ImportResult>}
 */
export async function restoreBackup(
  services,
  { entries },
  { onProgress = () => {}, isStopped = () => false, result = createImportResult() } = {},
) {
  const manifest = await parseEntry(
    entries.find(({ name }) => name === MANIFEST_NAME),
    parseManifest,
  );
  const inFolder = (folder) => entries.filter(({ name }) => name.startsWith(folder) && name !== folder);

  const attempt = (name, job) => skipIfRefused(result.skipped, name, job);

  await restoreSettings(services, manifest.settings);
  for (const plan of manifest.plans) {
    const outcome = await getPlanStore(services).getState().restore(plan);
    if (outcome === 'restored') result.plans++;
    if (outcome === 'invalid') result.skipped.push({ name: String(plan.name), code: 'damaged' });
  }
  for (const entry of inFolder(KEPT_FOLDER)) {
    const name = entry.name.slice(KEPT_FOLDER.length);
    if (isRouteName(name))
      await attempt(name, async () => services.keptFiles.write(name, await entry.read()));
  }

  const job = { result, attempt, onProgress, isStopped };
  const restoredIds = await restoreFiles(services, inFolder(KEPT_FOLDER), manifest.files, job);
  await getChoiceStore(services).getState().restore(manifest.choices);
  const weather = {};
  for (const entry of inFolder(WEATHER_FOLDER)) {
    const parse = (value) => v.parse(WeatherById, value);
    await attempt(entry.name, async () => Object.assign(weather, await parseEntry(entry, parse)));
  }
  await applyRestoredWeather(services, weather);
  await getBackupStatusStore(services).getState().markBackedUp(restoredIds);
  return result;
}
