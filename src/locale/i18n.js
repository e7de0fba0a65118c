import { createInstance } from 'i18next';
import { createStore } from 'zustand/vanilla';
import { createFormat } from './format';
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
  const { language } = conventions;
  const catalogue = await CATALOGUES[language]();

  if (!i18n.isInitialized) {
    // Hermes has no plural rules, and i18next's own fallback gets French wrong.
    if (!Intl.PluralRules) await import('intl-pluralrules');
    await i18n.init({
      lng: language,
      fallbackLng: false,
      resources: {},
      defaultNS: 'common',
      interpolation: { escapeValue: false },
    });
  }
  for (const [namespace, words] of Object.entries(catalogue.default)) {
    i18n.addResourceBundle(language, namespace, words);
  }
  await i18n.changeLanguage(language);
  localeStore.setState({ format: createFormat(conventions, i18n.getFixedT(language)) });
}
