import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useStackOptions } from '@/shared/hooks/useStackOptions';
import { TodayScreen } from './screens/TodayScreen';

const Stack = createNativeStackNavigator();

export function TodayStack() {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Scores" component={TodayScreen} />
    </Stack.Navigator>
  );
}
