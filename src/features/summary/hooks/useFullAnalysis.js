import { useEffect, useState } from 'react';
import { analyse } from '@/domain/workout/analysis/analyse';
import { useLogbook } from '@/state/workouts/logbook';

/**
 * A workout at full resolution, read from its source again.
 * @returns {{analysis?: import('@/domain/workout/shapes').Analysis, failed?: boolean, retry: () => void}}
 */
export function useFullAnalysis(id) {
  const readRecording = useLogbook((logbook) => logbook.readRecording);
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    const settle = (result) => isCurrent && setOutcome({ id, attempt, ...result });
    readRecording(id)
      .then((recording) => settle({ analysis: analyse(recording) }))
      .catch(() => settle({ failed: true }));
    return () => void (isCurrent = false);
  }, [readRecording, id, attempt]);

  const { analysis, failed } = outcome?.id === id && outcome.attempt === attempt ? outcome : {};
  return { analysis, failed, retry: () => setAttempt(attempt + 1) };
}
