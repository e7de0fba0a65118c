import { screen } from '@testing-library/react-native';
import { steadyPlan } from '@test/plans';
import { openPlans, pass, press } from '@test/plansTab';
import { createSampleWatch } from '@/sources/watch/sampleWatch';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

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
