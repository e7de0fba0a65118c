import { act, fireEvent, screen, within } from '@testing-library/react-native';

export const shownPage = async () => within(await screen.findByTestId('workout-page'));

export async function chooseInMenu(name) {
  fireEvent.press((await shownPage()).getByTestId('summary-menu'));
  fireEvent.press(await screen.findByRole('menuitem', { name }));
  await act(async () => {});
}
