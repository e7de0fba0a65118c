import { findTypicalStep, sortColumn } from '../../columns';

const APART_S = 3600;
/** A device sets its clock within this long. */
const LONGEST_STRAY_S = 120;

/**
 * The first or last moments of a recording, hours or days from all the rest, come from a clock that was not set.
 * They are moved up to the rest.
 * @param {Float64Array} t In any order
 * @param {number} second In the unit of `t`
 * @returns {Float64Array} The same column if there are none
 */
export function pullInStrayEnds(t, second) {
  const sorted = sortColumn(t);
  const last = sorted.length - 1;
  const findStray = (end, direction) => {
    const isStray = (k) =>
      Math.abs(k - end) < last / 4 && Math.abs(sorted[k] - sorted[end]) <= LONGEST_STRAY_S * second;
    for (let k = end; isStray(k); k += direction) {
      const gap = sorted[k + direction] - sorted[k];
      if (Math.abs(gap) < APART_S * second) continue;
      const step = Math.round(findTypicalStep(sorted));
      if (step * 10 < Math.abs(gap)) return { edge: sorted[k], shift: gap - direction * step };
    }
    return null;
  };
  const [head, tail] = [findStray(0, 1), findStray(last, -1)];
  if (!head && !tail) return t;
  return t.map((time) => time + (time <= head?.edge ? head.shift : time >= tail?.edge ? tail.shift : 0));
}
