import { HOUR_MS } from '@/domain/measures';
import { createEmptyColumn } from '../activity';
import { isEBikeName } from '../eBikes';
import { FileError } from '../FileError';
import { isIndoorName, parseSport } from '../fileSports';
import { parseTitle } from '../titles';
import { isWatchName } from '../watches';
import { readAttribute, findChild, findChildren, findDescendants, readText } from './nodes';
import { parseInstant, parseXmlNumber } from './values';

/** Some apps start a new track at each pause; others keep a month of workouts in one file. */
const LONGEST_PAUSE_MS = HOUR_MS;

/** Some apps write each step's length where others write the distance so far. */
function isCumulative(distance) {
  let [falls, previous] = [0, 0];
  for (let i = 0; i < distance.length; i++) {
    if (distance[i] < previous) falls++;
    if (distance[i] >= 0) previous = distance[i];
  }
  return falls <= distance.length / 20;
}

function joinPoints(tables) {
  if (tables.length === 1) return tables[0];
  const length = tables.reduce((sum, { time }) => sum + time.length, 0);
  const joined = {};
  let row = 0;
  for (const table of tables) {
    for (const name of Object.keys(table)) (joined[name] ??= createEmptyColumn(length)).set(table[name], row);
    row += table.time.length;
  }
  return joined;
}

const readActivityName = (node) => readText(findDescendants(node, 'activity')[0]);

/** The track's word for its sport. Only Runkeeper's track names are sure to start with one. */
function readTrackKind(track, creator) {
  return (
    readText(track, 'type') ||
    readActivityName(track) ||
    (/runkeeper/i.test(creator) ? readText(track, 'name') : '')
  );
}

function readTrack(track, kind, readPoints) {
  const { points, starts, utcOffsetMin } = readPoints(findChildren(track, 'trkseg'), 'trkpt');
  const timedStarts = starts.filter((start) => start > 0);
  const end = points.time.reduce((latest, time) => (time > latest ? time : latest), 0);
  return {
    points,
    starts: timedStarts,
    end,
    utcOffsetMin,
    kind,
    sport: parseSport(kind),
    name: readText(track, 'name'),
  };
}

function groupIntoWorkouts(tracks) {
  const groups = [];
  for (const track of tracks.sort((a, b) => (a.starts[0] ?? 0) - (b.starts[0] ?? 0))) {
    const previous = groups.at(-1)?.at(-1);
    const gap = track.starts[0] - previous?.end;
    if (gap >= 0 && gap <= LONGEST_PAUSE_MS && track.sport === previous.sport) groups.at(-1).push(track);
    else groups.push([track]);
  }
  return groups;
}

/** GPX has no laps of its own; Suunto and others use Cluetrust's extension. */
const readGpxLap = (lap) => ({
  start: parseInstant(readText(lap, 'starttime')),
  activeSeconds: parseXmlNumber(readText(lap, 'elapsedtime')),
  distanceM: parseXmlNumber(readText(lap, 'distance')),
  rest: /rest/i.test(readText(lap, 'intensity')),
});

/** @returns {import('../activity').Activity[]} */
export function readGpx(gpx, readPoints) {
  const sourceName = readAttribute(gpx, 'creator').trim();
  const fileKind = readActivityName(findChild(gpx, 'metadata'));
  const tracks = findChildren(gpx, 'trk')
    .map((track) => readTrack(track, readTrackKind(track, sourceName) || fileKind, readPoints))
    .filter(({ points }) => points.time.length > 0);
  if (tracks.length === 0 && findChild(gpx, 'rte')) throw new FileError('route');

  const laps = findChildren(findChild(gpx, 'extensions'), 'lap').map(readGpxLap);
  const groups = groupIntoWorkouts(tracks);
  const fileName = groups.length === 1 ? readText(gpx, 'metadata', 'name') || readText(gpx, 'name') : '';
  return groups.map((group) => {
    const [{ sport, kind, utcOffsetMin, name }] = group;
    const { distance, ...points } = joinPoints(group.map((track) => track.points));
    return {
      sport,
      indoor: isIndoorName(`${kind} ${sourceName}`),
      sourceName,
      fromWatch: isWatchName(sourceName),
      utcOffsetMin,
      points: [distance && isCumulative(distance) ? { ...points, distance } : points],
      breaks: group.flatMap((track) => track.starts).slice(1),
      laps,
      title: parseTitle(name) ?? parseTitle(fileName),
      isAssisted: isEBikeName(kind),
    };
  });
}
