import { resolveConventions } from '@/locale/conventions';
import { applyConventions, currentFormat, i18n } from '@/locale/i18n';

/** What expo-localization reports for a device set to `tag`, with the region's usual units. */
export function deviceLocale(tag, overrides) {
  const [languageCode, regionCode = null] = tag.split('-');
  const temperatureUnit = regionCode === 'US' ? 'fahrenheit' : 'celsius';
  return { languageTag: tag, languageCode, regionCode, temperatureUnit, ...overrides };
}

/** Sets the app's language and units, and gives its formatters. */
export async function speak(tag = 'en-IE', overrides, calendar) {
  await applyConventions(resolveConventions([deviceLocale(tag, overrides)], calendar));
  i18n.options.parseMissingKeyHandler = (key) => {
    throw new Error(`No catalogue has ${key}`);
  };
  return currentFormat();
}
