import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLayoutMetrics } from '@/shared/hooks/useLayoutMetrics';
import { space, TOUCH_TARGET } from '@/shared/theme';
import { AppText } from '../AppText';
import { RoundButton } from '../controls/RoundButton';

/** A screen's large title, with its children at the far end. With `onBack` it is smaller, behind a back button. */
export function TitleRow({ title, onBack, style, children }) {
  const { t } = useTranslation();
  const { isCompact } = useLayoutMetrics();
  return (
    <View style={[styles.row, (isCompact || !onBack) && styles.wrapping, style]}>
      {onBack && <RoundButton icon="left" label={t('common:back')} onPress={onBack} />}
      <AppText variant={onBack ? 'heading' : 'title'} role="heading" aria-level={1} style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: TOUCH_TARGET,
    marginBottom: space.xs,
  },
  wrapping: { flexWrap: 'wrap', marginTop: space.sm },
  title: { flexGrow: 1, flexShrink: 1 },
});
