import { useTranslation } from 'react-i18next';
import { DISTANCE_KEYS } from '@/domain/records/distances';
import { RECORD_SPORTS } from '@/domain/sports';
import { EmptyView } from '@/shared/components/feedback/EmptyView';
import { ChoiceTabs } from '@/shared/components/controls/ChoiceTabs';
import { LogbookNote } from '@/shared/components/feedback/LogbookNote';
import { LogbookPending } from '@/shared/components/feedback/LogbookPending';
import { ScreenFrame } from '@/shared/components/layout/ScreenFrame';
import { ScrollingPage } from '@/shared/components/layout/ScrollingPage';
import { TitleRow } from '@/shared/components/layout/TitleRow';
import { useShowWorkout } from '@/shared/hooks/useShowWorkout';
import { useLogbook } from '@/state/workouts/logbook';
import { useSettingsSlice } from '@/state/settings/settings';
import { DistancePodium } from '../components/DistancePodium';

export function RecordsScreen() {
  const { t } = useTranslation();
  const allRecords = useLogbook((logbook) => logbook.records);
  const showWorkout = useShowWorkout();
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
        <Note />
        {records.length === 0 ? (
          <NoRecords sport={sport} />
        ) : (
          DISTANCE_KEYS.map((key) => (
            <DistancePodium
              key={key}
              distanceKey={key}
              records={records.filter((record) => record.distanceKey === key)}
              onOpen={showWorkout}
            />
          ))
        )}
      </ScrollingPage>
    </ScreenFrame>
  );
}

/** Apart, so that an import's progress redraws nothing else. */
function Note() {
  const { showsSamples, importing } = useLogbook((logbook) => logbook);
  return <LogbookNote showsSamples={showsSamples} importing={importing} />;
}

function NoRecords({ sport }) {
  const { t } = useTranslation();
  const { status, complete, error, refresh } = useLogbook((logbook) => logbook);
  if (status !== 'ready' || !complete) return <LogbookPending failed={Boolean(error)} onRetry={refresh} />;
  return <EmptyView icon="medal" title={t('records:none.title')} body={t(`records:none.${sport}`)} />;
}
