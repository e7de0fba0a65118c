import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fencedScreen, lazyScreen } from '@/shared/lazyScreen';
import { useStackOptions } from '@/shared/hooks/useStackOptions';
import { SummaryScreen } from './screens/SummaryScreen';

const Stack = createNativeStackNavigator();

const RouteScreen = lazyScreen(() => import('./route/RouteScreen'), 'RouteScreen');
const ChartDetailScreen = lazyScreen(() => import('./charts/ChartDetailScreen'), 'ChartDetailScreen');
const ChartOrderScreen = lazyScreen(() => import('./charts/ChartOrderScreen'), 'ChartOrderScreen');

export function SummaryStack() {
  return (
    <Stack.Navigator screenOptions={useStackOptions()} screenLayout={fencedScreen}>
      <Stack.Screen name="Workouts" component={SummaryScreen} />
      <Stack.Screen name="Route" component={RouteScreen} />
      <Stack.Screen name="ChartDetail" component={ChartDetailScreen} />
      <Stack.Screen name="ChartOrder" component={ChartOrderScreen} />
    </Stack.Navigator>
  );
}
