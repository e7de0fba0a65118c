import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { METRIC_TRAITS } from '@/domain/metrics';
import { buildOverviewLine } from '@/domain/workout/charts/chartLines';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { Tappable } from '@/shared/components/controls/Tappable';
import { useFormat } from '@/shared/hooks/useFormat';
import { ink, panels, space } from '@/shared/theme';
import { getChartRange } from './axes';
import { layOutPlot } from './layOutPlot';
import { metricName } from './metricName';
import { Plot } from './Plot';
import { getChartedStops, listStopKinds, StopKey, StopMarks } from './StopMarks';
import { usePlotSize } from './usePlotSize';

const PLOT_HEIGHT = 112;

export function ChartCard({ metric, detail, climbM, selection, onOpen }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { width, textScale } = usePlotSize();
  const { sport } = detail;

  const { plot, range } = useMemo(() => {
    const line = buildOverviewLine(detail, metric);
    const range = getChartRange(line.y, metric, sport);
    const height = PLOT_HEIGHT * Math.sqrt(textScale);
    return { range, plot: layOutPlot({ line, range, metric, sport, format, width, height, textScale }) };
  }, [detail, metric, sport, format, width, textScale]);

  const name = metricName(t, metric, sport);
  const { isTerrain } = METRIC_TRAITS[metric];
  const figure = format.metric(metric, isTerrain ? climbM : detail.overviews[metric].average, sport);
  const [low, high] = range.map((value) => format.metric(metric, value, sport).spoken);
  const spoken = isTerrain
    ? t('charts:card.spokenAltitude', { climb: figure.spoken, low, high })
    : t('charts:card.spoken', { metric: name, average: figure.spoken, low, high });

  const stops = getChartedStops(detail, metric);
  const spokenStops = listStopKinds(stops).map((kind) => t(`charts:stops.spoken.${kind}`));

  return (
    <Tappable
      testID={`chart-${metric}`}
      aria-label={[spoken, ...spokenStops].join(' ')}
      accessibilityHint={t('charts:card.hint')}
      style={styles.card}
      onPress={() => onOpen(metric)}
    >
      <View style={styles.head}>
        <AppText variant="label" style={styles.name}>
          {name}
        </AppText>
        <View style={styles.figure}>
          {isTerrain && <Icon name="arrow" size={16} color={ink.soft} turnDeg={45} />}
          <AppText variant="bigFigure">
            {figure.value}
            <AppText variant="small" style={styles.unit}>
              {' '}
              {figure.unit}
            </AppText>
          </AppText>
        </View>
      </View>
      <Plot plot={plot} band={selection && detail.profile && [selection.fromM, selection.toM]}>
        <StopMarks stops={stops} plot={plot} axis="distance" />
      </Plot>
      <StopKey stops={stops} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { ...panels.card, paddingHorizontal: space.md, paddingVertical: 12, gap: space.xs },
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  name: { flexGrow: 1, flexShrink: 1 },
  unit: { letterSpacing: 0.3 },
  figure: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
