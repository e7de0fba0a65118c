/** Each language's catalogue, loaded when it is needed. The first is the fallback. */
export const CATALOGUES = {
  en: () => import('./catalogues/en'),
  es: () => import('./catalogues/es'),
  nl: () => import('./catalogues/nl'),
  de: () => import('./catalogues/de'),
  fr: () => import('./catalogues/fr'),
};

export const LANGUAGES = Object.keys(CATALOGUES);
