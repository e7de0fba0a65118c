import { speak } from '@test/locales';
import { gpxFile, newPhone, openApp, startApp } from '@test/logbook';
import { runOn } from '@test/scriptedHealth';
import { fileOf, tcxOf } from '@test/xmlFiles';
import { readWorkoutFile } from '@/sources/files/readWorkoutFile';

const DAYS = ['2026-03-01', '2026-05-01'];

async function phoneWithFile(file) {
  const phone = newPhone();
  const app = await openApp(phone);
  const { ids } = await app.logbook().keepFile(file);
  return { phone, app, ids };
}

beforeAll(() => speak());

test('a file’s bytes are kept, with each of its workouts and the sport that the user gave', async () => {
  const file = await gpxFile(DAYS, { name: '../Rit 1.GPX', sport: 'cycle' });
  const { phone, ids } = await phoneWithFile(file);
  expect([...phone.keptFiles.files]).toEqual([[expect.stringMatching(/^[\w-]+\.workouts$/), file.bytes]]);

  const app = await openApp(phone);
  expect(app.ids()).toEqual([ids[1], ids[0]]);
  expect(app.entry(ids[0])).toMatchObject({ sport: 'cycle', kept: true, sample: false });
  expect(await app.logbook().readRecording(ids[1])).toEqual(file.recordings[1]);
});

test('the same file again adds nothing, under any name', async () => {
  const { phone, app, ids } = await phoneWithFile(await gpxFile(DAYS));
  const { entries } = app.logbook();
  const again = await gpxFile(DAYS, { name: 'copy.xml', sport: 'walk' });
  expect(await app.logbook().keepFile(again)).toEqual({ ids, added: 0, copies: 0 });
  expect(app.logbook().entries).toBe(entries);
  expect(phone.keptFiles.files.size).toBe(1);
  expect((await app.logbook().readRecording(ids[0])).sport).toBe('run');
});

test('a removed workout stays removed, and the bytes go with the last one', async () => {
  const { phone, app, ids } = await phoneWithFile(await gpxFile(DAYS));
  await app.logbook().removeKept(ids[0]);
  expect((await openApp(phone)).ids()).toEqual([ids[1]]);
  expect(phone.keptFiles.files.size).toBe(1);

  await app.logbook().removeKept(ids[1]);
  expect(app.logbook()).toMatchObject({ entries: [], hasKept: false, records: [] });
  expect(phone.keptFiles.files.size).toBe(0);
  expect((await app.logbook().keepFile(await gpxFile(DAYS))).added).toBe(2);
});

test.each([
  ['its month', ['month/2026-03'], 'walk'],
  ['the index', ['kept-index'], 'walk'],
  ['the head and the months', ['head', 'month/2026-03', 'month/2026-05'], 'walk'],
  ['every row', ['head', 'kept-index', 'month/2026-03', 'month/2026-05'], 'other'],
])('with %s lost, a kept workout is rebuilt from its bytes', async (_, lost, sport) => {
  const { phone, ids } = await phoneWithFile(await gpxFile(DAYS, { sport: 'walk' }));
  const names = [...phone.backend.rows.keys()].filter((name) => lost.some((each) => name.includes(each)));
  expect(names).toHaveLength(lost.length);
  names.forEach((name) => phone.backend.rows.delete(name));
  const app = await openApp(phone);
  expect(app.ids()).toEqual([ids[1], ids[0]]);
  expect(app.entry(ids[0]).sport).toBe(sport);
  expect((await app.logbook().readRecording(ids[0])).sport).toBe(sport);
});

test('damaged bytes stay until the file is opened again, which mends them', async () => {
  const file = await gpxFile(DAYS);
  const { phone, ids } = await phoneWithFile(file);
  const [keptName] = phone.keptFiles.files.keys();
  phone.keptFiles.files.set(keptName, file.bytes.slice(0, 100));
  const app = await openApp(phone);
  expect(app.ids()).toHaveLength(2);
  await expect(app.logbook().readRecording(ids[0])).rejects.toThrow();

  await app.logbook().keepFile(file);
  expect(await app.logbook().readRecording(ids[0])).toEqual(file.recordings[0]);
});

