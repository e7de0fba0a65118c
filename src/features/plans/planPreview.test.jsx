import { fireEvent, screen } from '@testing-library/react-native';
import { MOST_EFFORT } from '@/domain/plan/simulation';
import { impactAsync } from 'expo-haptics';
import { inRounds, intervalPlan, measured, paceTarget, steadyPlan, times, untilTap } from '@test/plans';
import { openPlans, pass, press } from '@test/plansTab';

jest.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: {},
  impactAsync: jest.fn(async () => {}),
  selectionAsync: async () => {},
}));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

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

test('the preview waits for a tap in an open step, names the round, and counts a mile down in miles', async () => {
  const mile = { ...measured('work', 1609.344, paceTarget(230, 240)), unit: 'mi' };
  const sets = [times(1, untilTap('warmup')), inRounds(2, [times(1, mile)])];
  await openPlans({ plan: intervalPlan(sets), locale: 'en-US' });
  await press(/^Tuesday 800s/);
  await press('Preview on watch');
  await press('Intervals', 'tab');
  await press('End this step');
  expect(screen.getByText('Round 1 of 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('1.00 mile')).toBeOnTheScreen();
  await press('60×', 'tab');
  await pass(5000);
  expect(screen.getByLabelText(/^0\.2\d miles$/)).toBeOnTheScreen();
});
