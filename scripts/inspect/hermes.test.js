import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { describeOnHermes } from '@test/hermes';
import { describeWithOutsideFiles, outsidePath } from '@test/outsideFiles';

function inspect(args) {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    ['scripts/run-bundled.js', 'scripts/inspect/main.js', ...args],
    { encoding: 'utf8', maxBuffer: Infinity, env: { ...process.env, TZ: 'America/New_York' } },
  );
  return { status, stdout, stderr };
}

function onBothEngines(...args) {
  const onHermes = inspect(['--engine', 'hermes', ...args]);
  expect(onHermes).toEqual(inspect(args));
  return onHermes;
}

describeOnHermes('--engine hermes prints what Node does', () => {
  test('for a file that is refused', () => {
    expect(onBothEngines('README.md')).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('README.md: This file is not a workout.'),
    });
  });

  describeWithOutsideFiles('on real data', () => {
    test('for every recording, to the last digit', () => {
      const names = readdirSync(outsidePath('recordings')).filter((name) => /\.(fit|gpx|tcx)$/.test(name));
      const paths = names.map((name) => outsidePath('recordings', name));
      const { stdout } = onBothEngines('--sport', 'run', '--wind', '4@33', ...paths);
      expect(JSON.parse(stdout).workouts.length).toBeGreaterThanOrEqual(names.length);
    });

    test('for an export', () => {
      const { stdout } = onBothEngines('--tcx', outsidePath('recordings', 'garmin-fr645-run-6km.fit'));
      expect(stdout).toContain('</TrainingCenterDatabase>');
    });

    test('for a forecast', () => {
      const forecast = outsidePath('weather', 'new-york-2022-07.json');
      const { stdout } = onBothEngines('--forecast', forecast, '--now', '2022-07-05T09:50');
      expect(JSON.parse(stdout).run.hours).toHaveLength(15);
    });
  });
});
