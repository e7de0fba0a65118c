import { act, screen } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import { deviceLocale } from '@test/locales';
import { renderApp } from '@test/renderApp';
import { testScenario } from '@test/scenario';
import { shownPage } from '@test/summaryPage';

jest.mock('expo-localization', () => ({ getLocales: jest.fn(), getCalendars: () => [{}] }));

test('a change of language and units shows when the user returns to the app', async () => {
  const listeners = [];
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    listeners.push(listener);
    return { remove() {} };
  });
  await renderApp({ services: await testScenario('two-runs') });
  expect((await shownPage()).getByTestId('large-figure')).toHaveTextContent('8.05km');

  getLocales.mockReturnValue([deviceLocale('de-US')]);
  await act(async () => listeners.forEach((listener) => listener('active')));

  expect(await screen.findByLabelText('5,00 Meilen')).toBeOnTheScreen();
  expect((await shownPage()).getByTestId('split-1')).toHaveAccessibleName(/^Meile 1,/);
  for (const name of ['Übersicht', 'Liste', 'Rekorde', 'Heute', 'Pläne']) {
    expect(screen.getByRole('tab', { name })).toBeOnTheScreen();
  }
});
