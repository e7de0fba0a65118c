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
import { layOutRoute } from './layOutRoute';
import { RouteCard } from './RouteCard';
import { RouteScreen } from './RouteScreen';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));

const HIDDEN = { includeHiddenElements: true };
const pageFor = (recipe) => buildDetail(analyse(buildRecording({ stepS: 10, ...recipe })));
const shown = (testID) => screen.queryByTestId(testID, HIDDEN);

beforeEach(() => (Constants.expoConfig.extra.hasMapsKey = true));

describe('the route card', () => {
  test('says its length and the wind, and opens', async () => {
    const onOpen = jest.fn();
    await renderInApp(<RouteCard detail={pageFor()} windFromDeg={0} onOpen={onOpen} />);
    fireEvent.press(screen.getByLabelText('Map of the route, 5.00 kilometres. Wind from the north.'));
    expect(onOpen).toHaveBeenCalled();
    expect(shown('route-wind')).not.toBeNull();
  });

  test('shows the line on paper until the map has drawn, and then on the map', async () => {
    await renderInApp(<RouteCard detail={pageFor()} selection={{ fromM: 1112, toM: 2224 }} />);
    expect([shown('plain-route'), shown('route-selection')]).not.toContain(null);
    fireEvent(shown('route-map'), Platform.OS === 'android' ? 'mapLoaded' : 'mapReady');
    expect(shown('plain-route')).toBeNull();
    const { coordinates } = screen.UNSAFE_getAllByProps({ strokeWidth: 6, zIndex: 1 }).at(-1).props;
    expect([coordinates[0].latitude, coordinates.at(-1).latitude]).toEqual(
      [52.01, 52.02].map((lat) => expect.closeTo(lat, 4)),
    );
  });

  test('mounts no map on Android without a key', async () => {
    Constants.expoConfig.extra.hasMapsKey = false;
    await renderInApp(<RouteCard detail={pageFor()} />);
    expect(shown('route-map') === null).toBe(Platform.OS === 'android');
    expect(shown('plain-route')).not.toBeNull();
  });

  test('is absent without a route', async () => {
    await renderInApp(<RouteCard detail={pageFor({ without: ['route'] })} />);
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

  test('leaves out the marks that would cover others on the way back', () => {
    const { marks } = layOut([90, 270].map((headingDeg) => ({ distanceM: 3000, headingDeg })));
    expect(marks.map((mark) => mark.number)).toEqual([1, 2, 3]);
  });
});

test('the full screen has a map that moves, and a legend', async () => {
  const { services } = await openApp(newPhone([runOn(1)]));
  const params = { id: 'run-1', selection: { fromM: 1000, toM: 2000 }, windFromDeg: 225 };
  await renderInApp(<RouteScreen navigation={{ setOptions() {} }} route={{ params }} />, { services });
  fireEvent(await screen.findByTestId('route-frame'), 'layout', {
    nativeEvent: { layout: { width: 350, height: 600 } },
  });
  expect(shown('route-map').props.zoomEnabled).toBe(true);
  for (const key of ['Start', 'Finish', '1.00–2.00 km', 'Wind from the south-west']) {
    expect(screen.getByText(key)).toBeOnTheScreen();
  }
});
