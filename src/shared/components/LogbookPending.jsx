import { useTranslation } from 'react-i18next';
import { ActionButton } from './ActionButton';
import { CentredMessage } from './CentredMessage';
import { Waiting } from './Waiting';

/** In place of workouts that are still being read, or could not be. */
export function LogbookPending({ failed, onRetry }) {
  const { t } = useTranslation();
  if (!failed) return <Waiting />;
  return (
    <CentredMessage glyph="warning" title={t('common:workoutsUnread')} body={t('common:unexpected')}>
      <ActionButton label={t('common:retry')} onPress={() => onRetry()} />
    </CentredMessage>
  );
}
