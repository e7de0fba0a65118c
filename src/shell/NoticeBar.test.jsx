import { act, fireEvent, screen } from '@testing-library/react-native';
import { getNoticeStore } from '@/state/notices';
import { getPlanStore } from '@/state/plans/plans';
import { StorageError } from '@/storage/StorageError';
import { eightHundreds } from '@test/plans';
import { renderInApp } from '@test/renderApp';
import { NoticeBar } from './NoticeBar';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

async function deletePlans(...names) {
  const services = await renderInApp(<NoticeBar />);
  const store = getPlanStore(services);
  await store.getState().open();
  for (const [index, name] of names.entries()) {
    await store.getState().save({ ...eightHundreds(), id: `plan-${index}`, name });
    await act(() => store.getState().remove(store.getState().plans[0]));
    await pass(4000);
  }
  return {
    notices: getNoticeStore(services).getState(),
    listIds: () => store.getState().plans.map(({ id }) => id),
  };
}

test('two plans deleted within 10 s can both be undone, also if they share a name', async () => {
  const { listIds } = await deletePlans('Hills', 'Hills');
  await press('Undo');
  expect(listIds()).toEqual(['plan-1']);
  await press('Undo');
  expect(listIds()).toEqual(['plan-0', 'plan-1']);
  expect(screen.queryByText(/Hills/)).toBeNull();
});

test('closing the later notice leaves the earlier Undo', async () => {
  const { listIds } = await deletePlans('Hills', 'Track');
  expect(screen.queryByText(/Hills/)).toBeNull();
  await press('Close');
  await press('Undo');
  expect(listIds()).toEqual(['plan-0']);
});

test('an error shows at once, and the Undo that it covered then gets its full time', async () => {
  const { notices } = await deletePlans('Hills');
  act(() => notices.showError(new StorageError('unwritable')));
  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  await pass(10_000);
  await pass(9900);
  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  await pass(100);
  expect(screen.queryByRole('button')).toBeNull();
});

test('plain and repeated notices do not pile up over an Undo', async () => {
  const { notices, listIds } = await deletePlans('Hills');
  const failed = { text: 'Failed', action: { label: 'Retry', onPress() {} } };
  act(() => [{ text: 'One' }, failed, { text: 'Two' }, failed].forEach(notices.show));
  await press('Retry');
  await press('Undo');
  expect(listIds()).toEqual(['plan-0']);
  expect(screen.queryByRole('button')).toBeNull();
});
