import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';
import { hasScores, buildOutlook } from '@/domain/score/outlook';
import { ACTIVITIES } from '@/domain/score/shapes';
import { EmptyView } from '@/shared/components/feedback/EmptyView';
import { ChoiceTabs } from '@/shared/components/controls/ChoiceTabs';
import { ScreenFrame } from '@/shared/components/layout/ScreenFrame';
import { ScrollingPage } from '@/shared/components/layout/ScrollingPage';
import { TitleRow } from '@/shared/components/layout/TitleRow';
import { Spinner } from '@/shared/components/feedback/Spinner';
import { WeatherCredit } from '@/shared/components/WeatherCredit';
import { useFormat } from '@/shared/hooks/useFormat';
import { amber } from '@/shared/theme';
import { useSettingsSlice } from '@/state/settings/settings';
import { useServices } from '@/state/slice';
import { NoForecast, StaleForecastNote } from '../components/ForecastErrors';
import { HourSheet } from '../components/HourSheet';
import { HoursAhead } from '../components/HoursAhead';
import { ScoreCard } from '../components/ScoreCard';
import { UpdatedStamp } from '../components/UpdatedStamp';
import { useFreshForecast } from '../hooks/useFreshForecast';
import { useCurrentMinute } from '../hooks/useCurrentMinute';

export function TodayScreen() {
  const { weather } = useServices();
  return <ScreenFrame>{weather.kind === 'none' ? <NoWeatherService /> : <ForecastPage />}</ScreenFrame>;
}

function NoWeatherService() {
  const { t } = useTranslation();
  return (
    <ScrollingPage>
      <TitleRow title={t('common:tab.Today')} />
      <EmptyView icon="sun" title={t('today:noService.title')} body={t('today:noService.body')} />
    </ScrollingPage>
  );
}

function ForecastPage() {
  const { t } = useTranslation();
  const { weather } = useServices();
  // Re-renders the whole page when a unit changes, since its sentences contain figures.
  useFormat();
  const now = useCurrentMinute();
  const { forecast, refreshing, problem, failedRetries, refresh } = useFreshForecast(now);
  const activity = useSettingsSlice((settings) => settings.todayActivity);
  const changeSettings = useSettingsSlice((settings) => settings.change);
  const [pulled, setPulled] = useState(false);
  const [openedHour, setOpenedHour] = useState(null);

  const outlook = useMemo(
    () => forecast && buildOutlook(forecast.hours, activity, now),
    [forecast, activity, now],
  );
  const retry = () => refresh({ byUser: true });
  const errorProps = { problem, failedRetries, busy: refreshing, onRetry: retry };

  // Sample weather says so at the top, before anyone takes its advice.
  const isSample = weather.kind === 'sample';
  const credit = <WeatherCredit weather={weather} modified />;

  function pull() {
    setPulled(true);
    retry().then(() => setPulled(false));
  }

  return (
    <ScrollingPage
      refreshControl={
        <RefreshControl refreshing={pulled} tintColor={amber.line} colors={[amber.line]} onRefresh={pull} />
      }
    >
      <TitleRow title={t('common:tab.Today')}>
        {forecast && (
          <UpdatedStamp fetchedAt={forecast.fetchedAt} now={now} refreshing={refreshing} onPress={retry}>
            {isSample && credit}
          </UpdatedStamp>
        )}
      </TitleRow>
      {outlook && hasScores(outlook) ? (
        <>
          {problem && <StaleForecastNote {...errorProps} />}
          <ChoiceTabs
            label={t('today:activities')}
            choices={ACTIVITIES.map((value) => ({ value, label: t(`today:activity.${value}`) }))}
            value={activity}
            onChange={(todayActivity) => changeSettings({ todayActivity })}
          />
          <ScoreCard
            testID="score-now"
            hour={outlook.today.hours[0]}
            activity={activity}
            label={t('today:now')}
          />
          <HoursAhead
            outlook={outlook}
            activity={activity}
            now={now}
            place={forecast.place}
            onOpenHour={setOpenedHour}
          />
          {!isSample && credit}
        </>
      ) : problem && !refreshing ? (
        <NoForecast ranOut={Boolean(forecast)} {...errorProps} />
      ) : (
        <Spinner />
      )}
      <HourSheet
        outlook={outlook}
        activity={activity}
        now={now}
        opened={openedHour}
        onChange={setOpenedHour}
      />
    </ScrollingPage>
  );
}
