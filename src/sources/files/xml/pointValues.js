import { getLocalName, parseNodes, readAttribute, readText } from './nodes';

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

function listElementValues(node) {
  if (!node.tagName) return [];
  const column = COLUMN_NAMED.get(getLocalName(node.tagName));
  return column ? [[column, readText(node)]] : node.children.flatMap(listElementValues);
}

/** @returns {[column: string, text: string][]} What the XML of one point holds */
export function listPointValues(xml) {
  const [point] = parseNodes(xml);
  const place = ['lat', 'lon'].map((name) => [name, readAttribute(point, name)]);
  return [...place, ...listElementValues(point)].filter(([, text]) => text !== '');
}
