import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { amber, ground, ink, panels, space } from '@/shared/theme';
import { FileName } from './FileName';

/** Past this many, the files that add nothing are counted and not named. */
const MOST_NAMED = 5;

function ResultRow({ isFirst, isProblem, name, title, text }) {
  return (
    <View accessible style={[styles.row, !isFirst && styles.divided]}>
      <Icon name={isProblem ? 'warning' : 'check'} color={isProblem ? amber.deep : ink.soft} />
      <View style={styles.words}>
        {name ? <FileName name={name} /> : <AppText variant="strong">{title}</AppText>}
        {text && <AppText color={ink.soft}>{text}</AppText>}
      </View>
    </View>
  );
}

/** @param {{results: import('@/state/files/importFiles').FileResult[]}} props */
export function FileResults({ results }) {
  const { t } = useTranslation();
  const added = results.reduce((sum, result) => sum + result.added, 0);
  const known = results.filter((result) => !result.problem && result.added + result.copies === 0);
  const copies = results.filter((result) => result.copies > 0);
  const rows = [
    ...(added > 0 ? [{ title: t('files:added', { count: added }) }] : []),
    ...results
      .filter((result) => result.problem)
      .map(({ name, problem }) => ({ isProblem: true, name, text: problem })),
    ...(copies.length > MOST_NAMED
      ? [{ title: t('files:severalCopies', { files: copies.length }) }]
      : copies.map(({ name }) => ({ name, text: t('files:copy') }))),
    ...(known.length > MOST_NAMED
      ? [{ title: t('files:severalOpenedBefore', { files: known.length }) }]
      : known.map(({ name }) => ({ name, text: t('files:openedBefore') }))),
  ];

  return (
    <View role="alert" style={panels.card}>
      {rows.map((row, index) => (
        <ResultRow key={index} isFirst={index === 0} {...row} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, paddingVertical: 14, marginHorizontal: space.md },
  divided: { borderTopWidth: 1, borderColor: ground.rule },
  words: { flex: 1, gap: 2 },
});
