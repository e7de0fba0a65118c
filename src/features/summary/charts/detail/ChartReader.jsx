import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { clamp } from '@/domain/measures';
import { detailLine } from '@/domain/workout/charts/chartLines';
import { interpolateAt } from '@/domain/workout/columns';
import { readCursor } from '@/domain/workout/charts/metricReadings';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/layout/Card';
import { useFormat } from '@/shared/hooks/useFormat';
import { useLayoutMetrics } from '@/shared/hooks/useLayoutMetrics';
import { ink, space } from '@/shared/theme';
import { getChartRange } from '../axes';
import { ChartScrubber } from './ChartScrubber';
import { layOutPlot } from '../layOutPlot';
import { metricName } from '../metricName';
import { StopKey, StopMarks } from '../StopMarks';
import { usePlotSize } from '../usePlotSize';

/** The selection on either axis. */
function getSelectedBand(selection, track, axis) {
  if (!selection || !track) return null;
  const band = [selection.fromM, selection.toM];
  return axis === 'distance' ? band : Array.from(interpolateAt(track.distanceM, track.activeS, band));
}

/**
 * The full chart, under the value at the cursor; until there is a cursor, that is the average.
 * @param {{cursor: import('@/domain/workout/charts/metricReadings').Cursor | null}} props
 */
export function ChartReader({
  analysis,
  metric,
  readings,
  ground,
  axis,
  selection,
  stops,
  cursor,
  onCursor,
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const { width, textScale } = usePlotSize();
  const height = clamp(useWindowDimensions().height * 0.36, 220, 440);
  // The line under the value must not wrap, or the chart would jump under the finger.
  const { isCompact } = useLayoutMetrics();
  const { sport } = analysis.summary;

  const range = useMemo(() => getChartRange(readings.values, metric, sport), [readings, metric, sport]);
  const plot = useMemo(() => {
    const lines = { line: detailLine(readings, axis), ground: ground && detailLine(ground, axis) };
    return layOutPlot({ ...lines, range, metric, sport, format, width, height, textScale });
  }, [readings, ground, range, axis, metric, sport, format, width, height, textScale]);

  const reading = cursor && readCursor(readings, cursor, axis);
  const value = format.metric(metric, reading ? reading.value : readings.average, sport);
  const time = format.duration(reading?.time);
  const distance = readings.distance && format.distance(reading?.distance, sport);
  const place = { value: value.spoken, time: time.spoken, distance: distance?.spoken };
  const spokenPlace = distance ? t('charts:detail.atPlace', place) : t('charts:detail.atTime', place);
  const spokenAverage = t('charts:detail.figure', { name: t('charts:detail.average'), value: value.spoken });

  return (
    <Card style={styles.card}>
      <View aria-hidden testID="chart-reading">
        <AppText variant="display">
          {value.value} <AppText color={ink.soft}>{value.unit}</AppText>
        </AppText>
        <AppText variant={isCompact ? 'smallFigure' : reading ? 'figure' : 'body'} color={ink.soft}>
          {reading ? [distance?.text, time.text].filter(Boolean).join(' · ') : t('charts:detail.average')}
        </AppText>
      </View>
      <ChartScrubber
        plot={plot}
        band={getSelectedBand(selection, analysis.track, axis)}
        reading={reading}
        share={reading?.share ?? null}
        onMove={(share) => onCursor({ axis, share })}
        label={t('charts:detail.spoken', { metric: metricName(t, metric, sport) })}
        valueText={reading ? spokenPlace : spokenAverage}
      >
        <StopMarks stops={stops} plot={plot} axis={axis} />
      </ChartScrubber>
      <StopKey stops={stops} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
});
