import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/shared/components/AppText';
import { Tappable } from '@/shared/components/controls/Tappable';
import { Icon } from '@/shared/components/Icon';
import { ink, space } from '@/shared/theme';
import { useNotBackedUpCount } from '@/state/backup/useNotBackedUpCount';

/** Says how many workouts would go with the app, and leads to where a backup is saved. */
export function BackupReminder() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useNotBackedUpCount();
  if (count === 0) return null;
  return (
    <Tappable testID="backup-reminder" style={styles.line} onPress={() => navigation.navigate('YourData')}>
      <AppText variant="small" style={styles.text}>
        {t('data:backup.missing', { count })}
      </AppText>
      <Icon name="right" size={16} color={ink.soft} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  text: { flex: 1 },
});
