// FIT's CRC-16 is right if the bits, checksum included, divide by x^16 + x^15 + x^2 + 1 = (x^15 + x + 1)(x + 1).
// Dividing by each factor takes a few shifts for four bytes. A table as fast has 128 KB, and takes longer to fill
// than a short run takes to read.

/** A multiple of 4, so that only the last step is padded. Zeros at the end change nothing. */
const STEP_BYTES = 65_536;

function hasEvenBits(word) {
  let folded = word;
  for (let width = 16; width > 0; width >>= 1) folded ^= folded >>> width;
  return (folded & 1) === 0;
}

/** Divides by the first factor's square, x^30 + x^2 + 1, whose terms lie nearly a word apart. */
function divideOn(before, bytes) {
  const count = Math.ceil(bytes.length / 4);
  const words = new Int32Array(count);
  new Uint8Array(words.buffer).set(bytes);
  let { quotient, parity } = before;
  for (let i = 0; i < count; i++) {
    const word = words[i];
    parity ^= word;
    quotient = word ^ (quotient >>> 2) ^ (quotient >>> 4);
    quotient ^= (quotient << 28) ^ (quotient << 30);
  }
  return { quotient, parity };
}

/**
 * Whether the last two bytes are the checksum of those before them.
 * @param {() => Promise<void>} pause
 */
export async function endsInChecksum(bytes, pause) {
  let division = { quotient: 0, parity: 0 };
  for (let from = 0; from < bytes.length; from += STEP_BYTES) {
    if (from > 0) await pause();
    division = divideOn(division, bytes.subarray(from, from + STEP_BYTES));
  }
  const { quotient, parity } = division;
  // Times the factor, this is the quotient by the factor alone. Without a remainder it ends in 15 zeros.
  return (quotient ^ (quotient << 14) ^ (quotient << 15)) >>> 17 === 0 && hasEvenBits(parity);
}
