import { useScrollToTop } from '@react-navigation/native';
import { memo, useMemo, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { AppText } from '@/shared/components/AppText';
import { useFormat } from '@/shared/hooks/useFormat';
import { useLayoutMetrics } from '@/shared/hooks/useLayoutMetrics';
import { space } from '@/shared/theme';
import { buildMonthLines } from '../monthLines';
import { getRowHeight, WorkoutRow } from './WorkoutRow';

const HEADING_HEIGHT = 50;

/** Workouts under their months. Only those near the screen are mounted, a few at a time. */
export function MonthList({ entries, header, empty, onOpen }) {
  const format = useFormat();
  const metrics = useLayoutMetrics();
  const row = getRowHeight(metrics);
  const lines = useMemo(() => buildMonthLines(entries, { heading: HEADING_HEIGHT, row }), [entries, row]);
  const [headerHeight, setHeaderHeight] = useState(0);
  const list = useRef(null);
  useScrollToTop(list);

  const renderLine = ({ item: { entry, isHeading, isFirst, isLast } }) =>
    isHeading ? (
      <MonthHeading entry={entry} format={format} />
    ) : (
      <WorkoutRow {...{ entry, format, isFirst, isLast, onOpen }} height={row} stacked={metrics.isCompact} />
    );

  return (
    <FlatList
      ref={list}
      testID="workout-list"
      data={lines}
      renderItem={renderLine}
      getItemLayout={(all, index) => ({
        index,
        length: all[index].length,
        offset: headerHeight + all[index].offset,
      })}
      initialNumToRender={10}
      maxToRenderPerBatch={6}
      updateCellsBatchingPeriod={16}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>{header}</View>
      }
      ListEmptyComponent={<View style={styles.empty}>{empty}</View>}
      contentContainerStyle={styles.content}
    />
  );
}

const MonthHeading = memo(function MonthHeading({ entry, format }) {
  return (
    <View style={styles.heading}>
      <AppText variant="label" role="heading" aria-level={2}>
        {format.month(entry.start, entry.utcOffsetMin)}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: space.xl },
  empty: { flexGrow: 1, paddingHorizontal: space.md },
  heading: {
    height: HEADING_HEIGHT,
    justifyContent: 'flex-end',
    paddingHorizontal: space.md,
    paddingBottom: space.sm,
  },
});
