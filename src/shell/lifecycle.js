import { AppState } from 'react-native';
import { followDevice } from '@/locale/device';
import { t } from '@/locale/i18n';
import { logbookOf } from '@/state/logbook/logbook';
import { noticesOf } from '@/state/notices';
import { settingsOf } from '@/state/settings';
import { feedWatch } from './watchWork';

/** Reads the little that the first page needs. */
export async function prepareState(services) {
  services.storage.onSetAside(() =>
    noticesOf(services)
      .getState()
      .show({ text: t('common:storage.setAside') }),
  );
  await Promise.all([settingsOf(services).getState().load(), logbookOf(services).getState().load()]);
}

/** iOS also draws the first page when it starts the app for background work, with nobody there to answer. */
function requestNewHealthTypes(services) {
  if (AppState.currentState !== 'background') logbookOf(services).getState().requestNewTypes();
}

/** Starts what can wait until the first page shows. */
export function afterFirstPage(services) {
  import('@/state/plans/plans').then(({ plansOf }) => plansOf(services).getState().open());
  logbookOf(services).getState().refresh();
  requestNewHealthTypes(services);
  feedWatch(services);
}

export function onReturnToApp(services) {
  followDevice();
  logbookOf(services).getState().refresh();
  requestNewHealthTypes(services);
  feedWatch(services);
}

/** What the background task does, perhaps with no screen at all. Resolves with whether the import finished. */
export async function workInBackground(services) {
  await Promise.all([followDevice(), prepareState(services)]);
  await Promise.allSettled([logbookOf(services).getState().refresh(), feedWatch(services)]);
  return logbookOf(services).getState().fault === null;
}
