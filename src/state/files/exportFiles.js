import { wallClock } from '@/domain/measures';
import { yieldToUi } from '@/lib/scheduling';
import { currentFormat, t } from '@/locale/i18n';
import { SourceBusy } from '@/sources/contracts';
import { ShareError } from '@/sources/files/device/ShareError';
import { FileError } from '@/sources/files/FileError';
import { StorageError } from '@/storage/StorageError';
import { getBackupStatusStore } from '../backup/backupStatus';
import { getNoticeStore } from '../notices';
import { defineSlice } from '../slice';
import { standsFor } from '../workouts/entries';
import { getLogbookStore } from '../workouts/logbook';
import { IncompleteReadError } from '../workouts/readRecording';

/**
 * @typedef {import('@/storage/workoutTable').StoredWorkout} StoredWorkout
 * @typedef {object} PackEntry One file of a ZIP, read when its turn comes.
 * @property {() => Promise<{name: string, bytes: Uint8Array}>} read
 * @property {StoredWorkout[]} [workouts] If it cannot be read, these are left out. Without any, the ZIP fails
 */

/** 2026-05-10-0912, by the clock where the workout was. */
const writeStamp = (instant, utcOffsetMin) =>
  wallClock(instant, utcOffsetMin).toISOString().slice(0, 16).replace('T', '-').replace(':', '');

/** A name holds no text of the user's, so it is safe on every system. */
const nameExport = ({ start, utcOffsetMin, sport }) =>
  `${writeStamp(start, utcOffsetMin)}-${t(`common:workout.${sport}`).toLowerCase().replaceAll(' ', '-')}`;

function getFailureCause(error) {
  if (error instanceof ShareError) return error.code;
  if (error instanceof SourceBusy) return 'busy';
  if (error instanceof IncompleteReadError) return 'incomplete';
  if (error instanceof FileError && error.code === 'tooLarge') return 'tooLong';
  return error instanceof FileError || error instanceof StorageError ? 'keptUnreadable' : 'unreadable';
}

const loadSharing = () => import('@/sources/files/device/shareFile');

/** What goes out: one workout as TCX, all kept ones as TCX files in a ZIP, and a backup. */
export const [getExportStore, useExportStore] = defineSlice((services, set, get) => {
  const logbook = () => getLogbookStore(services).getState();
  const notices = getNoticeStore(services).getState();
  let isBusy = false;
  let packed = null;

  /** One export at a time: a second tap must not open a second share sheet. */
  async function attempt(job) {
    if (isBusy) return;
    isBusy = true;
    try {
      await job();
    } catch (error) {
      const problem = t(`files:exportFailed.${getFailureCause(error)}`);
      // A notice would lie hidden behind the sheet.
      if (get().visible) set({ problem });
      else notices.show({ text: problem });
    } finally {
      isBusy = false;
    }
  }

  async function buildTcxFile(id) {
    const recording = await logbook().readRecording(id);
    const title = logbook().entries.find((entry) => standsFor(entry, id))?.title || recording.title;
    const { encodeTcx } = await import('@/sources/files/encodeTcx');
    const bytes = await encodeTcx({ ...recording, title }, { unitM: currentFormat().unitM });
    return { name: `${nameExport(recording)}.tcx`, bytes, mimeType: 'application/vnd.garmin.tcx+xml' };
  }

  const shareTcx = async (id) => (await loadSharing()).shareFile(await buildTcxFile(id));

  /** @returns {Promise<StoredWorkout[] | null>} Those that were packed; null if the user closed the sheet */
  async function writeZip(file, entries) {
    const zip = (await import('@/sources/files/archive/packing')).createZip(file.append);
    const included = [];
    for (const { read, workouts } of entries) {
      await yieldToUi();
      if (!get().visible) return null;
      const entry = await read().catch((error) => {
        if (!workouts) throw error;
        set({ unread: [...get().unread, ...workouts] });
      });
      if (entry) await zip.add(entry);
      if (entry && workouts) included.push(...workouts);
      set({ done: get().done + 1 });
    }
    zip.finish();
    return included;
  }

  /** @param {() => Promise<PackEntry[]>} listEntries */
  async function pack(kind, listEntries) {
    set({ visible: true, kind, done: 0, total: 0, unread: [], packedCount: null, problem: null });
    const entries = await listEntries();
    set({ total: entries.length });
    const day = writeStamp(services.now()).slice(0, 10);
    const name = `running-log-${kind === 'backup' ? 'backup-' : ''}${day}.zip`;
    const file = await (await loadSharing()).createOutgoingFile({ name, mimeType: 'application/zip' });
    let workouts = null;
    try {
      workouts = await writeZip(file, entries);
    } finally {
      if (!workouts) file.discard();
    }
    packed = { file, workouts };
    if (workouts) set({ packedCount: workouts.length });
  }

  return {
    /** These tell how the packing of a ZIP goes. */
    visible: false,
    /** @type {'tcx' | 'backup'} */
    kind: 'tcx',
    done: 0,
    total: 0,
    /** @type {StoredWorkout[]} Those that could not be read, and are left out */
    unread: [],
    /** @type {number | null} The workouts in the ZIP; null until it is whole */
    packedCount: null,
    problem: null,

    exportWorkout: (id) => attempt(() => shareTcx(id)),

    exportAllKept: () =>
      attempt(async () => {
        const kept = await logbook().listKept();
        const toEntry = (workout) => ({ workouts: [workout], read: () => buildTcxFile(workout.id) });
        if (kept.length === 0) notices.show({ text: t('files:noneKept') });
        else if (kept.length === 1) await shareTcx(kept[0].id);
        else await pack('tcx', async () => kept.map(toEntry));
      }),

    saveBackup: () =>
      attempt(() => pack('backup', async () => (await import('../backup/writeBackup')).listBackup(services))),

    shareZip: () =>
      attempt(async () => {
        set({ problem: null });
        await packed.file.share();
        if (get().kind !== 'backup') return;
        const sourceIds = packed.workouts.map(({ sourceId }) => sourceId);
        await getBackupStatusStore(services).getState().markBackedUp(sourceIds);
      }),

    close: () => set({ visible: false }),
  };
});
