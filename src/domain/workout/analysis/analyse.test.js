import { buildRecording } from '@test/recordings';
import { analyse } from './analyse';

const summaryOf = (recipe) => analyse(buildRecording(recipe)).summary;
const about = (value, digits = 0) => expect.closeTo(value, digits);
const everySecond = (count, valueAt) => {
  const t = Array.from({ length: count }, (_, second) => second);
  return { t, v: t.map(valueAt) };
};

describe('totals', () => {
  test('the source’s own win, and the track ends at them', () => {
    const { summary, track } = analyse(buildRecording({ distanceM: 5100, activeSeconds: 1498 }));
    expect(summary).toMatchObject({ distanceM: 5100, activeSeconds: 1498 });
    expect([track.activeS[0], track.distanceM[0]]).toEqual([0, 0]);
    expect([track.activeS.at(-1), track.distanceM.at(-1)]).toEqual([1498, 5100]);
  });

  test.each([null, 0, NaN, -1, 17.42, 4000, 50_000])(
    'a stated distance of %s comes from the points',
    (distanceM) => {
      expect(summaryOf({ distanceM }).distanceM).toBeCloseTo(5000);
    },
  );

  test.each([null, 0, NaN, 12, 90_000])('a stated time of %s comes from the points', (activeSeconds) => {
    expect(summaryOf({ activeSeconds }).activeSeconds).toBeCloseTo(1500);
  });

  test('a treadmill’s corrected distance stands', () => {
    expect(summaryOf({ indoor: true, without: ['route'], distanceM: 4200 }).distanceM).toBe(4200);
  });

  test('a treadmill run of 5 km in 25:00 at 150 bpm is 5:00 /km and 150, with no map', () => {
    const summary = summaryOf({ indoor: true, legs: [{ distanceM: 5000, hr: 150 }], without: ['route'] });
    expect(summary.activeSeconds / summary.distanceM).toBeCloseTo(0.3);
    expect(summary).toMatchObject({ avgHr: about(150), hasRoute: false, elevationGainM: null });
  });

  test('durations come from instants: 02:50 CEST to 02:10 CET is 20 minutes', () => {
    const [start, end] = ['2025-10-26T02:50+02:00', '2025-10-26T02:10+01:00'].map(Date.parse);
    const bare = { start, end, series: {}, route: null, without: ['totals'] };
    expect(summaryOf(bare)).toMatchObject({ activeSeconds: 1200, distanceM: null, avgHr: null });
  });
});

describe('the distance series', () => {
  const halfwayM = ({ track }) => track.distanceM[track.activeS.findIndex((time) => time >= 750)];

  test('the device’s comes before the GPS path', () => {
    const recording = buildRecording();
    recording.series.distance = everySecond(1501, (second) => 5000 * (second / 1500) ** 2);
    expect(halfwayM(analyse(recording))).toBeCloseTo(1250);
  });

  test('without one, the path is scaled to the total', () => {
    expect(halfwayM(analyse(buildRecording({ without: ['distance'], distanceM: 5200 })))).toBeCloseTo(
      2600,
      0,
    );
  });

  test.each([
    [60, true],
    [61, false],
  ])('one with a sample every %d s gives a track: %s', (stepS, hasTrack) => {
    expect(analyse(buildRecording({ stepS, without: ['route'] })).track !== null).toBe(hasTrack);
  });

  test.each([
    ['is all zeros', () => 0, []],
    ['stops early', (metres) => Math.min(metres, 900), []],
    [
      'starts again at each kilometre',
      (metres) => metres - 1000 * Math.max(0, Math.ceil(metres / 1000 - 1.001)),
      ['route'],
    ],
    ['begins at another sport’s end', (metres) => metres + 20_000, ['route']],
    ['has stray zeros', (metres, i) => (i % 7 === 3 ? 0 : metres), ['route']],
    ['steps back a little', (metres, i) => (i === 700 ? metres - 20 : metres), ['route']],
    ['stands still in a tunnel', (metres, i) => (i > 600 && i < 700 ? 2000 : metres), ['route']],
  ])('one that %s gives the true distance', (_, spoil, without) => {
    const recording = buildRecording({ without: ['totals', ...without] });
    recording.series.distance.v = recording.series.distance.v.map(spoil);
    expect(analyse(recording).summary).toMatchObject({ distanceM: about(5000), activeSeconds: about(1500) });
  });

  test('a leap in it adds nothing', () => {
    const recording = buildRecording({ without: ['totals', 'route'] });
    recording.series.distance.v = recording.series.distance.v.map(
      (metres, i) => metres + (i > 700 ? 3000 : 0),
    );
    expect(analyse(recording).summary.distanceM).toBeCloseTo(5000, -1);
  });

  test('a GPS that starts late makes the rest no faster', () => {
    const recording = buildRecording({ without: ['distance'] });
    recording.route.lat.fill(NaN, 0, 300);
    expect(halfwayM(analyse(recording))).toBeCloseTo(2500, 0);
  });

  test('a path that covers little of the stated distance gives no track', () => {
    const recording = buildRecording({ without: ['distance'] });
    recording.route.lat.fill(NaN, 300);
    expect(analyse(recording)).toMatchObject({
      track: null,
      summary: { distanceM: about(5000), hasRoute: true },
    });
  });
});

