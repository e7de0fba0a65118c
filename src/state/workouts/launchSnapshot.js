import { EMPTY_HEAD, logbookRows } from '@/storage/logbookRows';
import { packWorkout } from '@/storage/packedWorkout';
import { unpackLogged } from './summarise';
import { getDetailStore } from '../detail/detailStore';
import { sameJson } from '@/lib/sameJson';

const NEWEST = 3;
/** Keeps the launch read under 32 KB. A larger page comes from the page cache, a moment later. */
const LARGEST_PAGE_BYTES = 22_000;

/** What a launch shows first: one small row, however long the log is. Null on the first launch. */
export async function readLaunchSnapshot(services, entryOf) {
  const opening = (await logbookRows(services.storage).head.read())?.opening;
  if (!opening) return null;
  const entries = opening.newest.map(({ workout, ...marks }) => entryOf(unpackLogged(workout), marks));
  if (opening.firstPage) getDetailStore(services).getState().hold(entries[0].id, opening.firstPage);
  return { access: opening.access, hasKept: opening.hasKept, entries };
}

/**
 * Stores what the next launch shows first, and the records.
 * @param {() => object} current Gives the logbook's state, which may change while the first page loads
 */
export async function saveLaunchSnapshot(services, current) {
  const rows = logbookRows(services.storage);
  const pages = getDetailStore(services).getState();

  function withOpening(stored) {
    const { access, hasKept, entries } = current();
    const page = entries.length > 0 ? pages.peek(entries[0]) : null;
    const opening = {
      access,
      hasKept,
      newest: entries.slice(0, NEWEST).map((entry) => ({
        workout: packWorkout(entry),
        favourite: entry.favourite,
        leftOut: entry.leftOut,
        medals: entry.medals,
      })),
      firstPage: JSON.stringify(page).length <= LARGEST_PAGE_BYTES ? page : null,
    };
    return sameJson(opening, stored?.opening) ? stored : { ...EMPTY_HEAD, ...stored, opening };
  }

  await rows.head.update(withOpening);
  await rows.records.update((stored) => (sameJson(stored, current().records) ? stored : current().records));
  const [first] = current().entries;
  if (first && !first.unread && !pages.peek(first)) {
    await pages.load(first);
    await rows.head.update(withOpening);
  }
}

export const readRecords = ({ storage }) => logbookRows(storage).records.read();
