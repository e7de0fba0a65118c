import { getFitGarminProductDisplayName } from 'fit-file-parser/profile';
import { MINUTE_MS } from '@/domain/measures';
import { parseZone } from '../activity';
import { isEBikeName } from '../eBikes';
import { FileError } from '../FileError';
import { isIndoorName, parseSport } from '../fileSports';
import { parseTitle } from '../titles';
import { isWatchName } from '../watches';
import { decodeFit } from './decodeFit';
import { readHeartbeats } from './heartbeats';
import { ACTIVITY_FILE, EARLIEST_DATE, REFUSAL_BY_FILE_TYPE, RESTING_INTENSITIES, TIMER } from './profile';
import { listSessions, readEnd } from './sessions';
import { pickLegPoints, pickRows, readLengthPoints, readRecordPoints } from './tables';

/** A triathlon has five; each costs a pass over all records. */
const MAX_SESSIONS = 1000;

const getFileType = ({ messages }) => messages.fileId?.[0].type ?? ACTIVITY_FILE;

/** Each activity in a chain. A chest strap's beats follow it as files without an id. */
function groupActivityFiles(chain) {
  const files = [];
  for (const file of chain) {
    const { session, hr } = file.messages;
    const previous = files.at(-1)?.messages;
    if (session || file.records.time.length > (file.isClosed ? 0 : 1)) files.push(file);
    else if (previous && hr) previous.hr = (previous.hr ?? []).concat(hr);
  }
  return files.filter((file) => getFileType(file) === ACTIVITY_FILE);
}

function readDevice({ fileId: [id] = [{}] }) {
  const maker = id.maker?.replace(/_/g, ' ') ?? '';
  const model = maker === 'garmin' ? getFitGarminProductDisplayName(id.product) : null;
  const madeBy = maker.replace(/\b\w/g, (letter) => letter.toUpperCase());
  const sourceName = String(id.productName || `${madeBy} ${model ?? ''}`).trim();
  // A Garmin newer than the library's list is most likely a watch.
  return {
    maker,
    sourceName,
    fromWatch: isWatchName(`${maker} ${sourceName}`) || (maker === 'garmin' && !model),
  };
}

function readUtcOffset({ activity: [activity] = [{}] }, maker) {
  const minutes = Math.round((activity.localTime - activity.time) / MINUTE_MS / 15) * 15;
  // Other makers fill in UTC where they do not know the zone.
  if (minutes === 0) return maker === 'garmin' ? 0 : null;
  return parseZone(minutes);
}

/** Without a plan to follow, a Wahoo writes its own word for the sport as the workout's name. */
const readTitle = ({ workout: [{ name, steps }] = [{}] }, maker) =>
  maker.startsWith('wahoo') && !steps ? undefined : parseTitle(String(name ?? ''));

function readFitSport({ sport, subSport }) {
  if (sport === undefined) return null;
  const isBroad = ['generic', 'fitness_equipment', 'training'].includes(sport);
  return parseSport(String(isBroad ? subSport : sport)) ?? 'other';
}

/** The timer's stops, each up to the next start. The last may never end. */
function readTimerPauses(events) {
  const pauses = [];
  let stoppedAt = null;
  for (const { event, type, time } of events) {
    if (event !== TIMER.event || !time) continue;
    if (TIMER.stops.includes(type)) stoppedAt ??= time;
    else if (type === TIMER.start && stoppedAt !== null) {
      pauses.push([stoppedAt, time]);
      stoppedAt = null;
    }
  }
  return { pauses, stoppedAt };
}

const readFitLap = (lap) => ({
  start: lap.start,
  end: readEnd(lap),
  activeSeconds: lap.timerS,
  distanceM: lap.distanceM,
  rest: RESTING_INTENSITIES.includes(lap.intensity),
});

function readSessions(file) {
  const { messages } = file;
  const { lap: laps = [], length: lengths = [], event: events = [], hr = [] } = messages;
  const { maker, ...device } = readDevice(messages);
  const { pauses, stoppedAt } = readTimerPauses(events);
  const [records, beats] = [readRecordPoints(file.records), readHeartbeats(hr)];
  const sessions = listSessions(file);
  if (sessions.length > MAX_SESSIONS) throw new FileError('damaged');

  return sessions.flatMap((session, index) => {
    const { start, poolLengthM, endsEarly = false } = session;
    const kind = `${session.sport} ${session.subSport}`;
    if (kind.includes('transition')) return [];
    const end = readEnd(session);
    const from = index === 0 ? -Infinity : start;
    const to = sessions[index + 1]?.start ?? Infinity;
    const startsInside = (message) => message.start >= from && message.start < to;

    const points = [pickLegPoints(records, from, to)];
    const { time } = points[0];
    const ownBeats = pickRows(beats, start, end);
    if (ownBeats.time.length > 0) points.push(ownBeats);
    if (poolLengthM > 0) points.push(readLengthPoints(lengths.filter(startsInside), poolLengthM));

    const isUndated = (time[time.length >> 1] || start) < EARLIEST_DATE;
    const isRecorded = (lap) => !(endsEarly && readEnd(lap) > time.at(-1) + MINUTE_MS);
    // A last stop counts only if the timer's total agrees that nothing was recorded after it.
    const endsStopped = stoppedAt !== null && !(session.timerS > (stoppedAt - start) / 1000);
    return {
      ...device,
      sport: readFitSport(session),
      indoor: isIndoorName(`${session.subSport} ${maker}`) || session.sport === 'fitness_equipment',
      utcOffsetMin: isUndated ? null : readUtcOffset(messages, maker),
      start,
      end,
      activeSeconds: session.timerS,
      distanceM: session.distanceM,
      avgHr: session.avgHr,
      points,
      pauses: endsStopped ? [...pauses, [stoppedAt, Infinity]] : pauses,
      laps: laps.filter(startsInside).filter(isRecorded).map(readFitLap),
      title: readTitle(messages, maker),
      endsEarly,
      isAssisted: isEBikeName(kind),
      isUndated,
      poolLengthM: poolLengthM || undefined,
    };
  });
}

/**
 * @param {() => Promise<void>} pause
 * @returns {Promise<import('../activity').Activity[]>}
 */
export async function readFit(bytes, pause) {
  const chain = await decodeFit(bytes, pause);
  const files = groupActivityFiles(chain);
  if (files.length === 0) {
    const type = getFileType(chain[0]);
    if (type !== ACTIVITY_FILE) throw new FileError(REFUSAL_BY_FILE_TYPE[type] ?? 'deviceData');
    if (chain[0].isCut) throw new FileError('cutOff');
  }
  return files.flatMap(readSessions);
}
