import fc from 'fast-check';
import { eightHundreds, inRounds, intervalPlan, measured, notAfterLast, timed, times } from '@test/plans';
import { CLASSICS } from '@/domain/plan/classics';
import { flattenSets, listBlocks } from '@/domain/plan/sets';
import { validatePlan } from '@/domain/plan/validate';
import {
  addBlock,
  duplicatePart,
  joinNeighbour,
  leaveParent,
  removePart,
  removeRounds,
  repeatInRounds,
} from './arranging';
import { findAdjacentSlots, listDropSlots, moveTo } from './moving';
import { createKeyedSets, findPart, isBlock, isGroup, listParts, listSets } from './parts';

const work = (metres) => measured('work', metres);
const rest = (seconds) => timed('recovery', seconds);
const keyed = (...sets) => createKeyedSets(flattenSets(sets));
/** 4(400 60) is a set, and 3(4(400) 180) is rounds of one. */
const outline = (parts) =>
  parts
    .map((part) =>
      isBlock(part) ? part.amount : `${part.repeats}(${outline([...(part.sets ?? []), ...part.blocks])})`,
    )
    .join(' ');
const step = (sets, key, way) => moveTo(sets, key, findAdjacentSlots(sets, key)[way]);

test('the warm-up goes first and the cool-down last, in whatever order they are added', () => {
  const blocks = [timed('cooldown', 600), work(400), timed('warmup', 900), work(800)];
  expect(outline(blocks.reduce((sets, block) => addBlock(sets, block), []))).toBe(
    '1(900) 1(400) 1(800) 1(600)',
  );
});

test('a lone rest moves past a set; joining it and leaving it are actions of their own', () => {
  const sets = keyed(times(4, work(400)), times(1, rest(180)));
  const [reps, lone] = sets;
  expect(outline(step(sets, lone.key, 'up'))).toBe('1(180) 4(400)');
  const joined = joinNeighbour(sets, lone.key, reps.key);
  expect(outline(joined)).toBe('4(400 180)');
  const { key } = lone.blocks[0];
  expect(findAdjacentSlots(joined, key).down).toBeUndefined();
  expect(outline(leaveParent(joined, key))).toBe(outline(sets));
});

test('sets move past rounds, join and leave them', () => {
  const sets = keyed(inRounds(3, [times(4, work(400))], rest(180)), times(2, work(200)));
  const [group, set] = sets;
  expect(outline(step(sets, set.key, 'up'))).toBe('2(200) 3(4(400) 180)');
  const joined = joinNeighbour(sets, set.key, group.key);
  expect(outline(joined)).toBe('3(4(400) 2(200) 180)');
  expect(outline(leaveParent(joined, set.key))).toBe(outline(sets));
  expect(outline(repeatInRounds(sets, set.key))).toBe('3(4(400) 180) 2(2(200))');
});

test('the recovery between rounds outlives them, and one that no longer follows a repeat is always done', () => {
  const sets = keyed(inRounds(3, [times(4, work(400), notAfterLast(rest(60)))], rest(180)));
  const [set] = sets[0].sets;
  expect(outline(removeRounds(sets, sets[0].key))).toBe('4(400 60) 1(180)');
  expect(outline(removePart(sets, set.key))).toBe('1(180)');
  expect(listBlocks(removePart(sets, set.blocks[0].key))[0]).not.toHaveProperty('notAfterLast');
});

test('a duplicated set or group stays one of its own once it is saved', () => {
  const saveCopy = (sets, index) => outline(keyed(...duplicatePart(sets, sets[index].key)));
  expect(saveCopy(createKeyedSets(eightHundreds().blocks), 1)).toBe('1(900) 6(800 120) 6(800 120) 1(600)');
  expect(saveCopy(keyed(inRounds(3, [times(4, work(400))])), 0)).toBe('3(4(400)) 3(4(400))');
});

test.each(Object.keys(CLASSICS))('no series of moves loses a block of %s or makes it unsound', (name) => {
  function rearrange(sets, [which, how, where]) {
    const movers = [...sets.filter(isGroup), ...listParts(listSets(sets))];
    const { part, parent, siblings } = findPart(sets, movers[which % movers.length].key);
    const neighbour = siblings[siblings.indexOf(part) + (where % 2 ? 1 : -1)];
    const isSet = !isBlock(part) && !isGroup(part);
    if (how === 'leave' && parent) return leaveParent(sets, part.key);
    if (how === 'join' && isSet && neighbour) return joinNeighbour(sets, part.key, neighbour.key);
    if (how === 'rounds' && isSet && !parent) return repeatInRounds(sets, part.key);
    const slots = listDropSlots(sets, part.key);
    return moveTo(sets, part.key, slots[where % slots.length]);
  }
  const move = fc.tuple(fc.nat(), fc.constantFrom('drag', 'leave', 'join', 'rounds'), fc.nat());
  fc.assert(
    fc.property(fc.array(move), (moves) => {
      const before = createKeyedSets(CLASSICS[name].blocks);
      const after = moves.reduce(rearrange, before);
      const keysOf = (sets) =>
        listBlocks(sets)
          .map((block) => block.key)
          .sort();
      expect(keysOf(after)).toEqual(keysOf(before));
      expect(validatePlan(intervalPlan(after))).toEqual([]);
    }),
  );
});
