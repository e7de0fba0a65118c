import { getDocumentAsync } from 'expo-document-picker';
import { pickedCopy } from './pickedCopy';

/**
 * @typedef {import('../archive/byteSource').ByteSource & {name: string, release: () => void}} PickedFile
 *   `release` removes the picker's temporary copy.
 */

/** @returns {Promise<PickedFile[]>} None if the user cancels */
export async function pickFiles() {
  // Any type: phones know none for FIT or TCX, and would grey those files out.
  // With `base64`, a browser would first read each whole file into memory.
  const { assets } = await getDocumentAsync({ type: '*/*', multiple: true, base64: false });
  return (assets ?? []).map((asset) => ({ name: asset.name, ...pickedCopy(asset) }));
}
