import { StyleSheet } from 'react-native';
import { clamp } from '@/domain/measures';
import { space } from '@/shared/theme';

const ROW_PADDING = 14;
const GAP = 8;
const NARROWEST_BAR = 28;
const SHORTEST_BAR = 0.3;
/** A split this much slower than the fastest has the shortest bar, so an even run looks even. */
const LEAST_SPREAD = 0.15;

const FIGURE_CHAR = 8.5;
const WORD_CHAR = 7.3;
const ARROW = 18;

/** The text of each of a row's cells. A short last split goes by its true length. */
function buildCells(row, { kind, sport }, format, t) {
  const length = format.distance(row.distanceM, sport).value;
  const number = row.isWhole ? String(row.index) : length;
  const strength = row.wind && format.wind(Math.abs(row.wind.componentMs)).value;
  return {
    name: kind === 'pool' ? format.distance(row.toM, sport).value : number,
    length,
    time: format.duration(row.seconds).value,
    tempo: format.tempo(row.speedMs, sport).value,
    heartRate: format.heartRate(row.hrAvg).value,
    wind: row.wind ? t(`story:splits.wind.${row.wind.kind}`, { value: strength }) : '',
    temperature: format.temperature(row.tempC).value,
  };
}

function barShares(rows) {
  const speeds = rows.filter((row) => row.isWhole && row.speedMs).map((row) => row.speedMs);
  const fastest = Math.max(...speeds);
  const spread = Math.max(fastest - Math.min(...speeds), fastest * LEAST_SPREAD);
  return rows.map(({ speedMs }) => {
    const share = 1 - ((1 - SHORTEST_BAR) * (fastest - speedMs)) / spread;
    return speedMs && speeds.length > 1 ? clamp(share, SHORTEST_BAR / 2, 1) : 0;
  });
}

/**
 * The columns that a table has something to say in, each as wide as its longest cell. Where they do not fit,
 * the bar goes first, and then rows wrap.
 * @param {import('./useSplitTables').SplitTable} table
 */
export function buildSplitColumns(table, { width, textScale }, format, t) {
  const { rows, kind } = table;
  const cells = rows.map((row) => buildCells(row, table, format, t));
  const widthOf = (name, least, char = FIGURE_CHAR) =>
    Math.ceil(Math.max(least, ...cells.map((row) => row[name].length * char)) * textScale);
  const has = (field) => rows.some((row) => row[field] !== null);
  const isLaps = kind === 'lap';

  const widths = {
    name: widthOf('name', 20) + space.xs,
    length: isLaps && widthOf('length', 40),
    time: isLaps && widthOf('time', 44),
    tempo: widthOf('tempo', 44),
    bar: NARROWEST_BAR,
    heartRate: has('hrAvg') && widthOf('heartRate', 30),
    // A lap has its length and time to show, so its weather waits until it is opened.
    wind: !isLaps && has('wind') && widthOf('wind', 60, WORD_CHAR) + ARROW,
    temperature: !isLaps && has('tempC') && widthOf('temperature', 18),
  };
  const wanted = Object.entries(widths).filter(([, each]) => each);
  const room = width - 2 * (space.md + 1 + ROW_PADDING) + GAP;
  const needed = wanted.reduce((sum, [, each]) => sum + each + GAP, 0);
  const hasBar = needed <= room;
  const wraps = needed - NARROWEST_BAR - GAP > room;
  const styleOf = (name, each) => {
    if (name === 'bar') return { flex: 1 };
    // Wrapped cells keep to thirds of the row, so that they stand under one another.
    if (wraps) return { width: Math.floor((Math.ceil((3 * (each + GAP)) / room) * room) / 3) - GAP };
    return { width: each, flexGrow: hasBar ? 0 : 1, textAlign: name === 'temperature' ? 'right' : 'left' };
  };

  return {
    cells,
    bars: barShares(rows),
    styles: Object.fromEntries(
      wanted.filter(([name]) => hasBar || name !== 'bar').map(([name, each]) => [name, styleOf(name, each)]),
    ),
  };
}

export const rowStyles = StyleSheet.create({
  cells: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: GAP,
    paddingHorizontal: ROW_PADDING,
  },
  story: { paddingHorizontal: ROW_PADDING, paddingBottom: 12, gap: space.xs },
});
