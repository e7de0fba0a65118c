import { EMPTY_HEAD, logbookRows } from '@/storage/logbookRows';
import { settingsOf } from '../settings';
import { inTime } from './pacing';
import { sameJson } from './sameJson';

async function wasAsked(services) {
  await settingsOf(services).getState().load();
  return settingsOf(services).getState().healthAsked;
}

export const readAccess = (services) => inTime(services.health.getAccess(() => wasAsked(services)));

/** Shows the system's prompt, once. Where there was no store to ask, it can be asked when there is one. */
export async function askForAccess(services) {
  const settings = settingsOf(services).getState();
  if (settings.healthAsked) return readAccess(services);
  const access = await services.health.requestAccess();
  if (access !== 'unavailable' && access !== 'unasked') await settings.change({ healthAsked: true });
  return access;
}

/** Prompts for the types that a newer system or release has brought, and says whether there were any. */
export async function askForNewTypes(services) {
  if (!services.health.requestNewTypes || !(await wasAsked(services))) return false;
  const { head } = logbookRows(services.storage);
  const before = (await head.read())?.askedTypes;
  const { didPrompt, askedTypes } = await services.health.requestNewTypes(before);
  if (askedTypes && !sameJson(askedTypes, before)) {
    await head.update((stored) => ({ ...EMPTY_HEAD, ...stored, askedTypes }));
  }
  return didPrompt;
}
