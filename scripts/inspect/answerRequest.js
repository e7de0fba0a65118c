import { writeTcx } from '@/domain/tcx/writeTcx';
import { MAX_FILE_BYTES } from '@/sources/files/FileError';
import { buildForecastReport } from './forecast';
import { readRecordings, RefusedFile } from './readRecordings';
import { buildWorkoutReport } from './workoutReport';

/**
 * @typedef {object} Request What the arguments ask for.
 * @property {'workouts' | 'tcx' | 'forecast'} kind
 * @property {string[]} paths
 * @property {string} [sport]
 * @property {number} [start] For a file whose clock was not set
 * @property {{windMs: number, windFromDeg: number} | null} [wind]
 * @property {number} [unitM]
 * @property {number} [now]
 * @property {number} [minutes] The length of an outing
 */

const asJson = (value) => `${JSON.stringify(value, null, 2)}\n`;

async function readWhole(input) {
  const bytes = input?.size <= MAX_FILE_BYTES && (await input.read(0, input.size).catch(() => null));
  return bytes ? { bytes } : { problem: 'unreadable' };
}

async function writeReport({ kind, paths, sport, start, wind, unitM, now, minutes }, readInput) {
  if (kind === 'forecast') {
    const forecast = await readWhole(readInput(paths[0]));
    return asJson(buildForecastReport(paths[0], now, () => forecast, minutes));
  }
  const skipped = [];
  const recordings = readRecordings(paths, { sport, start, skipped }, readInput);
  if (kind === 'tcx') return writeTcx((await recordings.next()).value, { unitM });
  return asJson({ ...(await buildWorkoutReport(recordings, { unitM, wind })), skipped });
}

/**
 * Uses nothing of Node's, so that it runs on either engine.
 * @param {Request} request
 * @param {import('./readInput').readInput} readInput
 * @returns {Promise<{text: string} | {refusal: string}>}
 */
export async function answerRequest(request, readInput) {
  try {
    return { text: await writeReport(request, readInput) };
  } catch (error) {
    if (error instanceof RefusedFile) return { refusal: error.message };
    throw error;
  }
}
