import { sameJson } from '@/lib/sameJson';
import { EMPTY_HEAD, logbookRows } from '@/storage/logbookRows';
import { packWorkouts, unpackWorkouts } from '@/storage/workoutTable';
import { getDetailStore } from '../detail/detailStore';
import { pickMarks } from './entries';

const NEWEST = 3;
/** Keeps the launch read under 32 KB. A larger detail comes from the cache, a moment later. */
const LARGEST_DETAIL_BYTES = 22_000;

/** What a launch shows first: one small row, however long the log is. Null on the first launch. */
export async function readLaunchSnapshot(services, buildEntry) {
  const snapshot = (await logbookRows(services.storage).head.read())?.snapshot;
  if (!snapshot) return null;
  const { access, hasKept, newest, marks, firstDetail } = snapshot;
  const entries = unpackWorkouts(newest).map((workout, index) => buildEntry(workout, marks[index]));
  if (firstDetail) getDetailStore(services).getState().hold(entries[0].id, firstDetail);
  return { access, hasKept, entries };
}

/**
 * Stores what the next launch shows first, and the records.
 * @param {() => object} getLogbook Gives the logbook's state, which may change while the first detail loads
 */
export async function saveLaunchSnapshot(services, getLogbook) {
  const rows = logbookRows(services.storage);
  const details = getDetailStore(services).getState();

  function withSnapshot(stored) {
    const { access, hasKept, entries } = getLogbook();
    const newest = entries.slice(0, NEWEST);
    const detail = newest.length > 0 ? details.peek(newest[0]) : null;
    const snapshot = {
      access,
      hasKept,
      newest: packWorkouts(newest.map((entry) => ({ ...entry, title: entry.sourceTitle }))),
      marks: newest.map(pickMarks),
      firstDetail: JSON.stringify(detail).length <= LARGEST_DETAIL_BYTES ? detail : null,
    };
    return sameJson(snapshot, stored?.snapshot) ? stored : { ...EMPTY_HEAD, ...stored, snapshot };
  }

  await rows.head.update(withSnapshot);
  await rows.records.update((stored) => {
    const { records } = getLogbook();
    return sameJson(stored, records) ? stored : records;
  });
  const [first] = getLogbook().entries;
  if (first && !first.unread && !details.peek(first)) {
    await details.load(first);
    await rows.head.update(withSnapshot);
  }
}

export const readRecords = ({ storage }) => logbookRows(storage).records.read();
