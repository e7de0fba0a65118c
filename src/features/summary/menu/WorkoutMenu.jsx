import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RECORD_SPORTS } from '@/domain/sports';
import { MenuSheet } from '@/shared/components/sheets/MenuSheet';
import { useFormat } from '@/shared/hooks/useFormat';
import { hapticTick } from '@/shared/touchFeedback';
import { getExportStore } from '@/state/files/exportFiles';
import { useImportStore } from '@/state/files/importFiles';
import { useServices } from '@/state/slice';
import { getLogbookStore } from '@/state/workouts/logbook';
import { countCopies } from './RemoveSheet';
import { useMakePlan } from './useMakePlan';

/** @param {{onOpen: (sheet: string) => void}} props Opens another of the workout's sheets */
export function WorkoutMenu({ entry, visible, onOpen, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const services = useServices();
  const pickFiles = useImportStore((files) => files.pick);
  const { setFavourite, setLeftOut } = getLogbookStore(services).getState();
  const { exportWorkout } = getExportStore(services).getState();
  const makePlan = useMakePlan(entry);
  const { id, favourite, leftOut } = entry;
  const { keptCount, isInHealth } = countCopies(entry);

  const items = [
    { icon: 'pencil', label: t('summary:text.heading'), onPress: () => onOpen('text') },
    {
      icon: 'star',
      label: favourite ? t('summary:menu.unfavourite') : t('summary:menu.favourite'),
      onPress: () => {
        hapticTick();
        setFavourite(id, !favourite);
      },
    },
    { icon: 'share', label: t('summary:share.title'), onPress: () => onOpen('share') },
    makePlan && { icon: 'bars', label: t('story:makePlan'), onPress: makePlan },
    { icon: 'copy', label: t('summary:menu.export'), onPress: () => exportWorkout(id) },
    { icon: 'grip', label: t('summary:menu.reorder'), onPress: () => navigation.navigate('ChartOrder') },
    entry.kept && { icon: 'refresh', label: t('summary:sport.title'), onPress: () => onOpen('sport') },
    RECORD_SPORTS.includes(entry.sport) && {
      icon: 'medal',
      label: leftOut ? t('summary:menu.putBack') : t('summary:menu.leaveOut'),
      onPress: () => setLeftOut(id, !leftOut),
    },
    { icon: 'file', label: t('common:openFile'), onPress: pickFiles },
    { icon: 'lock', label: t('data:title'), onPress: () => navigation.navigate('YourData') },
    keptCount > 0 && {
      icon: 'bin',
      label: isInHealth ? t('summary:menu.removeCopy') : t('summary:menu.remove'),
      onPress: () => onOpen('remove'),
    },
  ];

  return (
    <MenuSheet
      visible={visible}
      title={format.date(entry.start, entry.utcOffsetMin)}
      items={items}
      onClose={onClose}
    />
  );
}
