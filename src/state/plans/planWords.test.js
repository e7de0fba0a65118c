import { speak } from '@test/locales';
import {
  eightHundreds,
  inRounds,
  intervalPlan,
  largestPlan,
  roundsPlan,
  untilTap,
  wordiestPlan,
  measured,
  steadyPlan,
  timed,
  times,
} from '@test/plans';
import { CLASSICS } from '@/domain/plan/classics';
import { buildWatchMessage } from '@/domain/plan/watchMessage';
import { planWords } from './planWords';

const SAVED = { revision: 3, updatedAt: 1_799_233_200_000 };
const plain = (value) => JSON.parse(JSON.stringify(value).replaceAll('\u00a0', ' ').replaceAll('\u2060', ''));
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
  ['en-IE', roundsPlan(), '3 × (4 × 400 m) at 3:30–3:40 /km'],
  [
    'en-IE',
    intervalPlan([
      inRounds(2, [times(1, timed('work', 300)), times(3, measured('work', 400), measured('work', 200))]),
    ]),
    '2 × (5 min + 3 × (400 m + 200 m))',
  ],
  [
    'en-IE',
    CLASSICS.progression,
    '10 min at 5:20–5:30 /km + 10 min at 5:00–5:10 /km + 10 min at 4:40–4:50 /km',
  ],
  ['en-IE', intervalPlan([times(6, { ...untilTap('work'), label: 'Hill' })]), 'Hill 6 × open'],
  [
    'en-IE',
    steadyPlan({ type: 'hr', targetLow: 60, targetHigh: 145, openEnd: 'low' }),
    'Heart rate under 145 bpm',
  ],
  ['en-IE', steadyPlan({ type: 'hr', targetLow: 60, targetHigh: 145 }), 'Heart rate 60–145 bpm'],
  ['en-IE', steadyPlan({ targetLow: 120, openEnd: 'low' }), 'Pace faster than 4:00 /km'],
  [
    'en-IE',
    steadyPlan({ type: 'speed', targetLow: 3, targetHigh: 25, openEnd: 'low' }),
    'Speed slower than 25.0 km/h',
  ],
  ['en-IE', steadyPlan({ type: 'speed', targetLow: 3.25, targetHigh: 5 }), 'Speed 3.25–5.0 km/h'],
  ['en-US', steadyPlan({ type: 'speed', targetLow: 8.25 * 1.609344, targetHigh: 30 }), 'Speed 8.25–18.6 mph'],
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
  expect(message).toMatchObject({ version: 2, id: 'intervals', ...SAVED, sport: 'run', indoor: false });
  expect(message.sets.map((set) => set.repeats)).toEqual([1, 6, 1]);
  expect(message.sets[1].blocks).toEqual([
    {
      kind: 'work',
      measure: 'distance',
      amount: 800,
      unit: 'm',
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
    const labels = [undefined, '👩🏽‍❤️‍💋‍👨🏿'.repeat(20), '\u0001'.repeat(20)];
    for (const plan of [largestPlan(), ...labels.map((label) => wordiestPlan({}, label))]) {
      expect(Buffer.byteLength(JSON.stringify(await messageIn(tag, plan)))).toBeLessThan(32_000);
    }
  },
);

test('a range has no place where a line could break', async () => {
  expect(planWords(await speak()).target(eightHundreds().blocks[1]).text).toBe('3:50–\u20604:00\u00a0/km');
});

test('the message holds rounds, an open block and a band with one edge', async () => {
  const [warmUp, rounds] = plain(await messageIn('en-IE', roundsPlan())).sets;
  expect(warmUp.blocks).toMatchObject([
    { measure: 'open', amountLabel: 'Until I tap', band: { low: null, high: 145, label: 'Under 145 bpm' } },
  ]);
  expect(rounds).toMatchObject({
    repeats: 3,
    sets: [{ repeats: 4, blocks: [{ amount: 400 }, { amount: 60, notAfterLast: true }] }],
    blocks: [{ amount: 180 }],
  });
});
