import { unzipSync, zipSync } from 'fflate';
import { fitOf } from '@test/fitFiles';
import { emptyPhone, open, runsZip, shortRun } from '@test/importing';
import { speak } from '@test/locales';
import { openAll, openApp } from '@test/logbook';
import { eightHundreds } from '@test/plans';
import { runOn } from '@test/scriptedHealth';
import { joinBytes } from '@/sources/files/archive/byteSource';
import { readWorkoutFile } from '@/sources/files/readWorkoutFile';
import { getLogbookStore } from '../workouts/logbook';
import { getExportStore } from './exportFiles';

const mockShared = [];
jest.mock('@/sources/files/device/shareFile', () => ({
  createOutgoingFile: async () => ({ append: (bytes) => mockShared.push(bytes), discard() {} }),
}));

async function pack(app, action) {
  await getExportStore(app.services).getState()[action]();
  return joinBytes(mockShared.splice(0));
}

beforeAll(() => speak());

test('a backup is restored whichever way it is picked, also from a folder', async () => {
  const used = await openAll(emptyPhone());
  await open(used, runsZip(3));
  await used.logbook().setFavourite(used.ids()[1], true);
  await used.logbook().setLeftOut(used.ids()[2], true);
  await used.plans().save(eightHundreds());
  const backup = await pack(used, 'saveBackup');

  for (const bytes of [backup, zipSync({ folder: unzipSync(backup) })]) {
    const app = await openAll(emptyPhone());
    expect(await open(app, bytes)).toMatchObject({ hasRestored: true, added: 3, plans: 1, skipped: [] });
    expect(app.logbook().entries).toEqual(used.logbook().entries);
    expect(await open(app, bytes)).toMatchObject({ added: 0, known: 3, plans: 0 });
  }
});

test('a restore accounts for every workout, a copy too, and names the newest', async () => {
  const used = await openAll(emptyPhone());
  await open(used, runsZip(3));
  await open(used, fitOf(shortRun(2)));
  const [backup, app] = [await pack(used, 'saveBackup'), await openAll(emptyPhone())];
  const newest = { id: used.ids()[0] };
  expect(await open(app, backup)).toMatchObject({ added: 3, copies: 1, known: 0, newest });
  expect(await open(app, backup)).toMatchObject({ added: 0, copies: 0, known: 4, newest });
});

test('a restore that is stopped counts what it added, and the next one adds the rest', async () => {
  const used = await openAll(emptyPhone());
  await open(used, runsZip(4));
  const [backup, app] = [await pack(used, 'saveBackup'), await openAll(emptyPhone())];
  let isStopped = false;
  const screen = { onProgress: ({ done }) => (isStopped ||= done === 2), isStopped: () => isStopped };
  expect(await open(app, backup, screen)).toMatchObject({ added: 2, wasStopped: true, skipped: [] });
  expect(await open(app, backup)).toMatchObject({ added: 2, known: 2, hasRestored: true });
});

test('Export all gives each workout the title that it shows', async () => {
  const used = await openApp(emptyPhone());
  await open(used, runsZip(2));
  await used.logbook().listKept();
  const entries = used.logbook().entries.map((entry, index) => ({ ...entry, title: `Côte <${index}>` }));
  getLogbookStore(used.services).setState({ entries });
  const [[name, bytes]] = Object.entries(unzipSync(await pack(used, 'exportAllKept')));
  expect(await readWorkoutFile({ name, bytes })).toMatchObject([{ title: 'Côte <0>' }]);
});

test('Export all, with a 30 h ultra among 31 workouts, opens again', async () => {
  const used = await openApp(emptyPhone());
  const legs = [{ seconds: 30 * 3600, paceS: 600, hr: 130, cadence: 160, runPower: 200 }];
  await open(used, runsZip(30));
  await open(used, fitOf(runOn(40, { legs, stepS: 1 })));
  const app = await openApp(emptyPhone());
  expect(await open(app, await pack(used, 'exportAllKept'))).toMatchObject({ added: 31, skipped: [] });
  expect(app.logbook().entries.at(-1)).toMatchObject({ activeSeconds: 30 * 3600, distanceM: 180_000 });
}, 300_000);
