import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { zipSync } from 'fflate';
import { MAX_FILE_BYTES } from '@/sources/files/FileError';
import { getLogbookStore } from '@/state/workouts/logbook';
import { getImportStore } from '@/state/files/importFiles';
import { StorageError } from '@/storage/StorageError';
import { fitOf } from '@test/fitFiles';
import { newPhone, openApp } from '@test/logbook';
import { buildRecording } from '@test/recordings';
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
  const assets = files.map(({ name, bytes }) => {
    const copy = new File(Paths.cache, name);
    if (bytes) copy.write(bytes);
    return { name, uri: copy.uri };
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
    entries: () => getLogbookStore(services).getState().entries,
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
  expect(getDocumentAsync).toHaveBeenCalledWith(expect.objectContaining({ base64: false }));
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
  expect(screen.getByText('1 workout is a copy of one that you have.')).toBeOnTheScreen();
  expect((await shownPage()).getByText('3.00')).toBeOnTheScreen();
  expect((await shownPage()).getByText(/^There is also a copy/)).toBeOnTheScreen();
});

test('the same file under another name adds nothing, and says so', async () => {
  const { open, sports } = await launch();
  await open(TCX);
  await open({ ...TCX, name: 'copy.TCX' });
  expect(screen.getByText('1 workout was already in your log.')).toBeOnTheScreen();
  expect(sports()).toHaveLength(1);
});

test('each refused file is named with its cause, and changes nothing', async () => {
  const { open, phone } = await launch(newPhone([runOn(1)]));
  const stored = new Map(phone.backend.rows);
  await open(CUT, { name: 'film.mov', bytes: new Uint8Array(MAX_FILE_BYTES + 1) }, { name: 'gone.fit' });
  expect(screen.getByText('Nothing was added')).toBeOnTheScreen();
  for (const text of ['cut.tcx', /is cut off/, /the limit is 100 MB/, /could not be read/]) {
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
  expect(screen.getByText('cut.tcx')).toBeOnTheScreen();
  expect(screen.getByText('2 workouts added')).toBeOnTheScreen();
  expect(sports()).toHaveLength(2);
});

test('files that share a reason share a line, which names only the first few', async () => {
  const { open } = await launch();
  const inside = Object.fromEntries([1, 2, 3, 4, 5].map((n) => [`cut-${n}.tcx`, CUT.bytes]));
  await open({ name: 'all.zip', bytes: zipSync(inside) });
  expect(screen.getByText(/^5 files are damaged or incomplete/)).toBeOnTheScreen();
  expect(screen.getAllByText(/^cut-/)).toHaveLength(3);
  expect(screen.getByText('And 2 more')).toBeOnTheScreen();
});

test('one answer gives the sport of all files that name none, and is remembered', async () => {
  const { open, startOpening, sports } = await launch();
  await act(async () => void startOpening(...[1, 2, 3].map(sportless), TCX));
  await screen.findByText(/^3 files name no sport/, {}, SLOWLY);
  expect(sports()).toEqual(['run']);
  await press('Walking');
  await screen.findByText('4 workouts added', {}, SLOWLY);
  expect(sports()).toEqual(['walk', 'walk', 'walk', 'run']);

  await open(sportless(2));
  expect(screen.getByText('1 workout was already in your log.')).toBeOnTheScreen();
});

test('closing the question keeps the rest, and says which file was left', async () => {
  const { startOpening, sports } = await launch();
  let finished;
  await act(async () => void (finished = startOpening(sportless(1), TCX)));
  await screen.findByText('Which sport was it?', {}, SLOWLY);
  await press('Close');
  await act(() => finished);
  expect(sports()).toEqual(['run']);
  expect(await screen.findByText(/names no sport, and none was chosen/)).toBeOnTheScreen();
});

test('a file whose clock was not set asks for its day, and takes only one that has been', async () => {
  const { startOpening, entries } = await launch();
  const bytes = fitOf(buildRecording({ start: Date.UTC(1989, 11, 31, 1) }));
  await act(async () => void startOpening({ name: 'undated.fit', bytes }));
  await screen.findByText(/this workout of 25\smin has no date/, {}, SLOWLY);
  fireEvent.changeText(screen.getByLabelText('Day'), '7');
  await press('Add the workout');
  expect(screen.getByText(/is in the future/)).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Day'), '3');
  await press('Add the workout');
  await waitFor(() => expect(entries()).toMatchObject([{ start: Date.parse('2027-01-03T11:35+01:00') }]));
});

describe('while an import runs', () => {
  const files = Array.from({ length: 45 }, (_, day) =>
    fileOf(gpxOf(runOf(day + 1, 0.3, { stepS: 10 })), `${day}.gpx`),
  );

  /** Holds the import at its first save, of 40 files. */
  async function startHeld() {
    const app = await launch();
    let [release, finished] = [];
    const held = new Promise((resolve) => (release = resolve));
    const { write } = app.phone.keptFiles;
    jest.spyOn(app.phone.keptFiles, 'write').mockImplementation((...args) => held.then(() => write(...args)));
    await act(async () => void (finished = app.startOpening(...files)));
    await screen.findByText('40 of 45', {}, SLOWLY);
    return { ...app, finish: () => act(() => (release(), finished)) };
  }

  test('closing the sheet does not stop it, and the progress can be shown again', async () => {
    const { finish, entries } = await startHeld();
    await press('Close');
    await press('Show');
    await press('Close');
    await finish();
    expect(screen.getByText('45 workouts added')).toBeOnTheScreen();
    expect(entries()).toHaveLength(45);
  });

  test('Stop keeps what was opened, and says how to go on', async () => {
    const { finish } = await startHeld();
    await press('Stop');
    await finish();
    expect(screen.getByText('40 workouts added')).toBeOnTheScreen();
    expect(screen.getByText(/goes on where it left off/)).toBeOnTheScreen();
  });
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
