import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RECORD_SPORTS } from '@/domain/records/distances';
import { ActionButton } from '@/shared/components/ActionButton';
import { AppText } from '@/shared/components/AppText';
import { FootSheet } from '@/shared/components/FootSheet';
import { MenuSheet } from '@/shared/components/MenuSheet';
import { useFormat } from '@/shared/hooks/useFormat';
import { hapticTick } from '@/shared/touchFeedback';
import { exportingOf } from '@/state/exporting';
import { logbookOf, useLogbook } from '@/state/logbook/logbook';
import { useOpeningFiles } from '@/state/openingFiles';
import { useServices } from '@/state/slice';

export function WorkoutMenu({ entry, visible, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const services = useServices();
  const pickFiles = useOpeningFiles((files) => files.pick);
  const hasKept = useLogbook((state) => state.hasKept);
  const [removingId, setRemovingId] = useState(null);
  const { setFavourite, setLeftOut, removeKept } = logbookOf(services).getState();
  const { exportWorkout, exportAllKept } = exportingOf(services).getState();
  const { id, favourite, leftOut } = entry;

  const items = [
    {
      glyph: 'star',
      label: favourite ? t('summary:menu.unfavourite') : t('summary:menu.favourite'),
      onPress: () => {
        hapticTick();
        setFavourite(id, !favourite);
      },
    },
    { glyph: 'share', label: t('summary:menu.export'), onPress: () => exportWorkout(id) },
    { glyph: 'grip', label: t('summary:menu.reorder'), onPress: () => navigation.navigate('ChartOrder') },
    RECORD_SPORTS.includes(entry.sport) && {
      glyph: 'medal',
      label: leftOut ? t('summary:menu.putBack') : t('summary:menu.leaveOut'),
      onPress: () => setLeftOut(id, !leftOut),
    },
    { glyph: 'file', label: t('common:openFile'), onPress: pickFiles },
    hasKept && { glyph: 'copy', label: t('summary:menu.exportKept'), onPress: exportAllKept },
    { glyph: 'lock', label: t('data:title'), onPress: () => navigation.navigate('YourData') },
    entry.kept && { glyph: 'bin', label: t('summary:menu.remove'), onPress: () => setRemovingId(id) },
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
      <FootSheet visible={removingId !== null} title={t('summary:remove.title')} onClose={stopRemoving}>
        <AppText>{t('summary:remove.body')}</AppText>
        <ActionButton label={t('summary:remove.confirm')} onPress={remove} />
        <ActionButton look="outlined" label={t('common:cancel')} onPress={stopRemoving} />
      </FootSheet>
    </>
  );
}
