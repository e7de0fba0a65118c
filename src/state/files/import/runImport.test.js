import { readFileSync } from 'node:fs';
import { gzipSync, strToU8, zipSync } from 'fflate';
import { intercepting } from '@test/faults';
import { fitBytes, fitOf } from '@test/fitFiles';
import { emptyPhone, gpxBytes, open, runsZip, shortRun, zipOf } from '@test/importing';
import { speak } from '@test/locales';
import { openApp } from '@test/logbook';
import { describeWithOutsideFiles, outsidePath } from '@test/outsideFiles';
import { readWorkoutFile } from '@/sources/files/readWorkoutFile';
import { StorageError } from '@/storage/StorageError';
import { getChoiceStore } from '../../workouts/choices';

jest.mock('@/sources/files/readWorkoutFile', () => ({
  readWorkoutFile: jest.fn(jest.requireActual('@/sources/files/readWorkoutFile').readWorkoutFile),
}));

const choicesIn = (app) => app.ids().map((id) => getChoiceStore(app.services).getState().byId[id]);

beforeAll(() => speak());

test('a Strava export of 150 workouts gives them all, with titles, notes and sports', async () => {
  const fileAt = (day) =>
    day <= 20
      ? [`activities/${day}.gpx`, gpxBytes(day, { sport: null })]
      : [`activities/${day}.fit.gz`, gzipSync(fitOf(shortRun(day)))];
  const files = Array.from({ length: 150 }, (_, index) => fileAt(index + 1));
  const csv = files.map(([path], index) => `${index},,Day ${index},Walk,Felt ${index},${path}`).join('\n');
  const app = await openApp(emptyPhone());
  const ask = jest.fn();
  const zip = zipSync({ ...Object.fromEntries(files), 'activities.csv': strToU8(csv) });
  expect(await open(app, zip, { ask })).toMatchObject({ added: 150, skipped: [], error: null });
  expect(ask).not.toHaveBeenCalled();
  expect(choicesIn(app)).toEqual(files.map((_, index) => ({ title: `Day ${index}`, note: `Felt ${index}` })));
  expect(app.logbook().entries.map(({ sport }) => sport)).toEqual([
    ...Array(20).fill('walk'),
    ...Array(130).fill('run'),
  ]);
});

test('a Garmin export passes over what is no workout, and a single .fit.gz opens', async () => {
  const inner = zipSync({
    'run.fit': fitOf(shortRun(1)),
    'day.fit': fitBytes([['fileId', { type: 32 }]]),
    'course.fit': fitBytes([['fileId', { type: 6 }]]),
  });
  const app = await openApp(emptyPhone());
  expect(await open(app, zipSync({ 'DI_CONNECT/Part1.zip': inner }))).toMatchObject({
    added: 1,
    passedOver: 2,
    skipped: [],
  });
  expect(await open(app, gzipSync(fitOf(shortRun(2))))).toMatchObject({ added: 1 });
  expect(await open(app, fitOf(shortRun(2)))).toMatchObject({ added: 0, known: 1 });
});

test('an export with over 100 MB of photos opens', async () => {
  const zip = zipSync({ 'media/1.jpg': new Uint8Array(110e6), 'run.gpx': gpxBytes(1) }, { level: 0 });
  expect(await open(await openApp(emptyPhone()), zip)).toMatchObject({ added: 1, skipped: [] });
});

test('a flipped bit, or a fault in the app, costs only that file', async () => {
  const zip = Buffer.from(zipSync({ 'a.gpx': gpxBytes(1), 'b.gpx': gpxBytes(2) }, { level: 0 }));
  zip[zip.indexOf('lat="52.00') + 8] ^= 1;
  const app = await openApp(emptyPhone());
  expect(await open(app, zip)).toMatchObject({ added: 1, skipped: [{ name: 'a.gpx', code: 'damaged' }] });

  const [recording] = await readWorkoutFile({ name: 'run', bytes: gpxBytes(9) });
  readWorkoutFile
    .mockRejectedValueOnce(new TypeError())
    .mockResolvedValueOnce([{ ...recording, series: null }]);
  expect(await open(await openApp(emptyPhone()), runsZip(3))).toMatchObject({
    added: 1,
    skipped: ['1.gpx', '2.gpx'].map((name) => ({ name, code: 'failed' })),
  });
});

