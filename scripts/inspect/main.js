// Prints what the app makes of an input, through the app's own modules. See docs/inspect.md.
import { parseArgs } from 'node:util';
import { parseISO } from 'date-fns/parseISO';
import { METRES_IN } from '@/domain/measures';
import { SPORTS } from '@/domain/sports';
import { runOnHermes } from '../hermes/runOnHermes';
import { answerRequest } from './answerRequest';
import { readInput } from './readInput';
import { recordReads } from './recordedInput';

const USAGE = `Usage: npm run -s inspect -- [--miles] [--sport SPORT] [--start TIME] [--wind M/S@DEGREES] FILE…
       npm run -s inspect -- [--miles] [--sport SPORT] [--start TIME] --tcx FILE
       npm run -s inspect -- --forecast FILE --now TIME [--minutes N]
With --engine hermes, any of these is worked out on the Hermes VM.`;

const OPTIONS = {
  miles: { type: 'boolean' },
  sport: { type: 'string' },
  start: { type: 'string' },
  wind: { type: 'string' },
  tcx: { type: 'boolean' },
  forecast: { type: 'string' },
  now: { type: 'string' },
  minutes: { type: 'string' },
  engine: { type: 'string', default: 'node' },
};

class WrongUsage extends Error {}

const ENGINES = {
  node: (request) => answerRequest(request, readInput),
  /** The VM reads no files, so it is given the parts of them that Node reads for the same request. */
  async hermes(request) {
    const inputs = {};
    await answerRequest(request, (path) => {
      const input = readInput(path);
      return (
        input && recordReads(input, (inputs[path] ??= { name: input.name, size: input.size, parts: {} }))
      );
    });
    return runOnHermes('scripts/inspect/onHermes.js', { request, inputs });
  },
};

function parseWind(text) {
  const numbers = /^(\d+(?:[.,]\d+)?)@(\d+(?:[.,]\d+)?)$/.exec(text)?.slice(1);
  const [windMs, windFromDeg] = numbers?.map((number) => Number(number.replace(',', '.'))) ?? [];
  if (!(windFromDeg <= 360)) throw new WrongUsage('--wind takes m/s and degrees from 0 to 360, as in 4@270.');
  return { windMs, windFromDeg };
}

function parseInstant(option, text = '') {
  const instant = /^\d{4}-\d\d-\d\d/.test(text) ? parseISO(text).getTime() : NaN;
  if (Number.isNaN(instant))
    throw new WrongUsage(`${option} takes a time in ISO 8601, as in 2027-07-06T14:00+02:00.`);
  return instant;
}

function parseMinutes(text) {
  if (text === undefined) return undefined;
  if (!/^\d+$/.test(text) || text < 30 || text > 240)
    throw new WrongUsage('--minutes takes a whole number from 30 to 240.');
  return Number(text);
}

function readArguments() {
  try {
    return parseArgs({ options: OPTIONS, allowPositionals: true });
  } catch (error) {
    throw new WrongUsage(error.message);
  }
}

/** @returns {import('./answerRequest').Request} */
function buildRequest({ values, positionals: paths }) {
  if (values.forecast !== undefined)
    return {
      kind: 'forecast',
      paths: [values.forecast],
      now: parseInstant('--now', values.now),
      minutes: parseMinutes(values.minutes),
    };
  const sport = values.sport?.toLowerCase();
  if (sport !== undefined && !SPORTS.includes(sport))
    throw new WrongUsage(`--sport takes ${SPORTS.join(', ')}.`);
  if (paths.length === 0) throw new WrongUsage('Name a file.');
  if (values.tcx && paths.length > 1) throw new WrongUsage('--tcx takes one file.');
  const wind = values.wind === undefined ? null : parseWind(values.wind);
  const unitM = values.miles ? METRES_IN.mi : METRES_IN.km;
  const start = values.start === undefined ? undefined : parseInstant('--start', values.start);
  return { kind: values.tcx ? 'tcx' : 'workouts', paths, sport, start, wind, unitM };
}

function pickEngine(name) {
  const engine = name.toLowerCase();
  if (!Object.hasOwn(ENGINES, engine)) throw new WrongUsage('--engine takes node or hermes.');
  return ENGINES[engine];
}

async function main() {
  try {
    const args = readArguments();
    const { text, refusal } = await pickEngine(args.values.engine)(buildRequest(args));
    if (refusal) {
      console.error(refusal);
      process.exitCode = 1;
    } else process.stdout.write(text);
  } catch (error) {
    if (!(error instanceof WrongUsage)) throw error;
    console.error(`${error.message}\n${USAGE}`);
    process.exitCode = 2;
  }
}

main();
