import { fitOf } from '@test/fitFiles';
import { buildRecording } from '@test/recordings';
import { fileOf, gpxOf } from '@test/xmlFiles';
import { readWorkoutFile } from './readWorkoutFile';
import release from '../../../test/releases/1.0.0.json';

test('a file gets the id that release 1.0.0 gave it, so stored choices still find it', async () => {
  const sourceId = 'file-a7c41d65fcbdfeac09c4';
  const bytes = Uint8Array.from(atob(release.files[`${sourceId}.workouts`]), (char) => char.charCodeAt(0));
  const [first] = await readWorkoutFile({ name: 'Any name.gpx', bytes });
  expect(first).toMatchObject({ sourceId, id: `${sourceId}-0` });
});

test.each([
  ['FIT', fitOf],
  ['GPX', (recording) => fileOf(gpxOf(recording)).bytes],
])('a slow phone’s screen gets more turns while it reads a longer %s file', async (_, write) => {
  let now = 0;
  const clock = jest.spyOn(performance, 'now').mockImplementation(() => (now += 30));
  const timer = jest.spyOn(globalThis, 'setTimeout');
  async function countTurns(seconds) {
    const bytes = write(buildRecording({ legs: [{ seconds }] }));
    timer.mockClear();
    await readWorkoutFile({ name: 'a', bytes });
    return timer.mock.calls.length;
  }
  const [short, long] = [await countTurns(10), await countTurns(5000)];
  [clock, timer].forEach((spy) => spy.mockRestore());
  expect(long).toBeGreaterThan(short + 5);
});
