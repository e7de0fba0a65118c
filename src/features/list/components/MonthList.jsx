import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useFormat } from '@/shared/hooks/useFormat';
import { useLayoutMetrics } from '@/shared/hooks/useLayoutMetrics';
import { ground, space } from '@/shared/theme';
import { isMonth, layOutMonths } from '../monthLines';
import { getHeadingHeight, MonthHeading } from './MonthHeading';
import { MonthPicker } from './MonthPicker';
import { getRowHeight, WorkoutRow } from './WorkoutRow';

const NO_MONTHS = [];

const getLineKey = (line) => (isMonth(line) ? `month-${line.number}` : line.id);

/**
 * Workouts under their months. Only those near the screen are mounted, a few at a time.
 * @param {{listing: import('../listing').Listing | null}} props
 */
export function MonthList({ listing, header, empty, onOpen }) {
  const format = useFormat();
  const metrics = useLayoutMetrics();
  const months = listing?.months ?? NO_MONTHS;
  const [heading, row] = [getHeadingHeight(metrics), getRowHeight(metrics)];
  const layout = useMemo(() => layOutMonths(months, { heading, row }), [months, heading, row]);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [pickedFrom, setPickedFrom] = useState(null);
  // A browser gives the focus back to the heading that opened the picker, and would scroll back to it.
  // So a jump mounts the headings anew.
  const [jumpCount, setJumpCount] = useState(0);
  const list = useRef(null);
  const pinned = useRef(null);
  useScrollToTop(list);

  const jumpToMonth = useCallback(
    (number) => {
      setPickedFrom(null);
      setJumpCount((count) => count + 1);
      list.current.scrollToOffset({ offset: headerHeight + layout.getMonthOffset(number), animated: false });
    },
    [headerHeight, layout],
  );

  const headingProps = { sportFilter: listing?.sportFilter, format, height: heading, onPress: setPickedFrom };
  const renderLine = ({ item, index }) =>
    isMonth(item) ? (
      <MonthHeading key={jumpCount} month={item} {...headingProps} />
    ) : (
      <WorkoutRow
        entry={item}
        format={format}
        height={row}
        stacked={metrics.isCompact}
        isFirst={isMonth(layout.lines[index - 1])}
        isLast={index === layout.lines.length - 1 || isMonth(layout.lines[index + 1])}
        onOpen={onOpen}
      />
    );

  function getItemLayout(_, index) {
    const { offset, length } = layout.measureLine(index);
    return { index, length, offset: headerHeight + offset };
  }

  return (
    <View style={styles.frame}>
      {/* A jump may land a fraction of a pixel short of its month. */}
      <PinnedHeading
        ref={pinned}
        findMonth={(y) => layout.findMonthAt(y + 1 - headerHeight)}
        {...headingProps}
      />
      <FlatList
        ref={list}
        testID="workout-list"
        data={layout.lines}
        keyExtractor={getLineKey}
        renderItem={renderLine}
        getItemLayout={getItemLayout}
        initialNumToRender={10}
        maxToRenderPerBatch={6}
        updateCellsBatchingPeriod={16}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => pinned.current.follow(nativeEvent.contentOffset.y)}
        ListHeaderComponent={
          <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>{header}</View>
        }
        ListEmptyComponent={<View style={styles.empty}>{empty}</View>}
        contentContainerStyle={styles.content}
      />
      <MonthPicker
        months={months}
        current={pickedFrom}
        onPick={jumpToMonth}
        onClose={() => setPickedFrom(null)}
      />
    </View>
  );
}

/**
 * The heading of the month at the top of the screen. `stickyHeaderIndices` would pile every passed heading up there
 * in a browser, where each stays a button. Scrolling re-renders this alone.
 */
function PinnedHeading({ ref, findMonth, ...heading }) {
  const [scrollY, setScrollY] = useState(0);
  useImperativeHandle(ref, () => ({ follow: setScrollY }), []);
  const month = scrollY > 0 && findMonth(scrollY);
  if (!month) return null;
  return (
    <View testID="pinned-month" style={styles.pinned}>
      <MonthHeading month={month} {...heading} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { flexGrow: 1, paddingBottom: space.xl },
  empty: { flexGrow: 1, paddingHorizontal: space.md },
  pinned: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    borderBottomWidth: 1,
    borderColor: ground.rule,
  },
});
