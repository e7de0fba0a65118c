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
  const count = bytes.length >> 1;
  const words = new Uint16Array(new Uint8Array(bytes).buffer, 0, count);
  const steps = WORD_STEPS;
  let [crc, i] = [before, 0];
  for (const last = count - 3; i < last; i += 4)
    crc = steps[steps[steps[steps[crc ^ words[i]] ^ words[i + 1]] ^ words[i + 2]] ^ words[i + 3]];
  for (; i < count; i++) crc = steps[crc ^ words[i]];
  return bytes.length % 2 ? addByte(crc, bytes[bytes.length - 1]) : crc;
}
