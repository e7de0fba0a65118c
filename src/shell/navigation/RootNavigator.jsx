import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { YourDataScreen } from '@/features/data/screens/YourDataScreen';
import { WelcomeScreen } from '@/features/onboarding/screens/WelcomeScreen';
import { useTapShield } from '@/shared/doubleTap/useTapShield';
import { useStackOptions } from '@/shared/hooks/useStackOptions';
import { useLogbook } from '@/state/workouts/logbook';
import { useSettingsSlice } from '@/state/settings/settings';
import { TabNavigator } from './TabNavigator';
import { usePrivacyLink } from './usePrivacyLink';

const Stack = createNativeStackNavigator();

/** One route for both, so that Back from "Your data" has somewhere to go if onboarding ends beneath it. */
function HomeScreen() {
  const healthAsked = useSettingsSlice((settings) => settings.healthAsked);
  const canAsk = useLogbook((logbook) => logbook.access !== 'unavailable');
  const showsWelcome = !healthAsked && canAsk;
  useTapShield(showsWelcome);
  return showsWelcome ? <WelcomeScreen /> : <TabNavigator />;
}

/** "Your data" opens over the welcome and over every tab. */
export function RootNavigator() {
  usePrivacyLink();
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Home" component={HomeScreen} />
      <Stack.Screen name="YourData" component={YourDataScreen} />
    </Stack.Navigator>
  );
}
