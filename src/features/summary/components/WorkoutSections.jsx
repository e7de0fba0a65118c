import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { findIntervals } from '@/domain/workout/story/intervals';
import { ActionButton } from '@/shared/components/controls/ActionButton';
import { Deferred } from '@/shared/components/layout/Deferred';
import { useLogbook } from '@/state/workouts/logbook';
import { ChartList } from '../charts/ChartList';
import { RepsCard } from '../intervals/RepsCard';
import { RouteCard } from '../route/RouteCard';
import { SplitSection } from '../splits/SplitSection';
import { useSplitTable } from '../splits/splitTables';
import { HeatNote } from '../story/HeatNote';
import { StoryCard } from '../story/StoryCard';
import { QuietNote } from './QuietNote';

/** The story, the reps, the route, the splits and the charts, which all point out the one stretch that is picked. */
export const WorkoutSections = memo(function WorkoutSections({
  entry,
  detail,
  weather,
  marked,
  routeNeedsConsent,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestRoute = useLogbook((logbook) => logbook.requestRoute);
  const { hours } = weather;
  const splits = useSplitTable(detail, hours);
  const intervals = findIntervals(detail);
  // A stretch that is marked from elsewhere takes the place of what was picked before it.
  const [latest, setLatest] = useState(null);
  const picked = latest && (!marked || latest.marked === marked) ? latest.picked : null;
  const pick = useCallback((next) => setLatest({ picked: next, marked }), [marked]);
  const selection = picked?.place ?? marked ?? null;
  const chartSelection = useDeferredValue(selection);

  const { id } = entry;
  const openChart = useCallback(
    (metric) => navigation.navigate('ChartDetail', { id, metric, selection: chartSelection }),
    [navigation, id, chartSelection],
  );
  const hasOnlyTotals =
    !detail.profile && !detail.route && !detail.laps.length && !Object.keys(detail.overviews).length;

  return (
    <>
      <StoryCard entry={entry} detail={detail} hours={hours} splits={splits} picked={picked} onPick={pick} />
      {intervals && <RepsCard detail={detail} intervals={intervals} picked={picked} onPick={pick} />}
      {routeNeedsConsent && (
        <QuietNote icon="place" text={t('summary:note.routeConsent')}>
          <ActionButton look="plain" label={t('summary:note.showRoute')} onPress={() => requestRoute(id)} />
        </QuietNote>
      )}
      {hasOnlyTotals && !routeNeedsConsent && <QuietNote icon="pulse" text={t('summary:note.totalsOnly')} />}
      <RouteCard
        weather={weather}
        detail={detail}
        selection={selection}
        onOpen={() => navigation.navigate('Route', { id, selection })}
      />
      <HeatNote entry={entry} hours={hours} />
      <SplitSection
        detail={detail}
        hours={hours}
        splits={splits}
        picked={picked}
        selection={selection}
        onPick={pick}
      />
      {/* The charts lie below the fold. */}
      <Deferred
        render={() => (
          <ChartList entry={entry} detail={detail} selection={chartSelection} onOpen={openChart} />
        )}
      />
    </>
  );
});
