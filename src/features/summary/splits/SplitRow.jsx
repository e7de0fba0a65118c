import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { AccessibleGroup } from '@/shared/components/layout/AccessibleGroup';
import { Tappable } from '@/shared/components/controls/Tappable';
import { useFormat } from '@/shared/hooks/useFormat';
import { amber, corner, ground, ink, space } from '@/shared/theme';
import { hapticTick } from '@/shared/touchFeedback';
import { rowStyles } from './splitColumns';
import { speakRow, tellStory } from './splitText';

/** A split or lap, which opens in place to say why it took as long as it did. */
export const SplitRow = memo(function SplitRow({ row, table, columns, isOpen, onOpen }) {
  const { t } = useTranslation();
  const format = useFormat();
  const cells = columns.cells[row.index - 1];

  function cell([name, style]) {
    if (name === 'bar') {
      return (
        <View key={name} style={style}>
          <View
            style={[
              styles.bar,
              row.rest && styles.restBar,
              { width: `${100 * columns.bars[row.index - 1]}%` },
            ]}
          />
        </View>
      );
    }
    if (name === 'wind') {
      return (
        <View key={name} style={[style, styles.wind]}>
          {row.wind && (
            <Icon
              name="arrow"
              size={14}
              turnDeg={row.wind.arrowDeg}
              color={row.wind.kind === 'head' ? amber.deep : ink.soft}
            />
          )}
          <AppText variant="tableWord">{cells.wind}</AppText>
        </View>
      );
    }
    const isSoft = row.rest || name === 'name' || name === 'temperature';
    return (
      <AppText key={name} variant="tableFigure" color={isSoft && ink.soft} style={style}>
        {cells[name]}
      </AppText>
    );
  }

  return (
    <View style={isOpen && styles.open}>
      <Tappable
        testID={`split-${row.index}`}
        aria-label={speakRow(row, table, format, t)}
        aria-expanded={isOpen}
        style={[rowStyles.cells, styles.row]}
        onPress={() => {
          hapticTick();
          onOpen(isOpen ? null : row);
        }}
      >
        {Object.entries(columns.styles).map(cell)}
      </Tappable>
      {isOpen && <Story row={row} table={table} />}
    </View>
  );
});

function Story({ row, table }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { lead, reasons, facts } = tellStory(row, table, 'text', format, t);
  const heard = Object.values(tellStory(row, table, 'spoken', format, t)).flat();
  return (
    <AccessibleGroup testID="split-story" label={heard.join(' ')} aria-live="polite" style={rowStyles.story}>
      <AppText>
        <AppText variant="strong">{lead}</AppText> {reasons.join(' ')}
      </AppText>
      {facts.length > 0 && <AppText variant="small">{facts.join(' ')}</AppText>}
    </AccessibleGroup>
  );
}

const styles = StyleSheet.create({
  open: { backgroundColor: amber.tint },
  row: { alignContent: 'center', paddingVertical: space.xs },
  bar: { height: 8, borderRadius: corner.round, backgroundColor: amber.line },
  restBar: { backgroundColor: ground.rule },
  wind: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
