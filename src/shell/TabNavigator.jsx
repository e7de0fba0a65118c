import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { lazy, Suspense } from 'react';
import { FaultFence } from '@/shared/components/FaultFence';
import { Waiting } from '@/shared/components/Waiting';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

const ListStack = lazy(() => import('@/features/list/ListStack').then((m) => ({ default: m.ListStack })));
const RecordsStack = lazy(() =>
  import('@/features/records/RecordsStack').then((m) => ({ default: m.RecordsStack })),
);
const TodayStack = lazy(() => import('@/features/today/TodayStack').then((m) => ({ default: m.TodayStack })));
const PlansStack = lazy(() => import('@/features/plans/PlansStack').then((m) => ({ default: m.PlansStack })));

const tabBar = (props) => <TabBar {...props} />;
const fenced = ({ children }) => (
  <FaultFence>
    <Suspense fallback={<Waiting />}>{children}</Suspense>
  </FaultFence>
);

/** Every tab but the first is loaded when it is first opened. */
export function TabNavigator() {
  return (
    <Tab.Navigator
      tabBar={tabBar}
      screenLayout={fenced}
      backBehavior="history"
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Summary" component={Waiting} />

      <Tab.Screen name="List" component={ListStack} />

      <Tab.Screen name="Records" component={RecordsStack} />

      <Tab.Screen name="Today" component={TodayStack} />

      <Tab.Screen name="Plans" component={PlansStack} />
    </Tab.Navigator>
  );
}
