import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { amber, space } from '@/shared/theme';

/**
 * The platform's spinner. On the web Paper's re-renders on every frame, which restarts the render of the lazy
 * screen that it stands in for: on a slow device that screen never appears.
 */
export function Spinner() {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('common:loading')} color={amber.line} style={styles.middle} />;
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, padding: space.lg },
});
