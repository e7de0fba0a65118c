import { startTransition, useEffect, useState } from 'react';
import { useLogbook } from './logbook';
import { scanInSlices } from './scanInSlices';

/**
 * Puts a question to the whole log, and again when the log or the question changes. The last answer stays until
 * the next is there.
 * @template Answer
 * @param {(() => import('@/domain/log/scan').LogScan<Answer>) | null} createScan Memoised; null asks nothing
 * @returns {Answer | null} Null until the whole log has been read and scanned
 */
export function useLogScan(createScan) {
  const entries = useLogbook((logbook) => (logbook.complete && createScan ? logbook.entries : null));
  const [answer, setAnswer] = useState(null);

  useEffect(() => {
    if (!entries) return;
    let isCurrent = true;
    // As a transition, the answer is drawn in slices too.
    const show = (found) => isCurrent && startTransition(() => setAnswer(found));
    scanInSlices(createScan(), entries, () => isCurrent).then(show);
    return () => void (isCurrent = false);
  }, [createScan, entries]);

  return createScan ? answer : null;
}
