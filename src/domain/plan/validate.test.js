import {
  eightHundreds,
  inRounds,
  notAfterLast,
  untilTap,
  wordiestPlan,
  intervalPlan,
  largestPlan,
  measured,
  paceTarget,
  steadyPlan,
  timed,
  times,
} from '@test/plans';
import { CLASSICS } from './classics';
import { validatePlan } from './validate';

const codesOf = (plan) => validatePlan(plan).map((problem) => problem.code);
const codesOfSets = (...sets) => codesOf(intervalPlan(sets));
const work = timed('work', 60);

test('sound plans have no problems', () => {
  const classics = Object.entries(CLASSICS).map(([name, plan]) => ({ ...plan, name }));
  expect(
    [steadyPlan(), eightHundreds(), largestPlan(), wordiestPlan(), ...classics].flatMap(validatePlan),
  ).toEqual([]);
});

test.each([
  ['pace', 230, 240, []],
  ['pace', 240, 230, ['targetOrder']],
  ['pace', 240, 240, ['targetOrder']],
  ['pace', 120, 1200, []],
  ['pace', 119, 1201, ['targetRange', 'targetRange']],
  ['hr', 60, 220, []],
  ['hr', 59, 221, ['targetRange', 'targetRange']],
  ['speed', 3, 80, []],
  ['speed', 2.9, 80.1, ['targetRange', 'targetRange']],
  ['speed', null, NaN, ['targetRange', 'targetRange']],
])('%s from %p to %p gives %j, on a plan and on a block', (type, targetLow, targetHigh, codes) => {
  expect(codesOf(steadyPlan({ type, targetLow, targetHigh }))).toEqual(codes);
  expect(codesOfSets(times(1, timed('work', 60, { targetKind: type, targetLow, targetHigh })))).toEqual(
    codes,
  );
});

test.each([
  ['one letter', 'a', []],
  ['nothing', '', ['nameMissing']],
  ['only spaces', ' \u00a0\u200b\t', ['nameMissing']],
  ['40 letters between spaces', `  ${'a'.repeat(40)} `, []],
  ['41 letters', 'a'.repeat(41), ['nameTooLong']],
  ['40 letters with loose accents', 'e\u0301'.repeat(40), []],
  ['40 families', '👨‍👩‍👧‍👦'.repeat(40), []],
  ['41 flags', '🇳🇱'.repeat(41), ['nameTooLong']],
  ['one letter under endless accents', `e${'\u0301'.repeat(50_000)}`, ['nameTooLong']],
])('a name of %s', (_, name, codes) => {
  expect(codesOf(steadyPlan({ name }))).toEqual(codes);
});

test('only a heart-rate plan can be indoor', () => {
  expect(codesOf(steadyPlan({ indoor: true, type: 'hr', targetLow: 140, targetHigh: 150 }))).toEqual([]);
  expect(codesOf(steadyPlan({ indoor: true }))).toEqual(['indoorNeedsHr']);
  expect(codesOf(eightHundreds({ indoor: true }))).toEqual(['indoorNeedsHr']);
});

test('an interval plan needs a work block and has no target of its own; the others have no blocks', () => {
  expect(codesOfSets()).toEqual(['noWork']);
  expect(codesOfSets(times(1, timed('warmup', 60)), times(2, timed('recovery', 60)))).toEqual(['noWork']);
  expect(codesOf(eightHundreds({ targetLow: 230, targetHigh: 240 }))).toEqual(['ownTarget']);
  expect(codesOf(steadyPlan({ blocks: eightHundreds().blocks }))).toEqual(['blocksNeedIntervals']);
});

test('there is at most one warm-up, first, and one cool-down, last', () => {
  const [warmup, cooldown] = ['warmup', 'cooldown'].map((kind) => times(1, timed(kind, 60)));
  expect(codesOfSets(warmup, warmup, times(1, work))).toEqual(['warmupFirst']);
  expect(codesOfSets(times(1, work), cooldown, cooldown)).toEqual(['cooldownLast']);
  expect(codesOfSets(cooldown, times(1, work), warmup)).toEqual(['cooldownLast', 'warmupFirst']);
});

test('there are at most 50 blocks', () => {
  expect(codesOfSets(times(1, ...Array(50).fill(work)))).toEqual([]);
  expect(codesOfSets(times(1, ...Array(51).fill(work)))).toEqual(['tooManyBlocks']);
});

test('a block is 5 s to 6 h, or 10 m to 200 km', () => {
  const fits = (block) => codesOfSets(times(1, block)).length === 0;
  expect([4, 5, 21_600, 21_601].map((s) => fits(timed('work', s)))).toEqual([false, true, true, false]);
  expect([9, 10, 200_000, 200_001].map((m) => fits(measured('work', m)))).toEqual([false, true, true, false]);
});

test('a set repeats 1 to 50 whole times, all of its blocks alike, and a warm-up once', () => {
  const fits = (repeats) => codesOfSets(times(repeats, work)).length === 0;
  expect([0, 1, 1.5, 50, 51].map(fits)).toEqual([false, true, false, true, false]);
  expect(codesOfSets(times(2, timed('warmup', 60)), times(1, work))).toEqual(['repeatsRange']);
  const plan = eightHundreds();
  plan.blocks[2].repeats = 5;
  expect(codesOf(plan)).toEqual(['repeatsRange']);
});

test('every problem is given at once, each with its field and block', () => {
  const plan = intervalPlan([times(1, timed('warmup', 1), timed('recovery', 60, paceTarget(240, 230)))], {
    name: '',
  });
  expect(validatePlan(plan)).toEqual([
    { field: 'name', code: 'nameMissing' },
    { field: 'blocks', code: 'noWork' },
    { field: 'amount', code: 'amountRange', block: 0 },
    { field: 'targetHigh', code: 'targetOrder', block: 1 },
  ]);
});

test('there are 1 to 50 rounds, without the warm-up, and at most 2,500 steps', () => {
  const fits = (rounds) => codesOfSets(inRounds(rounds, [times(1, work)])).length === 0;
  expect([0, 1, 1.5, 50, 51].map(fits)).toEqual([false, true, false, true, false]);
  expect(codesOfSets(inRounds(2, [times(1, timed('warmup', 60)), times(1, work)]))).toEqual(['roundsRange']);
  expect(codesOfSets(inRounds(50, [times(50, work)]))).toEqual([]);
  expect(codesOfSets(inRounds(50, [times(50, work)]), times(1, work))).toEqual(['tooManySteps']);
});

test('only a recovery that follows something can be left out at the end', () => {
  const rest = timed('recovery', 60);
  const sets = [
    times(2, work, notAfterLast(work)),
    times(2, notAfterLast(rest), work),
    inRounds(2, [times(1, work)], work),
  ];
  for (const set of sets) expect(codesOfSets(set)).toEqual(['onlyRecoveryLeftOut']);
  expect(codesOfSets(times(1, work), inRounds(2, [], rest))).toEqual(['onlyRecoveryLeftOut']);
});

test('an open block has no amount, and a label has at most 20 characters', () => {
  const codesWith = (changes) => codesOfSets(times(1, { ...untilTap('work'), ...changes }));
  expect(codesWith({ label: '👨‍👩‍👧‍👦'.repeat(20) })).toEqual([]);
  expect(codesWith({ label: 'a'.repeat(21) })).toEqual(['labelTooLong']);
  expect(codesWith({ amount: 60 })).toEqual(['amountRange']);
});
