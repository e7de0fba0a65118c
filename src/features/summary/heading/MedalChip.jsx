import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/shared/components/AppText';
import { ListRow } from '@/shared/components/layout/ListRow';
import { RowGroup } from '@/shared/components/layout/RowGroup';
import { BottomSheet } from '@/shared/components/sheets/BottomSheet';
import { Icon } from '@/shared/components/Icon';
import { Tappable } from '@/shared/components/controls/Tappable';
import { useFormat } from '@/shared/hooks/useFormat';
import { amber, space } from '@/shared/theme';
import { describeMedals } from './describeMedals';

/** The workout's proudest medal. It opens a sheet with all of them, where a tap marks a medal's stretch. */
export function MedalChip({ entry, onMark }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [isOpen, setOpen] = useState(false);
  const described = describeMedals(entry, format, t);
  const names = described.map(({ name }) => name);

  function mark(stretch) {
    setOpen(false);
    onMark(stretch);
  }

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
        <RowGroup>
          {described.map(({ name, time, margin, spoken, stretch }) => (
            <ListRow
              key={name}
              testID="medal-row"
              aria-label={spoken}
              description={margin}
              onPress={() => mark(stretch)}
            >
              <View style={styles.medal}>
                <AppText variant="strong" style={styles.name}>
                  {name}
                </AppText>
                <AppText variant="statement">{time}</AppText>
              </View>
            </ListRow>
          ))}
        </RowGroup>
        <AppText variant="small">{t('summary:medal.hint')}</AppText>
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
  medal: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});
