import { sha256 } from '@noble/hashes/sha2';

export const CryptoDigestAlgorithm = { SHA256: sha256 };

export const digest = async (algorithm, bytes) => algorithm(bytes).buffer;
