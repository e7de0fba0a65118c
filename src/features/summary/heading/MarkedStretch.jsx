import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/shared/components/AppText';
import { RoundButton } from '@/shared/components/controls/RoundButton';
import { useFormat } from '@/shared/hooks/useFormat';
import { ink, space } from '@/shared/theme';
import { describeMedals } from './describeMedals';

/** Says which stretch the route and the charts point out, and clears it. */
export function MarkedStretch({ entry, marked, onClear }) {
  const { t } = useTranslation();
  const format = useFormat();
  const medal = describeMedals(entry, format, t).find(
    ({ stretch }) => stretch.fromM === marked.fromM && stretch.toM === marked.toM,
  );
  const [from, to] = [marked.fromM, marked.toM].map((metres) => format.distance(metres, entry.sport));
  return (
    <View testID="marked-stretch" style={styles.row}>
      <View style={styles.key} />
      <View aria-live="polite" style={styles.words}>
        {medal && <AppText variant="smallStrong">{`${medal.name} · ${medal.time}`}</AppText>}
        <AppText variant="small">{t('summary:marked.range', { from: from.value, to: to.text })}</AppText>
      </View>
      <RoundButton bare icon="close" color={ink.soft} label={t('summary:marked.clear')} onPress={onClear} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginTop: -space.xs },
  key: { width: 20, height: 6, borderRadius: 3, backgroundColor: ink.full },
  words: { flex: 1 },
});
