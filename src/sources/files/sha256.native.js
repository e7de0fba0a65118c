import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

// Hermes has no Web Crypto.
export const sha256 = (bytes) => digest(CryptoDigestAlgorithm.SHA256, bytes);
