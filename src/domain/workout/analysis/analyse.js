import { METRIC_TRAITS } from '@/domain/metrics';
import { getSportTraits, SPORTS } from '@/domain/sports';
import { interpolateAt, lastItem } from '../columns';
import { buildPath } from './2-distance/path';
import { buildProgress } from './2-distance/progress';
import { createActiveClock } from './3-pauses/clock';
import { findPauses } from './3-pauses/pauses';
import { findRests } from './4-track/rests';
import { buildTrack } from './4-track/track';
import { findVehicles } from './4-track/vehicles';
import { pickAltitude } from './5-sensors/altitude';
import { buildRelief } from './5-sensors/elevation';
import { averageBetween, buildTimedSeries } from './timedSeries';
import { sortByTime, measureSpan } from './timeOrder';

function pickAverageHeartRate(statedHr, series, activeSeconds) {
  if (statedHr >= METRIC_TRAITS.hr.low && statedHr <= METRIC_TRAITS.hr.high) return statedHr;
  return series ? averageBetween(series, [0, activeSeconds]).mean : null;
}

const pickFullest = (tables) => tables.reduce((a, b) => (b.t.length > (a?.t.length ?? 1) ? b : a), null);

/**
 * @param {import('../shapes').Recording} recording
 * @returns {import('../shapes').Analysis}
 */
export function analyse(recording) {
  const { id, sourceId, sourceName, indoor, fromWatch, start, utcOffsetMin } = recording;
  const sport = SPORTS.includes(recording.sport) ? recording.sport : 'other';
  const traits = getSportTraits(sport);
  const limits = traits.speedLimits;
  const statedM = recording.distanceM > 0 && recording.distanceM < Infinity ? recording.distanceM : null;

  const { series, route, untimed } = sortByTime(recording);
  const moving = [series.distance, route].filter(Boolean);
  const spanS = measureSpan(recording, moving) || measureSpan(recording, Object.values(series));
  const path = buildPath(route, traits, spanS);
  const isInPool = traits.inPool && (indoor || !path);
  const progress = buildProgress(recording, series, { traits, path, isInPool, statedM, spanS });

  const unplacedM = progress && statedM ? Math.max(0, statedM - lastItem(progress.distanceM)) : 0;
  const timing = findPauses(recording, progress ?? pickFullest(Object.values(series)), { spanS, unplacedM });
  const { activeSeconds } = timing;
  const clock = createActiveClock(timing, spanS);
  const { distanceM, track } = buildTrack(progress, clock, {
    statedM,
    activeSeconds,
    indoor: indoor || !path,
    limits,
  });

  const altitude = pickAltitude(series, route, { sport, indoor });
  const timed = buildTimedSeries({ ...series, altitude }, clock, activeSeconds);
  const relief = timed.altitude ? buildRelief(timed.altitude, clock.pauses) : null;
  const outdoorPath = indoor ? null : path;

  return {
    summary: {
      id,
      sourceId,
      sourceName,
      sport,
      indoor,
      fromWatch,
      start,
      end: start + Math.round(spanS * 1000),
      utcOffsetMin,
      activeSeconds,
      distanceM,
      elevationGainM: relief?.gainM ?? null,
      avgHr: pickAverageHeartRate(recording.avgHr, timed.hr, activeSeconds),
      hasRoute: outdoorPath !== null,
    },
    track,
    clock,
    path: outdoorPath,
    series: timed,
    relief,
    vehicles: track && traits.onFoot && !indoor ? findVehicles(track, limits) : [],
    rests: track && isInPool ? findRests(track) : [],
    untimed: track
      ? untimed.map((span) => [...interpolateAt(track.activeS, track.distanceM, clock.activeTimes(span))])
      : [],
    isAssisted: recording.isAssisted === true,
    laps: recording.laps ?? [],
  };
}
