import { createEmptyColumn } from '../activity';
import { readAttribute, getLocalName, readText } from './nodes';
import { parseInstant, parseXmlNumber, parseUtcOffset } from './values';

/** What the two formats, and the extensions of devices and apps, call each column. */
const ELEMENT_NAMES = {
  time: ['time'],
  lat: ['latitudedegrees'],
  lon: ['longitudedegrees'],
  altitude: ['ele', 'altitudemeters'],
  distance: ['distancemeters', 'distance'],
  speed: ['speed'],
  hr: ['heartratebpm', 'hr', 'heartrate', 'heart_rate'],
  cadence: ['cadence', 'cad'],
  runCadence: ['runcadence'],
  cyclePower: ['watts', 'power', 'powerinwatts'],
  stride: ['stridemeters'],
  gct: ['groundcontactms'],
  vertOsc: ['oscillationcm'],
};
const COLUMN_NAMED = new Map(
  Object.entries(ELEMENT_NAMES).flatMap(([column, names]) => names.map((name) => [name, column])),
);

/**
 * Reads the points of some track segments into one table.
 * @param {{count: number, parse: () => import('./nodes').XmlNode[]}[][]} segments The runs of points in each
 * @returns {{points: import('../activity').Points, starts: number[], utcOffsetMin: number | null}}
 *   `starts` holds each segment's first time, or NaN
 */
export function readPoints(segments) {
  const length = segments.flat().reduce((sum, run) => sum + run.count, 0);
  const time = createEmptyColumn(length);
  const points = { time };
  const getColumn = (name) => (points[name] ??= createEmptyColumn(length));
  const columnByTag = new Map();
  let firstTime = '';
  let row = 0;

  function readValues(children) {
    for (let i = 0; i < children.length; i++) {
      const node = children[i];
      const { tagName } = node;
      if (tagName === undefined) continue;
      let column = columnByTag.get(tagName);
      if (column === undefined) {
        const name = COLUMN_NAMED.get(getLocalName(tagName));
        column = name ? getColumn(name) : null;
        columnByTag.set(tagName, column);
      }
      let inside = node.children;
      if (column === null) {
        readValues(inside);
        continue;
      }
      // TCX wraps a heart rate in <Value>.
      if (inside.length === 1) inside = inside[0].children ?? inside;
      const text = inside.length === 1 && typeof inside[0] === 'string' ? inside[0] : readText(node);
      if (column === time) {
        time[row] = parseInstant(text);
        firstTime ||= text;
      } else column[row] = +text || parseXmlNumber(text);
    }
  }

  const starts = segments.map((runs) => {
    const firstRow = row;
    for (const run of runs) {
      for (const point of run.parse()) {
        if (point.tagName === undefined) continue;
        const { lat, lon } = point.attributes;
        if (lat !== undefined || point.tagName.includes(':')) {
          getColumn('lat')[row] = parseXmlNumber(lat ?? readAttribute(point, 'lat'));
          getColumn('lon')[row] = parseXmlNumber(lon ?? readAttribute(point, 'lon'));
        }
        readValues(point.children);
        row++;
      }
    }
    return time.subarray(firstRow, row).find((instant) => instant > 0) ?? NaN;
  });

  const { runCadence, ...columns } = points;
  if (runCadence?.some((strides) => strides > 0)) columns.cadence = runCadence;
  return { points: columns, starts, utcOffsetMin: parseUtcOffset(firstTime) };
}
