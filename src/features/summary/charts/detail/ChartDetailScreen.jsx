import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/shared/components/controls/ActionButton';
import { EmptyView } from '@/shared/components/feedback/EmptyView';
import { ScreenFrame } from '@/shared/components/layout/ScreenFrame';
import { ScrollingPage } from '@/shared/components/layout/ScrollingPage';
import { TitleRow } from '@/shared/components/layout/TitleRow';
import { Spinner } from '@/shared/components/feedback/Spinner';
import { useWorkoutAnalysis } from '@/state/detail/useWorkoutAnalysis';
import { useEdgeSwipeOnly } from '@/features/summary/hooks/useEdgeSwipeOnly';
import { useEntry } from '@/features/summary/hooks/useEntry';
import { ChartDetail } from './ChartDetail';
import { metricName } from '../metricName';

export function ChartDetailScreen({ navigation, route }) {
  const { id, metric, selection } = route.params;
  const { t } = useTranslation();
  const sport = useEntry(id)?.sport;
  const { status, value: analysis, retry } = useWorkoutAnalysis(id);
  useEdgeSwipeOnly(navigation);

  return (
    <ScreenFrame full>
      <ScrollingPage>
        <TitleRow title={metricName(t, metric, sport)} onBack={navigation.goBack} />
        {analysis && <ChartDetail analysis={analysis} metric={metric} selection={selection} />}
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
