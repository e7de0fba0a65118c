import { useMemo } from 'react';
import { getSportTraits } from '@/domain/sports';
import { explainLaps, explainSplits } from '@/domain/workout/splits/explain';
import { buildLapRows } from '@/domain/workout/splits/laps';
import { buildSplits } from '@/domain/workout/splits/splits';
import { useFormat } from '@/shared/hooks/useFormat';

/**
 * @typedef {object} SplitTable
 * @property {'km' | 'mi' | 'pool' | 'lap'} kind What a row is
 * @property {import('@/domain/sports').Sport} sport
 * @property {import('@/domain/workout/splits/splits').Split[]} rows
 * @property {(import('@/domain/workout/splits/explain').Explanation | null)[]} explanations One for each row
 */

/** The few strides before the watch was stopped would read as a split of 0.00. */
const SHORTEST_SHOWN = 0.005;

/** @returns {{splits: SplitTable, laps: SplitTable}} In the user's units */
export function useSplitTables(detail, hours) {
  const format = useFormat();
  return useMemo(() => {
    const { sport } = detail;
    const unitM = format.getSplitM(sport);
    const splits = buildSplits(detail, { unitM, hours }).filter(
      (split) => split.distanceM >= unitM * SHORTEST_SHOWN,
    );
    const laps = buildLapRows(detail, { hours });
    const kind = getSportTraits(sport).inPool ? 'pool' : format.conventions.distanceUnit;
    return {
      splits: { kind, sport, rows: splits, explanations: explainSplits(detail, splits, { hours }) },
      laps: { kind: 'lap', sport, rows: laps, explanations: explainLaps(detail, laps, { hours }) },
    };
  }, [detail, hours, format]);
}
