import { wrapDegrees } from '../geo';
import { measureHalves } from './halves';
import { packLaps } from './packedLaps';
import { packOverviews } from './overviews';
import { packProfile } from './distanceProfile';
import { packRouteLine } from './routeLine';
import { placeRests } from './spans';
import { findStops } from './stops';

/** Raise this when a change to the analysis makes cached details or summaries out of date. */
export const ANALYSIS_VERSION = 2;

/**
 * @param {import('../shapes').Analysis} analysis
 * @returns {import('../shapes').WorkoutDetail}
 */
export function buildDetail(analysis) {
  const { summary, track, path, clock } = analysis;
  const [firstPause] = clock.pauses;
  return {
    sport: summary.sport,
    movingStart: summary.start + (firstPause?.[0] === 0 ? firstPause[1] * 1000 : 0),
    activeSeconds: summary.activeSeconds,
    distanceM: summary.distanceM,
    place: path && { lat: path.lat[0], lon: wrapDegrees(path.lon[0]) },
    profile: track && packProfile(analysis),
    laps: packLaps(analysis),
    stops: findStops(analysis),
    vehicles: analysis.vehicles,
    rests: placeRests(analysis),
    halves: measureHalves(analysis),
    route: path && packRouteLine(analysis),
    overviews: packOverviews(analysis),
  };
}
