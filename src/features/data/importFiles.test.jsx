import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { zipSync } from 'fflate';
import { getLogbookStore } from '@/state/workouts/logbook';
import { getImportStore } from '@/state/files/importFiles';
import { StorageError } from '@/storage/StorageError';
import { fitOf } from '@test/fitFiles';
import { newPhone, openApp } from '@test/logbook';
import { renderApp } from '@test/renderApp';
import { runOn } from '@test/scriptedHealth';
import { testServices } from '@test/services';
import { shownPage } from '@test/summaryPage';
import { fileOf, gpxOf, tcxOf } from '@test/xmlFiles';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const runOf = (daysAgo, km, fields) => runOn(daysAgo, { legs: [{ distanceM: km * 1000 }], ...fields });
const TCX = fileOf(tcxOf(runOf(9, 3)), 'three.tcx');
const FIT = { name: 'four.fit', bytes: fitOf(runOf(8, 4)) };
const CUT = { name: 'cut.tcx', bytes: TCX.bytes.slice(0, -40) };
const sportless = (daysAgo) => fileOf(gpxOf(runOf(daysAgo, 2, { sport: null })), `route-${daysAgo}.gpx`);

/** The system's picker copies each file to the cache. */
function willPick(...files) {
  const assets = files.map(({ name, bytes, size = bytes.length }) => {
    const copy = new File(Paths.cache, name);
    if (bytes) copy.write(bytes);
    return { name, size, uri: copy.uri };
  });
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets });
}

async function launch(phone = newPhone()) {
  const services = await renderApp({ services: testServices(phone) });
  await act(() => getLogbookStore(services).getState().refresh());
  function startOpening(...files) {
    willPick(...files);
    return getImportStore(services).getState().pick();
  }
  return {
    phone,
    startOpening,
    open: (...files) => act(() => startOpening(...files)),
    sports: () =>
      getLogbookStore(services)
        .getState()
        .entries.map((entry) => entry.sport),
  };
}

const SLOWLY = { timeout: 20_000 };
const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }, SLOWLY));

test('a file opens from the blocker, leaves no copy in the cache, and is there after a restart', async () => {
  const { phone } = await launch(newPhone([], { getAccess: async () => 'denied' }));
  willPick(FIT);
  await press('Open a workout file');
  expect(await screen.findByText('4.00', {}, SLOWLY)).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByRole('progressbar')).toBeNull());
  expect(new File(Paths.cache, FIT.name).exists).toBe(false);
  expect((await openApp(phone)).logbook().entries).toMatchObject([{ distanceM: 4000, kept: true }]);
});

test('several files show the newest of them, though the log holds newer workouts', async () => {
  const { open } = await launch(newPhone([runOn(1)]));
  await open(FIT, TCX);
  expect((await shownPage()).getByText('4.00')).toBeOnTheScreen();
  expect(screen.getByText('2 workouts added')).toBeOnTheScreen();
});

test('a file that duplicates a workout says that it is a copy, and shows that workout', async () => {
  const { open } = await launch(newPhone([runOn(1), runOf(9, 3)]));
  await open(TCX);
  expect(screen.getByText('A copy of a workout that you have.')).toBeOnTheScreen();
  expect((await shownPage()).getByText('3.00')).toBeOnTheScreen();
  expect((await shownPage()).getByText(/^There is also a copy/)).toBeOnTheScreen();
});

test('the same file under another name adds nothing, and says so', async () => {
  const { open, sports } = await launch();
  await open(TCX);
  await open({ ...TCX, name: 'copy.TCX' });
  expect(screen.getByText('This file is already in your log.')).toBeOnTheScreen();
  expect(sports()).toHaveLength(1);
});

test('each refused file is named with its cause, and changes nothing', async () => {
  const { open, phone } = await launch(newPhone([runOn(1)]));
  const stored = new Map(phone.backend.rows);
  await open(CUT, { name: 'film.mov', size: 2 ** 31 }, { name: 'gone.fit', size: 10 });
  expect(screen.getByText('3 files not opened')).toBeOnTheScreen();
  for (const text of ['cut.tcx', /is cut off/, /the limit is 50 MB/, /could not be read/]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect([phone.backend.rows, phone.keptFiles.files.size]).toEqual([stored, 0]);
  await press('Done');
  expect(screen.queryByText('cut.tcx')).toBeNull();
});

test('one bad file in a ZIP does not stop the rest', async () => {
  const { open, sports } = await launch();
  const inside = Object.fromEntries([CUT, TCX, FIT].map(({ name, bytes }) => [name, bytes]));
  await open({ name: 'all.zip', bytes: zipSync(inside) });
  expect(screen.getByText('1 file not opened')).toBeOnTheScreen();
  expect(screen.getByText('2 workouts added')).toBeOnTheScreen();
  expect(sports()).toHaveLength(2);
});

test('a file that names no sport asks for it once, and one answer can serve for the rest', async () => {
  const { open, startOpening, sports } = await launch();
  await act(async () => void startOpening(...[1, 2, 3, 4].map(sportless)));
  await press('Skip this file');
  await screen.findByText('route-2.gpx');
  await press('Cycling');
  await screen.findByText('route-3.gpx');
  await press('Use my answer for the others too', 'checkbox');
  await press('Walking');
  await press('Done');
  expect(sports()).toEqual(['cycle', 'walk', 'walk']);

  await open(sportless(2));
  expect(screen.getByText('This file is already in your log.')).toBeOnTheScreen();
});

test('closing the question stops, and keeps nothing more', async () => {
  const { startOpening, sports } = await launch();
  let finished;
  await act(async () => void (finished = startOpening(sportless(1), TCX)));
  await screen.findByText('Which sport was it?', {}, SLOWLY);
  await press('Close');
  await act(() => finished);
  expect([sports(), screen.queryByText(/not opened/)]).toEqual([[], null]);
});

test('full storage is reported, and the file opens once there is room', async () => {
  const { open, phone, sports } = await launch();
  jest.spyOn(phone.keptFiles, 'write').mockRejectedValueOnce(new StorageError('unwritable'));
  await open(TCX);
  expect(screen.getByText(/Storage may be full/)).toBeOnTheScreen();
  expect(sports()).toEqual([]);
  await open(TCX);
  expect(sports()).toEqual(['run']);
});
