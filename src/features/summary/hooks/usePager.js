import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { standsFor } from '@/state/workouts/entries';
import { useLogbook } from '@/state/workouts/logbook';

/** The pager may name its new page just after it has come to rest, and one swipe often follows another. */
const REST_MS = 300;

/** The page of the workout `id`. If that goes, its neighbour takes its place; with no id, it is the newest. */
function usePageIndex(entries, id) {
  const found = useMemo(() => (id ? entries.findIndex((entry) => standsFor(entry, id)) : 0), [entries, id]);
  const [last, setLast] = useState({ id, index: 0 });
  if (found >= 0 && (last.id !== id || last.index !== found)) setLast({ id, index: found });
  if (found >= 0) return found;
  return last.id === id ? Math.max(0, Math.min(last.index, entries.length - 1)) : 0;
}

/** Changes when another workout takes the shown place. A pager that stayed would follow the old page to its new one. */
function usePagerKey(index, id) {
  const [last, setLast] = useState({ index, id, key: 0 });
  if (last.index !== index) setLast({ index, id, key: last.key });
  else if (last.id !== id) setLast({ index, id, key: last.key + 1 });
  return last.key;
}

/**
 * The pager's workouts and its place, which is the route's `id`. iOS rebuilds its pager whenever the number of
 * pages changes, which breaks off a swipe, so what an import adds or removes waits until the pager is at rest.
 */
export function usePager() {
  const navigation = useNavigation();
  const { id, marked } = useRoute().params ?? {};
  const [held, setHeld] = useState(null);
  const entries = useLogbook((state) => held ?? state.entries);
  const index = usePageIndex(entries, id);
  const pagerKey = usePagerKey(index, entries[index]?.id);
  const drawn = useRef({ entries, id });
  const release = useRef(null);

  useLayoutEffect(() => {
    drawn.current = { entries, id };
  }, [entries, id]);
  useEffect(() => () => clearTimeout(release.current), []);

  const onMoving = useCallback((isMoving) => {
    clearTimeout(release.current);
    if (isMoving) setHeld(drawn.current.entries);
    else release.current = setTimeout(() => setHeld(null), REST_MS);
  }, []);

  /** Also called with the page's own index on a touch, so that an import cannot take it from under the user. */
  const turnTo = useCallback(
    (position) => {
      const entry = drawn.current.entries[position];
      if (entry && entry.id !== drawn.current.id) navigation.setParams({ id: entry.id, marked: undefined });
    },
    [navigation],
  );

  /** Marks a stretch of a workout, or with null, none. */
  const mark = useCallback(
    (entry, stretch) => navigation.setParams({ id: entry.id, marked: stretch }),
    [navigation],
  );

  // A neighbour that took a removed workout's place does not take its mark.
  const isMarked = Boolean(marked) && index < entries.length && standsFor(entries[index], id);
  return { entries, index, pagerKey, marked: isMarked ? marked : null, turnTo, mark, onMoving };
}
