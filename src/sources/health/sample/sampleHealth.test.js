import { TEST_NOW } from '@test/services';
import { METRICS } from '@/domain/metrics';
import { generateRecording } from './generateRecording';
import { SAMPLE_SETS } from './recipes';

const recent = SAMPLE_SETS.recent(TEST_NOW);

test('a recipe always gives the same recording', () => {
  expect(generateRecording(recent[1])).toEqual(generateRecording(recent[1]));
});

test('the recent weeks hold every metric, every sport, pauses and a treadmill run', () => {
  const recordings = recent.map(generateRecording);
  const metrics = new Set(recordings.flatMap(({ series }) => Object.keys(series)));
  expect([...metrics].sort()).toEqual([...METRICS, 'distance'].sort());
  expect(new Set(recordings.map(({ sport }) => sport))).toEqual(
    new Set(['run', 'cycle', 'walk', 'swim', 'other']),
  );
  expect(recordings.some(({ pauses }) => pauses.length > 0)).toBe(true);
  expect(recordings.some(({ sport, indoor, route }) => sport === 'run' && indoor && !route)).toBe(true);
});

test.each(recent.filter((recipe) => !recipe.totalsOnly))(
  'the samples of $id end at its stated totals',
  (recipe) => {
    const { series, start, end, distanceM } = generateRecording(recipe);
    expect(series.distance.v.at(-1)).toBeCloseTo(distanceM, 3);
    expect(series.distance.t.at(-1)).toBeCloseTo((end - start) / 1000, 3);
  },
);

test('ten years hold 3,000 workouts, all in the past', () => {
  const starts = SAMPLE_SETS.tenYears(TEST_NOW).map(({ start }) => start);
  expect(starts).toHaveLength(3000);
  expect(Math.max(...starts)).toBeLessThan(TEST_NOW);
  expect(new Date(Math.min(...starts)).getFullYear()).toBe(2017);
});
