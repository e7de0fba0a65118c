import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/shared/components/AppText';
import { Tappable } from '@/shared/components/Tappable';
import { useFormat } from '@/shared/hooks/useFormat';
import { space, TOUCH_TARGET } from '@/shared/theme';
import { usePlanWords } from '../../hooks/usePlanWords';

/** A block, which opens in its sheet. Its child is the grip, if it can move. */
export function BlockRow({ block, onEdit, children }) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = usePlanWords();
  const kind = words.kind(block.kind);
  const amount = block.measure === 'time' ? format.duration(block.amount) : words.amount(block);
  const target = words.target(block);
  return (
    <View style={styles.row}>
      <Tappable
        testID="block"
        aria-label={t('plans:block.spoken', { kind, amount: amount.spoken, target: target.spoken })}
        style={[styles.block, !children && styles.gripless]}
        onPress={() => onEdit({ block })}
      >
        <View style={styles.words}>
          <AppText variant="strong">{kind}</AppText>
          <AppText variant="small">{target.text}</AppText>
        </View>
        <AppText variant="figure">{amount.text}</AppText>
      </Tappable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  block: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    paddingLeft: space.md,
    paddingVertical: 10,
  },
  gripless: { paddingRight: TOUCH_TARGET },
  words: { flexGrow: 1, flexShrink: 1 },
});
