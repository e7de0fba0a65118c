import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { withScreenBoundary, lazyScreen } from '@/shared/lazyScreen';
import { useStackOptions } from '@/shared/hooks/useStackOptions';
import { SummaryScreen } from './screens/SummaryScreen';

const Stack = createNativeStackNavigator();

const RouteScreen = lazyScreen(() => import('./route/RouteScreen'), 'RouteScreen');
const ChartDetailScreen = lazyScreen(() => import('./charts/detail/ChartDetailScreen'), 'ChartDetailScreen');

/** The shell gives the chart order screen, since it decides how that is loaded. */
export function SummaryStack({ chartOrderScreen }) {
  return (
    <Stack.Navigator screenOptions={useStackOptions()} screenLayout={withScreenBoundary}>
      <Stack.Screen name="Workouts" component={SummaryScreen} />
      <Stack.Screen name="Route" component={RouteScreen} />
      <Stack.Screen name="ChartDetail" component={ChartDetailScreen} />
      <Stack.Screen name="ChartOrder" component={chartOrderScreen} />
    </Stack.Navigator>
  );
}
