import { findTypicalStep } from '../../columns';

/** Speed is judged over this long, since each fix is metres off. */
const JUDGED_S = 5;
/** Rows that cover less than a fast stretch does in this long hold no more than its edge, and are passed over. */
const SKIPPED_S = 10;
const SHORTEST_DRIVE_S = 30;
/** Traffic lights and queues. */
const LONGEST_HALT_S = 180;

/**
 * The stretches of 30 s or more above a speed, joined where up to 3 minutes lie between them.
 * @param {(fromRow: number, toRow: number) => number} getMetres
 * @returns {[firstRow: number, lastRow: number][]}
 */
export function findFastStretches(t, getMetres, speed, fewestSteps = 1) {
  const last = t.length - 1;
  const isFast = (from, to) => getMetres(from, to) > speed * (t[to] - t[from]);
  const stretches = [];

  function add(from, to) {
    // Single steps only settle where a stretch ends, since fixes that leap to and fro make fast ones too.
    if (t[to] - t[from] < SHORTEST_DRIVE_S / 2) return;
    while (from < to && !isFast(from, from + 1)) from++;
    while (from > 0 && isFast(from - 1, from)) from--;
    while (to > from && !isFast(to - 1, to)) to--;
    while (to < last && isFast(to, to + 1)) to++;
    if (t[to] - t[from] < SHORTEST_DRIVE_S || to - from < fewestSteps) return;
    const before = stretches[stretches.length - 1];
    if (before && t[from] - t[before[1]] <= LONGEST_HALT_S) before[1] = to;
    else stretches.push([from, to]);
  }

  const skippedRows = Math.ceil((SKIPPED_S * 1.5) / findTypicalStep(t)) || 1;
  let since = -1;
  for (let from = 0, to = 0; from < last; from = to) {
    to = since < 0 ? from + skippedRows : last;
    if (to < last && getMetres(from, to) < speed * SKIPPED_S) continue;
    for (to = from + 1; to < last && t[to] < t[from] + JUDGED_S;) to++;
    if (isFast(from, to)) {
      if (since < 0) since = from;
    } else if (since >= 0) {
      add(since, from);
      since = -1;
    }
  }
  if (since >= 0) add(since, last);
  return stretches;
}
