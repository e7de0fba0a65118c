import { METRES_IN } from '../measures';

/** @typedef {{low: number | null, high: number | null}} Ends The open end of a one-sided target is null */

export const KMH_IN_MPS = 3.6;

/** What a one-sided target asks for, by its kind and its open end. */
export const ONE_SIDED = {
  pace: { low: 'faster', high: 'slower' },
  speed: { high: 'faster', low: 'slower' },
  hr: { low: 'under', high: 'over' },
};

const mapEnds = ({ low, high }, convert) => ({
  low: low === null ? null : convert(low),
  high: high === null ? null : convert(high),
});
/** From s/km to m/s, or back. The ends change places. */
const invertPace = ({ low, high }) => mapEnds({ low: high, high: low }, (value) => METRES_IN.km / value);

/** @returns {Ends} In the target's own unit */
export const getTargetEnds = ({ targetLow, targetHigh, openEnd }) => ({
  low: openEnd === 'low' ? null : targetLow,
  high: openEnd === 'high' ? null : targetHigh,
});

/** @returns {Ends | null} A pace or speed target in metres a second */
export function toSpeedBand(target) {
  if (target.targetKind === 'pace') return invertPace(getTargetEnds(target));
  if (target.targetKind === 'speed') return mapEnds(getTargetEnds(target), (kmh) => kmh / KMH_IN_MPS);
  return null;
}

/** @returns {Ends | null} In metres a second or beats a minute, so `low` is the lesser effort */
export const toEffortBand = (target) =>
  target.targetKind === 'hr' ? getTargetEnds(target) : toSpeedBand(target);

/** The reverse of `toEffortBand`, without the conversions' rounding error. */
export function fromEffortBand(kind, band) {
  const ends =
    kind === 'pace' ? invertPace(band) : mapEnds(band, (end) => (kind === 'speed' ? end * KMH_IN_MPS : end));
  return mapEnds(ends, (end) => Number(end.toFixed(6)));
}

/** For estimates, a one-sided target is held at its one edge. */
export const closeEnds = ({ low, high }) => ({ low: low ?? high, high: high ?? low });
