import { useMemo } from 'react';
import { explainLaps, explainSplits } from '@/domain/workout/explain';
import { lapsOf } from '@/domain/workout/laps';
import { splitsOf } from '@/domain/workout/splits';
import { useFormat } from '@/shared/hooks/useFormat';

/**
 * @typedef {object} SplitTable
 * @property {'km' | 'mi' | 'pool' | 'lap'} kind What a row is
 * @property {import('@/domain/workout/shapes').Sport} sport
 * @property {import('@/domain/workout/splits').Split[]} rows
 * @property {(import('@/domain/workout/explain').Explanation | null)[]} explanations One for each row
 */

/** @returns {{splits: SplitTable, laps: SplitTable}} In the user's units */
export function useSplitTables(page, hours) {
  const format = useFormat();
  return useMemo(() => {
    const { sport } = page;
    const inPool = sport === 'swim';
    const splits = splitsOf(page, { unitM: inPool ? format.poolSplitM : format.unitM, hours });
    const laps = lapsOf(page, { hours });
    const kind = inPool ? 'pool' : format.conventions.distanceUnit;
    return {
      splits: { kind, sport, rows: splits, explanations: explainSplits(page, splits, { hours }) },
      laps: { kind: 'lap', sport, rows: laps, explanations: explainLaps(page, laps, { hours }) },
    };
  }, [page, hours, format]);
}
