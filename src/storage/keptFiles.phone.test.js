import { File } from 'expo-file-system';
import { openKeptFiles } from './keptFiles';

const bytes = (...values) => Uint8Array.from(values);

afterEach(() => jest.restoreAllMocks());

test('keeps, replaces and removes bytes, in a folder of its space', async () => {
  const files = openKeptFiles('one');
  expect(await files.list()).toEqual([]);
  await files.write('a.fit', bytes(1, 2, 3));
  await files.write('a.fit', bytes(4));
  expect(await files.list()).toEqual(['a.fit']);
  expect(await openKeptFiles('one').read('a.fit')).toEqual(bytes(4));
  expect(await openKeptFiles('other').read('a.fit')).toBeNull();

  await files.remove('a.fit');
  await files.remove('a.fit');
  expect(await files.list()).toEqual([]);
});

test('a write that fails leaves the file as it was', async () => {
  const files = openKeptFiles('full');
  await files.write('a.fit', bytes(1));
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('No space left');
  });
  await expect(files.write('a.fit', bytes(2))).rejects.toMatchObject({ code: 'unwritable' });
  expect(await files.list()).toEqual(['a.fit']);
  expect(await files.read('a.fit')).toEqual(bytes(1));
});
