import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RECORD_SPORTS } from '@/domain/sports';
import { ActionButton } from '@/shared/components/controls/ActionButton';
import { AppText } from '@/shared/components/AppText';
import { BottomSheet } from '@/shared/components/sheets/BottomSheet';
import { MenuSheet } from '@/shared/components/sheets/MenuSheet';
import { useFormat } from '@/shared/hooks/useFormat';
import { hapticTick } from '@/shared/touchFeedback';
import { getExportStore } from '@/state/files/exportFiles';
import { getLogbookStore, useLogbook } from '@/state/workouts/logbook';
import { useImportStore } from '@/state/files/importFiles';
import { useServices } from '@/state/slice';

export function WorkoutMenu({ entry, visible, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const services = useServices();
  const pickFiles = useImportStore((files) => files.pick);
  const hasKept = useLogbook((state) => state.hasKept);
  const [removingId, setRemovingId] = useState(null);
  const { setFavourite, setLeftOut, removeKept } = getLogbookStore(services).getState();
  const { exportWorkout, exportAllKept } = getExportStore(services).getState();
  const { id, favourite, leftOut } = entry;
  const allCopies = [entry, ...entry.copies];
  const keptCount = allCopies.filter(({ kept }) => kept).length;
  const isInHealth = keptCount < allCopies.length;

  const items = [
    {
      icon: 'star',
      label: favourite ? t('summary:menu.unfavourite') : t('summary:menu.favourite'),
      onPress: () => {
        hapticTick();
        setFavourite(id, !favourite);
      },
    },
    { icon: 'share', label: t('summary:menu.export'), onPress: () => exportWorkout(id) },
    { icon: 'grip', label: t('summary:menu.reorder'), onPress: () => navigation.navigate('ChartOrder') },
    RECORD_SPORTS.includes(entry.sport) && {
      icon: 'medal',
      label: leftOut ? t('summary:menu.putBack') : t('summary:menu.leaveOut'),
      onPress: () => setLeftOut(id, !leftOut),
    },
    { icon: 'file', label: t('common:openFile'), onPress: pickFiles },
    hasKept && { icon: 'copy', label: t('summary:menu.exportKept'), onPress: exportAllKept },
    { icon: 'lock', label: t('data:title'), onPress: () => navigation.navigate('YourData') },
    keptCount > 0 && {
      icon: 'bin',
      label: isInHealth ? t('summary:menu.removeCopy') : t('summary:menu.remove'),
      onPress: () => setRemovingId(id),
    },
  ];

  const stopRemoving = () => setRemovingId(null);
  function remove() {
    stopRemoving();
    removeKept(removingId);
  }

  return (
    <>
      <MenuSheet
        visible={visible}
        title={format.date(entry.start, entry.utcOffsetMin)}
        items={items}
        onClose={onClose}
      />
      <BottomSheet visible={removingId !== null} title={t('summary:remove.title')} onClose={stopRemoving}>
        <AppText>{keptCount > 1 ? t('summary:remove.bodyCopies') : t('summary:remove.body')}</AppText>
        {isInHealth && <AppText>{t('summary:remove.inHealth')}</AppText>}
        <ActionButton label={t('summary:remove.confirm')} onPress={remove} />
        <ActionButton look="outlined" label={t('common:cancel')} onPress={stopRemoving} />
      </BottomSheet>
    </>
  );
}
