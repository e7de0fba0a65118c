import { shareAsync } from 'expo-sharing';
import { createExportFile, sweepExports } from './exportCache.native';
import { ShareError } from './ShareError';

export { sweepAtLaunch, sweepExports } from './exportCache.native';

/**
 * @typedef {object} OutgoingFile A file that is written in pieces, and then handed over. Errors are ShareErrors.
 * @property {(bytes: Uint8Array) => void} append
 * @property {() => Promise<void>} share The file stays until a later sweep, since the app that takes it may read it later
 * @property {() => void} discard For one that will not be finished
 */

function writeOrFail(write) {
  try {
    return write();
  } catch (cause) {
    throw new ShareError('unwritable', { cause });
  }
}

/** @returns {Promise<OutgoingFile>} */
export async function createOutgoingFile({ name, mimeType }) {
  // The previous export may still be uploading.
  await sweepExports({ spareRecent: true });
  const file = writeOrFail(() => createExportFile(name));
  return {
    append: (bytes) => writeOrFail(() => file.write(bytes, { append: true })),
    share: () =>
      shareAsync(file.uri, { mimeType, dialogTitle: name }).catch((cause) => {
        throw new ShareError('unshared', { cause });
      }),
    discard: () => file.exists && file.delete(),
  };
}

export async function shareFile({ bytes, ...description }) {
  const file = await createOutgoingFile(description);
  file.append(bytes);
  await file.share();
}
