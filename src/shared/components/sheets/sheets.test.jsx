import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Platform, Text } from 'react-native';
import { modalSystem } from '@test/fakeModal';
import { speak } from '@test/locales';
import { i18n } from '@/locale/i18n';
import { LONGEST_FADE_MS } from './modalQueue';
import { BottomSheet } from './BottomSheet';
import { MenuSheet } from './MenuSheet';
import { ModalQueueProvider } from './QueuedModal';

const FADE_MS = 300;
const pass = (ms) => act(() => jest.advanceTimersByTime(ms));
const Providers = ({ children }) => (
  <I18nextProvider i18n={i18n}>
    <ModalQueueProvider>{children}</ModalQueueProvider>
  </I18nextProvider>
);
const draw = (element) => render(element, { wrapper: Providers });
const sheets = (...open) =>
  ['A', 'B'].map((name) => <BottomSheet key={name} title={name} visible={open.includes(name)} />);
const onPlatform = (name) => (Platform.OS === name ? describe : () => {});

beforeAll(() => speak());
beforeEach(() => {
  jest.useFakeTimers();
  Object.assign(modalSystem, { fadeMs: FADE_MS, events: [] });
});
afterEach(() => jest.useRealTimers());

onPlatform('ios')('on iOS', () => {
  test('a sheet that is closed after 30 ms finishes appearing first, with what it showed', () => {
    const sheet = (visible, text) => (
      <BottomSheet title="A" visible={visible}>
        <Text>{text}</Text>
      </BottomSheet>
    );
    draw(sheet(true, 'Reading'));
    pass(30);
    screen.rerender(sheet(false, 'Nothing'));
    expect(modalSystem.events).toEqual(['present A']);
    expect(screen.getByText('Reading')).toBeOnTheScreen();

    pass(FADE_MS);
    pass(FADE_MS);
    expect(modalSystem.events).toEqual(['present A', 'shown A', 'dismiss A', 'gone A']);
  });

  test.each([
    ['another sheet', 'B'],
    ['the same sheet again', 'A'],
  ])('%s waits until the first has gone', (_, next) => {
    draw(sheets('A'));
    pass(FADE_MS);
    screen.rerender(sheets());
    screen.rerender(sheets(next));
    pass(FADE_MS);
    expect(modalSystem.events).toEqual(['present A', 'shown A', 'dismiss A', 'gone A', `present ${next}`]);
  });

  test('a sheet that is closed while it waits never appears', () => {
    draw(sheets('A'));
    screen.rerender(sheets('B'));
    screen.rerender(sheets());
    [1, 2, 3].forEach(() => pass(FADE_MS));
    expect(modalSystem.events).toEqual(['present A', 'shown A', 'dismiss A', 'gone A']);
  });

  test('a sheet that is unmounted, and so reports nothing, holds up the next only for a fade', () => {
    draw(sheets('A'));
    pass(FADE_MS);
    screen.rerender(sheets('B').slice(1));
    expect(screen.queryByText('B')).toBeNull();
    pass(LONGEST_FADE_MS);
    expect(screen.getByText('B')).toBeOnTheScreen();
  });
});

test('a menu’s choice, which may open the picker or the share sheet, runs once: on iOS after the menu has gone', () => {
  const onPress = jest.fn();
  const menu = (visible) => (
    <MenuSheet
      title="Menu"
      visible={visible}
      items={[{ icon: 'share', label: 'Export', onPress }]}
      onClose={() => screen.rerender(menu(false))}
    />
  );
  draw(menu(true));
  pass(FADE_MS);
  fireEvent.press(screen.getByRole('menuitem'));
  pass(FADE_MS - 1);
  expect(onPress).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);
  pass(2 * LONGEST_FADE_MS);
  expect(onPress).toHaveBeenCalledTimes(1);
});
