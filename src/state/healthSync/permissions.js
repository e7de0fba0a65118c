import { logbookRows } from '@/storage/logbookRows';
import { getSettingsStore } from '../settings/settings';
import { withTimeout } from '@/lib/withTimeout';
import { sameJson } from '@/lib/sameJson';

async function wasAsked(services) {
  await getSettingsStore(services).getState().load();
  return getSettingsStore(services).getState().healthAsked;
}

export const readAccess = (services) => withTimeout(services.health.getAccess(() => wasAsked(services)));

/** Shows the system's prompt, once. Where there was no store to ask, it can be asked when there is one. */
export async function askForAccess(services) {
  const settings = getSettingsStore(services).getState();
  if (settings.healthAsked) return readAccess(services);
  const access = await services.health.requestAccess();
  if (access !== 'unavailable' && access !== 'unasked') await settings.change({ healthAsked: true });
  return access;
}

/** Prompts for the types that a newer system or release has brought, and says whether there were any. */
export async function askForNewTypes(services) {
  if (!services.health.requestNewTypes || !(await wasAsked(services))) return false;
  const row = logbookRows(services.storage).askedTypes;
  const before = (await row.read()) ?? undefined;
  const { didPrompt, askedTypes } = await services.health.requestNewTypes(before);
  if (askedTypes && !sameJson(askedTypes, before)) await row.update(() => askedTypes);
  return didPrompt;
}
