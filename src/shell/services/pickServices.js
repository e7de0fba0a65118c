import { isRunningInExpoGo } from 'expo';
import { deviceServices } from './deviceServices';
import { phoneSources } from './phoneSources';

/** Expo Go lacks our native modules. A phone build never falls back to stand-ins. */
export async function pickServices() {
  if (isRunningInExpoGo()) {
    const { standInSources } = await import('../standIns/standInServices');
    return { ...deviceServices(), ...standInSources(Date.now) };
  }
  return { ...deviceServices(), ...(await phoneSources(Date.now)) };
}
