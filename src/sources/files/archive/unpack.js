import { FileError } from '../FileError';

const isZip = ([p, k]) => p === 0x50 && k === 0x4b;

/**
 * A file by itself, or the workout files in it if it is a ZIP.
 * @param {{name: string, bytes: Uint8Array}} file
 * @returns {Promise<{count: number, files: Iterable<{name: string, bytes: Uint8Array}>}>} Files are unpacked
 *   as they are asked for, so the iteration too may throw a FileError
 */
export async function unpack(file) {
  if (!isZip(file.bytes)) return { count: 1, files: [file] };
  const { countWorkoutFiles, extractWorkoutFiles } = await import('./zip');
  const count = countWorkoutFiles(file.bytes);
  if (count === 0) throw new FileError('notWorkout');
  return { count, files: extractWorkoutFiles(file.bytes) };
}
