import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getRecordStretch, RECORD_METRES } from '@/domain/records/distances';
import { nameRecordDistance } from '@/locale/words/recordNames';
import { AppText } from '@/shared/components/AppText';
import { Tappable } from '@/shared/components/controls/Tappable';
import { Icon } from '@/shared/components/Icon';
import { useFormat } from '@/shared/hooks/useFormat';
import { useLayoutMetrics } from '@/shared/hooks/useLayoutMetrics';
import { useShowWorkout } from '@/shared/hooks/useShowWorkout';
import { amber, ground, ink, space } from '@/shared/theme';

/**
 * A time with its date and pace. It opens its workout, with that stretch marked.
 * @param {{record: import('@/domain/records/recordHistory').Best & {rank?: number, gainS?: number | null},
 *   isFirst: boolean}} props The first of a card is larger
 */
export function RecordRow({ record, isFirst }) {
  const { sport, distanceKey, rank, gainS, seconds, workoutId, start, utcOffsetMin } = record;
  const { t } = useTranslation();
  const format = useFormat();
  const showWorkout = useShowWorkout();
  const { isCompact } = useLayoutMetrics();
  const time = format.duration(seconds);
  const tempo = format.tempo(RECORD_METRES[distanceKey] / seconds, sport);
  const wordGain = (form) => gainS > 0 && t('records:history.gain', { time: format.timeSpan(gainS)[form] });
  const figures = { time: time.spoken, tempo: tempo.spoken, date: format.dayInYear(start, utcOffsetMin) };
  const spoken = rank
    ? t('records:spoken', { ...figures, distance: nameRecordDistance(distanceKey, sport), rank })
    : [...Object.values(figures), wordGain('spoken')].filter(Boolean).join(', ');

  return (
    <Tappable
      testID="record-row"
      aria-label={spoken}
      style={[styles.row, !isFirst && styles.divided]}
      onPress={() => showWorkout(workoutId, getRecordStretch(record))}
    >
      {rank && <Rank rank={rank} />}
      <View style={[styles.figures, !isCompact && styles.inLine]}>
        <View style={styles.time}>
          <AppText variant={isFirst ? 'bigFigure' : 'figure'}>{time.text}</AppText>
          {gainS > 0 && <AppText variant="small">{wordGain('text')}</AppText>}
        </View>
        <View style={!isCompact && styles.details}>
          <AppText variant="small">{format.date(start, utcOffsetMin)}</AppText>
          <AppText variant="small">{tempo.text}</AppText>
        </View>
      </View>
    </Tappable>
  );
}

function Rank({ rank }) {
  return (
    <View style={styles.rank}>
      {rank === 1 ? (
        <Icon name="medal" size={20} color={amber.deep} />
      ) : (
        <AppText variant="figure" color={ink.soft}>
          {rank}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: space.sm },
  divided: { borderTopWidth: 1, borderColor: ground.rule },
  rank: { minWidth: 20, alignItems: 'center' },
  figures: { flex: 1 },
  inLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.sm },
  time: { flexShrink: 1 },
  details: { alignItems: 'flex-end' },
});
