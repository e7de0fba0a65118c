import { useMemo } from 'react';
import { getSportTraits } from '@/domain/sports';
import { explainLaps, explainSplits } from '@/domain/workout/splits/explain';
import { buildLapRows } from '@/domain/workout/splits/laps';
import { buildSplits } from '@/domain/workout/splits/splits';
import { findIntervals } from '@/domain/workout/story/intervals';
import { useFormat } from '@/shared/hooks/useFormat';

/**
 * @typedef {object} SplitTable
 * @property {'splits' | 'groups' | 'laps'} name
 * @property {'km' | 'mi' | 'pool' | 'lap'} kind What a row is, or is made of
 * @property {import('@/domain/sports').Sport} sport
 * @property {import('@/domain/workout/splits/splits').Split[]} rows
 * @property {(import('@/domain/workout/splits/explain').Explanation | null)[]} explanations One for each row that is judged
 *
 * @typedef {object} Pick What the user has picked out on the page.
 * @property {import('@/domain/workout/shapes').Selection | null} place Null for a lap without a track
 * @property {SplitTable['name'] | 'reps' | 'facts'} of
 * @property {number | string} index The row's, or a fact's kind
 * @property {boolean} [isFromAfar] A fact picked it, so the page has to scroll there
 */

export const SPLITS_IN_GROUP = 5;
/** The few strides before the watch was stopped would read as a split of 0.00. */
const SHORTEST_SHOWN = 0.005;

/** @returns {Pick} */
export const pickRow = (of, { index, fromM, toM }) => ({
  of,
  index,
  place: fromM === null ? null : { fromM, toM },
});

function buildRows(detail, hours, unitM, units) {
  return buildSplits(detail, { unitM: unitM * units, hours }).filter(
    (split) => split.distanceM >= unitM * SHORTEST_SHOWN,
  );
}

/** Splits that mix reps and recoveries have no typical one. A swim's leave its rests out, and so do have one. */
function judge(detail, splits, view) {
  const areMixed = findIntervals(detail) && !getSportTraits(detail.sport).inPool;
  return areMixed ? [] : explainSplits(detail, splits, view);
}

/** @returns {SplitTable} In the user's units */
export function buildSplitTable(detail, hours, format) {
  const { sport } = detail;
  const rows = buildRows(detail, hours, format.getSplitM(sport), 1);
  const kind = getSportTraits(sport).inPool ? 'pool' : format.conventions.distanceUnit;
  return { name: 'splits', kind, sport, rows, explanations: judge(detail, rows, { hours }) };
}

/** @returns {SplitTable} */
export function buildGroupTable(detail, hours, format, splits) {
  const rows = buildRows(detail, hours, format.unitM, SPLITS_IN_GROUP);
  return {
    ...splits,
    name: 'groups',
    rows,
    explanations: judge(detail, splits.rows, { hours, groups: rows }),
  };
}

/** @returns {SplitTable} */
export function buildLapTable(detail, hours, format) {
  const view = { hours, unitM: format.getSplitM(detail.sport) };
  const rows = buildLapRows(detail, view);
  return {
    name: 'laps',
    kind: 'lap',
    sport: detail.sport,
    rows,
    explanations: explainLaps(detail, rows, view),
  };
}

export function useSplitTable(detail, hours) {
  const format = useFormat();
  return useMemo(() => buildSplitTable(detail, hours, format), [detail, hours, format]);
}
