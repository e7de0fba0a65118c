import { generateRecording } from './generateRecording';
import { SAMPLE_SETS } from './recipes';

test('the guided run is 5 × 800 m at 3:50–4:00, the last one too slow', () => {
  const { title, laps, activeSeconds, distanceM } = generateRecording(
    SAMPLE_SETS.guidedRun(Date.UTC(2027, 0, 6))[0],
  );
  const reps = laps.filter(({ step }) => step.kind === 'work');
  expect(title).toBe('Tuesday 800s');
  expect(reps.map((lap) => Math.round((1000 * lap.activeSeconds) / lap.distanceM))).toEqual([
    232, 231, 235, 236, 246,
  ]);
  expect(reps[4].step).toMatchObject({
    goal: { distanceM: 800 },
    target: { low: 230, high: 240 },
    repeat: 5,
  });
  expect(laps.at(-1).endS).toBeCloseTo(activeSeconds);
  expect(laps.reduce((sum, lap) => sum + lap.distanceM, 0)).toBe(distanceM);
});
