import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { ActionButton } from '@/shared/components/controls/ActionButton';
import { AppText } from '@/shared/components/AppText';
import { BottomSheet } from '@/shared/components/sheets/BottomSheet';
import { ErrorText } from '@/shared/components/feedback/ErrorText';
import { useFormat } from '@/shared/hooks/useFormat';
import { space } from '@/shared/theme';
import { useExportStore } from '@/state/files/exportFiles';
import { FileProgress } from './FileProgress';

/** Packs all kept workouts, and then hands over each ZIP on a tap of its own, as browsers require. */
export function ExportFilesSheet() {
  const { t } = useTranslation();
  const format = useFormat();
  const { visible, done, total, unread, archives, problem, shareArchive, close } = useExportStore(
    (all) => all,
  );
  const verb = Platform.OS === 'web' ? 'download' : 'share';
  const labelOf = (index) =>
    archives.length === 1
      ? t(`files:export.${verb}`)
      : t(`files:export.${verb}Part`, { part: index + 1, parts: archives.length });

  return (
    <BottomSheet visible={visible} title={t('files:export.title')} onClose={close}>
      {!archives && <FileProgress done={done} total={total} />}
      {archives?.length > 0 && (
        <AppText role="status" style={styles.ready}>
          {t('files:export.ready', { count: total - unread.length })}
        </AppText>
      )}
      {archives?.map((archive, index) => (
        <ActionButton
          key={archive.name}
          testID="share-archive"
          icon="share"
          look={archives.length === 1 ? 'filled' : 'outlined'}
          label={labelOf(index)}
          onPress={() => shareArchive(archive)}
        />
      ))}
      <ErrorText text={problem} />
      {unread.map(({ id, start, utcOffsetMin }) => (
        <ErrorText key={id} text={t('files:export.leftOut', { date: format.date(start, utcOffsetMin) })} />
      ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  ready: { marginBottom: space.sm },
});
