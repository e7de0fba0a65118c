import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { unzipSync } from 'fflate';
import { SourceBusy } from '@/sources/contracts';
import { readWorkoutFile } from '@/sources/files/readWorkoutFile';
import { gpxFile, newPhone, openApp } from '@test/logbook';
import { describeWithOutsideFiles } from '@test/outsideFiles';
import { renderApp } from '@test/renderApp';
import { runOn } from '@test/scriptedHealth';
import { testServices } from '@test/services';
import { chooseInMenu, shownPage } from '@test/summaryPage';
import { schemaErrors } from '@test/tcxSchema';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
afterEach(() => jest.restoreAllMocks());
beforeEach(() => shareAsync.mockClear());

const SLOWLY = { timeout: 20_000 };

async function launch(phone = newPhone([runOn(1)])) {
  await renderApp({ services: testServices(phone) });
  await shownPage();
  return phone;
}

async function chooseInYourData(name) {
  await chooseInMenu('Your data');
  fireEvent.press(await screen.findByRole('button', { name: RegExp(`^${name}`) }));
}

async function sharedFile() {
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1), SLOWLY);
  const [[uri, { mimeType }]] = shareAsync.mock.calls;
  expect(uri.startsWith(Paths.cache.uri)).toBe(true);
  return { name: uri.split('/').pop(), mimeType, bytes: await new File(uri).bytes() };
}

async function phoneWithKept(...days) {
  const phone = newPhone([runOn(1)]);
  const app = await openApp(phone);
  for (const day of days) await app.logbook().keepFile(await gpxFile([day], { sport: 'walk' }));
  return phone;
}

test('acceptance 12: Export TCX opens the share sheet with a file that holds the workout', async () => {
  await launch();
  await chooseInMenu('Export TCX');
  const file = await sharedFile();
  expect(file).toMatchObject({ name: '2027-01-05-1300-run.tcx', mimeType: 'application/vnd.garmin.tcx+xml' });
  expect(await readWorkoutFile(file)).toMatchObject([{ sport: 'run', activeSeconds: 1500, distanceM: 5000 }]);
});

describeWithOutsideFiles('by Garmin’s schemas', () => {
  test('acceptance 12: the shared file is valid', async () => {
    await launch();
    await chooseInMenu('Export TCX');
    expect(await schemaErrors(new TextDecoder().decode((await sharedFile()).bytes))).toEqual([]);
  });
});

const fullDisk = () => {
  throw new Error('No space left');
};

test.each([
  [
    'the health store is locked',
    ({ health }) => health.getSamples.mockRejectedValue(new SourceBusy()),
    /is locked/,
  ],
  ['the source fails', ({ health }) => health.getSamples.mockRejectedValue(new Error()), /from its source/],
  [
    'the source gives no samples any more',
    ({ health }) => health.held.set('run-1', runOn(1, { series: {}, route: null })),
    /only part of this workout/,
  ],
  [
    'the source no longer gives a metric that the page charts',
    ({ health }) => delete health.held.get('run-1').series.altitude,
    /only part of this workout/,
  ],
  ['storage is full', () => jest.spyOn(File.prototype, 'write').mockImplementation(fullDisk), /may be full/],
  ['there is no share sheet', () => shareAsync.mockRejectedValueOnce(new Error()), /share sheet could not/],
])('an export says why it failed when %s', async (_, spoil, message) => {
  spoil(await launch());
  await chooseInMenu('Export TCX');
  expect(await screen.findByText(message, {}, SLOWLY)).toBeOnTheScreen();
});

