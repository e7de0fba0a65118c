// Prints what the app makes of an input, through the app's own modules. See docs/inspect.md.
import { parseArgs } from 'node:util';
import { parseISO } from 'date-fns/parseISO';
import { METRES_IN } from '@/domain/measures';
import { writeTcx } from '@/domain/tcx/writeTcx';
import { SPORTS } from '@/domain/workout/shapes';
import { forecastReport } from './forecast';
import { readRecordings, RefusedFile } from './readRecordings';
import { workoutReport } from './workoutReport';

const USAGE = `Usage: npm run -s inspect -- [--miles] [--sport SPORT] [--wind M/S@DEGREES] FILE…
       npm run -s inspect -- [--miles] [--sport SPORT] --tcx FILE
       npm run -s inspect -- --forecast FILE --now TIME`;

const OPTIONS = {
  miles: { type: 'boolean' },
  sport: { type: 'string' },
  wind: { type: 'string' },
  tcx: { type: 'boolean' },
  forecast: { type: 'string' },
  now: { type: 'string' },
};

class WrongUsage extends Error {}

const asJson = (value) => `${JSON.stringify(value, null, 2)}\n`;

function windFrom(text) {
  const numbers = /^(\d+(?:[.,]\d+)?)@(\d+(?:[.,]\d+)?)$/.exec(text)?.slice(1);
  const [windMs, windFromDeg] = numbers?.map((number) => Number(number.replace(',', '.'))) ?? [];
  if (!(windFromDeg <= 360)) throw new WrongUsage('--wind takes m/s and degrees from 0 to 360, as in 4@270.');
  return { windMs, windFromDeg };
}

function instantFrom(text = '') {
  const instant = /^\d{4}-\d\d-\d\d/.test(text) ? parseISO(text).getTime() : NaN;
  if (Number.isNaN(instant))
    throw new WrongUsage('--now takes a time in ISO 8601, as in 2027-07-06T14:00+02:00.');
  return instant;
}

function readArguments() {
  try {
    return parseArgs({ options: OPTIONS, allowPositionals: true });
  } catch (error) {
    throw new WrongUsage(error.message);
  }
}

async function inspect({ values, positionals: paths }) {
  if (values.forecast !== undefined) return asJson(forecastReport(values.forecast, instantFrom(values.now)));
  const sport = values.sport?.toLowerCase();
  if (sport !== undefined && !SPORTS.includes(sport))
    throw new WrongUsage(`--sport takes ${SPORTS.join(', ')}.`);
  if (paths.length === 0) throw new WrongUsage('Name a file.');
  if (values.tcx && paths.length > 1) throw new WrongUsage('--tcx takes one file.');
  const wind = values.wind === undefined ? null : windFrom(values.wind);
  const unitM = values.miles ? METRES_IN.mi : METRES_IN.km;

  const recordings = readRecordings(paths, sport);
  if (values.tcx) return writeTcx((await recordings.next()).value, { unitM });
  return asJson(await workoutReport(recordings, { unitM, wind }));
}

async function main() {
  try {
    process.stdout.write(await inspect(readArguments()));
  } catch (error) {
    if (!(error instanceof WrongUsage || error instanceof RefusedFile)) throw error;
    console.error(error instanceof WrongUsage ? `${error.message}\n${USAGE}` : error.message);
    process.exitCode = error instanceof WrongUsage ? 2 : 1;
  }
}

main();
