import { readFileSync } from 'node:fs';
import { sum } from 'd3-array';
import { describeWithOutsideFiles, hasOutsideFiles, outsidePath } from '@test/outsideFiles';
import { analyse } from '@/domain/workout/analysis/analyse';
import { findMedian } from '@/domain/workout/columns';
import { buildDetail } from '@/domain/workout/detail/buildDetail';
import { buildSplits } from '@/domain/workout/splits/splits';
import { readWorkoutFile } from '@/sources/files/readWorkoutFile';

const read = (name) => readFileSync(outsidePath('recordings', name));
const EXPECTED = hasOutsideFiles ? JSON.parse(read('expected.json')) : [{ file: 'each file' }];

/** `expected.json` has room for one sport a file. */
const MULTISPORT = { 'garmin-fenix3-triathlon.fit': ['swim', 'cycle', 'run'] };

const opened = new Map();
function recordingsIn(name) {
  if (!opened.has(name)) opened.set(name, readWorkoutFile({ name, bytes: new Uint8Array(read(name)) }));
  return opened.get(name);
}
const analysisOf = async (name, changes) => analyse({ ...(await recordingsIn(name))[0], ...changes });

function expectWithin(value, wanted, slack) {
  if (wanted !== null) expect(Math.abs(value - wanted)).toBeLessThanOrEqual(slack);
}

describeWithOutsideFiles('real recordings', () => {
  test.each(EXPECTED)('$file agrees with its device', async (expected) => {
    const analysis = await analysisOf(expected.file);
    const { summary } = analysis;
    const share = expected.derived ? 0.03 : 0.001;
    const sports = (await recordingsIn(expected.file)).map(({ sport }) => sport);
    expect(sports).toHaveLength(expected.workouts);
    expect(sports).toEqual(MULTISPORT[expected.file] ?? [expected.sport]);
    expectWithin(summary.activeSeconds, expected.activeSeconds, expected.activeSeconds * share);
    expectWithin(summary.distanceM, expected.distanceM, expected.distanceM * share);
    expectWithin(summary.avgHr, expected.avgHr, 2);
    // A pool's average leaves out the rests, which the samples do not mark.
    const fromSamples = (await analysisOf(expected.file, { avgHr: null })).summary.avgHr;
    expectWithin(fromSamples, expected.avgHr, summary.sport === 'swim' ? 5 : 2);
    const splits = buildSplits(buildDetail(analysis), { unitM: expected.splitM ?? 1000 });
    expected.splitSeconds?.forEach((seconds, k) => expectWithin(splits[k].seconds, seconds, 3));
  });

  test('the climb is within a median 10% on those that climb 50 m or more', async () => {
    const hilly = EXPECTED.filter(({ ascentM }) => ascentM >= 50);
    const errorOf = async ({ file, ascentM }) =>
      Math.abs((await analysisOf(file)).summary.elevationGainM / ascentM - 1);
    expect(findMedian(await Promise.all(hilly.map(errorOf)))).toBeLessThanOrEqual(0.1);
  });

  test('GPS altitude on a running track climbs at most 35 m', async () => {
    expect((await analysisOf('apple-watch-se-track-run.tcx')).summary.elevationGainM).toBeLessThanOrEqual(35);
  });

  test('no run is taken for a drive, and a pool’s rests are the time outside its lengths', async () => {
    for (const { file } of EXPECTED) expect((await analysisOf(file)).vehicles).toEqual([]);
    const { rests, laps, summary } = await analysisOf('garmin-fr735xt-pool-swim.fit');
    const swumS = sum(laps, (lap) => (lap.distanceM > 0 ? lap.activeSeconds : 0));
    expectWithin(summary.activeSeconds - sum(rests, ([, seconds]) => seconds), swumS, swumS / 50);
  });
});
