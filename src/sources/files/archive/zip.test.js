import { createHash } from 'node:crypto';
import { strFromU8, strToU8, zipSync } from 'fflate';
import { MAX_FILE_BYTES } from '../FileError';
import { unpack } from './unpack';
import { startZips } from './zip';

const filesIn = async (bytes) => [...(await unpack({ name: 'all.zip', bytes })).files];
const namesIn = async (bytes) => (await filesIn(bytes)).map(({ name }) => name);
const RUN = strToU8('<gpx/>');

test('gives the workout files from any folder, and nothing else', async () => {
  const bytes = zipSync({
    'a/Zoë.GPX': RUN,
    'b.fit': [RUN, { level: 0 }],
    '__MACOSX/._b.fit': RUN,
    'c.csv': RUN,
  });
  expect((await unpack({ name: 'all.zip', bytes })).count).toBe(2);
  expect((await filesIn(bytes)).map((file) => [file.name, strFromU8(file.bytes)])).toEqual([
    ['Zoë.GPX', '<gpx/>'],
    ['b.fit', '<gpx/>'],
  ]);
});

test('refuses one without workouts, and one that is cut off', async () => {
  await expect(filesIn(zipSync({ 'notes.txt': RUN }))).rejects.toMatchObject({ code: 'notWorkout' });
  await expect(filesIn(zipSync({ 'a.gpx': RUN }).slice(0, -30))).rejects.toMatchObject({ code: 'cutOff' });
});

test('refuses a file that unpacks to over 50 MB, whatever size it states', async () => {
  const bytes = Buffer.from(zipSync({ 'a.gpx': new Uint8Array(MAX_FILE_BYTES + 1) }, { level: 1 }));
  await expect(filesIn(bytes)).rejects.toMatchObject({ code: 'tooLarge' });
  bytes.writeUInt32LE(10, 22);
  bytes.writeUInt32LE(10, bytes.lastIndexOf('PK\x01\x02') + 24);
  await expect(filesIn(bytes)).rejects.toMatchObject({ code: 'tooLarge' });
});

test('packs files of one name side by side', async () => {
  const zips = startZips();
  for (let count = 0; count < 3; count++) zips.add({ name: 'run.tcx', bytes: RUN });
  expect(await namesIn(zips.finish()[0])).toEqual(['run.tcx', 'run-2.tcx', 'run-3.tcx']);
});

test('packs hundreds of files into parts that each stay under the limit', async () => {
  const zips = startZips(30_000);
  const files = Array.from({ length: 300 }, (_, index) => ({
    name: `${index}.tcx`,
    bytes: strToU8(createHash('sha512').update(String(index)).digest('hex').repeat(5)),
  }));
  files.forEach(zips.add);
  const parts = zips.finish();
  expect(parts.length).toBeGreaterThan(1);
  expect(parts.filter((part) => part.length > 30_000)).toEqual([]);
  const asText = ({ name, bytes }) => name + strFromU8(bytes);
  expect((await Promise.all(parts.map(filesIn))).flat().map(asText)).toEqual(files.map(asText));
});
