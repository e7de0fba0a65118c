import { findMedian } from '../../columns';

/** No one takes more strides a minute than this, so a higher value counts single steps. */
const MOST_STRIDES = { run: 125, walk: 80 };
const FEWEST_SAMPLES = 20;
/** Strides, doubled, come this near to the same runner's steps. A walk among the running does not. */
const SAME_SHARE = 0.13;

/** The stretches of samples that are low enough to be strides, each as `[first, after last]`, and the other values. */
function separate(v, most) {
  const [low, high] = [[], []];
  let from = 0;
  for (let i = 0; i <= v.length; i++) {
    if (i < v.length && !(v[i] > most)) continue;
    if (i > from) low.push([from, i]);
    if (i < v.length) high.push(v[i]);
    from = i + 1;
  }
  return { low, high };
}

/**
 * Some devices change between strides and steps during a workout, which shows as stretches at half of the rest.
 * @param {import('../../shapes').Series} cadence
 * @param {'run' | 'walk'} sport
 * @returns {import('../../shapes').Series | null} In steps throughout; null if it is not mixed
 */
export function mendMixedCadence({ t, v }, sport) {
  const { low, high } = separate(v, MOST_STRIDES[sport]);
  if (high.length < FEWEST_SAMPLES) return null;
  const steps = findMedian(high);
  const halved = low.filter(([from, to]) => {
    const strides = findMedian(v.slice(from, to).filter((value) => value > 0));
    return Math.abs((strides * 2) / steps - 1) <= SAME_SHARE;
  });
  if (!halved.some(([from, to]) => to - from >= FEWEST_SAMPLES)) return null;
  const mended = Float64Array.from(v);
  for (const [from, to] of halved) for (let i = from; i < to; i++) mended[i] *= 2;
  return { t, v: mended };
}

/** A file's cadence on foot, which may count strides, steps or each in turn, in steps a minute. */
export function convertToSteps(cadence, sport) {
  const { t, v } = cadence;
  const most = MOST_STRIDES[sport];
  let [high, low] = [0, 0];
  for (let i = 0; i < v.length; i++) {
    if (v[i] > most) high++;
    else if (v[i] > 0) low++;
  }
  const mended = Math.min(high, low) >= FEWEST_SAMPLES && mendMixedCadence(cadence, sport);
  return mended || (high > low ? cadence : { t, v: v.map((strides) => strides * 2) });
}
