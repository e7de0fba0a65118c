import { screen, within } from '@testing-library/react-native';
import { forecastFrom } from '@test/forecasts';
import { memoryBackend } from '@test/memoryBackend';
import { at, card, openToday, press, wait } from '@test/todayTab';

afterEach(() => jest.useRealTimers());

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
