import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getSportTraits } from '@/domain/sports';
import { ActionButton } from '@/shared/components/controls/ActionButton';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/layout/Card';
import { useFormat } from '@/shared/hooks/useFormat';
import { useLayoutMetrics } from '@/shared/hooks/useLayoutMetrics';
import { space } from '@/shared/theme';
import { buildSplitColumns, rowStyles } from './splitColumns';
import { SplitRow } from './SplitRow';

/** A marathon shows whole. Anything longer starts folded, so that the charts stay within reach. */
const MOST_UNFOLDED = 45;
const SHOWN_FOLDED = 20;

/** @param {{table: import('./useSplitTables').SplitTable}} props */
export function SplitRows({ table, openedIndex, onOpen }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { width, textScale } = useLayoutMetrics();
  const [isFolded, setFolded] = useState(table.rows.length > MOST_UNFOLDED);
  if (isFolded && openedIndex > SHOWN_FOLDED) setFolded(false);
  const columns = useMemo(
    () => buildSplitColumns(table, { width, textScale }, format, t),
    [table, width, textScale, format, t],
  );

  const { unit } = format.distance(0, table.sport);
  const headings = {
    name: table.kind === 'lap' ? t('story:splits.column.lap') : unit,
    length: unit,
    time: t('story:splits.column.time'),
    tempo: getSportTraits(table.sport).showsPace ? t('story:splits.column.pace') : format.speed(0).unit,
    bar: '',
    heartRate: t('story:splits.column.heartRate'),
    wind: t('story:splits.column.wind'),
    temperature: format.temperature(0).unit,
  };

  return (
    <Card style={styles.card}>
      <View aria-hidden style={[rowStyles.cells, styles.headings]}>
        {Object.entries(columns.styles).map(([name, style]) => (
          <AppText key={name} variant="tinyLabel" style={style}>
            {headings[name]}
          </AppText>
        ))}
      </View>
      {(isFolded ? table.rows.slice(0, SHOWN_FOLDED) : table.rows).map((row) => (
        <SplitRow
          key={row.index}
          row={row}
          table={table}
          columns={columns}
          isOpen={row.index === openedIndex}
          onOpen={onOpen}
        />
      ))}
      {isFolded && (
        <ActionButton
          look="plain"
          label={t('story:splits.showAll', { total: table.rows.length })}
          onPress={() => setFolded(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: space.sm, overflow: 'hidden' },
  headings: { paddingVertical: space.sm },
});
