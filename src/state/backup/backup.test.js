import fc from 'fast-check';
import { unzipSync } from 'fflate';
import { dyingAt, intercepting } from '@test/faults';
import { speak } from '@test/locales';
import { gpxFile, newPhone, openAll } from '@test/logbook';
import { eightHundreds, steadyPlan } from '@test/plans';
import { runOn } from '@test/scriptedHealth';
import { SPORTS } from '@/domain/sports';
import { createZip } from '@/sources/files/archive/createZip';
import { FileError } from '@/sources/files/FileError';
import { SCHEMA_VERSION } from '@/storage/migrations';
import { restoreBackup } from '../files/import/restoreBackup';
import { getChoiceStore } from '../workouts/choices';
import { getWorkoutWriter } from '../workouts/workoutWriter';
import { decodeJson, encodeJson, MANIFEST_NAME } from './backupFormat';
import { getBackupStatusStore } from './backupStatus';
import { listBackup } from './writeBackup';

const ROUTELESS = runOn(40, { without: ['route'] });
const CONSENT = {
  getRoute: async (id) => (id === ROUTELESS.id ? { status: 'consent' } : { status: 'none' }),
  requestRoute: async () => ({ status: 'ready', route: runOn(40).route }),
};
const emptyPhone = () => ({ ...newPhone([runOn(3), ROUTELESS], CONSENT), watch: { kind: 'none' } });

/** Each step takes the app, a workout that it shows, and a number to vary by. */
const STEPS = {
  open: async (app, _, n) =>
    app.logbook().keepFile(await gpxFile([`2026-03-1${n}`, `2026-04-1${n}`], { sport: SPORTS[n] })),
  openCopy: async (app, _, n) =>
    app.logbook().keepFile(await gpxFile([`2026-03-1${n}`], { sport: SPORTS[n], creator: 'Copy' })),
  star: (app, { id }) => app.logbook().setFavourite(id, true),
  leaveOut: (app, { id }) => app.logbook().setLeftOut(id, true),
  write: (app, { id }, n) =>
    getChoiceStore(app.services)
      .getState()
      .change({ [id]: { title: `Côte <${n}>`, note: '🏃\n' } }),
  showCopy: (app, { copies }) => copies[0] && app.logbook().showCopy(copies[0].id),
  changeSport: (app, { id }, n) => app.logbook().changeSport(id, SPORTS[n]),
  remove: (app, { id, kept }) => kept && app.logbook().removeKept(id),
  consent: (app) => app.logbook().requestRoute(ROUTELESS.id),
  weather: (app, { id, start }, n) =>
    getWorkoutWriter(app.services)
      .getState()
      .saveWeather([[id, [{ hour: new Date(start).toJSON(), tempC: n }]]]),
  plan: (app, _, n) => app.plans().save(n % 2 ? eightHundreds() : steadyPlan({ name: `Plan ${n}` })),
  set: (app, _, n) => app.settings().change({ sportFilter: SPORTS[n] }),
};

async function use(steps) {
  const phone = emptyPhone();
  const app = await openAll(phone);
  for (const [name, n] of steps) {
    const { entries } = app.logbook();
    await STEPS[name](app, entries[n % entries.length], n);
  }
  return { phone, app };
}

const EVERY_STEP = [
  ['open', 0],
  ['open', 1],
  ['openCopy', 0],
  ['remove', 2],
  ['consent', 0],
  ['plan', 1],
  ['set', 1],
  ['changeSport', 2],
  ...['star', 'leaveOut', 'write', 'weather'].flatMap((name) => [
    [name, 0],
    [name, 3],
  ]),
];

/** The backup's files, through a real ZIP. */
async function backUp({ services }) {
  const chunks = [];
  const zip = createZip((bytes) => chunks.push(bytes));
  for (const { read } of await listBackup(services)) await zip.add(await read());
  zip.finish();
  return unzipSync(Buffer.concat(chunks));
}

const restore = ({ services }, files, options) =>
  restoreBackup(
    services,
    {
      entries: Object.entries(files).map(([name, bytes]) => ({
        name,
        read: async () => bytes ?? Promise.reject(new FileError('damaged')),
      })),
    },
    options,
  );

async function findLog(phone) {
  const app = await openAll(phone);
  // A route that is kept already is found when its workout is viewed.
  if (phone.keptFiles.files.has('run-40.route')) await app.logbook().requestRoute(ROUTELESS.id);
  const { entries, records } = app.logbook();
  return {
    entries,
    records,
    choices: getChoiceStore(app.services).getState().byId,
    plans: app.plans().plans.map(({ revision, ...plan }) => plan),
    settings: JSON.stringify(app.settings()),
    files: Object.fromEntries(
      [...phone.keptFiles.files].map(([name, bytes]) => [name, Buffer.from(bytes).toString('base64')]),
    ),
  };
}

beforeAll(() => speak());

