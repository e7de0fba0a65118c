/** Kept files over a Map. Give two of them one Map to restart the app. */
export function memoryFiles(files = new Map()) {
  return {
    files,
    list: async () => [...files.keys()],
    read: async (name) => files.get(name) ?? null,
    write: async (name, bytes) => void files.set(name, bytes),
    remove: async (name) => void files.delete(name),
  };
}
