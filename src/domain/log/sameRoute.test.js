import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { describeWithOutsideFiles, outsidePath } from '@test/outsideFiles';
import { buildRecording } from '@test/recordings';
import { readWorkoutFile } from '@/sources/files/readWorkoutFile';
import { DAY_MS } from '../measures';
import { analyse } from '../workout/analysis/analyse';
import { traceRoute } from '../workout/detail/routeLine';
import { measureLine, METRES_PER_DEGREE } from '../workout/geo';
import { packRoutePoints, unpackRoutePoints } from './routePoints';
import { createSameRouteScan, rankOnRoute } from './sameRoute';
import { runScan } from './scan';

function toWorkout(recording) {
  const analysis = analyse(recording);
  return { ...analysis.summary, routePoints: packRoutePoints(analysis) };
}

/** A square, clockwise from its south-west corner unless `headings` says otherwise. */
function square(
  id,
  { lengthM = 4000, headings = [0, 90, 180, 270], northM = 0, paceS = 300, ...fields } = {},
) {
  const legs = headings.map((headingDeg) => ({ distanceM: lengthM / 4, headingDeg, paceS }));
  const from = { lat: 52 + northM / METRES_PER_DEGREE, lon: 5 };
  return toWorkout(buildRecording({ id, legs, from, stepS: 10, ...fields }));
}

const findHistory = (workout, log) => runScan(createSameRouteScan(workout), log);
const areOnOneRoute = (a, b) => [a, b].map((each) => findHistory(each, [a, b])?.others.length ?? 0);

test.each([
  ['at another pace', {}, { paceS: 400 }, 1],
  ['140 m to the side', {}, { northM: 140 }, 1],
  ['160 m to the side', {}, { northM: 160 }, 0],
  ['20 km long and 570 m to the side', { lengthM: 20_000 }, { northM: 570 }, 1],
  ['20 km long and 630 m to the side', { lengthM: 20_000 }, { northM: 630 }, 0],
  ['4.8% shorter', {}, { lengthM: 3808 }, 1],
  ['5.2% shorter', {}, { lengthM: 3792 }, 0],
  ['the other way round', {}, { headings: [90, 0, 270, 180] }, 0],
  ['walked', {}, { sport: 'walk', paceS: 600 }, 0],
  ['without positions', { without: ['route'] }, {}, 0],
  ['indoors', { indoor: true }, {}, 0],
])('a loop, and the same %s', (_, both, change, matches) => {
  expect(areOnOneRoute(square('a', both), square('b', { ...both, ...change }))).toEqual([matches, matches]);
});

test('a route is the same from both sides of the date line', () => {
  const [east, west] = [179.9998, -179.9998].map((lon) => square(`${lon}`, { from: { lat: -17, lon } }));
  expect(areOnOneRoute(east, west)).toEqual([1, 1]);
});

test('a route of a few metres has no points', () => {
  expect(square('steps', { lengthM: 20, stepS: 1 }).routePoints).toBeNull();
});

test('the stored points are off by a small part of what the rule allows, anywhere on earth', () => {
  const leg = fc.record({ distanceM: fc.integer({ min: 200, max: 30_000 }), headingDeg: fc.nat(359) });
  const place = fc.record({
    lat: fc.integer({ min: -78, max: 78 }),
    lon: fc.integer({ min: -180, max: 180 }),
  });
  const property = fc.property(fc.array(leg, { minLength: 1, maxLength: 5 }), place, (legs, { lat, lon }) => {
    const analysis = analyse(buildRecording({ legs, from: { lat: lat + 0.123, lon }, stepS: 30 }));
    const line = traceRoute(analysis, 8);
    const places = unpackRoutePoints(packRoutePoints(analysis));
    expect(places).toHaveLength(9);
    places.forEach((stored, index) => {
      const { lengthM } = measureLine(stored, { lat: line.lat[index], lon: line.lon[index] });
      expect(lengthM).toBeLessThan(3 + 0.004 * line.lengthM);
    });
  });
  fc.assert(property, { seed: 20, numRuns: 60 });
});

test('a workout is counted among the earlier ones, compared with the last, and ranked among all', () => {
  const log = [290, 300, 310, 300, 280].map((paceS, day) =>
    square(`day-${day}`, { paceS, start: day * DAY_MS }),
  );
  log.reverse().splice(2, 0, square('elsewhere', { northM: 5000, start: 2.5 * DAY_MS }));
  const [, fourth, , third, , first] = log;
  expect(findHistory(fourth, log)).toMatchObject({ nth: 4, gainS: 40 });
  expect(findHistory(third, log)).toMatchObject({ nth: 3, gainS: -40 });
  expect(findHistory(first, log)).toMatchObject({ nth: 1, gainS: null });
  for (const workout of [first, third, fourth]) {
    const ids = rankOnRoute(workout, findHistory(workout, log)).map(({ id }) => id);
    expect(ids).toEqual(['day-4', 'day-0', 'day-1', 'day-3', 'day-2']);
  }
});

describeWithOutsideFiles('real recordings', () => {
  test('one run that two watches recorded lies on one route', async () => {
    const read = async (name) => {
      const bytes = new Uint8Array(readFileSync(outsidePath('recordings', name)));
      return toWorkout((await readWorkoutFile({ name, bytes }))[0]);
    };
    const workouts = [await read('same-run-coros-pace2.fit'), await read('same-run-garmin-fenix6.fit')];
    expect(areOnOneRoute(...workouts)).toEqual([1, 1]);
  });
});
