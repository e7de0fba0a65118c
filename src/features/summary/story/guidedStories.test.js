import {
  band,
  buildGuidedDetail,
  buildGuidedRecording,
  EASY_START,
  eightHundred,
  JOG,
  PACE_BAND,
  withJogs,
} from '@test/guidedRuns';
import { speak } from '@test/locales';
import { outlineIntervals } from '@/domain/log/intervalOutline';
import { analyse } from '@/domain/workout/analysis/analyse';
import { describeIntervals } from '@/locale/words/describeIntervals';
import { t } from '@/locale/i18n';
import { listRows } from '../share/listRows';
import { describeStory } from './storyText';

const plain = (line) => line?.replace(/\s/g, ' ').replace(/\u2060/g, '');

async function read(legs, { locale, ...recipe } = {}) {
  const format = await speak(locale);
  const detail = buildGuidedDetail(legs, recipe);
  const { headline, facts } = describeStory(detail, null, format, t);
  const outline = outlineIntervals(analyse(buildGuidedRecording(legs, recipe)));
  return {
    story: [headline, ...facts].map(plain),
    rows: listRows(detail, format, t).map(plain),
    listed: outline && plain(describeIntervals({ ...outline, sport: detail.sport }, 'text', format, t)),
  };
}
const at = (...paces) => withJogs(...paces.map((paceS) => eightHundred(paceS)));
const FIVE = at(232, 231, 235, 236, 246);

test.each([
  ['5 × 800 m at 3:56, four of them on target.', FIVE],
  ['3 × 800 m at 3:55, all on target.', at(229.6, 235, 240.4)],
  ['3 × 800 m at 3:55, one of them on target.', at(229.4, 235, 240.6)],
  ['3 × 800 m at 4:10, none of them on target.', at(250, 250, 250)],
  ['2 × 800 m at 3:55, both on target.', at(235, 235)],
  ['800 m at 3:55, on target.', at(235)],
  ['800 m at 4:10, off target.', at(250)],
  ['11 × 800 m at 3:56, 10 of them on target.', at(...Array(10).fill(235), 246)],
  ['2 × 800 m at 3:55', withJogs(...Array(2).fill(eightHundred(235, { target: null })))],
  ['2 × 800 m at 3:55, 1 of 1 target met.', withJogs(eightHundred(235), eightHundred(235, { target: null }))],
])('the headline is “%s”', async (headline, legs) => {
  expect((await read(legs)).story[0]).toBe(headline);
});

test.each([
  ['de-DE', '5 × 800 m mit 3:56, davon vier im Zielbereich.'],
  ['fr-FR', '5 × 800 m à 3:56, dont quatre dans la cible.'],
  ['en-US', '5 × 800 m at 6:20, four of them on target.'],
])('in %s it is “%s”', async (locale, headline) => {
  expect((await read(FIVE, { locale })).story[0]).toBe(headline);
});

test('a message has the band and each verdict, and the list has the reps alone', async () => {
  const { rows, listed } = await read(FIVE);
  expect(rows.slice(1, 3)).toEqual(['Target: 3:50–4:00 /km', '1. 0.80 km · 3:06 · 3:52 /km · on target']);
  expect(rows.at(-1)).toBe('5. 0.80 km · 3:17 · 4:06 /km · 6 s/km too slow');
  expect(listed).toBe('5 × 800 m at 3:56');
});

test.each([
  ['on target', band('pace', null, 240), { paceS: 180 }],
  ['10 s/km too fast', band('pace', 245, null), {}],
  ['on target', band('hr', null, 145), { hr: 145 }],
  ['5 bpm too high', band('hr', null, 145), { hr: 150 }],
  ['10 bpm too low', band('hr', 160, 170), { hr: 150 }],
  ['no reading', band('hr', 160, 170), {}],
  ['1.0 km/h too slow', band('speed', 16, null), { paceS: 240 }],
  ['0.5 km/h too fast', band('speed', 14, 14.5), { paceS: 240 }],
])('a rep is “%s” against %j', async (verdict, target, leg) => {
  const { rows } = await read(withJogs(eightHundred(235, { target }, leg)));
  expect(rows.at(-1).split(' · ').at(-1)).toBe(verdict);
});

