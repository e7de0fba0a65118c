import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { describeOnHermes } from '@test/hermes';
import { describeWithOutsideFiles, hasOutsideFiles, outsidePath } from '@test/outsideFiles';
import { readWorkoutFile } from '@/sources/files/readWorkoutFile';

const pathOf = (name) => outsidePath('inputs', name);
const ALL = hasOutsideFiles
  ? JSON.parse(readFileSync(pathOf('expected.json')))
  : [{ file: 'each file', workouts: 1 }];
const ROWS = ALL.filter(({ file, stoodS, walkedS }) => !/\.(zip|gz)$/.test(file) && !stoodS && !walkedS);
/** The rest have no figures until the user has given their day. */
const DATED = ROWS.filter(({ workouts }) => workouts);

/** What a row gives only in its words. */
const IN_WORDS = { 'cadence-mixed.fit': { avgCadence: 176 } };

const expectNear = (value, wanted) => expect(Math.abs(value / wanted - 1)).toBeLessThanOrEqual(0.002);

const CHECKS = {
  distanceM: ({ distanceM }, wanted) => expectNear(distanceM, wanted),
  activeSeconds: ({ activeSeconds }, wanted) => expectNear(activeSeconds, wanted),
  avgCadence: ({ avgCadence }, wanted) => expectNear(avgCadence, wanted),
  best1kS: ({ bestSeconds }, wanted) =>
    wanted ? expectNear(bestSeconds['1k'], wanted) : expect(bestSeconds).toEqual({}),
  no5k: ({ bestSeconds }) => expect(bestSeconds).not.toHaveProperty('5k'),
  day: ({ start }, wanted) => expect(start.slice(0, 10)).toBe(wanted),
  endsEarly: ({ endsEarly }, wanted) => expect(endsEarly).toBe(wanted),
  mostClimbM: ({ elevationGainM }, most) => expect(elevationGainM).toBeLessThanOrEqual(most),
  splits: ({ splits }, count) => expect(splits).toHaveLength(count),
  hasSplits: ({ splits }) => expect(splits.length).toBeGreaterThan(0),
  outdoors: ({ hasRoute }) => expect(hasRoute).toBe(true),
};

const read = (name) => readWorkoutFile({ name, bytes: new Uint8Array(readFileSync(pathOf(name))) });

function inspect(engine, rows) {
  const script = ['scripts/run-bundled.js', 'scripts/inspect/main.js', '--engine', engine];
  const { stdout, stderr } = spawnSync(
    process.execPath,
    [...script, ...rows.map(({ file }) => pathOf(file))],
    {
      encoding: 'utf8',
      maxBuffer: Infinity,
    },
  );
  return { stdout, stderr };
}

function holdEveryRow(engine) {
  let printed;
  beforeAll(() => {
    printed = JSON.parse(inspect(engine, DATED).stdout).workouts;
  });

  test.each(DATED)('$file: $situation', async ({ file, situation: _, workouts, ...wanted }) => {
    const ids = (await read(file)).map(({ id }) => id);
    const found = printed.filter(({ id }) => ids.includes(id));
    expect(found).toHaveLength(workouts);
    for (const [name, value] of Object.entries({ ...wanted, ...IN_WORDS[file] }))
      CHECKS[name](found[0], value);
  });
}

describeWithOutsideFiles('files with the faults that people really have', () => {
  const undated = ROWS.filter((row) => !DATED.includes(row));

  describe('on Node', () => holdEveryRow('node'));

  test('a clock that counts from power-on is no date', async () => {
    expect(undated).toHaveLength(1);
    expect(await read(undated[0].file)).toMatchObject([{ isUndated: true }]);
  });

  describeOnHermes('on Hermes', () => {
    holdEveryRow('hermes');
    test('a clock that counts from power-on is treated as on Node', () => {
      expect(inspect('hermes', undated)).toEqual(inspect('node', undated));
    });
  });
});
