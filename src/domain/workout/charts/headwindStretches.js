import { lastItem } from '../columns';
import { measureBetween } from '../splits/splits';

const STRONG_WIND_MS = 3;
/** Long enough that one bend or one stray fix makes no stretch of its own. */
const SHORTEST_STEP_M = 200;
const MOST_STEPS = 120;

/**
 * Where a wind of 3 m/s or more was against the runner.
 * @returns {import('../shapes').Selection[]}
 */
export function findHeadwindStretches(detail, hours) {
  if (!detail.profile || !hours?.some(({ windMs }) => windMs >= STRONG_WIND_MS)) return [];
  const stepM = Math.max(SHORTEST_STEP_M, detail.distanceM / MOST_STEPS);
  const stretches = [];
  for (let fromM = 0; fromM < detail.distanceM; fromM += stepM) {
    const toM = Math.min(fromM + stepM, detail.distanceM);
    if (!(measureBetween(detail, fromM, toM, hours).windComponentMs >= STRONG_WIND_MS)) continue;
    if (lastItem(stretches)?.toM === fromM) lastItem(stretches).toM = toM;
    else stretches.push({ fromM, toM });
  }
  return stretches;
}