test('a rep that shows as the end of a band in miles is inside it', async () => {
  const target = band('pace', 380 / 1.609344, 390 / 1.609344);
  const { rows } = await read(withJogs(eightHundred(242.6, { target })), { locale: 'en-US' });
  expect(rows.slice(1)).toEqual(['Target: 6:20–6:30 /mi', '1. 0.50 mi · 3:14 · 6:30 /mi · on target']);
});

test('skipped and unfinished reps say so, and count towards no figure', async () => {
  const cutShort = (outcome, distanceM) => eightHundred(400, { outcome }, { distanceM });
  const { story, rows, listed } = await read(
    withJogs(eightHundred(235), cutShort('skipped', 3), eightHundred(235), cutShort('unfinished', 300)),
  );
  expect(story).toEqual([
    '2 × 800 m at 3:55, both on target.',
    'Rep 2 was skipped',
    'Rep 4 was not finished',
    'Each one was at 3:55 /km',
  ]);
  expect([rows[3], rows[5]]).toEqual([
    expect.stringMatching(/^2\..*skipped$/),
    expect.stringMatching(/not finished$/),
  ]);
  expect(listed).toBe('2 × 800 m at 3:55');
  expect((await read([cutShort('unfinished', 300)])).story).toEqual([
    'No rep finished',
    'Rep 1 was not finished',
  ]);
});

test('a progression has no recoveries, and a band for each step', async () => {
  const step = (paceS, low) => ({
    distanceM: 2000,
    paceS,
    step: { goal: { distanceM: 2000 }, target: band('pace', low, low + 10) },
  });
  const { story, rows } = await read([step(305, 300), step(285, 280), step(280, 260)]);
  expect(story).toEqual(['3 × 2 km at 4:50, two of them on target.', 'All were between 4:40 and 5:05 /km']);
  expect(rows.at(-1)).toBe('3. 2.00 km · 9:20 · 4:40 /km · Target: 4:20–4:30 /km · 10 s/km too slow');
});

test('a steady plan is held against its one target, and keeps its splits', async () => {
  const steady = (target, leg) => read([{ distanceM: 5000, paceS: 246, ...leg, step: { target } }]);
  const { story, rows, listed } = await steady(PACE_BAND);
  expect(story).toEqual(['4:06 /km on average, 6 s/km too slow.', 'Target: 3:50–4:00 /km']);
  expect([rows[0], listed]).toEqual(['Splits', null]);
  expect((await steady(band('hr', null, 145), { hr: 140 })).story).toEqual([
    '140 bpm on average, on target.',
    'Target: under 145 bpm',
  ]);
  expect((await steady(band('hr', null, 145))).story).toEqual([
    'Steady from start to finish.',
    'Target: under 145 bpm, but there was no reading',
  ]);
});

test('a run that ended in its warm-up has no reps', async () => {
  expect((await read([{ ...EASY_START, distanceM: 3000 }])).story).toEqual(['Steady from start to finish.']);
});

test('a plan of more steps than a table of laps holds is read whole', async () => {
  const stride = { seconds: 20, paceS: 235, step: { goal: { seconds: 20 }, target: PACE_BAND } };
  const legs = Array(120)
    .fill([stride, { ...JOG, seconds: 10 }])
    .flat();
  expect((await read(legs)).story[0]).toBe('120 × 20 s at 3:55, all on target.');
});

test('a goal in miles is named in miles', async () => {
  const half = eightHundred(235, { goal: { distanceM: 804.672 } });
  expect((await read(withJogs(half, half))).listed).toBe('2 × 0.5 mi at 3:55');
});
