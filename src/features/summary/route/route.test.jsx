import { fireEvent, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { newPhone, openApp } from '@test/logbook';
import { buildRecording } from '@test/recordings';
import { renderInApp } from '@test/renderApp';
import { runOn } from '@test/scriptedHealth';
import { analyse } from '@/domain/workout/analysis/analyse';
import { buildDetail } from '@/domain/workout/detail/buildDetail';
import { unpackRouteLine } from '@/domain/workout/detail/routeLine';
import { createSampleWeather } from '@/sources/weather/sampleWeather';
import { chooseScale } from './chooseScale';
import { layOutRoute } from './layOutRoute';
import { RouteCard } from './RouteCard';
import { RouteScreen } from './RouteScreen';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));

const HIDDEN = { includeHiddenElements: true };
const pageFor = (recipe) => buildDetail(analyse(buildRecording({ stepS: 10, ...recipe })));
const weatherWith = (wind) => ({
  status: 'ready',
  hours: [{ hour: '2026-05-01T07:00:00Z', tempC: 12, windMs: 0, windFromDeg: 0, ...wind }],
});
const showCard = (props, options) =>
  renderInApp(<RouteCard detail={pageFor()} weather={weatherWith()} {...props} />, options);
const shown = (testID) => screen.queryByTestId(testID, HIDDEN);

beforeEach(() => (Constants.expoConfig.extra.hasMapsKey = true));

describe('the route card', () => {
  test('says its length and the wind, and opens', async () => {
    const onOpen = jest.fn();
    await showCard({ weather: weatherWith({ windMs: 2 }), onOpen });
    fireEvent.press(screen.getByLabelText('Map of the route, 5.00 kilometres. Wind from the north.'));
    expect(onOpen).toHaveBeenCalled();
    expect(shown('route-wind')).not.toBeNull();
  });

  test('shows the line on paper until the map has drawn, and then on the map', async () => {
    await showCard({ selection: { fromM: 1112, toM: 2224 } });
    expect([shown('plain-route'), shown('route-selection')]).not.toContain(null);
    fireEvent(shown('route-map'), Platform.OS === 'android' ? 'mapLoaded' : 'mapReady');
    expect(shown('plain-route')).toBeNull();
    const { coordinates } = screen.UNSAFE_getAllByProps({ strokeWidth: 5.5, zIndex: 1 }).at(-1).props;
    expect([coordinates[0].latitude, coordinates.at(-1).latitude]).toEqual(
      [52.01, 52.02].map((lat) => expect.closeTo(lat, 4)),
    );
  });

  test('mounts no map on Android without a key', async () => {
    Constants.expoConfig.extra.hasMapsKey = false;
    await showCard();
    expect(shown('route-map') === null).toBe(Platform.OS === 'android');
    expect(shown('plain-route')).not.toBeNull();
  });

  test.each([
    ['en-IE', '19 km/h'],
    ['en-US', '12 mph'],
  ])('gives the wind in m/s, and in %s also as %s', async (locale, speed) => {
    await showCard({ weather: weatherWith({ windMs: 5.2, windFromDeg: 270 }) }, { locale });
    for (const text of ['5.2 m/s from W', speed]) expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('has no arrow and no direction for a wind that would read 0.0 m/s', async () => {
    await showCard({ weather: weatherWith({ windMs: 0.04 }) });
    expect(screen.getByText('No wind')).toBeOnTheScreen();
    expect(shown('route-wind')).toBeNull();
  });

  test.each([
    [{ windMs: 3.1, windFromDeg: 0 }, true],
    [{ windMs: 2.9, windFromDeg: 0 }, false],
    [{ windMs: 8, windFromDeg: 90 }, false],
    [{ windMs: 8, windFromDeg: 180 }, false],
  ])('due north in %j, is drawn heavier: %s', async (wind, isHeavier) => {
    await showCard({ weather: weatherWith(wind) });
    expect([shown('route-headwind'), screen.queryByText('headwind')].map(Boolean)).toEqual([
      isHeavier,
      isHeavier,
    ]);
  });

  test('has only the weather without a route', async () => {
    await showCard({ detail: pageFor({ without: ['route'] }) });
    expect(screen.getByText('12°')).toBeOnTheScreen();
    expect(shown('route-card')).toBeNull();
  });
});

describe('the layout', () => {
  const layOut = (legs) =>
    layOutRoute(unpackRouteLine(pageFor({ legs })), { width: 356, height: 214, unitM: 1000 });

  test('has north up, and marks at a round step', () => {
    const { start, finish, marks } = layOut([{ distanceM: 12_000, headingDeg: 70 }]);
    expect([finish.y < start.y, finish.x > start.x]).toEqual([true, true]);
    expect(marks.map((mark) => mark.number)).toEqual([2, 4, 6, 8, 10]);
  });

  test('has a scale that is true to the line', () => {
    const { start, finish, metresPerPx } = layOut([{ distanceM: 5000, headingDeg: 90 }]);
    const { metres, unit, widthPx } = chooseScale(metresPerPx, 'km');
    expect([metres, unit]).toEqual([1000, 'km']);
    expect((finish.x - start.x) / widthPx).toBeCloseTo(5, 2);
    expect([1, 15].map((perPx) => chooseScale(perPx, 'mi'))).toMatchObject([
      { unit: 'ft', metres: expect.closeTo(60.96) },
      { unit: 'mi', metres: expect.closeTo(804.67) },
    ]);
  });

  test('leaves out the marks that would cover others on the way back', () => {
    const { marks } = layOut([90, 270].map((headingDeg) => ({ distanceM: 3000, headingDeg })));
    expect(marks.map((mark) => mark.number)).toEqual([1, 2, 3]);
  });
});

test('the full screen has a map that moves, and a legend', async () => {
  const weather = { ...createSampleWeather({ now: Date.now, preset: 'north-wind' }), kind: 'system' };
  const { services } = await openApp({ ...newPhone([runOn(1)]), weather });
  const params = { id: 'run-1', selection: { fromM: 1000, toM: 2000 } };
  await renderInApp(<RouteScreen navigation={{ setOptions() {} }} route={{ params }} />, { services });
  fireEvent(await screen.findByTestId('route-frame'), 'layout', {
    nativeEvent: { layout: { width: 350, height: 600 } },
  });
  expect(shown('route-map').props.zoomEnabled).toBe(true);
  for (const key of ['Start', 'Finish', '1.00–2.00 km', 'Wind from the north']) {
    expect(await screen.findByText(key)).toBeOnTheScreen();
  }
});
