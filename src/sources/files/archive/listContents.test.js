import { randomBytes } from 'node:crypto';
import { Uint8ArrayReader, Uint8ArrayWriter, ZipWriter } from '@zip.js/zip.js';
import { gzipSync, strFromU8, strToU8, zipSync } from 'fflate';
import { asPicked } from '@test/pickedFiles';
import { MAX_FILE_BYTES } from '../FileError';
import { joinBytes } from './byteSource';
import { createZip } from './createZip';
import { createInnerZipOpener } from './innerZips';
import { listContents } from './listContents';
import { readDirectory, readEntry } from './readZip';

const TEXT = `<gpx>${Array.from({ length: 200 }, (_, index) => `<p>${index ** 3}</p>`).join('')}</gpx>`;
const RUN = strToU8(TEXT);
const stored = (bytes) => [bytes, { level: 0 }];

/** Each file's text or refusal, by its name. */
async function readAll(picked) {
  const { files, skipped } = await listContents(picked.read ? picked : asPicked({ bytes: picked }));
  const outcomes = skipped.map(({ name, code }) => [name, code]);
  for (const { name, read } of files) outcomes.push([name, await read().then(strFromU8, ({ code }) => code)]);
  return Object.fromEntries(outcomes);
}

function countingReads(bytes) {
  const picked = asPicked({ bytes });
  const counted = { ...picked, bytesRead: 0 };
  counted.read = (offset, length) => ((counted.bytesRead += length), picked.read(offset, length));
  return counted;
}

async function writeWithZipJs(options) {
  const zip = new ZipWriter(new Uint8ArrayWriter(), { level: 0, useWebWorkers: false, ...options });
  await zip.add('a.gpx', new Uint8ArrayReader(RUN));
  return zip.close();
}

test('gives the workout files from any folder, gzipped or not, and nothing else', async () => {
  const bytes = zipSync({
    'a/Zoë.GPX': RUN,
    '../b.fit': stored(RUN),
    'c.tcx.gz': gzipSync(RUN),
    '__MACOSX/._b.fit': RUN,
    'd.csv': RUN,
  });
  expect(await readAll(bytes)).toEqual({ 'Zoë.GPX': TEXT, 'b.fit': TEXT, 'c.tcx.gz': TEXT });
});

test('photos are not read', async () => {
  const picked = countingReads(zipSync({ 'a.jpg': stored(new Uint8Array(5e6)), 'b.gpx': RUN }));
  expect(await readAll(picked)).toEqual({ 'b.gpx': TEXT });
  expect(picked.bytesRead).toBeLessThan(200_000);
});

test('reads ZIP64, past the first 4 GB', async () => {
  const offset = 5e9;
  const bytes = await writeWithZipJs({ zip64: true, offset });
  async function read(at, length) {
    const part = new Uint8Array(Math.min(length, offset + bytes.length - at));
    if (at === 0) part.set(bytes.subarray(0, 4));
    if (at + length > offset)
      part.set(bytes.subarray(Math.max(0, at - offset), at + length - offset), Math.max(0, offset - at));
    return part;
  }
  expect(await readAll({ name: 'all.zip', size: offset + bytes.length, read })).toEqual({ 'a.gpx': TEXT });
});

test('opens ZIPs in ZIPs two deep, and a bad one costs only itself', async () => {
  const third = zipSync({ 'd.gpx': RUN });
  const second = zipSync({ 'c.gpx': RUN, 'third.zip': third });
  const first = zipSync({ 'second.zip': stored(second), 'b.gpx': RUN });
  expect(
    await readAll(zipSync({ 'first.zip': first, 'cut.zip': third.slice(0, -30), 'a.gpx': RUN })),
  ).toEqual({
    'a.gpx': TEXT,
    'b.gpx': TEXT,
    'c.gpx': TEXT,
    'cut.zip': 'cutOff',
    'third.zip': 'zipTooDeep',
  });
});

test('an inner ZIP that is larger than the window is unpacked twice, and no more', async () => {
  const files = Array.from({ length: 60 }, (_, index) => [
    `${index}.fit`,
    new Uint8Array(randomBytes(50_000)),
  ]);
  const outer = countingReads(zipSync({ 'inner.zip': zipSync(Object.fromEntries(files)) }));
  const pause = async () => {};
  const inner = createInnerZipOpener(pause, 200_000)((await readDirectory(outer).next()).value);
  const entries = [];
  for await (const entry of readDirectory(inner)) entries.push(entry);
  for (const [index, [, bytes]] of files.entries())
    expect(Buffer.compare(await readEntry(entries[index], pause), bytes)).toBe(0);
  expect(outer.bytesRead / outer.size).toBeLessThan(2.3);
});

test.each([
  ['stored', zipSync({ 'a.gpx': stored(RUN) })],
  ['deflated', zipSync({ 'a.gpx': RUN })],
  ['in an inner ZIP', zipSync({ 'a.zip': stored(zipSync({ 'a.gpx': RUN })) })],
  ['gzipped', gzipSync(RUN)],
])('no flipped bit gives other bytes from a file that is %s', async (_, whole) => {
  let refusals = 0;
  // The first two bytes say that it is packed at all.
  for (let at = 2; at < whole.length; at++) {
    const bytes = whole.slice();
    bytes[at] ^= 1 << (at % 8);
    const [outcome] = await readAll(bytes).then(Object.values, ({ code }) => [code]);
    expect([TEXT, 'damaged', 'cutOff', 'noWorkouts', 'unsupportedZip', 'tooLarge']).toContain(outcome);
    if (outcome !== TEXT) refusals++;
  }
  expect(refusals / whole.length).toBeGreaterThan(0.7);
});

