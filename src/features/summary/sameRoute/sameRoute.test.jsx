import { act, fireEvent, screen } from '@testing-library/react-native';
import { createSampleWeather } from '@/sources/weather/sampleWeather';
import { getLogbookStore, useLogbook } from '@/state/workouts/logbook';
import { newPhone } from '@test/logbook';
import { renderInApp } from '@test/renderApp';
import { runOn } from '@test/scriptedHealth';
import { TEST_NOW, testServices } from '@test/services';
import { SameRouteFact } from './SameRouteFact';
import { useSameRoute } from './useSameRoute';

const mockShowWorkout = jest.fn();
jest.mock('@/shared/hooks/useShowWorkout', () => ({ useShowWorkout: () => mockShowWorkout }));

function Fact({ id }) {
  const entry = useLogbook((logbook) => logbook.entries.find((each) => each.id === id));
  const history = useSameRoute(entry);
  return history && <SameRouteFact entry={entry} history={history} />;
}

const GALE = { tempC: 4, windMs: 14, windFromDeg: 0, precipMm: 2 };
const press = (control) => act(async () => fireEvent.press(control));
const rows = () => screen.getAllByTestId('route-workout');

async function showFact(
  recordings,
  history = async (lat, lon, hour) => [{ hour: new Date(hour).toJSON(), ...GALE }],
) {
  const weather = {
    ...createSampleWeather({ now: () => TEST_NOW }),
    kind: 'system',
    getAttribution: () => Promise.reject(new Error('offline')),
    history: jest.fn(history),
  };
  const services = testServices({ ...newPhone(recordings), weather });
  await getLogbookStore(services).getState().refresh();
  await renderInApp(<Fact id="run-1" />, { services });
  return weather;
}

test('the line opens the route’s workouts, fastest first, and fetches the weather that they lack once', async () => {
  const copy = runOn(8, { id: 'copy', sourceId: 'app', fromWatch: false, paceS: 308 });
  const weather = await showFact([runOn(1), runOn(8, { paceS: 308 }), copy, runOn(15, { paceS: 290 })]);
  expect(screen.getByTestId('same-route')).toHaveTextContent(
    'Third time on this route; 40 s faster than last time',
  );
  expect(weather.history).not.toHaveBeenCalled();

  await press(screen.getByTestId('same-route'));
  expect(await screen.findAllByText('4° · 14.0 m/s from N · 2.0 mm of rain')).toHaveLength(3);
  expect(rows()[0]).toHaveTextContent(/^122 Dec 202624:10/);
  expect(rows()[1]).toHaveTextContent(/^2This workout25:00/);
  expect(rows()[2]).toHaveTextContent(/^329 Dec 202625:40/);
  expect(weather.history.mock.calls.map(([lat, lon]) => [lat, lon])).toEqual(Array(3).fill([52, 5]));
  expect(screen.getByText('Apple Weather')).toBeOnTheScreen();

  await press(rows()[2]);
  expect(mockShowWorkout).toHaveBeenCalledWith('run-8');
});

test('a long list shows ten and this workout, and stays whole where the weather fails', async () => {
  const runs = Array.from({ length: 14 }, (_, index) => runOn(index + 1, { paceS: 320 - index }));
  await showFact(runs, () => Promise.reject(new Error('offline')));
  await press(screen.getByTestId('same-route'));
  expect(await screen.findAllByText('Weather unavailable')).toHaveLength(11);
  expect(rows()[10]).toHaveTextContent(/^14This workout/);

  await press(screen.getByRole('button', { name: 'Show more' }));
  expect(rows()).toHaveLength(14);
  expect(screen.queryByRole('button', { name: 'Show more' })).toBeNull();
});

test('a route that was taken once has no line', async () => {
  await showFact([runOn(1), runOn(2, { legs: [{ distanceM: 5000, headingDeg: 90 }] })]);
  expect(screen.queryByTestId('same-route')).toBeNull();
});
