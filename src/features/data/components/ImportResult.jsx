import { groups } from 'd3-array';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { amber, ground, ink, panels, space } from '@/shared/theme';
import { describeFileError, getReason } from '@/state/files/describeFileError';
import { describeError } from '@/state/notices';
import { FileName } from './FileName';

/** Past this many, the files that share a reason are counted and not named. */
const MOST_NAMED = 3;

function ResultRow({ isFirst, isProblem, children }) {
  return (
    <View accessible style={[styles.row, !isFirst && styles.divided]}>
      <Icon name={isProblem ? 'warning' : 'check'} color={isProblem ? amber.deep : ink.soft} />
      <View style={styles.words}>{children}</View>
    </View>
  );
}

function Reason({ reason, files }) {
  const { t } = useTranslation();
  if (files.length === 1) {
    return (
      <>
        <FileName name={files[0].name} />
        <AppText color={ink.soft}>{describeFileError(files[0])}</AppText>
      </>
    );
  }
  const unnamed = files.length - MOST_NAMED;
  return (
    <>
      <AppText>{t(`files:refusals.${reason}`, { files: files.length })}</AppText>
      {files.slice(0, MOST_NAMED).map(({ name }, index) => (
        <FileName key={index} name={name} variant="small" />
      ))}
      {unnamed > 0 && <AppText variant="small">{t('files:more', { count: unnamed })}</AppText>}
    </>
  );
}

/** @param {{result: import('@/state/files/import/importResult').ImportResult}} props */
export function ImportResult({ result }) {
  const { t } = useTranslation();
  const { added, plans, known, copies, passedOver, skipped, wasStopped, error } = result;
  const line = (text, variant) => ({ content: <AppText variant={variant}>{text}</AppText> });
  const rows = [
    error && { isProblem: true, ...line(describeError(error), 'strong') },
    added > 0 && line(t('files:added', { count: added }), 'strong'),
    plans > 0 && line(t('files:plansRestored', { count: plans }), 'strong'),
    known > 0 && line(t('files:known', { count: known })),
    copies > 0 && line(t('files:copies', { count: copies })),
    passedOver > 0 && line(t('files:passedOver', { count: passedOver })),
    ...groups(skipped, getReason).map(([reason, files]) => ({
      isProblem: true,
      content: <Reason reason={reason} files={files} />,
    })),
  ].filter(Boolean);

  return (
    <View role="alert" style={styles.result}>
      {rows.length > 0 && (
        <View style={panels.card}>
          {rows.map(({ isProblem, content }, index) => (
            <ResultRow key={index} isFirst={index === 0} isProblem={isProblem}>
              {content}
            </ResultRow>
          ))}
        </View>
      )}
      {(wasStopped || Boolean(error)) && <AppText>{t('files:resume')}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  result: { gap: space.sm },
  row: { flexDirection: 'row', gap: 12, paddingVertical: 14, marginHorizontal: space.md },
  divided: { borderTopWidth: 1, borderColor: ground.rule },
  words: { flex: 1, gap: 2 },
});
