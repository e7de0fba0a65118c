import { speak } from '@test/locales';
import { eightHundreds, intervalPlan, largestPlan, measured, steadyPlan, timed, times } from '@test/plans';
import { buildWatchMessage } from '@/domain/plan/watchMessage';
import { planWords } from './planWords';

const SAVED = { revision: 3, updatedAt: 1_799_233_200_000 };
const plain = (value) => JSON.parse(JSON.stringify(value).replaceAll('\u00a0', ' '));
const messageIn = async (tag, plan) => buildWatchMessage({ ...plan, ...SAVED }, planWords(await speak(tag)));

test.each([
  ['en-IE', eightHundreds(), '6 × 800 m at 3:50–4:00 /km'],
  ['en-US', eightHundreds(), '6 × 800 m at 6:10–6:26 /mi'],
  ['de-DE', steadyPlan({ type: 'speed', targetLow: 27.5, targetHigh: 30 }), 'Tempo 27,5–30,0 km/h'],
  [
    'en-IE',
    steadyPlan({ type: 'hr', targetLow: 140, targetHigh: 150, indoor: true }),
    'Heart rate 140–150 bpm, indoors',
  ],
  ['en-IE', intervalPlan([times(1, timed('work', 1200)), times(4, timed('work', 30))]), '20 min + 4 × 30 s'],
  ['en-IE', intervalPlan(Array(8).fill(times(2, measured('work', 200)))), '16 efforts'],
])('in %s a plan reads as one line (%#)', async (tag, plan, line) => {
  expect(plain(planWords(await speak(tag)).line(plan).text)).toBe(line);
});

test('the line is spoken in words', async () => {
  expect(planWords(await speak()).line(eightHundreds()).spoken).toBe(
    '6 times 800 metres at 3 minutes 50 per kilometre to 4 minutes per kilometre',
  );
});

test('the message holds sets with their repeats, SI bands and worded labels', async () => {
  const message = plain(await messageIn('de-DE', eightHundreds()));
  expect(message).toMatchObject({ version: 1, id: 'intervals', ...SAVED, sport: 'run', indoor: false });
  expect(message.sets.map((set) => set.repeats)).toEqual([1, 6, 1]);
  expect(message.sets[1].blocks).toEqual([
    {
      kind: 'work',
      measure: 'distance',
      amount: 800,
      label: 'Belastung',
      amountLabel: '800 m',
      band: { metric: 'speed', low: 1000 / 240, high: 1000 / 230, shows: 'pace', label: '3:50–4:00 /km' },
    },
    { kind: 'recovery', measure: 'time', amount: 120, label: 'Erholung', amountLabel: '2 min', band: null },
  ]);
});

test('a plan without intervals is one open block', async () => {
  const { sets } = await messageIn('en-IE', steadyPlan({ type: 'speed', targetLow: 18, targetHigh: 36 }));
  expect(sets).toMatchObject([
    {
      repeats: 1,
      blocks: [{ measure: 'open', band: { metric: 'speed', low: 5, high: 10, shows: 'speed' } }],
    },
  ]);
});

test.each(['en-US', 'es-US', 'nl-NL', 'de-US', 'fr-FR'])(
  'the largest message is under 32 KB in %s',
  async (tag) => {
    expect(Buffer.byteLength(JSON.stringify(await messageIn(tag, largestPlan())))).toBeLessThan(32_000);
  },
);