test('restored into an empty app, once or twice, any log comes back equal', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(fc.constantFrom('open', 'open', ...Object.keys(STEPS)), fc.nat(4)), {
        minLength: 6,
        maxLength: 16,
      }),
      async (steps) => {
        const used = await use(steps);
        const [files, expected] = [await backUp(used.app), await findLog(used.phone)];
        const phone = emptyPhone();
        for (let times = 0; times < 2; times++) {
          expect((await restore(await openAll(phone), files)).skipped).toEqual([]);
          expect(await findLog(phone)).toEqual(expected);
        }
      },
    ),
    { numRuns: 20 },
  ));

test('a restore that is killed at any write is finished by the next', async () => {
  const used = await use(EVERY_STEP);
  const [files, expected] = [await backUp(used.app), await findLog(used.phone)];
  expect(expected.entries.filter(({ weather, favourite }) => weather && favourite)).toHaveLength(2);
  let fatalWrite = 1;
  for (let wasKilled = true; wasKilled; fatalWrite++) {
    const phone = emptyPhone();
    const { doomed, isDead, arm } = dyingAt(phone, fatalWrite);
    const app = await openAll(doomed);
    arm();
    await restore(app, files).catch((error) => expect(isDead() || error).toBe(true));
    wasKilled = isDead();
    await restore(await openAll(phone), files);
    expect(await findLog(phone)).toEqual(expected);
  }
  expect(fatalWrite).toBeGreaterThan(15);
});

test('weather waits for workouts that the health store gives only after the restore', async () => {
  const used = await use([['weather', 0]]);
  const phone = { ...newPhone(), watch: { kind: 'none' } };
  await restore(await openAll(phone), await backUp(used.app));
  phone.health.put(runOn(3));
  expect((await openAll(phone)).entry('run-3').weather).toEqual(used.app.entry('run-3').weather);
  expect(phone.keptFiles.files.size).toBe(0);
});

test('what was made on this device stays, and a later edit of a plan wins', async () => {
  const files = await backUp(
    (
      await use([
        ['open', 0],
        ['write', 0],
        ['star', 0],
        ['set', 1],
        ['plan', 0],
      ])
    ).app,
  );
  const { phone } = await use([
    ['open', 1],
    ['write', 4],
    ['set', 2],
  ]);
  const app = await openAll({ ...phone, now: () => Date.UTC(2030, 0) });
  await app.plans().save(steadyPlan({ name: 'Later' }));
  expect(await restore(app, files)).toEqual({
    added: 2,
    copies: 0,
    known: 0,
    plans: 0,
    passedOver: 0,
    skipped: [],
    hasRestored: false,
    wasStopped: false,
    error: null,
    newest: { id: expect.any(String), start: expect.any(Number), isNew: true },
  });
  expect([app.ids().length, app.settings().sportFilter, app.plans().plans[0].name]).toEqual([
    6,
    'walk',
    'Later',
  ]);
  expect(getChoiceStore(app.services).getState().byId['run-3']).toMatchObject({
    title: 'Côte <4>',
    favourite: true,
  });
});

test('a damaged file costs only itself', async () => {
  const files = await backUp(
    (
      await use([
        ['open', 0],
        ['open', 1],
        ['open', 2],
      ])
    ).app,
  );
  const [unreadable, swapped, whole] = Object.keys(files).filter((name) => name.endsWith('.workouts'));
  const result = await restore(await openAll(emptyPhone()), {
    ...files,
    [unreadable]: null,
    [swapped]: files[whole],
  });
  expect(result).toMatchObject({
    added: 2,
    skipped: Array(2).fill({ name: 'Morning.gpx', code: 'damaged' }),
  });
});

test.each([
  ['from a newer version', (manifest) => ({ ...manifest, schema: SCHEMA_VERSION + 1 }), 'newerBackup'],
  ['of another shape', (manifest) => ({ ...manifest, choices: 7 }), 'damaged'],
])('a backup %s is refused, and changes nothing', async (_, edit, code) => {
  const files = await backUp((await use(EVERY_STEP)).app);
  const phone = emptyPhone();
  const before = await findLog(phone);
  const manifest = encodeJson(edit(decodeJson(files[MANIFEST_NAME])));
  await expect(restore(await openAll(phone), { ...files, [MANIFEST_NAME]: manifest })).rejects.toMatchObject({
    code,
  });
  expect(await findLog(phone)).toEqual(before);
});

test('a backup needs no room, but fails rather than leave out what it cannot read', async () => {
  const { phone, app } = await use(EVERY_STEP);
  const failing = (isFailing) =>
    openAll(intercepting(phone, (call) => isFailing(call) && Promise.reject(new Error('No'))));
  expect(await backUp(await failing(({ content }) => content))).toEqual(await backUp(app));
  for (const row of ['user/choices', 'user/settings', 'user/plan/intervals']) {
    await expect(backUp(await failing(({ name }) => name === row))).rejects.toMatchObject({
      code: 'unreadable',
    });
  }
});

test('restored workouts count as backed up, and later ones do not', async () => {
  const files = await backUp((await use([['open', 0]])).app);
  const { app } = await use([['open', 1]]);
  await restore(app, files);
  await STEPS.openCopy(app, null, 2);
  const status = getBackupStatusStore(app.services);
  await status.getState().load();
  expect(status.getState().notBackedUp).toBe(3);
});
