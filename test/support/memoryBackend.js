/** AsyncStorage over a Map. Give two of them one Map to restart the app, or to run it twice at once. */
export function memoryBackend(rows = new Map()) {
  return {
    rows,
    getItem: async (name) => rows.get(name) ?? null,
    setItem: async (name, text) => void rows.set(name, text),
    removeItem: async (name) => void rows.delete(name),
    multiRemove: async (names) => names.forEach((name) => rows.delete(name)),
    getAllKeys: async () => [...rows.keys()],
  };
}
