import { testServices } from '@test/services';
import { STORAGE_KEYS } from './keys';
import { openDetailCache, DETAIL_BUDGET_BYTES } from './detailCache';

const detailOfShare = (share) => ({
  version: 1,
  stamp: 's',
  detail: { text: 'x'.repeat(DETAIL_BUDGET_BYTES * share) },
});

function open() {
  const { storage } = testServices();
  const cachedIds = async () => (await storage.family(STORAGE_KEYS.detail).ids()).sort();
  return { storage, cache: openDetailCache(storage), cachedIds };
}

test('past the budget, the detail that was used longest ago goes', async () => {
  const { cache, cachedIds } = open();
  for (const id of ['a', 'b', 'c']) await cache.write(id, detailOfShare(0.3));
  expect(await cache.read('a')).toEqual(detailOfShare(0.3));
  await cache.write('d', detailOfShare(0.3));
  expect(await cachedIds()).toEqual(['a', 'c', 'd']);
});

test('a detail that is written again counts at its new size', async () => {
  const { cache, cachedIds } = open();
  for (const id of ['a', 'b']) await cache.write(id, detailOfShare(0.3));
  await cache.write('b', detailOfShare(0.8));
  expect(await cachedIds()).toEqual(['b']);
});

test('no detail outlives a lost list of uses', async () => {
  const { storage, cache, cachedIds } = open();
  await cache.write('a', detailOfShare(0.1));
  await storage.row(STORAGE_KEYS.detailUse, () => true).update(() => null);
  await cache.write('b', detailOfShare(0.1));
  expect(await cachedIds()).toEqual(['b']);
});
