import { File, FileMode } from 'expo-file-system';

export function pickedCopy({ uri }) {
  const file = new File(uri);
  return {
    // The picker does not always know the size.
    size: file.size,
    async read(offset, length) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
    release() {
      try {
        file.delete();
      } catch {
        // It lies in the cache, which the system clears.
      }
    },
  };
}
