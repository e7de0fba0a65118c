import { bisectLeft, bisectRight } from 'd3-array';
import { METRES_IN } from '@/domain/measures';
import { getSportTraits, POOL_SPLIT } from '@/domain/sports';
import { lastItem, memoiseByRef, packColumn, unpackColumn, interpolateAt } from '../columns';
import { averageBetween } from '../analysis/timedSeries';

/**
 * @typedef {object} Profile A workout at marks along its distance: about every 100 m, and at each whole
 *   kilometre and mile, so that splits in either unit are exact.
 * @property {number[]} distanceM
 * @property {number[]} activeS
 * @property {number[]} pausedS Since the start
 * @property {number[] | null} hr The mean since the mark before, and −1 where that is unknown
 * @property {number[] | null} cyclePower Likewise
 * @property {number[] | null} heightM
 * @property {number[] | null} lat
 * @property {number[] | null} lon
 */

/** Each column's precision when packed, in steps per unit. */
const STEPS_PER_UNIT = { activeS: 100, pausedS: 1, hr: 10, cyclePower: 1, heightM: 10, lat: 1e5, lon: 1e5 };
const MEAN_COLUMNS = ['hr', 'cyclePower'];
const MOST_STRETCHES = 450;
const LONGEST_EXACT_M = 1_000_000;
const LONGEST_POOL_SWIM_M = 20_000;

function chooseMarkSpacings({ sport, distanceM }) {
  if (distanceM > LONGEST_EXACT_M) return [distanceM / 1000];
  if (getSportTraits(sport).inPool && distanceM < LONGEST_POOL_SWIM_M)
    return [POOL_SPLIT, POOL_SPLIT * METRES_IN.yd, METRES_IN.mi];
  return [[100, 200, 250, 500].find((step) => distanceM / step <= MOST_STRETCHES) ?? 1000, METRES_IN.mi];
}

function placeMarks(workout) {
  const marks = [0, workout.distanceM];
  for (const step of chooseMarkSpacings(workout)) {
    for (let k = 1; k * step < workout.distanceM; k++) marks.push(k * step);
  }
  return Float64Array.from(marks)
    .sort()
    .filter((mark, k, all) => mark !== all[k - 1]);
}

/** The active time at each distance. Standing about after the last metre belongs to the end. */
export function findActiveTimes(track, distancesM) {
  const times = interpolateAt(track.distanceM, track.activeS, distancesM);
  times[times.length - 1] = lastItem(track.activeS);
  return times;
}

/** The seconds paused before each active time. Pauses before the first step or after the last are left out. */
export function sumPausesBefore({ clock, summary }, activeTimesS) {
  const { pauses } = clock;
  const startsS = clock.activeTimes(pauses.map(([from]) => from));
  let [next, total] = [0, 0];
  return activeTimesS.map((time) => {
    for (; next < pauses.length && startsS[next] < Math.min(time, summary.activeSeconds - 1); next++) {
      if (startsS[next] > 0) total += pauses[next][1] - pauses[next][0];
    }
    return total;
  });
}

/** Packs the profile for a WorkoutDetail. Its marks follow from the distance, so they are not stored. */
export function packProfile(analysis) {
  const { summary, track, clock, path, series, relief } = analysis;
  const activeS = findActiveTimes(track, placeMarks(summary));
  const fixesS = path && clock.activeTimes(path.t);
  const averageSinceMark = (metric) =>
    series[metric] && [
      -1,
      ...averageBetween(series[metric], activeS).means.map((mean) => (mean >= 0 ? mean : -1)),
    ];
  const columns = {
    activeS,
    pausedS: sumPausesBefore(analysis, activeS),
    hr: averageSinceMark('hr'),
    cyclePower: averageSinceMark('cyclePower'),
    heightM: relief && interpolateAt(relief.activeS, relief.heightM, activeS),
    lat: path && interpolateAt(fixesS, path.lat, activeS),
    lon: path && interpolateAt(fixesS, path.lon, activeS),
  };
  return Object.fromEntries(
    Object.entries(STEPS_PER_UNIT).map(([name, per]) => [
      name,
      columns[name] ? packColumn(columns[name], per) : null,
    ]),
  );
}

/** @type {(detail: import('../shapes').WorkoutDetail) => Profile} */
export const unpackProfile = memoiseByRef((detail) => {
  const profile = { distanceM: Array.from(placeMarks(detail)) };
  for (const [name, per] of Object.entries(STEPS_PER_UNIT)) {
    profile[name] = detail.profile[name] && unpackColumn(detail.profile[name], per);
  }
  profile.activeS = profile.activeS.map((time) => Math.min(time, detail.activeSeconds));
  profile.activeS[profile.activeS.length - 1] = detail.activeSeconds;
  return profile;
});

/** The part of a profile between two distances, with a mark at each of them. */
export function sliceProfile(profile, fromM, toM) {
  const { distanceM } = profile;
  const first = bisectRight(distanceM, fromM, 1, distanceM.length - 1) - 1;
  const last = bisectLeft(distanceM, toM, first + 1, distanceM.length - 1);
  const around = distanceM.slice(first, last + 1);
  const part = {};
  for (const name in profile) {
    const column = (part[name] = profile[name] && profile[name].slice(first, last + 1));
    if (!column || MEAN_COLUMNS.includes(name)) continue;
    const ends = interpolateAt(around, column, [fromM, toM]);
    column[0] = ends[0];
    column[last - first] = ends[1];
  }
  return part;
}
