import { fireEvent, screen } from '@testing-library/react-native';
import { gpxFile, newPhone, openApp } from '@test/logbook';
import { renderApp } from '@test/renderApp';
import { runOn } from '@test/scriptedHealth';
import { testServices } from '@test/services';

const button = (name) => screen.findByRole('button', { name });

/** A phone whose user gives `answer` to the system's prompt. */
function phoneThatAnswers(answer) {
  let access = 'unasked';
  return newPhone([runOn(1)], {
    getAccess: async () => access,
    requestAccess: jest.fn(async () => (access = answer)),
    openSettings: jest.fn(async () => {}),
  });
}

test('the first launch explains, asks once, and leads to the newest workout', async () => {
  const phone = phoneThatAnswers('granted');
  await renderApp({ services: testServices(phone), firstLaunch: true });
  expect(screen.getByText(/never writes or changes health data/)).toBeOnTheScreen();
  expect(screen.getAllByRole('button')).toHaveLength(1);
  expect(phone.health.requestAccess).not.toHaveBeenCalled();

  fireEvent.press(await button('Allow health access'));
  expect(await screen.findByTestId('workout-page')).toBeOnTheScreen();

  screen.unmount();
  await renderApp({ services: testServices(phone), firstLaunch: true });
  expect(await screen.findByTestId('workout-page')).toBeOnTheScreen();
  expect(phone.health.requestAccess).toHaveBeenCalledTimes(1);
});

test('acceptance 1: with health access denied, every workout screen is a blocker with Open Settings', async () => {
  const phone = phoneThatAnswers('denied');
  await renderApp({ services: testServices(phone), firstLaunch: true });
  fireEvent.press(await button('Allow health access'));

  fireEvent.press(await button('Open Settings'));
  expect(phone.health.openSettings).toHaveBeenCalledTimes(1);
  for (const tab of ['List', 'Records']) {
    fireEvent.press(screen.getByRole('tab', { name: tab }));
    expect(await button('Open Settings')).toBeOnTheScreen();
    expect(await button('Open a workout file')).toBeOnTheScreen();
  }
});

test('a kept file shows without health access, above a reminder', async () => {
  const phone = phoneThatAnswers('denied');
  await (await openApp(phone)).logbook().keepFile(await gpxFile(['2026-05-01']));
  await renderApp({ services: testServices(phone) });
  expect(await screen.findByTestId('workout-page')).toBeOnTheScreen();
  expect(screen.getByText('Health access is off')).toBeOnTheScreen();
});

test('a phone without Health Connect is told to install it, and is not asked for access', async () => {
  const phone = newPhone([], { kind: 'healthConnect', getAccess: async () => 'unavailable' });
  await renderApp({ services: testServices(phone), firstLaunch: true });
  expect(await screen.findByText(/Install or update Health Connect/)).toBeOnTheScreen();
});
