import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../slice';
import { useLogbook } from '../workouts/logbook';
import { getDetailStore } from './detailStore';
import { lookForRoute, mayGetRoute } from '../workouts/readRecording';

/**
 * A workout's page. While a changed workout's page is made, the one before it stays on screen.
 * @param {import('../workouts/entries').Entry} entry
 * @returns {{status: 'loading' | 'ready' | 'failed', page: import('@/domain/workout/shapes').WorkoutDetail | null,
 *   routeNeedsConsent: boolean, retry: () => void}}
 */
export function useWorkoutDetail(entry) {
  const services = useServices();
  const pages = getDetailStore(services).getState();
  const returns = useLogbook((logbook) => logbook.returns);
  const [retries, setRetries] = useState(0);
  const [outcome, setOutcome] = useState(null);
  const [needsConsentId, setNeedsConsentId] = useState(null);
  const { id, stamp } = entry;
  const awaitsRoute = mayGetRoute(entry) && !entry.unread;

  const load = useEffectEvent(() => pages.load(entry));
  useEffect(() => {
    let isCurrent = true;
    load().then(
      ({ page }) =>
        isCurrent && setOutcome((before) => (before?.page === page ? before : { id, stamp, page })),
      () =>
        isCurrent &&
        setOutcome((before) =>
          before?.id === id && before.stamp === stamp ? before : { id, stamp, page: null },
        ),
    );
    return () => void (isCurrent = false);
  }, [id, stamp, retries, returns]);

  useEffect(() => {
    if (!awaitsRoute) return;
    lookForRoute(services, id).then(
      (status) => setNeedsConsentId(status === 'consent' ? id : null),
      () => {},
    );
  }, [services, id, awaitsRoute, returns]);

  function retry() {
    pages.forget(id).then(() => setRetries((count) => count + 1));
    setOutcome(null);
  }

  const isSettled = outcome?.id === id;
  const page = pages.peek(entry)?.page ?? (isSettled ? outcome.page : null);
  return {
    status: page ? 'ready' : isSettled ? 'failed' : 'loading',
    detail: page,
    routeNeedsConsent: awaitsRoute && needsConsentId === id,
    retry,
  };
}
