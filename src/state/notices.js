import { t } from '@/locale/i18n';
import { StorageError } from '@/storage/StorageError';
import { defineSlice } from './slice';

/** @typedef {{text: string, action?: {label: string, onPress: () => void}}} Notice */

/** The one short message at the foot of the screen. */
export const [getNoticeStore, useNotices] = defineSlice((services, set) => ({
  /** @type {Notice | null} */
  current: null,
  show: (notice) => set({ current: notice }),
  dismiss: () => set({ current: null }),
  showError: (error) => set({ current: { text: describeError(error) } }),
}));

/** Says what went wrong with storage, and what the user can do. */
export const describeError = (error) =>
  error instanceof StorageError ? t(`common:storage.${error.code}`) : t('common:unexpected');
