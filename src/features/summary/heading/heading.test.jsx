import { fireEvent, screen, within } from '@testing-library/react-native';
import { gpxFile, newPhone, openApp } from '@test/logbook';
import { renderApp } from '@test/renderApp';
import { runOn } from '@test/scriptedHealth';
import { testServices } from '@test/services';
import { shownPage } from '@test/summaryPage';

const HIDDEN = { includeHiddenElements: true };

async function openOn(phone) {
  await openApp(phone);
  await renderApp({ services: testServices(phone) });
  return shownPage();
}

test.each([
  [[{ pauseS: 80 }], '150 bpm · 0 m climb · paused 1:20'],
  [[], '150 bpm · 0 m climb'],
])('with the pauses %j, the quiet line reads %s', async (pauses, line) => {
  const half = { distanceM: 1000, hr: 150 };
  const page = await openOn(newPhone([runOn(1, { legs: [half, ...pauses, half] })]));
  expect(page.getByTestId('quiet-figures')).toHaveTextContent(line);
});

test('a file that was never closed says that it ends early', async () => {
  const phone = newPhone();
  const file = await gpxFile(['2026-05-01']);
  const recordings = [{ ...file.recordings[0], endsEarly: true }];
  await (await openApp(phone)).logbook().keepFile({ ...file, recordings });
  expect((await openOn(phone)).getByText(/ends early/)).toBeOnTheScreen();
});

describe('a medal', () => {
  async function markBestKilometre() {
    const legs = [{ distanceM: 1500 }, { distanceM: 1000, paceS: 270 }, { distanceM: 500 }];
    const page = await openOn(newPhone([runOn(1, { legs, stepS: 1 }), runOn(2)]));
    fireEvent.press(page.getByTestId('medal'));
    const name = 'Best 1 km, 4 minutes 30 seconds, 30 seconds faster than your best before';
    fireEvent.press(await screen.findByRole('button', { name }));
    return page;
  }

  test('has its time and margin, and marks its stretch until that is cleared', async () => {
    const page = await markBestKilometre();
    expect(page.getByTestId('marked-stretch')).toHaveTextContent(
      'Best 1 km · 4:30Marked from 1.50 to 2.50 km',
    );
    expect(within(page.getByTestId('route-card')).getByTestId('route-selection', HIDDEN)).toBeTruthy();
    fireEvent.press(page.getByRole('button', { name: 'Clear the mark' }));
    expect(screen.queryByTestId('route-selection', HIDDEN)).toBeNull();
  });

  test('does not mark the next workout', async () => {
    const page = await markBestKilometre();
    fireEvent.press(page.getByTestId('older-workout'));
    expect((await shownPage()).getByLabelText('5.00 kilometres')).toBeOnTheScreen();
    expect(screen.queryByTestId('marked-stretch', HIDDEN)).toBeNull();
  });
});
