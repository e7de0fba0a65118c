import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/shared/components/controls/ActionButton';

/** The two answers to a question about losing work. */
export function KeepEditingChoice({ confirmLabel, onKeep, onConfirm }) {
  const { t } = useTranslation();
  return (
    <>
      <ActionButton label={t('plans:discard.keep')} onPress={onKeep} />
      <ActionButton look="outlined" label={confirmLabel ?? t('plans:discard.confirm')} onPress={onConfirm} />
    </>
  );
}
