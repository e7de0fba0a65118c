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
const card = () => screen.getByTestId('when-to-go');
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
  await press('button', '14:00: 6 out of 10. Heat. Feels like 31 degrees Celsius');
  const sheet = screen.getByTestId('hour-score');
  expect(sheet).toHaveTextContent(/Feels like 31°, above the 22° that suits a run\./);
  expect(sheet).toHaveTextContent(/Fair, but hot.*Heat feels like 31°−3Strong sun UV 7−1$/);
});

test('acceptance 9: at 23:30 the day line says tomorrow, over tomorrow’s hours', async () => {
  await openScenario('late-evening');
  expect(screen.getByTestId('day-line')).toHaveTextContent(/tomorrow/);
  expect(within(screen.getByTestId('hours')).getAllByRole('button')).toHaveLength(24);
});

describe('the score card', () => {
  test('says what is good about a 10, and credits the service', async () => {
    await openToday();
    expect(screen.getByTestId('score-now')).toHaveTextContent(
      /Good to go.*Feels like 14°, with a wind of 11 km\/h/,
    );
    expect(screen.queryByText('Heat')).toBeNull();
    expect(screen.getByText('Worked out from Apple Weather data, which was modified.')).toBeOnTheScreen();
  });

  test('speaks its figures in words, in the device’s scale', async () => {
    await openToday({ locale: 'en-US', changeAt: () => ({ feelsC: 31, windMs: 6, gustMs: 16 }) });
    expect(
      screen.getByLabelText(/^Now: 5 out of 10\. Fair, but hot\. Feels like 88 degrees Fahrenheit/),
    ).toBeOnTheScreen();
    expect(
      screen.getByLabelText(
        'Wind: 6.0 meters per second from the southwest, gusts 16.0 meters per second. Costs 2 points.',
      ),
    ).toBeOnTheScreen();
  });

  test.each([
    [
      { windMs: 5.2, gustMs: 8.8 },
      /^9NowGood, a little windy.*Wind 5.2 m.s .19 km.h. from SW, gusts 8.8 m.s−1$/,
    ],
    [{ feelsC: 23, windMs: 6, rainChance: 0.35 }, /^7NowFair, a bit of everything.*−1.*−1.*−1$/],
    [{ feelsC: 38 }, /^4NowTough in this heat.*−6$/],
    [{ feelsC: -18 }, /^10NowFine, but freezing.*watch for ice.$/],
  ])('words %j for a person, with a row only for what costs', async (weather, text) => {
    await openToday({ changeAt: () => weather });
    expect(screen.getByTestId('score-now')).toHaveTextContent(text);
  });

  test('frost stands beside 32 °F, not 33', async () => {
    await openToday({ locale: 'en-US', changeAt: () => ({ feelsC: 0.4 }) });
    expect(screen.getByTestId('score-now')).toHaveTextContent(/freezingFeels like 32°, with a wind of 7 mph/);
    expect(screen.queryAllByText(/33°/)).toEqual([]);
  });

  test('says when the score is held at 1', async () => {
    await openToday({ changeAt: () => ({ feelsC: 37, rainChance: 1 }) });
    expect(screen.getByText('That is 10 points off, but the score never drops below 1.')).toBeOnTheScreen();
  });

  test('a 10 in a thunderstorm is no advice to go', async () => {
    await openToday({ changeAt: (hour) => (hour === 14 ? { thunder: true } : { windMs: 6 }) });
    expect(screen.getByTestId('score-now')).toHaveTextContent(/10.*Thunder.*Stay indoors/);
    expect(card()).toHaveTextContent(/15:00–16:00 scores 9.*Thunder today: 14:00–15:00.*Not safe: thunder/);
    expect(screen.queryAllByText(/Good to go/)).toEqual([]);
    expect(screen.getByRole('button', { name: /^14:00: 10 out of 10. Thunder.*Celsius$/ })).toBeOnTheScreen();
  });

  test('an incomplete hour has no score', async () => {
    await openToday({ changeAt: (hour) => hour === 14 && { rainChance: null } });
    expect(screen.getByTestId('score-now')).toHaveTextContent(/No score.*Rain not in the forecast/);
    expect(screen.getByTestId('day-line')).toHaveTextContent(/10 for 15:00–00:00.*left out/);
  });
});

