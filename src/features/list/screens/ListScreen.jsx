import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/shared/components/controls/ActionButton';
import { EmptyView } from '@/shared/components/feedback/EmptyView';
import { LogbookPending } from '@/shared/components/feedback/LogbookPending';
import { ScreenFrame } from '@/shared/components/layout/ScreenFrame';
import { useFormat } from '@/shared/hooks/useFormat';
import { useShowWorkout } from '@/shared/hooks/useShowWorkout';
import { useSettingsSlice } from '@/state/settings/settings';
import { useLogbook } from '@/state/workouts/logbook';
import { useLogScan } from '@/state/workouts/useLogScan';
import { ListHeader } from '../components/ListHeader';
import { MonthList } from '../components/MonthList';
import { NO_FILTERS } from '../filters';
import { createListingScan } from '../listing';

export function ListScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const showWorkout = useShowWorkout();
  const { sportFilter, distanceFilter, favouritesOnly, change } = useSettingsSlice((settings) => settings);
  /** Null while the search field is closed. */
  const [query, setQuery] = useState(null);

  const listing = useLogScan(
    useCallback(
      () => createListingScan({ sportFilter, distanceFilter, favouritesOnly }, query ?? '', format, t),
      [sportFilter, distanceFilter, favouritesOnly, query, format, t],
    ),
  );

  function clearFilters() {
    setQuery(null);
    change(NO_FILTERS);
  }

  return (
    <ScreenFrame>
      <MonthList
        listing={listing}
        header={<ListHeader listing={listing} query={query} onSearch={setQuery} />}
        empty={
          listing?.hiddenCount > 0 ? (
            <EmptyView
              icon={query ? 'search' : 'list'}
              title={t(query ? 'list:search.noMatch' : 'list:noMatch')}
            >
              <ActionButton
                label={t(query ? 'list:search.showAll' : 'list:clearFilters')}
                onPress={clearFilters}
              />
            </EmptyView>
          ) : (
            <NoWorkoutsYet />
          )
        }
        onOpen={showWorkout}
      />
    </ScreenFrame>
  );
}

function NoWorkoutsYet() {
  const { t } = useTranslation();
  const { status, complete, error, entries, refresh } = useLogbook((logbook) => logbook);
  if (status !== 'ready' || !complete) return <LogbookPending failed={Boolean(error)} onRetry={refresh} />;
  return entries.length === 0 && <EmptyView icon="watch" title={t('common:noWorkouts')} />;
}
