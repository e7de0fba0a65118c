import { RECORD_METRES } from './distances';

/** Seconds by distance key: the men's world records on the track or the road, or their pace where there is none. */
const RUN_SECONDS = {
  '1k': 131.96,
  '2k': 283.13,
  '5k': 755.36,
  '10k': 1571,
  '15k': 2442,
  '20k': 3260,
  half: 3440,
  '25k': 4268,
  '30k': 5130,
  '40k': 6850,
  marathon: 7235,
  '50k': 9523,
};

/** A descent beats any record on a track, so rides are held to what racers do down a mountain, in m/s. */
const getFastestRide = (metres) =>
  metres <= 2000 ? 28 : metres <= 5000 ? 25 : metres <= 10_000 ? 22 : metres <= 25_000 ? 19 : 17;

/** The least time in which anyone has covered a record distance. */
export const getWorldBestS = (sport, key) =>
  sport === 'run' ? RUN_SECONDS[key] : RECORD_METRES[key] / getFastestRide(RECORD_METRES[key]);
