import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { gpxFile, newPhone, openApp } from '@test/logbook';
import { renderApp } from '@test/renderApp';
import { testServices } from '@test/services';
import { chooseInMenu, shownPage } from '@test/summaryPage';

async function launchWith(...files) {
  const phone = newPhone();
  const app = await openApp(phone);
  for (const [day, creator] of files) await app.logbook().keepFile(await gpxFile([day], { creator }));
  await renderApp({ services: testServices(phone) });
  return phone;
}

const expectSource = (name) =>
  waitFor(async () => expect((await shownPage()).getByText(RegExp(` · ${name}$`))).toBeOnTheScreen());

async function removeShown() {
  await chooseInMenu('Remove this workout');
  fireEvent.press(await screen.findByRole('button', { name: 'Remove' }));
}

test('the page names its copy and shows that instead, and Remove takes both', async () => {
  const phone = await launchWith(['2026-03-01', 'Forerunner'], ['2026-03-01', 'Strava']);
  expect((await shownPage()).getByText('There is also a copy from Strava.')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Show that one instead' }));
  await expectSource('Strava');
  expect((await shownPage()).getByText('There is also a copy from Forerunner.')).toBeOnTheScreen();

  await removeShown();
  expect(await screen.findByText(/No workouts yet/)).toBeOnTheScreen();
  await waitFor(() => expect(phone.keptFiles.files.size).toBe(0));
});

test('after a removal the pager is on the older neighbour, or at the end on the newer one', async () => {
  await launchWith(['2026-04-04', 'A'], ['2026-04-03', 'B'], ['2026-04-02', 'C'], ['2026-04-01', 'D']);
  for (const name of ['B', 'C']) {
    await waitFor(async () => expect((await shownPage()).getByTestId('older-workout')).toBeEnabled());
    fireEvent.press((await shownPage()).getByTestId('older-workout'));
    await expectSource(name);
  }
  await removeShown();
  await expectSource('D');
  await removeShown();
  await expectSource('B');
});
