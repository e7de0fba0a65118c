import { isEBikeName } from '../eBikes';
import { FileError } from '../FileError';
import { isIndoorName, parseSport } from '../fileSports';
import { parseTitle } from '../titles';
import { isWatchName } from '../watches';
import { readAttribute, findChild, findChildren, findDescendants, readText } from './nodes';
import { withOwnExtension } from './readOwnExtension';
import { parseInstant, parseXmlNumber, parseUtcOffset } from './values';

const LONGEST_NAME = 100;

const total = (laps, valueOf) => laps.reduce((sum, lap) => sum + valueOf(lap), 0);

const readTcxLap = (lap) => ({
  start: parseInstant(readAttribute(lap, 'starttime')),
  activeSeconds: parseXmlNumber(readText(lap, 'totaltimeseconds')),
  distanceM: parseXmlNumber(readText(lap, 'distancemeters')),
  avgHr: parseXmlNumber(readText(lap, 'averageheartratebpm')) || NaN,
  rest: /rest/i.test(readText(lap, 'intensity')),
});

/** The totals of the laps. One lap that leaves a figure out makes its total unknown. */
function sumLaps(laps) {
  const activeSeconds = total(laps, (lap) => lap.activeSeconds);
  const beats = total(laps, (lap) => (lap.activeSeconds === 0 ? 0 : lap.avgHr * lap.activeSeconds));
  const last = laps.at(-1);
  return {
    end: last && last.start + Math.round(last.activeSeconds * 1000),
    activeSeconds,
    distanceM: total(laps, (lap) => lap.distanceM),
    avgHr: beats / activeSeconds,
  };
}

/** Notes hold a name in some apps, and a description in others. */
function readTitle(activity) {
  const notes = readText(activity, 'notes');
  const isName = notes.length <= LONGEST_NAME && !notes.includes('\n');
  return parseTitle(isName ? notes : '') ?? parseTitle(readText(activity, 'training', 'plan', 'name'));
}

function readActivity(activity, author, readPoints) {
  const lapNodes = findChildren(activity, 'lap');
  const laps = lapNodes.map(readTcxLap);
  // Every lap opens a Track of its own, so only a further one in the same lap is a break.
  const tracks = [...lapNodes, activity].flatMap((parent) =>
    findChildren(parent, 'track').map((track, index) => ({ track, isBreak: index > 0 })),
  );
  const { points, starts, utcOffsetMin } = readPoints(
    tracks.map(({ track }) => track),
    'trackpoint',
  );

  const kind = readAttribute(activity, 'sport');
  const device = readText(activity, 'creator', 'name') || author;
  return {
    sport: parseSport(kind),
    indoor: isIndoorName(`${kind} ${device}`),
    sourceName: device,
    fromWatch: isWatchName(device),
    utcOffsetMin: utcOffsetMin ?? parseUtcOffset(readAttribute(lapNodes[0], 'starttime')),
    start: laps[0]?.start,
    ...sumLaps(laps),
    points: [points],
    breaks: starts.filter((_, index) => tracks[index].isBreak),
    laps,
    title: readTitle(activity),
    isAssisted: isEBikeName(kind),
  };
}

/** @returns {import('../activity').Activity[]} */
export function readTcx(database, readPoints) {
  // A multisport session holds its activities deeper down, and its transitions outside them.
  const activities = findChildren(database, 'activities').flatMap((list) =>
    findDescendants(list, 'activity'),
  );
  if (activities.length === 0 && findChild(database, 'courses')) throw new FileError('route');
  if (activities.length === 0 && findChild(database, 'workouts')) throw new FileError('planned');
  const author = readText(database, 'author', 'name');
  return activities.map((activity) => withOwnExtension(readActivity(activity, author, readPoints), activity));
}
