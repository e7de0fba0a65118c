import { writeTcxPieces } from '@/domain/tcx/writeTcx';
import { createTimeSlicer, FILE_SLICE_MS, yieldToUi } from '@/lib/scheduling';
import { refuseIfTooLarge } from './FileError';

/**
 * A workout as the bytes of a TCX file. It gives way to the screen, and rejects with the FileError `tooLarge`
 * rather than make a file that would not open again.
 * @param {import('@/domain/workout/shapes').Recording} recording
 * @param {Parameters<typeof writeTcxPieces>[1]} [options]
 */
export async function encodeTcx(recording, options) {
  // Reading the recording has used up this slice.
  await yieldToUi();
  const pause = createTimeSlicer(FILE_SLICE_MS);
  const encoder = new TextEncoder();
  const pieces = [];
  let size = 0;
  for (const text of writeTcxPieces(recording, options)) {
    pieces.push({ at: size, piece: encoder.encode(text ?? '') });
    size += pieces.at(-1).piece.length;
    refuseIfTooLarge(size);
    await pause();
  }
  const bytes = new Uint8Array(size);
  for (const { at, piece } of pieces) {
    bytes.set(piece, at);
    await pause();
  }
  return bytes;
}
