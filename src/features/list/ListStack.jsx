import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useStackOptions } from '@/shared/hooks/useStackOptions';
import { ListScreen } from './screens/ListScreen';

const Stack = createNativeStackNavigator();

export function ListStack() {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Months" component={ListScreen} />
    </Stack.Navigator>
  );
}
