import { median } from 'd3-array';
import { takeHermesFaults } from '@test/hermesLimits';

test.each([
  ['a typed array from a Set', () => Float64Array.from(new Set([1]))],
  ['a typed array of an iterator', () => new Uint8Array([1].values())],
  ['the same inside a library', () => median([1, 2, 3])],
  ['sorting a typed array that holds NaN', () => Float64Array.of(2, NaN, 1).sort()],
  ['month 13', () => Date.parse('2026-13-01T00:00:00Z')],
  ['hour 25', () => new Date('2026-01-01T25:00:00Z')],
])('%s fails a test, as Hermes gets it wrong', (_, mistake) => {
  expect(mistake).toThrow(/Hermes/);
  expect(takeHermesFaults()).toHaveLength(1);
});

test('what Hermes lacks is absent', () => {
  const lacking = [[].toSorted, new Uint8Array().with, Object.groupBy, globalThis.Iterator, Intl.ListFormat];
  expect(lacking.filter(Boolean)).toEqual([]);
  expect(() => new TextDecoder('latin1')).toThrow(RangeError);
});
