import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useStackOptions } from '@/shared/hooks/useStackOptions';
import { RecordsScreen } from './screens/RecordsScreen';

const Stack = createNativeStackNavigator();

export function RecordsStack() {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Distances" component={RecordsScreen} />
    </Stack.Navigator>
  );
}
