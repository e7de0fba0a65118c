import fc from 'fast-check';
import { speak } from '@test/locales';
import { eightHundreds, measured, paceTarget, steadyPlan, timed } from '@test/plans';
import { CLASSICS } from '@/domain/plan/classics';
import { mapBlocks } from '@/domain/plan/sets';
import { createBlockDraft, createPlanDraft, draftsDiffer, readBlockDraft, readPlanDraft } from './drafts';
import { getEntryTexts, setEntryTexts, setEntryUnit } from './entries';

const plain = (text) => text?.replaceAll('\u00a0', ' ');

async function readTyped(tag, type, low, high) {
  const format = await speak(tag);
  const draft = { ...createPlanDraft(eightHundreds()), type };
  const band = draft.bands[type];
  band.targetLow = setEntryTexts(band.targetLow, low, format);
  band.targetHigh = setEntryTexts(band.targetHigh, high, format);
  return readPlanDraft(draft, format);
}

test('saving an untouched value never changes it, whatever the units', async () => {
  const format = await speak('de-US');
  const between = (min, max) => fc.double({ min, max, noNaN: true });
  fc.assert(
    fc.property(between(10, 200_000), between(120, 600), between(601, 1200), (metres, fastest, slowest) => {
      const block = measured('work', metres, paceTarget(fastest, slowest));
      expect(readBlockDraft(createBlockDraft(block), format)).toEqual({ block, errors: {} });
    }),
  );
});

test('a value that is changed and typed back is untouched', async () => {
  const format = await speak('en-US');
  const draft = createPlanDraft(steadyPlan());
  const { pace } = draft.bands;
  expect(getEntryTexts(pace.targetHigh, format)).toEqual(['6', '26']);
  pace.targetHigh = setEntryTexts(setEntryTexts(pace.targetHigh, ['6', '2'], format), ['6', '26'], format);
  expect(readPlanDraft(draft, format).plan.targetHigh).toBe(240);
});

test.each([
  ['en-US', 'pace', ['3', '14'], ['32', '11'], ['3', '13'], ['32', '12'], 'Enter 3:14 /mi to 32:11 /mi.'],
  ['en-IE', 'pace', ['2', ''], ['20', '00'], ['1', '59'], ['20', '01'], 'Enter 2:00 /km to 20:00 /km.'],
  ['en-US', 'speed', ['1.9'], ['49,7'], ['1.8'], ['49.8'], 'Enter 1.9 mph to 49.7 mph.'],
  ['en-IE', 'speed', ['3'], ['80'], ['2,9'], [''], 'Enter 3.0 km/h to 80.0 km/h.'],
  ['en-IE', 'hr', ['60'], [' 220 '], ['59'], ['221'], 'Enter 60 bpm to 220 bpm.'],
])('in %s the %s limits are shown as they are checked', async (tag, type, low, high, under, over, error) => {
  expect((await readTyped(tag, type, low, high)).errors).toEqual({});
  const { errors } = await readTyped(tag, type, under, over);
  expect(Object.values(errors).map(plain)).toEqual([error, error]);
});

test('text that is no time names the cause', async () => {
  const { errors } = await readTyped('en-IE', 'pace', ['4', '75'], ['4,5', '']);
  expect(Object.values(errors)).toEqual(Array(2).fill(expect.stringMatching('seconds from 00 to 59')));
});

test.each([
  [['15', ''], 900],
  [['', '90'], 90],
  [['1', '5'], 65],
  [['3:50', '00'], 230],
  [['1:05:00', ''], 3900],
  [['360', '00'], 21_600],
])('the time %j is %i s', async (texts, seconds) => {
  const format = await speak();
  const draft = createBlockDraft(timed('work', 60));
  draft.time = setEntryTexts(draft.time, texts, format);
  expect(readBlockDraft(draft, format)).toEqual({ block: timed('work', seconds), errors: {} });
});

test('"0,8" and then km is 800 m, and a change of measure and back keeps it', async () => {
  const format = await speak();
  const draft = createBlockDraft(measured('work', 400));
  draft.distance = setEntryUnit(setEntryTexts(draft.distance, ['0,8'], format), 'km', format);
  expect(plain(readBlockDraft({ ...draft, measure: 'time' }, format).errors.amount)).toBe(
    'Enter 5 s to 6 h.',
  );
  expect(readBlockDraft(draft, format).block).toMatchObject({ amount: 800, unit: 'km' });
});

test.each([
  ['hr', 'low', '145', { targetLow: 60, targetHigh: 145 }, '60', 'Enter 61 bpm to 220 bpm.'],
  ['hr', 'high', '160', { targetLow: 160, targetHigh: 220 }, '220', 'Enter 60 bpm to 219 bpm.'],
  ['speed', 'high', '3,25', { targetLow: 3.25, targetHigh: 80 }, '', 'Enter 3.0 km/h to 79.9 km/h.'],
])(
  'a %s target with its %s end open takes that limit, and shows its error at the other',
  async (type, openEnd, text, ends, wrong, error) => {
    const format = await speak();
    const field = openEnd === 'low' ? 'targetHigh' : 'targetLow';
    function read(typed) {
      const draft = { ...createPlanDraft(steadyPlan()), type };
      const band = draft.bands[type];
      Object.assign(band, { openEnd, [field]: setEntryTexts(band[field], [typed], format) });
      return readPlanDraft(draft, format);
    }
    const { plan, errors } = read(text);
    expect([plan, errors]).toEqual([expect.objectContaining({ ...ends, openEnd }), {}]);
    expect(getEntryTexts(createPlanDraft(plan).bands[type][field], format)).toEqual([text.replace(',', '.')]);
    expect(plain(read(wrong).errors[field])).toBe(error);
  },
);

test.each(Object.keys(CLASSICS))('%s comes out of the editor as it went in', async (name) => {
  const format = await speak('en-US');
  const plan = { ...CLASSICS[name], name };
  const opened = createPlanDraft(plan);
  const sets = mapBlocks(opened.sets, (block) => readBlockDraft(createBlockDraft(block), format).block);
  expect(readPlanDraft({ ...opened, sets }, format)).toEqual({ plan, errors: {} });
  expect(draftsDiffer(opened, { ...opened, sets })).toBe(false);
});
