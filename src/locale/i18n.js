import { createInstance } from 'i18next';
import { createStore } from 'zustand/vanilla';
import { toAmericanSpelling } from './americanSpelling';
import { createFormat } from './format';
import { toInlineText } from './inlineText';
import { CATALOGUES } from './languages';

export const i18n = createInstance();

/** Translates a key into the current language, for code outside components. */
export const t = (key, values) => i18n.t(key, values);

/** Holds `format`, which is replaced whenever the language or a unit changes. */
export const localeStore = createStore(() => ({ format: null }));

export const currentFormat = () => localeStore.getState().format;

/** @param {import('./conventions').Conventions} conventions */
export async function applyConventions(conventions) {
  if (JSON.stringify(conventions) === JSON.stringify(currentFormat()?.conventions)) return;
  const { language, tag } = conventions;
  const { default: written } = await CATALOGUES[language]();
  const catalogue = tag === 'en-US' ? toAmericanSpelling(written) : written;

  if (!i18n.isInitialized) {
    // Hermes has no plural rules, and i18next's own fallback gets French wrong.
    if (!Intl.PluralRules) await import('intl-pluralrules');
    await i18n.init({
      lng: language,
      fallbackLng: false,
      resources: {},
      defaultNS: 'common',
      interpolation: { escape: (value) => toInlineText(String(value)) },
    });
  }
  for (const [namespace, words] of Object.entries(catalogue)) {
    i18n.addResourceBundle(language, namespace, words, false, false, { skipCopy: true });
  }
  await i18n.changeLanguage(language);
  localeStore.setState({ format: createFormat(conventions, i18n.getFixedT(language)) });
}
