import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useStackOptions } from '@/shared/hooks/useStackOptions';
import { withScreenBoundary } from '@/shared/lazyScreen';
import { RecordHistoryScreen } from './screens/RecordHistoryScreen';
import { RecordsScreen } from './screens/RecordsScreen';

const Stack = createNativeStackNavigator();

export function RecordsStack() {
  return (
    <Stack.Navigator screenOptions={useStackOptions()} screenLayout={withScreenBoundary}>
      <Stack.Screen name="Distances" component={RecordsScreen} />
      <Stack.Screen name="RecordHistory" component={RecordHistoryScreen} />
    </Stack.Navigator>
  );
}
