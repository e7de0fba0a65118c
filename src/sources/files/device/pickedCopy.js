import { File } from 'expo-file-system';

export function pickedCopy({ uri }) {
  return {
    read: () => new File(uri).bytes(),
    release() {
      try {
        new File(uri).delete();
      } catch {
        // It lies in the cache, which the system clears.
      }
    },
  };
}
