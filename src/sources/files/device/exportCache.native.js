import { Directory, File, Paths } from 'expo-file-system';

/** How long the app that was handed an export may still be reading it. */
const HAND_OVER_MS = 10 * 60_000;
/** Version 1.0.0 wrote its exports to the cache's root, which other libraries use too. */
const LOOSE_EXPORT = /^(\d{4}-\d\d-\d\d-\d{4}-.+\.tcx|running-log-[\d-]+\.zip)$/;

let hasSweptAtLaunch = false;

/** Deletes what it can. The rest is left to the next sweep. */
function deleteFiles(folderName, shouldDelete) {
  attempt(() => {
    for (const file of new Directory(Paths.cache, folderName).list()) {
      attempt(() => file instanceof File && shouldDelete(file) && file.delete());
    }
  });
}

function attempt(job) {
  try {
    job();
  } catch {
    // A folder that is absent or a file that is locked must not stop a launch, an export or a removal.
  }
}

/** Removes exported files, which hold GPS tracks. `spareRecent` leaves those just handed over. Never rejects. */
export async function sweepExports({ spareRecent = false } = {}) {
  const isDue = (file) => !spareRecent || Math.abs(Date.now() - file.lastModified) > HAND_OVER_MS;
  deleteFiles('exports', isDue);
  deleteFiles('', (file) => LOOSE_EXPORT.test(file.name) && isDue(file));
}

/** Also removes the picker's copies that a killed app left. Only once, since later ones may be in use. */
export async function sweepAtLaunch() {
  if (hasSweptAtLaunch) return;
  hasSweptAtLaunch = true;
  deleteFiles('DocumentPicker', () => true);
  await sweepExports({ spareRecent: true });
}

export function createExportFile(name) {
  const file = new File(Paths.cache, 'exports', name);
  file.create({ intermediates: true, overwrite: true });
  return file;
}
