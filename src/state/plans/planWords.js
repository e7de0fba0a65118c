import { getPlanTarget } from '@/domain/plan/shapes';
import { toSpeedBand, calculatePlanTotals } from '@/domain/plan/totals';
import { t } from '@/locale/i18n';

/** @typedef {{text: string, spoken: string}} Phrase */

const NO_BREAK = '\u00a0';
const MAX_LISTED = 7;

/** `spoken`, for screen readers, is only worked out when it is read. */
const buildPhrase = (describe) => ({
  text: describe('text'),
  get spoken() {
    return describe('spoken');
  },
});

/** Describes the parts of a plan in words, for both the screens and the watch. */
export function planWords(format) {
  /** @returns {Phrase} 800 m, 5 min, 30 s or 1:30 */
  function describeAmount({ measure, amount: size, unit }) {
    if (measure === 'distance') return format.roundDistance(size, unit, 3);
    if (size < 60) return format.amount(size, 's');
    return size % 60 === 0 ? format.amount(size / 60, 'min') : format.duration(size);
  }

  function formatEnds(band) {
    const { targetKind, targetLow, targetHigh } = band;
    if (targetKind === 'pace') return [targetLow, targetHigh].map(format.pace);
    if (targetKind === 'hr') return [targetLow, targetHigh].map((bpm) => format.heartRate(bpm));
    const { low, high } = toSpeedBand(band);
    return [low, high].map(format.speed);
  }

  /** @returns {Phrase} 3:50–4:00 /km */
  function describeTarget(band) {
    if (!band.targetKind) return buildPhrase(() => t('plans:target.none'));
    const [from, to] = formatEnds(band);
    return buildPhrase((voice) =>
      voice === 'text'
        ? t('units:range', { from: from.value, to: to.value }) + NO_BREAK + to.unit
        : t('plans:line.spokenRange', { from: from.spoken, to: to.spoken }),
    );
  }

  function describeRepeats(block, voice) {
    const values = { repeats: block.repeats, amount: describeAmount(block)[voice] };
    if (block.repeats === 1) return values.amount;
    return voice === 'text' ? t('plans:line.repeated', values) : t('plans:line.spokenRepeated', values);
  }

  /** @returns {Phrase} The plan in one line: 6 × 800 m at 3:50–4:00 /km */
  function describePlan(plan) {
    const work = plan.blocks.filter((block) => block.kind === 'work');
    return buildPhrase((voice) => {
      if (plan.type !== 'interval') {
        const values = { target: describeTarget(getPlanTarget(plan))[voice] };
        return plan.indoor ? t('plans:line.indoor', values) : t(`plans:line.${plan.type}`, values);
      }
      if (work.length > MAX_LISTED)
        return t('plans:line.efforts', { count: calculatePlanTotals(work).steps });
      const efforts = work
        .map((block) => describeRepeats(block, voice))
        .join(voice === 'text' ? ' + ' : ', ');
      const targets = new Set(work.map((block) => describeTarget(block).text));
      return targets.size === 1 && work[0].targetKind
        ? t('plans:line.atTarget', { efforts, target: describeTarget(work[0])[voice] })
        : efforts;
    });
  }

  return {
    type: (type) => t(`plans:type.${type}`),
    kind: (kind) => t(`plans:kind.${kind}`),
    amount: describeAmount,
    target: describeTarget,
    line: describePlan,
  };
}
