import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { AppState, RefreshControl } from 'react-native';
import { MINUTE_MS } from '@/domain/measures';
import { getSettingsStore } from '@/state/settings/settings';
import { forecastFrom } from '@test/forecasts';
import { memoryBackend } from '@test/memoryBackend';
import { renderApp, renderInApp } from '@test/renderApp';
import { testScenario } from '@test/scenario';
import { testServices } from '@test/services';
import { TodayStack } from './TodayStack';

jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));

const HERE = { status: 'found', lat: 52.36, lon: 4.87 };
const at = (time, day = '06') => Date.parse(`2027-07-${day}T${time}+02:00`);
const press = (role, name) => act(async () => fireEvent.press(screen.getByRole(role, { name })));
const wait = (minutes) => act(() => jest.advanceTimersByTimeAsync(minutes * MINUTE_MS));
const offline = () => Promise.reject(new Error('offline'));

/** Opens Today at `now`, on a forecast whose hours count from midnight. */
async function openToday({
  now = at('14:05'),
  changeAt,
  answer,
  place = HERE,
  kind = 'system',
  backend,
  locale,
} = {}) {
  jest.useFakeTimers({ now });
  const forecast = jest.fn(answer ?? (async () => forecastFrom('2027-07-06T00:00+02:00', changeAt, 48)));
  const locate = jest.fn(async () => place);
  const weather = { kind, forecast, getAttribution: async () => null };
  const services = testServices({ backend, now: () => Date.now(), weather, location: { locate } });
  await getSettingsStore(services).getState().load();
  await renderInApp(<TodayStack />, { services, locale });
  return { forecast, locate };
}

async function reopenToday(options) {
  const backend = memoryBackend();
  await openToday({ backend });
  screen.unmount();
  return openToday({ backend, ...options });
}

async function openScenario(name) {
  const services = await testScenario(name);
  const locate = jest.spyOn(services.location, 'locate');
  await renderApp({ services });
  expect(locate).not.toHaveBeenCalled();
  await press('tab', 'Today');
  await screen.findByTestId('day-line');
}

afterEach(() => jest.useRealTimers());

test('acceptance 8: 31 °C felt at 14:00 scores 7 or lower for a run, for heat', async () => {
  await openScenario('hot-afternoon');
  expect(screen.getByRole('tab', { name: 'Run', selected: true })).toBeOnTheScreen();
  await press('button', '14:00: 6 out of 10. Heat');
  const sheet = screen.getByTestId('hour-score');
  expect(sheet).toHaveTextContent(/Feels like 31°, above the 22° that suits a run\./);
  expect(sheet).toHaveTextContent(/3\.0 m\/s from SW, gusts 5\.1 m\/s/);
});

test('acceptance 9: at 23:30 the day line says tomorrow, over tomorrow’s hours', async () => {
  await openScenario('late-evening');
  expect(screen.getByTestId('day-line')).toHaveTextContent(/tomorrow/);
  expect(within(screen.getByTestId('hours')).getAllByRole('button')).toHaveLength(24);
});

describe('the score card', () => {
  test('says what is good about a 10, and credits the service', async () => {
    await openToday();
    expect(screen.getByTestId('score-now')).toHaveTextContent(/Good to go.*Feels like 14°, with little wind/);
    expect(screen.getByText('Worked out from Apple Weather data, which was modified.')).toBeOnTheScreen();
  });

  test('speaks its figures in words, in the device’s scale', async () => {
    await openToday({ locale: 'en-US', changeAt: () => ({ feelsC: 31, windMs: 6, gustMs: 16 }) });
    expect(
      screen.getByLabelText(/^Now: 5 out of 10\. Heat\. Feels like 88 degrees Fahrenheit/),
    ).toBeOnTheScreen();
    expect(
      screen.getByLabelText(
        'Wind: 6.0 metres per second from the south-west, gusts 16.0 metres per second. Costs 2 points.',
      ),
    ).toBeOnTheScreen();
  });

  test('says when the score is held at 1', async () => {
    await openToday({ changeAt: () => ({ feelsC: 37, rainChance: 1 }) });
    expect(screen.getByText('That is 10 points off, but the score never drops below 1.')).toBeOnTheScreen();
  });

  test('a 10 in a thunderstorm is no advice to go', async () => {
    await openToday({ changeAt: (hour) => (hour === 14 ? { thunder: true } : { windMs: 6 }) });
    expect(screen.getByTestId('score-now')).toHaveTextContent(/10.*Thunder.*Stay indoors/);
    expect(screen.getByTestId('day-line')).toHaveTextContent(
      /Do not go out.*Best without thunder15:00–00:00 scores 9/,
    );
    expect(screen.queryAllByText(/Good to go|Best time/)).toEqual([]);
    expect(screen.getByRole('button', { name: '14:00: 10 out of 10. Thunder' })).toBeOnTheScreen();
  });

  test('an incomplete hour has no score', async () => {
    await openToday({ changeAt: (hour) => hour === 14 && { rainChance: null } });
    expect(screen.getByTestId('score-now')).toHaveTextContent(/No score.*Rain not in the forecast/);
    expect(screen.getByTestId('day-line')).toHaveTextContent(/15:00–00:00 scores 10.*left out/);
  });
});

test('switching activity, day or hour calls no service, and the activity is remembered', async () => {
  const backend = memoryBackend();
  const { forecast } = await openToday({ backend, changeAt: (hour) => hour < 24 && { feelsC: 31 } });
  await press('tab', 'Ride');
  expect(screen.getByTestId('day-line')).toHaveTextContent(
    /scores 8.*Tomorrow is better.*All of tomorrow scores 10/,
  );
  await press('button', 'See tomorrow');
  await press('button', '00:00: 10 out of 10. Best time');
  await press('button', 'An hour earlier');
  expect(screen.getByText('Today, 23:00–00:00')).toBeOnTheScreen();
  expect(forecast).toHaveBeenCalledTimes(1);

  screen.unmount();
  await openToday({ backend });
  expect(screen.getByRole('tab', { name: 'Ride', selected: true })).toBeOnTheScreen();
});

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
    expect(screen.getByTestId('day-line')).toHaveTextContent(/23:00–00:00 scores 9/);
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
