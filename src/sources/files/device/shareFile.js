import { shareAsync } from 'expo-sharing';
import { sweepExports, writeExport } from './exportCache.native';
import { ShareError } from './ShareError';

export { sweepAtLaunch, sweepExports } from './exportCache.native';

/** Opens the share sheet. The file stays until a later sweep, since the app that takes it may read it later. */
export async function shareFile({ name, bytes, mimeType }) {
  // The previous part of a ZIP may still be uploading.
  await sweepExports({ spareRecent: true });
  let uri;
  try {
    uri = writeExport(name, bytes);
  } catch (cause) {
    throw new ShareError('unwritable', { cause });
  }
  try {
    await shareAsync(uri, { mimeType, dialogTitle: name });
  } catch (cause) {
    throw new ShareError('unshared', { cause });
  }
}
