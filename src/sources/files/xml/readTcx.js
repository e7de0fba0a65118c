import { zoneOrNull } from '../activity';
import { FileError } from '../FileError';
import { soundsIndoor, sportNamed } from '../fileSports';
import { isWatchName } from '../watches';
import { readAttribute, childAt, childrenNamed, descendantsNamed, textAt } from './nodes';
import { readPoints } from './readPoints';
import { parseInstant, parseXmlNumber, parseUtcOffset } from './values';

const total = (laps, valueOf) => laps.reduce((sum, lap) => sum + valueOf(lap), 0);

const readTcxLap = (lap) => ({
  start: parseInstant(readAttribute(lap, 'starttime')),
  activeSeconds: parseXmlNumber(textAt(lap, 'totaltimeseconds')),
  distanceM: parseXmlNumber(textAt(lap, 'distancemeters')),
  avgHr: parseXmlNumber(textAt(lap, 'averageheartratebpm')) || NaN,
  rest: /rest/i.test(textAt(lap, 'intensity')),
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
  const lapNodes = childrenNamed(activity, 'lap');
  const laps = lapNodes.map(readTcxLap);
  // Every lap opens a Track of its own, so only a further one in the same lap is a break.
  const tracks = [...lapNodes, activity].flatMap((parent) =>
    childrenNamed(parent, 'track').map((track, index) => ({ track, isBreak: index > 0 })),
  );
  const { points, starts, utcOffsetMin } = readPoints(tracks.map(({ track }) => runsIn(track, 'trackpoint')));

  // This app's own export adds what TCX has no place for.
  const exported = (name) => textAt(activity, 'extensions', 'workout', name);
  const kind = exported('sport') || readAttribute(activity, 'sport');
  const device = textAt(activity, 'creator', 'name') || author;
  const exportedOffset = parseXmlNumber(exported('utcoffsetminutes'));
  const totals = sumLaps(laps);
  return {
    sport: sportNamed(kind),
    indoor: exported('indoor') === 'true' || soundsIndoor(`${kind} ${device}`),
    sourceName: device || exported('source'),
    fromWatch: isWatchName(device),
    utcOffsetMin:
      zoneOrNull(exportedOffset) ?? utcOffsetMin ?? parseUtcOffset(readAttribute(lapNodes[0], 'starttime')),
    start: laps[0]?.start,
    ...totals,
    avgHr: parseXmlNumber(exported('averagebpm')) || totals.avgHr,
    points: [points],
    breaks: starts.filter((_, index) => tracks[index].isBreak),
    laps,
  };
}

/** @returns {import('../activity').Activity[]} */
export function readTcx(database, runsIn) {
  // A multisport session holds its activities deeper down, and its transitions outside them.
  const activities = childrenNamed(database, 'activities').flatMap((list) =>
    descendantsNamed(list, 'activity'),
  );
  if (activities.length === 0 && (childAt(database, 'courses') || childAt(database, 'workouts'))) {
    throw new FileError('planned');
  }
  const author = textAt(database, 'author', 'name');
  return activities.map((activity) => readActivity(activity, author, runsIn));
}
