import { FIT_SPORT, fitBytes, resealFit, WATCH_ID } from '@test/fitFiles';
import { readWorkoutFile } from '../readWorkoutFile';

const START = Date.UTC(2026, 4, 10, 7);
const at = (seconds) => START + seconds * 1000;

const SPORT = ['sport', { sport: FIT_SPORT.run }];
const records = (count) =>
  Array.from({ length: count }, (_, row) => ['record', { time: at(row * 10), distance: row * 30, hr: 150 }]);
const session = (seconds, sport = FIT_SPORT.run) => [
  'session',
  { time: at(seconds), start: START, elapsedS: seconds, timerS: seconds, distanceM: seconds * 3, sport },
];
const WHOLE = fitBytes([WATCH_ID, SPORT, ...records(31), session(300)]);
const UNSUMMARISED = fitBytes([WATCH_ID, SPORT, ...records(31)]).subarray(0, -2);

const withoutSize = (bytes) => Uint8Array.from(bytes).fill(0, 4, 8);
const read = (...parts) => readWorkoutFile({ name: 'a.fit', bytes: Buffer.concat(parts) });
const outcomeOf = (...parts) =>
  read(...parts).then(
    ([{ sport, end, endsEarly = false }]) => [sport, (end - START) / 1000, endsEarly],
    (error) => error.code,
  );

test.each(
  [
    ['a size of 0 and no summary', [withoutSize(UNSUMMARISED)], 300, true],
    ['a last record that is cut short', [withoutSize(UNSUMMARISED).subarray(0, -3)], 290, true],
    ['a checksum after a record that is cut short', [resealFit(UNSUMMARISED.subarray(0, -3))], 290, true],
    ['unwritten space of zeros', [withoutSize(UNSUMMARISED), Buffer.alloc(4000)], 300, true],
    ['unwritten space of ones', [withoutSize(UNSUMMARISED), Buffer.alloc(4000, 0xff)], 300, true],
    ['a summary and a checksum of 0', [WHOLE.subarray(0, -2), Buffer.alloc(2)], 300, false],
    ['a summary and no checksum', [WHOLE.subarray(0, -2)], 300, false],
    ['a summary and a size of 0', [withoutSize(WHOLE)], 300, false],
  ].map(([what, parts, seconds, endsEarly]) => ({ what, parts, seconds, endsEarly })),
)('a file with $what opens, and ends early: $endsEarly', async ({ parts, seconds, endsEarly }) => {
  expect(await outcomeOf(...parts)).toEqual(['run', seconds, endsEarly]);
});

test('a whole file with a wrong checksum is refused', async () => {
  expect(await outcomeOf(WHOLE.subarray(0, -2), Buffer.from([1, 2]))).toBe('damaged');
});

test('wherever a file is cut, it gives its whole records, or is cut off before the second', async () => {
  const outcomes = [];
  for (let length = 12; length <= UNSUMMARISED.length; length++) {
    const outcome = String(await outcomeOf(WHOLE.subarray(0, length)));
    if (outcome !== outcomes.at(-1)) outcomes.push(outcome);
  }
  expect(outcomes).toEqual([
    'cutOff',
    ...Array.from({ length: 30 }, (_, row) => `run,${row * 10 + 10},true`),
  ]);
});

test('totals that stand first count for nothing once the records are cut short', async () => {
  const summaryFirst = fitBytes([WATCH_ID, session(300), ...records(31)]);
  expect(await read(summaryFirst.subarray(0, summaryFirst.length / 2))).toMatchObject([
    { sport: 'run', endsEarly: true, distanceM: null, activeSeconds: null },
  ]);
});

test('a battery that dies in a later leg leaves the earlier one whole', async () => {
  const [ride, run] = await read(
    withoutSize(fitBytes([WATCH_ID, ...records(31), session(100, FIT_SPORT.cycle), SPORT]).subarray(0, -2)),
  );
  expect([ride.sport, ride.distanceM, ride.endsEarly]).toEqual(['cycle', 300, undefined]);
  expect(run).toMatchObject({ sport: 'run', start: at(100), end: at(300), endsEarly: true });
});
