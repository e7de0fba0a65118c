import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Children } from 'react';
import PagerView from 'react-native-pager-view';
import { newPhone } from '@test/logbook';
import { renderApp } from '@test/renderApp';
import { runOn } from '@test/scriptedHealth';
import { testServices } from '@test/services';
import { shownPage } from '@test/summaryPage';
import { getLogbookStore } from '@/state/workouts/logbook';

const runOf = (km, daysAgo) => runOn(daysAgo, { legs: [{ distanceM: km * 1000 }] });
const getPager = () => screen.UNSAFE_getByType(PagerView);
const pageCount = () => Children.count(getPager().props.children);
const report = (event, nativeEvent) => fireEvent(screen.getByTestId('workout-pager'), event, { nativeEvent });
const scrollState = (pageScrollState) => report('pageScrollStateChanged', { pageScrollState });
const selectSecond = () => report('pageSelected', { position: 1 });

/** Shows runs of 3, 4 and 5 km. Returns a way to change the health store and import it. */
async function showThreeRuns() {
  const phone = newPhone([runOf(3, 3), runOf(4, 4), runOf(5, 5)]);
  const services = await renderApp({ services: testServices(phone) });
  const refresh = () => act(() => getLogbookStore(services).getState().refresh());
  await refresh();
  return (change) => {
    change(phone.health);
    return refresh();
  };
}

async function importUnderSwipe(change) {
  const importChange = await showThreeRuns();
  scrollState('dragging');
  await importChange(change);
}

test.each([
  ['a newer workout', (health) => health.put(runOf(1, 1)), 4],
  ['an older workout', (health) => health.put(runOf(9, 9)), 4],
  ['a deletion', (health) => health.delete('run-3'), 2],
])('%s waits until the swipe has ended on the page that it was heading for', async (_, change, count) => {
  await importUnderSwipe(change);
  scrollState('settling');
  selectSecond();
  expect(pageCount()).toBe(3);

  scrollState('idle');
  await waitFor(() => expect(pageCount()).toBe(count));
  expect((await shownPage()).getByLabelText('4.00 kilometres')).toBeOnTheScreen();
});

test('a page that is named just after the pager has come to rest is still the right one', async () => {
  await importUnderSwipe((health) => health.put(runOf(1, 1)));
  scrollState('idle');
  selectSecond();
  await waitFor(() => expect(pageCount()).toBe(4));
  expect((await shownPage()).getByLabelText('4.00 kilometres')).toBeOnTheScreen();
});

test.each([
  ['a newer workout', (health) => health.put(runOf(2, 1)), '2.00', true],
  ['its deletion', (health) => health.delete('run-3'), '4.00', true],
  ['an older workout', (health) => health.put(runOf(9, 9)), '3.00', false],
])('the pager starts anew only if the shown page is replaced: %s', async (_, change, km, isNew) => {
  const importChange = await showThreeRuns();
  const before = getPager().instance;
  await importChange(change);
  expect((await shownPage()).getByLabelText(`${km} kilometres`)).toBeOnTheScreen();
  expect(getPager().instance !== before).toBe(isNew);
});
