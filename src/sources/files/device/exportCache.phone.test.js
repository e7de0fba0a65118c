import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { waitFor } from '@testing-library/react-native';
import { renderApp } from '@test/renderApp';
import { sweepAtLaunch, sweepExports } from './exportCache';
import { shareFile } from './shareFile';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
afterEach(() => jest.restoreAllMocks());

function leaveInCache(...path) {
  const file = new File(Paths.cache, ...path);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

async function exportFile(name) {
  await shareFile({ name, bytes: Uint8Array.of(1), mimeType: 'application/zip' });
  return new File(shareAsync.mock.lastCall[0]);
}

const setAge = (file, minutes) =>
  jest.spyOn(Date, 'now').mockReturnValue(file.lastModified + minutes * 60_000);

test('a launch sweeps old exports and the picker’s leftovers, but no copy picked afterwards', async () => {
  const [old, recent] = [await exportFile('old.tcx'), leaveInCache('exports', 'recent.tcx')];
  const leftover = leaveInCache('DocumentPicker', 'left.fit');
  jest.spyOn(File.prototype, 'lastModified', 'get').mockImplementation(function () {
    return Date.now() - (this.name === 'recent.tcx' ? 1 : 11) * 60_000;
  });
  await renderApp();
  await waitFor(() => expect([old.exists, leftover.exists, recent.exists]).toEqual([false, false, true]));

  const picked = leaveInCache('DocumentPicker', 'picked.fit');
  await Promise.all([sweepAtLaunch(), sweepExports()]);
  expect(picked.exists).toBe(true);
});

test('a sweep takes every export, also those of version 1.0.0, and nothing else', async () => {
  const exported = await exportFile('new.tcx');
  const loose = ['2026-05-10-0912-run.tcx', 'running-log-2026-05-10-2.zip'].map((name) => leaveInCache(name));
  const others = ['font.ttf', 'tiles.zip'].map((name) => leaveInCache(name));
  setAge(exported, 0);
  expect(exported.exists).toBe(true);
  await sweepExports();
  expect([exported, ...loose, ...others].filter((file) => file.exists)).toEqual(others);
});

test('a new export sweeps earlier ones, except one that was just handed over', async () => {
  const first = await exportFile('part-1.zip');
  setAge(first, 1);
  await exportFile('part-2.zip');
  expect(first.exists).toBe(true);
  setAge(first, 11);
  const third = await exportFile('part-3.zip');
  expect([first.exists, third.exists]).toEqual([false, true]);
});

test('a sweep goes on past a file that it cannot delete, and never rejects', async () => {
  const lock = () => {
    throw new Error('locked');
  };
  await sweepExports();
  const files = ['a.tcx', 'b.tcx'].map((name) => leaveInCache('exports', name));
  jest.spyOn(File.prototype, 'delete').mockImplementationOnce(lock);
  await sweepExports();
  expect(files.filter((file) => file.exists)).toHaveLength(1);
  jest.spyOn(Directory.prototype, 'list').mockImplementation(lock);
  await expect(sweepExports()).resolves.toBeUndefined();
});
