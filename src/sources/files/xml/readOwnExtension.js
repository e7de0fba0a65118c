import { parseZone } from '../activity';
import { parseSport } from '../fileSports';
import { tidyTitle } from '../titles';
import { findChild, findChildren, readText } from './nodes';
import { parseXmlNumber } from './values';

/** @returns {import('../activity').Points[]} */
function readAltitudes(text, start) {
  if (!text) return [];
  const numbers = text.split(' ');
  const [time, altitude] = [0, 0].map(() => new Float64Array(numbers.length >> 1));
  for (let row = 0; row < time.length; row++) {
    time[row] = start + Math.round(numbers[2 * row] * 1000);
    altitude[row] = numbers[2 * row + 1];
  }
  return [{ time, altitude }];
}

/**
 * This app's own export adds what TCX has no place for: see `domain/tcx/ownExtension.js`.
 * @param {import('../activity').Activity} activity As any other app would read the element
 * @returns {import('../activity').Activity}
 */
export function withOwnExtension(activity, element) {
  const own = findChild(element, 'extensions', 'workout');
  const sport = parseSport(readText(own, 'sport'));
  if (!sport) return activity;
  const isSet = (name) => readText(own, name) === 'true';
  const readNumber = (name, node = own) => parseXmlNumber(readText(node, name));
  const readInstant = (name, node) => activity.start + Math.round(readNumber(name, node) * 1000);
  const readPause = (pause) => [readInstant('fromseconds', pause), readInstant('toseconds', pause)];
  return {
    ...activity,
    sport,
    indoor: isSet('indoor'),
    isAssisted: isSet('assisted'),
    endsEarly: isSet('endsearly'),
    poolLengthM: readNumber('poollengthmeters') || undefined,
    utcOffsetMin: parseZone(readNumber('utcoffsetminutes')),
    avgHr: readNumber('averagebpm') || activity.avgHr,
    sourceName: readText(own, 'source'),
    fromWatch: isSet('fromwatch'),
    title: tidyTitle(readText(element, 'notes')),
    laps: isSet('lapsareadded') ? [] : activity.laps,
    end: readInstant('elapsedseconds') || activity.end,
    points: [...activity.points, ...readAltitudes(readText(own, 'altitudes'), activity.start)],
    pauses: findChildren(own, 'pause').map(readPause),
  };
}
