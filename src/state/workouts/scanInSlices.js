import { createTimeSlicer } from '@/lib/scheduling';

/** Workouts between two looks at the clock. */
const BATCH = 200;

/**
 * Runs a scan without holding up the UI, however long the log is.
 * @param {import('@/domain/log/scan').LogScan<unknown>} scan
 * @param {() => boolean} [isWanted] Once this is false, it stops and gives null
 */
export async function scanInSlices(scan, entries, isWanted = () => true) {
  const pause = createTimeSlicer();
  for (let index = 0; index < entries.length; index++) {
    if (index > 0 && index % BATCH === 0) {
      await pause();
      if (!isWanted()) return null;
    }
    scan.add(entries[index]);
  }
  return scan.finish();
}
