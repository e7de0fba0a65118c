import { t } from '@/locale/i18n';
import { StorageError } from '@/storage/StorageError';
import { defineSlice } from './slice';

/** @typedef {{text: string, action?: {label: string, onPress: () => void}}} Notice */

/** Equal words are not enough: two plans of one name each need their own Undo. */
const isRepeat = (a, b) => a.text === b.text && a.action?.onPress === b.action?.onPress;

/**
 * The short messages at the foot of the screen, one at a time. The latest shows at once. If it covers one with an
 * action, that one waits and shows again afterwards, so that an Undo is never lost.
 */
export const [getNoticeStore, useNotices] = defineSlice((services, set) => {
  let stack = [];
  let lastId = 0;

  function setStack(notices) {
    stack = notices;
    set({ current: stack.at(-1) ?? null });
  }

  /** @param {Notice} notice */
  function show(notice) {
    const waiting = stack.filter((earlier) => earlier.action && !isRepeat(earlier, notice));
    setStack([...waiting, { ...notice, id: ++lastId }]);
  }

  return {
    /** @type {(Notice & {id: number}) | null} */
    current: null,
    show,
    showError: (error) => show({ text: describeError(error) }),
    /** By id, so that a late timer or tap cannot close the notice that came next. */
    dismiss: (id = stack.at(-1)?.id) => setStack(stack.filter((notice) => notice.id !== id)),
  };
});

/** Says what went wrong with storage, and what the user can do. */
export const describeError = (error) =>
  error instanceof StorageError ? t(`common:storage.${error.code}`) : t('common:unexpected');
