import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { AppText } from '@/shared/components/AppText';
import { ActionButton } from '@/shared/components/controls/ActionButton';
import { ErrorText } from '@/shared/components/feedback/ErrorText';
import { BottomSheet } from '@/shared/components/sheets/BottomSheet';
import { useFormat } from '@/shared/hooks/useFormat';
import { space } from '@/shared/theme';
import { useExportStore } from '@/state/files/exportFiles';
import { FileProgress } from './FileProgress';

/** Packs a backup or all kept workouts, and then hands the ZIP over on a tap of its own, as browsers require. */
export function ExportFilesSheet() {
  const { t } = useTranslation();
  const format = useFormat();
  const { visible, kind, done, total, unread, packedCount, problem, shareZip, close } = useExportStore(
    (all) => all,
  );
  const isBackup = kind === 'backup';
  const isReady = packedCount > 0 || (isBackup && packedCount === 0);

  return (
    <BottomSheet
      visible={visible}
      title={isBackup ? t('data:backup.save') : t('files:export.title')}
      onClose={close}
    >
      {packedCount === null && !problem && <FileProgress done={done} total={total} />}
      {isReady && (
        <>
          <AppText role="status" style={styles.ready}>
            {isBackup ? t('data:backup.ready') : t('files:export.ready', { count: packedCount })}
          </AppText>
          <ActionButton
            testID="share-archive"
            icon="share"
            label={Platform.OS === 'web' ? t('files:export.download') : t('files:export.share')}
            onPress={shareZip}
          />
        </>
      )}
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
