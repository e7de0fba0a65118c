import { groupIntoSets, tallyBlocks } from '@/domain/plan/sets';
import { getPlanTarget } from '@/domain/plan/shapes';
import { getTargetEnds } from '@/domain/plan/targets';
import { shortenLabel } from '@/domain/plan/watchMessage';
import { describeTarget as wordEnds } from '@/locale/words/describeTarget';
import { t } from '@/locale/i18n';

/** @typedef {{text: string, spoken: string}} Phrase */

const MAX_LISTED = 7;

/** `spoken`, for screen readers, is only worked out when it is read. */
const buildPhrase = (describe) => ({
  text: describe('text'),
  get spoken() {
    return describe('spoken');
  },
});

const isWork = (block) => block.kind === 'work';

/** Describes the parts of a plan in words, for both the screens and the watch. */
export function planWords(format) {
  /** @returns {Phrase} 800 m, 5 min, 30 s or 1:30 */
  function describeAmount({ measure, amount: size, unit }) {
    if (measure === 'open') return buildPhrase(() => t('plans:measure.open'));
    if (measure === 'distance') return format.roundDistance(size, unit, 3);
    if (size < 60) return format.amount(size, 's');
    return size % 60 === 0 ? format.amount(size / 60, 'min') : format.duration(size);
  }

  /** As it stands inside a sentence: 3:50–4:00 /km, or under 145 bpm */
  function wordTarget(target, voice) {
    if (!target.targetKind) return t('plans:target.none');
    return wordEnds({ kind: target.targetKind, ...getTargetEnds(target) }, voice, format, t);
  }

  const describeTarget = (target) =>
    buildPhrase((voice) => wordTarget(target, voice).replace(/^./, (first) => first.toUpperCase()));

  function addTarget(efforts, target, voice) {
    if (!target.targetKind) return efforts;
    const values = { efforts, target: wordTarget(target, voice) };
    return target.openEnd ? t('plans:line.withinLimit', values) : t('plans:line.atTarget', values);
  }

  function addRepeats(amount, repeats, voice) {
    if (repeats === 1) return amount;
    return voice === 'text'
      ? t('plans:line.repeated', { repeats, amount })
      : t('plans:line.spokenRepeated', { repeats, amount });
  }

  /** The work of each set, such as 3 × (4 × 400 m) or 2 × (400 m + 200 m). */
  function wordSets(sets, showsTargets, voice) {
    const join = (parts) => parts.filter(Boolean).join(voice === 'text' ? ' + ' : ', ');
    function wordBlock(block, repeats) {
      const amount = block.measure === 'open' ? t('plans:line.open') : describeAmount(block)[voice];
      const effort = addRepeats(amount, repeats, voice);
      const named = block.label
        ? t('plans:line.named', { label: shortenLabel(block.label), effort })
        : effort;
      return showsTargets ? addTarget(named, block, voice) : named;
    }
    function wordSet({ repeats, sets: inner, blocks }) {
      const work = blocks.filter(isWork);
      if (!inner && work.length === 1) return wordBlock(work[0], repeats);
      const parts = join(inner ? inner.map(wordSet) : work.map((block) => wordBlock(block, 1)));
      return parts && repeats > 1 ? addRepeats(`(${parts})`, repeats, voice) : parts;
    }
    return join(sets.map(wordSet));
  }

  function wordIntervals(blocks, voice) {
    const sets = groupIntoSets(blocks);
    const work = blocks.filter(isWork);
    if (work.length > MAX_LISTED) {
      const count = tallyBlocks(sets).reduce((sum, { block, times }) => sum + (isWork(block) ? times : 0), 0);
      return t('plans:line.efforts', { count });
    }
    const sharesTarget = new Set(work.map((block) => wordTarget(block, 'text'))).size === 1;
    const efforts = wordSets(sets, !sharesTarget, voice);
    return sharesTarget ? addTarget(efforts, work[0], voice) : efforts;
  }

  /** @returns {Phrase} The plan in one line: 6 × 800 m at 3:50–4:00 /km */
  const describePlan = (plan) =>
    buildPhrase((voice) => {
      if (plan.type === 'interval') return wordIntervals(plan.blocks, voice);
      const values = { target: wordTarget(getPlanTarget(plan), voice) };
      return plan.indoor ? t('plans:line.indoor', values) : t(`plans:line.${plan.type}`, values);
    });

  return {
    type: (type) => t(`plans:type.${type}`),
    /** The user's label, or else the block's kind */
    title: ({ label, kind }) => label ?? t(`plans:kind.${kind}`),
    amount: describeAmount,
    target: describeTarget,
    line: describePlan,
  };
}
