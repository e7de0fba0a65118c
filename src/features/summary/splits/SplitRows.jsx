import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { measureOverlap } from '@/domain/workout/detail/spans';
import { Card } from '@/shared/components/layout/Card';
import { useFormat } from '@/shared/hooks/useFormat';
import { useLayoutMetrics } from '@/shared/hooks/useLayoutMetrics';
import { amber } from '@/shared/theme';
import { buildSplitColumns } from './splitColumns';
import { SplitRow } from './SplitRow';
import { pickRow, SPLITS_IN_GROUP } from './splitTables';
import { tableStyles } from './tableLayout';
import { TableHeadings, useRowPages } from './TableParts';

const findGroupIndex = (splitIndex) => Math.ceil(splitIndex / SPLITS_IN_GROUP);

/** Whether most of the row lies in the selection, or most of the selection in the row. */
function isSelected({ fromM, toM }, selection) {
  if (!selection || fromM === null) return false;
  const shorterM = Math.min(toM - fromM, selection.toM - selection.fromM);
  return measureOverlap(fromM, toM, selection.fromM, selection.toM) > shorterM / 2;
}

/**
 * A table's rows. Where they are groups, `members` are the splits that they open into.
 * @param {{table: import('./splitTables').SplitTable, picked: import('./splitTables').Pick | null}} props
 */
export function SplitRows({ table, members, picked, selection, pickedRef, onPick }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { width, textScale } = useLayoutMetrics();
  const columns = useMemo(
    () => buildSplitColumns(members ? [table, members] : [table], { width, textScale }, format, t),
    [table, members, width, textScale, format, t],
  );

  const getPickedIndex = (of) => (of && picked?.of === of.name ? picked.index : null);
  const memberIndex = getPickedIndex(members);
  const openIndex = memberIndex ? findGroupIndex(memberIndex) : getPickedIndex(table);
  const isMarked = (row) => !openIndex && isSelected(row, selection);
  const { shown, pager } = useRowPages(table.rows, selection, openIndex ?? table.rows.find(isMarked)?.index);

  const toggle = useCallback(
    (of, row, opens) => {
      if (opens) onPick(pickRow(of.name, row));
      else onPick(of === members ? pickRow(table.name, table.rows[findGroupIndex(row.index) - 1]) : null);
    },
    [table, members, onPick],
  );
  const drawRow = (of, row, isOpen) => (
    <SplitRow
      key={row.index}
      ref={row.index === getPickedIndex(of) ? pickedRef : undefined}
      row={row}
      table={of}
      columns={columns}
      isOpen={isOpen}
      isMarked={isMarked(row)}
      isNested={of === members}
      onToggle={toggle}
    />
  );

  return (
    <Card style={tableStyles.card}>
      {pager}
      <TableHeadings columns={columns} />
      {shown.flatMap((row) => [
        drawRow(table, row, row.index === openIndex),
        members && row.index === openIndex && (
          <View key="members" style={styles.members}>
            {members.rows
              .filter((split) => findGroupIndex(split.index) === openIndex)
              .map((split) => drawRow(members, split, split.index === memberIndex))}
          </View>
        ),
      ])}
    </Card>
  );
}

const styles = StyleSheet.create({
  members: { backgroundColor: amber.tint },
});
