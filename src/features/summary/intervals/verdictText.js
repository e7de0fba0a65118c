import { describeTarget } from '@/locale/words/describeTarget';

/** @typedef {import('@/domain/workout/story/verdicts').Verdict} Verdict */

/** How far a miss was from its band, without a sign. */
function formatGap({ gap }, { kind }, format) {
  const size = Math.abs(gap);
  if (kind === 'hr') return format.heartRate(size);
  if (kind === 'speed') return format.speed((size * format.unitM) / 3600);
  const { unit, spoken } = format.tempo(format.unitM / size, 'run');
  const { text } = format.timeSpan(size);
  return { text: text + unit, short: text, spoken };
}

/** A miss as the table shows it: +6 s, −4 bpm. */
export function formatSignedGap(verdict, target, format) {
  const { short, text } = formatGap(verdict, target, format);
  return (verdict.gap > 0 ? '+' : '−') + (short ?? text);
}

/** "on target", "6 s/km too slow", "skipped" */
export const describeVerdict = (verdict, target, form, format, t) =>
  t(`story:target.verdict.${verdict.kind}`, { gap: verdict.gap && formatGap(verdict, target, format)[form] });

/** "Target: 3:50–4:00 /km" */
export const describeBand = (target, form, format, t) =>
  t('story:target.band', { target: describeTarget(target, form, format, t) });

/** The mean that was held against the target. */
export function formatMean({ step, distanceM, seconds, hrAvg }, format) {
  if (step.target.kind === 'hr') return format.heartRate(hrAvg);
  const speedMs = distanceM / seconds;
  return step.target.kind === 'speed' ? format.speed(speedMs) : format.tempo(speedMs, 'run');
}
