import { MINUTE_MS } from '@/domain/measures';
import { withTimeout } from '@/lib/withTimeout';

const FIX_DEADLINE_MS = 15_000;
const RECENT_MS = 10 * MINUTE_MS;

/** A browser tells of these only by the code of its error. */
const BROWSER_FAULTS = { 1: 'refused', 2: 'off' };

async function locate(mayAsk) {
  const system = await import('expo-location');
  // First, since iOS reports every app as refused while location is switched off.
  if (!(await system.hasServicesEnabledAsync())) return { status: 'off' };
  const permission = await (mayAsk
    ? system.requestForegroundPermissionsAsync()
    : system.getForegroundPermissionsAsync());
  if (permission.status !== 'granted') return { status: 'refused' };

  const coarse = { accuracy: system.Accuracy.Low, maximumAge: RECENT_MS };
  const { coords } =
    (await system.getLastKnownPositionAsync({ maxAge: RECENT_MS })) ??
    (await withTimeout(system.getCurrentPositionAsync(coarse), FIX_DEADLINE_MS));
  return { status: 'found', lat: coords.latitude, lon: coords.longitude };
}

/** @type {import('@/sources/contracts').LocationSource} A coarse position, while the app is in use */
export const deviceLocation = {
  locate: ({ mayAsk }) =>
    locate(mayAsk).catch((error) => ({ status: BROWSER_FAULTS[error.code] ?? 'timedOut' })),
};
