import { act, fireEvent, screen } from '@testing-library/react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { newPhone, openApp } from '@test/logbook';
import { renderInApp } from '@test/renderApp';
import { runOn } from '@test/scriptedHealth';
import { getSettingsStore } from '@/state/settings/settings';
import { ChartDetailScreen } from './detail/ChartDetailScreen';
import { ChartList } from './ChartList';
import { ChartOrderScreen } from './order/ChartOrderScreen';

const ID = 'run-1';
const HIDDEN = { includeHiddenElements: true };
const navigation = { goBack: jest.fn(), setOptions: jest.fn() };
const legs = [
  { distanceM: 2000, paceS: 300, hr: 140, gradient: 0.01 },
  { distanceM: 2000, paceS: 300, hr: 160 },
];
const phoneWithRun = (recipe) => newPhone([runOn(1, { legs, stepS: 5, ...recipe })]);

async function showList(phone, props) {
  const { services, entry, detail } = await openApp(phone);
  await renderInApp(<ChartList entry={entry(ID)} detail={await detail(ID)} {...props} />, { services });
}
const cards = () => screen.queryAllByTestId(/^chart-/).map((card) => card.props.testID);

describe('the chart cards', () => {
  test('are those of the workout’s metrics, speak for themselves, and open', async () => {
    const onOpen = jest.fn();
    await showList(phoneWithRun(), { onOpen });
    expect(cards()).toEqual(['chart-speed', 'chart-hr', 'chart-altitude']);
    expect(screen.getByLabelText(/^Pace chart. Average: 5 minutes per kilometre/)).toBeOnTheScreen();
    fireEvent.press(screen.getByLabelText(/^Heart rate chart. Average: 150 beats.* between 140 .* and 160 /));
    expect(onOpen).toHaveBeenCalledWith('hr');
  });

  test('each mark the selection', async () => {
    await showList(phoneWithRun(), { selection: { fromM: 1000, toM: 2000 } });
    const bands = screen.getAllByTestId('chart-selection', HIDDEN).map(({ props }) => props.x / props.width);
    expect(bands).toEqual(Array(3).fill(expect.closeTo(1)));
  });

  test('mark walking and standing, on the pace chart alone', async () => {
    const run = { distanceM: 1000, cadence: 170 };
    const stops = [run, { seconds: 90, speedMs: 0 }, run, { seconds: 120, speedMs: 1.4, cadence: 110 }, run];
    await showList(phoneWithRun({ legs: stops, stepS: 1 }));
    const [stands, walks] = ['stop-standing', 'stop-walking'].map((id) => screen.getAllByTestId(id, HIDDEN));
    // One on the chart, and one in its key.
    expect([stands.length, walks.length]).toEqual([2, 2]);
    expect(walks[0].props.x / stands[0].props.cx).toBeCloseTo(2, 1);
    expect(screen.getByTestId('chart-speed')).toHaveAccessibleName(/where you walked.+where you stood\.$/);
  });

  test('leave no heading behind for a workout without samples', async () => {
    await showList(phoneWithRun({ series: {}, route: null }));
    expect(screen.queryByText('Charts')).toBeNull();
  });
});

