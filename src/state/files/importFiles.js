import { t } from '@/locale/i18n';
import { pickFiles } from '@/sources/files/device/pickFiles';
import { getNoticeStore } from '../notices';
import { defineSlice } from '../slice';
import { createTimeLeftEstimator } from './import/timeLeft';

/** @typedef {import('./import/importResult').ImportResult} ImportResult */

const NO_PROGRESS = { done: 0, total: 0, name: '', secondsLeft: null };

/**
 * The one sentence that says it all, or null if the result needs the sheet.
 * @param {ImportResult} result
 */
function summariseResult({ added, copies, known, passedOver, skipped, hasRestored, wasStopped, error }) {
  if (passedOver > 0 || skipped.length > 0 || hasRestored || wasStopped || error) return null;
  if (copies + known === 0) return t('files:added', { count: added });
  if (added + known === 0) return t('files:copies', { count: copies });
  return added + copies === 0 ? t('files:known', { count: known }) : null;
}

/** Opening workout files, archives and backups, from the picker to the page. */
export const [getImportStore, useImportStore] = defineSlice((services, set, get) => {
  const notices = getNoticeStore(services).getState();
  /** The import that is running. */
  let round = null;

  function show() {
    // A question that was closed has been answered, so it is not shown again.
    set({ visible: true, ...(round?.skipsQuestions && { step: 'opening' }) });
  }

  async function ask(question) {
    if (round.skipsQuestions) return null;
    set({ visible: true, step: 'asking', question });
    const answer = await new Promise((resolve) => (round.answer = resolve));
    if (!round.skipsQuestions) set({ step: 'opening' });
    return answer;
  }

  /** @param {ImportResult} result */
  function finish(result) {
    const { added, copies, known, skipped, newest } = result;
    // Someone who has put the sheet away is busy elsewhere.
    const isWatching = get().visible || round.skipsQuestions;
    if (newest && isWatching) set({ opened: { id: newest.id } });
    if (round.noticeId) notices.dismiss(round.noticeId);

    // Closing the question about a single file is the user's own choice, and needs no message.
    if (round.skipsQuestions && added + copies + known === 0 && skipped.length === 1) return;
    const text = summariseResult(result);
    if (!text) return set({ visible: true, step: 'result', result });
    set({ visible: false });
    if (added !== 1 || !isWatching) notices.show({ text });
  }

  async function openAll(pickedFiles) {
    set({ visible: true, step: 'opening', progress: NO_PROGRESS, isStopping: false });
    const { runImport } = await import('./import/runImport');
    const estimate = createTimeLeftEstimator();
    const onProgress = (progress) =>
      set({ progress: { ...progress, secondsLeft: estimate(progress.done, progress.total) } });
    finish(await runImport(services, pickedFiles, { onProgress, ask, isStopped: () => get().isStopping }));
  }

  return {
    visible: false,
    /** @type {'opening' | 'asking' | 'result'} */
    step: 'opening',
    progress: NO_PROGRESS,
    isStopping: false,
    /** @type {import('./import/answers').Question | null} */
    question: null,
    /** @type {ImportResult | null} */
    result: null,
    /** @type {{id: string} | null} The workout to go to; a new object each time */
    opened: null,

    /** While an import runs, this shows its progress again. */
    async pick() {
      if (round) return show();
      const pickedFiles = await pickFiles().catch(() => notices.show({ text: t('files:pickerFailed') }));
      if (!pickedFiles?.length || round) return;
      round = {};
      try {
        await openAll(pickedFiles);
      } catch (error) {
        set({ visible: false });
        notices.showError(error);
      } finally {
        round = null;
        pickedFiles.forEach((picked) => picked.release());
      }
    },

    /** A sport or a start. Null skips the files that it was asked for. */
    answer: (value) => round?.answer(value),

    /** What was opened stays. */
    stop: () => set({ isStopping: true }),

    /** Puts the sheet away, and the import goes on. Closing a question skips the files that still need an answer. */
    close() {
      set({ visible: false });
      if (!round) return;
      if (get().step === 'asking') {
        round.skipsQuestions = true;
        round.answer(null);
      } else {
        notices.show({ text: t('files:goingOn'), action: { label: t('files:show'), onPress: show } });
        round.noticeId = getNoticeStore(services).getState().current.id;
      }
    },
  };
});
