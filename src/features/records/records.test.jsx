import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { SummaryScreen } from '@/features/summary/screens/SummaryScreen';
import { getLogbookStore } from '@/state/workouts/logbook';
import { newPhone } from '@test/logbook';
import { renderApp } from '@test/renderApp';
import { runOn } from '@test/scriptedHealth';
import { testServices } from '@test/services';

const press = async (role, name) => {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
};

const easyKm = { distanceM: 1000, paceS: 360 };
const twelveKm = () => runOn(3, { legs: [easyKm, { distanceM: 10_000, paceS: 270 }, easyKm] });
const ride = () => runOn(1, { sport: 'cycle', legs: [{ distanceM: 12_000, paceS: 120 }] });

async function launchWith(recordings) {
  const services = testServices(newPhone(recordings));
  await renderApp({ services });
  await act(() => getLogbookStore(services).getState().refresh());
}

test('acceptance 5: 10 km lists the fast stretch of a 12 km run, and that run has a medal', async () => {
  await launchWith([ride(), twelveKm()]);
  await press('tab', 'Records');
  expect(await screen.findByTestId('records-10k')).toHaveTextContent(/45:00.*3 Jan 2027.*4:30 \/km/);
  expect(screen.getAllByTestId(/^records-/)).toHaveLength(12);
  expect(screen.getByTestId('records-15k')).toHaveTextContent(/No time yet/);

  await press('button', /^10 km, number 1: 45 minutes, 4 minutes 30 per kilometre/);
  const page = await screen.findByTestId('workout-page');
  expect(within(page).getByTestId('large-figure')).toHaveTextContent(/12\.00/);
  expect(within(page).getByTestId('workout-date')).toHaveTextContent(/3 Jan/);
  expect(within(page).getByTestId('medal')).toHaveTextContent(/10 km/);
});

test('acceptance 7: Cycling chosen in List shows cycling records', async () => {
  await launchWith([ride(), twelveKm()]);
  await press('tab', 'List');
  await press('radio', 'Cycling');
  await press('tab', 'Records');
  expect(await screen.findByTestId('records-10k')).toHaveTextContent(/20:00.*30\.0 km\/h/);

  await press('tab', 'Running');
  await press('tab', 'List');
  expect(screen.getByRole('radio', { name: 'Running' })).toBeChecked();
});

test('a distance opens its successive bests and this year’s, and a row opens its stretch', async () => {
  await launchWith([
    runOn(400, { paceS: 320 }),
    runOn(200, { paceS: 330 }),
    runOn(100, { paceS: 260 }),
    twelveKm(),
  ]);
  await press('tab', 'Records');
  await press('button', '5 km: history');
  expect(await screen.findByTestId('best-of-year')).toHaveTextContent(/^22:303 Jan 2027/);
  expect(screen.getByTestId('successive-bests')).toHaveTextContent(
    /^21:405 min faster28 Sep.* 2026.*26:402 Dec 2025[^:]*5:20 \/km$/,
  );

  await press('button', /^22 minutes 30 seconds/);
  await screen.findByTestId('workout-page');
  const { id, marked } = screen.UNSAFE_getByType(SummaryScreen).props.route.params;
  expect([id, marked.toM - marked.fromM]).toEqual(['run-3', 5000]);
  expect(marked.fromM).toBeGreaterThanOrEqual(1000);
});

test('a ride has 42.2 km and 21.1 km, where a run has marathons', async () => {
  await launchWith([ride(), twelveKm()]);
  await press('tab', 'Records');
  expect(await screen.findByTestId('records-marathon')).toHaveTextContent(/^Marathon/);
  await press('tab', 'Cycling');
  expect(screen.getByTestId('records-marathon')).toHaveTextContent(/^42\.2 km/);
  expect(screen.getByTestId('records-half')).toHaveTextContent(/^21\.1 km/);
});

test('a filter on another sport shows running, and stays as it is', async () => {
  await launchWith([ride()]);
  await press('tab', 'List');
  await press('radio', 'Swimming');
  await press('tab', 'Records');
  expect(await screen.findByText(/^Run a kilometre or more/)).toBeOnTheScreen();
  await press('tab', 'List');
  expect(screen.getByRole('radio', { name: 'Swimming' })).toBeChecked();
});