test('a gzip may have several members, and one that is cut off is refused', async () => {
  const gzip = gzipSync(RUN);
  expect(await readAll(joinBytes([gzip, gzip]))).toEqual({ 'all.zip': TEXT + TEXT });
  for (const length of [2, 5, 10, 100, gzip.length - 8, gzip.length - 1])
    expect(Object.values(await readAll(gzip.slice(0, length)))[0]).toMatch(/^(cutOff|damaged)$/);
});

test('no file unpacks past the limit, whatever size it states', async () => {
  const zeros = new Uint8Array(MAX_FILE_BYTES + 1);
  const bytes = Buffer.from(zipSync({ 'a.gpx': zeros, 'b.gpx': RUN }, { level: 1 }));
  expect(await readAll(bytes)).toEqual({ 'a.gpx': 'tooLarge', 'b.gpx': TEXT });
  bytes.writeUInt32LE(10, bytes.indexOf('PK\x01\x02') + 24);
  expect(await readAll(bytes)).toEqual({ 'a.gpx': 'damaged', 'b.gpx': TEXT });
  expect(await readAll(gzipSync(zeros, { level: 1 }))).toEqual({ 'all.zip': 'tooLarge' });
});

test('an archive that states over 100 GB of workouts is refused', async () => {
  const bytes = Buffer.from(zipSync(Object.fromEntries([...Array(30).keys()].map((n) => [`${n}.gpx`, RUN]))));
  for (let at = 0; (at = bytes.indexOf('PK\x01\x02', at + 1)) > 0;) bytes.writeUInt32LE(4e9, at + 24);
  await expect(readAll(bytes)).rejects.toMatchObject({ code: 'archiveTooLarge' });
});

test('a file with a password says so', async () => {
  const bytes = await writeWithZipJs({ password: 'secret', zipCrypto: true });
  expect(await readAll(bytes)).toEqual({ 'a.gpx': 'unsupportedZip' });
});

test.each([
  ['without workouts', zipSync({ 'notes.txt': RUN }), 'noWorkouts'],
  ['that is cut off', zipSync({ 'a.gpx': RUN }).slice(0, -30), 'cutOff'],
  ['from Apple Health', zipSync({ 'apple_health_export/workout-routes/a.gpx': RUN }), 'appleHealth'],
  ['from Apple Health, unpacked', strToU8('<?xml version="1.0"?>\n<!DOCTYPE HealthData ['), 'appleHealth'],
])('refuses an export %s', (_, bytes, code) => expect(readAll(bytes)).rejects.toMatchObject({ code }));

test('a file of 1 GB that is no archive is refused after its first bytes', async () => {
  const read = jest.fn(async (_, length) => new Uint8Array(length));
  await expect(readAll({ name: 'film.mov', size: 2 ** 30, read })).rejects.toMatchObject({
    code: 'tooLarge',
  });
  expect(read.mock.calls).toEqual([[0, 256]]);
});

test('Strava’s list gives titles, notes and sports in any language, wherever the file’s column is', async () => {
  const csv = [
    '\ufeffAktivitäts-ID,Datum,Name,Art,Beschreibung,Zeit,Dateiname,Ausrüstung',
    '1,"10.05.2026, 08:00", Kanal ,Lauf,"Wade ""zwickt"",\nlocker",900,activities/1.fit.gz,Schuh',
    `2,,${'🏃'.repeat(120)},Radfahrt,${'x'.repeat(2100)},900,,activities/2.gpx`,
    '3,,Von Hand,Lauf,activities/1.fit.gz,900,,',
    '4,,,Lauf,,900,activities/4.gpx,',
  ].join('\r\n');
  const folder = { 'activities.csv': strToU8(csv), 'activities/1.fit.gz': RUN, 'activities/2.gpx': RUN };
  expect(await listContents(asPicked({ bytes: zipSync({ export_1: folder }) }))).toMatchObject({
    files: [
      { name: '1.fit.gz', title: 'Kanal', note: 'Wade "zwickt",\nlocker', sport: 'run' },
      { name: '2.gpx', title: '🏃'.repeat(100), note: 'x'.repeat(2000), sport: 'cycle' },
    ],
    skipped: [
      { name: 'Von Hand', code: 'noFile' },
      { name: '4', code: 'noFile' },
    ],
  });
});

test('files of one name are packed side by side, and open again', async () => {
  const chunks = [];
  const zip = createZip((bytes) => chunks.push(bytes));
  for (let count = 0; count < 3; count++) await zip.add({ name: 'run.tcx', bytes: RUN });
  zip.finish();
  expect(await readAll(joinBytes(chunks))).toEqual({ 'run.tcx': TEXT, 'run-2.tcx': TEXT, 'run-3.tcx': TEXT });
});
