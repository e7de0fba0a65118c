import { useStore } from 'zustand';
import { localeStore } from '@/locale/i18n';

/** The formatters for the device's language and units. The component re-renders when those change. */
export const useFormat = () => useStore(localeStore, (locale) => locale.format);
