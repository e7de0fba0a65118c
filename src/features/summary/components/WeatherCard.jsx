import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/shared/components/controls/ActionButton';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/layout/Card';
import { Icon } from '@/shared/components/Icon';
import { AccessibleGroup } from '@/shared/components/layout/AccessibleGroup';
import { Spinner } from '@/shared/components/feedback/Spinner';
import { WeatherCredit } from '@/shared/components/WeatherCredit';
import { useFormat } from '@/shared/hooks/useFormat';
import { amber, ink, space } from '@/shared/theme';
import { useServices } from '@/state/slice';
import { QuietNote } from './QuietNote';

/** The weather in the hour that the workout started, or why there is none. */
export const WeatherCard = memo(function WeatherCard({ status, hours, retry }) {
  const { t } = useTranslation();
  if (!['ready', 'loading', 'unavailable'].includes(status)) {
    return <QuietNote icon="sun" text={t(`summary:weather.none.${status}`)} />;
  }
  return (
    <Card testID="weather-card" style={styles.card}>
      {status === 'ready' && <StartHour hour={hours[0]} />}
      {status === 'loading' && <Spinner />}
      {status === 'unavailable' && (
        <>
          <AppText variant="strong">{t('summary:weather.unavailable')}</AppText>
          <AppText variant="small">{t('summary:weather.willRetry')}</AppText>
          <ActionButton look="plain" label={t('common:retry')} style={styles.retry} onPress={retry} />
        </>
      )}
    </Card>
  );
});

const isKnown = Number.isFinite;

/** The hour in words, as shown ('text') or as heard ('spoken'). What the service did not give is left out. */
function wordHour({ feelsC, precipMm, uvIndex, windMs, gustMs, windFromDeg }, form, format, t) {
  const rain = precipMm > 0 && format.rain(precipMm);
  const isTrace = rain && rain.value === format.rain(0).value;
  return {
    feels: isKnown(feelsC) && t('summary:weather.feelsLike', { value: format.temperature(feelsC)[form] }),
    from: windMs > 0 && isKnown(windFromDeg) && format.compass(windFromDeg),
    details: [
      precipMm === 0 && t('summary:weather.noRain'),
      rain && (isTrace ? t('summary:weather.traceOfRain') : t('summary:weather.rain', { value: rain[form] })),
      isKnown(uvIndex) && t('summary:weather.uv', { value: format.number(uvIndex) }),
      gustMs > windMs && t('summary:weather.gusts', { value: format.wind(gustMs)[form] }),
    ].filter(Boolean),
  };
}

function StartHour({ hour }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { weather } = useServices();
  const [temperature, wind] = [format.temperature(hour.tempC), format.wind(hour.windMs)];
  const [shown, heard] = [wordHour(hour, 'text', format, t), wordHour(hour, 'spoken', format, t)];
  const heardWind = t('summary:weather.spokenWind', {
    value: wind.spoken,
    from: heard.from ? heard.from.spoken : '',
  });

  return (
    <>
      <AccessibleGroup
        label={[temperature.spoken, heard.feels, heardWind].filter(Boolean).join(', ')}
        style={styles.line}
      >
        <View style={styles.temperature}>
          <AppText variant="display">{temperature.text}</AppText>
          <AppText variant="small">{shown.feels}</AppText>
        </View>
        {isKnown(hour.windMs) && (
          <View style={styles.wind}>
            <Icon name="wind" size={20} color={amber.line} />
            <AppText variant="smallStrong">{wind.text}</AppText>
            {shown.from && (
              <AppText variant="small" color={ink.full}>
                {t('summary:weather.from', { point: shown.from.text })}
              </AppText>
            )}
          </View>
        )}
      </AccessibleGroup>
      <View style={styles.line}>
        <AccessibleGroup label={heard.details.join(', ')} style={styles.details}>
          <AppText variant="small">{shown.details.join(' · ')}</AppText>
        </AccessibleGroup>
        <WeatherCredit weather={weather} />
      </View>
    </>
  );
}

const wrappingRow = { flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%' };

const styles = StyleSheet.create({
  card: { minHeight: 88, justifyContent: 'center', gap: 2, paddingVertical: space.sm },
  line: { ...wrappingRow, alignItems: 'center', justifyContent: 'space-between', columnGap: space.sm },
  temperature: { ...wrappingRow, alignItems: 'baseline', columnGap: space.xs },
  wind: { ...wrappingRow, alignItems: 'center', columnGap: space.xs },
  retry: { alignSelf: 'flex-start' },
  details: { flexShrink: 1 },
});
