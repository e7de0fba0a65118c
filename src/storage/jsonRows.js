import { PAGE_PREFIX, SCHEMA_VERSION } from './keys';
import { watchOtherWindows, withLock } from './locks';
import { StorageFault } from './StorageFault';

/**
 * @template Value
 * @typedef {object} Row Every call rejects with a StorageFault rather than guess.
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

  async function dropCachedPages() {
    const names = await backend.getAllKeys();
    await backend.multiRemove(names.filter((name) => name.startsWith(`${space}/${PAGE_PREFIX}`)));
  }

  async function writeText(name, text) {
    try {
      if (text === null) return await backend.removeItem(name);
      await backend
        .setItem(name, text)
        .catch(() => dropCachedPages().then(() => backend.setItem(name, text)));
    } catch (cause) {
      throw new StorageFault('unwritable', cause);
    }
  }

  /**
   * @param {import('./keys').StorageKey} key
   * @param {(value: unknown) => boolean} isWhole Tells a sound value from a damaged one
   * @returns {Row<any>}
   */
  function row(key, isWhole) {
    const name = `${space}/${key.name}`;

    async function clearDamaged(text) {
      const isRebuilt = key.kind === 'cache' || key.kind === 'derived';
      if (!isRebuilt) await writeText(`${space}/set-aside/${key.name}/${Date.now()}`, text);
      await writeText(name, null);
      if (!isRebuilt) setAsideListeners.forEach((listener) => listener(key));
      return null;
    }

    async function readValue() {
      const text = await backend.getItem(name).catch((cause) => {
        throw new StorageFault('unreadable', cause);
      });
      if (text === null) return null;
      const stored = parseOrNull(text);
      if (stored?.schema > SCHEMA_VERSION) throw new StorageFault('newer');
      return stored?.schema === SCHEMA_VERSION && isWhole(stored.value) ? stored.value : clearDamaged(text);
    }

    async function changeValue(change) {
      const stored = await readValue();
      const value = change(stored);
      if (value !== stored) {
        await writeText(name, value === null ? null : JSON.stringify({ schema: SCHEMA_VERSION, value }));
      }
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
    const prefix = `${space}/${keyOf('').name}`;
    const idsIn = (names) =>
      names.filter((name) => name.startsWith(prefix)).map((name) => name.slice(prefix.length));
    return {
      ids: () =>
        backend.getAllKeys().then(idsIn, (cause) => {
          throw new StorageFault('unreadable', cause);
        }),
      watch: (listener) => watchOtherWindows((written) => idsIn([written]).forEach((id) => listener(id))),
    };
  }

  return { space, row, family, onSetAside: (listener) => setAsideListeners.add(listener) };
}

function parseOrNull(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}
