import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { amber, space } from '../theme';

export function Spinner() {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('common:loading')} color={amber.line} style={styles.middle} />;
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, padding: space.lg },
});
