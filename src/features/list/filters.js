import { METRES_IN } from '@/domain/measures';
import { parseDistance } from '@/locale/parse';

/**
 * @typedef {{minKm: number | null, maxKm: number | null}} DistanceRange
 * @typedef {{sportFilter: string, distanceFilter: DistanceRange, favouritesOnly: boolean}} Filters As in the settings
 */

export const ANY_DISTANCE = { minKm: null, maxKm: null };

/** @type {Filters} */
export const NO_FILTERS = { sportFilter: 'all', distanceFilter: ANY_DISTANCE, favouritesOnly: false };

const isLimited = ({ minKm, maxKm }) => minKm !== null || maxKm !== null;

/**
 * Gives the test of whether an entry passes every filter. Distances are compared as they are shown, to a hundredth
 * of the unit, so that a "10.00 km" run is never left out of "up to 10 km".
 * @param {Filters} filters
 */
export function createFilter({ sportFilter, distanceFilter, favouritesOnly }, unitM) {
  const toHundredths = (metres) => Math.round((metres / unitM) * 100);
  const least = toHundredths((distanceFilter.minKm ?? 0) * METRES_IN.km);
  const most = toHundredths((distanceFilter.maxKm ?? Infinity) * METRES_IN.km);
  const isInRange = (metres) =>
    metres !== null && toHundredths(metres) >= least && toHundredths(metres) <= most;
  const anyDistance = !isLimited(distanceFilter);

  return (entry) =>
    (sportFilter === 'all' || entry.sport === sportFilter) &&
    (!favouritesOnly || entry.favourite) &&
    (anyDistance || isInRange(entry.distanceM));
}

/**
 * The range that two typed distances mean, in the device's unit. An empty one is no limit.
 * @returns {{range: DistanceRange} | {problems: {from?: string, to?: string}}} A problem of `parseDecimal`, or 'reversed'
 */
export function readRange(typed, conventions) {
  const [from, to] = [typed.from, typed.to].map((text) => {
    const { value, problem } = parseDistance(text, conventions);
    return problem === 'empty' ? { km: null } : { km: value / METRES_IN.km, problem };
  });
  if (from.problem || to.problem) return { problems: { from: from.problem, to: to.problem } };
  if (from.km > (to.km ?? Infinity)) return { problems: { to: 'reversed' } };
  return { range: { minKm: from.km, maxKm: to.km } };
}
