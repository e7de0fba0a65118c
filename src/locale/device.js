import { getCalendars, getLocales } from 'expo-localization';
import { resolveConventions } from './conventions';
import { applyConventions } from './i18n';

/** Applies the device's language and units as they are now. */
export const followDevice = () => applyConventions(resolveConventions(getLocales(), getCalendars()[0]));
