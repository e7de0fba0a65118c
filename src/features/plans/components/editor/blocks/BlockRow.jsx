import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/shared/components/AppText';
import { ListRow } from '@/shared/components/layout/ListRow';
import { useFormat } from '@/shared/hooks/useFormat';
import { useLayoutMetrics } from '@/shared/hooks/useLayoutMetrics';
import { corner, space, TOUCH_TARGET } from '@/shared/theme';
import { usePlanWords } from '../../../hooks/usePlanWords';

/** A block, which opens in its sheet. Its child is the grip, if it can move. */
export function BlockRow({ block, title, onEdit, children }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { isCompact } = useLayoutMetrics();
  const words = usePlanWords();
  const kind = title ?? words.title(block);
  const amount = block.measure === 'time' ? format.duration(block.amount) : words.amount(block);
  const target = words.target(block);
  const listNotes = (voice) =>
    [
      block.label && block.kind !== 'work' && t(`plans:kind.${block.kind}`),
      block.targetKind && target[voice],
      block.notAfterLast && t('plans:block.notAfterLast'),
    ].filter(Boolean);
  return (
    <View style={styles.row}>
      <ListRow
        borderless
        testID="block"
        aria-label={t('plans:block.spoken', {
          kind,
          amount: amount.spoken,
          target: listNotes('spoken').join('. ') || target.spoken,
        })}
        style={[styles.block, !children && styles.gripless]}
        description={listNotes('text').join(' · ') || target.text}
        right={<AppText variant={block.measure === 'open' ? 'body' : 'figure'}>{amount.text}</AppText>}
        containerStyle={[styles.parts, isCompact && styles.wrapping]}
        onPress={() => onEdit({ block })}
      >
        <AppText variant="strong">{kind}</AppText>
      </ListRow>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  block: { flex: 1, paddingVertical: 10, paddingRight: 0, borderRadius: corner.card },
  gripless: { paddingRight: TOUCH_TARGET },
  parts: { columnGap: space.sm },
  wrapping: { flexWrap: 'wrap' },
});
