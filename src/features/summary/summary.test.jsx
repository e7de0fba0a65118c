import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { gpxFile, newPhone, openApp } from '@test/logbook';
import { renderApp } from '@test/renderApp';
import { testScenario } from '@test/scenario';
import { runOn } from '@test/scriptedHealth';
import { testServices } from '@test/services';
import { chooseInMenu, shownPage } from '@test/summaryPage';
import { MonthList } from '@/features/list/components/MonthList';
import { createSampleWeather } from '@/sources/weather/sampleWeather';
import { getLogbookStore } from '@/state/workouts/logbook';

const swipeTo = (position) =>
  fireEvent(screen.getByTestId('workout-pager'), 'pageSelected', { nativeEvent: { position } });

async function openOn(phone, { preset = 'north-wind', locale } = {}) {
  const weather = { ...createSampleWeather({ now: Date.now, preset }), kind: 'system' };
  await renderApp({ services: testServices({ weather, ...phone }), locale });
  return shownPage();
}

test('acceptance 2: with access and no workouts, Summary shows the empty message', async () => {
  await renderApp({ services: await testScenario('empty') });
  expect(await screen.findByText('No workouts yet — record one on your watch')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Open Settings' })).toBeNull();
});

test('where a refusal is hidden, the empty message also says how to allow access', async () => {
  await renderApp({ services: testServices(newPhone([], { getAccess: async () => 'unknown' })) });
  expect(await screen.findByText(/In the Health app/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

test('acceptance 3: swiping left shows the older run', async () => {
  await renderApp({ services: await testScenario('two-runs') });
  expect((await shownPage()).getByText('8.05')).toBeOnTheScreen();
  await screen.findByText('5.21', { includeHiddenElements: true });
  swipeTo(1);
  expect((await shownPage()).getByText('5.21')).toBeOnTheScreen();
});

test('acceptance 4: a split due north in wind from 0° at 4 m/s shows headwind 4.0', async () => {
  await renderApp({ services: await testScenario('two-runs') });
  const split = await (
    await shownPage()
  ).findByRole('button', { name: /^Kilometre 1,.* headwind 4\.0 metres per second/ });
  expect(within(split).getByText('head 4.0')).toBeOnTheScreen();
});

test('only the neighbouring pages are drawn, also after a jump far back', async () => {
  const runs = Array.from({ length: 60 }, (_, day) =>
    runOn(day + 1, { legs: [{ distanceM: 1000 + day * 10 }] }),
  );
  const services = testServices(newPhone(runs));
  await renderApp({ services });
  await act(() => getLogbookStore(services).getState().refresh());
  fireEvent.press(screen.getByTestId('tab-List'));
  await screen.findAllByTestId('workout-row');
  await act(async () => screen.UNSAFE_getByType(MonthList).props.onOpen('run-50'));

  const drawn = screen.getAllByTestId('large-figure', { includeHiddenElements: true });
  expect(drawn.map(({ props }) => props['aria-label'])).toEqual(
    ['1.48', '1.49', '1.50'].map((km) => `${km} kilometres`),
  );
  swipeTo(21);
  expect((await shownPage()).getByText('1.50')).toBeOnTheScreen();
});

test('a page that the user has touched stays when a newer workout arrives', async () => {
  const phone = newPhone([runOn(2)]);
  const services = testServices(phone);
  await renderApp({ services });
  fireEvent(await screen.findByTestId('workout-page'), 'touchStart');
  phone.health.put(runOn(1, { legs: [{ distanceM: 3000 }] }));
  await act(() => getLogbookStore(services).getState().refresh());
  expect((await shownPage()).getByLabelText('5.00 kilometres')).toBeOnTheScreen();
  expect((await shownPage()).getByRole('button', { name: 'Newer workout' })).toBeEnabled();
});

test('a treadmill run of 5 km in 25:00 at 150 bpm shows 5:00 /km and 150, and no map', async () => {
  const page = await openOn(
    newPhone([runOn(1, { indoor: true, without: ['route', 'altitude', 'distance'] })]),
  );
  expect(page.getByLabelText('Average pace: 5 minutes per kilometre')).toHaveTextContent('5:00/km');
  expect(page.getByRole('heading', { name: 'Treadmill run' })).toBeOnTheScreen();
  expect(page.getByLabelText('Average heart rate: 150 beats per minute')).toBeOnTheScreen();
  expect(page.getByText('Indoors, so there is no weather.')).toBeOnTheScreen();
  for (const id of ['route-card', 'weather-card', 'split-1']) expect(page.queryByTestId(id)).toBeNull();
});

test('a run without distance or samples leads with its time, and has a dash for pace', async () => {
  const page = await openOn(newPhone([runOn(1, { distanceM: null, series: {}, route: null })]));
  expect(page.getByTestId('large-figure')).toHaveTextContent('25:00');
  expect(page.getByLabelText('Average pace: unknown')).toHaveTextContent('–/km');
  expect(page.getByText(/totals only/)).toBeOnTheScreen();
});

test('a failed weather call says so, and leaves the splits without wind', async () => {
  const page = await openOn(newPhone([runOn(1)]), { preset: 'offline' });
  expect(await page.findByText('Weather unavailable')).toBeOnTheScreen();
  expect(page.getByTestId('split-1')).toHaveAccessibleName(
    'Kilometre 1, 5 minutes per kilometre, 150 beats per minute',
  );
});

test.each([
  ['by Retry', async () => fireEvent.press((await shownPage()).getByRole('button', { name: 'Retry' }))],
  [
    'by opening the workout from List',
    async () => {
      fireEvent.press(screen.getByTestId('tab-List'));
      fireEvent.press(await screen.findByTestId('workout-row'));
    },
  ],
])('a failed weather call is made again %s', async (_, askAgain) => {
  const sample = createSampleWeather({ now: Date.now, preset: 'north-wind' });
  const history = jest.fn(sample.history).mockRejectedValueOnce(new Error('Offline'));
  const page = await openOn({ ...newPhone([runOn(1)]), weather: { ...sample, kind: 'system', history } });
  await page.findByText('Weather unavailable');
  await askAgain();
  expect(await screen.findByText(/feels like/)).toBeOnTheScreen();
  expect(history).toHaveBeenCalledTimes(2);
});

test('a favourite, and being left out of records, hold after a restart', async () => {
  const phone = newPhone([runOn(1)]);
  const page = await openOn(phone);
  expect(await page.findByTestId('medal')).toHaveAccessibleName(/^Medals: Best 5.km, Best 2.km, Best 1.km$/);
  await chooseInMenu('Add to favourites');
  await chooseInMenu('Leave out of records');

  screen.unmount();
  const reopened = await openOn(phone);
  expect(reopened.getByLabelText('Favourite')).toBeOnTheScreen();
  expect(reopened.queryByTestId('medal')).toBeNull();
  await chooseInMenu('Count for records again');
  expect(await reopened.findByTestId('medal')).toBeOnTheScreen();
});

test('a kept workout goes only after a question', async () => {
  const phone = newPhone([]);
  await (await openApp(phone)).logbook().keepFile(await gpxFile(['2026-05-01']));
  await openOn(phone);
  await chooseInMenu('Remove this workout');
  expect(await phone.keptFiles.list()).toHaveLength(1);
  fireEvent.press(screen.getByRole('button', { name: 'Remove' }));
  expect(await screen.findByText(/No workouts yet/)).toBeOnTheScreen();
});
