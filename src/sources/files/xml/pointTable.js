import { createEmptyColumn } from '../activity';
import { learnPointPattern } from './pointPattern';
import { listPointValues } from './pointValues';
import { parseInstant, parseXmlNumber, parseUtcOffset } from './values';

/** @typedef {{name: string, firstRow: number, count: number, firstTime: string}} Run Points that follow one another */

/** Each is tried in turn on a point of a new kind. Real files need under twenty. */
const MAX_PATTERNS = 48;

/** All points of a document as columns, in the file's order. */
export function createPointTable() {
  const columns = new Map();
  /** The one that matched last comes first. */
  const patterns = [];
  let [rowCount, capacity] = [0, 256];

  function getColumn(name) {
    if (!columns.has(name)) columns.set(name, { values: createEmptyColumn(capacity) });
    return columns.get(name);
  }
  const time = getColumn('time');

  function grow() {
    capacity *= 2;
    for (const column of columns.values()) {
      const values = createEmptyColumn(capacity);
      values.set(column.values);
      column.values = values;
    }
  }

  /** @param {{column: object, index: number}[]} cells Where each of the texts goes */
  function addRow(run, cells, texts) {
    if (rowCount === capacity) grow();
    const row = rowCount++;
    run.count++;
    for (let i = 0, count = cells.length; i < count; i++) {
      const { column, index } = cells[i];
      const text = texts[index];
      if (column === time) {
        column.values[row] = parseInstant(text);
        run.firstTime ||= text;
      } else column.values[row] = +text || parseXmlNumber(text);
    }
  }

  const toCell = (name, index) => ({ column: getColumn(name), index });

  function joinRuns(runs, { values }) {
    const joined = new Float64Array(runs.reduce((sum, run) => sum + run.count, 0));
    let row = 0;
    for (const { firstRow, count } of runs) {
      joined.set(values.subarray(firstRow, firstRow + count), row);
      row += count;
    }
    return joined;
  }

  return {
    /** @returns {Run} */
    startRun: (name) => ({ name, firstRow: rowCount, count: 0, firstTime: '' }),

    /** Adds the point that begins here, if it is written like an earlier one. Gives where it ends, or 0. */
    addIfKnown(run, text, at) {
      for (let i = 0; i < patterns.length; i++) {
        const { regExp, cells } = patterns[i];
        regExp.lastIndex = at;
        const texts = regExp.exec(text);
        if (!texts) continue;
        addRow(run, cells, texts);
        if (i > 0) patterns.unshift(...patterns.splice(i, 1));
        return regExp.lastIndex;
      }
      return 0;
    },

    add(run, xml) {
      const values = listPointValues(xml);
      addRow(
        run,
        values.map(([name], index) => toCell(name, index)),
        values.map(([, text]) => text),
      );
      const learnt = patterns.length < MAX_PATTERNS && learnPointPattern(xml);
      if (learnt) patterns.unshift({ ...learnt, cells: learnt.groups.map((group) => toCell(...group)) });
    },

    /**
     * The points of some track segments.
     * @param {Run[][]} segments
     * @returns {{points: import('../activity').Points, starts: number[], utcOffsetMin: number | null}}
     *   `starts` holds each segment's first time, or NaN
     */
    pick(segments) {
      const runs = segments.flat();
      const { runCadence, ...points } = Object.fromEntries(
        Array.from(columns, ([name, column]) => [name, joinRuns(runs, column)]),
      );
      if (runCadence?.some((strides) => strides > 0)) points.cadence = runCadence;
      return {
        points,
        starts: segments.map((segment) => joinRuns(segment, time).find((instant) => instant > 0) ?? NaN),
        utcOffsetMin: parseUtcOffset(runs.find((run) => run.firstTime)?.firstTime ?? ''),
      };
    },
  };
}
