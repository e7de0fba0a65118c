import { fitBytes, fitOf, resealFit, WATCH_ID } from '@test/fitFiles';
import { buildRecording } from '@test/recordings';
import { fileOf, gpxOf, tcxOf } from '@test/xmlFiles';
import { MAX_FILE_BYTES } from './FileError';
import { readWorkoutFile } from './readWorkoutFile';

const RUN = buildRecording({ legs: [{ seconds: 2, hr: 150 }] });
const [GPX, TCX, FIT] = [gpxOf(RUN), tcxOf(RUN), fitOf(RUN)];

const outcomeOf = (content) =>
  readWorkoutFile(typeof content === 'string' ? fileOf(content) : { name: 'a', bytes: content }).then(
    () => 'opened',
    (error) => error.code ?? error,
  );

/** The GPX file with that many levels in all, counting its root. */
const nested = (levels) =>
  GPX.replace('</gpx>', `${'<a>'.repeat(levels - 1)}${'</a>'.repeat(levels - 1)}</gpx>`);
const tcxWith = (inside) => `<TrainingCenterDatabase>${inside}</TrainingCenterDatabase>`;

test.each(
  [
    ['nothing', '', 'empty'],
    ['plain text', 'date,km\n2026-05-10,5', 'notWorkout'],
    ['a web page', '<!doctype html><html><body><p>Sign in', 'notWorkout'],
    ['a picture', Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 13, 10, 26, 10, 0, 0, 0, 13), 'notWorkout'],
    ['only waypoints', '<gpx><wpt lat="52" lon="5"/></gpx>', 'notWorkout'],
    ['no activities', tcxWith('<Activities/>'), 'notWorkout'],
    ['a FIT file of settings', fitBytes([['fileId', { type: 2 }]]), 'deviceData'],
    [
      'a day of monitoring',
      fitBytes([
        ['fileId', { type: 32 }],
        ['record', { time: RUN.start }],
      ]),
      'deviceData',
    ],
    ['a FIT plan', fitBytes([['fileId', { type: 5 }]]), 'planned'],
    ['a FIT activity with nothing in it', fitBytes([WATCH_ID]), 'notWorkout'],
    ['a great many elements', `<gpx>${'<a/>'.repeat(400_000)}</gpx>`, 'notWorkout'],
    ['a GPX route', '<gpx><rte><rtept lat="52" lon="5"/></rte></gpx>', 'route'],
    ['a TCX course', TCX.replace(/(<\/?)Activities/g, '$1Courses'), 'route'],
    ['a TCX plan', tcxWith('<Workouts><Workout Sport="Running"/></Workouts>'), 'planned'],
    [
      'a FIT course',
      fitBytes([
        ['fileId', { type: 6 }],
        ['record', { time: RUN.start }],
      ]),
      'route',
    ],
    ['a track without times', GPX.replace(/<time>.*<\/time>/g, ''), 'noTimes'],
    ['a track with one time throughout', GPX.replace(/:0\d\.000Z/g, ':00Z'), 'noTimes'],
    ['a track from 1970', GPX.replaceAll('2026', '1970'), 'noTimes'],
    ['an end tag that is missing', GPX.replace('</trkpt>', ''), 'damaged'],
    ['an end tag too many', GPX.replace('</trkpt>', '</trkpt></trkpt>'), 'damaged'],
    ['an end tag of another name', TCX.replace('</Position>', '</Place>'), 'damaged'],
    ['two documents in one file', GPX + GPX, 'damaged'],
    ['UTF-16', Buffer.from(`\uFEFF${GPX}`, 'utf16le'), 'utf16'],
    ['64 levels', nested(64), 'opened'],
    ['65 levels', nested(65), 'tooDeep'],
    ['a million levels that never end', `<gpx>${'<a>'.repeat(1e6)}`, 'tooDeep'],
    [
      '65 levels inside a point',
      GPX.replace('<ele>', `${'<a>'.repeat(61)}${'</a>'.repeat(61)}<ele>`),
      'tooDeep',
    ],
    ['one byte over the limit', new Uint8Array(MAX_FILE_BYTES + 1), 'tooLarge'],
  ].map(([what, content, outcome]) => ({ what, content, outcome })),
)('$what: $outcome', async ({ content, outcome }) => {
  expect(await outcomeOf(content)).toBe(outcome);
});

test.each([
  ['GPX', GPX.trimEnd(), GPX.indexOf('<gpx') + 4],
  ['TCX', TCX.trimEnd(), TCX.indexOf(' xmlns')],
])('%s is cut off wherever it is cut', async (_, whole, recognisedFrom) => {
  const outcomes = new Set();
  for (let length = recognisedFrom; length < whole.length; length++) {
    outcomes.add(await outcomeOf(whole.slice(0, length)));
  }
  expect([...outcomes]).toEqual(['cutOff']);
});

test('FIT is damaged whichever bit after its header is flipped', async () => {
  const outcomes = new Set();
  for (let bit = 14 * 8; bit < FIT.length * 8; bit++) {
    outcomes.add(
      await outcomeOf(FIT.map((byte, index) => (index === bit >> 3 ? byte ^ (1 << (bit % 8)) : byte))),
    );
  }
  expect([...outcomes]).toEqual(['damaged']);
});

test('FIT is too long past a million messages', async () => {
  const heartRateOnly = Uint8Array.of(0x41, 0, 0, 20, 0, 1, 3, 1, 2);
  const records = Buffer.alloc(2_000_000, Uint8Array.of(1, 150));
  const bytes = resealFit(Buffer.concat([FIT.subarray(0, -2), heartRateOnly, records]));
  expect(await outcomeOf(bytes)).toBe('tooLong');
});

test('an entity that a doctype defines is never expanded', async () => {
  const text = GPX.replace('<gpx ', '<!DOCTYPE gpx [<!ENTITY me "expanded">]><gpx ').replace(
    '"Test"',
    '"&me;"',
  );
  expect(await readWorkoutFile(fileOf(text))).toMatchObject([{ sourceName: '&me;' }]);
});
