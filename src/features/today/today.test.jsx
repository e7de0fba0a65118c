import { screen, within } from '@testing-library/react-native';
import { memoryBackend } from '@test/memoryBackend';
import { renderApp } from '@test/renderApp';
import { testScenario } from '@test/scenario';
import { card, openToday, press } from '@test/todayTab';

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
