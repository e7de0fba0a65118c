import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStackOptions } from '@/shared/hooks/useStackOptions';
import { EditorScreen } from './screens/EditorScreen';
import { PlansScreen } from './screens/PlansScreen';
import { PreviewScreen } from './screens/PreviewScreen';

const Stack = createNativeStackNavigator();

const getEditorId = ({ params }) => params?.opening?.toString();

export function PlansStack() {
  return (
    <GestureHandlerRootView>
      <Stack.Navigator screenOptions={useStackOptions()}>
        <Stack.Screen name="PlanList" component={PlansScreen} />
        <Stack.Screen name="PlanEditor" component={EditorScreen} getId={getEditorId} />
        {/* On iOS the swipe back would take the effort slider's drag. */}
        <Stack.Screen name="PlanPreview" component={PreviewScreen} options={{ gestureEnabled: false }} />
      </Stack.Navigator>
    </GestureHandlerRootView>
  );
}
