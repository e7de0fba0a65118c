import { max } from 'd3-array';
import { clamp } from '@/domain/measures';
import { getSportTraits } from '@/domain/sports';
import { estimateWidth, layOutColumns } from './tableLayout';

const NARROWEST_BAR = 28;
export const ARROW_ROOM = 16;
/** A bar is full at this share off the typical pace, or more, so that an even run looks even. */
const LEAST_FULL_BAR = 0.15;
/** One long stop must not flatten all the other bars. */
const MOST_FULL_BAR = 0.5;

function formatClimb(climbM, format) {
  const { value } = format.height(climbM);
  return climbM > 0 && value !== '0' ? `+${value}` : value;
}

/** A short last split goes by its true length, and a group or a swim's split by where it ends. */
function nameRow(row, { name, kind, sport }, format) {
  if (name === 'groups') return format.roundDistance(row.toM).value;
  if (kind === 'pool') return format.distance(row.toM, sport).value;
  return row.isWhole ? String(row.index) : format.distance(row.distanceM, sport).value;
}

function buildCells(row, table, format, t) {
  const { sport } = table;
  const strength = row.wind && format.wind(Math.abs(row.wind.componentMs)).value;
  return {
    name: nameRow(row, table, format),
    length: format.distance(row.distanceM, sport).value,
    time: format.duration(row.seconds).value,
    tempo: format.tempo(row.speedMs, sport).value,
    rest: row.restS >= 1 ? format.duration(row.restS).value : '',
    climb: formatClimb(row.climbM, format),
    power: format.number(row.powerW),
    heartRate: format.heartRate(row.hrAvg).value,
    wind: row.wind ? t(`story:splits.wind.${row.wind.kind}`, { value: strength }) : '',
    temperature: format.temperature(row.tempC).value,
  };
}

function buildHeadings({ kind, sport }, format, t) {
  const { unit } = format.distance(0, sport);
  return {
    name: kind === 'lap' ? t('story:splits.column.lap') : unit,
    length: unit,
    time: t('story:splits.column.time'),
    tempo: nameTempoColumn(sport, format, t),
    bar: '',
    rest: t('story:splits.column.rest'),
    climb: t('story:splits.column.climb'),
    power: format.amount(0, 'w').unit,
    heartRate: t('story:splits.column.heartRate'),
    wind: t('story:splits.column.wind'),
    temperature: format.temperature(0).unit,
  };
}

export const nameTempoColumn = (sport, format, t) =>
  getSportTraits(sport).showsPace ? t('story:splits.column.pace') : format.speed(0).unit;

/** Each judged row's bar, from −1 (slowest) through 0 (the typical pace) to 1. */
function measureBars(tables) {
  const offsets = tables.flatMap(({ rows, explanations }) =>
    rows.flatMap((row, k) => (explanations[k] ? [[row, 1 - explanations[k].typicalMs / row.speedMs]] : [])),
  );
  const widest = max(offsets, ([row, offset]) => (row.isWhole ? Math.abs(offset) : 0));
  const full = clamp(widest, LEAST_FULL_BAR, MOST_FULL_BAR);
  return new Map(offsets.map(([row, offset]) => [row, clamp(offset / full, -1, 1)]));
}

/**
 * The columns that a table has something to say in, each as wide as its longest cell.
 * @param {import('./splitTables').SplitTable[]} tables One table, or groups and the splits that they open into
 */
export function buildSplitColumns(tables, { width, textScale }, format, t) {
  const cells = new Map(
    tables.flatMap((table) => table.rows.map((row) => [row, buildCells(row, table, format, t)])),
  );
  const [rows, texts] = [[...cells.keys()], [...cells.values()]];
  const headings = buildHeadings(tables[0], format, t);
  const bars = measureBars(tables);
  const has = (field) => rows.some((row) => row[field] !== null);
  const isLaps = tables[0].kind === 'lap';

  const isShown = {
    name: true,
    length: isLaps,
    time: isLaps,
    tempo: true,
    bar: bars.size > 0,
    rest: texts.some((text) => text.rest),
    climb: has('climbM'),
    power: has('powerW'),
    heartRate: has('hrAvg'),
    // A lap has its length and time to show, so its weather waits until it is opened.
    wind: !isLaps && has('wind'),
    temperature: !isLaps && has('tempC'),
  };
  function measureColumn(name) {
    if (name === 'bar') return NARROWEST_BAR;
    const cellsWidth = estimateWidth(
      texts.map((text) => text[name]),
      textScale,
    );
    return Math.max(
      estimateWidth([headings[name]], textScale),
      cellsWidth + (name === 'wind' ? ARROW_ROOM : 0),
    );
  }
  const names = Object.keys(isShown).filter((name) => isShown[name]);
  const widths = Object.fromEntries(names.map((name) => [name, measureColumn(name)]));
  return { cells, bars, headings, styles: layOutColumns(widths, width, ['bar', 'climb']) };
}
