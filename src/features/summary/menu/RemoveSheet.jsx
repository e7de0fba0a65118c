import { useTranslation } from 'react-i18next';
import { AppText } from '@/shared/components/AppText';
import { ActionButton } from '@/shared/components/controls/ActionButton';
import { BottomSheet } from '@/shared/components/sheets/BottomSheet';
import { useLogbook } from '@/state/workouts/logbook';

/** How many of a workout's copies this app keeps, and whether the health store has one too. */
export function countCopies(entry) {
  const all = [entry, ...entry.copies];
  const keptCount = all.filter(({ kept }) => kept).length;
  return { keptCount, isInHealth: keptCount < all.length };
}

export function RemoveSheet({ entry, visible, onClose }) {
  const { t } = useTranslation();
  const removeKept = useLogbook((logbook) => logbook.removeKept);
  const { keptCount, isInHealth } = countCopies(entry);

  function remove() {
    onClose();
    removeKept(entry.id);
  }

  return (
    <BottomSheet visible={visible} title={t('summary:remove.title')} onClose={onClose}>
      <AppText>{keptCount > 1 ? t('summary:remove.bodyCopies') : t('summary:remove.body')}</AppText>
      {isInHealth && <AppText>{t('summary:remove.inHealth')}</AppText>}
      <ActionButton label={t('summary:remove.confirm')} onPress={remove} />
      <ActionButton look="outlined" label={t('common:cancel')} onPress={onClose} />
    </BottomSheet>
  );
}
