import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { METRIC_TRAITS } from '@/domain/metrics';
import { buildReadings } from '@/domain/workout/charts/metricReadings';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/layout/Card';
import { EmptyView } from '@/shared/components/feedback/EmptyView';
import { ChoiceTabs } from '@/shared/components/controls/ChoiceTabs';
import { FigureRow } from '@/shared/components/layout/FigureRow';
import { useFormat } from '@/shared/hooks/useFormat';
import { space } from '@/shared/theme';
import { useWorkoutDetail } from '@/state/detail/useWorkoutDetail';
import { isPaceChart } from '../axes';
import { getChartedStops } from '../StopMarks';
import { ChartReader } from './ChartReader';
import { MetricChips } from './MetricChips';

function Extremes({ readings, metric, sport }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isPace = isPaceChart(metric, sport);
  const named = [
    // Rests at the pool's wall count in the average but have no pace, so no sample may be as slow as it.
    !(isPace && readings.min > readings.average * 1.02) && [
      isPace ? t('charts:detail.slowest') : t('charts:detail.min'),
      readings.min,
    ],
    [t('charts:detail.average'), readings.average],
    [isPace ? t('charts:detail.fastest') : t('charts:detail.max'), readings.max],
  ];
  const figures = named.filter(Boolean).map(([name, si]) => {
    const { value, spoken } = format.metric(metric, si, sport);
    return { label: name, value, spoken: t('charts:detail.figure', { name, value: spoken }) };
  });
  return (
    <Card style={styles.extremes}>
      <FigureRow figures={figures} />
    </Card>
  );
}

export function ChartDetail({ entry, analysis, metric, selection, onMetric }) {
  const { t } = useTranslation();
  const { detail } = useWorkoutDetail(entry);
  const [cursor, setCursor] = useState(null);
  const [axis, setAxis] = useState(analysis.track ? 'distance' : 'time');
  const terrain = useMemo(() => buildReadings(analysis, 'altitude'), [analysis]);
  const readings = useMemo(() => buildReadings(analysis, metric), [analysis, metric]);
  const choices = ['distance', 'time'].map((value) => ({ value, label: t(`charts:detail.by.${value}`) }));
  return (
    <>
      {readings ? (
        <>
          {analysis.track && (
            <ChoiceTabs label={t('charts:detail.axis')} choices={choices} value={axis} onChange={setAxis} />
          )}
          <ChartReader
            analysis={analysis}
            metric={metric}
            readings={readings}
            ground={METRIC_TRAITS[metric].isTerrain ? null : terrain}
            axis={axis}
            selection={selection}
            stops={getChartedStops(detail, metric)}
            cursor={cursor}
            onCursor={setCursor}
          />
          <Extremes readings={readings} metric={metric} sport={analysis.summary.sport} />
        </>
      ) : (
        <EmptyView
          icon="pulse"
          title={t('charts:detail.noSamples')}
          body={t('charts:detail.noSamplesBody')}
        />
      )}
      {detail && <MetricChips detail={detail} value={metric} onChange={onMetric} />}
      {readings && (
        <AppText variant="small" style={styles.hint}>
          {t('charts:detail.dragHint')}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  extremes: { paddingHorizontal: 0 },
  hint: { textAlign: 'center', marginTop: space.xs },
});
