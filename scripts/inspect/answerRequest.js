import { writeTcx } from '@/domain/tcx/writeTcx';
import { buildForecastReport } from './forecast';
import { readRecordings, RefusedFile } from './readRecordings';
import { buildWorkoutReport } from './workoutReport';

/**
 * @typedef {object} Request What the arguments ask for.
 * @property {'workouts' | 'tcx' | 'forecast'} kind
 * @property {string[]} paths
 * @property {string} [sport]
 * @property {{windMs: number, windFromDeg: number} | null} [wind]
 * @property {number} [unitM]
 * @property {number} [now]
 * @property {number} [minutes] The length of an outing
 */

const asJson = (value) => `${JSON.stringify(value, null, 2)}\n`;

async function writeReport({ kind, paths, sport, wind, unitM, now, minutes }, readInput) {
  if (kind === 'forecast') return asJson(buildForecastReport(paths[0], now, readInput, minutes));
  const recordings = readRecordings(paths, sport, readInput);
  if (kind === 'tcx') return writeTcx((await recordings.next()).value, { unitM });
  return asJson(await buildWorkoutReport(recordings, { unitM, wind }));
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
