import * as fc from 'fast-check';
import { buildRecording, weatherHours } from '@test/recordings';
import { METRES_IN } from '@/domain/measures';
import { analyse } from '../analysis/analyse';
import { buildLapRows } from './laps';
import { buildDetail } from '../detail/buildDetail';
import { buildSplits } from './splits';

const storedPage = (recording) => JSON.parse(JSON.stringify(buildDetail(analyse(recording))));
const splitsFor = (recipe, view) => buildSplits(storedPage(buildRecording(recipe)), { unitM: 1000, ...view });
const column = (rows, name) => rows.map((row) => row[name]);
const near = (values, digits = 1) => values.map((value) => expect.closeTo(value, digits));
const sum = (values) => values.reduce((a, b) => a + b, 0);

describe('splits', () => {
  test('each kilometre has its own time and heart rate', () => {
    const legs = [300, 330, 280].map((paceS, k) => ({ distanceM: 1000, paceS, hr: 140 + 10 * k }));
    const splits = splitsFor({ legs });
    expect(column(splits, 'seconds')).toEqual(near([300, 330, 280]));
    expect(column(splits, 'hrAvg')).toEqual(near([140, 150, 160]));
    expect(splits[1]).toMatchObject({ index: 2, fromM: 1000, toM: 2000, isSlowest: true, isFastest: false });
    expect(splits[2].isFastest).toBe(true);
  });

  test('miles are exact although the pace changes right at the mark', () => {
    const legs = [240, 600, 240].map((paceS) => ({ distanceM: METRES_IN.mi, paceS }));
    const seconds = column(splitsFor({ legs }, { unitM: METRES_IN.mi }), 'seconds');
    expect(seconds).toEqual(near([240, 600, 240].map((pace) => pace * 1.609344)));
  });

  test('a swim has exact splits per 100 yards', () => {
    const legs = [0.8, 0.5, 0.8].map((speedMs) => ({ distanceM: 91.44, speedMs }));
    const splits = splitsFor({ legs, sport: 'swim', without: ['route'] }, { unitM: 100 * METRES_IN.yd });
    expect(column(splits, 'seconds')).toEqual(near([114.3, 182.88, 114.3]));
  });

  test('they add up to the totals in either unit', () => {
    const leg = fc.record({
      distanceM: fc.integer({ min: 50, max: 3000 }),
      paceS: fc.integer({ min: 180, max: 700 }),
    });
    const units = fc.constantFrom(METRES_IN.km, METRES_IN.mi);
    fc.assert(
      fc.property(fc.array(leg, { minLength: 1, maxLength: 4 }), units, (legs, unitM) => {
        const recording = buildRecording({ legs: [...legs, { pauseS: 40 }, legs[0]], stepS: 5 });
        const splits = buildSplits(storedPage(recording), { unitM });
        expect(sum(column(splits, 'seconds'))).toBeCloseTo(recording.activeSeconds, 6);
        expect(sum(column(splits, 'distanceM'))).toBeCloseTo(recording.distanceM, 6);
      }),
      { numRuns: 30 },
    );
  });

  test('5.03 km whose last point has no distance ends in a short split with a true pace', () => {
    const recording = buildRecording({ legs: [{ distanceM: 5030 }], without: ['route'] });
    recording.series.distance.v[recording.series.distance.v.length - 1] = NaN;
    const last = buildSplits(storedPage(recording), { unitM: 1000 })[5];
    expect(last.isWhole).toBe(false);
    expect([last.distanceM, last.seconds, 1000 / last.speedMs]).toEqual(near([30, 9, 300], 0));
  });

  test.each([
    [150, false],
    [250, true],
  ])('a closing sprint of %d m is the fastest split: %s', (distanceM, isFastest) => {
    const legs = [{ distanceM: 1000 }, { distanceM: 1000, paceS: 320 }, { distanceM, paceS: 200 }];
    expect(splitsFor({ legs })[2].isFastest).toBe(isFastest);
  });

  test('a pause is told in its split and adds no time', () => {
    const splits = splitsFor({ legs: [{ distanceM: 1450 }, { pauseS: 90 }, { distanceM: 1550 }] });
    expect(column(splits, 'pausedS')).toEqual([0, 90, 0]);
    expect(column(splits, 'seconds')).toEqual(near([300, 300, 300]));
  });

  test('each has its climb or drop, and on a ride its power, coasting included', () => {
    const legs = [
      { distanceM: 1000, paceS: 150, gradient: 0.03, cyclePower: 280 },
      { distanceM: 1000, paceS: 80, gradient: -0.02, cyclePower: 0 },
    ];
    const splits = splitsFor({ sport: 'cycle', legs });
    expect(column(splits, 'climbM')).toEqual(near([30, -20], 0));
    expect(column(splits, 'powerW')).toEqual([280, 0]);
  });

  test('rest at the wall counts in a split’s time, and not in its pace', () => {
    const length = { distanceM: 150, speedMs: 1 };
    const legs = [length, { seconds: 30, speedMs: 0 }, length];
    const splits = splitsFor({ legs, sport: 'swim', indoor: true, without: ['route'] }, { unitM: 100 });
    expect(column(splits, 'seconds')).toEqual(near([100, 130, 100]));
    expect(column(splits, 'restS')).toEqual(near([0, 30, 0]));
    expect(column(splits, 'speedMs')).toEqual(near([1, 1, 1]));
  });

  test('with no series and no path there are none', () => {
    expect(splitsFor({ without: ['route', 'distance'] })).toEqual([]);
  });
});

