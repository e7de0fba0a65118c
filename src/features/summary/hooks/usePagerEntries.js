import { useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { getLogbookStore, useLogbook } from '@/state/workouts/logbook';
import { useServices } from '@/state/slice';

/** The pager may name its new page just after it has come to rest, and one swipe often follows another. */
const REST_MS = 300;

/**
 * The pager's workouts. iOS rebuilds its pager whenever the number of pages changes, which breaks off a swipe,
 * so what an import adds or removes waits until the pager is at rest.
 */
export function usePagerEntries() {
  const logbook = getLogbookStore(useServices());
  const [held, setHeld] = useState(null);
  const entries = useLogbook((state) => held ?? state.entries);
  const drawn = useRef(entries);
  const release = useRef(null);

  useLayoutEffect(() => {
    drawn.current = entries;
  }, [entries]);
  useEffect(() => () => clearTimeout(release.current), []);

  const onMoving = useCallback((isMoving) => {
    clearTimeout(release.current);
    if (isMoving) setHeld(drawn.current);
    else release.current = setTimeout(() => setHeld(null), REST_MS);
  }, []);

  /** Also called with the page's own index on a touch, so that an import cannot take it from under the user. */
  const turnTo = useCallback(
    (position) => {
      const entry = drawn.current[position];
      if (entry) logbook.getState().show(entry.id);
    },
    [logbook],
  );

  return { entries, turnTo, onMoving };
}
