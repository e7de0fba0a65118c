import { FileError, MAX_ARCHIVE_BYTES, MAX_ARCHIVE_ENTRIES, skipIfRefused } from '../FileError';
import { createInnerZipOpener } from './innerZips';
import { MANIFEST_NAME } from './manifestName';
import { readDirectory, readEntry } from './readZip';
import { readStravaActivities } from './stravaActivities';

const MAX_ZIP_DEPTH = 2;
const STRAVA_LIST = 'activities.csv';
// macOS adds a hidden `._` twin of each file.
const WORKOUT_FILE = /(^|\/)[^./][^/]*\.(tcx|gpx|fit)(\.gz)?$/i;
const ZIP_FILE = /(^|\/)[^./][^/]*\.zip$/i;
const APPLE_HEALTH_FILE = /(^|\/)(apple_health_export\/|export_cda\.xml$)/;

const getName = (path) => path.slice(path.lastIndexOf('/') + 1);

/** A folder that was unpacked and packed again has its files a level down, so they are found from a known one. */
function findBeside(entries, name) {
  const entry = entries.find(({ path }) => getName(path) === name);
  return entry && { entry, folder: entry.path.slice(0, -name.length) };
}

/** In the order of their bytes, which is the quick one. */
async function listEntries(zip, listing) {
  const entries = [];
  for await (const entry of readDirectory(zip)) {
    if (++listing.entryCount > MAX_ARCHIVE_ENTRIES) throw new FileError('archiveTooLarge');
    if (APPLE_HEALTH_FILE.test(entry.path)) throw new FileError('appleHealth');
    entries.push(entry);
    await listing.pause();
  }
  return entries.sort((a, b) => a.offset - b.offset);
}

/** What Strava says of each file, by its path. A row without one is skipped. */
async function readRemarks(entries, { skipped, pause }) {
  const remarks = new Map();
  const list = findBeside(entries, STRAVA_LIST);
  const bytes = list && (await skipIfRefused(skipped, STRAVA_LIST, () => readEntry(list.entry, pause)));
  if (!bytes) return remarks;
  const paths = new Set(entries.map(({ path }) => path));
  for (const { path, id, ...said } of readStravaActivities(bytes)) {
    if (path && paths.has(list.folder + path)) remarks.set(list.folder + path, said);
    else skipped.push({ name: said.title ?? id, code: 'noFile' });
  }
  return remarks;
}

async function listInnerZip(entry, depth, listing) {
  if (depth > MAX_ZIP_DEPTH) throw new FileError('zipTooDeep');
  listing.openers[depth] ??= createInnerZipOpener(listing.pause);
  return listEntries(listing.openers[depth](entry), listing);
}

async function addWorkoutFiles(entries, depth, listing) {
  const remarks = await readRemarks(entries, listing);
  for (const entry of entries.filter(({ path }) => WORKOUT_FILE.test(path) || ZIP_FILE.test(path))) {
    const name = getName(entry.path);
    listing.byteCount += entry.size;
    if (listing.byteCount > MAX_ARCHIVE_BYTES || listing.entryCount > MAX_ARCHIVE_ENTRIES)
      throw new FileError('archiveTooLarge');
    if (WORKOUT_FILE.test(name)) {
      listing.files.push({ name, read: () => readEntry(entry, listing.pause), ...remarks.get(entry.path) });
    } else {
      const inner = await skipIfRefused(listing.skipped, name, () => listInnerZip(entry, depth + 1, listing));
      if (inner) await addWorkoutFiles(inner, depth + 1, listing);
    }
  }
}

/**
 * Finds the workout files in a ZIP by their names, so that photos and the like are never read.
 * @param {import('./byteSource').ByteSource} zip
 * @returns {Promise<import('./listContents').Contents>}
 */
export async function listArchive(zip, pause) {
  const listing = { files: [], skipped: [], entryCount: 0, byteCount: 0, openers: [], pause };
  const entries = await listEntries(zip, listing);

  const manifest = findBeside(entries, MANIFEST_NAME);
  if (manifest) {
    const files = entries
      .filter(({ path }) => path.startsWith(manifest.folder))
      .map((entry) => ({
        name: entry.path.slice(manifest.folder.length),
        read: () => readEntry(entry, pause),
      }));
    return { kind: 'backup', files, skipped: [] };
  }

  await addWorkoutFiles(entries, 0, listing);
  const { files, skipped } = listing;
  if (files.length + skipped.length === 0) throw new FileError('noWorkouts');
  return { kind: 'archive', files, skipped };
}
