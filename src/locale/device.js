import { getCalendars, getLocales } from 'expo-localization';
import { conventionsFrom } from './conventions';
import { applyConventions } from './i18n';

/** Takes up the device's language and units as they are now. */
export const followDevice = () => applyConventions(conventionsFrom(getLocales(), getCalendars()[0]));
