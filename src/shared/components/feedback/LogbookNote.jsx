import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { amber, space } from '@/shared/theme';
import { AppText } from '../AppText';

/** Says that the workouts under it are samples, or not all there yet. */
export function LogbookNote({ showsSamples, importing }) {
  const { t } = useTranslation();
  if (!showsSamples && !importing) return null;
  return (
    <View style={styles.row}>
      {showsSamples && <AppText variant="small">{t('common:sampleWorkouts')}</AppText>}
      {importing && (
        <AppText testID="import-progress" variant="small" color={amber.deep}>
          {t('common:importing', { count: importing.done })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.md },
});
