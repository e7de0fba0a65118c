import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { getLogbookStore } from '@/state/workouts/logbook';
import { gpxFile, newPhone } from '@test/logbook';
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
  expect(screen.getByRole('button', { name: 'Distance: 6.2–20 mi' })).toBeOnTheScreen();
  expect(screen.getByTestId('filters-on')).toHaveTextContent('6.2–20 mi');
  expect(rows()).toHaveLength(1);
  expect(rows()[0]).toHaveTextContent(/7\.46 mi/);

  await press('checkbox', 'Favorites');
  expect(screen.getByRole('checkbox', { name: 'Favorites' })).toBeChecked();
  expect(rows()).toHaveLength(0);
  await press('button', 'Clear filters');
  expect(rows()).toHaveLength(3);
});

test('totals are in time for all sports and in distance for one, by the device’s own week', async () => {
  // The clock stands on a Wednesday, so three days ago was a Sunday.
  const phone = newPhone([
    runOn(1),
    runOn(3),
    runOn(4, { sport: 'cycle', legs: [{ distanceM: 30_000, paceS: 120 }] }),
  ]);
  await openList(testServices(phone));
  expect(screen.getByTestId('week-totals')).toHaveTextContent('This week25minLast week 1 h 25 min');
  expect(screen.getByTestId('month-heading')).toHaveTextContent('January 20273 workouts · 1 h 50 min');
  await press('radio', 'Running');
  expect(screen.getByLabelText('This week: 5.0 kilometres. Last week: 5.0 kilometres.')).toBeOnTheScreen();
  expect(screen.getByTestId('month-heading')).toHaveTextContent('January 20272 runs · 10.0 km');

  screen.unmount();
  await openList(testServices(phone), 'en-US');
  expect(screen.getByTestId('week-totals')).toHaveTextContent('This week6.2miLast week 0 mi');
});

test('a row gives intervals in one line, as its page does', async () => {
  const rep = [
    { distanceM: 800, paceS: 236 },
    { seconds: 120, paceS: 420, rest: true },
  ];
  const legs = [{ distanceM: 2000, paceS: 340 }, ...Array(5).fill(rep).flat()];
  await openList(testServices(newPhone([runOn(1, { legs, lapPerLeg: true, stepS: 5 })])));
  expect(rows()[0]).toHaveTextContent(/5 × 800 m at 3:56$/);
  await press('button', /5 × 800 metres at 3 minutes 56 per kilometre/);
  expect(await screen.findByTestId('story-card')).toHaveTextContent(/^5 × 800 m at 3:56/);
});

test('a search finds titles, notes and the names that rows show, and closing it shows all again', async () => {
  const services = await openList(testServices(threeWorkouts()));
  const { setTitleAndNote } = getLogbookStore(services).getState();
  await act(() => setTitleAndNote('run-10', { title: 'Zürich Silvesterlauf', note: 'Neue Schuhe' }));
  const search = (text) => act(async () => fireEvent.changeText(screen.getByTestId('search-field'), text));
  await press('button', 'Search');

  for (const query of ['ZURICH', 'schuhe silvester']) {
    await search(query);
    expect(screen.getByTestId('workout-row')).toHaveTextContent(/^Zürich Silvesterlauf12\.00 km/);
  }
  await search('ride');
  expect(screen.getByTestId('workout-row')).toHaveTextContent(/30\.00 km/);
  await search('berlin');
  expect(list().getByText('No workout matches this search')).toBeOnTheScreen();
  await press('button', 'Close search');
  expect(rows()).toHaveLength(3);
});

test('a month’s heading opens the picker, which offers the months that have workouts and jumps to one', async () => {
  await openList(testServices(threeWorkouts()));
  const scroll = jest.spyOn(FlatList.prototype, 'scrollToOffset');
  await press('button', /^January 2027: 1 workout, 25 minutes/);
  expect(screen.queryByRole('button', { name: 'November 2026' })).toBeNull();
  await act(async () => fireEvent.press(screen.getByLabelText('December 2026')));

  const [[{ offset }]] = scroll.mock.calls;
  fireEvent.scroll(screen.getByTestId('workout-list'), {
    nativeEvent: {
      contentOffset: { y: offset },
      contentSize: { height: 2000 },
      layoutMeasurement: { height: 800 },
    },
  });
  expect(screen.getByTestId('pinned-month')).toHaveTextContent(/^December 20262 workouts/);
});

test('workouts that are in no backup get one line, which leads to Your data', async () => {
  const services = await openList(testServices(threeWorkouts()));
  expect(screen.queryByTestId('backup-reminder')).toBeNull();
  await act(async () =>
    getLogbookStore(services)
      .getState()
      .keepFile(await gpxFile(['2027-01-02'])),
  );
  await press('button', '1 workout is only in this app, and in no backup.');
  expect(await screen.findByText('Save a backup')).toBeOnTheScreen();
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
