import { act, fireEvent, screen } from '@testing-library/react-native';
import { MOST_EFFORT } from '@/domain/plan/simulation';
import { impactAsync } from 'expo-haptics';
import { memoryBackend } from '@test/memoryBackend';
import { eightHundreds, steadyPlan } from '@test/plans';
import { renderInApp } from '@test/renderApp';
import { testServices } from '@test/services';
import { createSampleWatch } from '@/sources/watch/sampleWatch';
import { getPlanStore } from '@/state/plans/plans';
import { PlansStack } from './PlansStack';

jest.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: {},
  impactAsync: jest.fn(async () => {}),
  selectionAsync: async () => {},
}));

// Phones run the library's source. In its CommonJS build the worklets are not found, and it complains.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await pass(0);
}

async function openPlans({ plan, locale, ...options } = {}) {
  const services = testServices(options);
  if (plan) await getPlanStore(services).getState().save(plan);
  await renderInApp(<PlansStack />, { services, locale });
  await pass(0);
  return () => getPlanStore(services).getState().plans;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('acceptance 10: an interval plan with no work block shows an error and is not saved', async () => {
  const plans = await openPlans();
  await press('New');
  await press('Add warm-up');
  await press('Done');
  await press('Save');
  expect(screen.getByText('Add at least one work block.')).toBeOnTheScreen();
  expect(screen.getByText('Give the plan a name.')).toBeOnTheScreen();
  expect(plans()).toEqual([]);
});

test('acceptance 11: with the watch unreachable three times, the plan is failed and Retry shows', async () => {
  const watch = createSampleWatch({ behaviour: 'unreachable' });
  await openPlans({ plan: steadyPlan(), watch });
  await pass(2000);
  expect(screen.getByText('Pending: waiting for the watch')).toBeOnTheScreen();
  await pass(4000);
  expect(screen.getByText('Failed to reach the watch')).toBeOnTheScreen();

  watch.behave('acknowledge');
  await press('Retry');
  await pass(1000);
  expect(screen.getByText('Sent to the sample watch')).toBeOnTheScreen();
});

test('where no watch can pair, it says that a plan needs an Apple Watch, and shows no sync state', async () => {
  await openPlans({ plan: steadyPlan(), watch: { kind: 'none' } });
  await pass(60_000);
  expect(screen.getByText(/needs an Apple Watch/)).toBeOnTheScreen();
  expect(screen.queryByText(/Pending|Failed|Sent/)).toBeNull();
});

test('changing the type and changing back loses nothing, and only heart rate can be indoor', async () => {
  const plans = await openPlans({ plan: eightHundreds() });
  await press(/^Tuesday 800s/);
  await press('Heart rate', 'tab');
  type('Lowest, beats per minute', '140');
  await press('Indoor', 'checkbox');
  await press('Pace', 'tab');
  expect(screen.queryByText('Indoor')).toBeNull();
  await press('Heart rate', 'tab');
  expect(screen.getByLabelText('Lowest, beats per minute')).toHaveDisplayValue('140');
  expect(screen.getByRole('checkbox', { name: 'Indoor' })).toBeChecked();
  await press('Intervals', 'tab');
  await press('Save');
  expect(plans()).toMatchObject([{ ...eightHundreds(), revision: 2 }]);
});

test('a pace is typed as minutes and seconds on a keypad, the fastest first', async () => {
  const plans = await openPlans();
  await press('New');
  await press('Pace', 'tab');
  type('Name', 'Steady');
  expect(screen.getByLabelText('Fastest, seconds')).toHaveProp('inputMode', 'numeric');
  type('Fastest, minutes', '4');
  type('Slowest, minutes', '3');
  type('Slowest, seconds', '50');
  await press('Save');
  expect(screen.getByText('Make this slower than the fastest pace.')).toBeOnTheScreen();
  type('Slowest, minutes', '4');
  await press('Save');
  expect(plans()).toMatchObject([{ type: 'pace', targetLow: 240, targetHigh: 290, blocks: [] }]);
  expect(screen.queryByLabelText('Name')).toBeNull();
});

test('leaving asks first, but only if something has changed', async () => {
  const plans = await openPlans({ plan: eightHundreds() });
  await press(/^Tuesday 800s/);
  await press(/^Work, 800 metres/);
  await press('Done');
  await press('Cancel');
  await press(/^Tuesday 800s/);
  type('Name', 'Changed');
  await press('Cancel');
  await press('Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Changed');
  await press('Cancel');
  await press('Discard');
  expect(screen.queryByLabelText('Name')).toBeNull();
  expect(plans()[0].name).toBe('Tuesday 800s');
});

test('a failed save keeps the editor open, says why, and can be tried again', async () => {
  const backend = memoryBackend();
  const plans = await openPlans({ backend });
  await press('New');
  await press(/^Tempo run/);
  const full = jest.spyOn(backend, 'setItem').mockRejectedValue(new Error('full'));
  await press('Save');
  expect(screen.getByText(/Storage may be full/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Tempo run');
  full.mockRestore();
  await press('Save');
  expect(plans()).toMatchObject([{ name: 'Tempo run' }]);
});

test('a block is duplicated and deleted in its sheet, which asks before it drops what was typed', async () => {
  await openPlans({ plan: eightHundreds() });
  await press(/^Tuesday 800s/);
  await press(/^Recovery, 2 minutes/);
  type('Time, minutes', '');
  type('Time, seconds', '90');
  await press('Close');
  await press('Keep editing');
  await press('Duplicate');
  expect(screen.getAllByText('1:30')).toHaveLength(2);
  await press(/^Warm-up, 15 minutes/);
  await press('Delete');
  expect(screen.getByLabelText('19 steps')).toBeOnTheScreen();
});

test('the preview knocks once on leaving the band, and not again within 15 seconds', async () => {
  await openPlans({ plan: steadyPlan() });
  await press(/^Steady/);
  await press('Preview on watch');
  await pass(6000);
  expect(screen.getByText('On target')).toBeOnTheScreen();
  impactAsync.mockClear();

  fireEvent(screen.getByLabelText('Effort'), 'change', { nativeEvent: { value: MOST_EFFORT - 5 } });
  await pass(2000);
  expect(screen.getByText('Too slow')).toBeOnTheScreen();
  expect(screen.getByText('Wrist tap: speed up')).toBeOnTheScreen();
  await pass(13_000);
  expect(impactAsync).toHaveBeenCalledTimes(1);
  await pass(2000);
  expect(impactAsync).toHaveBeenCalledTimes(2);
  await press('Pause');
  expect(screen.getByText('Paused')).toBeOnTheScreen();
});