test('all kept workouts go in a ZIP that opens again, and one that cannot be read is named', async () => {
  const { keptFiles } = await launch(await phoneWithKept('2026-03-01', '2026-03-02', '2026-03-03'));
  const [oldest] = keptFiles.files.keys();
  keptFiles.files.set(oldest, keptFiles.files.get(oldest).slice(0, 500));

  await chooseInYourData('Export all kept workouts');
  expect(await screen.findByText(/^2 workouts are ready/, {}, SLOWLY)).toBeOnTheScreen();
  expect(screen.getByText('The workout of 1 Mar 2026 could not be read, and is left out.')).toBeOnTheScreen();
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Save or share' })));

  const zip = await sharedFile();
  const files = Object.entries(unzipSync(zip.bytes)).map(([name, bytes]) => ({ name, bytes }));
  expect([zip, ...files].map(({ name }) => name)).toEqual([
    'running-log-2027-01-06.zip',
    '2026-03-03-0800-walk.tcx',
    '2026-03-02-0800-walk.tcx',
  ]);
  expect(await readWorkoutFile(files[0])).toMatchObject([{ sport: 'walk', activeSeconds: 600 }]);
});

test('with storage full, all kept workouts are still exported', async () => {
  const phone = await phoneWithKept('2026-03-01', '2026-03-02');
  await launch(phone);
  jest.spyOn(phone.backend, 'setItem').mockImplementation(async () => fullDisk());
  [...phone.backend.rows.keys()]
    .filter((name) => /page|2026-03/.test(name))
    .forEach((name) => phone.backend.rows.delete(name));
  await chooseInYourData('Export all kept workouts');
  expect(await screen.findByText(/^2 workouts are ready/, {}, SLOWLY)).toBeOnTheScreen();
});

test('removing a workout takes its export out of the cache', async () => {
  await launch(await phoneWithKept('2026-03-01'));
  fireEvent.press((await shownPage()).getByTestId('older-workout'));
  await chooseInMenu('Export TCX');
  await sharedFile();
  const exported = new File(shareAsync.mock.calls[0][0]);
  await chooseInMenu('Remove this workout');
  expect(exported.exists).toBe(true);
  fireEvent.press(await screen.findByRole('button', { name: 'Remove' }));
  await waitFor(() => expect(exported.exists).toBe(false));
});

test('a backup is shared as one ZIP, and the reminder goes', async () => {
  await launch(await phoneWithKept('2026-03-01', '2026-03-02'));
  await chooseInYourData('Save a backup');
  const reminder = '2 workouts are only in this app, and in no backup.';
  const share = await screen.findByRole('button', { name: 'Save or share' }, SLOWLY);
  expect(screen.getByText(reminder, { includeHiddenElements: true })).toBeOnTheScreen();
  fireEvent.press(share);
  const { name, bytes } = await sharedFile();
  expect([name, Object.keys(unzipSync(bytes)).length]).toEqual(['running-log-backup-2027-01-06.zip', 3]);
  await waitFor(() => expect(screen.queryByText(reminder, { includeHiddenElements: true })).toBeNull());
});

test('a backup that does not fit says so, and leaves no part of itself behind', async () => {
  await launch(await phoneWithKept('2026-03-01'));
  jest.spyOn(File.prototype, 'write').mockImplementation(fullDisk);
  await chooseInYourData('Save a backup');
  expect(await screen.findByText(/may be full/, {}, SLOWLY)).toBeOnTheScreen();
  expect(new File(Paths.cache, 'exports', 'running-log-backup-2027-01-06.zip').exists).toBe(false);
});

test('a single kept workout needs no ZIP', async () => {
  await launch(await phoneWithKept('2026-03-01'));
  await chooseInYourData('Export all kept workouts');
  expect((await sharedFile()).name).toBe('2026-03-01-0800-walk.tcx');
});

test('a kept workout that is hidden as a duplicate is exported with the rest', async () => {
  const phone = await phoneWithKept('2026-03-01');
  await (
    await openApp(phone)
  )
    .logbook()
    .keepFile(await gpxFile(['2026-03-01', '2026-03-02'], { sport: 'walk' }));
  await launch(phone);
  await chooseInYourData('Export all kept workouts');
  expect(await screen.findByText(/^3 workouts are ready/, {}, SLOWLY)).toBeOnTheScreen();
});
