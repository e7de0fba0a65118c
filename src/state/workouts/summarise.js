import { outlineIntervals } from '@/domain/log/intervalOutline';
import { packRoutePoints } from '@/domain/log/routePoints';
import { findRecordEfforts } from '@/domain/records/recordEfforts';
import { analyse } from '@/domain/workout/analysis/analyse';
import { ANALYSIS_VERSION } from '@/domain/workout/detail/buildDetail';
import { isGuided } from '@/domain/workout/story/guidedReps';
import { roundForStorage } from '@/storage/workoutTable';
import { fingerprintRecording } from './fingerprint';
import { parseHeader } from './workoutHeader';

/** @typedef {import('@/storage/workoutTable').StoredWorkout} StoredWorkout */

/** @returns {StoredWorkout} All that is known of a workout whose samples could not be read */
export const summariseUnread = (header) => ({
  ...header,
  activeSeconds: header.activeSeconds || (header.end - header.start) / 1000,
  distanceM: header.distanceM || null,
  avgHr: header.avgHr || null,
  elevationGainM: null,
  guided: false,
  hasRoute: false,
  endsEarly: false,
  title: null,
  efforts: [],
  routePoints: null,
  intervals: null,
  kept: false,
  unread: true,
  partial: false,
  stamp: '',
  analysisVersion: ANALYSIS_VERSION,
  stated: [header.end - header.start, header.activeSeconds, header.distanceM, header.avgHr],
  weather: null,
});

/** @returns {{workout: StoredWorkout, analysis: import('@/domain/workout/shapes').Analysis}} */
export function summarise(recording, kept) {
  const analysis = analyse(recording);
  const { summary } = analysis;
  const listed = summariseUnread(parseHeader(recording));
  const workout = {
    ...listed,
    end: roundForStorage(summary.end) ?? listed.end,
    activeSeconds: roundForStorage(summary.activeSeconds) ?? listed.activeSeconds,
    distanceM: roundForStorage(summary.distanceM),
    elevationGainM: roundForStorage(summary.elevationGainM),
    avgHr: roundForStorage(summary.avgHr),
    guided: isGuided(analysis.laps),
    hasRoute: summary.hasRoute,
    endsEarly: recording.endsEarly === true,
    title: recording.title || null,
    efforts: findRecordEfforts(analysis).map(([seconds, offsetM]) => [
      roundForStorage(seconds),
      Math.round(offsetM),
    ]),
    routePoints: packRoutePoints(analysis),
    intervals: outlineIntervals(analysis),
    kept,
    unread: false,
    partial: recording.partial === true,
    stamp: fingerprintRecording(recording),
  };
  return { workout, analysis };
}
