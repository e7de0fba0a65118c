import { addMinutes } from 'date-fns/addMinutes';
import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';
import { buildGuidedRun } from './guidedRun';
import { seededRandom } from './waves';

/**
 * @typedef {object} Recipe What a sample workout is generated from.
 * @property {string} id
 * @property {number} seed
 * @property {import('@/domain/sports').Sport} sport
 * @property {number} start
 * @property {number} activeSeconds
 * @property {number} [distanceM]
 * @property {number} [hillM] About how far the ground rises above its mean
 * @property {string} [title]
 * @property {Effort[]} [efforts] Stretches in order
 * @property {boolean} [lapsByEffort] Each stretch is a lap
 * @property {{atS: number, seconds: number}[]} [stops] Pauses, by active time
 * @property {number} [everyS] Seconds between samples; 1 if absent
 * @property {boolean} [indoor]
 * @property {boolean} [startsNorth]
 * @property {boolean} [totalsOnly] It has no samples
 * @property {string} [copiedBy] The other app that wrote it
 *
 * @typedef {object} Effort
 * @property {number} toM
 * @property {number} speed Relative to the others
 * @property {number} [seconds] Exactly how long it takes; for all of a workout's efforts or for none
 * @property {boolean} [rest]
 * @property {import('@/domain/plan/shapes').LapStep} [step]
 */

const sixBy800 = [
  { toM: 2000, speed: 0.9 },
  ...Array.from({ length: 6 }, (_, rep) => [
    { toM: 2800 + rep * 1100, speed: 1.27 },
    { toM: 3100 + rep * 1100, speed: 0.74, rest: true },
  ]).flat(),
  { toM: 10_000, speed: 0.87 },
];

const fast10k = [
  { toM: 1000, speed: 0.95 },
  { toM: 11_000, speed: 1.03 },
  { toM: 12_040, speed: 0.97 },
];

const stop = (atS, seconds) => ({ atS, seconds });
const run = (distanceM, activeSeconds, more) => ({
  sport: 'run',
  distanceM,
  activeSeconds,
  hillM: 8,
  ...more,
});
const ride = (distanceM, activeSeconds, more) => ({
  sport: 'cycle',
  distanceM,
  activeSeconds,
  hillM: 38,
  everyS: 2,
  ...more,
});

/** Days ago, the time of day, and the workout. */
const RECENT_WEEKS = [
  [1, '08:12', run(12_040, 3588, { hillM: 15, efforts: fast10k, stops: [stop(1310, 42)] })],
  [2, '18:20', run(10_000, 3190, { hillM: 1.5, efforts: sixBy800, lapsByEffort: true })],
  [4, '10:05', ride(52_300, 6710, { stops: [stop(2100, 75), stop(4300, 840)] })],
  [5, '07:10', run(5000, 1500, { hillM: 0, indoor: true })],
  [7, '12:30', { sport: 'swim', distanceM: 1500, activeSeconds: 1935, indoor: true, everyS: 2 }],
  [
    8,
    '15:02',
    { sport: 'walk', distanceM: 6240, activeSeconds: 4420, hillM: 9, everyS: 3, stops: [stop(2400, 310)] },
  ],
  [9, '09:00', run(21_400, 7085, { hillM: 22, stops: [stop(3500, 95)] })],
  [12, '19:15', { sport: 'other', activeSeconds: 2400, indoor: true, totalsOnly: true }],
  [15, '17:45', run(7320, 2380)],
  [19, '09:40', ride(31_800, 4290)],
  [26, '08:30', run(10_150, 3205, { hillM: 18 })],
  [33, '11:10', ride(41_200, 5730, { stops: [stop(3000, 260)] })],
  [41, '18:05', run(5210, 1610)],
];

function getStartDaysAgo(now, daysAgo, time) {
  const [hours, minutes] = time.split(':').map(Number);
  return +set(subDays(now, daysAgo), { hours, minutes, seconds: 0, milliseconds: 0 });
}

const addDates = (now, rows) =>
  rows.map(([daysAgo, time, workout], index) => ({
    id: `sample-${index}`,
    seed: index + 1,
    start: getStartDaysAgo(now, daysAgo, time),
    ...workout,
  }));

/** A watch run, and another app's copy of it a minute later. */
function addCopy([original, ...older]) {
  const copy = { id: `${original.id}-copy`, start: +addMinutes(original.start, 1), copiedBy: 'Another app' };
  return [{ ...original, ...copy, distanceM: original.distanceM * 1.01 }, original, ...older];
}

function generateTenYears(count) {
  const random = seededRandom(count);
  return Array.from({ length: count }, (_, index) => {
    const daysAgo = 1 + Math.floor((index * 3652) / count);
    const time = `${6 + Math.floor(random() * 13)}:${Math.floor(random() * 60)}`;
    const [kind, length, form] = [random(), random() ** 2, 0.9 + 0.2 * random()];
    const [sport, leastM, mostM, speed] =
      kind < 0.7
        ? ['run', 4000, 24_000, 3.1]
        : kind < 0.9
          ? ['cycle', 18_000, 70_000, 7.4]
          : ['walk', 2500, 9000, 1.4];
    const distanceM = Math.round(leastM + length * (mostM - leastM));
    const activeSeconds = Math.round(distanceM / (speed * form));
    return [daysAgo, time, { sport, distanceM, activeSeconds, hillM: distanceM / 1100, everyS: 6 }];
  });
}

const TWO_RUNS = [
  [1, '08:12', run(8050, 2447, { startsNorth: true })],
  [3, '18:05', run(5210, 1610)],
];

/** Each set of sample workouts, newest first, as of `now`. */
export const SAMPLE_SETS = {
  none: () => [],
  recent: (now) => addCopy(addDates(now, RECENT_WEEKS)),
  twoRuns: (now) => addDates(now, TWO_RUNS),
  duplicate: (now) => addCopy(addDates(now, [[1, '08:12', run(10_000, 3050)]])),
  guidedRun: (now) => addDates(now, [[1, '18:30', buildGuidedRun()]]),
  // It opens on the same page as twoRuns, so that the two launches can be compared.
  tenYears: (now) => addDates(now, [TWO_RUNS[0], ...generateTenYears(3000).slice(1)]),
};