test('samples leave while there is a kept workout, from the first moment of a launch', async () => {
  const phone = newPhone([runOn(1)], { kind: 'sample' });
  const app = await openApp(phone);
  expect(app.logbook()).toMatchObject({ showsSamples: true, entries: [{ sample: true }] });

  const { ids } = await app.logbook().keepFile(await gpxFile([DAYS[0]]));
  expect(app.logbook().records.map(({ workoutId }) => workoutId)).toEqual([ids[0], ids[0]]);
  await app.logbook().refresh();
  expect((await startApp(phone)).logbook()).toMatchObject({ showsSamples: false, entries: [{ id: ids[0] }] });

  await app.logbook().removeKept(ids[0]);
  expect(app.ids()).toEqual(['run-1']);
});

test('without health access only kept workouts show, and the others are not lost', async () => {
  const phone = newPhone([runOn(1)]);
  const app = await openApp(phone);
  const { ids } = await app.logbook().keepFile(await gpxFile([DAYS[0]]));
  phone.health.getAccess.mockResolvedValueOnce('denied');
  await app.logbook().refresh();
  expect(app.ids()).toEqual(ids);
  await app.logbook().refresh();
  expect(app.ids()).toEqual(['run-1', ...ids]);
});

test('a kept workout takes another sport for good, with its records, and keeps its star', async () => {
  const { phone, app, ids } = await phoneWithFile(await gpxFile(DAYS));
  await app.logbook().setFavourite(ids[0], true);
  await app.logbook().changeSport(ids[0], 'cycle');
  phone.backend.rows.delete('user/month/2026-03');
  for (const each of [app, await openApp(phone)]) {
    expect(each.logbook().entries).toMatchObject([{ sport: 'run' }, { sport: 'cycle', favourite: true }]);
    expect(each.logbook().records.filter(({ sport }) => sport === 'cycle')).toHaveLength(2);
    expect((await each.detail(ids[0])).sport).toBe('cycle');
  }
});

test.each([
  ['walk', { cadence: 170, runPower: 250 }],
  ['cycle', { cycleCadence: 85, cyclePower: 250 }],
])('a file that says run becomes a %s, with cadence and power to match', async (sport, expected) => {
  const file = fileOf(tcxOf(runOn(9, { legs: [{ distanceM: 2000, cadence: 170, runPower: 250 }] })));
  const { app, ids } = await phoneWithFile({ ...file, recordings: await readWorkoutFile(file) });
  await app.logbook().changeSport(ids[0], sport);
  const { distance, altitude, ...series } = (await app.logbook().readRecording(ids[0])).series;
  expect(Object.fromEntries(Object.entries(series).map(([name, { v }]) => [name, v[1]]))).toEqual(expected);
});

test('a kept workout’s page needs no parsing after a restart, and goes with the workout', async () => {
  const { phone, ids } = await phoneWithFile(await gpxFile(DAYS));
  const app = await openApp(phone);
  const reads = jest.spyOn(phone.keptFiles, 'read');
  expect((await app.detail(ids[0])).activeSeconds).toBe(600);
  expect(reads).not.toHaveBeenCalled();
  await app.logbook().removeKept(ids[0]);
  expect([...phone.keptDetails.files.keys()]).toEqual([ids[1]]);
});

test('files that are kept together are all kept or none, and each is counted once', async () => {
  const files = await Promise.all(['A', 'A', 'B'].map((creator) => gpxFile([DAYS[0]], { creator })));
  const phone = newPhone();
  const app = await openApp(phone);
  const { write } = phone.keptFiles;
  jest.spyOn(phone.keptFiles, 'write').mockImplementationOnce(write).mockRejectedValueOnce(new Error('Full'));
  await expect(app.logbook().keepFiles(files)).rejects.toThrow('Full');
  expect((await openApp(phone)).ids()).toEqual([]);

  const results = await app.logbook().keepFiles(files);
  expect(results.map(({ added, copies }) => [added, copies])).toEqual([
    [1, 0],
    [0, 0],
    [0, 1],
  ]);
});
