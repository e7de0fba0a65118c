import * as fc from 'fast-check';
import { FitEncoder } from 'fit-file-parser/encoder';
import { endsInChecksum } from './checksum';

const pause = async () => {};

function seal(content, checksum = FitEncoder.calculateCRC(content)) {
  return Buffer.concat([content, Uint8Array.of(checksum & 0xff, checksum >> 8)]);
}

test("the library's checksum passes, and fails once any bit is flipped", () =>
  fc.assert(
    fc.asyncProperty(fc.uint8Array({ maxLength: 90, size: 'max' }), fc.nat(), async (content, place) => {
      const bytes = seal(content);
      expect(await endsInChecksum(bytes, pause)).toBe(true);
      bytes[(place >> 3) % bytes.length] ^= 1 << (place & 7);
      expect(await endsInChecksum(bytes, pause)).toBe(false);
    }),
    { numRuns: 500 },
  ));

test.each([8, 9, 10, 11])('of all checksums, only the right one passes after %d bytes', async (length) => {
  const content = Buffer.from('Running log').subarray(0, length);
  const passed = [];
  for (let checksum = 0; checksum <= 0xffff; checksum++) {
    if (await endsInChecksum(seal(content, checksum), pause)) passed.push(checksum);
  }
  expect(passed).toEqual([FitEncoder.calculateCRC(content)]);
});

test('a long file is checked whole, with pauses', async () => {
  const bytes = seal(new Uint8Array(200_001).map((_, i) => (i * i) % 251));
  const countedPause = jest.fn(pause);
  expect(await endsInChecksum(bytes, countedPause)).toBe(true);
  expect(countedPause).toHaveBeenCalledTimes(3);
  bytes[100] ^= 0b11;
  expect(await endsInChecksum(bytes, pause)).toBe(false);
});
