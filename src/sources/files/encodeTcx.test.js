import { writeTcx } from '@/domain/tcx/writeTcx';
import { buildRecording } from '@test/recordings';
import { encodeTcx } from './encodeTcx';
import { MAX_FILE_BYTES } from './FileError';

const SENSORS = {
  hr: 150,
  cadence: 174,
  speed: 3.333,
  runPower: 260,
  stride: 1.15,
  gct: 245.5,
  vertOsc: 8.55,
};
const RUN = buildRecording({
  legs: [{ seconds: 600, gradient: 0.013, headingDeg: 40, ...SENSORS }],
  title: 'Zoë 🏃',
});

afterEach(() => jest.restoreAllMocks());

test('gives the whole document as UTF-8', async () => {
  expect(new TextDecoder().decode(await encodeTcx(RUN))).toBe(writeTcx(RUN));
});

test('48 hours with every sensor each second stay under the limit for opening', async () => {
  expect((await encodeTcx(RUN)).length * 6 * 48).toBeLessThan(MAX_FILE_BYTES);
});

test('refuses to make a file that would be too large to open again', async () => {
  jest.spyOn(TextEncoder.prototype, 'encode').mockReturnValue(new Uint8Array(MAX_FILE_BYTES / 4));
  await expect(encodeTcx(RUN)).rejects.toMatchObject({ code: 'tooLarge' });
});