describe('GPS faults', () => {
  test('two slight leaps cost none of the route between them', () => {
    const recording = buildRecording({
      legs: [{ distanceM: 5000, headingDeg: 90 }],
      without: ['distance', 'totals'],
    });
    recording.route.lat.fill(52.00015, 800, 1200);
    expect(analyse(recording).path.t).toHaveLength(1501);
  });

  test.each([
    ['one wild fix', 700, 701, 0.01],
    ['a burst of them', 700, 725, 0.01],
    ['a first fix that is far off', 0, 1, 3],
    ['a start at the last place that the watch knew', 0, 20, 3],
    ['a last fix that is far off', 1500, 1501, 0.05],
  ])('%s adds no distance and is not drawn', (_, from, to, degrees) => {
    const recording = buildRecording({ without: ['distance', 'totals'] });
    recording.route.lon.fill(5 + degrees, from, to);
    const { summary, path } = analyse(recording);
    const unseenM = from === 0 || to > 1500 ? ((to - from) * 1000) / 300 : 0;
    expect(summary.distanceM).toBeCloseTo(5000 - unseenM, 0);
    expect(Math.max(...path.lon)).toBeCloseTo(5, 6);
  });

  test('a way that shifts for good keeps both parts, without the leap', () => {
    const recording = buildRecording({ without: ['distance', 'totals'] });
    recording.route.lon.fill(5.02, 700);
    expect(analyse(recording).summary.distanceM).toBeCloseTo(5000, -1);
  });

  test('what is impossible depends on the sport', () => {
    const legs = [{ distanceM: 2000 }, { distanceM: 400, speedMs: 20 }, { distanceM: 2000 }];
    const distanceAs = (sport) => summaryOf({ sport, legs, without: ['distance', 'totals'] }).distanceM;
    expect(distanceAs('run')).toBeLessThan(4100);
    expect(distanceAs('cycle')).toBeCloseTo(4400, 0);
  });

  test('crossing the antimeridian is a step like any other', () => {
    const across = { from: { lat: -16.8, lon: 179.98 }, legs: [{ distanceM: 5000, headingDeg: 90 }] };
    expect(summaryOf({ ...across, without: ['distance', 'totals'] }).distanceM).toBeCloseTo(5000, 0);
  });

  test('a route of one point is no route', () => {
    expect(summaryOf({ route: { t: [0], lat: [52], lon: [5] } }).hasRoute).toBe(false);
  });
});

