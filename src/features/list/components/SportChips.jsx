import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPORTS } from '@/domain/sports';
import { ChoiceChip } from '@/shared/components/controls/ChoiceChip';
import { useLayoutMetrics } from '@/shared/hooks/useLayoutMetrics';
import { space } from '@/shared/theme';

/** The sport filter, as one row that scrolls sideways. */
export function SportChips({ value, onChange }) {
  const { t } = useTranslation();
  const { width } = useLayoutMetrics();
  const row = useRef(null);
  // A chip's tick changes its width, so this also runs when it becomes the chosen one.
  const centreChip = ({ nativeEvent: { layout } }) =>
    row.current?.scrollTo({
      x: Math.max(0, space.md + layout.x - (width - layout.width) / 2),
      animated: false,
    });

  return (
    <ScrollView
      ref={row}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      <View role="radiogroup" aria-label={t('list:sport')} style={styles.chips}>
        {['all', ...SPORTS].map((sport) => (
          <View key={sport} onLayout={(event) => sport === value && centreChip(event)}>
            <ChoiceChip
              label={sport === 'all' ? t('list:all') : t(`common:sport.${sport}`)}
              checked={sport === value}
              onPress={() => onChange(sport)}
            />
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // It reaches the screen's edges, and leaves room for a browser's focus ring.
  row: { flexGrow: 0, marginHorizontal: -space.md, marginVertical: -space.xs },
  content: { paddingHorizontal: space.md, paddingVertical: space.xs },
  chips: { flexDirection: 'row', gap: 6 },
});
