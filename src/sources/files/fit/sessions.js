import { MINUTE_MS } from '@/domain/measures';
import { RECORD_ACTIVITIES } from './profile';

/** The instant at which a session or a lap ends. */
export const readEnd = ({ start, elapsedS }) => start + Math.round(elapsedS * 1000);

/** A device that never wrote its summary may name the sport elsewhere. */
function findUnsummarisedSport({ messages: { sport, lap }, records }) {
  const named = sport?.at(-1) ?? lap?.[0];
  return { sport: named?.sport ?? RECORD_ACTIVITIES[records.activity?.[0]], subSport: named?.subSport };
}

/** Newer watches put the summary first, so a file that is cut short states totals that its records never reach. */
function dropUnreachedTotals(session, lastTime) {
  if (!(readEnd(session) > lastTime + MINUTE_MS)) return session;
  const { start, sport, subSport, poolLengthM } = session;
  return start < lastTime ? { start, sport, subSport, poolLengthM, endsEarly: true } : [];
}

/**
 * A file's sessions in time order, with `endsEarly` on one whose end the file lacks.
 * @param {import('./decodeFit').FitFile} file
 */
export function listSessions(file) {
  const { messages, records, isClosed, isCut } = file;
  const unsummarised = { ...findUnsummarisedSport(file), endsEarly: !isClosed };
  if (!messages.session) return [unsummarised];
  const sessions = [...messages.session].sort((a, b) => a.start - b.start);
  if (isClosed) return sessions;

  const lastTime = records.time.at(-1);
  const lastEnd = readEnd(sessions.at(-1));
  // The battery died in a later leg.
  if (lastTime > lastEnd + MINUTE_MS) return [...sessions, { ...unsummarised, start: lastEnd }];
  const isSummaryFirst = messages.session[0].recordsBefore === 0;
  return isCut && isSummaryFirst && lastTime
    ? sessions.flatMap((session) => dropUnreachedTotals(session, lastTime))
    : sessions;
}
