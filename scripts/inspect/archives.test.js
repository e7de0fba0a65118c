import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync, strToU8, zipSync } from 'fflate';
import { fitOf } from '@test/fitFiles';
import { describeOnHermes } from '@test/hermes';
import { buildRecording } from '@test/recordings';
import { gpxOf } from '@test/xmlFiles';

const folder = mkdtempSync(path.join(tmpdir(), 'inspect-'));
afterAll(() => rmSync(folder, { recursive: true }));

function inspect(bytes, ...options) {
  const file = path.join(folder, 'export');
  writeFileSync(file, bytes);
  const args = ['scripts/run-bundled.js', 'scripts/inspect/main.js', ...options, file];
  const { status, stdout, stderr } = spawnSync(process.execPath, args, { encoding: 'utf8' });
  return { status, stderr, ...(stdout && JSON.parse(stdout)) };
}

const run = (fields) => buildRecording({ legs: [{ distanceM: 1200 }], stepS: 5, ...fields });
const EXPORT = zipSync({
  'activities.csv': strToU8('1,,Canal loop,Walk,,activities/1.gpx.gz\n2,,By hand,Run,,'),
  'activities/1.gpx.gz': gzipSync(strToU8(gpxOf(run({ sport: null })))),
  'more.zip': zipSync({ 'run.fit': fitOf(run({ start: Date.UTC(2020, 0) })), 'empty.fit': new Uint8Array() }),
});

test('an archive gives its workouts, and lists what it skipped', () => {
  expect(inspect(EXPORT)).toMatchObject({
    workouts: [{ sport: 'walk' }, { sport: 'run' }],
    skipped: [
      { name: 'By hand', code: 'noFile' },
      { name: 'empty.fit', code: 'empty' },
    ],
  });
});

test('an archive that gives no workout is refused, with the reason', () => {
  expect(inspect(zipSync({ 'a.fit': new Uint8Array() }))).toEqual({
    status: 1,
    stderr: expect.stringContaining('export: a.fit: This file is empty.'),
  });
});

test('a file whose clock was not set needs --start', () => {
  const [undated, start] = [fitOf(run({ start: Date.UTC(1990, 0) })), '2026-05-10T08:00:00.000Z'];
  expect(inspect(undated)).toEqual({ status: 1, stderr: expect.stringMatching(/no date.*--start/) });
  expect(inspect(undated, '--start', start).workouts).toMatchObject([{ start }]);
});

describeOnHermes('--engine hermes', () => {
  test('reads an archive as Node does', () => {
    expect(inspect(EXPORT, '--engine', 'hermes')).toEqual(inspect(EXPORT));
  }, 300_000);
});
