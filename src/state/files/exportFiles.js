import { wallClock } from '@/domain/measures';
import { currentFormat, t } from '@/locale/i18n';
import { SourceBusy } from '@/sources/contracts';
import { FileError } from '@/sources/files/FileError';
import { ShareError } from '@/sources/files/device/ShareError';
import { StorageError } from '@/storage/StorageError';
import { IncompleteReadError } from '../workouts/readRecording';
import { getLogbookStore } from '../workouts/logbook';
import { yieldToUi } from '@/lib/scheduling';
import { getNoticeStore } from '../notices';
import { defineSlice } from '../slice';

/** @typedef {{name: string, bytes: Uint8Array, mimeType: string}} ExportedFile */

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
  return error instanceof FileError || error instanceof StorageError ? 'keptUnreadable' : 'unreadable';
}

/** Exporting one workout as TCX, or all kept ones as TCX files in a ZIP. */
export const [getExportStore, useExportStore] = defineSlice((services, set, get) => {
  const logbook = () => getLogbookStore(services).getState();
  const notices = getNoticeStore(services).getState();
  let isBusy = false;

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

  async function tcxFileOf(id) {
    const recording = await logbook().readRecording(id);
    const { writeTcx } = await import('@/domain/tcx/writeTcx');
    const bytes = new TextEncoder().encode(writeTcx(recording, { unitM: currentFormat().unitM }));
    return { name: `${nameExport(recording)}.tcx`, bytes, mimeType: 'application/vnd.garmin.tcx+xml' };
  }

  const share = async (file) => (await import('@/sources/files/device/shareFile')).shareFile(file);

  async function pack(entries) {
    const { startZips } = await import('@/sources/files/archive/zip');
    const zips = startZips();
    const unread = [];
    set({ visible: true, done: 0, total: entries.length, unread, archives: null, problem: null });
    for (const entry of entries) {
      await yieldToUi();
      if (!get().visible) return;
      await tcxFileOf(entry.id).then(zips.add, () => unread.push(entry));
      set({ done: get().done + 1 });
    }
    const name = `running-log-${writeStamp(services.now()).slice(0, 10)}`;
    const archives = zips.finish().map((bytes, index, all) => ({
      name: all.length === 1 ? `${name}.zip` : `${name}-${index + 1}.zip`,
      bytes,
      mimeType: 'application/zip',
    }));
    if (get().visible) set({ archives, unread: [...unread] });
  }

  return {
    /** These tell how exporting all kept workouts goes. */
    visible: false,
    done: 0,
    total: 0,
    /** @type {import('@/storage/workoutTable').StoredWorkout[]} Those that could not be read, and are left out */
    unread: [],
    /** @type {ExportedFile[] | null} Null until they are packed */
    archives: null,
    problem: null,

    exportWorkout: (id) => attempt(async () => share(await tcxFileOf(id))),

    exportAllKept: () =>
      attempt(async () => {
        const kept = await logbook().listKept();
        if (kept.length === 0) notices.show({ text: t('files:noneKept') });
        else if (kept.length === 1) await share(await tcxFileOf(kept[0].id));
        else await pack(kept);
      }),

    shareArchive(archive) {
      set({ problem: null });
      return attempt(() => share(archive));
    },

    close: () => set({ visible: false, archives: null }),
  };
});
