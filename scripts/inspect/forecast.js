import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import * as v from 'valibot';
import { adviseOuting } from '@/domain/score/outing';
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

const reportWindow = ({ start, end, score, tomorrow }) => ({
  start: iso(start),
  end: iso(end),
  score,
  tomorrow,
});

/** What Today makes of the forecast in a file at `now`, in the process's zone. With `minutes`, also when to go. */
export function buildForecastReport(path, now, readInput, minutes) {
  const hours = readHours(path, readInput(path));
  function reportFor(activity) {
    const outlook = buildOutlook(hours, activity, now);
    const report = {
      hours: outlook.today.hours.map(({ start, score, reason }) => ({ hour: iso(start), score, reason })),
      best: outlook.best && reportWindow(outlook.best),
    };
    if (!minutes) return report;
    const { outing } = adviseOuting(outlook, { activity, minutes, now });
    return { ...report, go: outing && { ...reportWindow(outing), headingDeg: outing.headingDeg } };
  }
  return Object.fromEntries(ACTIVITIES.map((activity) => [activity, reportFor(activity)]));
}
