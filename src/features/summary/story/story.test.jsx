import { act, fireEvent, screen } from '@testing-library/react-native';
import { newPhone } from '@test/logbook';
import { renderApp } from '@test/renderApp';
import { runOn } from '@test/scriptedHealth';
import { testServices } from '@test/services';
import { shownPage } from '@test/summaryPage';
import { createSampleWeather } from '@/sources/weather/sampleWeather';
import { ChartList } from '../charts/ChartList';
import { RouteCard } from '../route/RouteCard';

async function openOn(phone, { preset = 'offline', locale } = {}) {
  const weather = { ...createSampleWeather({ now: Date.now, preset }), kind: 'system' };
  await renderApp({ services: testServices({ weather, ...phone }), locale });
  return shownPage();
}
const openRun = (recipe, options) => openOn(newPhone([runOn(1, recipe)]), options);
const press = (element) => act(async () => fireEvent.press(element));
const getSelections = () =>
  [RouteCard, ChartList].map((type) => screen.UNSAFE_getByType(type).props.selection);
const withHillAt = (beforeM, afterM) => [
  { distanceM: beforeM },
  { distanceM: 1000, paceS: 350, gradient: 0.02 },
  { distanceM: afterM },
];

test('a fact about a split opens it, and selects it on the route and the charts', async () => {
  const page = await openRun({ legs: withHillAt(2000, 2000), stepS: 1 });
  await press(page.getByRole('button', { name: 'Km 3 went uphill: 50 seconds slower than typical' }));
  expect(page.getByTestId('split-3')).toBeExpanded();
  expect(page.getByTestId('split-story')).toHaveTextContent(
    '50 s slower than this workout’s typical km. The 20 m climb cost about 35 s. That leaves 15 s unexplained; the wind is not known.',
  );
  expect(getSelections()).toEqual(Array(2).fill({ fromM: 2000, toM: 3000 }));
  await press(page.getByTestId('split-3'));
  expect(page.queryByTestId('split-story')).toBeNull();
  expect(getSelections()).toEqual([null, null]);
});

test('the wind’s fact selects where it was against the runner, until it is tapped again', async () => {
  const page = await openRun(
    { legs: [{ distanceM: 2000 }, { distanceM: 2000, headingDeg: 180 }] },
    { preset: 'north-wind' },
  );
  await press(await page.findByTestId('wind-fact'));
  expect(getSelections()[0]).toEqual({ fromM: 0, toM: 2000 });
  await press(page.getByTestId('wind-fact'));
  expect(getSelections()[0]).toBeNull();
});

test('intervals read rep by rep, and their recoveries and splits are not judged', async () => {
  const rep = [
    { distanceM: 800, paceS: 235, hr: 172 },
    { distanceM: 300, paceS: 400, hr: 128, rest: true },
  ];
  const page = await openRun({ legs: [...rep, ...rep, ...rep], stepS: 1, lapPerLeg: true });
  expect(page.getByText(/^3 × 800.m at 3:55$/)).toBeOnTheScreen();
  expect(page.getByTestId('rep-2')).toHaveTextContent('23:083:551722:00 jog, down to 128');
  await press(page.getByTestId('rep-2'));
  expect(getSelections()[0]).toEqual({ fromM: 1100, toM: 1900 });

  await press(page.getByTestId('split-1'));
  expect(page.getByTestId('split-story')).toHaveTextContent('1.00 km in 4:28.');
  await press(page.getByRole('tab', { name: 'Laps' }));
  expect(page.getByTestId('split-6')).toHaveAccessibleName(/^Lap 6, recovery/);
  await press(page.getByTestId('split-6'));
  expect(page.getByTestId('split-story')).toHaveTextContent('0.30 km in 2:00.');
});

test('groups of 5 km open into their own splits, and are remembered after a restart', async () => {
  const phone = newPhone([runOn(1, { legs: withHillAt(6000, 5400) })]);
  let page = await openOn(phone);
  await press(page.getByRole('tab', { name: /^5.km$/ }));
  expect(page.getAllByTestId(/^group-\d/)).toHaveLength(3);
  await press(page.getByTestId('group-2'));
  expect(page.getByTestId('group-story')).toHaveTextContent(
    /^50 s slower than 5 km at this workout’s typical pace\. The 20 m climb/,
  );
  expect(page.getAllByTestId(/^split-\d/).map(({ props }) => props.testID)).toEqual(
    [6, 7, 8, 9, 10].map((index) => `split-${index}`),
  );

  screen.unmount();
  page = await openOn(phone);
  await page.findByTestId('group-1');
  await press(page.getByTestId('slowest-split'));
  expect(page.getByTestId('split-7')).toBeExpanded();
});

test('a long table mounts its first rows, and those around the split that a fact names', async () => {
  const flat = (distanceM) => ({ distanceM, speedMs: 8, cyclePower: 180 });
  const legs = [
    flat(150_000),
    { distanceM: 1000, speedMs: 3, gradient: 0.08, cyclePower: 300 },
    flat(49_000),
  ];
  const page = await openRun({ sport: 'cycle', legs, stepS: 20 });
  expect(page.getAllByTestId(/^split-\d/)).toHaveLength(10);
  expect(page.getByTestId('split-10')).toHaveAccessibleName(/180 watts/);
  fireEvent(page.getByTestId('row-block'), 'layout', { nativeEvent: { layout: { height: 440 } } });
  await press(page.getByTestId('slowest-split'));
  expect(page.getByTestId('split-151')).toBeExpanded();
  expect(page.getAllByTestId(/^split-\d/)).toHaveLength(20);
});

test('a driven split says so', async () => {
  const page = await openRun({ legs: [{ distanceM: 3000 }, { distanceM: 2000, speedMs: 11 }], stepS: 1 });
  expect(page.getByTestId('split-4')).toHaveTextContent('41:31in a vehicle');
});

test('on a device set to miles the splits are miles, and the last shows its true length', async () => {
  const page = await openRun({}, { locale: 'en-US' });
  expect(page.getByTestId('split-3')).toHaveAccessibleName(/^Mile 3, 8 minutes 3 per mile/);
  expect(page.getByTestId('split-4')).toHaveTextContent(/^0\.118:03/);
});

test('the last few strides make no split of 0.00', async () => {
  const page = await openRun({ legs: [{ distanceM: 2003 }] });
  expect(page.getAllByTestId(/^split-\d/)).toHaveLength(2);
});
