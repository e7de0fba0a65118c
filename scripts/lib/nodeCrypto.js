// Stands in for expo-crypto in Node, where its native module is absent.
const { randomUUID, subtle } = require('node:crypto');

module.exports = {
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digest: (algorithm, bytes) => subtle.digest(algorithm, bytes),
  randomUUID,
};
