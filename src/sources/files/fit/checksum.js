const BYTE_STEPS = new Uint16Array(0x100).map((_, byte) => {
  let crc = byte;
  for (let bit = 0; bit < 8; bit++) crc = crc & 1 ? (crc >> 1) ^ 0xa001 : crc >> 1;
  return crc;
});
const addByte = (crc, byte) => (crc >> 8) ^ BYTE_STEPS[(crc ^ byte) & 0xff];

/** Two bytes a step, since without a JIT the loop costs more than the sum. */
const WORD_STEPS = new Uint16Array(0x10000);
for (let low = 0; low < 0x100; low++) {
  const step = addByte(addByte(low, 0), 0);
  for (let high = 0; high < 0x100; high++) WORD_STEPS[(high << 8) | low] = step ^ BYTE_STEPS[high];
}

/** Continues FIT's CRC-16 over more bytes. Bytes that end in their own right checksum give 0. */
export function addToChecksum(before, bytes) {
  const count = bytes.length >> 2;
  const wordPairs = new Int32Array(new Uint8Array(bytes).buffer, 0, count);
  const steps = WORD_STEPS;
  let crc = before;
  for (let i = 0; i < count; i++) {
    const pair = crc ^ wordPairs[i];
    crc = steps[steps[pair & 0xffff] ^ (pair >>> 16)];
  }
  return bytes.subarray(count * 4).reduce(addByte, crc);
}
