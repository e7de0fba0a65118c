import { STORAGE_KEYS } from './keys';
import { announceWrite, lastWriteArrives, watchOtherWindows, withLock } from './locks';
import { migrateValue, SCHEMA_VERSION } from './migrations';
import { wrapStorageErrors, StorageError } from './StorageError';

/** Android would store a longer row, and then fail to read it. */
const MAX_ROW_BYTES = 2_000_000;

/**
 * @template Value
 * @typedef {object} Row Every call rejects with a StorageError rather than guess.
 * @property {() => Promise<Value | null>} read Null only if the row is absent, or was damaged and is dealt with
 * @property {(change: (stored: Value | null) => Value | null) => Promise<Value | null>} update Reads and writes
 *   under a lock. Returning null removes the row; returning `stored` itself writes nothing
 * @property {(listener: () => void) => () => void} watch Calls when another browser tab has written the row
 */

/**
 * JSON by key over AsyncStorage, each row stamped with the schema version.
 * @param {object} backend AsyncStorage, or anything shaped like it
 * @param {string} space Keeps each scenario's rows apart from the user's
 */
export function openJsonRows(backend, space) {
  const setAsideListeners = new Set();
  const nameOf = (key) => `${space}/${key.name}`;

  /** Removes cached details, but for those of the given workouts. */
  async function dropDetails(sparedIds = new Set()) {
    const ids = (await family(STORAGE_KEYS.detail).ids()).filter((id) => !sparedIds.has(id));
    if (ids.length === 0) return;
    await wrapStorageErrors('unwritable', () =>
      backend.multiRemove(ids.map((id) => nameOf(STORAGE_KEYS.detail(id)))),
    );
  }

  async function writeText(name, text) {
    if (text?.length > MAX_ROW_BYTES / 3 && new TextEncoder().encode(text).length > MAX_ROW_BYTES)
      throw new StorageError('tooLarge');
    const write = () => (text === null ? backend.removeItem(name) : backend.setItem(name, text));
    return wrapStorageErrors('unwritable', () => write().catch(() => dropDetails().then(write)));
  }

  /**
   * @param {import('./keys').StorageKey} key
   * @param {(value: unknown) => boolean} isValid Tells a valid value from a damaged one
   * @returns {Row<any>}
   */
  function row(key, isValid) {
    const name = nameOf(key);

    async function write(text) {
      await writeText(name, text);
      // Cached rows are dropped unannounced, and reading one late does no harm.
      if (key.kind !== 'cache') await announceWrite(name, text);
    }

    async function clearDamaged(text) {
      const isRebuilt = key.kind === 'cache' || key.kind === 'derived';
      if (!isRebuilt) await writeText(`${space}/set-aside/${key.name}/${Date.now()}`, text);
      await write(null);
      if (!isRebuilt) setAsideListeners.forEach((listener) => listener(key));
      return null;
    }

    async function readValue() {
      await lastWriteArrives(name);
      const text = await wrapStorageErrors('unreadable', () => backend.getItem(name));
      if (text === null) return null;
      const value = parseRow(key, text);
      return value !== null && isValid(value) ? value : clearDamaged(text);
    }

    async function changeValue(change) {
      const stored = await readValue();
      const value = change(stored);
      if (value === stored) return value;
      // It would be taken for damage when it is next read, and the valid value before it would be gone.
      if (value !== null && !isValid(value)) throw new TypeError(`That value does not fit ${key.name}`);
      await write(value === null ? null : JSON.stringify({ schema: SCHEMA_VERSION, value }));
      return value;
    }

    return {
      read: () => withLock(name, readValue),
      update: (change) => withLock(name, () => changeValue(change)),
      watch: (listener) => watchOtherWindows((written) => written === name && listener()),
    };
  }

  /**
   * The rows that differ only by an id, found by their names, so that no index can fall out of step.
   * @param {(id: string) => import('./keys').StorageKey} keyOf
   */
  function family(keyOf) {
    const prefix = nameOf(keyOf(''));
    const idsIn = (names) =>
      names.filter((name) => name.startsWith(prefix)).map((name) => name.slice(prefix.length));
    return {
      ids: () => wrapStorageErrors('unreadable', () => backend.getAllKeys()).then(idsIn),
      watch: (listener) => watchOtherWindows((written) => idsIn([written]).forEach((id) => listener(id))),
    };
  }

  return {
    space,
    row,
    family,
    dropDetails,
    /** For work that spans several rows: tasks of one name run in turn, in every tab. */
    inTurn: (name, task) => withLock(`${space}/turn/${name}`, task),
    onSetAside: (listener) => setAsideListeners.add(listener),
  };
}

/** The row's value in today's schema, or null if the text holds none. */
function parseRow(key, text) {
  try {
    const stored = JSON.parse(text);
    if (stored.schema > SCHEMA_VERSION) throw new StorageError('newer');
    return migrateValue(key, stored) ?? null;
  } catch (error) {
    if (error instanceof StorageError) throw error;
    return null;
  }
}
