import { wallClock } from '@/domain/measures';
import { currentFormat, t } from '@/locale/i18n';
import { SourceBusy } from '@/sources/contracts';
import { FileRefusal } from '@/sources/files/FileRefusal';
import { ShareFault } from '@/sources/files/ShareFault';
import { StorageFault } from '@/storage/StorageFault';
import { logbookOf } from './logbook/logbook';
import { breathe } from './logbook/pacing';
import { noticesOf } from './notices';
import { defineSlice } from './slice';

/** @typedef {{name: string, bytes: Uint8Array, mimeType: string}} ExportedFile */

/** 2026-05-10-0912, by the clock where the workout was. */
const stampOf = (instant, utcOffsetMin) =>
  wallClock(instant, utcOffsetMin).toISOString().slice(0, 16).replace('T', '-').replace(':', '');

/** A name holds no text of the user's, so it is safe on every system. */
const nameOf = ({ start, utcOffsetMin, sport }) =>
  `${stampOf(start, utcOffsetMin)}-${t(`common:workout.${sport}`).toLowerCase().replaceAll(' ', '-')}`;

function causeOf(error) {
  if (error instanceof ShareFault) return error.code;
  if (error instanceof SourceBusy) return 'busy';
  return error instanceof FileRefusal || error instanceof StorageFault ? 'keptUnreadable' : 'unreadable';
}

/** Exporting one workout as TCX, or all kept ones as TCX files in a ZIP. */
export const [exportingOf, useExporting] = defineSlice((services, set, get) => {
  const logbook = () => logbookOf(services).getState();
  const notices = noticesOf(services).getState();
  let isBusy = false;

  /** One export at a time: a second tap must not open a second share sheet. */
  async function attempt(job) {
    if (isBusy) return;
    isBusy = true;
    try {
      await job();
    } catch (error) {
      const problem = t(`files:exportFailed.${causeOf(error)}`);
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
    return { name: `${nameOf(recording)}.tcx`, bytes, mimeType: 'application/vnd.garmin.tcx+xml' };
  }

  const share = async (file) => (await import('@/sources/files/shareFile')).shareFile(file);

  async function pack(entries) {
    const { startZips } = await import('@/sources/files/zip');
    const zips = startZips();
    const unread = [];
    set({ visible: true, done: 0, total: entries.length, unread, archives: null, problem: null });
    for (const entry of entries) {
      await breathe();
      if (!get().visible) return;
      await tcxFileOf(entry.id).then(zips.add, () => unread.push(entry));
      set({ done: get().done + 1 });
    }
    const name = `running-log-${stampOf(services.now()).slice(0, 10)}`;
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
    /** @type {import('@/storage/packedWorkout').LoggedWorkout[]} Those that could not be read, and are left out */
    unread: [],
    /** @type {ExportedFile[] | null} Null until they are packed */
    archives: null,
    problem: null,

    exportWorkout: (id) => attempt(async () => share(await tcxFileOf(id))),

    exportAllKept: () =>
      attempt(async () => {
        const kept = await logbook().allKept();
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
