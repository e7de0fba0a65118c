/**
 * @typedef {object} StorageKey
 * @property {string} name Up to its first slash, the family that migrations know it by
 * @property {'cache' | 'derived' | 'kept' | 'user'} kind A damaged cache or derived row is dropped and rebuilt;
 *   any other is set aside. Cache rows also give way when storage is full.
 */

/** Every row that the app stores. */
export const STORAGE_KEYS = {
  settings: { name: 'settings', kind: 'user' },
  plan: (planId) => ({ name: `plan/${planId}`, kind: 'user' }),
  forecast: { name: 'forecast', kind: 'derived' },
  choices: { name: 'choices', kind: 'user' },
  keptIndex: (part) => ({ name: `kept-index/${part}`, kind: 'user' }),
  head: { name: 'head', kind: 'derived' },
  cursor: { name: 'cursor', kind: 'derived' },
  askedTypes: { name: 'asked-types', kind: 'derived' },
  records: { name: 'records', kind: 'derived' },
  month: (month) => ({ name: `month/${month}`, kind: 'kept' }),
  detailUse: { name: 'page-use', kind: 'cache' },
  detail: (workoutId) => ({ name: `page/${workoutId}`, kind: 'cache' }),
};
