import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '@/locale/i18n';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { Tappable } from '@/shared/components/Tappable';
import { amber, corner, ground, space } from '@/shared/theme';

/** Two lines of text, or four where they are stacked, and the room around them. */
export const rowHeight = ({ textScale, isCompact }) =>
  Math.ceil((isCompact ? 72 : 40) * Math.max(1, textScale)) + 22;

/** It takes `format` and uses no hook, since a fling mounts hundreds. */
export const WorkoutRow = memo(function WorkoutRow({
  entry,
  format,
  height,
  stacked,
  isFirst,
  isLast,
  onOpen,
}) {
  const { sport, start, utcOffsetMin, distanceM, activeSeconds, favourite } = entry;
  const hasMedal = entry.medals.length > 0;
  const name = t(`common:workout.${sport}`);
  const duration = format.duration(activeSeconds);
  const [lead, ...details] = distanceM
    ? [format.distance(distanceM, sport), duration, format.tempo(distanceM / activeSeconds, sport)]
    : [duration];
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

  return (
    <Tappable
      testID="workout-row"
      aria-label={spoken.filter(Boolean).join(', ')}
      style={[
        styles.row,
        stacked && styles.stacked,
        isFirst && styles.first,
        isLast && styles.last,
        { height },
      ]}
      onPress={() => onOpen(entry.id)}
    >
      <View>
        <View style={styles.marked}>
          <AppText variant="strong">{name}</AppText>
          {!stacked && marks}
        </View>
        <AppText variant="small">{format.shortDay(start, utcOffsetMin)}</AppText>
      </View>
      <View style={!stacked && styles.figures}>
        <View style={styles.marked}>
          <AppText variant="figure">{lead.text}</AppText>
          {stacked && marks}
        </View>
        {details.length > 0 && (
          <AppText variant="smallFigure">{details.map((figure) => figure.text).join(' · ')}</AppText>
        )}
      </View>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginHorizontal: space.md,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: ground.rule,
    backgroundColor: ground.card,
  },
  stacked: { flexDirection: 'column', alignItems: 'flex-start', justifyContent: 'center' },
  first: { borderTopLeftRadius: corner.card, borderTopRightRadius: corner.card },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: corner.card, borderBottomRightRadius: corner.card },
  marked: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  figures: { alignItems: 'flex-end', gap: 2 },
});
