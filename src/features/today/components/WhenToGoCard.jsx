import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { listOutlookHours } from '@/domain/score/outlook';
import { findSunEvents } from '@/domain/score/sunEvents';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { Card } from '@/shared/components/layout/Card';
import { useFormat } from '@/shared/hooks/useFormat';
import { amber, space } from '@/shared/theme';
import {
  describeBetterTomorrow,
  describeConditions,
  describeDayLine,
  describeNowAsBest,
  describeObstacles,
  describeOuting,
  describeStorms,
} from '../outingText';
import { CautionLine } from './CautionLine';
import { OutingPicker } from './OutingPicker';

/**
 * When to go and which way, above the day line.
 * @param {object} props
 * @param {import('@/domain/score/shapes').Outlook} props.outlook
 * @param {import('@/domain/score/shapes').OutingAdvice} props.advice
 * @param {'today' | 'tomorrow'} props.day Today falls back on tomorrow's outing, and says why
 */
export function WhenToGoCard({ outlook, advice, day, activity, place }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isToday = day === 'today';
  const outing = isToday ? advice.outing : advice.tomorrow.outing;
  const daysTried = isToday && !advice.today.outing ? ['today', 'tomorrow'] : [day];
  const obstacles = describeObstacles(advice, daysTried);
  const { storms } = outlook[outing?.tomorrow ? 'tomorrow' : day];
  const hasHeading = Boolean(outing) && outing.headingDeg !== null;

  return (
    <Card testID="when-to-go" highlight style={styles.card}>
      <View style={styles.head}>
        <AppText variant="label" color={amber.deep} role="heading" aria-level={2}>
          {t('today:go.title')}
        </AppText>
        <OutingPicker activity={activity} />
      </View>
      <View style={styles.answer}>
        <AppText variant="statement">{outing ? describeOuting(outing) : t('today:go.none')}</AppText>
        {outing && (
          <AppText>
            {describeConditions(outing, findSunEvents(outing, listOutlookHours(outlook), place))}
          </AppText>
        )}
        {obstacles && <AppText variant={outing ? 'small' : 'body'}>{obstacles}</AppText>}
        {storms.length > 0 && (
          <CautionLine caution="thunder" text={describeStorms(storms, outing?.tomorrow ?? !isToday)} />
        )}
      </View>
      {isToday && advice.nowIsBest && <Note icon="clock">{describeNowAsBest(outlook.today.hours[0])}</Note>}
      {hasHeading && (
        <Note icon="arrow" turnDeg={outing.headingDeg}>
          {t(`today:go.head.${format.compass(outing.headingDeg).point}`)}
        </Note>
      )}
      {isToday && advice.tomorrowIsBetter && (
        <Note icon="sun">{describeBetterTomorrow(advice.tomorrow.outing)}</Note>
      )}
      <View testID="day-line" style={styles.note}>
        <AppText variant="small" style={styles.words}>
          {describeDayLine(outlook, day)}
        </AppText>
      </View>
    </Card>
  );
}

function Note({ icon, turnDeg, children }) {
  return (
    <View style={styles.note}>
      <Icon name={icon} turnDeg={turnDeg} size={18} color={amber.deep} />
      <AppText style={styles.words}>{children}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: space.sm, paddingBottom: space.xs },
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  answer: { gap: 6, paddingBottom: 12 },
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderColor: `${amber.line}40`,
  },
  words: { flex: 1 },
});
