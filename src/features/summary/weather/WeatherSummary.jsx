import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/shared/components/AppText';
import { ActionButton } from '@/shared/components/controls/ActionButton';
import { Spinner } from '@/shared/components/feedback/Spinner';
import { AccessibleGroup } from '@/shared/components/layout/AccessibleGroup';
import { useFormat } from '@/shared/hooks/useFormat';
import { ink, space } from '@/shared/theme';
import { describeWeather } from './describeWeather';

/** Whether there is weather, or may be. Otherwise the status is the reason why there is none. */
export const expectsWeather = ({ status }) => ['ready', 'loading', 'unavailable'].includes(status);

/** The head of a card: the weather in the hour that the workout started. It is as tall while that loads. */
export function WeatherSummary({ weather: { status, hours, retry } }) {
  const { t } = useTranslation();
  return (
    <View style={styles.head}>
      {status === 'ready' && <StartHour hour={hours[0]} />}
      {status === 'loading' && (
        <View style={styles.spinner}>
          <Spinner />
        </View>
      )}
      {status === 'unavailable' && (
        <View style={styles.line}>
          <View style={styles.failure}>
            <AppText variant="strong">{t('summary:weather.unavailable')}</AppText>
            <AppText variant="small">{t('summary:weather.willRetry')}</AppText>
          </View>
          <ActionButton look="plain" label={t('common:retry')} onPress={retry} />
        </View>
      )}
    </View>
  );
}

function StartHour({ hour }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [shown, heard] = ['text', 'spoken'].map((form) => describeWeather(hour, form, format, t));
  const label = [heard.temperature, heard.feels, heard.wind, ...heard.windDetails, ...heard.sky];

  return (
    <AccessibleGroup label={label.filter(Boolean).join(', ')}>
      <View style={[styles.line, styles.onBaseline]}>
        <View style={styles.temperature}>
          <AppText variant="pageTitle">{shown.temperature}</AppText>
          <AppText color={ink.soft}>{shown.feels}</AppText>
        </View>
        <AppText variant="strong">{shown.wind}</AppText>
      </View>
      <View style={styles.line}>
        <AppText variant="small">{shown.sky.join(' · ')}</AppText>
        <AppText variant="small">{shown.windDetails.join(' · ')}</AppText>
      </View>
    </AccessibleGroup>
  );
}

const wrappingRow = { flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%' };

const styles = StyleSheet.create({
  head: { minHeight: 68, justifyContent: 'center', paddingVertical: space.sm, paddingHorizontal: space.md },
  line: { ...wrappingRow, alignItems: 'center', justifyContent: 'space-between', columnGap: space.sm },
  onBaseline: { alignItems: 'baseline' },
  temperature: { ...wrappingRow, alignItems: 'baseline', columnGap: 6 },
  failure: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
  spinner: { marginVertical: -space.sm },
});
