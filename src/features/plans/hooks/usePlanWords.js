import { useMemo } from 'react';
import { useFormat } from '@/shared/hooks/useFormat';
import { planWords } from '@/state/plans/planWords';

export function usePlanWords() {
  const format = useFormat();
  return useMemo(() => planWords(format), [format]);
}
