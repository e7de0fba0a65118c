import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEdgeSwipeOnly } from '@/features/summary/hooks/useEdgeSwipeOnly';
import { useEntry } from '@/features/summary/hooks/useEntry';
import { ActionButton } from '@/shared/components/controls/ActionButton';
import { EmptyView } from '@/shared/components/feedback/EmptyView';
import { Spinner } from '@/shared/components/feedback/Spinner';
import { ScreenFrame } from '@/shared/components/layout/ScreenFrame';
import { ScrollingPage } from '@/shared/components/layout/ScrollingPage';
import { TitleRow } from '@/shared/components/layout/TitleRow';
import { useWorkoutAnalysis } from '@/state/detail/useWorkoutAnalysis';
import { metricName } from '../metricName';
import { ChartDetail } from './ChartDetail';

export function ChartDetailScreen({ navigation, route }) {
  const { id, selection } = route.params;
  const { t } = useTranslation();
  const [metric, setMetric] = useState(route.params.metric);
  const entry = useEntry(id);
  const { status, value: analysis, retry } = useWorkoutAnalysis(id);
  useEdgeSwipeOnly(navigation);

  return (
    <ScreenFrame full>
      <ScrollingPage>
        <TitleRow title={metricName(t, metric, entry?.sport)} onBack={navigation.goBack} />
        {analysis && entry && (
          <ChartDetail
            entry={entry}
            analysis={analysis}
            metric={metric}
            selection={selection}
            onMetric={setMetric}
          />
        )}
        {status === 'failed' && (
          <EmptyView icon="warning" title={t('charts:unread.title')} body={t('charts:unread.body')}>
            <ActionButton label={t('common:retry')} onPress={retry} />
          </EmptyView>
        )}
        {status === 'loading' && <Spinner />}
      </ScrollingPage>
    </ScreenFrame>
  );
}
