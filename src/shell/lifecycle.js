import { followDevice } from '@/locale/device';
import { t } from '@/locale/i18n';
import { noticesOf } from '@/state/notices';
import { settingsOf } from '@/state/settings';

/** Reads the little that the first page needs. */
export async function prepareState(services) {
  services.storage.onSetAside(() =>
    noticesOf(services)
      .getState()
      .show({ text: t('common:storage.setAside') }),
  );
  await Promise.all([settingsOf(services).getState().load()]);
}

/** Starts what can wait until the first page shows. */
export function afterFirstPage(services) {
  import('@/state/plans/plans').then(({ plansOf }) => plansOf(services).getState().open());
}

export function onReturnToApp() {
  followDevice();
}
