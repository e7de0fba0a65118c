import { t } from '@/locale/i18n';
import { FileError, refuseIfTooLarge } from '@/sources/files/FileError';
import { pickFiles } from '@/sources/files/device/pickFiles';
import { withSport } from '@/sources/files/fileSports';
import { unpack } from '@/sources/files/archive/unpack';
import { describeFileError } from './describeFileError';
import { getWorkoutWriter } from '../workouts/workoutWriter';
import { getLogbookStore } from '../workouts/logbook';
import { yieldToUi } from '@/lib/scheduling';
import { describeError, getNoticeStore } from '../notices';
import { defineSlice } from '../slice';

/**
 * @typedef {object} FileResult
 * @property {string} name
 * @property {number} added Workouts that were new
 * @property {number} copies Duplicates of workouts in the log. With neither, and no problem, it was opened before
 * @property {string} [problem] Why nothing of it was kept
 */

async function readPicked(picked) {
  refuseIfTooLarge(picked.size);
  try {
    return await picked.read();
  } catch (cause) {
    throw new FileError('unreadable', { cause });
  }
}

const describe = (error) => (error instanceof FileError ? describeFileError(error) : describeError(error));

/** Why a file that could be read adds no workout. */
const describeKnownFile = ({ copies }) => (copies > 0 ? t('files:copy') : t('files:openedBefore'));

/** Opening workout files, one after another, from the picker to the page. */
export const [getImportStore, useImportStore] = defineSlice((services, set, get) => {
  const logbook = () => getLogbookStore(services).getState();
  const notices = getNoticeStore(services).getState();
  let isBusy = false;
  /** What one round of opening remembers. */
  let round;

  const note = (result) => set({ results: [...get().results, { added: 0, copies: 0, ...result }] });

  async function askForSport({ start, utcOffsetMin }) {
    if (round.sportForAll || round.isStopped) return round.sportForAll;
    set({ step: 'asking', question: { start, utcOffsetMin } });
    const sport = await new Promise((resolve) => (round.answer = resolve));
    if (!round.isStopped) set({ step: 'opening' });
    return sport;
  }

  /** Each workout with its sport. One that is in the log keeps the answer that it was given then. */
  async function withSports(recordings) {
    const stored = await getWorkoutWriter(services).getState().load();
    const answered = [];
    for (const [index, recording] of recordings.entries()) {
      set({ hasMore: index < recordings.length - 1 || get().results.length < get().total - 1 });
      const sport = recording.sport ?? stored.get(recording.id)?.sport ?? (await askForSport(recording));
      if (!sport) throw new FileError('noSport');
      answered.push(withSport(recording, sport));
    }
    return answered;
  }

  async function openFile({ name, bytes }) {
    set({ name });
    await yieldToUi();
    try {
      const { readWorkoutFile } = await import('@/sources/files/readWorkoutFile');
      const recordings = await withSports(await readWorkoutFile({ name, bytes }));
      const { added, copies } = await logbook().keepFile({ name, bytes, recordings });
      round.opened.push(...recordings.map(({ id, start }) => ({ id, start, isNew: added + copies > 0 })));
      note({ name, added, copies });
    } catch (error) {
      // Closing the question is the user's own choice, and needs no message.
      if (!(round.isStopped && error.code === 'noSport')) note({ name, problem: describe(error) });
    }
  }

  async function openPicked(picked) {
    const { name } = picked;
    set({ name });
    try {
      const { count, files } = await unpack({ name, bytes: await readPicked(picked) });
      set({ total: get().total + count - 1 });
      for (const file of files) {
        if (round.isStopped) break;
        await openFile(file);
      }
    } catch (error) {
      note({ name, problem: describe(error) });
    }
  }

  /** Shows the newest workout. Only a problem or a mixed result needs the sheet to stay. */
  function finish() {
    const [newest] = round.opened.sort((a, b) => b.isNew - a.isNew || b.start - a.start);
    if (newest) set({ opened: { id: newest.id } });

    const { results } = get();
    const added = results.reduce((sum, result) => sum + result.added, 0);
    const needsSheet = results.some(
      (result) =>
        result.problem ||
        (result.added === 0 && results.length > 1) ||
        (result.added > 0 && result.copies > 0),
    );
    set(needsSheet ? { visible: true, step: 'results' } : { visible: false });
    if (needsSheet || results.length === 0) return;
    if (added === 0) notices.show({ text: describeKnownFile(results[0]) });
    else if (added > 1) notices.show({ text: t('files:added', { count: added }) });
  }

  async function openAll(pickedFiles) {
    round = { opened: [], sportForAll: null, isStopped: false };
    set({ visible: true, step: 'opening', total: pickedFiles.length, results: [] });
    for (const picked of pickedFiles) {
      if (!round.isStopped) await openPicked(picked);
      picked.release();
    }
    finish();
  }

  return {
    visible: false,
    /** @type {'opening' | 'asking' | 'results'} */
    step: 'opening',
    /** The file in hand, and how many there are, counting those in ZIPs once they are known. */
    name: '',
    total: 0,
    /** @type {FileResult[]} */
    results: [],
    /** @type {{start: number, utcOffsetMin: number | null} | null} The workout whose sport is asked */
    question: null,
    /** Whether more workouts follow the one in hand. */
    hasMore: false,
    /** @type {{id: string} | null} The workout to go to; a new object each time */
    opened: null,

    async pick() {
      if (isBusy) return;
      const pickedFiles = await pickFiles().catch(() => notices.show({ text: t('files:pickerFailed') }));
      if (!pickedFiles?.length || isBusy) return;
      isBusy = true;
      await openAll(pickedFiles).finally(() => (isBusy = false));
    },

    /** Null skips the file. */
    answerSport(sport, isForAll = false) {
      if (isForAll) round.sportForAll = sport;
      round.answer(sport);
    },

    /** Stops after the file in hand. What was opened stays. */
    close() {
      set({ visible: false });
      round.isStopped = true;
      round.answer?.(null);
    },
  };
});
