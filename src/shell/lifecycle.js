import { AppState } from 'react-native';
import { followDevice } from '@/locale/device';
import { t } from '@/locale/i18n';
import { getLogbookStore } from '@/state/workouts/logbook';
import { getNoticeStore } from '@/state/notices';
import { getSettingsStore } from '@/state/settings/settings';
import { feedWatch } from './background/watchWork';

/** Reads the little that the first page needs. */
export async function prepareState(services) {
  services.storage.onSetAside(() =>
    getNoticeStore(services)
      .getState()
      .show({ text: t('common:storage.setAside') }),
  );
  await Promise.all([
    getSettingsStore(services).getState().load(),
    getLogbookStore(services).getState().load(),
  ]);
}

/** iOS also draws the first page when it starts the app for background work, with nobody there to answer. */
function requestNewHealthTypes(services) {
  if (AppState.currentState !== 'background') getLogbookStore(services).getState().requestNewTypes();
}

/** Starts what can wait until the first page shows. */
export function afterFirstPage(services) {
  import('@/state/plans/plans').then(({ getPlanStore }) => getPlanStore(services).getState().open());
  import('@/sources/files/device/shareFile').then(({ sweepAtLaunch }) => sweepAtLaunch());
  getLogbookStore(services).getState().refresh();
  requestNewHealthTypes(services);
  feedWatch(services);
}

export function onForeground(services) {
  followDevice();
  getLogbookStore(services).getState().refresh();
  requestNewHealthTypes(services);
  feedWatch(services);
}

/** What the background task does, perhaps with no screen at all. Resolves with whether the import finished. */
export async function workInBackground(services) {
  await Promise.all([followDevice(), prepareState(services)]);
  await Promise.allSettled([getLogbookStore(services).getState().refresh(), feedWatch(services)]);
  return getLogbookStore(services).getState().error === null;
}
