import { screen } from '@testing-library/react-native';
import { renderApp } from '@test/renderApp';

test('the five tabs are named in the language of the device', async () => {
  await renderApp({ locale: 'de-DE' });
  for (const name of ['Übersicht', 'Liste', 'Rekorde', 'Heute', 'Pläne']) {
    expect(screen.getByRole('tab', { name })).toBeOnTheScreen();
  }
});
