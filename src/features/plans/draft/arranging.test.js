import fc from 'fast-check';
import { eightHundreds, intervalPlan, measured, timed, times } from '@test/plans';
import { CLASSICS } from '@/domain/plan/classics';
import { flattenSets } from '@/domain/plan/sets';
import { validatePlan } from '@/domain/plan/validate';
import {
  addBlock,
  listBlocks,
  duplicateSet,
  isRepeating,
  createKeyedSets,
  moveTo,
  findAdjacentSlots,
  listDropSlots,
} from './arranging';

const amountsOf = (sets) => sets.map((set) => set.blocks.map((block) => block.amount));
const work = (metres) => measured('work', metres);

test('the warm-up goes first and the cool-down last, in whatever order they are added', () => {
  const blocks = [timed('cooldown', 600), work(400), timed('warmup', 900), work(800)];
  expect(amountsOf(blocks.reduce((sets, block) => addBlock(sets, block), []))).toEqual([
    [900],
    [400],
    [800],
    [600],
  ]);
});

test('moving down goes through a set and into the next, and an emptied set goes', () => {
  let sets = createKeyedSets(flattenSets([times(2, work(100)), times(3, work(200))]));
  const { key } = sets[0].blocks[0];
  expect(findAdjacentSlots(sets, key).up).toBeUndefined();
  sets = moveTo(sets, key, findAdjacentSlots(sets, key).down);
  expect(amountsOf(sets)).toEqual([[100, 200]]);
  sets = moveTo(sets, key, findAdjacentSlots(sets, key).down);
  expect(flattenSets(sets)).toMatchObject([
    { amount: 200, repeats: 3 },
    { amount: 100, repeats: 3 },
  ]);
  expect(findAdjacentSlots(sets, key).down).toBeUndefined();
});

test('a duplicated set stays a set of its own once it is saved', () => {
  const sets = createKeyedSets(eightHundreds().blocks);
  const saved = flattenSets(duplicateSet(sets, sets[1].key));
  expect(amountsOf(createKeyedSets(saved))).toEqual([[900], [800, 120], [800, 120], [600]]);
});

test.each(Object.keys(CLASSICS))('no series of moves loses a block of %s or makes it unsound', (name) => {
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.nat(), fc.nat())), (moves) => {
      let sets = createKeyedSets(CLASSICS[name].blocks);
      const keysOf = () => new Set(listBlocks(sets).map((block) => block.key));
      const keys = keysOf();
      for (const [which, where] of moves) {
        const movers = sets.filter(isRepeating).flatMap((set) => [set, ...set.blocks]);
        const { key } = movers[which % movers.length];
        const slots = listDropSlots(sets, key);
        sets = moveTo(sets, key, slots[where % slots.length]);
      }
      expect(keysOf()).toEqual(keys);
      expect(validatePlan(intervalPlan(sets))).toEqual([]);
    }),
  );
});
