const STEP_BYTES = 65_536;

const continuesCharacter = (byte) => byte >> 6 === 0b10;

/** UTF-8 a piece at a time, since a phone's decoder is written in JavaScript. Its `stream` option is slower still. */
export async function decodeText(bytes, pause) {
  const decoder = new TextDecoder();
  const pieces = [];
  for (let from = 0, to; from < bytes.length; from = to) {
    to = from + STEP_BYTES;
    for (let more = 3; more > 0 && continuesCharacter(bytes[to]); more--) to++;
    pieces.push(decoder.decode(bytes.subarray(from, to)));
    await pause();
  }
  return pieces.join('');
}
