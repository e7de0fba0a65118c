import { readWorkoutFile } from './readWorkoutFile';
import release from '../../../test/releases/1.0.0.json';

test('a file gets the id that release 1.0.0 gave it, so stored choices still find it', async () => {
  const sourceId = 'file-a7c41d65fcbdfeac09c4';
  const bytes = Uint8Array.from(atob(release.files[`${sourceId}.workouts`]), (char) => char.charCodeAt(0));
  const [first] = await readWorkoutFile({ name: 'Any name.gpx', bytes });
  expect(first).toMatchObject({ sourceId, id: `${sourceId}-0` });
});
