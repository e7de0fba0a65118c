import { fileOf } from '@test/xmlFiles';
import { readWorkoutFile } from '../readWorkoutFile';
import { withSport } from '../fileSports';

const START = Date.UTC(2026, 4, 10, 7);

const point = (seconds, inside = '', time = new Date(START + seconds * 1000).toISOString()) =>
  `<trkpt lat="${52 + seconds / 40_000}" lon="5"><time>${time}</time>${inside}</trkpt>`;
const segment = (...seconds) => `<trkseg>${seconds.map((each) => point(each)).join('')}</trkseg>`;
const track = (type, inside = segment(0, 10)) => `<trk><type>${type}</type>${inside}</trk>`;
const read = (inside, creator = 'Test') =>
  readWorkoutFile(fileOf(`<gpx creator="${creator}">${inside}</gpx>`));

const readPoints = async (type, ...points) =>
  (await read(track(type, `<trkseg>${points.join('')}</trkseg>`)))[0];
const firstValues = ({ series }) =>
  Object.fromEntries(Object.entries(series).map(([name, { v }]) => [name, v[0]]));

test.each([
  ['9', 'run'],
  ['1', 'cycle'],
  ['10', 'walk'],
  ['trail_running', 'run'],
  ['VirtualRide', 'cycle'],
  ['Mountain Biking', 'cycle'],
  ['hiking', 'walk'],
  ['open_water_swimming', 'swim'],
  ['Hardlopen', 'run'],
  ['Radfahren', 'cycle'],
  ['cross_country_skiing', 'other'],
  ['Langlaufen', 'other'],
  ['motorcycling', 'other'],
  ['horseback_riding', 'other'],
  ['', null],
  ['77', null],
  ['Default', null],
])('the type "%s" is the sport %s', async (type, sport) => {
  expect(await read(track(type))).toMatchObject([{ sport }]);
});

test.each([
  [
    'Garmin and Strava',
    '<power>250</power><g:TrackPointExtension><g:hr>150</g:hr><g:cad>87</g:cad></g:TrackPointExtension>',
    { runPower: 250, hr: 150, cadence: 174 },
  ],
  [
    'Suunto and COROS',
    '<gpxdata:hr>150</gpxdata:hr><gpxdata:cadence>87</gpxdata:cadence><gpxdata:distance>3</gpxdata:distance>',
    { hr: 150, cadence: 174, distance: 3 },
  ],
  ['Apple Health', '<speed>3.2</speed><course>90</course><hAcc>2</hAcc>', { speed: 3.2 }],
  ['Wahoo', '<pwr:PowerInWatts>250</pwr:PowerInWatts><heartrate>150</heartrate>', { runPower: 250, hr: 150 }],
  ['an app that counts single steps', '<cad>174</cad>', { cadence: 174 }],
  ['sensors that gave nothing', '<hr>0</hr><cad/><speed>-1</speed><power>NaN</power>', {}],
])('reads the extensions of %s', async (_, extensions, values) => {
  const inside = `<extensions>${extensions}</extensions>`;
  expect(firstValues(await readPoints('running', point(0, inside), point(1, inside)))).toEqual(values);
});

test('the answer to a missing sport decides what cadence and power mean', async () => {
  const inside = '<extensions><cad>87</cad><power>200</power></extensions>';
  const unnamed = await readPoints('', point(0, inside), point(1, inside));
  expect(firstValues(withSport(unnamed, 'run'))).toEqual({ cadence: 174, runPower: 200 });
  expect(firstValues(withSport(unnamed, 'cycle'))).toEqual({ cycleCadence: 87, cyclePower: 200 });
  expect(withSport(withSport(unnamed, 'run'), 'cycle').sport).toBe('run');
});

