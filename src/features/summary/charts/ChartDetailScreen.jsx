import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/shared/components/ActionButton';
import { EmptyView } from '@/shared/components/EmptyView';
import { ScreenFrame } from '@/shared/components/ScreenFrame';
import { ScrollingPage } from '@/shared/components/ScrollingPage';
import { TitleRow } from '@/shared/components/TitleRow';
import { Spinner } from '@/shared/components/Spinner';
import { useWorkoutAnalysis } from '@/state/detail/useWorkoutAnalysis';
import { useEdgeSwipeOnly } from '../hooks/useEdgeSwipeOnly';
import { useEntry } from '../hooks/useEntry';
import { ChartDetail } from './ChartDetail';
import { metricName } from './metricName';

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
