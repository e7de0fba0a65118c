import FitParser, { getFitGarminProductDisplayName } from 'fit-file-parser';
import { MINUTE_MS } from '@/domain/measures';
import { parseZone } from '../activity';
import { FileError } from '../FileError';
import { isIndoorName, parseSport } from '../fileSports';
import { isWatchName } from '../watches';
import { countMessages } from './countMessages';
import { readHeartbeats } from './heartbeats';
import { readLengthPoints, readRecordPoints, buildTable } from './tables';

const PLANNED_TYPES = ['course', 'workout', 'segment', 'schedules'];
/** The parser holds every message as an object, so 50 MB of them would exhaust a phone. */
const MAX_MESSAGES = 1_000_000;
const CUT_OFF = /exceeds input length|CRC missing|to small/;

/** The messages of each file in the chain, by name. */
async function decode(bytes) {
  try {
    // Without `force`, the parser checks each file's CRC.
    const files = await new FitParser({ force: false }).parseFilesAsync(bytes);
    return files.map((file) => file.messages ?? {});
  } catch (cause) {
    throw new FileError(CUT_OFF.test(cause.message) ? 'cutOff' : 'damaged', { cause });
  }
}

/** Each activity in a chain. A chest strap's beats follow it as files without an id. */
function groupActivityFiles(chain) {
  const files = [];
  for (const messages of chain) {
    const previous = files.at(-1);
    if (messages.session || messages.record) files.push(messages);
    else if (previous && messages.hr) previous.hr = (previous.hr ?? []).concat(messages.hr);
  }
  return files.filter((file) => (file.file_id?.[0].type ?? 'activity') === 'activity');
}

function readDevice({ file_id: [id] = [{}] }) {
  const maker = typeof id.manufacturer === 'string' ? id.manufacturer.replace(/_/g, ' ') : '';
  const model = maker === 'garmin' ? getFitGarminProductDisplayName(id.product) : null;
  const madeBy = maker.replace(/\b\w/g, (letter) => letter.toUpperCase());
  const sourceName = String(id.product_name || `${madeBy} ${model ?? ''}`).trim();
  // A Garmin newer than the parser's list is most likely a watch.
  return {
    maker,
    sourceName,
    fromWatch: isWatchName(`${maker} ${sourceName}`) || (maker === 'garmin' && !model),
  };
}

function readUtcOffset({ activity: [activity] = [{}] }, maker) {
  const minutes = Math.round((activity.local_timestamp - activity.timestamp) / MINUTE_MS / 15) * 15;
  // Other makers fill in UTC where they do not know the zone.
  if (minutes === 0) return maker === 'garmin' ? 0 : null;
  return parseZone(minutes);
}

function readFitSport({ sport, sub_sport: detail }) {
  if (sport === undefined) return null;
  const isBroad = ['generic', 'fitness_equipment', 'training'].includes(sport);
  return parseSport(String(isBroad ? detail : sport)) ?? 'other';
}

/** The timer's stops, each up to the next start. The last may never end. */
function readTimerPauses(events) {
  const pauses = [];
  let stoppedAt = null;
  for (const { event, event_type: type, timestamp } of events) {
    if (event !== 'timer' || !timestamp) continue;
    if (String(type).startsWith('stop')) stoppedAt ??= +timestamp;
    else if (type === 'start' && stoppedAt !== null) {
      pauses.push([stoppedAt, +timestamp]);
      stoppedAt = null;
    }
  }
  return { pauses, stoppedAt };
}

const readEnd = (message) => +message.start_time + Math.round(message.total_elapsed_time * 1000);

const readFitLap = (lap) => ({
  start: +lap.start_time,
  end: readEnd(lap),
  activeSeconds: lap.total_timer_time,
  distanceM: lap.total_distance,
  rest: lap.intensity === 'rest' || lap.intensity === 'recovery',
});

/** A file whose device never wrote its summary still has its points, and may name its sport elsewhere. */
function listSessions(file) {
  if (file.session) return [...file.session].sort((a, b) => a.start_time - b.start_time);
  const named = file.sport?.[0] ?? file.lap?.[0];
  return [{ sport: named?.sport ?? file.record[0].activity_type, sub_sport: named?.sub_sport }];
}

function readSessions(file) {
  const { record: records = [], lap: laps = [], length: lengths = [], event: events = [], hr = [] } = file;
  const { maker, ...device } = readDevice(file);
  const { pauses, stoppedAt } = readTimerPauses(events);
  const beats = readHeartbeats(hr);
  const sessions = listSessions(file);

  return sessions.flatMap((session, index) => {
    if (`${session.sport} ${session.sub_sport}`.includes('transition')) return [];
    const [start, end] = [+session.start_time, readEnd(session)];
    const from = index === 0 ? -Infinity : start;
    const to = +(sessions[index + 1]?.start_time ?? Infinity);
    const startsInside = (message) => message.start_time >= from && message.start_time < to;

    const points = [readRecordPoints(records, from, to)];
    const ownBeats = beats.filter(({ time }) => time >= start && time <= end);
    if (ownBeats.length > 0) points.push(buildTable(ownBeats, { time: 'time', hr: 'bpm' }));
    if (session.pool_length > 0)
      points.push(readLengthPoints(lengths.filter(startsInside), session.pool_length));

    // A last stop counts only if the timer's total agrees that nothing was recorded after it.
    const endsStopped = stoppedAt !== null && !(session.total_timer_time > (stoppedAt - start) / 1000);
    return {
      ...device,
      sport: readFitSport(session),
      indoor: isIndoorName(`${session.sub_sport} ${maker}`) || session.sport === 'fitness_equipment',
      utcOffsetMin: readUtcOffset(file, maker),
      start,
      end,
      activeSeconds: session.total_timer_time,
      distanceM: session.total_distance,
      avgHr: session.avg_heart_rate,
      points,
      pauses: endsStopped ? [...pauses, [stoppedAt, Infinity]] : pauses,
      laps: laps.filter(startsInside).map(readFitLap),
    };
  });
}

/** @returns {Promise<import('../activity').Activity[]>} */
export async function readFit(bytes) {
  if (countMessages(bytes, MAX_MESSAGES) > MAX_MESSAGES) throw new FileError('tooLong');
  const chain = await decode(bytes);
  const files = groupActivityFiles(chain);
  if (files.length === 0 && PLANNED_TYPES.includes(chain[0].file_id?.[0].type))
    throw new FileError('planned');
  return files.flatMap(readSessions);
}
