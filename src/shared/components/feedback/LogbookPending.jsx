import { useTranslation } from 'react-i18next';
import { ActionButton } from '../controls/ActionButton';
import { EmptyView } from './EmptyView';
import { Spinner } from './Spinner';

/** In place of workouts that are still being read, or could not be. */
export function LogbookPending({ failed, onRetry }) {
  const { t } = useTranslation();
  if (!failed) return <Spinner />;
  return (
    <EmptyView icon="warning" title={t('common:workoutsUnread')} body={t('common:unexpected')}>
      <ActionButton label={t('common:retry')} onPress={() => onRetry()} />
    </EmptyView>
  );
}
