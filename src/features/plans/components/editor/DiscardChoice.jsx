import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/shared/components/controls/ActionButton';

export function DiscardChoice({ onKeep, onDiscard }) {
  const { t } = useTranslation();
  return (
    <>
      <ActionButton label={t('plans:discard.keep')} onPress={onKeep} />
      <ActionButton look="outlined" label={t('plans:discard.confirm')} onPress={onDiscard} />
    </>
  );
}
