/**
 * Names a cause so that it agrees with what its row and its chart show.
 *
 * @typedef {'climb' | 'steeperClimb' | 'rolling' | 'lessDescent' | 'headwind' | 'partHeadwind' | 'lessTailwind' |
 *   'walking' | 'standing'} SlowingKind
 * @typedef {'descent' | 'lessClimb' | 'tailwind' | 'partTailwind' | 'lessHeadwind' | 'lessWalking' |
 *   'lessStanding'} SpeedingKind "Less" is against the typical split, as when a flat kilometre is fast because
 *   the others went uphill
 */

/** Up and down are both told once the smaller is this much, and this share of the larger. */
const ROLLING_M = 3;
const ROLLING_SHARE = 1 / 2;
/** The typical split climbs if hills add this share to its time: about a steady 1%. */
const HILLY_SHARE = 0.05;
const LEAST_PART_M = 100;
const PART_SHARE = 1 / 4;
const STEEP_SHARE = 1 / 3;
const NOTABLE_GRADIENT = 0.01;

const isRolling = ({ upM, downM }) =>
  Math.min(upM, downM) >= Math.max(ROLLING_M, Math.max(upM, downM) * ROLLING_SHARE);

export function nameHill(row, own, typical, isSlower) {
  const { upM, downM } = own;
  const netM = upM - downM;
  const isOwn = Math.abs(own.hill) >= Math.abs(own.hill - typical.hill) / 2;
  if (!isSlower)
    return isOwn && own.hill < 0 && netM < 0 ? { kind: 'descent', heightM: -netM } : { kind: 'lessClimb' };
  if (!isOwn || own.hill <= 0) {
    return netM > 0 && netM >= (row.distanceM * NOTABLE_GRADIENT) / 2
      ? { kind: 'climb', heightM: netM }
      : { kind: 'lessDescent' };
  }
  if (isRolling(own) || netM <= 0) return { kind: 'rolling', heightM: upM, dropM: downM };
  return { kind: typical.hill >= HILLY_SHARE ? 'steeperClimb' : 'climb', heightM: netM };
}

/** A row's label goes by its two ends, and the cause by every stretch between them. */
export function nameWind(row, own, typical, isSlower) {
  const [label, partM, kinds] = isSlower
    ? ['head', own.intoWindM, ['headwind', 'partHeadwind', 'lessTailwind']]
    : ['tail', own.withWindM, ['tailwind', 'partTailwind', 'lessHeadwind']];
  if (row.wind?.kind === label) return { kind: kinds[0] };
  const othersHadTheOpposite = isSlower ? typical.windLow < 0 : typical.windLow > 0;
  const isPart = partM >= (othersHadTheOpposite ? Math.max(LEAST_PART_M, row.distanceM * PART_SHARE) : 1);
  return isPart ? { kind: kinds[1], lengthM: partM } : { kind: kinds[2] };
}

/**
 * What the chart shows of a slow row's ground where the hills get none of its seconds.
 * @returns {{kind: 'steepDescent' | 'climbedLikeOthers', heightM: number} | null}
 */
export function noteGround(row, own, typical, isRun) {
  const netM = own.upM - own.downM;
  if (isRun && own.steepDownM >= row.distanceM * STEEP_SHARE && netM < 0)
    return { kind: 'steepDescent', heightM: -netM };
  const climbs = netM >= row.distanceM * NOTABLE_GRADIENT && typical.hill >= own.hill / 2;
  return climbs ? { kind: 'climbedLikeOthers', heightM: netM } : null;
}
