import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { getLogbookStore } from '@/state/workouts/logbook';
import { newPhone } from '@test/logbook';
import { renderApp } from '@test/renderApp';
import { testScenario } from '@test/scenario';
import { runOn } from '@test/scriptedHealth';
import { testServices } from '@test/services';

const press = async (role, name) => {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
};
const rows = () => screen.queryAllByTestId('workout-row');
const list = () => within(screen.getByTestId('workout-list'));

async function openList(services, locale) {
  await renderApp({ services, locale });
  await act(() => getLogbookStore(services).getState().refresh());
  await press('tab', 'List');
  await screen.findByTestId('workout-list');
  return services;
}

const threeWorkouts = () =>
  newPhone([
    runOn(1),
    runOn(10, { legs: [{ distanceM: 12_000, paceS: 330 }] }),
    runOn(11, { sport: 'cycle', legs: [{ distanceM: 30_000, paceS: 120 }] }),
  ]);

test('acceptance 6: a watch run and another app’s copy a minute later are one row', async () => {
  await openList(await testScenario('duplicate'));
  expect(rows()).toHaveLength(1);
  expect(rows()[0]).toHaveTextContent(/10\.00 km/);
  expect(list().getByText('Sample workouts')).toBeOnTheScreen();
});

test('workouts stand under their months, are spoken whole, and open Summary', async () => {
  const services = await openList(testServices(threeWorkouts()));
  await act(() => getLogbookStore(services).getState().setFavourite('run-10', true));
  expect(screen.getByTestId('workout-list')).toHaveTextContent(
    /January 2027.*5\.00 km.*December 2026.*12\.00 km.*30\.0 km\/h/,
  );
  expect(list().queryByText('Sample workouts')).toBeNull();

  await press(
    'button',
    /^Run, Sunday,? 27 December 2026, 12\.00 kilometres, 1 hour 6 minutes, 5 minutes 30 per kilometre, with a medal, favourite$/,
  );
  expect(await screen.findByTestId('workout-page')).toHaveTextContent(/12\.00/);
});

test('filters combine and are remembered, and an empty result offers to clear them', async () => {
  const phone = threeWorkouts();
  await openList(testServices(phone), 'en-US');
  await press('radio', 'Running');
  await press('button', 'Distance');
  fireEvent.changeText(screen.getByLabelText('From (mi)'), '6,2');
  fireEvent.changeText(screen.getByLabelText('To (mi)'), '2');
  await press('button', 'Apply');
  expect(screen.getByText('This must not be less than the first distance.')).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('To (mi)'), '20');
  await press('button', 'Apply');

  screen.unmount();
  await openList(testServices(phone), 'en-US');
  expect(screen.getByRole('button', { name: '6.2–20 mi' })).toBeOnTheScreen();
  expect(rows()).toHaveLength(1);
  expect(rows()[0]).toHaveTextContent(/7\.46 mi/);

  await press('checkbox', 'Favourites');
  expect(rows()).toHaveLength(0);
  await press('button', 'Clear filters');
  expect(rows()).toHaveLength(3);
});

test('a long import shows its progress', async () => {
  const services = await openList(testServices(threeWorkouts()));
  act(() => getLogbookStore(services).setState({ importing: { done: 120 } }));
  expect(list().getByText('Importing: 120 so far')).toBeOnTheScreen();
});

test('a store that cannot be read is not shown as empty, and Retry reads it again', async () => {
  const phone = newPhone([]);
  const listWorkouts = phone.health.listWorkouts;
  phone.health.listWorkouts = () => Promise.reject(new Error('locked'));
  await openList(testServices(phone));
  expect(list().getByText('Your workouts could not be read')).toBeOnTheScreen();

  phone.health.listWorkouts = listWorkouts;
  await press('button', 'Retry');
  expect(await list().findByText(/^No workouts yet/)).toBeOnTheScreen();
});
