import { act, screen } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { AppState, RefreshControl } from 'react-native';
import { forecastFrom } from '@test/forecasts';
import { memoryBackend } from '@test/memoryBackend';
import { at, HERE, openToday, press, wait } from '@test/todayTab';

jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
const offline = () => Promise.reject(new Error('offline'));

async function reopenToday(options) {
  const backend = memoryBackend();
  await openToday({ backend });
  screen.unmount();
  return openToday({ backend, ...options });
}

afterEach(() => jest.useRealTimers());

describe('freshness', () => {
  test('the screen moves on by itself at the hour, at 23:30 and at midnight', async () => {
    const { forecast } = await openToday({
      now: at('22:58'),
      changeAt: (hour) => hour === 23 && { windMs: 6 },
    });
    forecast.mockImplementation(offline);
    await wait(2);
    expect(screen.getByLabelText(/^Now: 9 out of 10/)).toBeOnTheScreen();
    await wait(29);
    expect(screen.getByTestId('day-line')).toHaveTextContent(/9 for 23:00–00:00/);
    await wait(1);
    expect(screen.getByTestId('day-line')).toHaveTextContent(/All of tomorrow scores 10/);
    await wait(30);
    expect(screen.getByTestId('day-line')).toHaveTextContent(/The whole day scores 10/);
    expect(screen.getByText(/^Updated Tue,? 6 Jul, 22:58$/)).toBeOnTheScreen();
  });

  test('a pull and a return to the app both refresh', async () => {
    AppState.addEventListener.mockClear();
    const { forecast } = await openToday();
    await wait(1);
    await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
    expect(screen.getByText('Updated 14:06')).toBeOnTheScreen();
    await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
    expect(forecast).toHaveBeenCalledTimes(3);
  });

  test('offline, the last forecast stays under its stamp', async () => {
    await reopenToday({ now: at('17:00'), answer: offline });
    expect(screen.getByText('Updated 14:05')).toBeOnTheScreen();
    expect(screen.getByText('Offline: this is the last forecast.')).toBeOnTheScreen();
    expect(screen.getByTestId('day-line')).toHaveTextContent(/17:00–00:00/);
  });

  test('offline at 23:35 with no forecast for tomorrow, it says why, and that Retry tried', async () => {
    const { forecast } = await openToday({
      now: at('22:35'),
      answer: async () => forecastFrom('2027-07-06T00:00+02:00', undefined, 24),
    });
    forecast.mockImplementation(offline);
    await wait(60);
    expect(screen.getByTestId('day-line')).toHaveTextContent(/there is no forecast for tomorrow/);
    expect(screen.queryByText(/without success/)).toBeNull();
    await press('button', 'Retry');
    expect(screen.getByText('Tried again at 23:35, without success.')).toBeOnTheScreen();
    await press('button', 'Retry');
    expect(screen.getByText('Tried 2 times without success, last at 23:35.')).toBeOnTheScreen();

    forecast.mockResolvedValue(forecastFrom('2027-07-06T00:00+02:00'));
    await press('button', 'Retry');
    expect(screen.queryByText(/without success/)).toBeNull();
  });

  test.each([
    ['23:29', /^23:00/, /^Tue,? 6 Jul, 23:00–00:00$/],
    ['23:59', /^07:00/, 'Today, 07:00–08:00'],
  ])('a sheet that is opened at %s stays open past midnight', async (time, hour, title) => {
    await openToday({ now: at(time) });
    await press('button', hour);
    await wait(32);
    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(screen.getByTestId('hour-score')).toHaveTextContent(/Good to go/);
  });

  test('one that has run out says so', async () => {
    await reopenToday({ now: at('00:00', '08'), answer: offline });
    expect(screen.getByText('The last forecast has run out')).toBeOnTheScreen();
    expect(screen.queryByTestId('score-now')).toBeNull();
  });

  test('with none at all it says so', async () => {
    await openToday({ answer: offline });
    expect(screen.getByText('Forecast unavailable')).toBeOnTheScreen();
  });
});

describe('location', () => {
  test.each([
    ['refused', 'Today needs your location'],
    ['off', 'Location is switched off'],
    ['timedOut', 'Your location was not found in time'],
  ])('%s has its own message, and Retry recovers', async (status, title) => {
    const { locate } = await openToday({ place: { status } });
    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
    locate.mockResolvedValue(HERE);
    await press('button', 'Retry');
    expect(screen.getByTestId('score-now')).toBeOnTheScreen();
  });

  test('a stored forecast says that it is for the last place, and leads to Settings', async () => {
    await reopenToday({ now: at('17:00'), place: { status: 'refused' } });
    expect(screen.getByText('This forecast is for where you last were.')).toBeOnTheScreen();
    await press('button', 'Open Settings');
    expect(openSettings).toHaveBeenCalled();
  });

  test('is not asked for where there is no weather service', async () => {
    const { locate } = await openToday({ kind: 'none' });
    expect(screen.getByText('No weather service here')).toBeOnTheScreen();
    expect(locate).not.toHaveBeenCalled();
  });
});
