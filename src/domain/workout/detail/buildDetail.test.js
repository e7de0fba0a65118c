import * as fc from 'fast-check';
import { buildRecording, weatherHours } from '@test/recordings';
import { analyse } from '../analysis/analyse';
import { detailLine } from '../charts/chartLines';
import { explainLaps, explainSplits } from '../splits/explain';
import { buildLapRows } from '../splits/laps';
import { buildDetail } from './buildDetail';
import { buildReadings } from '../charts/metricReadings';
import { sliceRoute, placeAlong, unpackRouteLine } from './routeLine';
import { METRICS } from '@/domain/metrics';
import { SPORTS } from '@/domain/sports';
import { buildStory } from '../story/buildStory';
import { buildSplits } from '../splits/splits';

const detailFor = (recipe) => buildDetail(analyse(buildRecording(recipe)));
const EVERY_METRIC = { hr: 151, cadence: 172, runPower: 260, stride: 1.16, gct: 244, vertOsc: 8.6 };

describe('a detail', () => {
  test.each([
    [1, 'run', 3.3, 11_000],
    [24, 'run', 2, 20_000],
    [24, 'other', 80, 48_000],
  ])('of %d h (%s at %d m/s) is under %d bytes', (hours, sport, speedMs, bytes) => {
    const legs = [{ seconds: hours * 3600, speedMs, headingDeg: 130, gradient: 0.001, ...EVERY_METRIC }];
    expect(JSON.stringify(detailFor({ sport, legs, stepS: 10 })).length).toBeLessThan(bytes);
  });

  test('has a chart for each metric with values, and no other', () => {
    const { overviews } = detailFor({
      legs: [{ distanceM: 3000, hr: 150, cadence: 0, runPower: 0, gct: NaN }],
    });
    expect(Object.keys(overviews)).toEqual(['speed', 'hr', 'altitude']);
  });

  test('of a workout without samples is empty', () => {
    expect(detailFor({ series: {}, route: null })).toMatchObject({
      place: null,
      profile: null,
      route: null,
      laps: [],
    });
    expect(detailFor({ series: {}, route: null }).overviews).toEqual({});
  });

  test('is the same when samples come out of order, or each series has its own times', () => {
    const recording = buildRecording({
      legs: [
        { distanceM: 1500, hr: 140 },
        { distanceM: 1500, paceS: 270, hr: 165 },
      ],
    });
    const backwards = (table) =>
      Object.fromEntries(Object.entries(table).map(([name, column]) => [name, column.toReversed()]));
    const series = Object.fromEntries(
      Object.entries(recording.series).map(([name, table]) => [name, backwards(table)]),
    );
    expect(buildDetail(analyse({ ...recording, series, route: backwards(recording.route) }))).toEqual(
      buildDetail(analyse(recording)),
    );
  });
});

describe('the route line', () => {
  test('finds the place at a distance', () => {
    const line = unpackRouteLine(detailFor({ legs: [{ distanceM: 1112 }, { distanceM: 1112, paceS: 600 }] }));
    expect(placeAlong(line, 1112).lat).toBeCloseTo(52.01, 4);
  });

  test('is not drawn across a move during a pause', () => {
    const legs = [{ distanceM: 2000 }, { pauseS: 900, movedM: 3000 }, { distanceM: 2000 }];
    expect(sliceRoute(unpackRouteLine(detailFor({ legs })))).toHaveLength(2);
  });

  test('stays whole across the antimeridian', () => {
    const detail = detailFor({
      from: { lat: -16.8, lon: 179.98 },
      legs: [{ distanceM: 5000, headingDeg: 90 }],
    });
    expect(sliceRoute(unpackRouteLine(detail))).toHaveLength(1);
    expect(buildSplits(detail, { unitM: 1000 }).map((split) => Math.round(split.bearingDeg))).toEqual(
      Array(5).fill(90),
    );
  });
});

describe('nonsense from a source', () => {
  const odd = fc.oneof(
    fc.constantFrom(NaN, Infinity, -Infinity, 0, -1, 1e12, null, undefined),
    fc.integer({ min: -100, max: 3000 }),
  );
  const columnNames = ['t', 'lat', 'lon', 'distance', 'altitude', 'hr'];
  const spoiling = fc.record({
    sport: fc.constantFrom(...SPORTS),
    without: fc.subarray(['route', 'distance', 'altitude', 'totals', 'pauses']),
    fields: fc.record({ activeSeconds: odd, distanceM: odd, avgHr: odd, end: odd }, { requiredKeys: [] }),
    pauses: fc.array(fc.tuple(odd, odd), { maxLength: 2 }),
    breaks: fc.array(odd, { maxLength: 2 }),
    laps: fc.array(fc.record({ startS: odd, endS: odd, activeSeconds: odd, distanceM: odd }), {
      maxLength: 4,
    }),
    cells: fc.array(fc.tuple(fc.constantFrom(...columnNames), fc.nat(100), fc.nat(100), odd), {
      maxLength: 4,
    }),
  });

  function spoiled({ sport, without, fields, cells, ...more }) {
    const legs = [{ distanceM: 1500, hr: 150 }, { pauseS: 60 }, { distanceM: 1500, hr: 160, gradient: 0.02 }];
    const recording = { ...buildRecording({ sport, without, legs, stepS: 10 }), ...fields, ...more };
    const { series, route } = recording;
    for (const [name, from, count, value] of cells) {
      (name === 't' ? series.hr.t : (series[name]?.v ?? route?.[name]))?.fill(value, from, from + count);
    }
    return recording;
  }

  function expectSoundNumbers(value) {
    JSON.stringify(value, (name, each) => {
      if (typeof each === 'number' && !Number.isFinite(each)) throw new Error(`${name} is ${each}`);
      return each;
    });
  }

  test('gives finite figures, a track that never falls, and splits that add up', () => {
    const view = { unitM: 1000, hours: weatherHours({ windMs: 5 }) };
    const check = (spoil) => {
      const analysis = analyse(spoiled(spoil));
      const { summary, track } = analysis;
      const detail = buildDetail(analysis);
      const [splits, laps] = [buildSplits(detail, view), buildLapRows(detail, view)];
      expectSoundNumbers([
        summary,
        detail,
        splits,
        laps,
        explainSplits(detail, splits, view),
        explainLaps(detail, laps, view),
        buildStory(detail, { ...view, splits, explanations: explainSplits(detail, splits, view) }),
      ]);
      for (const column of Object.values(track ?? {})) {
        expect(column.every((value, i) => value >= (column[i - 1] ?? 0))).toBe(true);
      }
      if (splits.length) {
        expect(splits.reduce((sum, split) => sum + split.seconds, 0) / summary.activeSeconds).toBeCloseTo(
          1,
          6,
        );
      }
      const readings = METRICS.map((metric) => buildReadings(analysis, metric)).filter(Boolean);
      expectSoundNumbers(readings.map((each) => [each.min, each.max, detailLine(each, 'time').x]));
    };
    fc.assert(fc.property(spoiling, check), { numRuns: 300 });
  });
});
