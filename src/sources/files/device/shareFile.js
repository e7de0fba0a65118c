import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { ShareError } from './ShareError';

function writeToCache(name, bytes) {
  try {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(bytes);
    return file.uri;
  } catch (cause) {
    throw new ShareError('unwritable', { cause });
  }
}

/** Opens the share sheet. The file stays in the cache, since the app that takes it may read it later. */
export async function shareFile({ name, bytes, mimeType }) {
  const uri = writeToCache(name, bytes);
  try {
    await shareAsync(uri, { mimeType, dialogTitle: name });
  } catch (cause) {
    throw new ShareError('unshared', { cause });
  }
}
