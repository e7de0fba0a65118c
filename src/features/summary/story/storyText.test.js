import { speak } from '@test/locales';
import { buildRecording, weatherHours } from '@test/recordings';
import { analyse } from '@/domain/workout/analysis/analyse';
import { buildDetail } from '@/domain/workout/detail/buildDetail';
import { t } from '@/locale/i18n';
import { describeStory } from './storyText';

/** The headline, then the facts. */
async function linesOf(legs, { windMs, locale, ...recipe } = {}) {
  const format = await speak(locale);
  const detail = buildDetail(analyse(buildRecording({ legs, stepS: 2, ...recipe })));
  const { headline, facts } = describeStory(detail, windMs ? weatherHours({ windMs }) : null, format, t);
  return [headline, ...facts].map((line) => line?.replace(/\s/g, ' ') ?? null);
}
const km = (count, paceS = 300, changes = {}) => ({ distanceM: count * 1000, paceS, ...changes });
const stand = (seconds) => ({ seconds, speedMs: 0 });

test.each([undefined, 'en-US'])(
  'an even, flat run gets one short sentence and nothing else (%s)',
  async (locale) => {
    expect(await linesOf([km(10, 300, { hr: 150 })], { locale, windMs: 2.9 })).toEqual([
      'Steady from start to finish.',
    ]);
  },
);

test.each([
  ['under 2 km', [km(1.9)], null],
  ['halves within 1%', [km(2), km(2, 302)], 'Steady from start to finish.'],
  ['even halves of uneven splits', [km(1, 280), km(2, 320), km(1, 280)], 'The two halves were even.'],
  ['a faster second half', [km(2), km(2, 290)], 'The second half was 20 s faster.'],
  ['a late fade', [km(32), km(10, 340)], 'You held your pace to 32 km, then slowed.'],
  ['a fast start', [km(2, 270), km(8)], 'You slowed after 2 km.'],
  ['a fast finish', [km(7), km(3, 270)], 'You sped up after 7 km.'],
  [
    'a gradual fade',
    [300, 304, 308, 312, 316, 320, 324, 328].map((paceS) => km(1, paceS)),
    'The second half was 64 s slower.',
  ],
  ['a climb', [km(3), km(3, 335, { gradient: 0.02 })], 'Hills slowed the second half.'],
  [
    'a climb too slight to explain it',
    [km(3), km(3, 360, { gradient: 0.004 })],
    'You held your pace to 3 km, then slowed.',
  ],
  ['a stop', [km(1.5), stand(90), km(4.5)], 'Stopping slowed the first half.'],
])('%s', async (_, legs, headline) => {
  expect((await linesOf(legs))[0]).toBe(headline);
});

test('an out-and-back in wind names the wind, and how far it was against the runner', async () => {
  const lines = await linesOf([km(3, 318), km(3, 290, { headingDeg: 180 })], { windMs: 4 });
  expect([lines[0], lines.at(-1)]).toEqual([
    'The wind slowed the first half.',
    'Headwind of 3 m/s or more for 3 km',
  ]);
});

test('the halves come with their heart rates', async () => {
  expect((await linesOf([km(2, 300, { hr: 140 }), km(2, 290, { hr: 155 })]))[1]).toBe(
    'The halves took 10:00 and 9:40, at 140 and 155 bpm',
  );
});

test('one stop that made one split slow is one fact', async () => {
  expect((await linesOf([km(3.5), stand(90), km(2.5)])).slice(2)).toEqual([
    'You stood for 90 s in km 4: 90 s slower than typical',
  ]);
});

test('stops are told from a minute in all', async () => {
  const withStops = (seconds) => linesOf([km(1.5), stand(seconds), km(3), stand(seconds), km(1.5)]);
  expect(await withStops(30)).toContain('You stood 2 times, 60 s in all');
  expect((await withStops(28)).join()).not.toContain('times');
});

test('there are at most three facts', async () => {
  const legs = [km(1.5), stand(40), km(2), stand(40), km(0.5), km(1, 380, { gradient: 0.04 }), km(1)];
  expect(await linesOf(legs, { windMs: 5 })).toHaveLength(4);
});

test('the drive home is left out', async () => {
  expect(await linesOf([km(4), { distanceM: 3300, speedMs: 11 }])).toEqual([
    'Steady from start to finish.',
    '3.3 km in a vehicle, left out here',
  ]);
});

describe('intervals', () => {
  const session = (reps, recovery = { seconds: 120, paceS: 420 }) => reps.flatMap((rep) => [rep, recovery]);
  const timed = session([230, 236, 244].map((paceS) => ({ seconds: 180, paceS })));

  test.each([
    [undefined, ['3 × 3 min at 3:57', 'The last was 14 s/km slower than the first']],
    ['de-DE', ['3 × 3 min mit 3:57', 'Das letzte Intervall war 14 s/km langsamer als das erste']],
  ])('are the headline (%s)', async (locale, lines) => {
    expect(await linesOf(timed, { lapPerLeg: true, locale })).toEqual(lines);
  });

  test('800 m stays 800 m in miles, and a walked recovery is no stop', async () => {
    const legs = session(
      [240, 238, 241].map((paceS) => km(0.8, paceS)),
      { seconds: 120, speedMs: 1.3 },
    );
    expect(await linesOf(legs, { lapPerLeg: true, locale: 'en-US' })).toEqual([
      '3 × 800 m at 6:26',
      'All were between 6:23 and 6:28 /mi',
    ]);
  });

  test('on a bike go by power', async () => {
    const reps = [300, 290, 280].map((cyclePower, k) => ({ seconds: 300, speedMs: 11 - k, cyclePower }));
    const legs = session(reps, { seconds: 120, speedMs: 6, cyclePower: 100 });
    expect(await linesOf(legs, { lapPerLeg: true, sport: 'cycle' })).toEqual([
      '3 × 5 min at 290 W',
      'The first was at 300 W, the last at 280 W',
    ]);
  });
});
