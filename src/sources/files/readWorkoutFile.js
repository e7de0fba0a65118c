import { createTimeSlicer, FILE_SLICE_MS } from '@/lib/scheduling';
import { assembleRecording } from './assembleRecording';
import { FileError, refuseIfTooLarge } from './FileError';
import { createSourceId } from './sourceId';

const MAX_SOURCE_NAME = 80;

const isFit = (bytes) => String.fromCharCode(...bytes.subarray(8, 12)) === '.FIT';
const WATCH_RUN_OPENING = '{"format":"running-log-watch-run"';
const isWatchRun = (bytes) =>
  String.fromCharCode(...bytes.subarray(0, WATCH_RUN_OPENING.length)) === WATCH_RUN_OPENING;

/** The content decides the format, since names are often wrong. Each parser loads on first use. */
async function readActivities(bytes, pause) {
  if (isFit(bytes)) return (await import('./fit/readFit')).readFit(bytes, pause);
  if (isWatchRun(bytes)) return (await import('./watchRun/readWatchRun')).readWatchRun(bytes);
  return (await import('./xml/readXml')).readXml(bytes, pause);
}

/**
 * Reads a TCX, GPX or FIT file, or a run from our watch app. It gives way to the screen, and rejects with a FileError.
 * @param {{name: string, bytes: Uint8Array}} file
 * @returns {Promise<import('@/domain/workout/shapes').Recording[]>} At least one, in the file's order.
 *   If its sport is null, set the user's choice with `withSport`
 */
export async function readWorkoutFile({ name, bytes }) {
  if (bytes.length === 0) throw new FileError('empty');
  refuseIfTooLarge(bytes.length);

  const pause = createTimeSlicer(FILE_SLICE_MS);
  const activities = await readActivities(bytes, pause);
  if (activities.length === 0) throw new FileError('notWorkout');
  const recordings = [];
  for (const activity of activities) {
    await pause({ beforeLongStep: true });
    const recording = assembleRecording(activity);
    if (recording) recordings.push(recording);
  }
  if (recordings.length === 0) throw new FileError('noTimes');

  const sourceId = await createSourceId(bytes);
  // The analysis comes next.
  await pause({ beforeLongStep: true });
  return recordings.map((recording, index) => ({
    ...recording,
    id: `${sourceId}-${index}`,
    sourceId,
    sourceName: [...(recording.sourceName || name)].slice(0, MAX_SOURCE_NAME).join(''),
  }));
}
