import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/shared/components/ActionButton';
import { CentredMessage } from '@/shared/components/CentredMessage';
import { LogbookPending } from '@/shared/components/LogbookPending';
import { ScreenFrame } from '@/shared/components/ScreenFrame';
import { useFormat } from '@/shared/hooks/useFormat';
import { useLogbook } from '@/state/logbook/logbook';
import { useSettingsSlice } from '@/state/settings';
import { ListHeader } from '../components/ListHeader';
import { MonthList } from '../components/MonthList';
import { filterEntries, NO_FILTERS } from '../filters';

export function ListScreen({ navigation }) {
  const { unitM } = useFormat();
  const entries = useLogbook((logbook) => logbook.entries);
  const show = useLogbook((logbook) => logbook.show);
  const { sportFilter, distanceFilter, favouritesOnly } = useSettingsSlice((settings) => settings);

  const matching = useMemo(
    () => filterEntries(entries, { sportFilter, distanceFilter, favouritesOnly }, unitM),
    [entries, sportFilter, distanceFilter, favouritesOnly, unitM],
  );
  const open = useCallback(
    (id) => {
      show(id);
      navigation.navigate('Summary');
    },
    [show, navigation],
  );

  return (
    <ScreenFrame>
      <MonthList entries={matching} header={<ListHeader />} empty={<NothingListed />} onOpen={open} />
    </ScreenFrame>
  );
}

function NothingListed() {
  const { t } = useTranslation();
  const { status, complete, fault, entries, refresh } = useLogbook((logbook) => logbook);
  const change = useSettingsSlice((settings) => settings.change);

  if (status !== 'ready' || !complete) return <LogbookPending failed={Boolean(fault)} onRetry={refresh} />;
  if (entries.length === 0) return <CentredMessage glyph="watch" title={t('common:noWorkouts')} />;
  return (
    <CentredMessage glyph="list" title={t('list:noMatch')}>
      <ActionButton label={t('list:clearFilters')} onPress={() => change(NO_FILTERS)} />
    </CentredMessage>
  );
}
