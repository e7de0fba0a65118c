import { findMedian, rescaleColumn } from '../../columns';

/** No one takes more strides a minute than this, so a higher value counts single steps. */
const MOST_STRIDES = { run: 125, walk: 80 };
/** Fewer samples in a row are a sensor's fault, not another unit. */
const FEWEST_SAMPLES = 20;
/** Strides, doubled, come this near to the same runner's steps. A walk among the running does not. */
const SAME_SHARE = 0.13;

const listReadings = (v, [from, to]) => v.slice(from, to).filter((value) => value > 0);
const countRows = ([from, to]) => to - from;

/** The stretches that plainly count steps, each as `[first, after last]`. */
function findStepStretches(v, most) {
  const stretches = [];
  for (let i = 0, from = 0, count = v.length; i <= count; i++) {
    if (v[i] > most) continue;
    if (i - from >= FEWEST_SAMPLES) stretches.push([from, i]);
    from = i + 1;
  }
  return stretches;
}

/**
 * Some devices change between strides and steps during a workout, which shows as stretches at half of the rest.
 * @param {import('../../shapes').Series} cadence
 * @param {'run' | 'walk'} sport
 * @returns {import('../../shapes').Series | null} In steps throughout; null if no stretch plainly counts steps
 */
export function mendMixedCadence(cadence, sport) {
  const { t, v } = cadence;
  const most = MOST_STRIDES[sport];
  const inSteps = findStepStretches(v, most);
  if (inSteps.length === 0) return null;
  const steps = findMedian(inSteps.flatMap((stretch) => [...listReadings(v, stretch)]));
  const countsStrides = (stretch) => {
    const readings = listReadings(v, stretch);
    const halves = readings.filter((value) => Math.abs((value * 2) / steps - 1) <= SAME_SHARE);
    const isMostOfIt = countRows(stretch) > v.length / 2 && findMedian(readings) < most * 0.8;
    return (halves.length >= FEWEST_SAMPLES && halves.length >= readings.length / 3) || isMostOfIt;
  };
  const between = [...inSteps, [v.length]].map(([to], k) => [inSteps[k - 1]?.[1] ?? 0, to]);
  const inStrides = between.filter(countsStrides);
  if (inStrides.length === 0) return cadence;
  const mended = Float64Array.from(v);
  for (const [from, to] of inStrides) for (let i = from; i < to; i++) if (v[i] <= most) mended[i] *= 2;
  return { t, v: mended };
}

/** A file's cadence on foot, which may count strides, steps or each in turn, in steps a minute. */
export function convertToSteps(cadence, sport) {
  const mended = mendMixedCadence(cadence, sport);
  if (mended) return mended;
  const { t, v } = cadence;
  const most = MOST_STRIDES[sport];
  let balance = 0;
  for (let i = 0, count = v.length; i < count; i++) if (v[i] > 0) balance += v[i] > most ? 1 : -1;
  return balance > 0 ? cadence : { t, v: rescaleColumn(v, 0, 1 / 2) };
}
