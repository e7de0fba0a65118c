import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TOP_SCORE } from '@/domain/score/judgeHour';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/layout/Card';
import { Ring } from '@/shared/components/Ring';
import { AccessibleGroup } from '@/shared/components/layout/AccessibleGroup';
import { useFormat } from '@/shared/hooks/useFormat';
import { useLayoutMetrics } from '@/shared/hooks/useLayoutMetrics';
import { ink, space } from '@/shared/theme';
import { describeScore, describeReason } from '../scoreText';
import { CautionLine } from './CautionLine';
import { PenaltyRows } from './PenaltyRows';

/** One hour's score, with its reason, cautions and penalties. The ring is grey when there is thunder. */
export function ScoreCard({ hour, activity, label, testID }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { width, isCompact } = useLayoutMetrics();
  const { score, cautions } = hour;
  const muted = cautions.includes('thunder') ? ink.soft : undefined;
  const headline = describeScore(hour);
  const spoken = [
    score !== null && t('today:spokenHour.scored', { time: label, score }),
    headline,
    describeReason(hour, activity, 'spoken'),
  ];

  return (
    <Card testID={testID} style={styles.card}>
      <AccessibleGroup
        label={spoken.filter(Boolean).join('. ')}
        style={[styles.lead, isCompact && styles.stacked]}
      >
        <Ring size={width < 360 && !isCompact ? 96 : 108} share={score / TOP_SCORE} color={muted}>
          <AppText variant="score" color={muted}>
            {format.number(score)}
          </AppText>
        </Ring>
        <View style={isCompact ? styles.wordsBelow : styles.words}>
          <AppText variant="label">{label}</AppText>
          <AppText variant="statement">{headline}</AppText>
          <AppText variant="small">{describeReason(hour, activity, 'text')}</AppText>
        </View>
      </AccessibleGroup>
      {cautions.map((caution) => (
        <CautionLine key={caution} caution={caution} text={t(`today:advice.${caution}`)} />
      ))}
      <PenaltyRows hour={hour} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  lead: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  stacked: { flexDirection: 'column' },
  words: { flex: 1, gap: 2 },
  wordsBelow: { alignSelf: 'stretch', gap: 2 },
});
