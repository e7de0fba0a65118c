import { parseZone } from '../activity';
import { FileError } from '../FileError';
import { isIndoorName, parseSport } from '../fileSports';
import { isWatchName } from '../watches';
import { readAttribute, findChild, findChildren, findDescendants, readText } from './nodes';
import { readPoints } from './readPoints';
import { parseInstant, parseXmlNumber, parseUtcOffset } from './values';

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

function readActivity(activity, author, runsIn) {
  const lapNodes = findChildren(activity, 'lap');
  const laps = lapNodes.map(readTcxLap);
  // Every lap opens a Track of its own, so only a further one in the same lap is a break.
  const tracks = [...lapNodes, activity].flatMap((parent) =>
    findChildren(parent, 'track').map((track, index) => ({ track, isBreak: index > 0 })),
  );
  const { points, starts, utcOffsetMin } = readPoints(tracks.map(({ track }) => runsIn(track, 'trackpoint')));

  // This app's own export adds what TCX has no place for.
  const readOwnExtension = (name) => readText(activity, 'extensions', 'workout', name);
  const kind = readOwnExtension('sport') || readAttribute(activity, 'sport');
  const device = readText(activity, 'creator', 'name') || author;
  const exportedOffset = parseXmlNumber(readOwnExtension('utcoffsetminutes'));
  const totals = sumLaps(laps);
  return {
    sport: parseSport(kind),
    indoor: readOwnExtension('indoor') === 'true' || isIndoorName(`${kind} ${device}`),
    sourceName: device || readOwnExtension('source'),
    fromWatch: isWatchName(device),
    utcOffsetMin:
      parseZone(exportedOffset) ?? utcOffsetMin ?? parseUtcOffset(readAttribute(lapNodes[0], 'starttime')),
    start: laps[0]?.start,
    ...totals,
    avgHr: parseXmlNumber(readOwnExtension('averagebpm')) || totals.avgHr,
    points: [points],
    breaks: starts.filter((_, index) => tracks[index].isBreak),
    laps,
  };
}

/** @returns {import('../activity').Activity[]} */
export function readTcx(database, runsIn) {
  // A multisport session holds its activities deeper down, and its transitions outside them.
  const activities = findChildren(database, 'activities').flatMap((list) =>
    findDescendants(list, 'activity'),
  );
  if (activities.length === 0 && (findChild(database, 'courses') || findChild(database, 'workouts'))) {
    throw new FileError('planned');
  }
  const author = readText(database, 'author', 'name');
  return activities.map((activity) => readActivity(activity, author, runsIn));
}
