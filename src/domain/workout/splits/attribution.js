/** Seconds are told in steps of this, and less is not worth telling. */
export const STEP_S = 5;

const roundToStep = (seconds) => Math.max(STEP_S, Math.round(seconds / STEP_S) * STEP_S);
const sumField = (claims, end) => claims.reduce((sum, claim) => sum + claim[end], 0);

/**
 * Fits what the models predict into what was really lost or gained: rounded, the largest first, and
 * together never more than `wholeS`, even at the top of their ranges.
 * @template {{lowS: number, highS: number}} Attribution
 * @param {Attribution[]} predicted
 * @returns {Attribution[]}
 */
export function attributeSeconds(predicted, wholeS) {
  const isLargeEnough = ({ lowS, highS }) => (lowS + highS) / 2 >= STEP_S;
  const told = predicted.filter(isLargeEnough).sort((a, b) => b.lowS + b.highS - (a.lowS + a.highS));
  const share = Math.min(1, wholeS / sumField(told, 'lowS'));
  const shared = told.map((claim) => ({ ...claim, lowS: claim.lowS * share, highS: claim.highS * share }));
  if (shared.length > 1 && !shared.every(isLargeEnough)) return attributeSeconds(told.slice(0, -1), wholeS);

  const claims = shared.map((claim) => ({
    ...claim,
    lowS: roundToStep(claim.lowS),
    highS: roundToStep(claim.highS),
  }));
  while (sumField(claims, 'highS') > wholeS) {
    const claim = claims.find(({ lowS, highS }) => highS > lowS) ?? claims[0];
    claim.highS -= STEP_S;
    claim.lowS = Math.min(claim.lowS, claim.highS);
    if (claim.highS === 0) claims.splice(claims.indexOf(claim), 1);
  }
  return claims.sort((a, b) => b.lowS + b.highS - (a.lowS + a.highS));
}
