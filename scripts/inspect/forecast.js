import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import * as v from 'valibot';
import { buildOutlook } from '@/domain/score/outlook';
import { ACTIVITIES } from '@/domain/score/shapes';
import { RefusedFile } from './readRecordings';

const isTime = (text) => isValid(parseISO(text));
const Hours = v.pipe(v.array(v.looseObject({ hour: v.pipe(v.string(), v.check(isTime)) })), v.nonEmpty());

const iso = (instant) => new Date(instant).toISOString();

function readHours(path, { bytes, problem }) {
  if (problem) throw new RefusedFile(`${path}: The file cannot be read.`);
  try {
    return v.parse(Hours, JSON.parse(new TextDecoder().decode(bytes)));
  } catch (cause) {
    const why = 'This is not a forecast: it must be a JSON list of hours, each with its start in "hour".';
    throw new RefusedFile(`${path}: ${why}`, { cause });
  }
}

/** What Today makes of the forecast in a file at `now`, in the process's zone. */
export function buildForecastReport(path, now, readInput) {
  const hours = readHours(path, readInput(path));
  function reportFor(activity) {
    const { today, best } = buildOutlook(hours, activity, now);
    return {
      hours: today.hours.map(({ start, score, reason }) => ({ hour: iso(start), score, reason })),
      best: best && {
        start: iso(best.start),
        end: iso(best.end),
        score: best.score,
        tomorrow: best.tomorrow,
      },
    };
  }
  return Object.fromEntries(ACTIVITIES.map((activity) => [activity, reportFor(activity)]));
}
