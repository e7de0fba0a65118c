import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '@/shared/components/AppText';
import { Ring } from '@/shared/components/Ring';
import { amber, panels, space } from '@/shared/theme';
import { FileName } from './FileName';

const RING_SIZE = 48;

/** How far a job over several files is, how long it has left, and the name of the one in hand. */
export function FileProgress({ done, total, name, secondsLeft = null }) {
  const { t } = useTranslation();
  const text = total > 1 ? t('files:progress', { at: Math.min(done + 1, total), total }) : t('files:reading');
  const timeLeft =
    secondsLeft < 60
      ? t('files:almostDone')
      : t('files:minutesLeft', { count: Math.round(secondsLeft / 60) });
  return (
    <View
      accessible
      role="progressbar"
      aria-label={text}
      aria-valuetext={secondsLeft === null ? undefined : timeLeft}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={done}
      style={[panels.card, styles.row]}
    >
      {done === 0 ? (
        <ActivityIndicator aria-hidden size="large" color={amber.line} style={styles.spinner} />
      ) : (
        <Ring size={RING_SIZE} share={done / total} />
      )}
      <View style={styles.words}>
        <AppText variant="strong">{text}</AppText>
        {secondsLeft !== null && <AppText>{timeLeft}</AppText>}
        {Boolean(name) && <FileName name={name} variant="small" />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  spinner: { width: RING_SIZE, height: RING_SIZE },
  words: { flex: 1, gap: 2 },
});
