import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '@/locale/i18n';
import { AppText } from '@/shared/components/AppText';
import { Tappable } from '@/shared/components/controls/Tappable';
import { Icon } from '@/shared/components/Icon';
import { ground, ink, panels, space } from '@/shared/theme';
import { wordTotal } from '../totalText';

/** Room for the totals to wrap under the month, and onto a third line where text is large. */
export const getHeadingHeight = ({ textScale, isCompact }) =>
  Math.ceil((isCompact ? 52 : 36) * Math.max(1, textScale)) + 16;

/** A month with its count and total. It opens the month picker. */
export const MonthHeading = memo(function MonthHeading({ month, sportFilter, format, height, onPress }) {
  const [{ start, utcOffsetMin }] = month.workouts;
  const name = format.month(start, utcOffsetMin);
  const count = t(`list:count.${sportFilter === 'all' ? 'other' : sportFilter}`, { count: month.count });
  const total = wordTotal(month, sportFilter, format);

  return (
    <View role="heading" aria-level={2} style={styles.heading}>
      <Tappable
        testID="month-heading"
        aria-label={t('list:month.spoken', { month: name, workouts: count, total: total.spoken })}
        style={[styles.parts, { height }]}
        onPress={() => onPress(month.number)}
      >
        <View style={styles.name}>
          <AppText variant="label" style={styles.text}>
            {name}
          </AppText>
          <Icon name="down" size={14} color={ink.soft} />
        </View>
        <AppText variant="small" style={styles.text}>
          {total.size > 0 ? `${count} · ${total.text}` : count}
        </AppText>
      </Tappable>
    </View>
  );
});

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.md, backgroundColor: ground.paper },
  parts: {
    ...panels.headingRow,
    alignContent: 'flex-end',
    paddingBottom: 10,
  },
  name: { flexDirection: 'row', alignItems: 'center', gap: space.xs, maxWidth: '100%' },
  text: { flexShrink: 1 },
});
