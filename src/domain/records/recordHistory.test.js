import { runScan } from '../log/scan';
import { createRecordHistoryScan } from './recordHistory';
import { buildStandings } from './standings';

const run = (id, time, seconds, fields) => ({
  id,
  sourceId: 'watch',
  sport: 'run',
  start: Date.parse(time),
  utcOffsetMin: 60,
  distanceM: 1500,
  efforts: [[seconds, 200]],
  ...fields,
});

const LOG = [
  run('first', '2024-05-01T08:00Z', 300),
  run('slower', '2024-06-01T08:00Z', 310),
  run('better', '2025-05-01T08:00Z', 280.4),
  run('equal', '2025-06-01T08:00Z', 280.4),
  run('best', '2026-05-01T08:00Z', 270),
  run('new-year', '2026-12-31T23:30Z', 290),
  run('as-fast', '2027-01-02T08:00Z', 290),
  run('by-car', '2027-01-03T08:00Z', 140),
  run('ride', '2027-01-04T08:00Z', 100, { sport: 'cycle' }),
];

function findHistory(question) {
  const { shown, medals, leftOut } = buildStandings(LOG, { 'by-car': { leftOut: true } });
  const entries = shown.map((each) => ({
    ...each,
    medals: medals.get(each.id) ?? [],
    leftOut: leftOut.has(each.id),
  }));
  return runScan(
    createRecordHistoryScan({ sport: 'run', distanceKey: '1k', year: 2027, ...question }),
    entries,
  );
}

test('the successive bests are the times that beat all before them, newest first', () => {
  expect(findHistory().bests.map(({ workoutId, gainS }) => [workoutId, gainS])).toEqual([
    ['best', 10],
    ['better', 20],
    ['first', null],
  ]);
});

test('a year’s best goes by the workout’s own clock, and the earlier takes a tie', () => {
  expect(findHistory().ofYear).toMatchObject({ workoutId: 'new-year', seconds: 290, startOffsetM: 200 });
  expect(findHistory({ year: 2028 }).ofYear).toBeNull();
});

test('a distance that no workout holds has no past', () => {
  expect(findHistory({ distanceKey: '2k' })).toEqual({ bests: [], ofYear: null });
});
