import { useTranslation } from 'react-i18next';
import { DISTANCE_KEYS } from '@/domain/records/distances';
import { RECORD_SPORTS } from '@/domain/sports';
import { EmptyView } from '@/shared/components/feedback/EmptyView';
import { ChoiceTabs } from '@/shared/components/controls/ChoiceTabs';
import { LogbookPending } from '@/shared/components/feedback/LogbookPending';
import { ScreenFrame } from '@/shared/components/layout/ScreenFrame';
import { ScrollingPage } from '@/shared/components/layout/ScrollingPage';
import { TitleRow } from '@/shared/components/layout/TitleRow';
import { useLogbook } from '@/state/workouts/logbook';
import { useSettingsSlice } from '@/state/settings/settings';
import { DistancePodium } from '../components/DistancePodium';
import { RecordsNote } from '../components/RecordsNote';

export function RecordsScreen() {
  const { t } = useTranslation();
  const allRecords = useLogbook((logbook) => logbook.records);
  // The filter is List's too, so a sport without records shows running and stays as it is.
  const sport = useSettingsSlice(({ sportFilter }) =>
    RECORD_SPORTS.includes(sportFilter) ? sportFilter : RECORD_SPORTS[0],
  );
  const changeSettings = useSettingsSlice((settings) => settings.change);
  const records = allRecords.filter((record) => record.sport === sport);

  return (
    <ScreenFrame>
      <ScrollingPage>
        <TitleRow title={t('common:tab.Records')} />
        <ChoiceTabs
          label={t('records:sport')}
          choices={RECORD_SPORTS.map((value) => ({ value, label: t(`common:sport.${value}`) }))}
          value={sport}
          onChange={(sportFilter) => changeSettings({ sportFilter })}
        />
        <RecordsNote />
        {records.length === 0 ? (
          <NoRecords sport={sport} />
        ) : (
          DISTANCE_KEYS.map((key) => (
            <DistancePodium
              key={key}
              sport={sport}
              distanceKey={key}
              records={records.filter((record) => record.distanceKey === key)}
            />
          ))
        )}
      </ScrollingPage>
    </ScreenFrame>
  );
}

function NoRecords({ sport }) {
  const { t } = useTranslation();
  const { status, complete, error, refresh } = useLogbook((logbook) => logbook);
  if (status !== 'ready' || !complete) return <LogbookPending failed={Boolean(error)} onRetry={refresh} />;
  return <EmptyView icon="medal" title={t('records:none.title')} body={t(`records:none.${sport}`)} />;
}
