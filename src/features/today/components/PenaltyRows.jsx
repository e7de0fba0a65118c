import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { LOWEST_SCORE, pointsLost, rankPenalties, TOP_SCORE } from '@/domain/score/judgeHour';
import { AppText } from '@/shared/components/AppText';
import { AccessibleGroup } from '@/shared/components/layout/AccessibleGroup';
import { useFormat } from '@/shared/hooks/useFormat';
import { amber, ink, space } from '@/shared/theme';
import { describeEvidence } from '../scoreText';

/** The penalties that cost something, the largest first, so that the score can be checked by eye. Then unknown ones. */
export function PenaltyRows({ hour }) {
  const { t } = useTranslation();
  const format = useFormat();
  const lost = pointsLost(hour.penalties);
  const shown = rankPenalties(hour.penalties).filter((penalty) => hour.penalties[penalty] !== 0);
  if (shown.length === 0) return null;

  const getName = (penalty) =>
    penalty === 'sun' && !hour.penalties.sun ? t('today:mildSun') : t(`today:penalty.${penalty}`);

  function describeRowAloud(penalty) {
    const count = hour.penalties[penalty];
    const values = { name: getName(penalty), evidence: describeEvidence(penalty, hour, 'spoken') };
    return count
      ? t('today:spokenPenalty.costs', { ...values, count })
      : t('today:spokenPenalty.unknown', values);
  }

  return (
    <View style={styles.rows}>
      {shown.map((penalty) => (
        <Fragment key={penalty}>
          <Divider bold />
          <AccessibleGroup label={describeRowAloud(penalty)} style={styles.row}>
            <AppText variant="small" style={styles.words}>
              <AppText variant="strong">{getName(penalty)}</AppText> {describeEvidence(penalty, hour, 'text')}
            </AppText>
            <AppText variant="figure" color={hour.penalties[penalty] ? amber.deep : ink.soft}>
              {format.number(-(hour.penalties[penalty] ?? NaN))}
            </AppText>
          </AccessibleGroup>
        </Fragment>
      ))}
      {hour.score !== null && TOP_SCORE - lost < LOWEST_SCORE && (
        <>
          <Divider bold />
          <AppText variant="small" style={styles.row}>
            {t('today:heldAtOne', { lost })}
          </AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { marginBottom: -space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.sm },
  words: { flex: 1 },
});
