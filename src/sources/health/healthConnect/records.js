import { min } from 'd3-array';
import { mendMixedCadence } from '@/domain/workout/analysis/5-sensors/cadence';
import { isEBikeName } from '../../files/eBikes';
import { getAppName } from '../appNames';
import { buildRouteAnswer, toWorkoutSeconds, sumSeconds } from '../readings';

// Reads react-native-health-connect's records as its Kotlin writes them, which its typings do not always say.

const EXERCISE_TYPES = {
  8: { sport: 'cycle' },
  9: { sport: 'cycle', indoor: true },
  37: { sport: 'walk' },
  56: { sport: 'run' },
  57: { sport: 'run', indoor: true },
  73: { sport: 'swim' },
  74: { sport: 'swim', indoor: true },
  79: { sport: 'walk' },
};
const POOL_SWIM = 74;
const LONGEST_POOL_M = 100;
const PAUSE_SEGMENT = 39;
/** A watch and a fitness band. */
const WRIST_DEVICES = [1, 6];

const hr = { recordType: 'HeartRate', valueOf: (sample) => sample.beatsPerMinute };
const power = { recordType: 'Power', valueOf: (sample) => sample.power.inWatts };
const cadence = { recordType: 'StepsCadence', valueOf: (sample) => sample.rate };
const speed = { recordType: 'Speed', valueOf: (sample) => sample.speed.inMetersPerSecond };
const cycleCadence = {
  recordType: 'CyclingPedalingCadence',
  valueOf: (sample) => sample.revolutionsPerMinute,
};

/** Each sport's series, and the record that it comes from. */
export const SAMPLED_RECORDS = {
  run: { hr, speed, cadence, runPower: power },
  walk: { hr, speed, cadence },
  cycle: { hr, speed, cycleCadence, cyclePower: power },
  swim: { hr },
  other: { hr },
};

export const readSpan = (record) => ({
  start: Date.parse(record.startTime),
  end: Date.parse(record.endTime),
});

export const readSessionSport = (session) => EXERCISE_TYPES[session.exerciseType]?.sport ?? 'other';

function readPartSeconds(part, session) {
  const { start, end } = readSpan(part);
  return [start, end].map((instant) => toWorkoutSeconds(readSpan(session), instant));
}

export const readSessionPauses = (session) =>
  session.segments
    .filter(({ segmentType }) => segmentType === PAUSE_SEGMENT)
    .map((segment) => readPartSeconds(segment, session));

export const readSessionLaps = (session) =>
  session.laps.map((lap) => {
    const [startS, endS] = readPartSeconds(lap, session);
    return { startS, endS, activeSeconds: null, distanceM: lap.length.inMeters || null };
  });

/**
 * The store has no type for an e-bike, so only the ride's title or its app can name one. A pool's laps are its lengths.
 * @returns {import('@/domain/workout/shapes').Remarks}
 */
export function readSessionRemarks(session) {
  const isAssisted =
    readSessionSport(session) === 'cycle' && isEBikeName(`${session.title} ${session.metadata.dataOrigin}`);
  const poolLengthM =
    session.exerciseType === POOL_SWIM && min(readSessionLaps(session), (lap) => lap.distanceM);
  return {
    ...(isAssisted && { isAssisted }),
    ...(poolLengthM <= LONGEST_POOL_M && poolLengthM && { poolLengthM }),
  };
}

/** The store's cadence is meant to be steps, but apps pass on what their device gave. */
export function withCadenceInSteps(series, sport) {
  const cadence = series.cadence && mendMixedCadence(series.cadence, sport);
  return cadence ? { ...series, cadence } : series;
}

/**
 * @param {import('@/domain/workout/shapes').Series | null} distance A session has no total of its own
 * @returns {import('@/domain/workout/shapes').WorkoutHeader}
 */
export function readSessionHeader(session, distance) {
  const { id, dataOrigin, device } = session.metadata;
  const { start, end } = readSpan(session);
  const pauses = readSessionPauses(session);
  return {
    id,
    sourceId: dataOrigin,
    sourceName: device?.model || device?.manufacturer || getAppName(dataOrigin),
    sport: readSessionSport(session),
    indoor: EXERCISE_TYPES[session.exerciseType]?.indoor ?? false,
    fromWatch: WRIST_DEVICES.includes(device?.type),
    start,
    end,
    utcOffsetMin: session.startZoneOffset ? session.startZoneOffset.totalSeconds / 60 : null,
    // Many apps write no pauses, so without any the active time is unknown, and the analysis finds it.
    activeSeconds: pauses.length > 0 ? (end - start) / 1000 - sumSeconds(pauses) : null,
    distanceM: distance?.v[distance.v.length - 1] || null,
    avgHr: null,
  };
}

export const toSampledReadings = (records, valueOf) =>
  records.flatMap(({ samples }) =>
    samples.map((sample) => {
      const time = Date.parse(sample.time);
      return { start: time, end: time, value: valueOf(sample) };
    }),
  );

export const toDistanceReadings = (records) =>
  records.map((record) => ({ ...readSpan(record), value: record.distance.inMeters }));

/** An absent altitude arrives as exactly 0. */
export function readSessionRoute(locations, session) {
  const fixes = locations.map(({ time, latitude, longitude, altitude }) => ({
    time: Date.parse(time),
    lat: latitude,
    lon: longitude,
    alt: altitude.inMeters || NaN,
  }));
  return buildRouteAnswer(fixes, readSpan(session));
}
