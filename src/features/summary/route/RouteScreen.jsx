import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { unpackRouteLine, traceRoute } from '@/domain/workout/detail/routeLine';
import { ActionButton } from '@/shared/components/controls/ActionButton';
import { EmptyView } from '@/shared/components/feedback/EmptyView';
import { ScreenFrame } from '@/shared/components/layout/ScreenFrame';
import { AccessibleGroup } from '@/shared/components/layout/AccessibleGroup';
import { TitleRow } from '@/shared/components/layout/TitleRow';
import { Spinner } from '@/shared/components/feedback/Spinner';
import { useFormat } from '@/shared/hooks/useFormat';
import { ground, panels, space } from '@/shared/theme';
import { useWorkoutAnalysis } from '@/state/detail/useWorkoutAnalysis';
import { useWorkoutDetail } from '@/state/detail/useWorkoutDetail';
import { useWorkoutWeather } from '@/state/detail/useWorkoutWeather';
import { useEdgeSwipeOnly } from '../hooks/useEdgeSwipeOnly';
import { useEntry } from '../hooks/useEntry';
import { RouteLegend } from './RouteLegend';
import { RouteView, spokenRoute } from './RouteView';
import { useRouteWind } from './useRouteWind';

const FINE_STEPS = 3000;

function NoRoute() {
  const { t } = useTranslation();
  return <EmptyView icon="place" title={t('charts:route.none')} />;
}

/** The page's own line shows at once, and the finer one from the source replaces it if that can be read. */
function WholeRoute({ entry, selection }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { status, detail, retry } = useWorkoutDetail(entry);
  const wind = useRouteWind(detail, useWorkoutWeather(entry, detail).hours);
  const { value: analysis } = useWorkoutAnalysis(entry.id);
  const fineLine = useMemo(() => analysis?.path && traceRoute(analysis, FINE_STEPS), [analysis]);
  const [size, setSize] = useState(null);

  if (status === 'loading') return <Spinner />;
  if (status === 'failed') {
    return (
      <EmptyView icon="warning" title={t('charts:unread.title')} body={t('charts:unread.body')}>
        <ActionButton label={t('common:retry')} onPress={retry} />
      </EmptyView>
    );
  }
  if (!detail.route) return <NoRoute />;
  return (
    <>
      <AccessibleGroup label={spokenRoute(t, format, detail, wind.fromDeg)} style={styles.card}>
        <View
          testID="route-frame"
          style={StyleSheet.absoluteFill}
          onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
        >
          {size?.width > 0 && (
            <RouteView
              interactive
              line={fineLine ?? unpackRouteLine(detail)}
              hasTrack={detail.profile !== null}
              selection={selection}
              wind={wind}
              width={size.width}
              height={size.height}
            />
          )}
        </View>
      </AccessibleGroup>
      <RouteLegend selection={selection} windFromDeg={wind.fromDeg} sport={detail.sport} />
    </>
  );
}

export function RouteScreen({ navigation, route }) {
  const { id, selection } = route.params;
  const { t } = useTranslation();
  const entry = useEntry(id);
  useEdgeSwipeOnly(navigation);
  return (
    <ScreenFrame full>
      <View style={styles.page}>
        <TitleRow title={t('charts:route.title')} onBack={navigation.goBack} />
        {entry ? <WholeRoute entry={entry} selection={selection} /> : <NoRoute />}
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  page: { ...panels.page, flex: 1, paddingBottom: space.md },
  card: { ...panels.card, flex: 1, backgroundColor: ground.sunken, overflow: 'hidden' },
});
