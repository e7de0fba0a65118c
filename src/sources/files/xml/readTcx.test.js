import { fileOf } from '@test/xmlFiles';
import { readWorkoutFile } from '../readWorkoutFile';

const START = Date.UTC(2026, 4, 10, 7);
const at = (seconds) => new Date(START + seconds * 1000).toISOString();

const point = (seconds, inside = '') => `<Trackpoint><Time>${at(seconds)}</Time>${inside}</Trackpoint>`;
const track = (...seconds) => `<Track>${seconds.map((each) => point(each)).join('')}</Track>`;
const lap = (startS, seconds, metres, inside = '') =>
  `<Lap StartTime="${at(startS)}"><TotalTimeSeconds>${seconds}</TotalTimeSeconds>` +
  `<DistanceMeters>${metres}</DistanceMeters>${inside}</Lap>`;
const activity = (sport, inside) => `<Activity Sport="${sport}">${inside}</Activity>`;
const heartRate = (bpm) => `<AverageHeartRateBpm><Value>${bpm}</Value></AverageHeartRateBpm>`;

const read = (inside) =>
  readWorkoutFile(
    fileOf(`<TrainingCenterDatabase><Activities>${inside}</Activities></TrainingCenterDatabase>`),
  );

test('the totals are the laps’, with the heart rate weighed by time', async () => {
  const laps =
    lap(0, 300, 1000, heartRate(160)) + lap(360, 100, 200, `${heartRate(120)}<Intensity>Resting</Intensity>`);
  expect(await read(activity('Running', laps))).toMatchObject([
    {
      sport: 'run',
      start: START,
      end: START + 460_000,
      activeSeconds: 400,
      distanceM: 1200,
      avgHr: 150,
      route: null,
      laps: [
        { startS: 0, endS: 360, activeSeconds: 300, distanceM: 1000, rest: false },
        { startS: 360, endS: 460, activeSeconds: 100, distanceM: 200, rest: true },
      ],
    },
  ]);
});

test('totals of zero, and a heart rate that one lap lacks, are not stated', async () => {
  const [zeros] = await read(activity('Running', lap(0, 0, 0, track(0, 60))));
  expect(zeros).toMatchObject({ activeSeconds: null, distanceM: null, end: START + 60_000 });
  const [partly] = await read(activity('Running', lap(0, 60, 200, heartRate(150)) + lap(60, 60, 200)));
  expect(partly.avgHr).toBeNull();
});

test('a second track in a lap is a break, and a new lap is not', async () => {
  const laps = lap(0, 20, 60, track(0, 10) + track(50, 60)) + lap(60, 10, 30, track(61, 70));
  expect(await read(activity('Running', laps))).toMatchObject([{ breaks: [50] }]);
});

test.each([
  ['Running', '<Extensions><TPX><RunCadence>87</RunCadence></TPX></Extensions>', 'cadence', 174],
  ['Running', '<Cadence>87</Cadence>', 'cadence', 174],
  [
    'Running',
    '<Extensions><x:TPX><x:RunCadence>87</x:RunCadence></x:TPX></Extensions><Cadence>0</Cadence>',
    'cadence',
    174,
  ],
  ['Biking', '<Cadence>87</Cadence>', 'cycleCadence', 87],
  ['Biking', '<Extensions><TPX><Watts>210</Watts></TPX></Extensions>', 'cyclePower', 210],
  ['Other', '<HeartRateBpm xsi:type="x"><Value>150</Value></HeartRateBpm>', 'hr', 150],
  ['Other', '<HeartRateBpm>150</HeartRateBpm>', 'hr', 150],
])('%s with %s has the %s %d', async (sport, inside, metric, value) => {
  const [{ series }] = await read(activity(sport, lap(0, 1, 3, `<Track>${point(0, inside)}</Track>`)));
  expect(series).toEqual({ [metric]: { t: Float64Array.of(0), v: Float64Array.of(value) } });
});

test('each activity is a workout, also in a multisport session, whose transitions are none', async () => {
  const session = `<MultiSportSession><FirstSport>${activity('Biking', lap(0, 60, 500))}</FirstSport>
    <NextSport><Transition StartTime="${at(60)}"><TotalTimeSeconds>30</TotalTimeSeconds></Transition>
    ${activity('Running', lap(90, 60, 200))}</NextSport></MultiSportSession>`;
  const recordings = await read(activity('Other', lap(9000, 60, 0)) + session);
  expect(recordings.map(({ sport }) => sport)).toEqual(['other', 'cycle', 'run']);
  expect(new Set(recordings.map(({ sourceId }) => sourceId)).size).toBe(1);
});

test('reads a track that lies outside any lap, and a file that names no sport', async () => {
  expect(await read(`<Activity>${track(0, 60)}</Activity>`)).toMatchObject([
    { sport: null, end: START + 60_000 },
  ]);
});

test('the creator names the source, and the file does where there is none', async () => {
  const creator = '<Creator><Name>Polar Vantage V2</Name></Creator>';
  expect(
    await read(activity('Running', lap(0, 60, 200) + creator) + activity('Running', lap(99, 60, 200))),
  ).toMatchObject([
    { sourceName: 'Polar Vantage V2', fromWatch: true },
    { sourceName: 'workout', fromWatch: false },
  ]);
});