test.each([
  ['2026-05-10T07:00:00Z', null],
  ['2026-05-10T07:00:00.0000000Z', null],
  ['2026-05-10T07:00:00', null],
  ['2026-05-10 07:00:00+00:00', null],
  ['2026-05-10T09:00:00+02:00', 120],
  ['\n 2026-05-10T03:30:00.000-0330 ', -210],
])('reads the time %j', async (time, utcOffsetMin) => {
  expect(await readPoints('9', point(0, '', time), point(5))).toMatchObject({ start: START, utcOffsetMin });
});

test('a point without a time, or with a clock that slipped, is left out', async () => {
  const slips = ['1970-01-01T00:00:00Z', '2006-09-24T07:00:00Z', 'soon'].map((time) => point(1, '', time));
  const { start, route } = await readPoints('9', ...slips, point(0), point(2), point(3));
  expect([start, ...route.t]).toEqual([START, 0, 2, 3]);
});

test('0, 0 and places off the earth are no fix', async () => {
  const lost = (place) => point(1).replace(/lat=.*?>/, `${place}>`);
  const { route } = await readPoints('9', point(0), lost('lat="0" lon="0"'), lost('lat="95" lon="5"'));
  expect([...route.lat]).toEqual([52, NaN, NaN]);
});

test('a distance that counts each step by itself is not taken for the distance so far', async () => {
  const steps = [3, 2, 4, 1].map((metres, index) => point(index, `<distance>${metres}</distance>`));
  expect((await readPoints('9', ...steps)).series).toEqual({});
});

test('a new segment, or a track that soon follows, is a break in one workout', async () => {
  const tracks = track('9', segment(0, 10) + segment(50, 60)) + track('9', segment(300, 310));
  expect(await read(tracks)).toMatchObject([{ breaks: [50, 300], end: START + 310_000 }]);
});

test('tracks that are hours apart, or of different sports, are workouts of their own', async () => {
  const tracks = [track('9'), track('1', segment(60, 70)), track('1', segment(9000, 9010))];
  const recordings = await read(tracks.join(''));
  expect(recordings.map(({ sport }) => sport)).toEqual(['run', 'cycle', 'cycle']);
  expect(new Set(recordings.map(({ id }) => id)).size).toBe(3);
});

test('waypoints, routes and tracks without times do not disturb the workout beside them', async () => {
  const plan = '<wpt lat="1" lon="1"/><rte><rtept lat="1" lon="1"/></rte>';
  const untimed = '<trk><trkseg><trkpt lat="1" lon="1"/></trkseg></trk>';
  expect(await read(plan + untimed + track('9'))).toMatchObject([{ route: { t: Float64Array.of(0, 10) } }]);
});

test('reads laps from Cluetrust’s extension', async () => {
  const lap = (start) =>
    `<d:lap><d:startTime>${start}</d:startTime><d:elapsedTime>5</d:elapsedTime><d:distance>14</d:distance></d:lap>`;
  const laps = `<extensions>${lap('2026-05-10T07:00:00Z')}${lap('2026-05-10T07:00:05Z')}</extensions>`;
  const [{ laps: found }] = await read(track('9') + laps);
  expect(found[1]).toEqual({ startS: 5, endS: 10, activeSeconds: 5, distanceM: 14, rest: false });
});

test.each([
  ['Garmin fēnix 7', { fromWatch: true, indoor: false }],
  ['Garmin Connect', { fromWatch: false }],
  ['Garmin Edge 530', { fromWatch: false }],
  ['Zwift', { indoor: true }],
  ['Tom &amp; Zo&#235;', { sourceName: 'Tom & Zoë' }],
])('knows the creator %s', async (creator, expected) => {
  expect(await read(track('1'), creator)).toMatchObject([expected]);
});

test('a track’s name gives its sport only where Runkeeper wrote it', async () => {
  const named = `<trk><name>Running 5/10/26 9:00 am</name>${segment(0, 10)}</trk>`;
  expect(await read(named, 'Runkeeper')).toMatchObject([{ sport: 'run' }]);
  expect(await read(named)).toMatchObject([{ sport: null }]);
});
