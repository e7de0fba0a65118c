import { clockOf } from './clock';
import { lastOf } from './columns';
import { hasAltitude, reliefOf } from './elevation';
import { meansBetween, METRIC_RULES, timedSeries } from './metrics';
import { pathOf } from './path';
import { findPauses } from './pauses';
import { progressOf } from './progress';
import { SPEED_LIMITS } from './speedLimits';
import { inTimeOrder, spanOf } from './timeOrder';
import { trackOf } from './track';

/** In water and on a treadmill, an altimeter measures only the air's pressure. */
function altitudeOf(series, route, { sport, indoor }) {
  if (sport === 'swim' || (indoor && sport !== 'cycle')) return undefined;
  return [series.altitude, route?.alt && { t: route.t, v: route.alt }].find(hasAltitude);
}

function averageHeartRate(statedHr, series, activeSeconds) {
  if (statedHr >= METRIC_RULES.hr.low && statedHr <= METRIC_RULES.hr.high) return statedHr;
  return series ? meansBetween(series, 'hr', [0, activeSeconds]).mean : null;
}

const fullestOf = (tables) => tables.reduce((a, b) => (b.t.length > (a?.t.length ?? 1) ? b : a), null);

/**
 * @param {import('./shapes').Recording} recording
 * @returns {import('./shapes').Analysis}
 */
export function analyse(recording) {
  const { id, sourceId, sourceName, indoor, fromWatch, start, utcOffsetMin } = recording;
  const sport = recording.sport in SPEED_LIMITS ? recording.sport : 'other';
  const limits = SPEED_LIMITS[sport];
  const statedM = recording.distanceM > 0 && recording.distanceM < Infinity ? recording.distanceM : null;

  const { series, route } = inTimeOrder(recording);
  const moving = [series.distance, route].filter(Boolean);
  const spanS = spanOf(recording, moving) || spanOf(recording, Object.values(series));
  const path = pathOf(route, limits, spanS);
  const counted = series.distance?.v ? series.distance : null;
  const progress = progressOf({ series: counted, path, statedM, limits, spanS });

  const unplacedM = progress && statedM ? Math.max(0, statedM - lastOf(progress.distanceM)) : 0;
  const timing = findPauses(recording, progress ?? fullestOf(Object.values(series)), { spanS, unplacedM });
  const { activeSeconds } = timing;
  const clock = clockOf(timing, spanS);
  const { distanceM, track } = trackOf(progress, clock, { statedM, activeSeconds, indoor, limits });

  const altitude = altitudeOf(series, route, { sport, indoor });
  const timed = timedSeries({ ...series, altitude }, clock, activeSeconds);
  const relief = timed.altitude ? reliefOf(timed.altitude, clock.pauses) : null;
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
      avgHr: averageHeartRate(recording.avgHr, timed.hr, activeSeconds),
      hasRoute: outdoorPath !== null,
    },
    track,
    clock,
    path: outdoorPath,
    series: timed,
    relief,
    laps: recording.laps ?? [],
  };
}
