const BYTE_STEPS = new Uint16Array(0x100).map((_, byte) => {
  let crc = byte;
  for (let bit = 0; bit < 8; bit++) crc = crc & 1 ? (crc >> 1) ^ 0xa001 : crc >> 1;
  return crc;
});
const addByte = (crc, byte) => (crc >> 8) ^ BYTE_STEPS[(crc ^ byte) & 0xff];

/** Two bytes a step, since without a JIT the loop costs more than the sum. */
const WORD_STEPS = new Uint16Array(0x10000).map((_, word) => addByte(addByte(word, 0), 0));

/** Continues FIT's CRC-16 over more bytes. Bytes that end in their own right checksum give 0. */
export function addToChecksum(before, bytes) {
  const count = bytes.length >> 1;
  const words = new Uint16Array(new Uint8Array(bytes).buffer, 0, count);
  const steps = WORD_STEPS;
  let crc = before;
  for (let i = 0; i < count; i++) crc = steps[crc ^ words[i]];
  return bytes.length % 2 ? addByte(crc, bytes[bytes.length - 1]) : crc;
}
