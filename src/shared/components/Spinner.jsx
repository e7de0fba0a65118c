import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { amber, space } from '../theme';

export function Spinner() {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('common:loading')} color={amber.line} style={styles.middle} />;
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, padding: space.lg },
});
