import { scanInSlices } from './scanInSlices';

const ENTRIES = Array.from({ length: 1001 }, (_, index) => index);

function createCollector() {
  const seen = [];
  return { seen, add: (entry) => seen.push(entry), finish: () => seen };
}

test('a scan sees every entry once, in order', async () => {
  expect(await scanInSlices(createCollector(), ENTRIES)).toEqual(ENTRIES);
});

test('a scan that is no longer wanted stops', async () => {
  const scan = createCollector();
  expect(await scanInSlices(scan, ENTRIES, () => scan.seen.length < 300)).toBeNull();
  expect(scan.seen.length).toBeLessThan(500);
});
