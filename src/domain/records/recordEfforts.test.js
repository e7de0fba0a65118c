import { buildRecording } from '@test/recordings';
import { analyse } from '../workout/analysis/analyse';
import { findRecordEfforts } from './recordEfforts';

const effortsOf = (recipe) =>
  findRecordEfforts(analyse(buildRecording(recipe))).map((effort) => effort.map(Math.round));

test('no record spans a drive, and one after it keeps its place on the track', () => {
  const legs = [
    { distanceM: 3000 },
    { seconds: 100, speedMs: 15 },
    { distanceM: 1000, paceS: 250 },
    { distanceM: 1500 },
  ];
  expect(effortsOf({ legs })).toEqual([
    [250, 4500],
    [550, 4500],
  ]);
});

test('what beats the world at one distance sets no record at any', () => {
  const legs = [{ distanceM: 6000, speedMs: 7 }, { seconds: 600, speedMs: 0 }, { distanceM: 1000 }];
  expect(effortsOf({ legs })).toEqual([[300, 6000]]);
});

test('a world-class run stands', () => {
  expect(effortsOf({ legs: [{ distanceM: 5000, paceS: 155 }] }).map(([seconds]) => seconds)).toEqual([
    155, 310, 775,
  ]);
});

test('an e-bike and a walk set none', () => {
  expect([effortsOf({ sport: 'cycle', isAssisted: true }), effortsOf({ sport: 'walk' })]).toEqual([[], []]);
});

test('points whose times are guessed set none', () => {
  const legs = [{ distanceM: 1000, paceS: 200 }, { distanceM: 1000 }];
  expect(effortsOf({ legs, untimed: [[0, 200]] })).toEqual([[300, 1000]]);
});
