import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { HealthGate } from '@/features/onboarding/components/HealthGate';
import { SummaryStack } from '@/features/summary/SummaryStack';
import { withScreenBoundary, lazyScreen } from '@/shared/lazyScreen';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

const ListStack = lazyScreen(() => import('@/features/list/ListStack'), 'ListStack');
const RecordsStack = lazyScreen(() => import('@/features/records/RecordsStack'), 'RecordsStack');
const TodayStack = lazyScreen(() => import('@/features/today/TodayStack'), 'TodayStack');
const PlansStack = lazyScreen(() => import('./gestureScreens'), 'PlansStack');
const ChartOrderScreen = lazyScreen(() => import('./gestureScreens'), 'ChartOrderScreen');
const SummaryTab = () => <SummaryStack chartOrderScreen={ChartOrderScreen} />;

const tabBar = (props) => <TabBar {...props} />;
const gated = (screen) => <HealthGate>{withScreenBoundary(screen)}</HealthGate>;

/** Every tab but the first is loaded when it is first opened. */
export function TabNavigator() {
  return (
    <Tab.Navigator
      tabBar={tabBar}
      screenLayout={withScreenBoundary}
      backBehavior="history"
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Summary" component={SummaryTab} layout={gated} />
      <Tab.Screen name="List" component={ListStack} layout={gated} />
      <Tab.Screen name="Records" component={RecordsStack} layout={gated} />
      <Tab.Screen name="Today" component={TodayStack} />
      <Tab.Screen name="Plans" component={PlansStack} />
    </Tab.Navigator>
  );
}
