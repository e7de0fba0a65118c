import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '@/locale/i18n';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/layout/ListRow';
import { amber, corner, ground, space } from '@/shared/theme';

/** Two lines of text, or four when stacked, plus padding. */
export const getRowHeight = ({ textScale, isCompact }) =>
  Math.ceil((isCompact ? 72 : 40) * Math.max(1, textScale)) + 22;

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

  const figures = (
    <View style={!stacked && styles.figures}>
      <View style={styles.marked}>
        <AppText variant="figure">{lead.text}</AppText>
        {stacked && marks}
      </View>
      {details.length > 0 && (
        <AppText variant="smallFigure">{details.map((figure) => figure.text).join(' · ')}</AppText>
      )}
    </View>
  );

  return (
    <ListRow
      borderless={isFirst || isLast}
      testID="workout-row"
      aria-label={spoken.filter(Boolean).join(', ')}
      description={format.shortDay(start, utcOffsetMin)}
      right={figures}
      style={[styles.row, isFirst && styles.first, isLast && styles.last, { height }]}
      containerStyle={stacked ? styles.stacked : styles.sideBySide}
      onPress={() => onOpen(entry.id)}
    >
      <View style={styles.marked}>
        <AppText variant="strong">{name}</AppText>
        {!stacked && marks}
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
  sideBySide: { columnGap: 0 },
  stacked: { flexDirection: 'column', alignItems: 'flex-start' },
  first: { borderTopLeftRadius: corner.card, borderTopRightRadius: corner.card },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: corner.card, borderBottomRightRadius: corner.card },
  marked: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  figures: { alignItems: 'flex-end', gap: 2 },
});
