import { captureRef } from 'react-native-view-shot';

/** @returns {Promise<Uint8Array>} A view as a PNG. It leaves no file of its own behind, since it may show the route. */
export async function capturePicture(view) {
  const base64 = await captureRef(view, { format: 'png', result: 'base64' });
  const binary = atob(base64.replace(/\s/g, ''));
  return new Uint8Array(binary.length).map((_, index) => binary.charCodeAt(index));
}
