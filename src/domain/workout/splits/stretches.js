import { lastItem } from '../columns';
import { cosDegrees, measureLine } from '../geo';
import { sliceProfile, unpackProfile } from '../detail/distanceProfile';
import { findHourDuring } from './splits';
import { hasWind } from './wind';

/**
 * @typedef {object} Stretch About 100 m of a split.
 * @property {number} lengthM
 * @property {number | null} riseM
 * @property {number | null} headwindMs The forecast's wind along the way
 */

/** Over less than this, a gradient is mostly noise. */
const SHORTEST_M = 50;
/** A split has one hour's weather, as its row shows. Anything longer follows the clock. */
const LONGEST_IN_ONE_HOUR_M = 2000;

/** @returns {Stretch[]} */
export function buildStretches(detail, { fromM, toM }, hours) {
  const part = sliceProfile(unpackProfile(detail), fromM, toM);
  const { distanceM, activeS, pausedS, heightM, lat, lon } = part;
  const splitHour = toM - fromM <= LONGEST_IN_ONE_HOUR_M && findHourDuring(part, detail, hours);
  const measureHeadwind = (a, b) => {
    const hour = splitHour || findHourDuring({ activeS: [activeS[a]], pausedS: [pausedS[a]] }, detail, hours);
    if (!hasWind(hour)) return null;
    const line = measureLine({ lat: lat[a], lon: lon[a] }, { lat: lat[b], lon: lon[b] });
    // On a bend only part of the way faces the wind, and without fixes none of it is known to.
    const straightness = Math.min(1, line.lengthM / (distanceM[b] - distanceM[a]));
    return straightness * hour.windMs * cosDegrees(hour.windFromDeg - line.bearingDeg);
  };

  const stretches = [];
  for (let from = 0, to = 1; to < distanceM.length; to++) {
    const lengthM = distanceM[to] - distanceM[from];
    const isLast = to === distanceM.length - 1;
    if (!isLast && Math.min(lengthM, lastItem(distanceM) - distanceM[to]) < SHORTEST_M) continue;
    stretches.push({
      lengthM,
      riseM: heightM && heightM[to] - heightM[from],
      headwindMs: lat && measureHeadwind(from, to),
    });
    from = to;
  }
  return stretches;
}
