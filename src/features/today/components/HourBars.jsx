import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/layout/Card';
import { Icon } from '@/shared/components/Icon';
import { Tappable } from '@/shared/components/controls/Tappable';
import { useFormat } from '@/shared/hooks/useFormat';
import { useLayoutMetrics } from '@/shared/hooks/useLayoutMetrics';
import { amber, ground, ink, space, TOUCH_TARGET } from '@/shared/theme';
import { hapticTick } from '@/shared/touchFeedback';
import { WEATHER_ICONS } from '../weatherIcons';
import { describeHourAloud } from '../todayText';

const MARGINS = 2 * (space.md + space.sm + 1);
const ICON_SIZE = 14;
const POINT_HEIGHT = 4;
/** The width of one character of the hour labels, at 100% text size. */
const LETTER_WIDTH = 6.7;

const isWithin = (window, hour) => hour.start >= window?.start && hour.start < window?.end;

/**
 * A bar for each hour. Each is at least 44 pt wide, so they wrap into even rows instead of
 * scrolling sideways.
 * @param {{day: import('@/domain/score/shapes').DayOutlook, onOpen: (start: number) => void}} props
 */
export const HourBars = memo(function HourBars({ day, onOpen }) {
  const format = useFormat();
  const { width, textScale } = useLayoutMetrics();
  const labels = day.hours.map((hour) => format.hour(hour.start));
  const labelWidth =
    Math.max(...labels.map((label) => label.length)) * LETTER_WIDTH * Math.min(textScale, 1.4);
  const mostColumns = Math.floor((width - MARGINS) / Math.max(TOUCH_TARGET, labelWidth + space.sm));
  const rows = Math.ceil(day.hours.length / mostColumns);
  const columns = Math.ceil(day.hours.length / rows);
  const cell = { width: `${Math.floor(10_000 / columns) / 100}%` };

  return (
    <Card testID="hours" style={styles.card}>
      {day.hours.map((hour, index) => {
        const isSafe = !hour.cautions.includes('thunder');
        const isBest = isSafe && isWithin(day.best, hour);
        return (
          <Tappable
            key={hour.start}
            aria-label={describeHourAloud(hour, isBest)}
            style={[styles.hour, cell, index < (rows - 1) * columns && styles.ruled]}
            onPress={() => {
              hapticTick();
              onOpen(hour.start);
            }}
          >
            <AppText variant="figure" color={isBest ? amber.deep : ink.full}>
              {format.number(hour.score)}
            </AppText>
            <Bar hour={hour} isBest={isBest} isBestByDay={isSafe && isWithin(day.bestInDaylight, hour)} />
            <View style={styles.reason}>
              {WEATHER_ICONS[hour.reason] && (
                <Icon name={WEATHER_ICONS[hour.reason]} size={ICON_SIZE + 2} color={ink.soft} />
              )}
            </View>
            <AppText variant="smallFigure">{labels[index]}</AppText>
          </Tappable>
        );
      })}
    </Card>
  );
});

/** As tall as the score, with the most severe caution inside. */
function Bar({ hour: { score, cautions }, isBest, isBestByDay }) {
  const stormy = cautions[0] === 'thunder';
  const height = ICON_SIZE + space.xs + ((score ?? 1) - 1) * POINT_HEIGHT;
  const look = [isBestByDay && styles.bestByDay, isBest && styles.best, score === null && styles.unknown];
  return (
    <View style={[styles.bar, { height }, look, stormy && styles.stormy]}>
      {cautions.length > 0 && (
        <Icon
          name={WEATHER_ICONS[cautions[0]]}
          size={ICON_SIZE}
          color={isBest || stormy ? ground.card : ink.soft}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: space.xs, paddingHorizontal: space.sm },
  hour: { alignItems: 'center', justifyContent: 'flex-end', gap: 2, paddingVertical: 10 },
  ruled: { borderBottomWidth: 1, borderColor: ground.rule },
  bar: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    width: 28,
    paddingBottom: 1,
    borderRadius: 7,
    borderWidth: 1,
    borderColor: 'transparent',
    backgroundColor: ground.rule,
  },
  bestByDay: { backgroundColor: amber.tint, borderColor: amber.line },
  best: { backgroundColor: amber.line },
  unknown: { backgroundColor: 'transparent', borderColor: ink.soft, borderStyle: 'dashed' },
  stormy: { backgroundColor: ink.full },
  reason: { height: ICON_SIZE + 2, marginTop: 2 },
});
