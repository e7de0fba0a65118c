import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderInApp } from './renderApp';
import { testServices } from './services';
import { NoticeBar } from '@/shell/NoticeBar';
import { getPlanStore } from '@/state/plans/plans';
import { PlansStack } from '@/features/plans/PlansStack';

// Phones run the library's source. In its CommonJS build the worklets are not found, and it complains.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

export const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await pass(0);
}

export async function openPlans({ plan, locale, ...options } = {}) {
  const services = testServices(options);
  if (plan) await getPlanStore(services).getState().save(plan);
  await renderInApp(
    <>
      <PlansStack />
      <NoticeBar />
    </>,
    { services, locale },
  );
  await pass(0);
  return () => getPlanStore(services).getState().plans;
}
