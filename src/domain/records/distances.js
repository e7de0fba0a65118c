import { getSportTraits } from '../sports';

/** Metres by distance key. */
export const RECORD_METRES = {
  '1k': 1000,
  '2k': 2000,
  '5k': 5000,
  '10k': 10_000,
  '15k': 15_000,
  '20k': 20_000,
  half: 21_097.5,
  '25k': 25_000,
  '30k': 30_000,
  '40k': 40_000,
  marathon: 42_195,
  '50k': 50_000,
};

/**
 * The part of its workout that a medal or a record was set on.
 * @returns {import('../workout/shapes').Selection}
 */
export const getRecordStretch = ({ distanceKey, startOffsetM }) => ({
  fromM: startOffsetM,
  toM: startOffsetM + RECORD_METRES[distanceKey],
});

/** From the shortest to the longest. */
export const DISTANCE_KEYS = Object.keys(RECORD_METRES);

/** Whether a distance goes by the name of a race. Only on foot are there marathons: a ride has 42.2 km. */
export const hasRaceName = (distanceKey, sport) =>
  getSportTraits(sport).onFoot && (distanceKey === 'half' || distanceKey === 'marathon');