describe('vehicles', () => {
  const run = { distanceM: 1000, speedMs: 4 };
  const drive = (seconds) => ({ seconds, speedMs: 10 });
  const halt = (seconds) => ({ seconds, speedMs: 0 });

  test.each([
    ['29 s above the limit are none', [drive(29)], []],
    ['30 s are one', [drive(30)], [[1000, 1300]]],
    ['3 minutes between two belong to it', [drive(30), halt(180), drive(30)], [[1000, 1600]]],
    [
      'more does not',
      [drive(30), { seconds: 181, speedMs: 1 }, drive(30)],
      [
        [1000, 1300],
        [1481, 1781],
      ],
    ],
    ['pulling away belongs to it', [{ seconds: 10, speedMs: 6 }, drive(30)], [[1000, 1360]]],
  ])('%s', (_, legs, vehicles) => {
    expect(analyse(buildRecording({ legs: [run, ...legs, run] })).vehicles).toEqual(vehicles);
  });

  test('a ride has none', () => {
    expect(analyse(buildRecording({ sport: 'cycle', legs: [drive(600)] })).vehicles).toEqual([]);
  });
});

test('a runner who stands on one fix has not paused, and has not moved', () => {
  const legs = [{ seconds: 300 }, { seconds: 90, speedMs: 0 }, { seconds: 300 }];
  const { summary, track } = analyse(buildRecording({ legs, without: ['distance', 'totals'] }));
  expect([summary.activeSeconds, track.distanceM[390] - track.distanceM[302]]).toEqual([690, 0]);
});

test('where a pool’s count is raised at the wall, a lap without distance is the rest', () => {
  const length = { distanceM: 25, speedMs: 1 };
  const legs = [length, length, { seconds: 40, speedMs: 0 }, length];
  const swim = buildRecording({ sport: 'swim', legs, lapPerLeg: true, without: ['route'] });
  swim.series.distance.v = swim.series.distance.v.map((metres) => 25 * Math.floor(metres / 25));
  expect(analyse(swim).rests).toEqual([[50, 40]]);
});

describe('heart rate', () => {
  const averageOf = (hr) => summaryOf({ legs: [{ seconds: 1200 }], series: { hr } }).avgHr;

  test('the average weighs by time, not by samples', () => {
    const t = everySecond(1200, () => 0).t.filter((second) => second < 600 || second % 10 === 0);
    expect(averageOf({ t, v: t.map((second) => (second < 600 ? 100 : 160)) })).toBeCloseTo(130);
  });

  test('missing is unknown, never 0', () => {
    expect(averageOf(everySecond(1200, (second) => [150, 0, NaN][second % 3]))).toBeCloseTo(150);
    expect(averageOf(everySecond(1200, () => 0))).toBeNull();
  });
});

describe('elevation gain', () => {
  const gainOf = (altitude) => summaryOf({ series: { altitude } }).elevationGainM;

  test('100 m climbed at 0.15 m/s gives 97 to 100 m', () => {
    const gain = gainOf(everySecond(667, (second) => 10 + second * 0.15));
    expect(gain).toBeGreaterThanOrEqual(97);
    expect(gain).toBeLessThanOrEqual(100);
  });

  test('flat with ±0.4 m of jitter gives 0', () => {
    expect(gainOf(everySecond(1500, (second) => 10 + 0.4 * Math.sin(second ** 2)))).toBe(0);
  });

  test.each([
    [0.95, 0],
    [1, 10],
  ])('ten rises of %f m give %i m, since a step counts from 1 m', (riseM, gainM) => {
    const isUp = (second) => Math.floor(second / 20) % 2 === 1;
    expect(gainOf(everySecond(410, (second) => 10 + (isUp(second) ? riseM : 0)))).toBe(gainM);
  });

  test('an altimeter that is set anew climbs nothing', () => {
    expect(gainOf(everySecond(1500, (second) => (second < 20 ? 0 : 640)))).toBe(0);
  });

  test('it comes from the route where the samples have none, and is unknown without either', () => {
    const { series, ...recording } = buildRecording({ legs: [{ distanceM: 2000, gradient: 0.05 }] });
    const gainWith = (alt) =>
      analyse({ ...recording, series: {}, route: { ...recording.route, alt } }).summary.elevationGainM;
    expect([gainWith(series.altitude.v), gainWith(undefined)]).toEqual([about(100, -1), null]);
  });
});
