import { useTranslation } from 'react-i18next';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/layout/ListRow';
import { RowGroup } from '@/shared/components/layout/RowGroup';
import { amber } from '@/shared/theme';
import { useNotBackedUpCount } from '@/state/backup/useNotBackedUpCount';
import { useExportStore } from '@/state/files/exportFiles';
import { useImportStore } from '@/state/files/importFiles';
import { useLogbook } from '@/state/workouts/logbook';

function ActionRow({ icon, label, ...row }) {
  return (
    <ListRow left={<Icon name={icon} color={amber.deep} />} {...row}>
      <AppText>{label}</AppText>
    </ListRow>
  );
}

/** The ways in and out: files, backups, and TCX for other services. */
export function DataActions() {
  const { t } = useTranslation();
  const pickFiles = useImportStore((files) => files.pick);
  const saveBackup = useExportStore((files) => files.saveBackup);
  const exportAllKept = useExportStore((files) => files.exportAllKept);
  const hasKept = useLogbook((logbook) => logbook.hasKept);
  const count = useNotBackedUpCount();

  return (
    <RowGroup>
      <ActionRow
        icon="file"
        label={t('common:openFile')}
        description={t('data:openHint')}
        onPress={pickFiles}
      />
      <ActionRow
        icon="share"
        label={t('data:backup.save')}
        description={count > 0 ? t('data:backup.missing', { count }) : t('data:backup.saveHint')}
        onPress={saveBackup}
      />
      <ActionRow
        icon="clock"
        label={t('data:backup.restore')}
        description={t('data:backup.restoreHint')}
        onPress={pickFiles}
      />
      {hasKept && (
        <ActionRow
          icon="copy"
          label={t('data:exportKept')}
          description={t('data:exportHint')}
          onPress={exportAllKept}
        />
      )}
    </RowGroup>
  );
}
