import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { forecastFrom } from '@test/forecasts';

const folder = mkdtempSync(path.join(tmpdir(), 'forecast-'));
afterAll(() => rmSync(folder, { recursive: true }));

const HOURS = JSON.stringify(forecastFrom('2027-07-06T00:00-04:00', (hour) => hour < 24 && { feelsC: 31 }));

function inspect(text, now, ...more) {
  const file = path.join(folder, 'forecast.json');
  writeFileSync(file, text);
  const args = ['scripts/run-bundled.js', 'scripts/inspect/main.js', '--forecast', file, '--now', now];
  return spawnSync(process.execPath, [...args, ...more], {
    encoding: 'utf8',
    env: { ...process.env, TZ: 'America/New_York' },
  });
}

test('prints the hours until midnight in the zone that TZ names, from a file with a byte order mark', () => {
  const report = JSON.parse(inspect(`\ufeff${HOURS}`, '2027-07-07T03:10Z').stdout);
  expect(Object.keys(report)).toEqual(['run', 'ride', 'walk', 'outdoor']);
  expect(report.ride).toEqual({
    hours: [{ hour: '2027-07-07T03:00:00.000Z', score: 8, reason: 'heat' }],
    best: { start: '2027-07-07T03:00:00.000Z', end: '2027-07-07T04:00:00.000Z', score: 8, tomorrow: false },
  });
});

test('a time without an offset is local', () => {
  expect(JSON.parse(inspect(HOURS, '2027-07-06T23:30').stdout).run.best).toMatchObject({
    score: 10,
    tomorrow: true,
  });
});

test('--minutes adds when to go and which way, or null', () => {
  const report = JSON.parse(inspect(HOURS, '2027-07-06T09:50', '--minutes', '90').stdout);
  expect(report.run.go).toEqual({
    start: '2027-07-06T14:00:00.000Z',
    end: '2027-07-06T15:30:00.000Z',
    score: 7,
    tomorrow: false,
    headingDeg: 225,
  });
  expect(report.outdoor.go.headingDeg).toBeNull();
  expect(JSON.parse(inspect(HOURS, '2027-08-06T09:50', '--minutes', '90').stdout).run.go).toBeNull();
});

test.each([
  ['a file that is cut off', HOURS.slice(0, 99), '2027-07-06T12:00', 1, /not a forecast/],
  ['a time that is none', HOURS, '14', 2, /--now takes/],
])('refuses %s', (_, text, now, status, message) => {
  expect(inspect(text, now)).toMatchObject({ status, stdout: '', stderr: expect.stringMatching(message) });
});
