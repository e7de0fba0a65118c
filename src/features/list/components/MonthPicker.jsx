import { group } from 'd3-array';
import { memo, useDeferredValue, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { splitMonthNumber } from '@/domain/log/calendar';
import { listShortMonthNames } from '@/locale/words/monthNames';
import { AppText } from '@/shared/components/AppText';
import { Tappable } from '@/shared/components/controls/Tappable';
import { BottomSheet } from '@/shared/components/sheets/BottomSheet';
import { useFormat } from '@/shared/hooks/useFormat';
import { useLayoutMetrics } from '@/shared/hooks/useLayoutMetrics';
import { amber, corner, ground, ink, space, TOUCH_TARGET } from '@/shared/theme';

/** These show at once, and the rest follow in slices. */
const FIRST_YEARS = 4;

/**
 * Every year with its months, so that any month is one tap away. It opens at the year of `current`.
 * @param {{current: number | null}} props A month's number; null hides the sheet
 */
export function MonthPicker({ months, current, onPick, onClose }) {
  const { t } = useTranslation();
  const scroll = useRef(null);
  return (
    <BottomSheet visible={current !== null} title={t('list:month.pick')} scrollRef={scroll} onClose={onClose}>
      <Years months={months} current={current} scroll={scroll} onPick={onPick} />
    </BottomSheet>
  );
}

const Years = memo(function Years({ months, current, scroll, onPick }) {
  const format = useFormat();
  const { room } = useLayoutMetrics();
  const shownYears = useDeferredValue(Infinity, FIRST_YEARS);
  const names = useMemo(() => listShortMonthNames(format.conventions.tag), [format]);
  const cell = { width: `${100 / (room >= 320 ? 6 : room >= 220 ? 4 : 3) - 0.01}%` };
  const years = group(
    months,
    ({ number }) => splitMonthNumber(number).year,
    ({ number }) => splitMonthNumber(number).monthIndex,
  );
  const scrollToYear = ({ nativeEvent }) =>
    scroll.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });

  return [...years].slice(0, shownYears).map(([year, byIndex]) => (
    <View key={year} onLayout={year === splitMonthNumber(current).year ? scrollToYear : undefined}>
      <AppText variant="statement" role="heading" aria-level={3} style={styles.year}>
        {year}
      </AppText>
      <View style={styles.grid}>
        {names.map((name, monthIndex) => {
          const [month] = byIndex.get(monthIndex) ?? [];
          return (
            <View key={monthIndex} style={[styles.cell, cell]}>
              {month ? (
                <MonthButton {...{ name, month, format, onPick }} isCurrent={month.number === current} />
              ) : (
                <AppText aria-hidden variant="small" style={styles.centred}>
                  {name}
                </AppText>
              )}
            </View>
          );
        })}
      </View>
    </View>
  ));
});

function MonthButton({ name, month, format, isCurrent, onPick }) {
  const [{ start, utcOffsetMin }] = month.workouts;
  return (
    <Tappable
      aria-label={format.month(start, utcOffsetMin)}
      style={[styles.button, isCurrent && styles.current]}
      onPress={() => onPick(month.number)}
    >
      <AppText variant="smallStrong" color={isCurrent ? amber.deep : ink.full} style={styles.centred}>
        {name}
      </AppText>
    </Tappable>
  );
}

const GAP = 2;

const styles = StyleSheet.create({
  year: { marginVertical: space.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -GAP },
  cell: { justifyContent: 'center', minHeight: TOUCH_TARGET + 2 * GAP, padding: GAP },
  button: {
    justifyContent: 'center',
    borderRadius: corner.control,
    borderWidth: 1,
    borderColor: ground.rule,
    backgroundColor: ground.card,
  },
  current: { backgroundColor: amber.tint, borderColor: amber.line },
  centred: { textAlign: 'center' },
});
