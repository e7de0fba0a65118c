import { t } from '@/locale/i18n';
import { StorageFault } from '@/storage/StorageFault';
import { defineSlice } from './slice';

/** @typedef {{text: string, action?: {label: string, onPress: () => void}}} Notice */

/** The one short message at the foot of the screen. */
export const [noticesOf, useNotices] = defineSlice((services, set) => ({
  /** @type {Notice | null} */
  current: null,
  show: (notice) => set({ current: notice }),
  dismiss: () => set({ current: null }),
  showFault: (error) => set({ current: { text: describeFault(error) } }),
}));

/** Says what went wrong with storage, and what the user can do. */
export const describeFault = (error) =>
  error instanceof StorageFault ? t(`common:storage.${error.code}`) : t('common:unexpected');
