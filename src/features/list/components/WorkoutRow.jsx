import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeIntervals } from '@/locale/words/describeIntervals';
import { t } from '@/locale/i18n';
import { nameWorkout } from '@/locale/words/nameWorkout';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/layout/ListRow';
import { amber, corner, ground, space } from '@/shared/theme';

/** Two lines of text, or up to six when stacked, plus padding. */
export const getRowHeight = ({ textScale, isCompact }) =>
  Math.ceil((isCompact ? 108 : 42) * Math.max(1, textScale)) + 22;

/** The distance, and then the intervals or else the time and pace. Without a distance, the time leads. */
function listFigures({ sport, distanceM, activeSeconds, intervals }, format) {
  const duration = format.duration(activeSeconds);
  const lead = distanceM ? format.distance(distanceM, sport) : duration;
  if (intervals) {
    const word = (form) => describeIntervals({ ...intervals, sport }, form, format, t);
    return [lead, { text: word('text'), spoken: word('spoken') }];
  }
  return distanceM ? [lead, duration, format.tempo(distanceM / activeSeconds, sport)] : [lead];
}

/** `format` is a prop, not a store subscription, because a fast scroll mounts hundreds of rows. */
export const WorkoutRow = memo(function WorkoutRow({
  entry,
  format,
  height,
  stacked,
  isFirst,
  isLast,
  onOpen,
}) {
  const { start, utcOffsetMin, favourite } = entry;
  const hasMedal = entry.medals.length > 0;
  const name = nameWorkout(entry, t);
  const [lead, ...details] = listFigures(entry, format);
  const spoken = [
    name,
    format.dayInYear(start, utcOffsetMin),
    ...[lead, ...details].map((figure) => figure.spoken),
    hasMedal && t('list:medal'),
    favourite && t('list:favourite'),
  ];
  const marks = (
    <>
      {hasMedal && <Icon name="medal" size={16} color={amber.deep} />}
      {favourite && <Icon name="star" size={15} color={amber.line} filled />}
    </>
  );
  const line = stacked ? null : styles.line;

  return (
    <ListRow
      borderless={isFirst || isLast}
      testID="workout-row"
      aria-label={spoken.filter(Boolean).join(', ')}
      style={[styles.row, isFirst && styles.first, isLast && styles.last, { height }]}
      containerStyle={styles.parts}
      onPress={() => onOpen(entry.id)}
    >
      <View style={line}>
        <View style={styles.marked}>
          <AppText variant="strong" numberOfLines={stacked ? 2 : 1} style={styles.shrinking}>
            {name}
          </AppText>
          {!stacked && marks}
        </View>
        <View style={styles.lead}>
          <AppText variant="strong" style={styles.figure}>
            {lead.text}
          </AppText>
          {stacked && marks}
        </View>
      </View>
      <View style={line}>
        <AppText variant="small" style={styles.figure}>
          {format.shortDay(start, utcOffsetMin)}
        </AppText>
        <AppText variant="small" numberOfLines={stacked ? 2 : 1} style={styles.details}>
          {details.map((figure) => figure.text).join(' · ')}
        </AppText>
      </View>
    </ListRow>
  );
});

const styles = StyleSheet.create({
  row: {
    marginHorizontal: space.md,
    paddingVertical: 0,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: ground.rule,
    backgroundColor: ground.card,
  },
  parts: { columnGap: 0 },
  first: { borderTopLeftRadius: corner.card, borderTopRightRadius: corner.card },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: corner.card, borderBottomRightRadius: corner.card },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.sm },
  marked: { flexDirection: 'row', alignItems: 'center', gap: 6, flexShrink: 1 },
  lead: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  shrinking: { flexShrink: 1 },
  figure: { flexShrink: 0, fontVariant: ['tabular-nums'] },
  details: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
