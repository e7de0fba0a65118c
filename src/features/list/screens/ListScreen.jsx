import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/shared/components/controls/ActionButton';
import { EmptyView } from '@/shared/components/feedback/EmptyView';
import { LogbookPending } from '@/shared/components/feedback/LogbookPending';
import { ScreenFrame } from '@/shared/components/layout/ScreenFrame';
import { useFormat } from '@/shared/hooks/useFormat';
import { useShowWorkout } from '@/shared/hooks/useShowWorkout';
import { useLogbook } from '@/state/workouts/logbook';
import { useSettingsSlice } from '@/state/settings/settings';
import { ListHeader } from '../components/ListHeader';
import { MonthList } from '../components/MonthList';
import { filterEntries, NO_FILTERS } from '../filters';

export function ListScreen() {
  const { unitM } = useFormat();
  const entries = useLogbook((logbook) => logbook.entries);
  const showWorkout = useShowWorkout();
  const { sportFilter, distanceFilter, favouritesOnly } = useSettingsSlice((settings) => settings);

  const matching = useMemo(
    () => filterEntries(entries, { sportFilter, distanceFilter, favouritesOnly }, unitM),
    [entries, sportFilter, distanceFilter, favouritesOnly, unitM],
  );

  return (
    <ScreenFrame>
      <MonthList entries={matching} header={<ListHeader />} empty={<NothingListed />} onOpen={showWorkout} />
    </ScreenFrame>
  );
}

function NothingListed() {
  const { t } = useTranslation();
  const { status, complete, error, entries, refresh } = useLogbook((logbook) => logbook);
  const change = useSettingsSlice((settings) => settings.change);

  if (status !== 'ready' || !complete) return <LogbookPending failed={Boolean(error)} onRetry={refresh} />;
  if (entries.length === 0) return <EmptyView icon="watch" title={t('common:noWorkouts')} />;
  return (
    <EmptyView icon="list" title={t('list:noMatch')}>
      <ActionButton label={t('list:clearFilters')} onPress={() => change(NO_FILTERS)} />
    </EmptyView>
  );
}
