import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { ActionButton } from '@/shared/components/controls/ActionButton';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/layout/Card';
import { EmptyView } from '@/shared/components/feedback/EmptyView';
import { useFormat } from '@/shared/hooks/useFormat';
import { space } from '@/shared/theme';

/** A browser's settings cannot be opened from a page. */
const CAN_OPEN_SETTINGS = Platform.OS !== 'web';

const needsSettings = (problem) => problem === 'refused' || problem === 'off';

function describeNextStep(problem, t) {
  if (problem === 'refused' && !CAN_OPEN_SETTINGS) return t('today:allowInBrowser');
  return t(`today:problem.${problem}.next`);
}

/** Shows that Retry did try, when all else on the screen stays as it was. */
function RetryOutcome({ failedRetries, style }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (!failedRetries) return null;
  return (
    <AppText variant="small" aria-live="polite" style={style}>
      {t('today:retryFailed', { count: failedRetries.count, time: format.time(failedRetries.lastAt) })}
    </AppText>
  );
}

function RecoveryButtons({ problem, busy, onRetry, look }) {
  const { t } = useTranslation();
  const opensSettings = CAN_OPEN_SETTINGS && needsSettings(problem);
  return (
    <>
      {opensSettings && (
        <ActionButton look={look} label={t('common:openSettings')} onPress={() => openSettings()} />
      )}
      <ActionButton
        look={opensSettings ? 'plain' : look}
        label={t('common:retry')}
        disabled={busy}
        onPress={onRetry}
      />
    </>
  );
}

/** Explains why there are no scores. `ranOut` means that a stored forecast has become too old. */
export function NoForecast({ problem, ranOut, failedRetries, ...buttonProps }) {
  const { t } = useTranslation();
  const title = ranOut && problem === 'unreachable' ? t('today:ranOut') : t(`today:problem.${problem}.title`);
  return (
    <EmptyView
      icon={problem === 'unreachable' ? 'warning' : 'place'}
      title={title}
      body={describeNextStep(problem, t)}
    >
      <RecoveryButtons problem={problem} look="filled" {...buttonProps} />
      <RetryOutcome failedRetries={failedRetries} style={styles.centred} />
    </EmptyView>
  );
}

/** Warns that the scores may be for another time or place. */
export function StaleForecastNote({ problem, failedRetries, ...buttonProps }) {
  const { t } = useTranslation();
  const isOffline = problem === 'unreachable';
  return (
    <Card style={styles.note}>
      <View role="alert" style={styles.words}>
        <AppText variant="smallStrong">
          {isOffline ? t('today:lastForecast') : t(`today:problem.${problem}.title`)}
        </AppText>
        {!isOffline && <AppText variant="small">{t('today:lastPlace')}</AppText>}
        {needsSettings(problem) && <AppText variant="small">{describeNextStep(problem, t)}</AppText>}
        <RetryOutcome failedRetries={failedRetries} />
      </View>
      <RecoveryButtons problem={problem} look="plain" {...buttonProps} />
    </Card>
  );
}

const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
  note: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    paddingVertical: space.xs,
  },
  words: { flexGrow: 1, flexShrink: 1, paddingVertical: space.sm },
});
