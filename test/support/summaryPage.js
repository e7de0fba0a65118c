import { act, fireEvent, screen, within } from '@testing-library/react-native';

export const shownPage = async () => within(await screen.findByTestId('workout-page'));

export async function chooseInMenu(name) {
  fireEvent.press((await shownPage()).getByTestId('summary-menu'));
  const item = await screen.findByRole('menuitem', { name });
  const { onDismiss } = screen
    .UNSAFE_getAllByProps({ visible: true })
    .find(({ props }) => props.onDismiss).props;
  fireEvent.press(item);
  await act(async () => onDismiss());
}
