import Constants from 'expo-constants';
import { Platform } from 'react-native';

/**
 * The map provider for routes. Without a key, mounting Google's map crashes the app.
 * @returns {'apple' | 'google' | null} Null where routes are drawn without a map
 */
export function mapProvider() {
  if (Platform.OS === 'ios') return 'apple';
  return Platform.OS === 'android' && Constants.expoConfig?.extra?.hasMapsKey ? 'google' : null;
}
