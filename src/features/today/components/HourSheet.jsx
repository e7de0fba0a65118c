import { addHours } from 'date-fns/addHours';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { dayNumber, listOutlookHours } from '@/domain/score/outlook';
import { BottomSheet } from '@/shared/components/sheets/BottomSheet';
import { RoundButton } from '@/shared/components/controls/RoundButton';
import { WeatherCredit } from '@/shared/components/WeatherCredit';
import { useFormat } from '@/shared/hooks/useFormat';
import { space } from '@/shared/theme';
import { useServices } from '@/state/slice';
import { formatRange } from '../outingText';
import { ScoreCard } from './ScoreCard';

/**
 * Explains an hour's score. An hour that passes while it is open stays as it was opened.
 * @param {{opened: import('@/domain/score/shapes').HourScore | null}} props
 */
export function HourSheet({ outlook, activity, now, opened, onChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { weather } = useServices();
  if (!opened) return <BottomSheet visible={false} />;

  const { start } = opened;
  const hours = listOutlookHours(outlook);
  const earlier = hours.filter((hour) => hour.start < start).at(-1);
  const later = hours.find((hour) => hour.start > start);
  const stepTo = (hour) => ({ disabled: !hour, onPress: () => onChange(hour) });

  const range = formatRange({ start, end: +addHours(start, 1) });
  const day = ['today', 'tomorrow'][dayNumber(start) - dayNumber(now)];
  const title = day
    ? t(`today:hourTitle.${day}`, { range })
    : t('today:hourTitle.past', { day: format.shortDay(start), range });

  return (
    <BottomSheet visible title={title} onClose={() => onChange(null)}>
      <ScoreCard
        testID="hour-score"
        hour={hours.find((hour) => hour.start === start) ?? opened}
        activity={activity}
        label={t(`today:activity.${activity}`)}
      />
      <View style={styles.foot}>
        <View style={styles.credit}>
          <WeatherCredit weather={weather} modified />
        </View>
        <View style={styles.steps}>
          <RoundButton icon="left" label={t('today:earlierHour')} {...stepTo(earlier)} />
          <RoundButton icon="right" label={t('today:laterHour')} {...stepTo(later)} />
        </View>
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  foot: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  credit: { flexGrow: 1, flexShrink: 1 },
  steps: { flexDirection: 'row', gap: space.sm },
});