test('after Stop it goes on where it left off, and parses nothing twice', async () => {
  const [phone, zip] = [emptyPhone(), runsZip(12)];
  let isStopped = false;
  const screen = { onProgress: ({ done }) => (isStopped ||= done === 5), isStopped: () => isStopped };
  expect(await open(await openApp(phone), zip, screen)).toMatchObject({
    added: 5,
    skipped: [],
    wasStopped: true,
  });

  const app = await openApp(phone);
  readWorkoutFile.mockClear();
  expect(await open(app, zip)).toMatchObject({ added: 7, known: 5, wasStopped: false });
  expect(readWorkoutFile).toHaveBeenCalledTimes(7);
});

test('Stop while an inner ZIP is listed blames no file', async () => {
  const zip = zipSync({ 'inner.zip': runsZip(3) });
  for (let steps = 0; steps < 12; steps++) {
    let asked = 0;
    const result = await open(await openApp(emptyPhone()), zip, { isStopped: () => asked++ >= steps });
    expect(result).toMatchObject({ skipped: [], wasStopped: true, error: null });
  }
});

test('an archive that is opened again repairs a damaged copy, and brings back a removed workout', async () => {
  const [phone, zip] = [emptyPhone(), runsZip(2)];
  const app = await openApp(phone);
  await open(app, zip);
  const whole = new Map(phone.keptFiles.files);
  phone.keptFiles.files.set([...whole.keys()][0], new Uint8Array(9));
  await app.logbook().removeKept(app.ids()[1]);
  expect(await open(app, zip)).toMatchObject({ added: 1, known: 1 });
  expect(phone.keptFiles.files).toEqual(whole);
});

test('full storage stops it once, and the rest comes in when there is room', async () => {
  const [phone, zip] = [emptyPhone(), runsZip(100)];
  let refusals = 0;
  const app = await openApp(
    intercepting(phone, ({ method }) => {
      if (method !== 'write' || phone.keptFiles.files.size < 50) return;
      refusals++;
      throw new StorageError('unwritable');
    }),
  );
  expect(await open(app, zip)).toMatchObject({ added: 40, skipped: [], error: { code: 'unwritable' } });
  expect([refusals, app.ids().length]).toEqual([1, 40]);
  expect(await open(await openApp(phone), zip)).toMatchObject({ added: 60, known: 40, error: null });
});

test('the sport is asked once, when all else is in the log', async () => {
  const app = await openApp(emptyPhone());
  const zip = zipOf(5, (day) => [`${day}.gpx`, gpxBytes(day, day <= 3 ? { sport: null } : {})]);
  expect(await open(app, zip)).toMatchObject({ added: 2, skipped: Array(3).fill({ code: 'noSport' }) });

  const other = await openApp(emptyPhone());
  const asked = [];
  const ask = async ({ kind, count }) => (asked.push([kind, count, other.ids().length]), 'cycle');
  expect(await open(other, zip, { ask })).toMatchObject({ added: 5, skipped: [] });
  expect(asked).toEqual([['sport', 3, 2]]);
  expect(other.logbook().entries.filter(({ sport }) => sport === 'cycle')).toHaveLength(3);
});

describeWithOutsideFiles('exports as services make them', () => {
  async function openInput(name, screen) {
    const phone = emptyPhone();
    const app = await openApp(phone);
    return { phone, app, result: await open(app, readFileSync(outsidePath('inputs', name)), screen) };
  }

  test.each([
    ['run.fit.gz', { added: 1, skipped: [] }],
    ['garmin-export.zip', { added: 1, passedOver: 1, skipped: [] }],
    ['strava-export.zip', { added: 3, passedOver: 1, skipped: [{ code: 'noFile' }] }],
    ['one-bad-entry.zip', { added: 2, skipped: [{ name: 'b.gpx', code: 'damaged' }] }],
    ['apple-export.zip', { added: 0, skipped: [{ code: 'appleHealth' }] }],
    ['clock-from-power-on.fit', { added: 0, skipped: [{ code: 'noDate' }] }],
  ])('%s', async (name, expected) => expect((await openInput(name)).result).toMatchObject(expected));

  test('Strava’s titles and notes are kept', async () => {
    expect(choicesIn((await openInput('strava-export.zip')).app)).toEqual([
      { title: 'Club 3k' },
      { title: 'Morning Run' },
      { title: 'Canal loop', note: 'Calf tight, eased off' },
    ]);
  });

  test('the day that was given outlasts a restart, and is not asked again', async () => {
    const [name, start] = ['clock-from-power-on.fit', Date.UTC(2026, 4, 10, 8)];
    const app = await openApp((await openInput(name, { ask: async () => start })).phone);
    expect(await app.logbook().readRecording(app.ids()[0])).toMatchObject({ start, end: start + 900_000 });
    expect(await open(app, readFileSync(outsidePath('inputs', name)))).toMatchObject({
      known: 1,
      skipped: [],
    });
  });
});
