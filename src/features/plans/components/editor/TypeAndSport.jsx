import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PLAN_TYPES } from '@/domain/plan/shapes';
import { PLAN_SPORTS } from '@/domain/sports';
import { ChoiceChip } from '@/shared/components/controls/ChoiceChip';
import { ChoiceTabs } from '@/shared/components/controls/ChoiceTabs';
import { space } from '@/shared/theme';

export const TypeAndSport = memo(function TypeAndSport({ type, sport, onChange }) {
  const { t } = useTranslation();
  return (
    <>
      <ChoiceTabs
        label={t('plans:editor.type')}
        choices={PLAN_TYPES.map((value) => ({ value, label: t(`plans:type.${value}`) }))}
        value={type}
        onChange={(value) => onChange({ type: value })}
      />
      <View role="radiogroup" aria-label={t('plans:editor.sport')} style={styles.chips}>
        {PLAN_SPORTS.map((each) => (
          <ChoiceChip
            key={each}
            label={t(`common:sport.${each}`)}
            checked={each === sport}
            onPress={() => onChange({ sport: each })}
          />
        ))}
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
