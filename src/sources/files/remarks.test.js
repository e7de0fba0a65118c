import { FIT_SPORT, FIT_SUB_SPORT, fitBytes, WATCH_ID } from '@test/fitFiles';
import { buildRecording } from '@test/recordings';
import { fileOf, gpxOf, tcxOf } from '@test/xmlFiles';
import { readWorkoutFile } from './readWorkoutFile';

const RUN = buildRecording({ legs: [{ seconds: 5 }] });
const [GPX, TCX] = [gpxOf(RUN), tcxOf(RUN)];

const readXml = async (text) => (await readWorkoutFile(fileOf(text)))[0];
const readFit = async (session, ...others) => {
  const totals = { start: RUN.start, elapsedS: 60, sport: FIT_SPORT.run, ...session };
  return (
    await readWorkoutFile({ name: 'a', bytes: fitBytes([...others, WATCH_ID, ['session', totals]]) })
  )[0];
};
const inActivity = (xml) => TCX.replace('<Creator>', `${xml}<Creator>`);

describe('the title', () => {
  test.each([
    ['Club 3k', 'Club 3k'],
    ['  Zoë &amp;\n me 🏃 ', 'Zoë & me 🏃'],
    ['5 x 1000', '5 x 1000'],
    ['皇居ラン', '皇居ラン'],
    ['2026-05-10T07:00:00Z', undefined],
    ['Running 5/10/26 7:00 am', undefined],
    ['Route 2026-05-10 7:00am', undefined],
    ['Track 001', undefined],
    ['activity_123.gpx', undefined],
    ['Activity 0a1b2c3d4e5f6a7b8c9d', undefined],
    ['Untitled', undefined],
    ['', undefined],
  ])('from the name %j is %j in each format', async (name, title) => {
    const recordings = [
      await readXml(GPX.replace('Out and about', name)),
      await readXml(inActivity(`<Training><Plan><Name>${name}</Name></Plan></Training>`)),
      await readFit({}, ['workout', { name: name.replace('&amp;', '&') }]),
    ];
    expect(recordings.map((recording) => recording.title)).toEqual([title, title, title]);
  });

  test('is a GPX file’s own name where its one track has none', async () => {
    const text = GPX.replace('Out and about', '').replace(
      '<trk>',
      '<metadata><name>Canal</name></metadata><trk>',
    );
    expect((await readXml(text)).title).toBe('Canal');
  });

  test('is a TCX file’s notes, unless they are a description', async () => {
    const titleOf = async (notes) => (await readXml(inActivity(`<Notes>${notes}</Notes>`))).title;
    expect(await titleOf('Canal loop')).toBe('Canal loop');
    expect(await titleOf('Felt good.\nNew shoes.')).toBeUndefined();
  });
});

describe('an e-bike', () => {
  test.each([
    ['EBikeRide', true],
    ['e_bike_fitness', true],
    ['EMountainBikeRide', true],
    ['E-Bike', true],
    ['Vélo électrique', true],
    ['Mountain Biking', undefined],
    ['Race bike', undefined],
    ['VirtualRide', undefined],
  ])('by the word %s: %s', async (word, isAssisted) => {
    for (const text of [GPX.replace('running', word), TCX.replace('Running', word)]) {
      const recording = await readXml(text);
      expect([recording.sport, recording.isAssisted]).toEqual(['cycle', isAssisted]);
    }
  });

  test.each([
    { sport: FIT_SPORT.eBike },
    { sport: FIT_SPORT.cycle, subSport: FIT_SUB_SPORT.eBike },
    { sport: FIT_SPORT.cycle, subSport: FIT_SUB_SPORT.eMountainBike },
  ])('in FIT: %j', async (session) => {
    expect(await readFit(session)).toMatchObject({ sport: 'cycle', isAssisted: true });
  });
});

test('a FIT clock that counts from power-on gives no date and no zone', async () => {
  const start = Date.UTC(1989, 11, 31, 0, 20);
  const activity = ['activity', { time: start, localTime: start }];
  expect(await readFit({ start }, activity)).toMatchObject({ isUndated: true, utcOffsetMin: null });
  expect((await readFit({})).isUndated).toBeUndefined();
});

test('a pool states its length', async () => {
  expect((await readFit({ sport: FIT_SPORT.swim, poolM: 22.86 })).poolLengthM).toBe(22.86);
});
