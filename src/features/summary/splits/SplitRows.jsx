import { Fragment, use, useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { measureOverlap } from '@/domain/workout/detail/spans';
import { Card } from '@/shared/components/layout/Card';
import { useFormat } from '@/shared/hooks/useFormat';
import { useLayoutMetrics } from '@/shared/hooks/useLayoutMetrics';
import { amber } from '@/shared/theme';
import { PageScrollContext } from '../hooks/usePageScroll';
import { buildSplitColumns } from './splitColumns';
import { SplitRow } from './SplitRow';
import { pickRow, SPLITS_IN_GROUP } from './splitTables';
import { tableStyles } from './tableLayout';
import { TableHeadings } from './TableParts';
import { VirtualRows } from './VirtualRows';

/** Room above a row that a fact scrolls to, so that its neighbours show too. */
const ABOVE_ROW = 200;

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
export function SplitRows({ table, members, picked, selection, onPick }) {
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

  const pageScroll = use(PageScrollContext);
  // As the picked row's ref, this runs once that row is drawn, and again for each new pick.
  const scrollToPicked = useCallback(
    (view) => {
      if (view && picked?.isFromAfar) pageScroll.scrollToView(view, ABOVE_ROW);
    },
    [picked, pageScroll],
  );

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
      ref={row.index === getPickedIndex(of) ? scrollToPicked : undefined}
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
      <TableHeadings columns={columns} />
      <VirtualRows
        rows={table.rows}
        keptRow={table.rows[openIndex - 1]}
        renderRow={(row) => (
          <Fragment key={row.index}>
            {drawRow(table, row, row.index === openIndex)}
            {members && row.index === openIndex && (
              <View style={styles.members}>
                {members.rows
                  .filter((split) => findGroupIndex(split.index) === openIndex)
                  .map((split) => drawRow(members, split, split.index === memberIndex))}
              </View>
            )}
          </Fragment>
        )}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  members: { backgroundColor: amber.tint },
});
