import { projectFiles } from '@test/projectFiles';

const SWIFT_WRITES =
  /\.(save|delete|deleteObjects|add|addSamples|addMetadata|addWorkoutEvents|finishWorkout|finishRoute|finishSeries|insertRouteData)\b|HK(WorkoutRoute|QuantitySeriesSample|Workout)Builder\b|\bHK(Workout|QuantitySample|CategorySample)\(/;
const SCRIPT_WRITES = /\b(insertRecords|deleteRecordsBy\w+)\b|accessType: ['"]write|health\.WRITE_/;

const linesMatching = (files, pattern) =>
  files.flatMap(({ name, text }) =>
    text
      .split('\n')
      .filter((line) => pattern.test(line))
      .map((line) => `${name}: ${line.trim()}`),
  );

const swift = projectFiles(['modules', 'targets'], /\.swift$/);

test('no Swift saves to the health store, or deletes from it', () => {
  expect(swift.map(({ name }) => name)).toContain('modules/health-store/ios/HealthQueries.swift');
  expect(linesMatching(swift, SWIFT_WRITES)).toEqual([
    'targets/watch/Workout.swift: RunLoop.main.add(timer, forMode: .common)',
  ]);
});

test('only the watch asks to share, only workouts, and it discards the system’s workout', () => {
  expect(linesMatching(swift, /toShare: (?!\[\])/)).toEqual([
    expect.stringMatching(/^targets\/watch\/Workout\.swift: .*toShare: \[HKObjectType\.workoutType\(\)\],/),
  ]);
  expect(linesMatching(swift, /\.discardWorkout\(\)/)).toHaveLength(1);
});

test('no script writes to Health Connect', () => {
  const scripts = projectFiles(['src', 'plugins'], /(?<!\.test)\.jsx?$/);
  expect(scripts.map(({ name }) => name)).toContain('src/sources/health/healthConnect/healthConnect.js');
  expect(linesMatching(scripts, SCRIPT_WRITES)).toEqual([]);
});

test.each([
  ['try await store.save(workout)', SWIFT_WRITES],
  ['builder.finishWorkout { _, _ in }', SWIFT_WRITES],
  ['builder.add(samples) { _, _ in }', SWIFT_WRITES],
  ['HKWorkoutRouteBuilder(healthStore: store, device: nil)', SWIFT_WRITES],
  ['library.insertRecords(records)', SCRIPT_WRITES],
  ["({ accessType: 'write', recordType })", SCRIPT_WRITES],
])('the check would catch %s', (line, pattern) => {
  expect(line).toMatch(pattern);
});
