import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';
import { createHealthConnect } from '@/sources/health/healthConnect/healthConnect';
import { createHealthKit } from '@/sources/health/healthKit/healthKit';
import { createAppleWatch } from '@/sources/watch/appleWatch';
import { createSystemWeather } from '@/sources/weather/systemWeather';

/** The real health store, weather and watch. Nothing native loads before this is called, so Expo Go is safe. */
export async function phoneSources(now) {
  if (Platform.OS === 'ios') {
    return {
      health: createHealthKit(requireNativeModule('HealthStore')),
      weather: createSystemWeather(requireNativeModule('SystemWeather'), now),
      watch: createAppleWatch(requireNativeModule('WatchLink')),
    };
  }
  return {
    health: createHealthConnect(await import('react-native-health-connect')),
    weather: { kind: 'none' },
    watch: { kind: 'none' },
  };
}
