import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { gpxFile, newPhone, openApp } from '@test/logbook';
import { renderApp } from '@test/renderApp';
import { runOn } from '@test/scriptedHealth';
import { testServices } from '@test/services';
import { chooseInMenu, shownPage } from '@test/summaryPage';
import { getLogbookStore } from '@/state/workouts/logbook';

const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));
const expectHeading = (name) =>
  waitFor(async () => expect((await shownPage()).getByRole('heading', { name })).toBeOnTheScreen());

describe('the title and note', () => {
  async function typeTitle(text) {
    const phone = newPhone([runOn(2)]);
    await openApp(phone);
    const services = await renderApp({ services: testServices(phone) });
    await chooseInMenu('Title and note');
    fireEvent.changeText(await screen.findByLabelText('Title'), text);
    return { phone, logbook: () => getLogbookStore(services).getState() };
  }

  test('head the page as they were typed', async () => {
    await typeTitle('<b>{{hills}}</b>');
    fireEvent.changeText(screen.getByLabelText('Note'), 'Windy.\nNew shoes.');
    await press('Save');
    await expectHeading('<b>{{hills}}</b>');
    expect(screen.getByTestId('workout-note')).toHaveTextContent('Windy. New shoes.');
  });

  test('are refused when too long, with the text kept', async () => {
    await typeTitle('a'.repeat(101));
    expect(screen.getByText('Use at most 100 characters.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('are discarded only after a question', async () => {
    await typeTitle('Hills');
    await press('Close');
    await press('Keep editing');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Hills');
    await press('Close');
    await press('Discard');
    await chooseInMenu('Title and note');
    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
  });

  test('stay in the sheet when they cannot be saved', async () => {
    const { phone } = await typeTitle('Hills');
    const write = jest.spyOn(phone.backend, 'setItem').mockRejectedValue(new Error('full'));
    await press('Save');
    expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
    write.mockRestore();
    await press('Save');
    await expectHeading('Hills');
  });

  test('go to the workout that they were typed for, when a newer one arrives', async () => {
    const { phone, logbook } = await typeTitle('Hills');
    phone.health.put(runOn(1));
    await act(() => logbook().refresh());
    await press('Save');
    await waitFor(() => expect(logbook().entries.map(({ title }) => title)).toEqual([null, 'Hills']));
  });
});

test('a kept workout changes its sport', async () => {
  const phone = newPhone();
  await (await openApp(phone)).logbook().keepFile(await gpxFile(['2026-05-01']));
  await renderApp({ services: testServices(phone) });
  await chooseInMenu('Change sport');
  expect(await screen.findByRole('radio', { name: 'Running' })).toBeChecked();
  fireEvent.press(screen.getByRole('radio', { name: 'Cycling' }));
  await expectHeading('Ride');
  expect(screen.getByLabelText('Average speed: 12.0 kilometres per hour')).toBeOnTheScreen();
});

test('one from the health store does not', async () => {
  await renderApp({ services: testServices(newPhone([runOn(1)])) });
  fireEvent.press((await shownPage()).getByTestId('summary-menu'));
  await screen.findByRole('menuitem', { name: 'Share' });
  expect(screen.queryByRole('menuitem', { name: 'Change sport' })).toBeNull();
});
