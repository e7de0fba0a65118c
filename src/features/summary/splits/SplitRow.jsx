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
import { ARROW_ROOM } from './splitColumns';
import { describeRow, speakRow } from './splitText';
import { tableStyles } from './tableLayout';
import { TableCell } from './TableParts';

/** A split, a group of them or a lap, which opens in place to say why it took as long as it did. */
export const SplitRow = memo(function SplitRow({
  ref,
  row,
  table,
  columns,
  isOpen,
  isMarked,
  isNested,
  onToggle,
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const cells = columns.cells.get(row);

  function cell([name, style]) {
    if (name === 'bar') return <PaceBar key={name} share={columns.bars.get(row)} style={style} />;
    if (name === 'wind') return <WindCell key={name} wind={row.wind} text={cells.wind} style={style} />;
    const isQuiet = row.rest || row.inVehicle;
    const isLead = name === 'tempo' || (name === 'name' && table.name === 'groups');
    return (
      <TableCell
        key={name}
        isStrong={isLead && !isQuiet && !isNested}
        isSoft={isQuiet || (name === 'name' && !isLead)}
        style={style}
      >
        {cells[name]}
      </TableCell>
    );
  }

  return (
    <View ref={ref} collapsable={false} style={(isOpen || isMarked) && styles.marked}>
      <Tappable
        testID={`${table.name === 'groups' ? 'group' : 'split'}-${row.index}`}
        aria-label={speakRow(row, table, format, t)}
        aria-expanded={isOpen}
        style={tableStyles.cells}
        onPress={() => {
          hapticTick();
          onToggle(table, row, !isOpen);
        }}
      >
        {Object.entries(columns.styles)
          .filter(([name]) => !row.inVehicle || KEPT_IN_VEHICLE.includes(name))
          .map(cell)}
        {row.inVehicle && <TableCell isSoft>{t('story:splits.vehicle')}</TableCell>}
      </Tappable>
      {isOpen && <Reasons row={row} table={table} />}
    </View>
  );
});

const KEPT_IN_VEHICLE = ['name', 'length', 'time', 'tempo'];

/** From the typical pace in the middle: slower to the left, faster to the right. */
function PaceBar({ share, style }) {
  const length = { width: `${50 * Math.abs(share)}%` };
  return (
    <View style={[style, styles.bars]}>
      <View style={styles.typical} />
      {Boolean(share) && <View style={[styles.bar, share > 0 ? styles.faster : styles.slower, length]} />}
    </View>
  );
}

function WindCell({ wind, text, style }) {
  return (
    <View style={[style, styles.wind]}>
      <View style={styles.arrow}>
        {Number.isFinite(wind?.arrowDeg) && (
          <Icon
            name="arrow"
            size={14}
            turnDeg={wind.arrowDeg}
            color={wind.kind === 'head' ? amber.deep : ink.soft}
          />
        )}
      </View>
      <TableCell>{text}</TableCell>
    </View>
  );
}

function Reasons({ row, table }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { lead, reasons, facts } = describeRow(row, table, 'text', format, t);
  const heard = Object.values(describeRow(row, table, 'spoken', format, t)).flat();
  return (
    <AccessibleGroup
      testID={table.name === 'groups' ? 'group-story' : 'split-story'}
      label={heard.join(' ')}
      aria-live="polite"
      style={[tableStyles.inset, styles.reasons]}
    >
      <AppText>
        <AppText variant="strong">{lead}</AppText> {reasons.join(' ')}
      </AppText>
      {facts.length > 0 && <AppText variant="small">{facts.join(' ')}</AppText>}
    </AccessibleGroup>
  );
}

const styles = StyleSheet.create({
  marked: { backgroundColor: amber.tint },
  reasons: { paddingBottom: 12, gap: space.xs },
  bars: { height: 20, justifyContent: 'center' },
  typical: { position: 'absolute', left: '50%', width: 1, height: '100%', backgroundColor: ground.handle },
  bar: { position: 'absolute', height: 9, borderRadius: corner.control / 4 },
  faster: { left: '50%', backgroundColor: amber.line },
  slower: { right: '50%', backgroundColor: ink.soft, opacity: 0.5 },
  wind: { flexDirection: 'row', alignItems: 'center' },
  arrow: { width: ARROW_ROOM },
});
