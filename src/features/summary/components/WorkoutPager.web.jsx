import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayoutMetrics } from '@/shared/hooks/useLayoutMetrics';

const STEP_BY_KEY = { ArrowLeft: -1, ArrowRight: 1 };

/** The browser's own snapping scroll, with the arrow keys. Only the page at `index` and its neighbours exist. */
export function WorkoutPager({ entries, index, onTurn, renderPage }) {
  const { width } = useLayoutMetrics();
  const isFocused = useIsFocused();
  const scroller = useRef(null);
  const scrolledTo = useRef(null);
  const focusedControl = useRef(null);

  function scrollToIndex() {
    scrolledTo.current = index;
    scroller.current.scrollLeft = index * width;
  }

  const followIndex = useEffectEvent(() => {
    if (scrolledTo.current === index) return;
    scrollToIndex();
    // The control that had the keyboard's focus has left with its page, so its twin takes over.
    if (isFocused)
      scroller.current.querySelector(`[data-shown] [data-testid="${focusedControl.current}"]`)?.focus();
  });
  useLayoutEffect(() => followIndex(), [index]);

  function onScroll({ currentTarget: { scrollLeft, clientWidth } }) {
    const position = Math.round(scrollLeft / width);
    if (!clientWidth || position === scrolledTo.current) return;
    scrolledTo.current = position;
    onTurn(position);
  }

  const onKeyDown = useEffectEvent((event) => {
    const step = STEP_BY_KEY[event.key];
    if (!step || event.altKey || event.metaKey || document.querySelector('[aria-modal="true"]')) return;
    event.preventDefault();
    onTurn(index + step);
  });
  useEffect(() => {
    if (!isFocused) return;
    const listener = (event) => onKeyDown(event);
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, [isFocused]);

  return (
    // A hidden screen cannot be scrolled, so the pager catches up when it is laid out again.
    <View style={styles.frame} onLayout={scrollToIndex}>
      <div
        ref={scroller}
        data-testid="workout-pager"
        style={SCROLLER}
        onScroll={onScroll}
        onFocus={({ target }) => (focusedControl.current = target.dataset.testid)}
      >
        <div style={{ position: 'relative', height: '100%', width: entries.length * width }}>
          {[index - 1, index, index + 1]
            .filter((position) => entries[position])
            .map((position) => (
              <div
                key={entries[position].id}
                data-shown={position === index || undefined}
                inert={position !== index}
                aria-hidden={position !== index}
                style={{ ...SLOT, width, left: position * width }}
              >
                {renderPage(position)}
              </div>
            ))}
        </div>
      </div>
    </View>
  );
}

const SCROLLER = {
  position: 'absolute',
  inset: 0,
  overflow: 'auto hidden',
  scrollSnapType: 'x mandatory',
  scrollbarWidth: 'none',
  overscrollBehaviorX: 'contain',
};
const SLOT = {
  position: 'absolute',
  height: '100%',
  display: 'flex',
  contain: 'strict',
  scrollSnapAlign: 'start',
  scrollSnapStop: 'always',
};

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
