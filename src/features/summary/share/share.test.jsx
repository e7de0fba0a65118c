import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { newPhone, openApp } from '@test/logbook';
import { renderInApp } from '@test/renderApp';
import { runOn } from '@test/scriptedHealth';
import { ShareError } from '@/sources/files/device/ShareError';
import { shareFile } from '@/sources/files/device/shareFile';
import { ShareSheet } from './ShareSheet';

// The first bytes of every PNG, wrapped as Android's encoder may.
jest.mock('react-native-view-shot', () => ({ captureRef: async () => 'iVBO\nRw==' }));
jest.mock('@/sources/files/device/shareFile', () => ({ shareFile: jest.fn() }));

const HIDDEN = { includeHiddenElements: true };

async function openSheet(recipe, { note = '', locale } = {}) {
  const app = await openApp(newPhone([runOn(1, { sourceName: 'Anna’s watch', ...recipe })]));
  await app.logbook().setTitleAndNote('run-1', { title: 'Canal loop', note });
  await app.detail('run-1');
  const entry = app.entry('run-1');
  await renderInApp(<ShareSheet visible entry={entry} />, { services: app.services, locale });
  return entry;
}

async function sendAsText() {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  fireEvent.press(screen.getByRole('tab', { name: 'Text' }));
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Share the text' })));
  return share.mock.lastCall[0].message.replaceAll('\u00a0', ' ');
}

test('the picture has no route until the user adds it, and goes out as a PNG', async () => {
  const { start } = await openSheet();
  expect(screen.queryByTestId('plain-route', HIDDEN)).toBeNull();
  fireEvent.press(screen.getByRole('checkbox', { name: 'Add the route' }));
  expect(screen.getByTestId('plain-route', HIDDEN)).toBeTruthy();
  expect(screen.queryByTestId('route-map', HIDDEN)).toBeNull();

  fireEvent.press(screen.getByRole('button', { name: 'Share the picture' }));
  await waitFor(() =>
    expect(shareFile).toHaveBeenLastCalledWith({
      name: `running-log-${new Date(start).toISOString().slice(0, 10)}.png`,
      mimeType: 'image/png',
      bytes: Uint8Array.of(0x89, 0x50, 0x4e, 0x47),
    }),
  );
});

test('a picture that cannot be written says so in the sheet', async () => {
  await openSheet();
  shareFile.mockRejectedValueOnce(new ShareError('unwritable'));
  fireEvent.press(screen.getByRole('button', { name: 'Share the picture' }));
  expect(await screen.findByText(/Storage may be full/)).toBeOnTheScreen();
});

test('the text has the figures and splits, no source, and the note only when it is added', async () => {
  const legs = [
    { distanceM: 2000, hr: 150 },
    { distanceM: 500, paceS: 270, hr: 160 },
  ];
  await openSheet({ legs, stepS: 1 }, { note: 'Sore knee' });
  const message = await sendAsText();
  expect(message).toMatch(/^Canal loop\n.+\n\n2\.50 km · 12:15 · 4:54 \/km\n152 bpm/);
  expect(message).toMatch(
    /\n\nSplits\n1 km · 5:00 \/km · 150 bpm\n2 km · .+\n2\.5 km · 4:30 \/km · 160 bpm$/,
  );
  expect(message).not.toMatch(/Sore knee|Anna/);

  fireEvent.press(screen.getByRole('checkbox', { name: 'Add your note' }));
  expect(await sendAsText()).toContain('\n\nSore knee\n\n');
});

test('intervals go rep by rep', async () => {
  const rep = [
    { distanceM: 800, paceS: 235 },
    { distanceM: 200, paceS: 400, rest: true },
  ];
  await openSheet({ legs: [...rep, ...rep, ...rep], stepS: 1, lapPerLeg: true });
  expect(await sendAsText()).toContain('\n\n3 × 800 m at 3:55');
  expect(await sendAsText()).toMatch(/\nReps\n1\. 0\.80 km · 3:08 · 3:55 \/km\n2\. .+\n3\. .+$/);
});

test('a long ride goes by 5 km', async () => {
  await openSheet({ sport: 'cycle', legs: [{ distanceM: 60_000, speedMs: 7.5 }], stepS: 30 });
  expect(await sendAsText()).toMatch(/\nSplits\n5 km · 27\.0 km\/h\n10 km · /);
});
