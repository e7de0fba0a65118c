import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { chooseRepMeasure, findRecoveryStyle } from '@/domain/workout/story/intervals';
import { AppText } from '@/shared/components/AppText';
import { Tappable } from '@/shared/components/controls/Tappable';
import { Icon } from '@/shared/components/Icon';
import { Card } from '@/shared/components/layout/Card';
import { useFormat } from '@/shared/hooks/useFormat';
import { useLayoutMetrics } from '@/shared/hooks/useLayoutMetrics';
import { amber, ground, ink, panels, space } from '@/shared/theme';
import { hapticTick } from '@/shared/touchFeedback';
import { pickRow } from '../splits/splitTables';
import { ROW_PADDING, tableStyles } from '../splits/tableLayout';
import { TableCell, TableHeadings } from '../splits/TableParts';
import { VirtualRows } from '../splits/VirtualRows';
import { buildRepColumns, describeRecovery, describeStep } from './repColumns';
import { RepProfile } from './RepProfile';
import { describeBand } from './verdictText';

/** An interval workout rep by rep. Tapping a rep picks it out on the route, the table and the charts. */
export function RepsCard({ detail, intervals, picked, onPick }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { width, textScale } = useLayoutMetrics();
  const columns = useMemo(
    () => buildRepColumns(intervals, detail.sport, { width, textScale }, format, t),
    [intervals, detail.sport, width, textScale, format, t],
  );
  const pickedIndex = picked?.of === 'reps' ? picked.index : null;

  return (
    <Card testID="reps-card" style={tableStyles.card}>
      <View style={[tableStyles.inset, styles.profile]}>
        {columns.sharedTarget && (
          <AppText aria-hidden variant="smallStrong" color={amber.deep}>
            {describeBand(columns.sharedTarget, 'text', format, t)}
          </AppText>
        )}
        <RepProfile
          intervals={intervals}
          measure={chooseRepMeasure(intervals, detail.sport)}
          pickedIndex={pickedIndex}
          width={width - 2 * (panels.page.padding + panels.card.borderWidth + ROW_PADDING)}
        />
      </View>
      <TableHeadings columns={columns} />
      <VirtualRows
        rows={intervals.started}
        renderRow={(rep) => (
          <RepRow
            key={rep.index}
            rep={rep}
            detail={detail}
            columns={columns}
            isPicked={rep.index === pickedIndex}
            onPick={onPick}
          />
        )}
      />
    </Card>
  );
}

const RepRow = memo(function RepRow({ rep, detail, columns, isPicked, onPick }) {
  const { t } = useTranslation();
  const format = useFormat();
  const style = rep.recovery && findRecoveryStyle(rep.recovery, detail);
  const wordRecovery = (form) => style && describeRecovery(rep, style, form, format, t);
  const heard = columns.list.filter(({ name }) => rep[name]).map(({ getCell }) => getCell(rep).spoken);
  const stepNote = rep.step && describeStep(rep, columns, format, t);
  // The Target column says a step aloud. Without one, its note does.
  const heardStep = columns.headings.step ? rep.step.label : stepNote;

  return (
    <Tappable
      testID={`rep-${rep.index}`}
      aria-label={[...heard, heardStep, wordRecovery('spoken')].filter(Boolean).join(', ')}
      style={[styles.row, isPicked && styles.picked]}
      onPress={() => {
        hapticTick();
        onPick(isPicked ? null : pickRow('reps', rep));
      }}
    >
      <View style={tableStyles.cells}>
        {columns.list
          .filter(({ name }) => columns.styles[name])
          .map(({ name, isStrong, getCell }) => (
            <RepCell key={name} cell={getCell(rep)} isStrong={isStrong} style={columns.styles[name]} />
          ))}
      </View>
      {Boolean(stepNote) && (
        <AppText variant="small" color={ink.full} style={[tableStyles.inset, styles.note]}>
          {stepNote}
        </AppText>
      )}
      {style && (
        <AppText variant="small" style={[tableStyles.inset, styles.note]}>
          {wordRecovery('text')}
        </AppText>
      )}
    </Tappable>
  );
});

function RepCell({ cell, isStrong, style }) {
  return cell.isTick ? (
    <View testID="on-target" style={style}>
      <Icon name="check" size={18} color={amber.deep} />
    </View>
  ) : (
    <TableCell isStrong={isStrong} style={style}>
      {cell.value}
    </TableCell>
  );
}

const styles = StyleSheet.create({
  profile: { gap: space.xs, paddingVertical: space.sm },
  row: {
    justifyContent: 'center',
    paddingVertical: space.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: ground.rule,
  },
  picked: { backgroundColor: amber.tint },
  note: { marginLeft: space.lg, paddingBottom: 2 },
});
