import { METRIC_TRAITS } from '../metrics';
import { interpolateAt } from '../workout/columns';
import { wrapDegrees } from '../workout/geo';

/** A sample this near to a trackpoint shares it. */
const SHARED_S = 0.5;
/** A sensor's reading is repeated in later trackpoints for this long at most. */
const HELD_S = 15;

/** Adds to rising times those of `others` that are further than `apartS` from all of them. */
function mergeTimes(times, others, apartS) {
  const merged = [];
  let i = 0;
  for (let k = 0, count = others.length; k < count; k++) {
    const time = others[k];
    while (i < times.length && times[i] <= time) merged.push(times[i++]);
    if (!(time - merged[merged.length - 1] <= apartS || times[i] - time <= apartS)) merged.push(time);
  }
  while (i < times.length) merged.push(times[i++]);
  return merged;
}

/** The elapsed time of each row of the track, whatever it was made from. */
function findTrackTimes(track, clock, edgesS) {
  return track ? interpolateAt(clock.activeTimes(edgesS), edgesS, track.activeS) : [];
}

/** One time for each fix, then for what else was sampled between them, and for each stop and restart. */
function* collectTimes({ summary, track, clock, path, series }) {
  const spanS = (summary.end - summary.start) / 1000;
  const edgesS = [0, ...clock.pauses.flat(), spanS];
  const columns = new Set([findTrackTimes(track, clock, edgesS), ...Object.values(series).map(({ t }) => t)]);
  let times = path ? mergeTimes([], path.t, 0) : [];
  for (const column of columns) {
    yield;
    times = mergeTimes(times, column, SHARED_S);
  }
  if (times.length === 0) return [];

  times = mergeTimes(times, edgesS, 0.001);
  yield;
  let pause = 0;
  return times.filter((time) => {
    while (time > clock.pauses[pause]?.[1]) pause++;
    const [from, to] = clock.pauses[pause] ?? [];
    // A pause at either end of the workout needs no point on its outer side.
    const isPaused = (time > from || from === 0) && (time < to || to >= spanS);
    return time <= spanS + 0.001 && !isPaused;
  });
}

/** For each time, the value of the latest row up to `aheadS` after it, or NaN if that is over `heldS` old. */
function holdValues(t, v, times, { aheadS, heldS }) {
  let row = -1;
  return times.map((time) => {
    while (t[row + 1] <= time + aheadS && t[row] !== time) row++;
    return time - t[row] <= heldS ? v[row] : NaN;
  });
}

function sampleMetric(metric, { t, v }, times) {
  const { low, high } = METRIC_TRAITS[metric];
  // Climb is averaged over samples, so a repeated altitude would change it.
  const values = holdValues(t, v, times, {
    aheadS: SHARED_S,
    heldS: metric === 'altitude' ? SHARED_S : HELD_S,
  });
  return values.map((value) => (value >= low && value <= high ? value : NaN));
}

/**
 * A workout as one table, without what was sampled during pauses and without GPS faults.
 * @param {import('../workout/shapes').Analysis} analysis
 * @returns {Generator<undefined, Record<string, ArrayLike<number>>>} After steps between which the caller can give
 *   way: columns `t` and `activeS`, and those that the workout has of `lat`, `lon`, `distance` and the metrics
 */
export function* buildTrackpoints(analysis) {
  const { track, clock, path, series } = analysis;
  const t = yield* collectTimes(analysis);
  const points = { t, activeS: clock.activeTimes(t) };
  if (track) points.distance = interpolateAt(track.activeS, track.distanceM, points.activeS);
  yield;
  if (path) {
    const sampleFixes = (column) => holdValues(path.t, column, t, { aheadS: 0, heldS: 0 });
    points.lat = sampleFixes(path.lat);
    points.lon = sampleFixes(path.lon).map(wrapDegrees);
  }
  for (const [name, table] of Object.entries(series)) {
    yield;
    points[name] = sampleMetric(name, table, t);
  }
  return points;
}
