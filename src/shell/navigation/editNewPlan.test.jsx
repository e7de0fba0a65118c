import { act, fireEvent, screen } from '@testing-library/react-native';
import { eightHundreds } from '@test/plans';
import { renderInApp } from '@test/renderApp';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { PlansStack } from '@/features/plans/PlansStack';
import { ActionButton } from '@/shared/components/controls/ActionButton';
import { useEditNewPlan } from '@/shared/hooks/useEditNewPlan';
import { getPlanStore } from '@/state/plans/plans';

// Phones run the library's source. In its CommonJS build the worklets are not found, and it complains.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

const [Root, Tab] = [createNativeStackNavigator(), createBottomTabNavigator()];
const { id, ...unsaved } = eightHundreds();

function OtherTab() {
  const editNewPlan = useEditNewPlan();
  return <ActionButton label="Make a plan" onPress={() => editNewPlan(unsaved)} />;
}

const Home = () => (
  <Tab.Navigator screenOptions={{ headerShown: false }}>
    <Tab.Screen name="Summary" component={OtherTab} />
    <Tab.Screen name="Plans" component={PlansStack} />
  </Tab.Navigator>
);

async function press(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('another tab opens the editor on an unsaved plan, which only Save keeps', async () => {
  const services = await renderInApp(
    <Root.Navigator>
      <Root.Screen name="Home" component={Home} />
    </Root.Navigator>,
  );
  const plans = () => getPlanStore(services).getState().plans;
  await press('Make a plan');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Tuesday 800s');
  expect(plans()).toEqual([]);
  await press('Save');
  expect(plans()).toMatchObject([unsaved]);
  expect(screen.getByRole('button', { name: 'New' })).toBeOnTheScreen();
});
