import { settingsOf } from '../settings';
import { inTime } from './pacing';

/** Android forgets that it has asked, and reports a refusal as 'unasked' after a restart. */
export async function readAccess(services) {
  const access = await inTime(services.health.getAccess());
  if (access !== 'unasked') return access;
  await settingsOf(services).getState().load();
  return settingsOf(services).getState().healthAsked ? 'denied' : access;
}

/** Shows the system's prompt, once. Where there was no store to ask, it can be asked when there is one. */
export async function askForAccess(services) {
  const settings = settingsOf(services).getState();
  if (settings.healthAsked) return readAccess(services);
  const access = await services.health.requestAccess();
  if (access !== 'unavailable' && access !== 'unasked') await settings.change({ healthAsked: true });
  return access;
}
