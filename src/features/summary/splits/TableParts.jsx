import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/shared/components/AppText';
import { RoundButton } from '@/shared/components/controls/RoundButton';
import { ink, space } from '@/shared/theme';
import { tableStyles } from './tableLayout';

/** A marathon shows whole. Anything longer is drawn a page at a time, which also keeps the charts within reach. */
const MOST_UNPAGED = 45;
const ROWS_A_PAGE = 20;

export function TableCell({ isStrong, isSoft, style, children }) {
  return (
    <AppText
      variant={isStrong ? 'smallStrong' : 'small'}
      color={isSoft ? ink.soft : ink.full}
      style={[tableStyles.figure, style]}
    >
      {children}
    </AppText>
  );
}

/** Hidden from screen readers, since each row names its own figures. */
export function TableHeadings({ columns }) {
  return (
    <View aria-hidden style={[tableStyles.cells, styles.headings]}>
      {Object.entries(columns.styles).map(([name, style]) => (
        <TableCell key={name} isSoft style={style}>
          {columns.headings[name]}
        </TableCell>
      ))}
    </View>
  );
}

/**
 * The rows to draw, and a pager where they are not all.
 * @param {object | null} target Whenever this changes, the page turns to the row that `wantedIndex` names
 */
export function useRowPages(rows, target, wantedIndex) {
  const findPage = () => Math.floor((wantedIndex - 1) / ROWS_A_PAGE);
  const [state, setState] = useState({ target, page: findPage() || 0 });
  if (state.target !== target) setState({ target, page: wantedIndex ? findPage() : state.page });
  if (rows.length <= MOST_UNPAGED) return { shown: rows, pager: null };

  const first = state.page * ROWS_A_PAGE;
  const shown = rows.slice(first, first + ROWS_A_PAGE);
  const turn = (by) => setState({ target, page: state.page + by });
  return {
    shown,
    pager: <RowPager from={first + 1} to={first + shown.length} total={rows.length} onTurn={turn} />,
  };
}

function RowPager({ from, to, total, onTurn }) {
  const { t } = useTranslation();
  return (
    <View style={styles.pager}>
      <RoundButton
        bare
        icon="left"
        label={t('story:splits.earlier')}
        disabled={from === 1}
        onPress={() => onTurn(-1)}
      />
      <AppText variant="smallStrong" aria-live="polite" style={styles.range}>
        {t('story:splits.page', { from, to, total })}
      </AppText>
      <RoundButton
        bare
        icon="right"
        label={t('story:splits.later')}
        disabled={to === total}
        onPress={() => onTurn(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  headings: { paddingVertical: space.sm },
  pager: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs },
  range: { flex: 1, textAlign: 'center' },
});
