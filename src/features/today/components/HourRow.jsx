import { memo, useCallback, useEffect, useRef } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { HOUR_MS } from '@/domain/measures';
import { TOP_SCORE } from '@/domain/score/judgeHour';
import { AppText } from '@/shared/components/AppText';
import { Tappable } from '@/shared/components/controls/Tappable';
import { Icon } from '@/shared/components/Icon';
import { Card } from '@/shared/components/layout/Card';
import { useFormat } from '@/shared/hooks/useFormat';
import { useLayoutMetrics } from '@/shared/hooks/useLayoutMetrics';
import { amber, corner, ground, ink, space, TOUCH_TARGET } from '@/shared/theme';
import { hapticTick } from '@/shared/touchFeedback';
import { describeHourAloud } from '../scoreText';
import { WEATHER_ICONS } from '../weatherIcons';

const MARGINS = 2 * (space.md + space.sm);
const ICON_SIZE = 15;
const BAR_WIDTH = 10;
const POINT_HEIGHT = 5;
/** The width of one character of an hour's label, at 100% text size. */
const LETTER_WIDTH = 7.4;

const touches = (outing, hour) => hour.start < outing?.end && hour.start + HOUR_MS > outing?.start;

/**
 * The hours as one row that scrolls. Those of the outing are amber, and are scrolled into view.
 * @param {object} props
 * @param {import('@/domain/score/shapes').HourScore[]} props.hours
 * @param {import('@/domain/score/shapes').Outing | null} props.outing
 */
export const HourRow = memo(function HourRow({ hours, outing, onOpen }) {
  const format = useFormat();
  const { width, textScale } = useLayoutMetrics();
  const labels = hours.map(({ start }) => (format.conventions.clock24 ? format.time : format.hour)(start));
  const longestLabel = Math.max(...labels.map((label) => label.length));
  const columnWidth = Math.max(TOUCH_TARGET, Math.ceil(longestLabel * LETTER_WIDTH * textScale) + space.sm);
  const hasCautions = hours.some((hour) => hour.cautions.length > 0);

  // No further than it takes, so that the hours before the outing show too. Half of the next hints at more.
  const chosen = hours.flatMap((hour, index) => (touches(outing, hour) ? [index] : []));
  const toShowEnd = (chosen.at(-1) + 1.5) * columnWidth - (width - MARGINS);
  const offset = chosen.length > 0 ? Math.max(0, Math.min(chosen[0] * columnWidth, toShowEnd)) : 0;
  const scroller = useRef(null);
  const showOuting = useCallback(() => scroller.current?.scrollTo({ x: offset, animated: false }), [offset]);
  const firstStart = hours[0].start;
  useEffect(() => {
    showOuting();
  }, [showOuting, firstStart]);

  return (
    <Card testID="hours" style={styles.card}>
      <ScrollView
        horizontal
        ref={scroller}
        // A mouse needs the bar.
        showsHorizontalScrollIndicator={Platform.OS === 'web'}
        contentContainerStyle={styles.row}
        onContentSizeChange={showOuting}
      >
        {hours.map((hour, index) => (
          <HourColumn
            key={hour.start}
            hour={hour}
            label={labels[index]}
            width={columnWidth}
            isInOuting={chosen.includes(index)}
            hasCautionRow={hasCautions}
            onOpen={onOpen}
          />
        ))}
      </ScrollView>
    </Card>
  );
});

function HourColumn({ hour, label, width, isInOuting, hasCautionRow, onOpen }) {
  const format = useFormat();
  const { score, reason, cautions, weather } = hour;
  const color = isInOuting ? amber.deep : ink.soft;
  const isStormy = cautions.includes('thunder');
  return (
    <Tappable
      aria-label={describeHourAloud(hour, isInOuting)}
      style={[styles.hour, { width }]}
      onPress={() => {
        hapticTick();
        onOpen(hour);
      }}
    >
      <View style={styles.plot}>
        <AppText variant="strong" color={isInOuting || isStormy ? color : ink.full}>
          {format.number(score)}
        </AppText>
        {score !== null && (
          <View style={[styles.bar, { height: (score + 1) * POINT_HEIGHT }, isInOuting && styles.chosen]} />
        )}
      </View>
      <View style={styles.icons}>
        {WEATHER_ICONS[reason] && <Icon name={WEATHER_ICONS[reason]} size={ICON_SIZE} color={ink.soft} />}
      </View>
      <AppText variant="small" color={ink.full}>
        {format.temperature(weather.feelsC).text}
      </AppText>
      <AppText variant={isInOuting ? 'smallStrong' : 'small'} color={color}>
        {label}
      </AppText>
      {hasCautionRow && (
        <View style={[styles.icons, isStormy && styles.stormy]}>
          {cautions.map((name) => (
            <Icon
              key={name}
              name={WEATHER_ICONS[name]}
              size={ICON_SIZE - 2}
              color={isStormy ? ground.card : ink.soft}
            />
          ))}
        </View>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  row: { paddingHorizontal: space.sm, paddingVertical: space.xs },
  hour: { alignItems: 'center', justifyContent: 'flex-end', gap: 2, paddingVertical: space.sm },
  plot: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    minHeight: (TOP_SCORE + 1) * POINT_HEIGHT + space.lg,
  },
  bar: { width: BAR_WIDTH, borderRadius: corner.round, backgroundColor: ground.handle },
  chosen: { backgroundColor: amber.line },
  icons: { flexDirection: 'row', alignItems: 'center', height: ICON_SIZE + space.xs, paddingHorizontal: 3 },
  stormy: { borderRadius: corner.round, backgroundColor: ink.full },
});
