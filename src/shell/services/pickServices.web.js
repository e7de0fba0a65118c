import { deviceServices } from './deviceServices';
import { SCENARIOS } from '../standIns/scenarios';
import { scenarioServices, standInSources } from '../standIns/standInServices';

/** A browser has no health store, weather service or watch, so it always runs on stand-ins. */
export async function pickServices() {
  const name = new URLSearchParams(window.location.search).get('scenario');
  if (Object.hasOwn(SCENARIOS, name)) return scenarioServices(name, deviceServices(`scenario-${name}`));
  return { ...deviceServices(), ...standInSources(Date.now) };
}
