import { max, sum } from 'd3-array';
import { StyleSheet } from 'react-native';
import { space } from '@/shared/theme';

export const ROW_PADDING = 12;
const GAP = 3;
/** Beside a bar, which takes what is left, the other columns get this much air. */
const AIR = 4;

/** Widths in the table's font, a little generous. */
const NARROW_CHAR = 4.2;
const WIDE_CHAR = 11.6;
const FIGURE_CHAR = 8.6;
const LETTER_CHAR = 7.6;

function measureChar(char) {
  if (/[\s.,:/iljtfr]/.test(char)) return NARROW_CHAR + (/[tfr/]/.test(char) ? 0.8 : 0);
  if (/[mwMW]/.test(char)) return WIDE_CHAR + 1;
  return /[a-zà-ÿ]/.test(char) ? LETTER_CHAR : FIGURE_CHAR + (/[A-Z]/.test(char) ? 0.8 : 0);
}

/** About how wide the widest of the texts is. A phone cannot measure text before it is drawn. */
export function estimateWidth(texts, textScale) {
  const widest = max(new Set(texts), (text) => sum(text, measureChar));
  return Math.ceil(widest * textScale) + 1;
}

/**
 * A style for each column. Where they do not fit, those in `spare` go, in that order, and failing that rows wrap.
 * @param {Record<string, number>} widths The one named `bar` takes whatever room is left
 */
export function layOutColumns(widths, screenWidth, spare = []) {
  const room = screenWidth - 2 * (space.md + 1 + ROW_PADDING) + GAP;
  const without = (names) => Object.entries(widths).filter(([name]) => !names.includes(name));
  const hasBar = (columns) => columns.some(([name]) => name === 'bar');
  const fits = (columns) => sum(columns, ([, width]) => width + GAP + (hasBar(columns) ? AIR : 0)) <= room;
  const fitting = [[], ...spare.map((_, k) => spare.slice(0, k + 1))].map(without).find(fits);
  const styleOf = (name, width) => {
    // Wrapped cells keep to quarters of the row, so that they stand under one another.
    if (!fitting)
      return { width: Math.floor((Math.min(4, Math.ceil((4 * (width + GAP)) / room)) * room) / 4) - GAP };
    if (name === 'bar') return { flex: 1, marginRight: AIR };
    return hasBar(fitting) ? { width: width + AIR } : { width, flexGrow: 1 };
  };
  return Object.fromEntries(
    (fitting ?? without(['bar'])).map(([name, width]) => [name, styleOf(name, width)]),
  );
}

export const tableStyles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: space.sm, overflow: 'hidden' },
  cells: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: GAP,
    paddingHorizontal: ROW_PADDING,
    paddingVertical: space.xs,
  },
  inset: { paddingHorizontal: ROW_PADDING },
  figure: { fontVariant: ['tabular-nums'] },
});
