import { addHours } from 'date-fns/addHours';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { listOutlookHours } from '@/domain/score/outlook';
import { BottomSheet } from '@/shared/components/sheets/BottomSheet';
import { RoundButton } from '@/shared/components/controls/RoundButton';
import { WeatherCredit } from '@/shared/components/WeatherCredit';
import { useFormat } from '@/shared/hooks/useFormat';
import { space } from '@/shared/theme';
import { useServices } from '@/state/slice';
import { ScoreCard } from './ScoreCard';

/** Explains the score of the hour that begins at `start`. Closes once that hour has passed. */
export function HourSheet({ outlook, activity, start, onChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { weather } = useServices();
  const hours = listOutlookHours(outlook);
  const index = hours.findIndex((hour) => hour.start === start);
  if (index < 0) return <BottomSheet visible={false} />;

  const range = format.timeRange(start, addHours(start, 1).getTime());
  const day = index < outlook.today.hours.length ? 'today' : 'tomorrow';
  const stepTo = (hour) => ({ disabled: !hour, onPress: () => onChange(hour.start) });

  return (
    <BottomSheet visible title={t(`today:hourTitle.${day}`, { range })} onClose={() => onChange(null)}>
      <ScoreCard
        testID="hour-score"
        hour={hours[index]}
        activity={activity}
        label={t(`today:activity.${activity}`)}
      />
      <View style={styles.foot}>
        <View style={styles.credit}>
          <WeatherCredit weather={weather} modified />
        </View>
        <View style={styles.steps}>
          <RoundButton icon="left" label={t('today:earlierHour')} {...stepTo(hours[index - 1])} />
          <RoundButton icon="right" label={t('today:laterHour')} {...stepTo(hours[index + 1])} />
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
