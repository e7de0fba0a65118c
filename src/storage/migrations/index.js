import { FROM_SCHEMA_1 } from './fromSchema1';

/** Each step, from schema 1 on: by a key's family, how its value changes. Any other row stays as it is. */
const STEPS = [FROM_SCHEMA_1];

export const SCHEMA_VERSION = STEPS.length + 1;

/**
 * Brings a row's value up to date as it is read. Nothing is written until the row next changes, so neither a
 * killed app nor a full disk can leave a migration half done. Throws on a value that its schema never held.
 * @param {import('../keys').StorageKey} key
 */
export function migrateValue(key, { schema, value }) {
  if (!Number.isInteger(schema) || schema < 1) throw new RangeError(`There is no schema ${schema}`);
  const [family] = key.name.split('/');
  return STEPS.slice(schema - 1).reduce((before, step) => step[family]?.(before) ?? before, value);
}
