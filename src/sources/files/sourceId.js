import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

/** The same for the same bytes, under any name and on any device. */
export async function createSourceId(bytes) {
  const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes), 0, 10);
  return `file-${Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('')}`;
}
