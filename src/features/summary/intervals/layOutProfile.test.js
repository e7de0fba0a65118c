import { band, buildGuidedDetail, eightHundred, withJogs } from '@test/guidedRuns';
import { findIntervals } from '@/domain/workout/story/intervals';
import { layOutProfile } from './layOutProfile';

function layOut(...reps) {
  const { blocks, bands } = layOutProfile(
    findIntervals(buildGuidedDetail(withJogs(...reps))),
    'speedMs',
    300,
  );
  return { tops: blocks.filter(({ part }) => part.index).map(({ box }) => box.y), bands };
}
const isInside = (y, { box }) => y >= box.y && y <= box.y + box.height;

test('a shared band spans the picture, and only reps on target end in it', () => {
  const { tops, bands } = layOut(...[225, 235, 246].map((paceS) => eightHundred(paceS)));
  expect(bands).toMatchObject([{ box: { x: 0, width: 300 } }]);
  expect(tops.map((y) => isInside(y, bands[0]))).toEqual([false, true, false]);
});

test('reps with bands of their own get one each, open where the target is', () => {
  const { tops, bands } = layOut(
    eightHundred(235),
    eightHundred(200, { target: band('pace', null, 220) }),
    eightHundred(235, { target: null }),
  );
  expect(bands.map((each, k) => [each.edges.length, isInside(tops[k], each)])).toEqual([
    [2, true],
    [1, true],
  ]);
});

test('heart rate bands are drawn against heart rate', () => {
  const target = band('hr', 160, 170);
  const { tops, bands } = layOut(
    eightHundred(235, { target }, { hr: 165 }),
    eightHundred(235, { target }, { hr: 180 }),
  );
  expect(tops.map((y) => isInside(y, bands[0]))).toEqual([true, false]);
});
