import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/shared/components/controls/ActionButton';
import { useLogbook } from '@/state/workouts/logbook';
import { ChartList } from '../charts/ChartList';
import { RouteCard } from '../route/RouteCard';
import { SplitSection } from '../splits/SplitSection';
import { QuietNote } from './QuietNote';

/** The route, the splits and the charts, which all point out the one split that is open. */
export const WorkoutSections = memo(function WorkoutSections({
  entry,
  detail,
  hours,
  weather,
  marked,
  routeNeedsConsent,
  onScrollTo,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestRoute = useLogbook((logbook) => logbook.requestRoute);
  const [opened, setOpened] = useState(null);
  const selection = useMemo(
    () => (opened && opened.fromM !== null ? { fromM: opened.fromM, toM: opened.toM } : (marked ?? null)),
    [opened, marked],
  );
  // The charts lie below the fold, so they follow once the rest is on screen.
  const showsCharts = useDeferredValue(true, false);
  const chartSelection = useDeferredValue(selection);

  const { id } = entry;
  const openChart = useCallback(
    (metric) => navigation.navigate('ChartDetail', { id, metric, selection: chartSelection }),
    [navigation, id, chartSelection],
  );
  const windFromDeg = hours?.[0].windMs > 0 ? hours[0].windFromDeg : null;
  const hasOnlyTotals =
    !detail.profile && !detail.route && !detail.laps.length && !Object.keys(detail.overviews).length;

  return (
    <>
      {routeNeedsConsent && (
        <QuietNote icon="place" text={t('summary:note.routeConsent')}>
          <ActionButton look="plain" label={t('summary:note.showRoute')} onPress={() => requestRoute(id)} />
        </QuietNote>
      )}
      {hasOnlyTotals && !routeNeedsConsent && <QuietNote icon="pulse" text={t('summary:note.totalsOnly')} />}
      <RouteCard
        weather={weather}
        hours={hours}
        detail={detail}
        selection={selection}
        windFromDeg={windFromDeg}
        onOpen={() => navigation.navigate('Route', { id, selection, windFromDeg })}
      />
      <SplitSection
        entry={entry}
        detail={detail}
        hours={hours}
        opened={opened}
        onOpen={setOpened}
        onScrollTo={onScrollTo}
      />
      {showsCharts && (
        <ChartList entry={entry} detail={detail} selection={chartSelection} onOpen={openChart} />
      )}
    </>
  );
});