describe('chart detail', () => {
  async function showDetail(metric, { phone = phoneWithRun(), prepare } = {}) {
    const { services } = await openApp(phone);
    prepare?.();
    await renderInApp(<ChartDetailScreen navigation={navigation} route={{ params: { id: ID, metric } }} />, {
      services,
    });
  }
  const slider = () => screen.findByRole('slider');

  test('gives the minimum, average and maximum', async () => {
    await showDetail('hr');
    for (const figure of ['Minimum: 140', 'Average: 150', 'Maximum: 160']) {
      expect(await screen.findByLabelText(`${figure} beats per minute`)).toBeOnTheScreen();
    }
  });

  test('is read by dragging, and by a screen reader', async () => {
    await showDetail('hr');
    fireEvent(await slider(), 'responderMove', { nativeEvent: { locationX: 5000 } });
    expect(await slider()).toHaveAccessibilityValue({
      text: '160 beats per minute at 4.00 kilometres, after 20 minutes',
    });
    fireEvent(await slider(), 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
    expect(await slider()).toHaveAccessibilityValue({ text: /at 3.80 kilometres, after 19 minutes/ });
  });

  test('goes by distance or by time', async () => {
    await showDetail('speed');
    fireEvent.press(await screen.findByRole('tab', { name: 'Time' }));
    expect(screen.getByRole('tab', { name: 'Time' })).toBeSelected();
    expect(screen.getByLabelText('Fastest: 5 minutes per kilometre')).toBeOnTheScreen();
  });

  test('keeps its point when the axis or the metric changes', async () => {
    const uneven = [
      { distanceM: 2000, paceS: 240, hr: 170 },
      { distanceM: 2000, paceS: 480, hr: 130 },
    ];
    await showDetail('hr', { phone: phoneWithRun({ legs: uneven }) });
    for (let step = 0; step < 8; step++) {
      fireEvent(await slider(), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
    }
    const place = 'at 1.60 kilometres, after 6 minutes 25 seconds';
    expect(await slider()).toHaveAccessibilityValue({ now: 40, text: `170 beats per minute ${place}` });
    fireEvent.press(screen.getByRole('tab', { name: 'Time' }));
    expect(await slider()).toHaveAccessibilityValue({ now: 27, text: `170 beats per minute ${place}` });
    fireEvent.press(await screen.findByRole('radio', { name: 'Pace' }));
    expect(await slider()).toHaveAccessibilityValue({ now: 27, text: `4 minutes per kilometre ${place}` });
    expect(screen.getByRole('heading', { name: 'Pace' })).toBeOnTheScreen();
  });

  test('offers no distance where there is no track', async () => {
    await showDetail('hr', { phone: phoneWithRun({ without: ['route', 'distance'] }) });
    await slider();
    expect(screen.queryByRole('tab')).toBeNull();
  });

  test('says when the source fails, and tries again', async () => {
    const phone = phoneWithRun();
    await showDetail('hr', {
      phone,
      prepare: () => phone.health.getSamples.mockRejectedValueOnce(new Error('locked')),
    });
    fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));
    expect(await slider()).toBeOnTheScreen();
  });

  test('says when the source no longer has the metric', async () => {
    await showDetail('cadence');
    expect(await screen.findByText('No samples to show')).toBeOnTheScreen();
  });
});

describe('the chart order', () => {
  async function showOrder(phone) {
    const { services } = await openApp(phone);
    await renderInApp(<ChartOrderScreen navigation={navigation} />, { services });
    return () => getSettingsStore(services).getState().chartOrder;
  }

  test('changes by the arrows, says so, and holds after a restart', async () => {
    const phone = phoneWithRun();
    await showOrder(phone);
    await act(async () => fireEvent.press(screen.getByLabelText('Move up: Heart rate')));
    expect(screen.getByText('Heart rate is now 1 of 10.')).toBeOnTheScreen();
    screen.unmount();
    await showList(phone);
    expect(cards()).toEqual(['chart-hr', 'chart-speed', 'chart-altitude']);
  });

  test('hides a chart, which the page counts, also after a restart', async () => {
    const phone = phoneWithRun();
    await showOrder(phone);
    for (const name of ['Heart rate', 'Cadence']) {
      await act(async () => fireEvent.press(screen.getByRole('checkbox', { name })));
    }
    screen.unmount();
    await showList(phone);
    expect(cards()).toEqual(['chart-speed', 'chart-altitude']);
    expect(screen.getByRole('button', { name: '1 hidden' })).toBeOnTheScreen();
  });

  test('changes by a drop, and not past its ends', async () => {
    const order = await showOrder(phoneWithRun());
    await act(async () => screen.UNSAFE_getByType(DraggableFlatList).props.onDragEnd({ from: 7, to: 0 }));
    await act(async () => fireEvent.press(screen.getByLabelText('Move up: Altitude')));
    expect(order().slice(0, 3)).toEqual(['altitude', 'speed', 'hr']);
  });
});
