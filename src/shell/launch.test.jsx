import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import { deviceLocale } from '@test/locales';
import { testServices } from '@test/services';
import { WelcomeScreen } from '@/features/onboarding/screens/WelcomeScreen';
import { CATALOGUES } from '@/locale/languages';
import { scheduleBackgroundTask } from './background/backgroundTask';
import { Launch } from './Launch';
import { prepareState } from './lifecycle';
import { pickServices } from './services/pickServices';

jest.mock('expo-font', () => ({ useFonts: () => [true] }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn(), getCalendars: () => [{}] }));
jest.mock('./background/backgroundTask', () => ({ scheduleBackgroundTask: jest.fn() }));
jest.mock('./services/pickServices', () => ({ pickServices: jest.fn() }));
jest.mock('./lifecycle', () => ({ afterFirstPage() {}, prepareState: jest.fn() }));
jest.mock('@/features/onboarding/screens/WelcomeScreen', () => ({ WelcomeScreen: jest.fn() }));

const FAULT = new Error('broken');
const fail = () => {
  throw FAULT;
};

async function expectRetryToStart({ title = 'The app could not start', retry = 'Retry', mend } = {}) {
  expect(await screen.findByText(title)).toBeOnTheScreen();
  mend?.();
  WelcomeScreen.mockClear();
  fireEvent.press(screen.getByRole('button', { name: retry }));
  await act(async () => {});
  expect(screen.queryByText(title)).toBeNull();
  expect(WelcomeScreen).toHaveBeenCalled();
}

beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  getLocales.mockReturnValue([deviceLocale('en-GB')]);
  pickServices.mockImplementation(async () => testServices());
  WelcomeScreen.mockImplementation(() => null);
});

// First, because services that were picked well are kept for the rest of the file.
test('services that fail are picked again on each Retry', async () => {
  pickServices.mockRejectedValueOnce(FAULT).mockRejectedValueOnce(FAULT);
  render(<Launch />);
  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));
  expect(screen.getByRole('button', { name: 'Retry' })).toBeDisabled();
  await act(async () => {});
  expect(scheduleBackgroundTask).not.toHaveBeenCalled();

  await expectRetryToStart();
  expect(pickServices).toHaveBeenCalledTimes(3);
  expect(scheduleBackgroundTask).toHaveBeenCalledTimes(1);
});

test('a catalogue that does not load is reported in its own language', async () => {
  getLocales.mockReturnValue([deviceLocale('de-DE')]);
  jest.spyOn(CATALOGUES, 'de').mockRejectedValueOnce(FAULT);
  render(<Launch />);
  await expectRetryToStart({ title: 'Die App konnte nicht starten', retry: 'Erneut versuchen' });
});

test('a device that does not tell its language is answered in English', async () => {
  getLocales.mockImplementation(fail);
  render(<Launch />);
  await expectRetryToStart({ mend: () => getLocales.mockReturnValue([deviceLocale('en-GB')]) });
});

test('state that cannot be prepared is prepared again', async () => {
  prepareState.mockRejectedValueOnce(FAULT);
  render(<Launch />);
  await expectRetryToStart();
});

test('a fault in drawing the root is drawn again', async () => {
  WelcomeScreen.mockImplementation(fail);
  render(<Launch />);
  await expectRetryToStart({ mend: () => WelcomeScreen.mockImplementation(() => null) });
});

test('a start that never ends is reported too', async () => {
  const startTimer = jest.spyOn(global, 'setTimeout');
  prepareState.mockReturnValueOnce(new Promise(() => {}));
  render(<Launch />);
  await act(async () => {});
  const [giveUp] = startTimer.mock.calls.find(([, ms]) => ms === 15_000);
  act(giveUp);
  await expectRetryToStart();
});
