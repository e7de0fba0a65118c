import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '@/shared/components/AppText';
import { Ring } from '@/shared/components/Ring';
import { amber, panels, space } from '@/shared/theme';
import { FileName } from './FileName';

const RING_SIZE = 48;

/** How far a job over several files is, and the name of the one in hand. */
export function FileProgress({ done, total, name }) {
  const { t } = useTranslation();
  const text = total > 1 ? t('files:progress', { at: Math.min(done + 1, total), total }) : t('files:reading');
  return (
    <View
      accessible
      role="progressbar"
      aria-label={text}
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
