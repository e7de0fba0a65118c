import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { createRecordHistoryScan } from '@/domain/records/recordHistory';
import { nameRecordDistance } from '@/locale/words/recordNames';
import { AppText } from '@/shared/components/AppText';
import { LogbookPending } from '@/shared/components/feedback/LogbookPending';
import { ScreenFrame } from '@/shared/components/layout/ScreenFrame';
import { ScrollingPage } from '@/shared/components/layout/ScrollingPage';
import { SectionHeading } from '@/shared/components/layout/SectionHeading';
import { TitleRow } from '@/shared/components/layout/TitleRow';
import { useLogbook } from '@/state/workouts/logbook';
import { useLogScan } from '@/state/workouts/useLogScan';
import { useToday } from '@/state/workouts/useToday';
import { RecordCard } from '../components/RecordCard';
import { RecordsNote } from '../components/RecordsNote';

/** One distance's best of this year, and each time that was the record on its day. */
export function RecordHistoryScreen({ navigation, route }) {
  const { sport, distanceKey } = route.params;
  const { t } = useTranslation();
  const year = useToday().getUTCFullYear();
  const hasFailed = useLogbook((logbook) => Boolean(logbook.error) && !logbook.complete);
  const refresh = useLogbook((logbook) => logbook.refresh);
  const history = useLogScan(
    useCallback(() => createRecordHistoryScan({ sport, distanceKey, year }), [sport, distanceKey, year]),
  );

  return (
    <ScreenFrame full>
      <ScrollingPage testID="record-history">
        <TitleRow title={nameRecordDistance(distanceKey, sport)} onBack={navigation.goBack}>
          <AppText variant="small">{t(`common:sport.${sport}`)}</AppText>
        </TitleRow>
        <RecordsNote />
        {history ? (
          <>
            <SectionHeading title={t('records:history.ofYear', { year })} />
            <RecordCard
              testID="best-of-year"
              records={history.ofYear ? [history.ofYear] : []}
              emptyText={t('records:history.noneThisYear')}
            />
            <SectionHeading title={t('records:history.bests')} />
            <RecordCard testID="successive-bests" records={history.bests} emptyText={t('records:noTime')} />
          </>
        ) : (
          <LogbookPending failed={hasFailed} onRetry={refresh} />
        )}
      </ScrollingPage>
    </ScreenFrame>
  );
}
