export const SCHEMA_VERSION = 1;

/**
 * @typedef {object} StorageKey
 * @property {string} name
 * @property {'cache' | 'derived' | 'kept' | 'user'} kind A damaged cache or derived row is dropped and rebuilt;
 *   any other is set aside. Cache rows also give way when storage is full.
 */

export const PAGE_PREFIX = 'page/';

/** Every row that the app stores. */
export const STORAGE_KEYS = {
  settings: { name: 'settings', kind: 'user' },
  plan: (planId) => ({ name: `plan/${planId}`, kind: 'user' }),
  forecast: { name: 'forecast', kind: 'derived' },
  page: (workoutId) => ({ name: `${PAGE_PREFIX}${workoutId}`, kind: 'cache' }),
};