describe('wind and temperature', () => {
  const northerly = weatherHours({ windMs: 4, windFromDeg: 0 });
  const firstSplit = (headingDeg, hours = northerly) =>
    splitsFor({ legs: [{ distanceM: 1000, headingDeg }] }, { hours })[0];

  test.each([
    [0, 'head', 4, 180],
    [180, 'tail', -4, 0],
    [90, 'calm', 0, 90],
  ])('wind from 0° at 4 m/s on a heading of %d° is %s', (headingDeg, kind, componentMs, arrowDeg) => {
    const { bearingDeg, wind, windComponentMs } = firstSplit(headingDeg);
    expect(wind.kind).toBe(kind);
    expect([bearingDeg, windComponentMs, wind.arrowDeg]).toEqual(near([headingDeg, componentMs, arrowDeg]));
  });

  test.each([
    [0.49, 0, 'calm'],
    [0.5, 0, 'head'],
    [0.5, 180, 'tail'],
  ])('%d m/s from %d° is %s', (windMs, windFromDeg, kind) => {
    expect(firstSplit(0, weatherHours({ windMs, windFromDeg })).wind.kind).toBe(kind);
  });

  test('still air has no arrow', () => {
    expect(firstSplit(0, weatherHours({ windMs: 0 })).wind).toMatchObject({ kind: 'calm', arrowDeg: null });
  });

  test('a crosswind is named from 3 m/s', () => {
    const across = (windMs) => firstSplit(0, weatherHours({ windMs, windFromDeg: 90 })).wind.isCrosswind;
    expect([across(2.9), across(3)]).toEqual([false, true]);
  });

  test('a split changes direction where its ends are less than half its length apart', () => {
    const turning = (outM) =>
      splitsFor({ legs: [{ distanceM: outM }, { distanceM: 1000 - outM, headingDeg: 180 }] })[0];
    expect([turning(740).changesDirection, turning(760).changesDirection]).toEqual([true, false]);
  });

  test('a split takes the hour of its midpoint, pauses included', () => {
    const hours = weatherHours({ tempC: 10 }, { tempC: 15 });
    const legs = [{ distanceM: 1100 }, { pauseS: 2900 }, { distanceM: 1900 }];
    expect(column(splitsFor({ legs }, { hours }), 'tempC')).toEqual([10, 10, 15]);
  });

  test('without weather or a route, nothing is made up', () => {
    expect(firstSplit(0, null)).toMatchObject({ wind: null, windComponentMs: null, tempC: null });
    expect(splitsFor({ without: ['route'] }, { hours: northerly })[0]).toMatchObject({
      bearingDeg: null,
      wind: null,
    });
  });
});

describe('laps', () => {
  const lapsFor = (recipe) => buildLapRows(storedPage(buildRecording({ lapPerLeg: true, ...recipe })), {});
  const rep = [
    { distanceM: 800, paceS: 235, hr: 172 },
    { seconds: 120, paceS: 480, hr: 140, rest: true },
  ];
  const legs = Array(6).fill(rep).flat();

  test('6 × 800 m reads rep by rep', () => {
    const laps = lapsFor({ legs });
    expect(laps).toHaveLength(12);
    expect(laps[2]).toMatchObject({
      fromM: 1050,
      toM: 1850,
      distanceM: 800,
      seconds: 188,
      hrAvg: 172,
      rest: false,
    });
    expect(laps[3]).toMatchObject({ seconds: 120, rest: true, isSlowest: false });
  });

  test('they keep their stated figures without a track', () => {
    expect(lapsFor({ legs, without: ['route', 'distance'] })[0]).toMatchObject({
      fromM: null,
      distanceM: 800,
    });
  });

  test('automatic laps show only on a phone that is set to the other unit', () => {
    const mile = { distanceM: METRES_IN.mi };
    const detail = storedPage(buildRecording({ legs: [mile, mile, { distanceM: 300 }], lapPerLeg: true }));
    expect(buildLapRows(detail, { unitM: METRES_IN.mi })).toEqual([]);
    expect(buildLapRows(detail, { unitM: METRES_IN.km })).toHaveLength(3);
  });
});
