import { getDocumentAsync } from 'expo-document-picker';
import { pickedCopy } from './pickedCopy';

/**
 * @typedef {object} PickedFile
 * @property {string} name
 * @property {number} [size] In bytes, where the system says
 * @property {() => Promise<Uint8Array>} read
 * @property {() => void} release Removes the picker's temporary copy
 */

/** @returns {Promise<PickedFile[]>} None if the user cancels */
export async function pickFiles() {
  // Any type: phones know none for FIT or TCX, and would grey those files out.
  const { assets } = await getDocumentAsync({ type: '*/*', multiple: true });
  return (assets ?? []).map((asset) => ({ name: asset.name, size: asset.size, ...pickedCopy(asset) }));
}
