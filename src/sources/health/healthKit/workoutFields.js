import { isEBikeName } from '../../files/eBikes';
import { toWorkoutSeconds, sumSeconds } from '../readings';

/**
 * What the native module forwards. Instants are epoch milliseconds, and what HealthKit lacks is absent.
 *
 * @typedef {object} WorkoutFields
 * @property {string} id
 * @property {keyof typeof SPORT_OF} [activity]
 * @property {number} start
 * @property {number} end
 * @property {number} duration Active seconds
 * @property {number} [distanceM]
 * @property {number} [avgHr]
 * @property {string} sourceId
 * @property {string} sourceName
 * @property {string} [productType] The recording device, as "Watch7,1"
 * @property {boolean} [indoor]
 * @property {number} [utcOffsetS]
 * @property {number} [lapLengthM]
 *
 * @typedef {WorkoutFields & {events: WorkoutEvent[], steps: WorkoutStep[]}} WorkoutDetails
 * @typedef {{type: 'pause' | 'resume' | 'motionPaused' | 'motionResumed' | 'lap', start: number, end: number}} WorkoutEvent
 * @typedef {{start: number, end?: number, duration: number, distanceM?: number}} WorkoutStep
 */

const SPORT_OF = { running: 'run', cycling: 'cycle', walking: 'walk', hiking: 'walk', swimming: 'swim' };

export const isWatch = (productType) => productType?.startsWith('Watch') ?? false;

/**
 * @param {WorkoutFields} fields
 * @returns {import('@/domain/workout/shapes').WorkoutHeader}
 */
export const readHealthKitHeader = (fields) => ({
  id: fields.id,
  sourceId: fields.sourceId,
  sourceName: fields.sourceName,
  sport: SPORT_OF[fields.activity] ?? 'other',
  indoor: fields.indoor ?? false,
  fromWatch: isWatch(fields.productType),
  start: Math.floor(fields.start),
  end: Math.floor(fields.end),
  utcOffsetMin: fields.utcOffsetS === undefined ? null : fields.utcOffsetS / 60,
  activeSeconds: fields.duration || null,
  distanceM: fields.distanceM || null,
  avgHr: fields.avgHr || null,
});

/**
 * HealthKit has no type for an e-bike, so only the ride's app can name one.
 * @returns {import('@/domain/workout/shapes').Remarks}
 */
export const readHealthKitRemarks = ({ activity, sourceId, sourceName, lapLengthM }) => ({
  ...(activity === 'cycling' && isEBikeName(`${sourceName} ${sourceId}`) && { isAssisted: true }),
  ...(activity === 'swimming' && lapLengthM > 0 && { poolLengthM: lapLengthM }),
});

const sortEvents = (details) => [...details.events].sort((a, b) => a.start - b.start);

const BY_HAND = { pause: 'resume' };
const BY_HAND_OR_MOTION = { pause: 'resume', motionPaused: 'motionResumed' };

/** The spans in which any of these kinds of stop is on. A repeated pause or resume changes nothing. */
function findStoppedSpans(details, endings) {
  const spans = [];
  const awaited = new Set();
  for (const { type, start } of sortEvents(details)) {
    const atS = toWorkoutSeconds(details, start);
    if (endings[type]) {
      if (awaited.size === 0) spans.push([atS, toWorkoutSeconds(details, details.end)]);
      awaited.add(endings[type]);
    } else if (awaited.delete(type) && awaited.size === 0) {
      spans[spans.length - 1][1] = atS;
    }
  }
  return spans.filter(([fromS, toS]) => toS > fromS);
}

/** Stops that the watch sensed count only where the stated active time agrees with that. */
export function readHealthKitPauses(details) {
  const pausedS = (details.end - details.start) / 1000 - details.duration;
  const error = (spans) => Math.abs(sumSeconds(spans) - pausedS);
  const byHand = findStoppedSpans(details, BY_HAND);
  const withMotion = findStoppedSpans(details, BY_HAND_OR_MOTION);
  return error(withMotion) < error(byHand) ? withMotion : byHand;
}

/** An interval workout has a step for each lap. Any other has one step in all, and perhaps lap events. */
export function readHealthKitLaps(details) {
  const lap = ({ start, end = details.end, duration = null, distanceM = null }) => ({
    startS: toWorkoutSeconds(details, start),
    endS: toWorkoutSeconds(details, end),
    activeSeconds: duration,
    distanceM,
  });
  if (details.steps.length > 1) return details.steps.map(lap);

  // An older lap event has no length, and marks where the lap ends.
  return sortEvents(details)
    .filter(({ type }) => type === 'lap')
    .map(({ start, end }, index, events) =>
      lap({ start: end > start ? start : (events[index - 1]?.end ?? details.start), end }),
    );
}