describe('when to go', () => {
  const listChosenHours = () =>
    screen
      .getAllByRole('button', { name: /Time to go$/ })
      .map((hour) => within(hour).getByText(/:00$/).props.children);

  test('on a winter morning it is in daylight, back before sunset, and into the wind first', async () => {
    const winterDay = (hour) => ({
      feelsC: hour < 22 ? 4 : -2,
      daylight: hour % 24 >= 9 && hour % 24 < 17,
      windMs: hour === 23 ? 2 : 5.2,
      windFromDeg: 50,
      rainChance: hour < 15 ? 0.6 : 0,
    });
    await openToday({
      now: Date.parse('2027-01-06T09:50+01:00'),
      answer: async () => forecastFrom('2027-01-06T00:00+01:00', winterDay, 48),
    });
    await press('button', 'for 60 min');
    await press('radio', '90 min');
    expect(card()).toHaveTextContent(
      /15:00–16:30 scores 9Feels like 4°, and dry. You are back before sunset at 16:4\d/,
    );
    expect(card()).toHaveTextContent(/Head north-east for a tailwind home/);
    expect(screen.getByTestId('day-line')).toHaveTextContent(
      'Highest score: 10 for 23:00–00:00. With frost. In the dark.',
    );
    expect(listChosenHours()).toEqual(['15:00', '16:00']);
  });

  test('each activity remembers its length, and all share the waking hours', async () => {
    const backend = memoryBackend();
    await openToday({ backend, now: at('21:40') });
    await press('button', 'for 60 min');
    await press('button', 'Start the day later');
    await press('radio', '2 h');

    screen.unmount();
    await openToday({ backend, now: at('21:40') });
    expect(card()).toHaveTextContent(/06:30–08:30 tomorrow.*no longer fits into your waking hours today/);
    await press('tab', 'Walk');
    expect(card()).toHaveTextContent(/for 60 min06:30–07:30 tomorrow/);
  });

  test('it moves on as soon as its start has passed', async () => {
    await openToday({ now: at('14:15') });
    expect(card()).toHaveTextContent(/14:15–15:15/);
    await wait(1);
    expect(card()).toHaveTextContent(/14:30–15:30/);
  });

  test('thunder all day is said, and nothing is offered', async () => {
    await openToday({ changeAt: () => ({ thunder: true }) });
    expect(card()).toHaveTextContent(
      /No time to suggestThunder leaves no gap long enough today.*enough tomorrow/,
    );
    expect(screen.queryAllByRole('button', { name: /Time to go$/ })).toEqual([]);
  });

  test('at 12:31, with only worse hours to come, it says that now is the best left', async () => {
    await openToday({ now: at('12:31'), changeAt: (hour) => hour > 12 && { rainChance: 1 } });
    expect(card()).toHaveTextContent(/Now is the best that is left today: it scores 10 until 13:00/);
    expect(screen.getByTestId('day-line')).toHaveTextContent('Highest score later today: 5 for 13:00–00:00.');
  });

  test('a day that lacks one hour is not the whole day', async () => {
    await openToday({ now: at('23:35'), changeAt: (hour) => hour === 47 && { feelsC: 49 } });
    expect(screen.getByTestId('day-line')).toHaveTextContent('Highest score tomorrow: 10 for 00:00–23:00.');
  });

  test.each(['de-DE', 'fr-FR'])('in %s no score runs into a time', async (locale) => {
    await openToday({ locale });
    expect(card()).toHaveTextContent(/14:15–15:15( mit Wertung |, score\sde\s)10/);
    expect(card()).not.toHaveTextContent(/:\d\d\s?[:,]\s\d/);
  });

  test('a range has no place to break inside a time', async () => {
    await openToday({ locale: 'en-US' });
    expect(screen.getByText(/PM scores 10$/).props.children).toMatch(
      /^2:15[\u00a0\u202f]PM–3:15[\u00a0\u202f]PM /,
    );
  });
});

test('switching activity, day or hour calls no service, and the activity is remembered', async () => {
  const backend = memoryBackend();
  const { forecast } = await openToday({ backend, changeAt: (hour) => hour < 24 && { feelsC: 31 } });
  await press('tab', 'Ride');
  expect(card()).toHaveTextContent(
    /14:15–15:15 scores 8.*Tomorrow is better: 06:00–07:00 scores 10.*8 for 14:00–00:00/,
  );
  await press('button', 'See tomorrow');
  expect(card()).toHaveTextContent(/06:00–07:00 tomorrow scores 10.*All of tomorrow scores 10/);
  expect(card()).not.toHaveTextContent(/better|14:15/);
  await press('button', /^00:00: 10 out of 10/);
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
