/** Seconds are rounded to this step, and a smaller cause is dropped. */
export const STEP_S = 5;

const roundToStep = (seconds) => Math.max(STEP_S, Math.round(seconds / STEP_S) * STEP_S);
const sumField = (causes, end) => causes.reduce((sum, cause) => sum + cause[end], 0);

/**
 * Fits what the models predict into what was really lost or gained: rounded, the largest first, and
 * together never more than `wholeS`, even at the top of their ranges.
 * @template {{lowS: number, highS: number}} Attribution
 * @param {Attribution[]} predicted
 * @returns {Attribution[]}
 */
export function attributeSeconds(predicted, wholeS) {
  const isLargeEnough = ({ lowS, highS }) => (lowS + highS) / 2 >= STEP_S;
  const ranked = predicted.filter(isLargeEnough).sort((a, b) => b.lowS + b.highS - (a.lowS + a.highS));
  const share = Math.min(1, wholeS / sumField(ranked, 'lowS'));
  const shared = ranked.map((cause) => ({ ...cause, lowS: cause.lowS * share, highS: cause.highS * share }));
  if (shared.length > 1 && !shared.every(isLargeEnough)) return attributeSeconds(ranked.slice(0, -1), wholeS);

  const causes = shared.map((cause) => ({
    ...cause,
    lowS: roundToStep(cause.lowS),
    highS: roundToStep(cause.highS),
  }));
  while (sumField(causes, 'highS') > wholeS) {
    const cause = causes.find(({ lowS, highS }) => highS > lowS) ?? causes[0];
    cause.highS -= STEP_S;
    cause.lowS = Math.min(cause.lowS, cause.highS);
    if (cause.highS === 0) causes.splice(causes.indexOf(cause), 1);
  }
  return causes.sort((a, b) => b.lowS + b.highS - (a.lowS + a.highS));
}
