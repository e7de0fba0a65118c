import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RECORD_METRES } from '@/domain/records/distances';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/layout/Card';
import { Icon } from '@/shared/components/Icon';
import { SectionHeading } from '@/shared/components/layout/SectionHeading';
import { Tappable } from '@/shared/components/controls/Tappable';
import { useFormat } from '@/shared/hooks/useFormat';
import { useLayoutMetrics } from '@/shared/hooks/useLayoutMetrics';
import { amber, ground, ink, space } from '@/shared/theme';

/** One distance's best times, from the fastest. */
export function DistancePodium({ distanceKey, records, onOpen }) {
  const { t } = useTranslation();
  return (
    <View testID={`records-${distanceKey}`} style={styles.podium}>
      <SectionHeading title={t(`common:recordDistance.${distanceKey}`)} />
      {records.length === 0 ? (
        <AppText variant="small">{t('records:noTime')}</AppText>
      ) : (
        <Card style={styles.card}>
          {records.map((record) => (
            <RecordRow key={record.rank} record={record} onPress={() => onOpen(record.workoutId)} />
          ))}
        </Card>
      )}
    </View>
  );
}

function RecordRow({ record: { sport, distanceKey, rank, seconds, start, utcOffsetMin }, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { isCompact } = useLayoutMetrics();
  const isBest = rank === 1;
  const time = format.duration(seconds);
  const tempo = format.tempo(RECORD_METRES[distanceKey] / seconds, sport);
  const spoken = t('records:spoken', {
    distance: t(`common:recordDistance.${distanceKey}`),
    rank,
    time: time.spoken,
    tempo: tempo.spoken,
    date: format.dayInYear(start, utcOffsetMin),
  });

  return (
    <Tappable aria-label={spoken} style={[styles.row, !isBest && styles.divided]} onPress={onPress}>
      <View style={styles.rank}>
        {isBest ? (
          <Icon name="medal" size={20} color={amber.deep} />
        ) : (
          <AppText variant="figure" color={ink.soft}>
            {rank}
          </AppText>
        )}
      </View>
      <View style={[styles.figures, !isCompact && styles.inLine]}>
        <AppText variant={isBest ? 'bigFigure' : 'figure'}>{time.text}</AppText>
        <View style={!isCompact && styles.details}>
          <AppText variant="small">{format.date(start, utcOffsetMin)}</AppText>
          <AppText variant="smallFigure">{tempo.text}</AppText>
        </View>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  podium: { gap: space.sm },
  card: { paddingVertical: 2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: space.sm },
  divided: { borderTopWidth: 1, borderColor: ground.rule },
  rank: { minWidth: 20, alignItems: 'center' },
  figures: { flex: 1 },
  inLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  details: { alignItems: 'flex-end' },
});
