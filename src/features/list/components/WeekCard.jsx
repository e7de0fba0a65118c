import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getWeekNumber } from '@/domain/log/calendar';
import { listWeeks } from '@/domain/log/totals';
import { AppText } from '@/shared/components/AppText';
import { AccessibleGroup } from '@/shared/components/layout/AccessibleGroup';
import { useFormat } from '@/shared/hooks/useFormat';
import { amber, ground, ink, panels, space } from '@/shared/theme';
import { useToday } from '@/state/workouts/useToday';
import { wordTotal } from '../totalText';

const WEEKS = 12;
const [LOWEST_BAR, HIGHEST_BAR] = [2, 60];

/** This week and last, beside a bar for each of the last twelve. */
export const WeekCard = memo(function WeekCard({ listing }) {
  const { t } = useTranslation();
  const format = useFormat();
  const thisWeek = getWeekNumber(useToday(), format.conventions.firstWeekday);
  const weeks = listWeeks(listing.weeks, thisWeek, WEEKS).map((totals) =>
    wordTotal(totals, listing.sportFilter, format),
  );
  const [last, current] = weeks.slice(-2);
  const largest = Math.max(1, ...weeks.map(({ size }) => size));

  return (
    <AccessibleGroup
      testID="week-totals"
      label={t('list:week.spoken', { current: current.spoken, last: last.spoken })}
      style={styles.card}
    >
      <View style={styles.figures}>
        <AppText variant="label">{t('list:week.current')}</AppText>
        <View style={styles.total}>
          {current.figures.map(({ value, unit }) => (
            <View key={unit} style={styles.total}>
              <AppText variant="display">{value}</AppText>
              <AppText color={ink.soft}>{unit}</AppText>
            </View>
          ))}
        </View>
        <AppText variant="small">{t('list:week.last', { total: last.text })}</AppText>
      </View>
      <View style={styles.bars}>
        {weeks.map((week, index) => (
          <View
            key={index}
            style={[
              styles.bar,
              week === current && styles.currentBar,
              { height: Math.max(LOWEST_BAR, (HIGHEST_BAR * week.size) / largest) },
            ]}
          />
        ))}
      </View>
    </AccessibleGroup>
  );
});

const styles = StyleSheet.create({
  card: {
    ...panels.card,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: space.sm,
    padding: space.md,
    marginTop: space.xs,
  },
  figures: { flexGrow: 1, maxWidth: '100%' },
  total: { flexDirection: 'row', alignItems: 'baseline', gap: space.xs },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 3, flexGrow: 1, flexBasis: 84, maxWidth: 150 },
  bar: { flex: 1, borderRadius: 3, backgroundColor: ground.rule },
  currentBar: { backgroundColor: amber.line },
});
