import { findBestEfforts } from '@/domain/records/bestEfforts';
import { writeTcx } from '@/domain/tcx/writeTcx';
import { analyse } from '@/domain/workout/analysis/analyse';
import { buildDetail } from '@/domain/workout/detail/buildDetail';
import { buildSplits } from '@/domain/workout/splits/splits';
import { fitOf, resealFit } from '@test/fitFiles';
import { buildRecording } from '@test/recordings';
import { fileOf, gpxOf, tcxOf } from '@test/xmlFiles';
import { seededRandom } from '../health/sample/waves';
import { FileError } from './FileError';
import { readWorkoutFile } from './readWorkoutFile';

const MUTANTS = 1000;
const LEG = { distanceM: 600, gradient: 0.02, hr: 150, cadence: 174 };
const RUN = buildRecording({ legs: [LEG, { pauseS: 60 }, { ...LEG, headingDeg: 90 }], stepS: 10 });

const ODD_TEXT = [
  '<',
  '>',
  '/>',
  '</',
  '"',
  '&',
  '<!--',
  '<![CDATA[',
  '<?',
  '<script>',
  '\0',
  '<trkpt/>',
  '<Lap>',
];
const ODD_VALUES = [
  '',
  '-1',
  '0',
  '1e308',
  '1e-320',
  'NaN',
  'Infinity',
  '99999999',
  '2026-06-05T07:00:00Z',
  '2199-01-01T00:00:00Z',
];

/** Ways to spoil a file that is held as one character a byte. `below(n)` is a random whole number. */
const SPOILERS = [
  (text, at, below) => text.slice(0, at) + String.fromCharCode(below(256)) + text.slice(at + 1),
  (text, at, below) => text.slice(0, at) + text.slice(at + 1 + below(200)),
  (text, at, below) => text.slice(0, at + below(400)) + text.slice(at),
  (text, at, below) => text.slice(0, at) + ODD_TEXT[below(ODD_TEXT.length)] + text.slice(at),
  (text, at) => text.slice(0, at),
];
/** These leave XML well formed, so that nonsense gets as far as the analysis. */
const VALUE_SPOILERS = [
  (text, at, below) => text.slice(0, at) + text.slice(at).replace(/\d/, below(10)),
  (text, at, below) =>
    text.slice(0, at) + text.slice(at).replace(/(?<=[>"])\d[^<"]*/, ODD_VALUES[below(ODD_VALUES.length)]),
];

function mutate(bytes, spoilers, below) {
  let text = Buffer.from(bytes).toString('latin1');
  for (let left = 1 + below(5); left > 0; left--) {
    // The totals lie near the two ends, and deserve as many hits as the points.
    const at = [below(text.length), below(700), Math.max(0, text.length - below(150))][below(3)];
    text = spoilers[below(spoilers.length)](text, at, below);
  }
  return Buffer.from(text, 'latin1');
}

const xmlMutant = (bytes) => (below) => mutate(bytes, below(2) ? SPOILERS : VALUE_SPOILERS, below);

/** Most get a true checksum again, or that alone would refuse them all. */
const fitMutant = (bytes) => (below) => {
  if (below(4) === 0) return mutate(bytes, SPOILERS, below);
  const records = mutate(bytes.subarray(14, -2), below(4) ? SPOILERS.slice(0, 1) : SPOILERS, below);
  return resealFit([...bytes.subarray(0, 14), ...records]);
};

function expectSoundFigures(recording) {
  const analysis = analyse(recording);
  const { start, end, activeSeconds, distanceM, avgHr, elevationGainM } = analysis.summary;
  const splits = buildSplits(buildDetail(analysis), { unitM: 1000 });
  const figures = [start, end, activeSeconds, distanceM ?? 0, avgHr ?? 0, elevationGainM ?? 0];
  figures.push(...splits.map((split) => split.seconds), ...findBestEfforts(analysis.track).flat());
  expect(figures.filter((figure) => !(figure >= 0 && figure < 1e13))).toEqual([]);
  expect(writeTcx(recording)).not.toMatch(/>(NaN|-?Infinity|undefined)</);
}

test.each([
  ['TCX', xmlMutant(fileOf(tcxOf(RUN)).bytes)],
  ['GPX', xmlMutant(fileOf(gpxOf(RUN)).bytes)],
  ['FIT', fitMutant(fitOf(RUN))],
])(`each of ${MUTANTS} spoilt %s files gives sound figures or a refusal`, async (_, mutantFrom) => {
  const outcomes = { opened: 0, refused: 0 };
  for (let seed = 1; seed <= MUTANTS; seed++) {
    const random = seededRandom(seed);
    const bytes = mutantFrom((limit) => Math.floor(random() * limit));
    try {
      (await readWorkoutFile({ name: 'spoilt', bytes })).forEach(expectSoundFigures);
      outcomes.opened++;
    } catch (error) {
      if (!(error instanceof FileError)) throw new Error(`Seed ${seed}: ${error.stack}`);
      outcomes.refused++;
    }
  }
  expect(Math.min(outcomes.opened, outcomes.refused)).toBeGreaterThan(MUTANTS / 10);
});
