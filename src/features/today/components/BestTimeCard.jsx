import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { listOutlookHours } from '@/domain/score/outlook';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/layout/Card';
import { amber, space } from '@/shared/theme';
import { describeWindow } from '../todayText';
import { CautionLine } from './CautionLine';

/** When to go. A window with thunder is only "the highest score": it is not offered as the best time. */
export function BestTimeCard({ outlook }) {
  const { t } = useTranslation();
  const { best, alternatives, today } = outlook;
  const stormy = best.cautions.includes('thunder');
  const hasHoles = (best.tomorrow ? listOutlookHours(outlook) : today.hours).some(
    (hour) => hour.score === null,
  );

  return (
    <Card testID="day-line" highlight={!stormy} style={styles.card}>
      <AppText variant="label" color={amber.deep} role="heading" aria-level={2}>
        {stormy ? t('today:highestScore') : t('today:bestTime')}
      </AppText>
      <AppText variant="statement">{describeWindow(best)}</AppText>
      {best.light === 'day' && !stormy && <AppText variant="small">{t('today:inDaylight')}</AppText>}
      <WindowCautions window={best} />
      {hasHoles && <AppText variant="small">{t('today:someHoursMissing')}</AppText>}
      {alternatives.map(({ kind, window }) => (
        <View key={kind} style={styles.alternative}>
          <Divider bold style={[styles.divider, !stormy && styles.onTint]} />
          <AppText variant="small">{t(`today:alternative.${kind}`)}</AppText>
          <AppText variant="strong">{describeWindow(window)}</AppText>
          <WindowCautions window={window} />
        </View>
      ))}
    </Card>
  );
}

function WindowCautions({ window }) {
  const { t } = useTranslation();
  return window.cautions.map((caution) => {
    const name = caution === 'dark' && window.light === 'mixed' ? 'partlyDark' : caution;
    return <CautionLine key={caution} caution={caution} text={t(`today:windowCaution.${name}`)} />;
  });
}

const styles = StyleSheet.create({
  card: { gap: space.xs },
  alternative: { gap: 2 },
  divider: { marginTop: space.sm, marginBottom: 10 },
  onTint: { backgroundColor: `${amber.line}40` },
});
