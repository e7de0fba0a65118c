import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RECORD_METRES } from '@/domain/records/distances';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/layout/Card';
import { BottomSheet } from '@/shared/components/sheets/BottomSheet';
import { Icon } from '@/shared/components/Icon';
import { Tappable } from '@/shared/components/controls/Tappable';
import { useFormat } from '@/shared/hooks/useFormat';
import { amber, space } from '@/shared/theme';

const proudestFirst = (a, b) =>
  a.rank - b.rank || RECORD_METRES[b.distanceKey] - RECORD_METRES[a.distanceKey];

/** The workout's proudest medal. It opens a sheet with all of them. */
export function MedalChip({ medals }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [isOpen, setOpen] = useState(false);

  const names = [...medals].sort(proudestFirst).map(({ distanceKey, rank }) => {
    const isNamed = distanceKey === 'half' || distanceKey === 'marathon';
    const distance = isNamed
      ? t(`summary:medal.distance.${distanceKey}`)
      : format.roundDistance(RECORD_METRES[distanceKey], 'km').text;
    return t(`summary:medal.rank${rank}`, { distance });
  });

  return (
    <>
      <Tappable
        testID="medal"
        aria-label={t('summary:medal.spoken', { count: names.length, medals: names.join(', ') })}
        style={styles.target}
        onPress={() => setOpen(true)}
      >
        <View style={styles.chip}>
          <Icon name="medal" size={16} color={amber.deep} />
          <AppText variant="smallStrong" color={amber.deep} style={styles.name}>
            {names[0]}
            {names.length > 1 && `  +${names.length - 1}`}
          </AppText>
        </View>
      </Tappable>

      <BottomSheet visible={isOpen} title={t('summary:medal.title')} onClose={() => setOpen(false)}>
        <Card style={styles.list}>
          {names.map((name) => (
            <View key={name} style={styles.medal}>
              <Icon name="medal" color={amber.deep} />
              <AppText style={styles.name}>{name}</AppText>
            </View>
          ))}
        </Card>
        <AppText variant="small">{t('summary:medal.rule')}</AppText>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 6,
    paddingHorizontal: 12,
    borderRadius: space.md,
    backgroundColor: amber.tint,
  },
  name: { flexShrink: 1 },
  list: { gap: 12 },
  medal: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
