import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { nameRecordDistance } from '@/locale/words/recordNames';
import { AppText } from '@/shared/components/AppText';
import { Tappable } from '@/shared/components/controls/Tappable';
import { Icon } from '@/shared/components/Icon';
import { SectionHeading } from '@/shared/components/layout/SectionHeading';
import { amber, panels, space } from '@/shared/theme';
import { RecordCard } from './RecordCard';

/** One distance's best times, from the fastest. Its heading opens its past. */
export function DistancePodium({ sport, distanceKey, records }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const distance = nameRecordDistance(distanceKey, sport);
  return (
    <View testID={`records-${distanceKey}`} style={records.length === 0 && styles.empty}>
      {records.length === 0 ? (
        <SectionHeading title={distance} />
      ) : (
        <View role="heading" aria-level={2}>
          <Tappable
            aria-label={t('records:history.spoken', { distance })}
            style={styles.heading}
            onPress={() => navigation.navigate('RecordHistory', { sport, distanceKey })}
          >
            <AppText variant="label" style={styles.name}>
              {distance}
            </AppText>
            <View style={styles.link}>
              <AppText variant="smallStrong" color={amber.deep}>
                {t('records:history.open')}
              </AppText>
              <Icon name="right" size={14} color={amber.deep} />
            </View>
          </Tappable>
        </View>
      )}
      <RecordCard records={records} emptyText={t('records:noTime')} />
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { gap: space.sm },
  heading: {
    ...panels.headingRow,
    alignContent: 'flex-end',
    paddingBottom: space.sm,
  },
  name: { flexShrink: 1 },
  link: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
